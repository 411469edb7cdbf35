import { toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { URL } from 'whatwg-url-minimum';

import type { Authentication, ButtonFields } from '../../models/ActionButton';
import { findHeaderValue } from '../../models/httpHeaders';
import { decodePercentEscapes } from '../../models/httpUrl';

/** Reads `user:password@host` as Basic. */
export function getUrlCredentials({ username, password }: URL): Authentication {
  if (username === '' && password === '') {
    return { type: 'none' };
  }
  return {
    type: 'basic',
    username: decodePercentEscapes(username),
    password: decodePercentEscapes(password),
  };
}

/** Applies the precedence: an Authorization header, then `auth`, then the URL's credentials. */
export function selectCredentials(button: ButtonFields, buttonUrl: URL): Authentication {
  if (findHeaderValue(button.headers, 'Authorization') !== undefined) {
    return { type: 'none' };
  }
  return button.auth.type === 'none' ? getUrlCredentials(buttonUrl) : button.auth;
}

/** Returns the Authorization value for Basic and Bearer, which need no challenge. */
export function formatPreemptiveAuthorization(credentials: Authentication): string | null {
  switch (credentials.type) {
    case 'basic':
      return `Basic ${toBase64(utf8fromStringLoose(`${credentials.username}:${credentials.password}`))}`;
    case 'bearer':
      return `Bearer ${credentials.token}`;
    default:
      return null;
  }
}
