import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from './log';

/** Recurring work. Every instance runs every job, so a job must be safe to run twice at once. */
export class Jobs {
  private readonly stopping = new AbortController();
  private readonly loops: Promise<void>[] = [];
  private readonly byName = new Map<string, () => Promise<unknown>>();

  constructor(private readonly log: Logger) {
    setMaxListeners(0, this.stopping.signal);
  }

  every(seconds: number, name: string, work: () => Promise<unknown>): void {
    this.byName.set(name, work);
    this.loops.push(this.loop(seconds, name));
  }

  /** Runs a job now, out of its turn. */
  async run(name: string): Promise<void> {
    const work = this.byName.get(name);
    if (!work) throw new Error(`No job is named "${name}"`);
    await work();
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    await Promise.all(this.loops);
  }

  private async loop(seconds: number, job: string): Promise<void> {
    const { signal } = this.stopping;
    // A rare job still gets its first run soon, on an instance that is restarted often.
    let wait = Math.min(seconds, 60);
    while (await sleep(wait * 1000, true, { signal }).catch(() => false)) {
      await this.run(job).catch((err: unknown) => this.log.warn({ err, job }, 'a job failed'));
      wait = seconds;
    }
  }
}
