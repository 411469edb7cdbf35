import { URL, URLSearchParams } from 'whatwg-url-minimum';

import { hasControlCharacter } from './text';

export type UrlError =
  'url_missing_scheme' | 'url_unsupported_scheme' | 'url_ambiguous_address' | 'url_invalid';

const SCHEME_PATTERN = /^([a-z][a-z\d+.-]*):\//i;
const AUTHORITY_PATTERN = /^https?:\/\/([^/?#]+)/i;
const IPV4_PATTERN = /^\d+\.\d+\.\d+\.\d+$/;
const PASSWORD_PATTERN = /^([^:/?#]+:\/\/[^:/?#]*:)[^/?#]+@/;

export const SECRET_MASK = '••••';

export function findUrlError(text: string): UrlError | null {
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
  const typedHostname = authority.slice(authority.lastIndexOf('@') + 1).split(':')[0];
  if (IPV4_PATTERN.test(url.hostname) && typedHostname !== url.hostname) {
    return 'url_ambiguous_address';
  }
  return null;
}

/** Returns null unless `text` is an unambiguous http or https URL. */
export function parseHttpUrl(text: string): URL | null {
  return findUrlError(text) === null ? new URL(text) : null;
}

/** Returns the host name and any port, or an empty string for an invalid URL. */
export function getUrlHost(text: string): string {
  return parseHttpUrl(text)?.host ?? '';
}

export function getUrlOrigin(text: string): string | null {
  return parseHttpUrl(text)?.origin ?? null;
}

export function maskUrlPassword(text: string): string {
  return text.replace(PASSWORD_PATTERN, `$1${SECRET_MASK}@`);
}

/** Unlike decodeURIComponent, this keeps a literal `%`, as in the password `100%`. */
export function decodePercentEscapes(text: string): string {
  return new URLSearchParams(`text=${text.replace(/[&+]/g, encodeURIComponent)}`).get('text') ?? '';
}
