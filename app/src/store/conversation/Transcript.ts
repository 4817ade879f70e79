import type { Message } from '@dalmasil/contract';
import { makeAutoObservable, observableRef, observableStruct } from 'mobx';

/** A message whose text is observed apart from the rest, so that a streaming reply redraws only itself. */
export class LiveMessage {
  readonly id: string;
  text: string;
  info: Omit<Message, 'text'>;

  constructor({ text, ...info }: Message) {
    this.id = info.id;
    this.text = text;
    this.info = info;
    makeAutoObservable(this, { id: false, info: observableStruct });
  }

  update({ text = this.text, ...info }: Partial<Message>): void {
    this.text = text;
    this.info = { ...this.info, ...info };
  }

  append(text: string): void {
    if (this.info.status === 'streaming') this.text += text;
  }
}

/** The messages held of one session, oldest first. */
export class Transcript {
  messages: LiveMessage[] = [];
  private readonly index = new Map<string, LiveMessage>();

  constructor() {
    makeAutoObservable<this, 'index'>(this, { messages: observableRef, index: false });
  }

  find(id: string): LiveMessage | undefined {
    return this.index.get(id);
  }

  /** Adds new messages, and replaces those already held. */
  put(messages: Message[]): void {
    for (const message of messages) {
      const held = this.find(message.id);
      if (held && message.revision >= held.info.revision) held.update(message);
    }
    this.addMissing(messages);
  }

  /** Leaves held messages alone, since they may be newer than these. Tells whether any were added. */
  addMissing(messages: Message[]): boolean {
    const added = messages.filter(({ id }) => !this.index.has(id)).map((message) => new LiveMessage(message));
    if (added.length === 0) return false;
    for (const message of added) this.index.set(message.id, message);
    this.messages = [...this.messages, ...added].sort((a, b) => a.info.seq - b.info.seq);
    return true;
  }

  /** Holds these messages and no others. */
  replace(messages: Message[]): void {
    this.index.clear();
    this.messages = [];
    this.addMissing(messages);
  }

  latest(count: number): Message[] {
    return this.messages.slice(-count).map(({ info, text }) => ({ ...info, text }));
  }
}
