import { cleanText } from '@dalmasil/contract';
import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import { newId } from '../../helpers/newId';
import { isApiError } from '../../services/api/ApiError';
import type { Shelf } from '../../services/cache/Cache';

export interface Outgoing {
  id: string;
  text: string;
  aside: boolean;
  /** No answer came, so the server may or may not have it. Sending the same id again is safe. */
  unanswered: boolean;
}

export interface Unsent {
  draft: string;
  pending: Outgoing[];
}

/** What the user has written that the server doesn't hold yet. It outlives the app. */
export class Outbox {
  draft = '';
  pending: Outgoing[] = [];
  /** The server may hold it after all, so sending it unchanged must use the same id. */
  private takenBack: Outgoing | null = null;

  constructor(
    private readonly sessionId: string,
    private readonly shelf: Shelf<Unsent>,
    private readonly deliver: (message: Outgoing) => Promise<void>,
  ) {
    makeAutoObservable<this, 'shelf'>(this, { pending: observableRef, shelf: false }, { autoBind: true });
  }

  async restore(): Promise<void> {
    const saved = await this.shelf.get(this.sessionId);
    if (!saved || this.draft || this.pending.length > 0) return;
    runInAction(() => {
      this.draft = saved.draft;
      this.pending = saved.pending.map((message) => ({ ...message, unanswered: true }));
    });
  }

  setDraft(draft: string): void {
    this.draft = draft;
    this.save();
  }

  /** Rejects with the server's refusal, and the text is then back in the draft. */
  async sendDraft(aside = false): Promise<void> {
    const text = this.draft;
    this.draft = '';
    await this.send(text, aside);
  }

  async send(typed: string, aside = false): Promise<void> {
    const { takenBack } = this;
    const text = cleanText(typed);
    const id = takenBack?.text === text && takenBack.aside === aside ? takenBack.id : newId();
    const message = { id, text, aside, unanswered: false };
    this.takenBack = null;
    this.pending = [...this.pending, message];
    await this.resend(message);
  }

  async resend(message: Outgoing): Promise<void> {
    this.mark(message.id, false);
    try {
      await this.deliver(message);
    } catch (error) {
      if (!isApiError(error) || !error.refused) return this.mark(message.id, true);
      this.takeBack(message);
      throw error;
    }
  }

  /** Moves a message back into the draft, ahead of anything typed since. */
  takeBack(taken: Outgoing): void {
    const { id, text } = taken;
    this.takenBack = taken;
    this.pending = this.pending.filter((message) => message.id !== id);
    this.setDraft(this.draft && this.draft !== text ? `${text}\n${this.draft}` : text);
  }

  dropDelivered(isDelivered: (id: string) => boolean): void {
    if (this.takenBack && isDelivered(this.takenBack.id)) this.takenBack = null;
    const pending = this.pending.filter(({ id }) => !isDelivered(id));
    if (pending.length === this.pending.length) return;
    this.pending = pending;
    this.save();
  }

  private save(): void {
    const { sessionId, draft, pending } = this;
    void (draft || pending.length > 0
      ? this.shelf.set(sessionId, { draft, pending })
      : this.shelf.remove(sessionId));
  }

  private mark(id: string, unanswered: boolean): void {
    this.pending = this.pending.map((message) => (message.id === id ? { ...message, unanswered } : message));
    this.save();
  }
}
