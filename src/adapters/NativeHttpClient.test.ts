import { PREVIEW_BYTE_LIMIT } from '../models/LastResult';
import type { HttpRequest } from '../services/http/HttpClient';
import type { NativeFailure, NativeResponse } from '../specs/NativeHttpClientModule';
import { createNativeHttpClient } from './NativeHttpClient';

const REQUEST: HttpRequest = {
  url: 'https://device.test/open',
  method: 'POST',
  headers: [{ name: 'X-Token', value: 'secret' }],
  body: '',
  timeoutMs: 15_000,
  bodyTimeoutMs: 1000,
  trustedFingerprint: null,
};
const DNS_FAILURE: NativeFailure = { reason: 'dns', wasRequestSent: false, certificate: null };

function executeWithOutcome(outcome: NativeResponse | NativeFailure) {
  return createNativeHttpClient({ executeRequest: async () => outcome }).executeRequest(REQUEST);
}

describe('createNativeHttpClient', () => {
  it('passes the request and the preview limit to the native module', async () => {
    const executeRequest = jest.fn().mockResolvedValue(DNS_FAILURE);

    await createNativeHttpClient({ executeRequest }).executeRequest(REQUEST);

    expect(executeRequest.mock.calls).toEqual([[REQUEST, PREVIEW_BYTE_LIMIT]]);
  });

  it('decodes the response body from base64', async () => {
    const response = { statusCode: 200, headers: [], hasMoreBody: true };

    const outcome = await executeWithOutcome({ ...response, bodyBase64: 'AP9B' });

    expect(outcome).toEqual({
      kind: 'response',
      ...response,
      bodyBytes: Uint8Array.of(0, 255, 65),
    });
  });

  it('omits the certificate of a failure that has none', async () => {
    const outcome = await executeWithOutcome(DNS_FAILURE);

    expect(outcome).toStrictEqual({ kind: 'failure', reason: 'dns', wasRequestSent: false });
  });

  it('converts the expiry of a refused certificate to ISO text', async () => {
    const certificate = { subject: 'CN=hub', sha256Fingerprint: 'ab12' };

    const outcome = await executeWithOutcome({
      reason: 'tls',
      wasRequestSent: false,
      certificate: { ...certificate, expiresAtMs: Date.UTC(2030, 0, 2) },
    });

    expect(outcome).toMatchObject({
      certificate: { ...certificate, expiresAt: '2030-01-02T00:00:00.000Z' },
    });
  });
});
