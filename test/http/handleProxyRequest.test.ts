import { once } from 'node:events';
import http, { type OutgoingHttpHeaders } from 'node:http';

import { PROXY_PATH } from '../../dev/proxy/proxyProtocol';
import { startStubServer, type StubServer } from '../../dev/stub/startStubServer';
import { createHttpRequest } from './createHttpRequest';
import { startProxyServer, type ProxyServer } from './startProxyServer';

let proxy: ProxyServer;
let stub: StubServer;

beforeEach(async () => {
  [proxy, stub] = await Promise.all([startProxyServer(), startStubServer()]);
});
afterEach(() => Promise.all([proxy.close(), stub.close()]));

async function postCall(headers: OutgoingHttpHeaders, body: string): Promise<number> {
  const request = http.request(proxy.origin + PROXY_PATH, { method: 'POST', headers }).end(body);
  const [response] = await once(request, 'response');
  return response.resume().statusCode;
}

it.each([
  { name: 'without an Origin', headers: {} },
  { name: 'from another site', headers: { Origin: 'http://other.example' } },
  { name: 'from another loopback port', headers: { Origin: 'http://127.0.0.1:1' } },
  {
    name: 'from a site whose name resolves to loopback',
    headers: { Host: 'localhost.other.example', Origin: 'http://localhost.other.example' },
  },
])('refuses a call $name', async ({ headers }) => {
  const statusCode = await postCall(headers, JSON.stringify(createHttpRequest(stub.url)));

  expect(statusCode).toBe(403);
  expect(stub.requests).toEqual([]);
});

it.each([
  { name: 'malformed JSON', body: '{' },
  { name: 'a URL that is not http', body: JSON.stringify(createHttpRequest('ftp://127.0.0.1/')) },
])('answers 400 to $name', async ({ body }) => {
  expect(await postCall({ Origin: proxy.origin }, body)).toBe(400);
});

it('answers 413 to an oversized call before reading it', async () => {
  expect(await postCall({ Origin: proxy.origin, 'Content-Length': 10_000_000 }, '')).toBe(413);
});
