import {
  createFailure,
  createRedirect,
  createResponse,
  sendWithOutcomes,
} from '../../../test/http/sendWithOutcomes';
import type { ActionButton } from '../../models/ActionButton';

const FOLLOWING = { followRedirects: true };
const FOLLOWING_WITH_SECRETS: Partial<ActionButton> = {
  followRedirects: true,
  headers: [{ name: 'X-Api-Key', value: 'key' }],
  auth: { type: 'bearer', token: 'token' },
};

describe('a redirect that is not followed', () => {
  it('is an HTTP error by default', async () => {
    const { result, requests } = await sendWithOutcomes({}, createRedirect('/login'));

    expect(result).toMatchObject({
      state: 'http_error',
      httpCode: 302,
      redirectUrl: 'http://lamp.example/login',
      redirectError: 'disabled',
    });
    expect(requests).toHaveLength(1);
  });

  it('is reported without credentials, query and fragment', async () => {
    const { result } = await sendWithOutcomes({}, createRedirect('http://a:b@h:81/c?key=1#d'));

    expect(result.redirectUrl).toBe('http://h:81/c');
  });

  it('is insecure if it leads from https to http', async () => {
    const fields = { ...FOLLOWING, url: 'https://h/' };

    const { result } = await sendWithOutcomes(fields, createRedirect('http://h/'));

    expect(result).toMatchObject({ state: 'http_error', redirectError: 'insecure' });
  });

  it('is too_many after five were followed', async () => {
    const redirects = [1, 2, 3, 4, 5, 6].map((index) => createRedirect(`/${index}`));

    const { result } = await sendWithOutcomes(FOLLOWING, ...redirects);

    expect(result).toMatchObject({
      state: 'http_error',
      redirectUrl: 'http://lamp.example/6',
      redirectError: 'too_many',
    });
  });

  it.each(['', 'ftp://h/', 'http://', 'javascript:void(0)'])(
    'is invalid_location for "%s"',
    async (location) => {
      const { result } = await sendWithOutcomes(FOLLOWING, createRedirect(location));

      expect(result).toMatchObject({ redirectUrl: null, redirectError: 'invalid_location' });
    },
  );

  it('is no redirect if a Location comes with status 201', async () => {
    const { result } = await sendWithOutcomes(FOLLOWING, createRedirect('/queue/1', 201));

    expect(result).toMatchObject({ httpCode: 201, redirectUrl: null });
  });
});

describe('a followed redirect', () => {
  it('resolves a relative Location against the current URL', async () => {
    const redirects = [createRedirect('/a/b'), createRedirect('c?d=1#e')];

    const { requests } = await sendWithOutcomes(FOLLOWING, ...redirects);

    expect(requests[2].url).toBe('http://lamp.example/a/c?d=1');
  });

  it('gives the last response and target', async () => {
    const { result } = await sendWithOutcomes(FOLLOWING, createRedirect('/b'));

    expect(result).toMatchObject({ state: 'ok', redirectUrl: 'http://lamp.example/b' });
    expect(result).not.toHaveProperty('redirectError');
  });

  it.each([
    { statusCode: 301, method: 'POST' },
    { statusCode: 302, method: 'POST' },
    { statusCode: 303, method: 'PUT' },
  ] as const)('changes $method to GET after $statusCode', async ({ statusCode, method }) => {
    const fields = { ...FOLLOWING, method, bodyType: 'json', body: '{}' } as const;

    const { requests } = await sendWithOutcomes(fields, createRedirect('/b', statusCode));

    expect(requests[1]).toMatchObject({ method: 'GET', body: null, headers: [] });
  });

  it.each([
    { statusCode: 302, method: 'PUT', body: '{}' },
    { statusCode: 303, method: 'HEAD', body: null },
    { statusCode: 307, method: 'POST', body: '{}' },
    { statusCode: 308, method: 'DELETE', body: '{}' },
  ] as const)('keeps $method after $statusCode', async ({ statusCode, method, body }) => {
    const fields = { ...FOLLOWING, method, bodyType: 'json', body } as const;

    const { requests } = await sendWithOutcomes(fields, createRedirect('/b', statusCode));

    expect(requests[1]).toMatchObject({ method, body });
  });

  it('counts as sent if the next connection fails', async () => {
    const outcomes = [createRedirect('/b'), createFailure('connect')];

    const { result } = await sendWithOutcomes(FOLLOWING, ...outcomes);

    expect(result).toMatchObject({ state: 'no_connection', wasRequestSent: true });
  });
});

