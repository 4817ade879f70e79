import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Person } from '../support/client';

export interface Asker {
  person: Person;
  sessionId: string;
}

/** Users who keep asking, through any instance. Some leave, read slowly or resend. */
export function startCrowd(askers: Asker[], urls: string[]) {
  /** The text of each reply that a client was told is done, by message id. */
  const answers = new Map<string, string>();
  const surprises: string[] = [];
  let failures = 0;
  let going = true;

  async function askOnce({ person, sessionId }: Asker, id: string, turn: number) {
    const events = await person
      .on({ url: urls[turn % urls.length] })
      .send(sessionId, '언제가 좋을까요?', { id });
    if (turn % 7 === 0) return events.close();
    if (turn % 5 === 0) await sleep(300);
    const last = (await events.toEnd()).at(-1);
    if (last?.event === 'error') failures += 1;
    if (last?.event !== 'done') return;
    const { id: replyId, text } = last.data.message;
    answers.set(replyId, text);
    if (events.transcript().at(-1)?.text !== text)
      surprises.push(`the words of ${replyId} differ from its text`);
  }

  const loops = askers.map(async (asker, index) => {
    let id = randomUUID();
    for (let turn = index; going; turn += 1) {
      try {
        await askOnce(asker, id, turn);
        if (turn % 3 !== 0) id = randomUUID();
      } catch (error) {
        // A dead instance, a busy session and a database that is down are expected. The same id goes again.
        const { status, message } = error as Error & { status?: number };
        if (status && status !== 409 && status !== 503) surprises.push(message);
        await sleep(100);
      }
    }
  });

  return {
    answers,
    surprises,
    failures: () => failures,
    /** Waits until this many more answers have come. */
    async served(count: number) {
      for (const goal = answers.size + count; answers.size < goal;) await sleep(20);
    },
    async stop() {
      going = false;
      await Promise.all(loops);
    },
  };
}
