import type { SessionEvent } from '@dalmasil/contract';
import type { Response } from 'express';

/** A reader this far behind is let go. It resumes from its last event id. */
const BACKLOG_BYTES = 256 * 1024;
const STALLED_MS = 60_000;

/** Server-sent events on one response. */
export class EventStream {
  constructor(private readonly res: Response) {
    res.writeHead(200, {
      'Content-Type': 'text/event-stream; charset=utf-8',
      // Proxies and compression hold a stream back without these.
      'Cache-Control': 'no-store, no-transform',
      'X-Accel-Buffering': 'no',
    });
    res.setTimeout(STALLED_MS, () => res.destroy());
  }

  /** `id` goes on the last event, so a client that resumes from it has had them all. */
  send(events: SessionEvent[], id?: number): void {
    const frames = events.map(({ event, data }) => `event: ${event}\ndata: ${JSON.stringify(data)}\n`);
    if (frames.length > 0) this.write(`${frames.join('\n')}${id === undefined ? '' : `id: ${id}\n`}\n`);
  }

  heartbeat(): void {
    this.write(':\n\n');
  }

  end(): void {
    this.res.end();
  }

  private write(text: string): void {
    if (this.res.writableEnded) return;
    if (this.res.writableLength > BACKLOG_BYTES) this.res.end();
    else this.res.write(text);
  }
}
