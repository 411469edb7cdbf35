import {
  createRedirect,
  createResponse,
  sendWithOutcomes,
} from '../../../test/http/sendWithOutcomes';
import type { ActionButton } from '../../models/ActionButton';
import { findHeaderValue } from '../../models/httpHeaders';
import type { HttpRequest } from './HttpClient';

const DIGEST_AUTH = { type: 'digest', username: 'admin', password: 'secret' } as const;
const DIGEST_CHALLENGE = createChallenge('Digest realm="r", nonce="n", qop="auth"');

function createChallenge(value: string) {
  return createResponse({ statusCode: 401, headers: { 'WWW-Authenticate': value } });
}

function getAuthorization(request: HttpRequest) {
  return findHeaderValue(request.headers, 'Authorization');
}

function formatBasic(credentials: string) {
  return `Basic ${Buffer.from(credentials).toString('base64')}`;
}

describe('credentials', () => {
  it.each<{ name: string; fields: Partial<ActionButton>; expectedValue: string }>([
    {
      name: 'Basic as UTF-8',
      fields: { auth: { type: 'basic', username: 'jörg', password: 'a:💡' } },
      expectedValue: formatBasic('jörg:a:💡'),
    },
    {
      name: 'a Bearer token',
      fields: { auth: { type: 'bearer', token: 'abc' } },
      expectedValue: 'Bearer abc',
    },
    {
      name: "the URL's credentials, percent-decoded",
      fields: { url: 'http://a%40b:p%C3%BC@h/' },
      expectedValue: formatBasic('a@b:pü'),
    },
    {
      name: "the URL's credentials, typed without escapes",
      fields: { url: 'http://admin:p@s+s&100%@h/' },
      expectedValue: formatBasic('admin:p@s+s&100%'),
    },
    {
      name: "auth in preference to the URL's credentials",
      fields: { url: 'http://a:b@h/', auth: { type: 'bearer', token: 'abc' } },
      expectedValue: 'Bearer abc',
    },
    {
      name: 'an Authorization header in preference to auth',
      fields: {
        headers: [{ name: 'Authorization', value: 'Token own' }],
        auth: { type: 'bearer', token: 'abc' },
      },
      expectedValue: 'Token own',
    },
  ])('sends $name', async ({ fields, expectedValue }) => {
    const { requests } = await sendWithOutcomes(fields);

    expect(requests[0].headers).toEqual([{ name: 'Authorization', value: expectedValue }]);
  });
});

describe('Digest', () => {
  it('sends no credentials before a challenge', async () => {
    const { requests } = await sendWithOutcomes({ auth: DIGEST_AUTH });

    expect(requests.map(getAuthorization)).toEqual([undefined]);
  });

  it('repeats the method and body with the answer', async () => {
    const fields = { auth: DIGEST_AUTH, method: 'PUT', bodyType: 'text', body: 'on' } as const;

    const { requests } = await sendWithOutcomes(fields, DIGEST_CHALLENGE);

    expect(requests[1]).toMatchObject({ method: 'PUT', body: 'on' });
  });

  it('answers one challenge per tap', async () => {
    const outcomes = [DIGEST_CHALLENGE, DIGEST_CHALLENGE];

    const { requests } = await sendWithOutcomes({ auth: DIGEST_AUTH }, ...outcomes);

    expect(requests).toHaveLength(2);
  });

  it('does not fall back to Basic', async () => {
    const { requests } = await sendWithOutcomes({ auth: DIGEST_AUTH }, createChallenge('Basic'));

    expect(requests).toHaveLength(1);
  });

  it('reuses the challenge with the next nonce count after a redirect', async () => {
    const fields = { auth: DIGEST_AUTH, followRedirects: true };

    const { requests } = await sendWithOutcomes(fields, DIGEST_CHALLENGE, createRedirect('/b?c'));

    expect(getAuthorization(requests[2])).toMatch(/uri="\/b\?c".*nc=00000002/);
  });

  it('does not answer a challenge from another origin', async () => {
    const fields = { auth: DIGEST_AUTH, followRedirects: true };
    const redirect = createRedirect('http://other.example/');

    const { requests } = await sendWithOutcomes(fields, redirect, DIGEST_CHALLENGE);

    expect(requests).toHaveLength(2);
  });

  it('does not repeat a request that the client redirected by itself', async () => {
    const challenge = { ...DIGEST_CHALLENGE, followedRedirectUrl: 'http://lamp.example/b' };

    const { requests } = await sendWithOutcomes(
      { auth: DIGEST_AUTH, followRedirects: true },
      challenge,
    );

    expect(requests).toHaveLength(1);
  });
});

describe('requestedAuthType', () => {
  it.each([
    { value: 'Basic realm="r"', expectedType: 'basic' },
    { value: 'Bearer', expectedType: 'bearer' },
    { value: 'Basic realm="r", Digest nonce="n"', expectedType: 'digest' },
    { value: 'Digest nonce="n", algorithm=SHA-512-256', expectedType: 'other' },
    { value: 'Negotiate', expectedType: 'other' },
    { value: '', expectedType: undefined },
  ])('is $expectedType for "$value"', async ({ value, expectedType }) => {
    const { result } = await sendWithOutcomes({}, createChallenge(value));

    expect(result.requestedAuthType).toBe(expectedType);
  });

  it("is the button's own type if the server offers it", async () => {
    const auth = { ...DIGEST_AUTH, type: 'basic' } as const;

    const { result } = await sendWithOutcomes({ auth }, createChallenge('Digest nonce=n, Basic'));

    expect(result.requestedAuthType).toBe('basic');
  });
});
