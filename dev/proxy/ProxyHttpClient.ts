import type { HttpClient, HttpOutcome, HttpRequest } from '../../src/services/http/HttpClient';
import { PROXY_PATH, type SerializedOutcome } from './proxyProtocol';

async function postToProxy(serverOrigin: string, request: HttpRequest): Promise<HttpOutcome> {
  const response = await fetch(serverOrigin + PROXY_PATH, {
    method: 'POST',
    // A browser replaces Origin with the page's own. Node's fetch sends none unless it is set.
    headers: { 'Content-Type': 'application/json', Origin: serverOrigin },
    body: JSON.stringify(request),
  });
  if (!response.ok) {
    return { kind: 'failure', reason: 'io', wasRequestSent: false };
  }
  const outcome = (await response.json()) as SerializedOutcome;
  return outcome.kind === 'response'
    ? { ...outcome, bodyBytes: Uint8Array.from(outcome.bodyBytes) }
    : outcome;
}

/** Has the dev server make each request, because a browser's CORS rules would block devices. */
export function createProxyHttpClient(serverOrigin: string): HttpClient {
  return {
    supportsCertificateTrust: true,
    executeRequest: (request) =>
      postToProxy(serverOrigin, request).catch(() => ({
        kind: 'failure',
        reason: 'io',
        wasRequestSent: true,
      })),
  };
}
