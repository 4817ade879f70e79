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

  toMessage(): Message {
    return { ...this.info, text: this.text };
  }
}

/** The messages held of one session, oldest first. */
export class Transcript {
  messages: LiveMessage[] = [];
  /** Held even while the pages between it and `messages` are not. */
  opening: LiveMessage | undefined = undefined;
  private readonly index = new Map<string, LiveMessage>();

  constructor() {
    makeAutoObservable<this, 'index'>(this, {
      messages: observableRef,
      opening: observableRef,
      index: false,
    });
  }

  get underWay(): LiveMessage[] {
    return this.messages.filter(({ info }) => info.status === 'streaming');
  }

  find(id: string): LiveMessage | undefined {
    return this.opening?.id === id ? this.opening : this.index.get(id);
  }

  /** Replaces the messages already held, and adds the others from a place in the order on. */
  put(messages: Message[], fromSeq: number): void {
    for (const message of messages) {
      const held = this.find(message.id);
      if (held && message.revision >= held.info.revision) held.update(message);
    }
    this.addMissing(messages.filter(({ seq }) => seq >= fromSeq));
  }

  /** Leaves held messages alone, since they may be newer than these. Tells whether any were added. */
  addMissing(messages: Message[]): boolean {
    const added = messages
      .filter(({ id }) => !this.index.has(id))
      .map((message) => this.find(message.id) ?? new LiveMessage(message));
    if (added.length === 0) return false;
    for (const message of added) this.index.set(message.id, message);
    this.messages = [...this.messages, ...added].sort((a, b) => a.info.seq - b.info.seq);
    this.opening ??= added.find(({ info }) => info.kind === 'opening');
    return true;
  }

  /** Holds these messages and no others. */
  replace(messages: Message[], opening?: Message): void {
    this.index.clear();
    this.opening = opening && new LiveMessage(opening);
    this.messages = [];
    this.addMissing(messages);
  }

  latest(count: number): Message[] {
    return this.messages.slice(-count).map((message) => message.toMessage());
  }
}
