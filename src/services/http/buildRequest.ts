import { URL } from 'whatwg-url-minimum';

import { allowsRequestBody, type ActionButton } from '../../models/ActionButton';
import {
  CONTENT_TYPE_BY_BODY_TYPE,
  findHeaderValue,
  isClientOwnedHeader,
} from '../../models/httpHeaders';
import type { HttpRequest } from './HttpClient';

/** What is sent, without the transport's settings. */
export type RequestMessage = Pick<HttpRequest, 'url' | 'method' | 'headers' | 'body'>;

/** Returns `url` without credentials and fragment. */
export function formatRequestUrl(url: URL): string {
  const requestUrl = new URL(url.href);
  requestUrl.username = '';
  requestUrl.password = '';
  requestUrl.hash = '';
  return requestUrl.href;
}

/** Builds the button's first request. The Authorization header of `auth` is added per hop. */
export function buildRequest(button: ActionButton, buttonUrl: URL): RequestMessage {
  const { method, bodyType } = button;
  const url = formatRequestUrl(buttonUrl);
  const headers = button.headers.filter((header) => !isClientOwnedHeader(header));

  if (bodyType === 'none' || !allowsRequestBody(method)) {
    // Many servers answer 411 to these methods without `Content-Length: 0`.
    const needsContentLength = method === 'POST' || method === 'PUT' || method === 'PATCH';
    return { url, method, headers, body: needsContentLength ? '' : null };
  }
  if (findHeaderValue(headers, 'Content-Type') === undefined) {
    headers.push({ name: 'Content-Type', value: CONTENT_TYPE_BY_BODY_TYPE[bodyType] });
  }
  return { url, method, headers, body: button.body ?? '' };
}
