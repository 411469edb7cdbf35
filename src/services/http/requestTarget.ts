import { URL } from 'whatwg-url-minimum';

const NON_RFC_3986_PATTERN = /[[\]{}|\\^`]|%(?![\da-f]{2})/gi;

/** Returns the path and query of a URL that has no credentials and no fragment. */
export function getRequestTarget(url: string): string {
  return url.slice(new URL(url).origin.length);
}

/** Escapes what the WHATWG parser leaves but RFC 3986 forbids, so that no client re-encodes it. */
export function escapeRequestTarget(url: string): string {
  const escapedTarget = getRequestTarget(url).replace(NON_RFC_3986_PATTERN, encodeURIComponent);
  return new URL(url).origin + escapedTarget;
}
