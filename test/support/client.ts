import { randomUUID } from 'node:crypto';
import {
  type Message,
  type Problem,
  type ProfileInput,
  type Route,
  type RouteAnswer,
  type RouteInput,
  routes,
  type SessionEvent,
  type Tokens,
} from '@dalmasil/contract';
import { EventSourceParserStream } from 'eventsource-parser/stream';

export const MOON = {
  birthDate: '1990-05-15',
  calendar: 'solar',
  birthTime: '14:30',
  gender: 'female',
} as const;
export const STAR = {
  birthDate: '1988-11-26',
  calendar: 'solar',
  birthTime: '06:10',
  gender: 'male',
} as const;

class Refused extends Error {
  constructor(problem: Problem) {
    super(`${problem.status} ${problem.code}: ${problem.detail}`);
    Object.assign(this, problem);
  }
}

/** The problem that a request is refused with. Fails if it goes through. */
export async function refusal(request: Promise<unknown>): Promise<Problem> {
  const outcome = await request.then(
    () => new Error('The request was not refused'),
    (error: unknown) => error,
  );
  if (outcome instanceof Refused) return { ...outcome } as unknown as Problem;
  throw outcome;
}

type ReceivedEvent = SessionEvent & { id?: string };

/** An open event stream. `seen` holds what has been read from it so far. */
class Events {
  readonly seen: ReceivedEvent[] = [];
  private readonly reader;

  constructor(readonly response: Response) {
    this.reader = response
      .body!.pipeThrough(new TextDecoderStream())
      .pipeThrough(new EventSourceParserStream())
      .getReader();
  }

  async next(): Promise<ReceivedEvent | null> {
    const { value } = await this.reader.read();
    if (!value) return null;
    this.seen.push({ ...value, data: JSON.parse(value.data) } as ReceivedEvent);
    return this.seen.at(-1)!;
  }

  /** Reads on to the next event of this name whose data matches. */
  async until<Name extends SessionEvent['event'], Data = Extract<SessionEvent, { event: Name }>['data']>(
    name: Name,
    matches: (data: Data) => unknown = () => true,
  ): Promise<Data> {
    for (let next = await this.next(); next; next = await this.next()) {
      if (next.event === name && matches(next.data as Data)) return next.data as Data;
    }
    throw new Error(`The stream ended with no "${name}" event: ${this.seen.map(({ event }) => event)}`);
  }

  async toEnd(): Promise<ReceivedEvent[]> {
    while (await this.next());
    return this.seen;
  }

  /** The messages that a client holds after the events seen so far, in order. */
  transcript(): Message[] {
    const held = new Map<string, Message>();
    for (const { event, data } of this.seen) {
      if (event === 'message') held.set(data.id, { ...data });
      if (event === 'delta') held.get(data.messageId)!.text += data.text;
      if (event === 'done') held.get(data.message.id)!.status = 'done';
    }
    return [...held.values()].sort((a, b) => a.seq - b.seq);
  }

  close() {
    return this.reader.cancel().catch(() => {});
  }
}

type Input<R extends Route> = Partial<RouteInput<R>> & {
  photo?: Uint8Array;
  headers?: Record<string, string>;
};

/** Calls the API over HTTP, by the contract's routes. A refusal is thrown. */
export class Client {
  constructor(
    readonly url: string,
    readonly accessToken?: string,
  ) {}