describe('headers and credentials', () => {
  it.each([
    { name: 'the same origin', url: 'http://h/', location: 'http://h:80/b' },
    { name: 'an upgrade', url: 'http://h/', location: 'https://h/' },
    { name: 'an upgrade to another port', url: 'http://h:5000/', location: 'https://h:5001/' },
  ])('are kept for $name', async ({ url, location }) => {
    const fields = { ...FOLLOWING_WITH_SECRETS, url };

    const { requests } = await sendWithOutcomes(fields, createRedirect(location));

    expect(requests[1].headers.map(({ name }) => name)).toEqual(['X-Api-Key', 'Authorization']);
  });

  it.each([
    { name: 'another host', url: 'http://h/', location: 'https://other/' },
    { name: 'a subdomain', url: 'http://h/', location: 'http://a.h/' },
    { name: 'another port', url: 'https://h/', location: 'https://h:8443/' },
  ])('are dropped for $name', async ({ url, location }) => {
    const fields = { ...FOLLOWING_WITH_SECRETS, url };

    const { requests } = await sendWithOutcomes(fields, createRedirect(location));

    expect(requests[1].headers).toEqual([]);
  });

  it('stay dropped if another origin redirects back', async () => {
    const redirects = [createRedirect('http://other/'), createRedirect('http://lamp.example/off')];

    const { requests } = await sendWithOutcomes(FOLLOWING_WITH_SECRETS, ...redirects);

    expect(requests[2].headers).toEqual([]);
  });

  it('are reduced to the Content-Type if the body goes to another origin', async () => {
    const { requests } = await sendWithOutcomes(
      { ...FOLLOWING_WITH_SECRETS, method: 'POST', bodyType: 'json', body: '{}' },
      createRedirect('http://other/', 307),
    );

    expect(requests[1].headers).toEqual([{ name: 'Content-Type', value: 'application/json' }]);
  });

  it('are not taken from the Location', async () => {
    const { requests } = await sendWithOutcomes(FOLLOWING, createRedirect('http://a:b@other/'));

    expect(requests[1]).toMatchObject({ url: 'http://other/', headers: [] });
  });
});

describe('certificate trust', () => {
  const trustedCertificate = { origin: 'https://h', sha256Fingerprint: 'aa' };
  const fields = { ...FOLLOWING, url: 'https://h/', trustedCertificate };

  it('applies only to its own origin', async () => {
    const { requests } = await sendWithOutcomes(fields, createRedirect('https://h:8443/'));

    expect(requests.map((request) => request.trustedFingerprint)).toEqual(['aa', null]);
  });

  it("is not offered for another origin's certificate", async () => {
    const certificate = { subject: 'CN=other', expiresAt: '', sha256Fingerprint: 'bb' };
    const outcomes = [createRedirect('https://other/a'), createFailure('tls', { certificate })];

    const { result } = await sendWithOutcomes(fields, ...outcomes);

    expect(result).toMatchObject({ failureReason: 'tls', redirectUrl: 'https://other/a' });
    expect(result).not.toHaveProperty('untrustedCertificate');
  });
});

describe('a redirect that the client followed by itself', () => {
  const response = createResponse({ followedRedirectUrl: 'http://h/login?next=1' });

  it('is a failure if redirects are off', async () => {
    const { result } = await sendWithOutcomes({}, response);

    expect(result).toMatchObject({
      state: 'failed',
      failureReason: 'redirected',
      redirectUrl: 'http://h/login',
    });
  });

  it('is ok if redirects are on', async () => {
    const { result } = await sendWithOutcomes(FOLLOWING, response);

    expect(result).toMatchObject({ state: 'ok', redirectUrl: 'http://h/login' });
  });

  it('is a failure if it led from https to http', async () => {
    const { result } = await sendWithOutcomes({ ...FOLLOWING, url: 'https://h/' }, response);

    expect(result).toMatchObject({ failureReason: 'redirected', redirectError: 'insecure' });
  });
});
