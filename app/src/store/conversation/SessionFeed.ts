import { LIMITS, type SessionEvent } from '@dalmasil/contract';
import { type EventBody, readEvents } from '../../services/api/eventStream';

/** The server sends a heartbeat every 10 s, so a stream that misses two is dead. */
const SILENCE_MS = 25_000;
const POLLS_BETWEEN_STREAM_TRIES = 5;

interface FeedSource {
  /** Reads what has changed, and tells whether that worked. */
  catchUp(signal: AbortSignal): Promise<boolean>;
  openStream(signal: AbortSignal): Promise<EventBody>;
  onEvent(event: SessionEvent, revision: number | undefined): void;
}

/**
 * Keeps a session up to date, over its event stream where that works and by polling where it doesn't.
 * The two take turns and never overlap, so no change is applied twice or out of order.
 */
export class SessionFeed {
  streaming = false;
  private running: AbortController | null = null;

  constructor(private readonly source: FeedSource) {}

  start(): void {
    this.stop();
    this.running = new AbortController();
    void this.follow(this.running.signal);
  }

  restart(): void {
    if (this.running) this.start();
  }

  stop(): void {
    this.running?.abort();
    this.running = null;
    this.streaming = false;
  }

  private async follow(signal: AbortSignal): Promise<void> {
    let pollsLeft = 0;
    while (!signal.aborted) {
      const interval = new Promise((resolve) => setTimeout(resolve, LIMITS.pollMs));
      if ((await this.source.catchUp(signal)) && !signal.aborted && pollsLeft-- <= 0) {
        pollsLeft = (await this.listen(signal)) ? 0 : POLLS_BETWEEN_STREAM_TRIES;
      }
      await interval;
    }
  }

  /** Listens for as long as the stream lives, and tells whether anything came through. */
  private async listen(signal: AbortSignal): Promise<boolean> {
    const stream = new AbortController();
    const hangUp = (): void => stream.abort();
    signal.addEventListener('abort', hangUp);
    // The server speaks at once, so silence at the start means that a proxy is buffering.
    let watchdog = setTimeout(hangUp, LIMITS.pollMs);
    let heard = false;
    try {
      await readEvents(await this.source.openStream(stream.signal), stream.signal, {
        onEvent: (event, revision) => {
          if (!signal.aborted) this.source.onEvent(event, revision);
        },
        onActivity: () => {
          heard = true;
          if (!signal.aborted) this.streaming = true;
          clearTimeout(watchdog);
          watchdog = setTimeout(hangUp, SILENCE_MS);
        },
      });
    } catch {
      // The next poll finds out what is wrong, if anything is.
    }
    clearTimeout(watchdog);
    signal.removeEventListener('abort', hangUp);
    hangUp();
    if (!signal.aborted) this.streaming = false;
    return heard;
  }
}
