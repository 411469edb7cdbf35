import { startStubServer, type StubServer } from '../../dev/stub/startStubServer';
import { createFetchHttpClient } from '../../src/adapters/FetchHttpClient';
import { createHttpRequest } from './createHttpRequest';
import { installReactNativeFetch } from './installReactNativeFetch';

const httpClient = createFetchHttpClient();
let restoreFetch: () => void;
let stub: StubServer;

beforeAll(() => {
  restoreFetch = installReactNativeFetch();
});
afterAll(() => restoreFetch());
beforeEach(async () => {
  stub = await startStubServer();
});
afterEach(() => stub.close());

it("runs on React Native's fetch", () => {
  expect(fetch).toHaveProperty('polyfill', true);
});

it('reports the final URL of a redirect that fetch followed', async () => {
  const outcome = await httpClient.executeRequest(createHttpRequest(`${stub.url}/redirect`));

  expect(outcome).toMatchObject({ statusCode: 200, followedRedirectUrl: `${stub.url}/status/200` });
});

it('encodes characters outside RFC 3986 and keeps existing escapes', async () => {
  await httpClient.executeRequest(createHttpRequest(`${stub.url}/echo?a=[1]|%20&b=5%`));

  expect(stub.requests[0].path).toBe('/echo?a=%5B1%5D%7C%20&b=5%25');
});

it('reports a timeout for an endless body', async () => {
  const request = createHttpRequest(`${stub.url}/stream`, { timeoutMs: 200 });

  expect(await httpClient.executeRequest(request)).toMatchObject({ reason: 'timeout' });
});
