import type { HttpRequest } from '../../src/services/http/HttpClient';

/** The timeouts are long enough never to expire on a busy machine. */
export function createHttpRequest(url: string, overrides: Partial<HttpRequest> = {}): HttpRequest {
  return {
    url,
    method: 'GET',
    headers: [],
    body: null,
    timeoutMs: 30_000,
    bodyTimeoutMs: 30_000,
    trustedFingerprint: null,
    ...overrides,
  };
}
