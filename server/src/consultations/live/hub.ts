import type { Message } from '@dalmasil/contract';
import { Bus } from '../../platform/bus';
import type { Platform } from '../../platform/platform';

/** At six bytes a unit in the worst case, a piece still fits one notification. */
const PIECE_UNITS = 1_200;

type Note =
  | [kind: 'changed', sessionId: string]
  | [kind: 'wanted', sessionId: string]
  | [kind: 'text', sessionId: string, revision: number, from: number, piece: string, length: number];

export interface Listener {
  /** The tables changed. A change made on this instance comes with the messages that it wrote. */
  changed(messages?: Message[]): void;
  /** The whole text so far of the reply that was opened at `revision`. */
  text?(revision: number, text: string): void;
}

export interface LiveText {
  soFar(): string;
  show(text: string): void;
  end(): void;
}

interface Reply {
  text: string;
  /** Whether this instance writes it. If not, `text` is a copy made from notes. */
  own: boolean;
  /** Whether another instance has asked for it. Most replies have only local listeners. */
  relayed: boolean;
}

interface Channel {
  listeners: Set<Listener>;
  replies: Map<number, Reply>;
}

/** Carries news of sessions, and the words of replies under way, to listeners on every instance. */
export class Hub {
  private readonly channels = new Map<string, Channel>();
  private readonly bus: Bus<Note>;

  constructor({ settings, log }: Platform) {
    this.bus = new Bus<Note>(settings.DATABASE_URL, log, {
      hear: (note) => this.hear(note),
      recover: () => this.channels.forEach((_, sessionId) => this.announce(sessionId)),
    });
  }

  connect(): Promise<void> {
    return this.bus.connect();
  }

  close(): Promise<void> {
    return this.bus.close();
  }

  /** Returns the function that stops listening. */
  listen(sessionId: string, listener: Listener): () => void {
    const channel = this.open(sessionId);
    channel.listeners.add(listener);
    return () => {
      if (channel.listeners.delete(listener)) this.release(sessionId, channel);
    };
  }

  /** Call it after the change is committed. */
  announce(sessionId: string, messages?: Message[]): void {
    this.channels.get(sessionId)?.listeners.forEach((listener) => listener.changed(messages));
    this.bus.publish(['changed', sessionId]);
  }

  beginText({ sessionId, revision }: Message): LiveText {
    const channel = this.open(sessionId);
    const reply: Reply = { text: '', own: true, relayed: false };
    channel.replies.set(revision, reply);
    return {
      soFar: () => reply.text,
      show: (text) => {
        const before = reply.text;
        if (text === before) return;
        reply.text = text;
        channel.listeners.forEach((listener) => listener.text?.(revision, text));
        if (reply.relayed) this.relay(sessionId, revision, text, text.startsWith(before) ? before.length : 0);
      },
      end: () => {
        channel.replies.delete(revision);
        this.release(sessionId, channel);
      },
    };
  }

  /** A stored message with the freshest text that this instance has of it. */
  freshen(message: Message): Message {
    const reply = this.channels.get(message.sessionId)?.replies.get(message.revision);
    return reply && message.status === 'streaming' ? { ...message, text: reply.text } : message;
  }

  /** Asks whoever writes this reply to send its words here, unless they come already. */
  follow(sessionId: string, revision: number): void {
    if (!this.channels.get(sessionId)?.replies.has(revision)) this.bus.publish(['wanted', sessionId]);
  }

  /** Drops the copy of another instance's reply, once it has ended. */
  forget(sessionId: string, revision: number): void {
    const replies = this.channels.get(sessionId)?.replies;
    if (!replies?.get(revision)?.own) replies?.delete(revision);
  }

  private open(sessionId: string): Channel {
    const channel = this.channels.get(sessionId) ?? { listeners: new Set(), replies: new Map() };
    this.channels.set(sessionId, channel);
    return channel;
  }

  private release(sessionId: string, { listeners, replies }: Channel): void {
    if (listeners.size === 0 && ![...replies.values()].some(({ own }) => own))
      this.channels.delete(sessionId);
  }

  private relay(sessionId: string, revision: number, text: string, start: number): void {
    let from = start;
    do {
      this.bus.publish([
        'text',
        sessionId,
        revision,
        from,
        text.slice(from, from + PIECE_UNITS),
        text.length,
      ]);
      from += PIECE_UNITS;
    } while (from < text.length);
  }

  private hear(note: Note): void {
    const [kind, sessionId] = note;
    const channel = this.channels.get(sessionId);
    if (!channel) return;
    if (kind === 'changed') return channel.listeners.forEach((listener) => listener.changed());
    if (note[0] === 'text') return this.copy(channel, note);
    for (const [revision, reply] of channel.replies) {
      if (!reply.own) continue;
      reply.relayed = true;
      this.relay(sessionId, revision, reply.text, 0);
    }
  }

  private copy(channel: Channel, [, sessionId, revision, from, piece, length]: Note & { 0: 'text' }): void {
    const held = channel.replies.get(revision)?.text ?? '';
    if (from > held.length) {
      // A piece was missed. Asking once is enough: listeners ask again for a reply that has no copy.
      if (channel.replies.delete(revision)) this.follow(sessionId, revision);
      return;
    }
    const text = held.slice(0, from) + piece;
    channel.replies.set(revision, { text, own: false, relayed: false });
    if (text.length === length) channel.listeners.forEach((listener) => listener.text?.(revision, text));
  }
}
