import { LIMITS, type Route, type RouteAnswer, type RouteInput, routes } from '@dalmasil/contract';
import axios, { type AxiosInstance } from 'axios';
import type { Credentials, Vault } from '../Vault';
import { ApiError, isApiError } from './ApiError';
import type { EventBody, StreamingFetch } from './eventStream';

/** Its silence is what shows the offline banner, on a network that swallows requests. */
const HEALTH_TIMEOUT_MS = 8_000;

interface ApiOptions {
  apiUrl: string;
  fetch: StreamingFetch;
  vault: Vault;
  onUnreachable?(): void;
  /** The server no longer accepts this device's tokens. */
  onSignedOut?(): void;
}

/** A Blob in the browser. On a phone, React Native reads the file at `uri`. */
export type Upload = Blob | { uri: string; name: string; type: string };

type Input<R extends Route> = RouteInput<R> & (R extends { upload: string } ? { file: Upload } : unknown);
type Arguments<R extends Route> = keyof RouteInput<R> extends never ? [] : [input: Input<R>];
type Headers = Record<string, string>;

interface Parts {
  params?: Record<string, string>;
  query?: object;
  body?: object;
  file?: Upload;
}

function pathOf(route: Route, { params = {} }: Parts): string {
  return route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name]));
}

function bodyOf(route: Route, { body, file }: Parts): object | undefined {
  if (!route.upload) return body;
  const form = new FormData();
  for (const [name, value] of Object.entries(body ?? {})) form.append(name, value);
  form.append(route.upload, file as Blob);
  return form;
}

function bearer(credentials: Credentials | null): Headers {
  return credentials ? { Authorization: `Bearer ${credentials.accessToken}` } : {};
}

/** Calls the contract's routes. Every failure is an `ApiError`. */
export class ApiClient {
  private readonly http: AxiosInstance;
  private renewal: Promise<Credentials | null> | null = null;

  constructor(private readonly options: ApiOptions) {
    this.http = axios.create({ baseURL: options.apiUrl });
  }

  call<R extends Route>(route: R, ...[input]: Arguments<R>): Promise<RouteAnswer<R>> {
    const parts = (input ?? {}) as Parts;
    return this.authorized(route, async (headers) => {
      try {
        const { data } = await this.http.request({
          method: route.method,
          url: pathOf(route, parts),
          params: parts.query,
          timeout: route.path === routes.health.path ? HEALTH_TIMEOUT_MS : LIMITS.replySilenceMs,
          data: bodyOf(route, parts),
          headers: route.upload ? { ...headers, 'Content-Type': 'multipart/form-data' } : headers,
        });
        return typeof route.answer === 'number' ? undefined : data;
      } catch (error) {
        throw axios.isAxiosError(error) ? this.failure(route, error.response?.data) : error;
      }
    });
  }

  /** Resolves once the server has accepted the request and begun its events. */
  openStream<R extends Route & { answer: 'events' }>(
    route: R,
    input: RouteInput<R>,
    signal: AbortSignal,
  ): Promise<EventBody> {
    const parts = input as Parts;
    const url = this.http.getUri({ url: pathOf(route, parts), params: parts.query });
    return this.authorized(route, async (headers) => {
      const response = await this.options
        .fetch(url, {
          method: route.method.toUpperCase(),
          headers: { ...headers, Accept: 'text/event-stream', 'Content-Type': 'application/json' },
          body: parts.body && JSON.stringify(parts.body),
          signal,
        })
        .catch(() => null);
      if (response?.ok && response.body) return response.body;
      throw signal.aborted
        ? new ApiError(null)
        : this.failure(route, await response?.json().catch(() => null));
    });
  }

  private failure(route: Route, body: unknown): ApiError {
    const error = ApiError.fromBody(body);
    if (error.code === 'unreachable' && route !== routes.health) this.options.onUnreachable?.();
    return error;
  }

  private async authorized<Answer>(
    route: Route,
    send: (headers: Headers) => Promise<Answer>,
  ): Promise<Answer> {
    if (route.access === 'public') return send({});
    // Read each time, since another tab or the widget's task may have renewed the tokens.
    const credentials = await this.options.vault.read('credentials');
    try {
      return await send(bearer(credentials));
    } catch (error) {
      if (!isApiError(error, 'unauthorized')) throw error;
      this.renewal ??= this.renew(credentials).finally(() => (this.renewal = null));
      const renewed = await this.renewal;
      if (!renewed && route.access !== 'optional') throw error;
      return send(bearer(renewed));
    }
  }

  /** Null when the server refuses. Any other failure rejects, and the tokens stay for the next try. */
  private async renew(rejected: Credentials | null): Promise<Credentials | null> {
    const { vault, onSignedOut } = this.options;
    const held = await vault.read('credentials');
    if (held && held.accessToken !== rejected?.accessToken) return held;

    const renewed = held && (await this.trade(held.refreshToken));
    const latest = await vault.read('credentials');
    if (latest?.refreshToken !== held?.refreshToken) return latest;

    if (renewed) await vault.write('credentials', renewed);
    else onSignedOut?.();
    return renewed;
  }

  private async trade(refreshToken: string): Promise<Credentials | null> {
    try {
      const { user, ...credentials } = await this.call(routes.refresh, { body: { refreshToken } });
      return credentials;
    } catch (error) {
      if (isApiError(error, 'unauthorized')) return null;
      throw error;
    }
  }
}
