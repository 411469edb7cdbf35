import { startStubServer, type StubServer } from '../../dev/stub/startStubServer';
import { TEST_LOGIN, TEST_TOKEN } from '../../dev/stub/testLogins';
import type { ActionButton } from '../../src/models/ActionButton';
import { createSender } from '../../src/services/http/Sender';
import { createButton } from '../builders';
import { ONLINE_MONITOR } from './sendWithOutcomes';
import { startProxyServer, type ProxyServer } from './startProxyServer';

const DIGEST_AUTH = { type: 'digest', ...TEST_LOGIN } as const;

let proxy: ProxyServer;
let stub: StubServer;

beforeEach(async () => {
  [proxy, stub] = await Promise.all([startProxyServer(), startStubServer()]);
});
afterEach(() => Promise.all([proxy.close(), stub.close()]));

function sendButton(fields: Partial<ActionButton>) {
  const sender = createSender({ httpClient: proxy.httpClient, networkMonitor: ONLINE_MONITOR });
  return sender.send(createButton(fields));
}

describe('authentication', () => {
  it.each([
    { path: '/auth/basic', auth: { type: 'basic', ...TEST_LOGIN } as const },
    { path: '/auth/bearer', auth: { type: 'bearer', token: TEST_TOKEN } as const },
    { path: '/auth/digest?algorithm=MD5', auth: DIGEST_AUTH },
    { path: '/auth/digest?algorithm=SHA-256', auth: DIGEST_AUTH },
    { path: '/auth/digest?qop=none', auth: DIGEST_AUTH },
    { path: '/auth/digest?opaque=', auth: DIGEST_AUTH },
    { path: '/auth/digest?name=Küche oben', auth: DIGEST_AUTH },
  ])('is accepted by $path', async ({ path, auth }) => {
    expect(await sendButton({ url: stub.url + path, auth })).toMatchObject({ state: 'ok' });
  });

  it('gives 401 after two requests for a wrong Digest password', async () => {
    const auth = { ...DIGEST_AUTH, password: 'incorrect' };

    const result = await sendButton({ url: `${stub.url}/auth/digest`, auth });

    expect(result).toMatchObject({ state: 'http_error', httpCode: 401 });
    expect(stub.requests).toHaveLength(2);
  });

  it('answers a Digest challenge that follows a redirect', async () => {
    const url = `${stub.url}/redirect?to=/auth/digest`;

    const result = await sendButton({ url, auth: DIGEST_AUTH, followRedirects: true });

    expect(result.state).toBe('ok');
  });
});

describe('certificates', () => {
  function sendWithTrust(sha256Fingerprint: string) {
    const trustedCertificate = { origin: stub.secureUrl, sha256Fingerprint };
    return sendButton({ url: `${stub.secureUrl}/status/200`, trustedCertificate });
  }

  it('refuses an untrusted certificate and describes it', async () => {
    const sha256Fingerprint = await stub.replaceCertificate();

    const result = await sendButton({ url: `${stub.secureUrl}/status/200` });

    expect(result).toMatchObject({ state: 'failed', failureReason: 'tls', wasRequestSent: false });
    expect(result.untrustedCertificate).toEqual({
      origin: stub.secureUrl,
      subject: 'CN=127.0.0.1',
      expiresAt: expect.stringMatching(/^\d{4}-.+Z$/),
      sha256Fingerprint,
      hasChanged: false,
    });
    expect(stub.requests).toEqual([]);
  });

  it('accepts the trusted certificate', async () => {
    const result = await sendWithTrust(await stub.replaceCertificate());

    expect(result.state).toBe('ok');
  });

  it('accepts the trusted certificate although it names another host', async () => {
    const result = await sendWithTrust(await stub.replaceCertificate('bridge.example'));

    expect(result.state).toBe('ok');
  });

  it('refuses a certificate that changed after a trusted request', async () => {
    const trustedFingerprint = await stub.replaceCertificate();
    await sendWithTrust(trustedFingerprint);
    const sha256Fingerprint = await stub.replaceCertificate();

    const result = await sendWithTrust(trustedFingerprint);

    expect(result.untrustedCertificate).toMatchObject({ sha256Fingerprint, hasChanged: true });
    expect(stub.requests).toHaveLength(1);
  });

  it('refuses a certificate that is trusted for another origin', async () => {
    const sha256Fingerprint = await stub.replaceCertificate();
    const trustedCertificate = { origin: 'https://other.example', sha256Fingerprint };

    const result = await sendButton({ url: stub.secureUrl, trustedCertificate });

    expect(result.untrustedCertificate).toMatchObject({ hasChanged: false });
    expect(stub.requests).toEqual([]);
  });
});
