import { COOKIE_SESSION_HEADER, problem, type Route, routes } from '@windoor/contract';
import ky, { isHTTPError } from 'ky';
import { type AnyInput, type Api, createApi } from './api';
import { ApiError, UnreachableError } from './errors';

const TIMEOUT_MS = 15_000;
const TRANSFER_TIMEOUT_MS = 120_000;

export interface HttpOptions {
  baseUrl: string;
  getToken?: () => string | null;
  /** Keeps the session in an httpOnly cookie in place of a bearer token. */
  cookieSession?: boolean;
  getLanguage?: () => string;
  /** Called when the server says that the session has ended. */
  onSignedOut?: () => void;
  headers?: Record<string, string>;
  fetch?: typeof fetch;
}

export function createHttpApi(options: HttpOptions): Api {
  return createApi(async (name, input, { idempotencyKey, signal }) => {
    const route: Route = routes[name];
    const token = options.getToken?.();
    const isTransfer = route.upload !== undefined || 'file' in route.answer;
    try {
      const response = await ky(options.baseUrl + pathOf(route, input), {
        method: route.method,
        ...(input.file ? { body: formWith(input.file) } : { json: input.body }),
        headers: {
          ...options.headers,
          authorization: token ? `Bearer ${token}` : undefined,
          'accept-language': options.getLanguage?.(),
          'idempotency-key': idempotencyKey,
          [COOKIE_SESSION_HEADER]: options.cookieSession ? 'cookie' : undefined,
        },
        // Writes are repeated by whoever holds their idempotency key.
        retry: { limit: 1, methods: ['get'] },
        timeout: isTransfer ? TRANSFER_TIMEOUT_MS : TIMEOUT_MS,
        ...(signal && { signal }),
        ...(options.fetch && { fetch: options.fetch }),
      });
      if ('file' in route.answer) return await response.blob();
      const envelope = await response.json<{ data: unknown }>();
      return 'page' in route.answer ? envelope : envelope.data;
    } catch (error) {
      if (signal?.aborted) throw error;
      // A proxy's or a captive portal's error page is not an answer from our server.
      const refusal = isHTTPError(error) ? problem.safeParse(error.data).data : undefined;
      if (!refusal) throw new UnreachableError(error);
      if (refusal.code === 'not_signed_in' && token === options.getToken?.())
        options.onSignedOut?.();
      throw new ApiError(refusal);
    }
  });
}

export function pathOf(route: Route, { params = {}, query = {} }: AnyInput): string {
  const path = route.path.replace(/:(\w+)/g, (_, key: string) =>
    encodeURIComponent(params[key] ?? ''),
  );
  const search = new URLSearchParams(
    Object.entries(query).flatMap(([key, value]) =>
      value === undefined ? [] : [[key, String(value)]],
    ),
  ).toString();
  return search ? `${path}?${search}` : path;
}

function formWith(file: Blob): FormData {
  const form = new FormData();
  form.append('file', file);
  return form;
}
