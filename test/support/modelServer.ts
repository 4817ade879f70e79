import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import type { ModelMessage } from '../../server/src/platform/model';

export interface ModelRequest {
  headers: IncomingHttpHeaders;
  body: { messages: ModelMessage[] } & Record<string, unknown>;
  /** Everything in the prompt, as one text to search. */
  prompt: string;
}

/** How the model server answers one request. */
export type Script = (res: ServerResponse, request: ModelRequest) => unknown;

export const DEFAULT_REPLY = 'The moon is bright tonight. Take one small step.';

export const frame = (data: unknown) => `data: ${JSON.stringify(data)}\n\n`;
export const textFrame = (content: string) =>
  frame({ choices: [{ delta: { content }, finish_reason: null }] });
export const endFrames = (reason = 'stop') =>
  `${frame({ choices: [{ delta: {}, finish_reason: reason }] })}data: [DONE]\n\n`;

/** Streams the text word by word. */
export const says =
  (text: string, finishReason?: string): Script =>
  (res) => {
    for (const word of text.split(/(?<= )/)) res.write(textFrame(word));
    res.end(endFrames(finishReason));
  };

export const fails =
  (status = 500, message = 'The model is down.'): Script =>
  (res) =>
    res.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify({ error: { message } }));

/** A reply that the test writes by hand. Its steps wait until the server has called. */
export function heldReply() {
  let script!: Script;
  const called = new Promise<ServerResponse>((resolve) => (script = resolve));
  return {
    script,
    called,
    say: async (text: string) => void (await called).write(textFrame(text)),
    finish: async () => void (await called).end(endFrames()),
    cut: async () => void (await called).destroy(),
  };
}

/** A loopback server of the OpenAI chat-completions protocol that does what a test tells it. */
export async function startModelServer() {
  const queue: Script[] = [];
  const requests: ModelRequest[] = [];
  let usual = says(DEFAULT_REPLY);
  const server = createServer(async (req, res) => {
    const body = (await json(req).catch(() => null)) as ModelRequest['body'] | null;
    if (!body || req.url !== '/v1/chat/completions') return void res.writeHead(404).end();
    const texts = body.messages.map(({ content }) =>
      typeof content === 'string' ? content : JSON.stringify(content),
    );
    const request = { headers: req.headers, body, prompt: texts.join('\n') };
    requests.push(request);
    res.setHeader('content-type', 'text/event-stream');
    await (queue.shift() ?? usual)(res, request);
  });
  await once(server.listen({ port: 0, host: '127.0.0.1', backlog: 4096 }), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests,
    /** Scripts the next calls, one each. */
    next: (...scripts: Script[]) => void queue.push(...scripts),
    always: (script: Script) => void (usual = script),
    hold() {
      const reply = heldReply();
      queue.push(reply.script);
      return reply;
    },
    reset() {
      queue.length = 0;
      requests.length = 0;
      usual = says(DEFAULT_REPLY);
    },
    close() {
      server.close().closeAllConnections();
    },
  };
}
