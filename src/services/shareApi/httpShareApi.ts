import * as z from 'zod/mini';

import type { ShareApi } from './shareApi';
import { grantSchema, listPageSchema } from '../../domain/sharing/protocol';
import { TransportError } from '../../domain/sharing/transportError';

const REQUEST_TIMEOUT_MS = 20_000;
const MAX_RETRY_AFTER_SECONDS = 3600;
const SECURE_URL_PATTERN = /^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/;
const LOOPBACK_URL_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/[^\s?#]*)?$/;

const namedRefusalSchema = z.object({ error: z.enum(['listFull', 'tooManyMembers', 'cursorExpired']) });

interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  token?: string;
  body?: object;
}

/** Returns `address` without trailing slashes, or `null` unless it uses HTTPS or a loopback host. */
export function parseServerUrl(address: string | undefined): string | null {
  const url = address?.trim().replace(/\/+$/, '') ?? '';
  return SECURE_URL_PATTERN.test(url) || LOOPBACK_URL_PATTERN.test(url) ? url : null;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // An empty body, or the HTML page of a proxy.
    return null;
  }
}

function createResponseError({ status, headers }: Response, body: unknown): TransportError {
  const retryAfterMs = Math.min(Number(headers.get('Retry-After')) || 0, MAX_RETRY_AFTER_SECONDS) * 1000;
  if (status === 401) return new TransportError('unauthorized');
  if (status === 403) return new TransportError('forbidden');
  if (status === 429) return new TransportError('rateLimited', retryAfterMs);
  if (status >= 500) return new TransportError('serverError', retryAfterMs);
  return new TransportError(namedRefusalSchema.safeParse(body).data?.error ?? 'invalidRequest');
}

export function createHttpShareApi(address: string | undefined, timeoutMs = REQUEST_TIMEOUT_MS): ShareApi {
  const serverUrl = parseServerUrl(address);

  async function fetchResponse({ method, path, token, body }: ApiRequest): Promise<[Response, unknown]> {
    if (serverUrl === null) throw new TransportError('unreachable');
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await fetch(serverUrl + path, {
        method,
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(body && { 'Content-Type': 'application/json' }),
        },
        body: body && JSON.stringify(body),
        signal: controller.signal,
      });
      return [response, parseJson(await response.text())];
    } catch {
      throw new TransportError('unreachable');
    } finally {
      clearTimeout(timer);
    }
  }

  async function requestJson<T>(request: ApiRequest, schema: z.ZodMiniType<T>): Promise<T> {
    const [response, body] = await fetchResponse(request);
    if (!response.ok) throw createResponseError(response, body);
    const parsed = schema.safeParse(body);
    if (!parsed.success) throw new TransportError('serverError');
    return parsed.data;
  }

  /** Only 204 acknowledges a write; a proxy's error page can have status 200. */
  async function requestWrite(request: ApiRequest): Promise<void> {
    const [response, body] = await fetchResponse(request);
    if (response.status === 204) return;
    throw response.ok ? new TransportError('serverError') : createResponseError(response, body);
  }

  return {
    serverUrl,
    createList: () => requestJson({ method: 'POST', path: '/lists', body: {} }, grantSchema),
    getList({ shareId, token }, cursor) {
      const path = `/lists/${shareId}?cursor=${encodeURIComponent(cursor ?? '0')}`;
      return requestJson({ method: 'GET', path, token }, listPageSchema);
    },
    postChanges: ({ shareId, token }, changes) =>
      requestWrite({ method: 'POST', path: `/lists/${shareId}/changes`, token, body: { changes } }),
    saveProfile: ({ shareId, token }, profile) =>
      requestWrite({ method: 'PUT', path: `/lists/${shareId}/profile`, token, body: { profile } }),
    createInvitation: ({ shareId, token }) =>
      requestJson({ method: 'POST', path: `/lists/${shareId}/members`, token, body: {} }, grantSchema),
    removeMember: ({ shareId, token }, memberId) =>
      requestWrite({ method: 'DELETE', path: `/lists/${shareId}/members/${encodeURIComponent(memberId)}`, token }),
    deleteList: ({ shareId, token }) => requestWrite({ method: 'DELETE', path: `/lists/${shareId}`, token }),
  };
}
