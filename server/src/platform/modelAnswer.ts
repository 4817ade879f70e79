import { StringDecoder } from 'node:string_decoder';
import type { ReplyFailure } from '@dalmasil/contract';
import { createParser, type EventSourceMessage } from 'eventsource-parser';

/** Zero when the model server reports none. */
export interface ModelUsage {
  promptTokens: number;
  completionTokens: number;
}

/** Its message is ours and safe to log. A model server's own words may quote the prompt. */
export class ModelError extends Error {
  constructor(
    message: string,
    readonly failure: ReplyFailure = 'model_failed',
  ) {
    super(message);
  }
}

interface Chunk {
  error?: unknown;
  choices?: { delta?: { content?: unknown }; finish_reason?: string | null }[];
  usage?: { prompt_tokens?: number; completion_tokens?: number } | null;
}

const CUT_SHORT = new Set(['length', 'content_filter', 'error', 'abort', 'tool_calls', 'function_call']);
const ABOUT_IMAGES = /image|vision|multi-?modal|mmproj/i;
/** Enough of a refusal to tell what it is about. */
const REFUSAL_CHARACTERS = 16_000;

/** Reads a model server's response as it arrives, and throws unless it is a whole answer. */
export class ModelAnswer {
  status = 0;
  /** Nothing more of the response matters. */
  isOver = false;
  private readonly decoder = new StringDecoder();
  private readonly parser = createParser({ onEvent: (event) => this.readEvent(event) });
  private readonly seen: { finish?: string; usage?: Chunk['usage']; text?: boolean } = {};
  private refusalText = '';

  constructor(
    private readonly onText: (chunk: string) => void,
    private readonly hasImage: boolean,
  ) {}

  feed(bytes: Buffer): void {
    const text = this.decoder.write(bytes);
    if (this.status === 200) return this.parser.feed(text);
    this.refusalText += text;
    this.isOver = this.refusalText.length > REFUSAL_CHARACTERS;
  }

  end(): ModelUsage {
    const { finish, usage, text } = this.seen;
    if (this.status !== 200) throw this.refusal(`status ${this.status}`, this.refusalText);
    if (!finish) throw new ModelError('the stream ended with no finish reason');
    if (CUT_SHORT.has(finish)) throw new ModelError(`the answer was cut short: ${finish}`);
    if (!text) throw new ModelError('the answer was empty');
    return {
      promptTokens: Number(usage?.prompt_tokens) || 0,
      completionTokens: Number(usage?.completion_tokens) || 0,
    };
  }

  private readEvent({ event, data }: EventSourceMessage): void {
    const { seen } = this;
    this.isOver ||= data.trim() === '[DONE]';
    if (this.isOver || data === '') return;
    const chunk = JSON.parse(data) as Chunk;
    if (chunk.error || event === 'error') throw this.refusal('an error inside the stream', data);
    const choice = chunk.choices?.[0];
    const content = choice?.delta?.content;
    if (typeof content === 'string' && content !== '') {
      seen.text = true;
      this.onText(content);
    }
    seen.finish = choice?.finish_reason || seen.finish;
    seen.usage = chunk.usage ?? seen.usage;
  }

  private refusal(what: string, said: string): ModelError {
    return new ModelError(
      what,
      this.hasImage && ABOUT_IMAGES.test(said) ? 'images_unsupported' : 'model_failed',
    );
  }
}
