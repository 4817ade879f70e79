import type { SessionEvent } from '@dalmasil/contract';
import type { Response } from 'express';

/** A reader this far behind is let go. It resumes from its last event id. */
const BACKLOG_BYTES = 256 * 1024;
const STALLED_MS = 60_000;

function framesOf(events: SessionEvent[], id?: number): string {
  const frames = events.map(({ event, data }) => `event: ${event}\ndata: ${JSON.stringify(data)}\n`);
  return `${frames.join('\n')}${id === undefined ? '' : `id: ${id}\n`}\n`;
}

/** Server-sent events on one response. */
export class EventStream {
  private first: (() => string) | null = null;

  /** With `later`, the first events wait until it calls back or until more follow. */
  constructor(
    private readonly res: Response,
    private readonly later?: (begin: () => void) => void,
  ) {}

  /** `id` goes on the last event, so a client that resumes from it has had them all. */
  send(events: SessionEvent[], id?: number): void {
    if (events.length === 0) return;
    if (!this.later || this.first || this.res.headersSent) return this.write(framesOf(events, id));
    this.first = () => framesOf(events, id);
    this.later(() => this.begin());
  }

  heartbeat(): void {
    this.write(':\n\n');
  }

  end(): void {
    this.begin();
    this.res.end();
  }

  private begin(): void {
    const { res, first } = this;
    if (res.headersSent) return;
    res.writeHead(200, {
      'Content-Type': 'text/event-stream; charset=utf-8',
      // Proxies and compression hold a stream back without these.
      'Cache-Control': 'no-store, no-transform',
      'X-Accel-Buffering': 'no',
    });
    res.setTimeout(STALLED_MS, () => res.destroy());
    if (first) res.write(first());
  }

  private write(text: string): void {
    if (this.res.writableEnded) return;
    this.begin();
    if (this.res.writableLength > BACKLOG_BYTES) this.res.end();
    else this.res.write(text);
  }
}
