import { LIMITS, type ReplyFailure } from '@dalmasil/contract';
import { createParser } from 'eventsource-parser';
import { request } from 'undici';
import type { ModelSettings } from './settings';

export type ModelPart = { type: 'text'; text: string } | { type: 'image_url'; image_url: { url: string } };

export interface ModelMessage {
  role: 'system' | 'user' | 'assistant';
  content: string | ModelPart[];
}

/** Zero when the model server reports none. */
export interface ModelUsage {
  promptTokens: number;
  completionTokens: number;
}

export interface Model {
  /** Resolves only for a whole answer. An error that `onText` throws ends the call. */
  stream(prompt: ModelMessage[], onText: (chunk: string) => void, signal?: AbortSignal): Promise<ModelUsage>;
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

function refusal(prompt: ModelMessage[], what: string, said: string): ModelError {
  const hasImage = prompt.some(({ content }) => typeof content !== 'string');
  return new ModelError(what, hasImage && ABOUT_IMAGES.test(said) ? 'images_unsupported' : 'model_failed');
}

async function readAnswer(
  body: AsyncIterable<Uint8Array>,
  prompt: ModelMessage[],
  onText: (chunk: string) => void,
): Promise<ModelUsage> {
  const seen: { finish?: string; usage?: Chunk['usage']; text?: boolean; done?: boolean } = {};
  const parser = createParser({
    onEvent({ event, data }) {
      seen.done ||= data.trim() === '[DONE]';
      if (seen.done || data === '') return;
      const chunk = JSON.parse(data) as Chunk;
      if (chunk.error || event === 'error') throw refusal(prompt, 'an error inside the stream', data);
      const choice = chunk.choices?.[0];
      const content = choice?.delta?.content;
      if (typeof content === 'string' && content !== '') {
        seen.text = true;
        onText(content);
      }
      seen.finish = choice?.finish_reason || seen.finish;
      seen.usage = chunk.usage ?? seen.usage;
    },
  });
  const decoder = new TextDecoder();
  for await (const bytes of body) {
    parser.feed(decoder.decode(bytes, { stream: true }));
    if (seen.done) break;
  }
  if (!seen.finish) throw new ModelError('the stream ended with no finish reason');
  if (CUT_SHORT.has(seen.finish)) throw new ModelError(`the answer was cut short: ${seen.finish}`);
  if (!seen.text) throw new ModelError('the answer was empty');
  return {
    promptTokens: Number(seen.usage?.prompt_tokens) || 0,
    completionTokens: Number(seen.usage?.completion_tokens) || 0,
  };
}

/** A client of the OpenAI chat-completions protocol. It sends only the fields that every server takes. */
export function createModel(settings: ModelSettings, silenceMs: number = LIMITS.replySilenceMs): Model {
  const url = `${settings.MODEL_BASE_URL}/chat/completions`;
  const headers = {
    'content-type': 'application/json',
    accept: 'text/event-stream',
    ...(settings.MODEL_API_KEY && { authorization: `Bearer ${settings.MODEL_API_KEY}` }),
  };

  return {
    async stream(prompt, onText, signal) {
      signal?.throwIfAborted();
      const call = new AbortController();
      const cancel = (): void => call.abort(signal?.reason);
      signal?.addEventListener('abort', cancel);
      const silence = setTimeout(() => call.abort(new ModelError('no new text', 'model_timeout')), silenceMs);
      try {
        const { statusCode, body } = await request(url, {
          method: 'POST',
          headers,
          body: JSON.stringify({
            ...settings.MODEL_EXTRA_BODY,
            model: settings.MODEL_NAME,
            messages: prompt,
            stream: true,
          }),
          signal: call.signal,
        });
        if (statusCode !== 200) throw refusal(prompt, `status ${statusCode}`, await body.text());
        const usage = await readAnswer(body.iterator({ destroyOnReturn: false }), prompt, (chunk) => {
          silence.refresh();
          onText(chunk);
        }).catch((error: unknown) => {
          body.on('error', () => {}).destroy();
          throw error;
        });
        // Reading to the end keeps the connection for the next call.
        void body.dump().catch(() => {});
        return usage;
      } catch (error) {
        if (call.signal.aborted) throw call.signal.reason;
        if (error instanceof ModelError) throw error;
        const { code, name } = error as NodeJS.ErrnoException;
        throw new ModelError(`the call broke: ${code ?? name}`);
      } finally {
        clearTimeout(silence);
        signal?.removeEventListener('abort', cancel);
      }
    },
  };
}
