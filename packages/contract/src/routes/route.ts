import type { z } from 'zod';

export interface Route {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  /** `optional` reads a bearer when there is one. `member` refuses guests. */
  access: 'public' | 'optional' | 'user' | 'member';
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The name of the file part. The body's fields are then multipart too. */
  upload?: string;
  /** A JSON body, a bare status, or server-sent events. */
  answer: z.ZodType | 202 | 204 | 'events';
}

type Part = 'params' | 'query' | 'body';

/** What a client sends. */
export type RouteInput<R extends Route> = { [P in Part & keyof R]: z.input<R[P]> };

/** What a handler gets once the input is checked. */
export type RouteRequest<R extends Route> = { [P in Part & keyof R]: z.output<R[P]> };

export type RouteAnswer<R extends Route> = R['answer'] extends z.ZodType ? z.output<R['answer']> : undefined;
