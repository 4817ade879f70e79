import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** A real SMTP server on loopback. */
export async function startMailbox() {
  const unread: ReceivedMail[] = [];
  const arrivals = new EventEmitter().setMaxListeners(0);
  let down = false;
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 100,
    onConnect: (_session, accept) => accept(down ? new Error('Mail is down') : undefined),
    async onData(stream, { envelope }, accept) {
      const { subject = '', text = '', html } = await simpleParser(stream);
      unread.push({ to: envelope.rcptTo[0].address, subject, text, html: html || '' });
      arrivals.emit('mail');
      accept();
    },
  });
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  /** Waits for the oldest unread mail to this address. */
  async function read(address: string): Promise<ReceivedMail> {
    for (;;) {
      const index = unread.findIndex(({ to }) => to === address);
      if (index >= 0) return unread.splice(index, 1)[0];
      await once(arrivals, 'mail');
    }
  }

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    unread,
    read,
    codeFor: async (address: string) => /\b\d{6}\b/.exec((await read(address)).text)![0],
    setDown: (isDown: boolean) => void (down = isDown),
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
