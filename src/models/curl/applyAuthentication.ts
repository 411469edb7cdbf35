import { fromBase64 } from '@exodus/bytes/base64.js';
import { utf8toString } from '@exodus/bytes/utf8.js';

import type { Authentication } from '../ActionButton';
import { buttonFieldsSchema } from '../buttonSchema';
import { hasHeaderName } from '../httpHeaders';
import { decodePercentEscapes } from '../httpUrl';
import type { CurlRequest } from './CurlCommand';
import { findOptionValue, hasOption, type CurlOption } from './parseArguments';
import { hasHeaderArgument } from './readHeaders';

const AUTHORIZATION_PATTERN = /^(bearer|basic)\s+(\S.*)$/i;
const URL_CREDENTIALS_PATTERN = /^([^:/]+:\/\/)([^/?#]+)@/;

function splitCredentials(text: string): { username: string; password: string } {
  const [username = '', ...passwordParts] = text.split(':');
  return { username, password: passwordParts.join(':') };
}

function decodeBasicCredentials(base64: string): Authentication | null {
  try {
    const text = utf8toString(fromBase64(base64, { padding: true }));
    return text.includes(':') ? { type: 'basic', ...splitCredentials(text) } : null;
  } catch {
    return null;
  }
}

/** Returns null unless the authentication, once saved, sends the same value as the header. */
function parseAuthorization(headerValue: string): Authentication | null {
  const [, scheme, token = ''] = AUTHORIZATION_PATTERN.exec(headerValue) ?? [];
  if (scheme === undefined) {
    return null;
  }
  const isBearer = scheme.toLowerCase() === 'bearer';
  const auth: Authentication | null = isBearer
    ? { type: 'bearer', token }
    : decodeBasicCredentials(token);
  const savedAuth = buttonFieldsSchema.shape.auth.safeParse(auth).data;
  return JSON.stringify(savedAuth) === JSON.stringify(auth) ? auth : null;
}

function moveHeaderToAuth(request: CurlRequest): CurlRequest {
  const [header, ...others] = request.headers.filter((row) => hasHeaderName(row, 'Authorization'));
  const auth = header && others.length === 0 ? parseAuthorization(header.value) : null;
  return auth
    ? { ...request, auth, headers: request.headers.filter((row) => row !== header) }
    : request;
}

/** Left in the URL, the credentials would go out as Basic. */
function moveUrlCredentialsToDigest(request: CurlRequest): CurlRequest {
  const credentials = URL_CREDENTIALS_PATTERN.exec(request.url)?.[2];
  if (credentials === undefined) {
    return request;
  }
  const { username, password } = splitCredentials(credentials);
  return {
    ...request,
    url: request.url.replace(URL_CREDENTIALS_PATTERN, '$1'),
    auth: {
      type: 'digest',
      username: decodePercentEscapes(username),
      password: decodePercentEscapes(password),
    },
  };
}

/** Follows curl's precedence: an Authorization header, a token, `-u`, then the URL. */
export function applyAuthentication(request: CurlRequest, options: CurlOption[]): CurlRequest {
  if (hasHeaderArgument(options, 'Authorization')) {
    return moveHeaderToAuth(request);
  }
  const token = findOptionValue(options, '--oauth2-bearer');
  if (token !== undefined) {
    return { ...request, auth: { type: 'bearer', token } };
  }
  // `--anyauth` counts as Digest, because it never sends a password before the server asks.
  const type = hasOption(options, '--digest', '--anyauth') ? 'digest' : 'basic';
  const user = findOptionValue(options, '--user');
  if (user !== undefined) {
    return { ...request, auth: { type, ...splitCredentials(user) } };
  }
  return type === 'digest' ? moveUrlCredentialsToDigest(request) : request;
}
