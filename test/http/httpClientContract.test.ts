import { startStubServer, type StubServer } from '../../dev/stub/startStubServer';
import { TEST_LOGIN } from '../../dev/stub/testLogins';
import { createFetchHttpClient } from '../../src/adapters/FetchHttpClient';
import { HTTP_METHODS } from '../../src/models/ActionButton';
import { findHeaderValue } from '../../src/models/httpHeaders';
import { PREVIEW_BYTE_LIMIT } from '../../src/models/LastResult';
import type { HttpClient, HttpRequest, HttpResponse } from '../../src/services/http/HttpClient';
import { createSender } from '../../src/services/http/Sender';
import { createButton } from '../builders';
import { createHttpRequest } from './createHttpRequest';
import { installReactNativeFetch } from './installReactNativeFetch';
import { ONLINE_MONITOR } from './sendWithOutcomes';
import { startProxyServer } from './startProxyServer';

interface ClientFixture {
  httpClient: HttpClient;
  close(): unknown;
}

async function startFetchClient(): Promise<ClientFixture> {
  return { httpClient: createFetchHttpClient(), close: installReactNativeFetch() };
}

describe.each([
  { clientName: 'FetchHttpClient', startClient: startFetchClient },
  { clientName: 'ProxyHttpClient', startClient: startProxyServer },
])('$clientName', ({ startClient }) => {
  let fixture: ClientFixture;
  let stub: StubServer;

  beforeAll(async () => {
    fixture = await startClient();
  });
  afterAll(() => fixture.close());
  beforeEach(async () => {
    stub = await startStubServer();
  });
  afterEach(() => stub.close());

  function executeRequest(path: string, overrides?: Partial<HttpRequest>) {
    return fixture.httpClient.executeRequest(createHttpRequest(stub.url + path, overrides));
  }

  async function readResponse(path: string, overrides?: Partial<HttpRequest>) {
    const response = (await executeRequest(path, overrides)) as HttpResponse;
    return { ...response, bodyText: Buffer.from(response.bodyBytes).toString() };
  }

  function getReceivedHeader(name: string, requestIndex = 0) {
    return findHeaderValue(stub.requests[requestIndex].headers, name);
  }

  it.each([200, 204, 401, 404, 408, 503])('reports status %i after one request', async (code) => {
    const outcome = await executeRequest(`/status/${code}`, { method: 'POST', body: '' });

    expect(outcome).toMatchObject({ kind: 'response', statusCode: code });
    expect(stub.requests).toHaveLength(1);
  });

  it.each(HTTP_METHODS)('sends the method %s', async (method) => {
    await executeRequest('/echo', { method });

    expect(stub.requests).toMatchObject([{ method }]);
  });

  it('leaves the query unchanged', async () => {
    await executeRequest('/echo?cmnd=Power%20On&a=1+2');

    expect(stub.requests[0].path).toBe('/echo?cmnd=Power%20On&a=1+2');
  });

  it('sends a header', async () => {
    await executeRequest('/echo', { headers: [{ name: 'X-Api-Key', value: 'a b' }] });

    expect(getReceivedHeader('X-Api-Key')).toBe('a b');
  });

  it('sends the body as UTF-8', async () => {
    await executeRequest('/echo', { method: 'PUT', body: 'Tür 💡\r\n' });

    expect(stub.requests[0].body).toBe('Tür 💡\r\n');
  });

  it('sends Content-Length 0 and no Content-Type for an empty body', async () => {
    await executeRequest('/echo', { method: 'POST', body: '' });

    expect(getReceivedHeader('Content-Length')).toBe('0');
    expect(getReceivedHeader('Content-Type')).toBeUndefined();
  });

  it('returns the response headers', async () => {
    const { headers } = await readResponse('/json');

    expect(findHeaderValue(headers, 'Content-Type')).toBe('application/json');
  });

  it('returns the body', async () => {
    const response = await readResponse('/status/200?body=T%C3%BCr');

    expect(response).toMatchObject({ bodyText: 'Tür', hasMoreBody: false });
  });

  it('returns binary bytes unchanged', async () => {
    const { bodyBytes } = await readResponse('/binary/4');

    expect([...bodyBytes]).toEqual([0x00, 0xff, 0x00, 0xff]);
  });

  it.each(['/json', '/gzip'])('returns an empty body for HEAD %s', async (path) => {
    const response = await readResponse(path, { method: 'HEAD' });

    expect(response).toMatchObject({ bodyText: '', hasMoreBody: false });
  });

  it('decodes gzip', async () => {
    const { bodyText } = await readResponse('/gzip');

    expect(bodyText).toContain('"door":"Opening"');
  });

  it.each([
    { byteCount: PREVIEW_BYTE_LIMIT, hasMoreBody: false },
    { byteCount: PREVIEW_BYTE_LIMIT + 1, hasMoreBody: true },
    { byteCount: 1_000_000, hasMoreBody: true },
  ])('limits a body of $byteCount bytes', async ({ byteCount, hasMoreBody }) => {
    const response = await readResponse(`/binary/${byteCount}`);

    expect(response.bodyBytes).toHaveLength(PREVIEW_BYTE_LIMIT);
    expect(response.hasMoreBody).toBe(hasMoreBody);
  });

  it('reports no redirect for a URL with characters outside RFC 3986', async () => {
    const outcome = await executeRequest('/echo/a|b?c=[1]&d={e}&f=100%');

    expect(outcome).not.toHaveProperty('followedRedirectUrl');
  });

  it('writes the request target that a Digest answer signs', async () => {
    const sender = createSender({ httpClient: fixture.httpClient, networkMonitor: ONLINE_MONITOR });
    const url = `${stub.url}/auth/digest?config={"ids":[1]}`;

    const result = await sender.send(
      createButton({ url, auth: { type: 'digest', ...TEST_LOGIN } }),
    );

    expect(result.state).toBe('ok');
  });

  it('reports a timeout as possibly sent', async () => {
    const outcome = await executeRequest('/delay/600000', { timeoutMs: 1000 });

    expect(outcome).toEqual({ kind: 'failure', reason: 'timeout', wasRequestSent: true });
  });

  it('reports a dropped connection as sent, without a retry', async () => {
    const outcome = await executeRequest('/drop', { method: 'POST', body: 'open' });

    expect(outcome).toMatchObject({ kind: 'failure', wasRequestSent: true });
    expect(stub.requests).toHaveLength(1);
  });

  it('reports a refused connection', async () => {
    const closedStub = await startStubServer();
    await closedStub.close();

    const outcome = await fixture.httpClient.executeRequest(createHttpRequest(closedStub.url));

    expect(outcome).toMatchObject({ kind: 'failure', reason: 'connect' });
  });

  it('sends nothing to a server with an untrusted certificate', async () => {
    const outcome = await fixture.httpClient.executeRequest(createHttpRequest(stub.secureUrl));

    expect(outcome.kind).toBe('failure');
    expect(stub.requests).toEqual([]);
  });

  it('repeats a cacheable request, without cookies', async () => {
    await executeRequest('/cacheable');
    await executeRequest('/cacheable');

    expect(stub.requests).toHaveLength(2);
    expect(getReceivedHeader('Cookie', 1)).toBeUndefined();
  });
});
