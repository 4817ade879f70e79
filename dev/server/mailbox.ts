import type { Mailer } from '../../server/src/platform/mail';

/** Sends nothing: each sign-in code goes to the terminal. */
export const terminalMailer: Mailer = {
  async send({ to, text }) {
    console.log(`\nSign-in code for ${to}: ${/\b\d{6}\b/.exec(text)?.[0]}\n`);
  },
};
