import { URL } from 'whatwg-url-minimum';

import type { HttpHeader } from '../models/ActionButton';
import { PREVIEW_BYTE_LIMIT } from '../models/LastResult';
import type {
  HttpClient,
  HttpFailure,
  HttpOutcome,
  HttpRequest,
  HttpResponse,
} from '../services/http/HttpClient';
import { escapeRequestTarget } from '../services/http/requestTarget';

// `fetch` reports every network error alike, and not whether the request was written.
const NETWORK_FAILURE: HttpFailure = { kind: 'failure', reason: 'connect', wasRequestSent: true };
const TIMEOUT_FAILURE: HttpFailure = { kind: 'failure', reason: 'timeout', wasRequestSent: true };

/** React Native's Response has no `redirected`, so a changed URL is the only sign. */
function wasRedirected(requestUrl: string, responseUrl: string): boolean {
  return responseUrl !== '' && new URL(responseUrl).href !== new URL(requestUrl).href;
}

async function readBodyPreview(
  response: Response,
): Promise<Pick<HttpResponse, 'bodyBytes' | 'hasMoreBody'>> {
  try {
    // A Blob stays in native memory, so only the slice is copied to JavaScript.
    const blob = await response.blob();
    const buffer = await new Response(blob.slice(0, PREVIEW_BYTE_LIMIT)).arrayBuffer();
    return { bodyBytes: new Uint8Array(buffer), hasMoreBody: blob.size > PREVIEW_BYTE_LIMIT };
  } catch {
    return { bodyBytes: new Uint8Array(), hasMoreBody: true };
  }
}

async function fetchResponse(request: HttpRequest, signal: AbortSignal): Promise<HttpResponse> {
  // Given one character outside RFC 3986, iOS encodes the whole URL again: `%20` becomes `%2520`.
  const url = escapeRequestTarget(request.url);
  // No `cache` option: React Native implements it by appending `_=<time>` to the URL.
  const response = await fetch(url, {
    method: request.method,
    headers: request.headers.map(({ name, value }): [string, string] => [name, value]),
    // An empty string would add `Content-Type: text/plain`.
    body: request.body || undefined,
    credentials: 'omit',
    signal,
  });
  const headers: HttpHeader[] = [];
  response.headers.forEach((value: string, name: string) => headers.push({ name, value }));
  return {
    kind: 'response',
    statusCode: response.status,
    headers,
    ...(await readBodyPreview(response)),
    ...(wasRedirected(url, response.url) && { followedRedirectUrl: response.url }),
  };
}

function executeRequest(request: HttpRequest): Promise<HttpOutcome> {
  return new Promise((resolve) => {
    const controller = new AbortController();
    const timer = setTimeout(() => {
      resolve(TIMEOUT_FAILURE);
      controller.abort();
    }, request.timeoutMs);
    fetchResponse(request, controller.signal)
      .then(resolve, () => resolve(NETWORK_FAILURE))
      .finally(() => clearTimeout(timer));
  });
}

/** The iOS client. `fetch` downloads the whole body and follows redirects by itself. */
export function createFetchHttpClient(): HttpClient {
  return { supportsCertificateTrust: false, executeRequest };
}
