import type { BodyType, HttpHeader } from './ActionButton';

export const CONTENT_TYPE_BY_BODY_TYPE: Record<Exclude<BodyType, 'none'>, string> = {
  json: 'application/json',
  form: 'application/x-www-form-urlencoded',
  text: 'text/plain; charset=utf-8',
};

const CLIENT_OWNED_HEADER_NAMES = ['content-length', 'transfer-encoding', 'accept-encoding'];
const HEADER_NAME_PATTERN = /^[!#$%&'*+.^_`|~\w-]+$/;

export function hasHeaderName(header: HttpHeader, name: string): boolean {
  return header.name.toLowerCase() === name.toLowerCase();
}

export function findHeaderValue(headers: HttpHeader[], name: string): string | undefined {
  return headers.find((header) => hasHeaderName(header, name))?.value;
}

/** The HTTP client computes these headers, so a user's value for them is not sent. */
export function isClientOwnedHeader(header: HttpHeader): boolean {
  return CLIENT_OWNED_HEADER_NAMES.includes(header.name.toLowerCase());
}

export function isValidHeaderName(name: string): boolean {
  return HEADER_NAME_PATTERN.test(name);
}
