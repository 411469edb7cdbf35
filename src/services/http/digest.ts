// HTTP Digest authentication (RFC 7616) with SHA-256 or MD5, and `qop=auth` or none.
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { md5 } from '@noble/hashes/legacy.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import type { AuthChallenge } from './authChallenges';

const HASH_BY_ALGORITHM = { 'SHA-256': sha256, MD5: md5 };
const ALGORITHMS_STRONGEST_FIRST = ['SHA-256', 'MD5'] as const;

export interface DigestChallenge {
  algorithm: keyof typeof HASH_BY_ALGORITHM;
  parameters: AuthChallenge['parameters'];
}

interface DigestInput {
  username: string;
  password: string;
  method: string;
  /** The request's path and query. */
  uri: string;
  clientNonce: string;
  /** The number of requests sent with this challenge, this one included. */
  nonceCount: number;
}

function isAnswerable({ scheme, parameters }: AuthChallenge): boolean {
  const qopOptions = (parameters.get('qop') || 'auth').toLowerCase().split(/[\s,]+/);
  return scheme === 'digest' && parameters.has('nonce') && qopOptions.includes('auth');
}

/** Returns the strongest supported Digest challenge, or null if there is none. */
export function selectDigestChallenge(challenges: AuthChallenge[]): DigestChallenge | null {
  const answerableChallenges = challenges.filter(isAnswerable);
  for (const algorithm of ALGORITHMS_STRONGEST_FIRST) {
    const challenge = answerableChallenges.find(
      ({ parameters }) => (parameters.get('algorithm') ?? 'MD5').toUpperCase() === algorithm,
    );
    if (challenge) {
      return { algorithm, parameters: challenge.parameters };
    }
  }
  return null;
}

function quoteString(text: string): string {
  return `"${text.replace(/["\\]/g, '\\$&')}"`;
}

export function formatDigestAuthorization(
  { algorithm, parameters }: DigestChallenge,
  { username, password, method, uri, clientNonce, nonceCount }: DigestInput,
): string {
  function computeHash(...parts: string[]): string {
    return bytesToHex(HASH_BY_ALGORITHM[algorithm](utf8fromStringLoose(parts.join(':'))));
  }

  const realm = parameters.get('realm') ?? '';
  const nonce = parameters.get('nonce') ?? '';
  const opaque = parameters.get('opaque');
  const hasQop = Boolean(parameters.get('qop'));
  const hexNonceCount = nonceCount.toString(16).padStart(8, '0');
  const response = computeHash(
    computeHash(username, realm, password),
    nonce,
    ...(hasQop ? [hexNonceCount, clientNonce, 'auth'] : []),
    computeHash(method, uri),
  );

  const fields = [
    `username=${quoteString(username)}`,
    `realm=${quoteString(realm)}`,
    `nonce=${quoteString(nonce)}`,
    `uri=${quoteString(uri)}`,
    `response=${quoteString(response)}`,
  ];
  if (parameters.has('algorithm')) {
    fields.push(`algorithm=${algorithm}`);
  }
  if (hasQop) {
    fields.push('qop=auth', `nc=${hexNonceCount}`, `cnonce=${quoteString(clientNonce)}`);
  }
  if (opaque !== undefined) {
    fields.push(`opaque=${quoteString(opaque)}`);
  }
  return `Digest ${fields.join(', ')}`;
}
