import dns from 'node:dns';

import { startStubServer, type StubServer } from '../../dev/stub/startStubServer';
import type { HttpRequest } from '../../src/services/http/HttpClient';
import { createHttpRequest } from './createHttpRequest';
import { startProxyServer, type ProxyServer } from './startProxyServer';

let proxy: ProxyServer;
let stub: StubServer;

beforeEach(async () => {
  [proxy, stub] = await Promise.all([startProxyServer(), startStubServer()]);
});
afterEach(async () => {
  jest.restoreAllMocks();
  await Promise.all([proxy.close(), stub.close()]);
});

function executeRequest(url: string, overrides?: Partial<HttpRequest>) {
  return proxy.httpClient.executeRequest(createHttpRequest(url, overrides));
}

function mockDnsLookup(respond: (callback: (error: Error) => void) => void) {
  jest
    .spyOn(dns, 'lookup')
    .mockImplementation((_hostname, _options, callback) => respond(callback));
}

it('sends headers in order, with their letter case, duplicates and UTF-8 values', async () => {
  const headers = [
    { name: 'x-TAG', value: '1' },
    { name: 'Title', value: 'Tür 💡' },
    { name: 'x-TAG', value: '2' },
  ];

  await executeRequest(`${stub.url}/echo`, { headers });

  expect(stub.requests[0].headers.slice(1, 4)).toEqual(headers);
});

it("sends the user's Host header in place of its own", async () => {
  const headers = [{ name: 'host', value: 'lamp.example' }];

  await executeRequest(`${stub.url}/echo`, { headers });

  expect(stub.requests[0].headers.filter(({ name }) => /^host$/i.test(name))).toEqual(headers);
});

it('does not follow a redirect', async () => {
  expect(await executeRequest(`${stub.url}/redirect`)).toMatchObject({ statusCode: 302 });
});

it('stops reading an endless body at the limit', async () => {
  const outcome = await executeRequest(`${stub.url}/stream`);

  expect(outcome).toMatchObject({ statusCode: 200, hasMoreBody: true });
});

it.each([
  { name: 'stalls', path: '/partial' },
  { name: 'is cut off', path: '/partial?drop' },
])('keeps the status and the received bytes of a body that $name', async ({ path }) => {
  const outcome = await executeRequest(stub.url + path, { bodyTimeoutMs: 500 });

  expect(outcome).toMatchObject({
    statusCode: 200,
    bodyBytes: Uint8Array.from(Buffer.from('partial')),
    hasMoreBody: true,
  });
});

it('keeps the status if the deadline passes during the body', async () => {
  const outcome = await executeRequest(`${stub.url}/partial`, { timeoutMs: 1000 });

  expect(outcome).toMatchObject({ statusCode: 200, hasMoreBody: true });
});

it('reports a timeout on a TLS connection', async () => {
  const trustedFingerprint = await stub.replaceCertificate();

  const outcome = await executeRequest(`${stub.secureUrl}/delay/600000`, {
    trustedFingerprint,
    timeoutMs: 500,
  });

  expect(outcome).toMatchObject({ kind: 'failure', reason: 'timeout' });
});

it('reports a failed DNS lookup as not sent', async () => {
  const error = Object.assign(new Error('ENOTFOUND'), { syscall: 'getaddrinfo' });
  mockDnsLookup((callback) => callback(error));

  const outcome = await executeRequest('http://lamp.invalid/');

  expect(outcome).toEqual({ kind: 'failure', reason: 'dns', wasRequestSent: false });
});

it('reports a timeout during a blocked DNS lookup as not sent', async () => {
  mockDnsLookup(() => {});

  const outcome = await executeRequest('http://lamp.invalid/', { timeoutMs: 50 });

  expect(outcome).toEqual({ kind: 'failure', reason: 'timeout', wasRequestSent: false });
});

it('reports a failed handshake without a certificate to trust', async () => {
  const outcome = await executeRequest(stub.url.replace('http:', 'https:'));

  expect(outcome).toEqual({ kind: 'failure', reason: 'tls', wasRequestSent: false });
});
