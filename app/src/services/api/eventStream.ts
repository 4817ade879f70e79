import { eventSchemas, type SessionEvent } from '@dalmasil/contract';
import { createParser } from 'eventsource-parser';

export type EventBody = ReadableStream<Uint8Array>;

export type StreamingFetch = (
  url: string,
  init: { method: string; headers: Record<string, string>; body?: string; signal: AbortSignal },
) => Promise<{ ok: boolean; body: EventBody | null; json(): Promise<unknown> }>;

interface StreamListener {
  onEvent(event: SessionEvent, revision: number | undefined): void;
  /** Called for all that arrives, heartbeats included. */
  onActivity(): void;
}

/** Reads server-sent events until the stream ends or `signal` aborts. Rejects if it is cut. */
export async function readEvents(
  body: EventBody,
  signal: AbortSignal,
  listener: StreamListener,
): Promise<void> {
  const parser = createParser({
    onEvent: ({ event, data, id }) => {
      if (!event || !(event in eventSchemas)) return;
      listener.onEvent({ event, data: JSON.parse(data) } as SessionEvent, id ? Number(id) : undefined);
    },
  });
  const decoder = new TextDecoder();
  const reader = body.getReader();
  // On iOS, expo/fetch never ends a stream that was cut before its first read, and ignores the signal.
  signal.addEventListener('abort', () => void reader.cancel().catch(() => null));
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    listener.onActivity();
    parser.feed(decoder.decode(chunk.value, { stream: true }));
  }
}