  async fetch<R extends Route>(route: R, input: Input<R> = {}): Promise<Response> {
    const { params = {}, query = {}, body } = input as Record<string, Record<string, string> | undefined>;
    const path = route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name]));
    const search = new URLSearchParams(Object.entries(query).filter(([, value]) => value != null));
    const headers = new Headers(input.headers);
    if (this.accessToken) headers.set('authorization', `Bearer ${this.accessToken}`);
    const form = route.upload && new FormData();
    if (form) {
      for (const [name, value] of Object.entries(body ?? {})) form.set(name, value);
      if (input.photo)
        form.set(route.upload!, new Blob([new Uint8Array(input.photo)], { type: 'image/jpeg' }), 'photo.jpg');
    } else if (body) headers.set('content-type', 'application/json');
    const method = route.method.toUpperCase();
    return fetch(`${this.url}${path}?${search}`, {
      method,
      headers,
      body: form || (route.body && JSON.stringify(body)),
    });
  }

  private async accepted<R extends Route>(route: R, input?: Input<R>): Promise<Response> {
    const response = await this.fetch(route, input);
    if (!response.ok) throw new Refused((await response.json()) as Problem);
    return response;
  }

  async call<R extends Route>(route: R, input?: Input<R>): Promise<RouteAnswer<R>> {
    const response = await this.accepted(route, input);
    if (typeof route.answer !== 'object') return undefined as RouteAnswer<R>;
    const answer = await response.json();
    // Every answer in every test is held to the contract.
    route.answer.parse(answer);
    return answer as RouteAnswer<R>;
  }

  async stream<R extends Route>(route: R, input?: Input<R>): Promise<Events> {
    return new Events(await this.accepted(route, input));
  }
}

/** A signed-in user, with short cuts for what most tests do. */
export class Person extends Client {
  readonly id: string;

  constructor(
    url: string,
    readonly tokens: Tokens,
  ) {
    super(url, tokens.accessToken);
    this.id = tokens.user.id;
  }

  /** The same user, through another instance. */
  on({ url }: { url: string }) {
    return new Person(url, this.tokens);
  }

  /** The same user with new tokens, for after the clock has moved. */
  async refreshed() {
    return new Person(this.url, await this.call(routes.refresh, { body: this.tokens }));
  }

  async rights() {
    return (await this.call(routes.getMe)).rights;
  }

  async ledger() {
    return (await this.call(routes.listLedger, { query: { limit: 100 } })).items;
  }

  addProfile(fields: Partial<ProfileInput> = {}) {
    return this.call(routes.createProfile, { body: { name: '달님', isSelf: true, ...MOON, ...fields } });
  }

  /** Opens a session without waiting for its reading. By default it is the basic Saju of a new profile. */
  async open(fields: Record<string, unknown> = {}) {
    const profileIds = fields.profileIds ?? [(await this.addProfile()).id];
    const body = { id: randomUUID(), type: 'saju', tellerId: 'love', ...fields, profileIds };
    return this.call(routes.createSession, { body } as Input<typeof routes.createSession>);
  }

  /** Opens a session and waits until its reading has ended. */
  async consult(fields?: Record<string, unknown>) {
    const session = await this.open(fields);
    await this.settled(session.id);
    return session;
  }

  /** Oldest first. */
  async messages(id: string) {
    return (await this.call(routes.listMessages, { params: { id }, query: { limit: 100 } })).items.reverse();
  }

  /** The messages, once no reply is under way. */
  async settled(id: string): Promise<Message[]> {
    for (;;) {
      const messages = await this.messages(id);
      if (messages.every(({ status }) => status !== 'streaming')) return messages;
      await new Promise((resolve) => setTimeout(resolve, 15));
    }
  }

  /** Sends a question and gives its stream. */
  send(sessionId: string, text: string, fields: { id?: string; aside?: boolean } = {}) {
    return this.stream(routes.ask, {
      params: { id: sessionId },
      body: { id: randomUUID(), text, ...fields },
    });
  }

  /** Sends a question and gives all its events. */
  async ask(...question: Parameters<Person['send']>) {
    return (await this.send(...question)).toEnd();
  }

  watch(id: string, after?: number) {
    return this.stream(routes.watchSession, { params: { id }, query: { after } });
  }

  async createRoom(fields: Partial<ProfileInput> = {}) {
    const body = {
      id: randomUUID(),
      tellerId: 'love',
      profileId: (await this.addProfile(fields)).id,
    } as const;
    return this.call(routes.createRoom, { body });
  }

  async join(token: string, fields: Partial<ProfileInput> = {}) {
    const profile = await this.addProfile({ name: '별님', ...STAR, ...fields });
    return this.call(routes.joinRoom, { params: { token }, body: { profileId: profile.id } });
  }
}
