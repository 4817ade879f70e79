import { promisify } from 'node:util';
import { LIMITS, type Route, type RouteAnswer, type RouteRequest } from '@dalmasil/contract';
import type { Locale } from '@dalmasil/saju/types';
import express, { type Request, type Response, type Router } from 'express';
import ipaddr from 'ipaddr.js';
import multer from 'multer';
import type { Platform } from './platform';
import { Refusal } from './problem';

/** Who is calling. */
export interface Caller {
  id: string;
  /** One device's sign-in, which outlives its access tokens. */
  signInId: string;
  isGuest: boolean;
  locale: Locale;
}

export type Authenticate = (accessToken: string) => Promise<Caller | null>;

export type Call<R extends Route> = RouteRequest<R> & {
  caller: R['access'] extends 'user' | 'member' ? Caller : Caller | null;
  req: Request;
  res: Response;
};

type Answer<R extends Route> = RouteAnswer<R> extends undefined ? unknown : RouteAnswer<R>;

export interface Api {
  /** For what is not in the contract: web pages and the callbacks of outside services. */
  router: Router;
  /** Serves a route of the contract. The handler gets checked input and returns the answer. */
  serve<R extends Route>(route: R, handler: (call: Call<R>) => Answer<R> | Promise<Answer<R>>): void;
}

export function requireMember(caller: Caller): void {
  if (caller.isGuest) throw new Refusal('signup_required', 'Sign up to use this.');
}

/** The network address that limits count by. An IPv6 subscriber holds a whole /64. */
export function networkAddress(req: Request): string {
  if (!req.ip || !ipaddr.isValid(req.ip)) return 'unknown';
  const address = ipaddr.process(req.ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

type BodyReader = (req: Request, res: Response) => Promise<void>;

/** A body is JSON whatever type it claims, and a null in it means the same as leaving the field out. */
const readJson: BodyReader = promisify(
  express.json({
    limit: LIMITS.jsonBytes,
    type: () => true,
    reviver: (_key, value: unknown) => value ?? undefined,
  }),
);

function uploadReader(field: string): BodyReader {
  const limits = { fileSize: LIMITS.photoBytes, files: 1, fields: 8, fieldSize: 1024 };
  const read = promisify(multer({ storage: multer.memoryStorage(), limits }).single(field));
  const tooLarge = (): Refusal => new Refusal('too_large', `${field}: over ${LIMITS.photoBytes} bytes`);
  return async (req, res) => {
    if (Number(req.get('content-length')) > LIMITS.photoBytes + LIMITS.jsonBytes) throw tooLarge();
    await read(req, res).catch((error: unknown) => {
      if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') throw tooLarge();
      throw new Refusal('invalid_input', `Expected a multipart form with one file, named "${field}".`);
    });
  };
}

export function createApi({ limits, metrics }: Platform, authenticate: Authenticate): Api {
  const router = express.Router();
  const countRequest = limits.local({ times: 6_000, seconds: 60 });

  async function identify({ access }: Route, req: Request): Promise<Caller | null> {
    if (access === 'public') return null;
    const token = /^Bearer +(\S+)$/i.exec(req.headers.authorization ?? '')?.[1];
    if (!token && access === 'optional') return null;
    const caller = token ? await authenticate(token) : null;
    if (!caller) throw new Refusal('unauthorized', 'The access token is missing, wrong or expired.');
    if (access === 'member') requireMember(caller);
    return caller;
  }

  return {
    router,
    serve(route, handler) {
      const name = `${route.method.toUpperCase()} ${route.path}`;
      const readBody = route.upload ? uploadReader(route.upload) : readJson;
      const timing = metrics.requestSeconds.labels(name);
      router[route.method](route.path, async (req, res) => {
        const started = performance.now();
        res.locals.route = name;
        res.setHeader('Cache-Control', 'no-store');
        const caller = await identify(route, req);
        await countRequest(caller?.id ?? networkAddress(req));
        if (route.body) await readBody(req, res);
        const params = route.params?.safeParse(req.params);
        if (params?.error) throw new Refusal('not_found', 'There is nothing at this address.');
        const query = route.query?.parse(req.query);
        const body = route.body?.parse(req.body ?? {});
        const call = { params: params?.data, query, body, caller, req, res };
        const answer = await handler(call as unknown as Call<typeof route>);
        if (typeof route.answer === 'number') res.status(route.answer).end();
        else if (route.answer !== 'events') res.json(answer);
        timing.observe((performance.now() - started) / 1000);
      });
    },
  };
}
