import { createTransport } from 'nodemailer';
import type { Settings } from './settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves once the mail server has taken the mail. */
  send(mail: Mail): Promise<void>;
}

/** Someone is waiting on the screen, and nodemailer's own limits run to minutes. */
const TIMEOUT_MS = 8_000;

export function createSmtpMailer(settings: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = createTransport({
    url: settings.SMTP_URL,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({
        ...mail,
        from: settings.MAIL_FROM,
        headers: { 'Auto-Submitted': 'auto-generated' },
      });
    },
  };
}
