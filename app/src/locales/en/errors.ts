import type { errors as ko } from '../ko/errors';
import type { Translation } from '../translation';

export const errors: Translation<typeof ko> = {
  codes: {
    unreachable: 'We couldn’t connect. Check your connection and try again.',
    invalid_input: 'Please check what you entered.',
    wrong_code: 'That code isn’t right. Check the e-mail again.',
    code_expired: 'That code has expired. Ask for a new one.',
    invalid_invite_code: 'We don’t know that invite code. Please check it.',
    own_invite_code: 'You can’t use your own invite code.',
    invalid_receipt: 'We couldn’t verify that purchase.',
    receipt_used: 'That purchase has already been added.',
    unauthorized: 'Please sign in again.',
    insufficient_rights: 'You don’t have enough rights.',
    signup_required: 'Sign up to keep going.',
    question_limit: 'You’ve asked all of your questions in this room.',
    not_found: 'This was deleted or can’t be found.',
    already_checked_in: 'You’ve already checked in today.',
    room_full: 'Room full. Two people are already in it.',
    room_not_open: 'This room isn’t open for messages.',
    reply_in_progress: 'Ask again once this answer has finished.',
    photo_required: 'We never keep photos, so please choose yours again.',
    too_many_profiles: 'Your profile list is full. Delete one to add another.',
    invite_expired: 'This invite link has expired.',
    too_large: 'That’s too large to send.',
    rate_limited: 'Too many requests. Try again in a little while.',
    internal: 'Something went wrong. Please try again.',
    unavailable: 'This isn’t available right now. Try again in a little while.',
  },
  payerIsOut: 'You can ask once {{name}} has more rights.',
  waitMinutes: 'Too many requests. Try again in {{count}} minutes.',
  waitMinutes_one: 'Too many requests. Try again in a minute.',
  waitHours: 'Too many requests. Try again in {{count}} hours.',
  waitHours_one: 'Too many requests. Try again in an hour.',
  prompts: {
    signUp: {
      title: 'Sign up to keep going',
      message: 'All it takes is an e-mail address. Your readings and anything you’ve typed stay with you.',
      confirm: 'Sign up',
    },
    expired: {
      title: 'Please sign in again',
      message: 'This device was signed out. Sign in to carry on where you left off.',
      confirm: 'Sign in',
    },
    later: 'Not now',
  },
  crash: {
    title: 'A cloud crossed the moon',
    message: 'Something went wrong on this screen. Your readings and rights are safe.',
    action: 'Open again',
  },
  update: {
    title: 'A new Dalmasil is out',
    message: 'This version no longer works. Your readings and rights will be there after you update.',
    action: 'Update',
  },
};
