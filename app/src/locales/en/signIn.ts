import type { signIn as ko } from '../ko/signIn';
import type { Translation } from '../translation';

export const signIn: Translation<typeof ko> = {
  title: 'Start with e-mail',
  hint: 'No password: we mail you a code. If you’re new, that signs you up.',
  email: 'E-mail',
  emailPlaceholder: 'name@example.com',
  badEmail: 'Enter an address such as name@example.com.',
  sendCode: 'Send me a code',
  guestKeeps: 'Your readings and profiles come with you into the account.',
  invite: {
    title: 'Have an invite code?',
    summary: 'If you’re new, your friend gets {{count}} rights',
    label: 'Invite code',
    entered: 'Invite code {{code}}',
    malformed: 'An invite code has only letters and digits.',
  },
  codeTitle: 'Check your mail',
  codeHint: 'We sent a six-digit code to {{email}}.',
  code: 'Sign-in code',
  codeHelp: 'No mail? Look in your spam folder too.',
  shortCode: 'Enter all six digits.',
  resend: 'Send a new code',
  resendIn: 'New code in {{count}} s',
  resent: 'We sent a new code',
  changeEmail: 'Change address',
  submit: 'Sign in',
  done: 'You’re signed in',
  already: 'You’re already signed in',
};
