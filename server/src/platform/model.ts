import { LIMITS } from '@dalmasil/contract';
import { type Dispatcher, Pool } from 'undici';
import { ModelAnswer, ModelError, type ModelUsage } from './modelAnswer';
import type { ModelSettings } from './settings';

export type ModelPart = { type: 'text'; text: string } | { type: 'image_url'; image_url: { url: string } };

export interface ModelMessage {
  role: 'system' | 'user' | 'assistant';
  content: string | ModelPart[];
}

export interface Model {
  /** Resolves only for a whole answer. An error that `onText` throws ends the call. */
  stream(prompt: ModelMessage[], onText: (chunk: string) => void, signal?: AbortSignal): Promise<ModelUsage>;
}

function asModelError(error: unknown): ModelError {
  if (error instanceof ModelError) return error;
  const { code, name } = error as NodeJS.ErrnoException;
  return new ModelError(`the call broke: ${code ?? name}`);
}

/**
 * A client of the OpenAI chat-completions protocol. It sends only the fields that every server takes.
 * It takes undici's callbacks, because a stream and a promise for each word would double a call's cost.
 */
export function createModel(settings: ModelSettings, silenceMs: number = LIMITS.replySilenceMs): Model {
  const { origin, pathname, search } = new URL(`${settings.MODEL_BASE_URL}/chat/completions`);
  const connections = new Pool(origin);
  const headers = {
    'content-type': 'application/json',
    accept: 'text/event-stream',
    ...(settings.MODEL_API_KEY && { authorization: `Bearer ${settings.MODEL_API_KEY}` }),
  };

  function requestFor(messages: ModelMessage[]): Dispatcher.DispatchOptions {
    const body = { ...settings.MODEL_EXTRA_BODY, model: settings.MODEL_NAME, messages, stream: true };
    return { method: 'POST', path: pathname + search, headers, body: JSON.stringify(body) };
  }

  return {
    stream: (prompt, onText, signal) =>
      new Promise((resolve, reject) => {
        signal?.throwIfAborted();
        let call: Dispatcher.DispatchController | undefined;
        let failure: Error | undefined;
        const silence = setTimeout(() => fail(new ModelError('no new text', 'model_timeout')), silenceMs);
        const cancel = (): void => fail(signal?.reason);
        const hasImage = prompt.some(({ content }) => typeof content !== 'string');
        const answer = new ModelAnswer((chunk) => {
          silence.refresh();
          onText(chunk);
        }, hasImage);

        function letGo(): void {
          clearTimeout(silence);
          signal?.removeEventListener('abort', cancel);
        }

        function fail(error: Error): void {
          if (failure) return;
          failure = error;
          letGo();
          reject(error);
          call?.abort(error);
        }

        /** Null is the response's end. Reading that far keeps the connection for the next call. */
        function read(bytes: Buffer | null): void {
          if (!bytes) letGo();
          if (answer.isOver) return;
          try {
            if (bytes) answer.feed(bytes);
            if (!bytes || answer.isOver) resolve(answer.end());
          } catch (error) {
            fail(asModelError(error));
          }
        }

        signal?.addEventListener('abort', cancel);
        connections.dispatch(requestFor(prompt), {
          onRequestStart: (controller) => (failure ? controller.abort(failure) : (call = controller)),
          onResponseStart: (_call, status) => (answer.status = status),
          onResponseData: (_call, bytes) => read(bytes),
          onResponseEnd: () => read(null),
          onResponseError: (_call, error) => fail(asModelError(error)),
        });
      }),
  };
}
