import { URL, URLSearchParams } from 'whatwg-url-minimum';

import { hasControlCharacter } from './text';

export type UrlError =
  'url_missing_scheme' | 'url_unsupported_scheme' | 'url_ambiguous_address' | 'url_invalid';

const SCHEME_PATTERN = /^([a-z][a-z\d+.-]*):\//i;
const AUTHORITY_PATTERN = /^https?:\/\/([^/?#]+)/i;
const IPV4_PATTERN = /^\d+\.\d+\.\d+\.\d+$/;

/** Returns the host name and any port as typed. It validates nothing, so it is fast. */
export function getTypedHost(text: string): string {
  const authority = AUTHORITY_PATTERN.exec(text)?.[1] ?? '';
  return authority.slice(authority.lastIndexOf('@') + 1);
}

function validateUrl(text: string): URL | UrlError {
  const scheme = SCHEME_PATTERN.exec(text)?.[1]?.toLowerCase();
  if (scheme === undefined) {
    return 'url_missing_scheme';
  }
  if (scheme !== 'http' && scheme !== 'https') {
    return 'url_unsupported_scheme';
  }
  // The WHATWG parser repairs `http:/x`, backslashes and line breaks, which hides typing errors.
  const authority = AUTHORITY_PATTERN.exec(text)?.[1];
  const url = URL.parse(text);
  if (!url || !authority || authority.includes('\\') || hasControlCharacter(text)) {
    return 'url_invalid';
  }
  // It also reads 192.168.001.020 as octal and 192.168.1 as 192.168.0.1: each is another device.
  if (IPV4_PATTERN.test(url.hostname) && getTypedHost(text).split(':')[0] !== url.hostname) {
    return 'url_ambiguous_address';
  }
  return url;
}

export function findUrlError(text: string): UrlError | null {
  const result = validateUrl(text);
  return typeof result === 'string' ? result : null;
}

/** Returns null unless `text` is an unambiguous http or https URL. */
export function parseHttpUrl(text: string): URL | null {
  const result = validateUrl(text);
  return typeof result === 'string' ? null : result;
}

/** Returns the host name and any port, or an empty string for an invalid URL. */
export function getUrlHost(text: string): string {
  return parseHttpUrl(text)?.host ?? '';
}

export function getUrlOrigin(text: string): string | null {
  return parseHttpUrl(text)?.origin ?? null;
}

/** Unlike decodeURIComponent, this keeps a literal `%`, as in the password `100%`. */
export function decodePercentEscapes(text: string): string {
  return new URLSearchParams(`text=${text.replace(/[&+]/g, encodeURIComponent)}`).get('text') ?? '';
}
