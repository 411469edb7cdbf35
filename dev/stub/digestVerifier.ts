// The server side of RFC 7616. It shares no code with the app, so that each checks the other.
import { createHash } from 'node:crypto';

import type { StubRequest } from './RouteContext';
import { TEST_LOGIN } from './testLogins';

const REALM = 'Hooktile stub';
const NONCE = 'c3R1Yi1ub25jZQ==';

export interface DigestOptions {
  algorithm: string;
  hasQop: boolean;
  opaque: string;
}

export function formatDigestChallenge({ algorithm, hasQop, opaque }: DigestOptions): string {
  const qop = hasQop ? ', qop="auth"' : '';
  return `Digest realm="${REALM}", nonce="${NONCE}", opaque="${opaque}", algorithm=${algorithm}${qop}`;
}

export function verifyDigest(
  authorization: string,
  request: StubRequest,
  { algorithm, hasQop, opaque }: DigestOptions,
): boolean {
  function getParameter(name: string): string | undefined {
    const match = new RegExp(`[ ,]${name}=(?:"([^"]*)"|([^, ]+))`).exec(authorization);
    return match?.[1] ?? match?.[2];
  }
  function computeHash(...parts: (string | undefined)[]): string {
    return createHash(algorithm.replace('-', '')).update(parts.join(':')).digest('hex');
  }

  const qopParts = hasQop ? [getParameter('nc'), getParameter('cnonce'), 'auth'] : [];
  const expectedParameters = {
    username: TEST_LOGIN.username,
    realm: REALM,
    nonce: NONCE,
    uri: request.path,
    opaque,
    algorithm,
    qop: hasQop ? 'auth' : undefined,
    response: computeHash(
      computeHash(TEST_LOGIN.username, REALM, TEST_LOGIN.password),
      NONCE,
      ...qopParts,
      computeHash(request.method, request.path),
    ),
  };
  return (
    authorization.startsWith('Digest ') &&
    Object.entries(expectedParameters).every(([name, value]) => getParameter(name) === value)
  );
}
