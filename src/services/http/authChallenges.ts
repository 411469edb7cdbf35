import type { HttpHeader } from '../../models/ActionButton';
import { hasHeaderName } from '../../models/httpHeaders';

export interface AuthChallenge {
  /** Lower case. */
  scheme: string;
  /** Names are lower case and values are unquoted. */
  parameters: Map<string, string>;
}

// Matches a bare scheme, `name=token` or `name="quoted string"` (RFC 9110, section 11.3).
const ELEMENT_PATTERN = /([^\s,="]+)(?:\s*=\s*(?:"((?:[^"\\]|\\.)*)"|([^\s,]*)))?/g;

function parseHeaderValue(headerValue: string): AuthChallenge[] {
  const challenges: AuthChallenge[] = [];
  for (const [, name = '', quotedValue, token] of headerValue.matchAll(ELEMENT_PATTERN)) {
    const value = quotedValue?.replace(/\\(.)/g, '$1') ?? token;
    if (value === undefined) {
      challenges.push({ scheme: name.toLowerCase(), parameters: new Map() });
    } else {
      challenges.at(-1)?.parameters.set(name.toLowerCase(), value);
    }
  }
  return challenges;
}

/** Parses every WWW-Authenticate header. One header may hold several challenges. */
export function parseAuthChallenges(headers: HttpHeader[]): AuthChallenge[] {
  return headers
    .filter((header) => hasHeaderName(header, 'WWW-Authenticate'))
    .flatMap((header) => parseHeaderValue(header.value));
}
