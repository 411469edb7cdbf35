import { URL } from 'whatwg-url-minimum';

import { findHeaderValue, hasHeaderName } from '../../models/httpHeaders';
import { parseHttpUrl } from '../../models/httpUrl';
import type { RedirectError } from '../../models/LastResult';
import { formatRequestUrl, type RequestMessage } from './buildRequest';
import type { HttpResponse } from './HttpClient';

const MAX_REDIRECT_COUNT = 5;
const REDIRECT_STATUS_CODES = [301, 302, 303, 307, 308];
const BODY_HEADER_NAMES = [
  'Content-Type',
  'Content-Encoding',
  'Content-Language',
  'Content-Location',
];

export function isRedirect({ statusCode }: HttpResponse): boolean {
  return REDIRECT_STATUS_CODES.includes(statusCode);
}

/** Resolves the Location header. Returns null unless it leads to an http or https URL. */
export function resolveRedirectTarget({ headers }: HttpResponse, sourceUrl: URL): URL | null {
  const location = findHeaderValue(headers, 'Location');
  const targetUrl = location ? URL.parse(location, sourceUrl.href) : null;
  return targetUrl && parseHttpUrl(targetUrl.href);
}

/** Returns why a redirect must not be followed. `followedCount` excludes this redirect. */
export function findRedirectError(
  sourceUrl: URL,
  targetUrl: URL,
  { isEnabled, followedCount }: { isEnabled: boolean; followedCount: number },
): RedirectError | undefined {
  if (!isEnabled) {
    return 'disabled';
  }
  if (sourceUrl.protocol === 'https:' && targetUrl.protocol === 'http:') {
    return 'insecure';
  }
  return followedCount >= MAX_REDIRECT_COUNT ? 'too_many' : undefined;
}

/** True for the same origin, and for an upgrade to https on the same host. */
export function canForwardCredentials(sourceUrl: URL, targetUrl: URL): boolean {
  const isUpgrade = sourceUrl.protocol === 'http:' && targetUrl.protocol === 'https:';
  return isUpgrade
    ? sourceUrl.hostname === targetUrl.hostname
    : sourceUrl.origin === targetUrl.origin;
}

/** Changes method and body as the Fetch standard does. Another origin gets no user header. */
export function buildRedirectRequest(
  message: RequestMessage,
  statusCode: number,
  targetUrl: URL,
): RequestMessage {
  const url = formatRequestUrl(targetUrl);
  const headers = canForwardCredentials(new URL(message.url), targetUrl)
    ? message.headers
    : message.headers.filter((header) => message.body && hasHeaderName(header, 'Content-Type'));
  const changesToGet =
    (statusCode === 303 && message.method !== 'HEAD') ||
    ((statusCode === 301 || statusCode === 302) && message.method === 'POST');
  if (!changesToGet) {
    return { ...message, url, headers };
  }
  return {
    url,
    method: 'GET',
    headers: headers.filter(
      (header) => !BODY_HEADER_NAMES.some((name) => hasHeaderName(header, name)),
    ),
    body: null,
  };
}
