import { setTimeout as sleep } from 'node:timers/promises';
import { LIMITS, type Message } from '@dalmasil/contract';
import { isOutage } from '../platform/database';
import type { Model } from '../platform/model';
import { ModelError } from '../platform/modelAnswer';
import type { Platform } from '../platform/platform';
import { Refusal } from '../platform/problem';
import { prepareReply, type ReplyBrief } from '../tellers';
import type { Hub, LiveText } from './live/hub';
import {
  endTry,
  failedWith,
  findDeadTries,
  findTriesOf,
  type OpenTry,
  type Outcome,
  renewTries,
} from './tries';

/** Hidden reasoning and markers come on top of what the user sees. */
const RAW_CHARACTERS = LIMITS.replyCharacters * 4;
const LONGEST_REPLY_MS = 5 * 60_000;
const OUTAGE_RETRY_MS = 500;

interface Work {
  text: LiveText;
  cancel: AbortController;
  ended: Promise<void>;
}

/** Writes this instance's replies to their end, whether or not anyone is listening. */
export class ReplyWriter {
  private readonly working = new Map<string, Work>();

  constructor(
    private readonly platform: Platform,
    private readonly model: Model,
    private readonly hub: Hub,
  ) {}

  /** `brief` resolves when it is this reply's turn. */
  start(tryId: string, reply: Message, brief: (signal: AbortSignal) => Promise<ReplyBrief>): void {
    const cancel = new AbortController();
    const text = this.hub.beginText(reply);
    const ended = brief(cancel.signal)
      .then((ready) => this.compose(ready, text, cancel.signal))
      .catch((error: unknown) => this.explain(error, cancel.signal))
      .then((outcome) => this.endPatiently({ id: tryId, sessionId: reply.sessionId }, outcome, cancel.signal))
      .catch((err: unknown) => this.platform.log.error({ err }, 'a reply was left for the sweep to refund'))
      .finally(() => {
        text.end();
        this.working.delete(tryId);
      });
    this.working.set(tryId, { text, cancel, ended });
  }

  /** Renews this instance's leases, then fails and refunds the replies of instances that died. */
  async keepLeases(): Promise<void> {
    const { db } = this.platform;
    const mine = Array.from(this.working, ([id, { text }]) => ({ id, text: text.soFar() }));
    const open = mine.length > 0 ? await renewTries(db, mine) : new Set();
    for (const { id } of mine) if (!open.has(id)) this.working.get(id)?.cancel.abort();
    await this.interrupt(await findDeadTries(db));
  }

  /** Fails and refunds whatever a session has under way, on any instance. */
  async interruptSession(sessionId: string): Promise<void> {
    await this.interrupt(await findTriesOf(this.platform.db, sessionId));
  }

  /** Lets replies finish for up to `graceMs`, then fails and refunds the rest. */
  async drain(graceMs: number): Promise<void> {
    const deadline = Date.now() + graceMs;
    while (this.working.size > 0) {
      const works = [...this.working.values()];
      const timer = setTimeout(
        () => works.forEach(({ cancel }) => cancel.abort()),
        Math.max(0, deadline - Date.now()),
      );
      await Promise.all(works.map(({ ended }) => ended));
      clearTimeout(timer);
    }
  }

  private async interrupt(tries: OpenTry[]): Promise<void> {
    for (const attempt of tries) {
      await this.end(attempt, failedWith('interrupted'));
      this.working.get(attempt.id)?.cancel.abort();
    }
  }

  private async compose(brief: ReplyBrief, text: LiveText, signal: AbortSignal): Promise<Outcome> {
    const { metrics } = this.platform;
    const { prompt, draft } = prepareReply(brief);
    const started = performance.now();
    let rawCharacters = 0;
    const onText = (chunk: string): void => {
      const elapsed = performance.now() - started;
      if (rawCharacters === 0) metrics.firstWordSeconds.observe(elapsed / 1000);
      rawCharacters += chunk.length;
      if (elapsed > LONGEST_REPLY_MS) throw new ModelError('the answer took too long', 'model_timeout');
      if (rawCharacters > RAW_CHARACTERS) throw new ModelError('the answer did not end');
      const shown = draft.push(chunk);
      if (shown.length > LIMITS.replyCharacters) throw new ModelError('the answer was too long');
      text.show(shown);
    };
    const usage = await this.model.stream(prompt, onText, signal);
    metrics.modelTokens.inc({ kind: 'prompt' }, usage.promptTokens);
    metrics.modelTokens.inc({ kind: 'completion' }, usage.completionTokens);
    const reply = draft.finish();
    if (reply.text.trim() === '') throw new ModelError('the answer had nothing to show');
    return { ...reply, failure: null };
  }

  private explain(err: unknown, signal: AbortSignal): Outcome {
    if (err instanceof ModelError) {
      this.platform.log.warn({ failure: err.failure, why: err.message }, 'the model failed');
      return failedWith(err.failure);
    }
    // A refusal here means that the session was deleted while the reply waited its turn.
    if (!signal.aborted && !(err instanceof Refusal)) this.platform.log.error({ err }, 'a reply broke');
    return failedWith('interrupted');
  }

  /** A finished answer is kept in memory until the database is back. */
  private async endPatiently(attempt: OpenTry, outcome: Outcome, signal: AbortSignal): Promise<void> {
    for (;;) {
      try {
        return await this.end(attempt, outcome);
      } catch (error) {
        if (!isOutage(error) || signal.aborted) throw error;
        await sleep(OUTAGE_RETRY_MS);
      }
    }
  }

  private async end({ id, sessionId }: OpenTry, outcome: Outcome): Promise<void> {
    const { db, now, metrics } = this.platform;
    const ended = await endTry(db, id, outcome, now());
    this.hub.announce(sessionId, ended?.message ? [ended.message] : undefined);
    if (!ended) return;
    metrics.replies.inc({ outcome: outcome.failure ?? (ended.message ? 'done' : 'interrupted') });
    metrics.refundedRights.inc(ended.refunded);
  }
}
