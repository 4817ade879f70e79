import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ModelMessage } from '../../../server/src/platform/model';

export interface ChatServer {
  /** A value for `MODEL_BASE_URL`. */
  url: string;
  close(): Promise<void>;
}

function event(delta: { content?: string }, finishReason: 'stop' | null): string {
  const chunk = {
    object: 'chat.completion.chunk',
    choices: [{ index: 0, delta, finish_reason: finishReason }],
  };
  return `data: ${JSON.stringify(chunk)}\n\n`;
}

/** A loopback server of the OpenAI chat-completions protocol, which streams `answer` word by word. */
export async function startChatServer(
  answer: (prompt: ModelMessage[]) => string,
  wordMs: number,
): Promise<ChatServer> {
  async function respond(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { messages } = (await json(request)) as { messages: ModelMessage[] };
    const words = answer(messages).match(/\s*\S+/g) ?? [];
    response.writeHead(200, { 'content-type': 'text/event-stream' });
    for (const content of words) {
      if (response.destroyed) return;
      response.write(event({ content }, null));
      if (wordMs > 0) await sleep(wordMs);
    }
    response.end(`${event({}, 'stop')}data: [DONE]\n\n`);
  }

  const server = createServer((request, response) => {
    respond(request, response).catch((error: unknown) => {
      response.writeHead(400, { 'content-type': 'application/json' });
      response.end(JSON.stringify({ error: { message: String(error) } }));
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
