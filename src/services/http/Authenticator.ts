import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';

import type { Authentication } from '../../models/ActionButton';
import type { RequestedAuthType } from '../../models/LastResult';
import { parseAuthChallenges } from './authChallenges';
import type { RequestMessage } from './buildRequest';
import { formatPreemptiveAuthorization } from './credentials';
import { formatDigestAuthorization, selectDigestChallenge, type DigestChallenge } from './digest';
import type { HttpResponse } from './HttpClient';
import { escapeRequestTarget, getRequestTarget } from './requestTarget';

const CLIENT_NONCE_BYTE_COUNT = 16;

/** Holds the authentication state of one tap. */
interface Authenticator {
  /** Returns `message` with its Authorization header, if there is one to send. */
  authorizeRequest(message: RequestMessage): RequestMessage;
  /** Returns true if `response` is the tap's first Digest challenge and can be answered. */
  acceptChallenge(response: HttpResponse): boolean;
}

function addAuthorization(message: RequestMessage, value: string | null): RequestMessage {
  return value === null
    ? message
    : { ...message, headers: [...message.headers, { name: 'Authorization', value }] };
}

export function createAuthenticator(credentials: Authentication): Authenticator {
  let challenge: DigestChallenge | null = null;
  let nonceCount = 0;

  return {
    authorizeRequest(message) {
      if (credentials.type !== 'digest' || !challenge) {
        return addAuthorization(message, formatPreemptiveAuthorization(credentials));
      }
      // The signed `uri` must equal the request target that the client writes.
      const url = escapeRequestTarget(message.url);
      nonceCount += 1;
      const authorization = formatDigestAuthorization(challenge, {
        username: credentials.username,
        password: credentials.password,
        method: message.method,
        uri: getRequestTarget(url),
        clientNonce: bytesToHex(randomBytes(CLIENT_NONCE_BYTE_COUNT)),
        nonceCount,
      });
      return addAuthorization({ ...message, url }, authorization);
    },
    acceptChallenge({ statusCode, headers }) {
      if (statusCode !== 401 || credentials.type !== 'digest' || challenge) {
        return false;
      }
      challenge = selectDigestChallenge(parseAuthChallenges(headers));
      return challenge !== null;
    },
  };
}

/**
 * Returns the scheme that a 401 asks for. Of several, `usedType` wins, so that a wrong password is
 * not reported as a wrong scheme. A Digest variant that the app cannot answer counts as `other`.
 */
export function findRequestedAuthType(
  { statusCode, headers }: HttpResponse,
  usedType: Authentication['type'],
): RequestedAuthType | undefined {
  const challenges = statusCode === 401 ? parseAuthChallenges(headers) : [];
  if (challenges.length === 0) {
    return undefined;
  }
  const offeredTypes = (['digest', 'basic', 'bearer'] as const).filter((type) =>
    type === 'digest'
      ? selectDigestChallenge(challenges) !== null
      : challenges.some(({ scheme }) => scheme === type),
  );
  return offeredTypes.find((type) => type === usedType) ?? offeredTypes[0] ?? 'other';
}
