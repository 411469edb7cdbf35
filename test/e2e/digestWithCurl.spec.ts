import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect, test } from '@playwright/test';

import { executeNodeRequest } from '../../dev/proxy/executeNodeRequest';
import { startStubServer, type StubServer } from '../../dev/stub/startStubServer';
import { TEST_LOGIN } from '../../dev/stub/testLogins';
import { createSender } from '../../src/services/http/Sender';
import { createButton } from '../builders';
import { ONLINE_MONITOR } from '../http/sendWithOutcomes';

const CASES = [
  { name: 'MD5', query: 'algorithm=MD5' },
  { name: 'SHA-256', query: 'algorithm=SHA-256' },
  { name: 'no qop', query: 'qop=none' },
  { name: 'an encoded query', query: 'algorithm=SHA-256&name=Power%20On' },
];

let stub: StubServer;

test.beforeEach(async () => {
  stub = await startStubServer();
});
test.afterEach(() => stub.close());

async function getCurlStatusCode(url: string, password: string): Promise<number> {
  const { stdout } = await promisify(execFile)('curl', [
    ...['--disable', '--silent', '--noproxy', '*', '--write-out', '\n%{http_code}'],
    ...['--digest', '--user', `${TEST_LOGIN.username}:${password}`, url],
  ]);
  return Number(stdout.split('\n').at(-1));
}

async function getAppStatusCode(url: string, password: string): Promise<number | null> {
  const sender = createSender({
    httpClient: { supportsCertificateTrust: true, executeRequest: executeNodeRequest },
    networkMonitor: ONLINE_MONITOR,
  });
  const auth = { type: 'digest', username: TEST_LOGIN.username, password } as const;
  return (await sender.send(createButton({ url, auth }))).httpCode;
}

for (const { name, query } of CASES) {
  test(`curl and the app both pass Digest with ${name}`, async () => {
    const url = `${stub.url}/auth/digest?${query}`;

    expect(await getCurlStatusCode(url, TEST_LOGIN.password)).toBe(200);
    expect(await getAppStatusCode(url, TEST_LOGIN.password)).toBe(200);
  });
}

test('curl and the app both fail Digest with a wrong password', async () => {
  const url = `${stub.url}/auth/digest`;

  expect(await getCurlStatusCode(url, 'incorrect')).toBe(401);
  expect(await getAppStatusCode(url, 'incorrect')).toBe(401);
});
