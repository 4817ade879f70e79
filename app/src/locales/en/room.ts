import type { room as ko } from '../ko/room';
import type { Translation } from '../translation';

export const room: Translation<typeof ko> = {
  invitation: '{{name}} wants to see how you two match on Dalmasil. No account needed.\n{{url}}',
  emptySeat: 'Open seat',
  yourSeat: 'Your seat',
  chartShared: {
    title: 'You see each other’s name and birth chart',
    detail: 'Birth dates and times stay hidden, but someone who reads charts could work them out.',
  },
  waiting: {
    title: 'Waiting for your partner',
    hint: 'The reading starts the moment they join. You can leave, and come back from History.',
    link: 'Invite link',
    validUntil: 'They can join until {{date}}',
    copy: 'Copy link',
    copied: 'Link copied. Send it to your partner.',
    share: 'Send the invite',
  },
  cancel: {
    action: 'Cancel invite',
    title: 'Cancel this invite?',
    message: 'The link stops working, and your {{count}} rights come straight back.',
    confirm: 'Cancel and refund',
    keep: 'Keep waiting',
  },
  closed: {
    title: 'This invite is closed',
    refunded: 'Nobody joined, so your {{count}} rights have come back.',
    again: 'Make a new invite',
  },
  join: {
    title: '{{name}} wants to see how you two match',
    hint: '{{teller}} will read your birth charts with you both in the room. It’s free for you.',
    profile: 'Who are you joining as?',
    asGuest: 'Continue as a guest',
    enterBirth: 'Enter your birth date',
    enter: 'Join the room',
    signIn: 'Sign in',
    alreadyIn: 'Already in this room? Sign in',
    explore: 'Look around Dalmasil',
    toRoom: 'Go to your room',
  },
  refusals: {
    own: { title: 'This is your own invite', message: 'Send the link to the person you want to read with.' },
    full: {
      title: 'Room full',
      message: 'A room seats two people, and both seats are taken. Ask for an invite of your own.',
    },
    expired: {
      title: 'This invite has expired',
      message: 'A link works for {{hours}} hours. Ask for a new one.',
    },
    closed: {
      title: 'This invite was cancelled',
      message: 'The person who sent it took it back. Ask for a new one.',
    },
    deleted: {
      title: 'This room was deleted',
      message: 'There’s no room behind this link any more. Ask for a new one.',
    },
    malformed: {
      title: 'This link is cut short',
      message: 'Tap it again in the message you got, or copy it all the way to the end.',
    },
  },
};
