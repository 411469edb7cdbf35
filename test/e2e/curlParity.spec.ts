import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect, test } from '@playwright/test';
import fc from 'fast-check';

import { executeNodeRequest } from '../../dev/proxy/executeNodeRequest';
import { startStubServer, type StubRequest, type StubServer } from '../../dev/stub/startStubServer';
import { TEST_LOGIN } from '../../dev/stub/testLogins';
import type { ActionButton, HttpHeader } from '../../src/models/ActionButton';
import { formatCurlCommand } from '../../src/models/curl/formatCurlCommand';
import { parseCurlCommand } from '../../src/models/curl/parseCurlCommand';
import { createSender } from '../../src/services/http/Sender';
import { buttonArbitrary, PROPERTY_PARAMETERS } from '../arbitraries';
import { createButton } from '../builders';
import { ONLINE_MONITOR } from '../http/sendWithOutcomes';

/** Stands for the stub's host and port in the tables. */
const HOST = 'stub.example';
const ECHO_URL = `http://${HOST}/echo`;
const DIGEST_URL = `http://${HOST}/auth/digest`;
const GENERATED_BUTTON_COUNT = 100;

const PASTED_COMMANDS = {
  'a GET': `curl -sS ${ECHO_URL}`,
  'no scheme': `curl ${HOST}/echo`,
  HEAD: `curl -I ${ECHO_URL}`,
  'a POST without a body': `curl -X POST ${ECHO_URL}`,
  'empty data': `curl -d '' ${ECHO_URL}`,
  'DELETE with a body': `curl -XDELETE -d id=7 ${ECHO_URL}`,
  'every data option': `curl -d a=1 --data-raw @b --data-binary 'c\nd' --data-ascii e ${ECHO_URL}`,
  'an empty data part': `curl -d a=1 -d '' -d b=2 ${ECHO_URL}`,
  'encoded data': `curl --data-urlencode "q=a b&ü*'(~)" --data-urlencode =a=b ${ECHO_URL}`,
  'data in the query': `curl -G -d a=1 --data-urlencode 'b=x y' '${ECHO_URL}?c=2#top'`,
  'a POST with data in the query': `curl -G -X POST -d a=1 ${ECHO_URL}`,
  'JSON in two parts': `curl --json '{"on":' --json 'true}' ${ECHO_URL}`,
  'JSON with its own Accept': `curl --json '{}' -H 'Accept: text/plain' ${ECHO_URL}`,
  'invalid JSON': `curl -H 'Content-Type: application/json' -d '{on}' ${ECHO_URL}`,
  'shell escapes': `curl -d "a\\"b\\$c\\d"'e'\\''f'\\ g ${ECHO_URL}`,
  'repeated, empty and removed headers': `curl -H A:1 -H A:2 -H 'B;' -H C: ${ECHO_URL}`,
  'agent, referer and cookie': `curl -A Hub -e 'http://a.example/;auto' -b 'a=1; b=2' ${ECHO_URL}`,
  'a header over an option': `curl -H 'User-Agent: A' -A B ${ECHO_URL}`,
  'escaped globbing characters': `curl '${ECHO_URL}?a\\[0\\]=\\{b\\}'`,
  'a user': `curl -u 'admin:ü:1' ${ECHO_URL}`,
  'credentials in the URL': `curl http://admin:p%40ss@${HOST}/echo`,
  'a user over credentials in the URL': `curl -u a:b http://c:d@${HOST}/echo`,
  'a header over a user': `curl -u a:b -H 'Authorization: Basic Yzpk' ${ECHO_URL}`,
  'a bearer token': `curl --oauth2-bearer abc ${ECHO_URL}`,
  Digest: `curl --digest -u ${TEST_LOGIN.username}:${TEST_LOGIN.password} ${DIGEST_URL}`,
  'any authentication': `curl --anyauth -u a:b ${DIGEST_URL}`,
  'a redirect': `curl -L -d a=1 http://${HOST}/redirect`,
};

const COPIED_BUTTONS: Record<string, Partial<ActionButton>> = {
  HEAD: { method: 'HEAD', bodyType: 'text', body: 'not sent' },
  'a POST without a body': { method: 'POST' },
  'a body that starts with @': { method: 'POST', bodyType: 'text', body: '@missing.txt' },
  'shell syntax in the body': { method: 'PUT', bodyType: 'text', body: "'; echo $(id) `id` \\\n" },
  'a NUL in the body': { method: 'POST', bodyType: 'text', body: "a\x001 \\n %s '\n" },
  'globbing characters': { url: `${ECHO_URL}?a=[1-3]&b={c,d}` },
  'spaces and accents in the URL': { url: `${ECHO_URL}/Küche?cmnd=Power On` },
  'an empty header': { headers: [{ name: 'X-Empty', value: '' }] },
  Digest: { url: DIGEST_URL, auth: { type: 'digest', ...TEST_LOGIN } },
  'a colon in the Digest username': {
    url: DIGEST_URL,
    auth: { type: 'digest', username: 'a:b', password: '%41' },
  },
  'a redirect that is not followed': { url: `http://${HOST}/redirect` },
  'a redirected POST': { url: `http://${HOST}/redirect`, method: 'POST', followRedirects: true },
  'a redirected PUT': {
    url: `http://${HOST}/redirect`,
    method: 'PUT',
    bodyType: 'text',
    body: 'ON',
    followRedirects: true,
  },
};

let stub: StubServer;

test.beforeEach(async () => {
  stub = await startStubServer();
});
test.afterEach(() => stub.close());

function insertStubHost(text: string): string {
  return text.replace(HOST, new URL(stub.url).host);
}

function isClientDefault({ name, value }: HttpHeader): boolean {
  return (
    ['content-length', 'accept-encoding', 'connection'].includes(name) ||
    (name === 'user-agent' && value.startsWith('curl/')) ||
    (name === 'accept' && value === '*/*')
  );
}

/** Drops what may differ: default headers, header order, and a Digest answer's random part. */
function normalizeRequest({ method, path, headers, body }: StubRequest) {
  const normalizedHeaders = headers
    .map(({ name, value }) => ({
      name: name.toLowerCase(),
      value: value.replace(/^(Digest username="[^"]*").*/, '$1'),
    }))
    .filter((header) => !isClientDefault(header))
    .sort((a, b) => a.name.localeCompare(b.name));
  return { method, path, headers: normalizedHeaders, body };
}

async function runInShell(command: string) {
  // `--connect-to` sends every request to the stub, even if a quoting bug makes a URL of other text.
  const safeOptions = `--disable --noproxy '*' --connect-to ::${new URL(stub.url).host}`;
  const script = `curl() { command curl ${safeOptions} "$@"; }\n${command}`;
  await promisify(execFile)('sh', ['-c', script]);
  return stub.requests.splice(0).map(normalizeRequest);
}

async function sendFromApp(button: ActionButton) {
  const httpClient = { supportsCertificateTrust: true, executeRequest: executeNodeRequest };
  await createSender({ httpClient, networkMonitor: ONLINE_MONITOR }).send(button);
  return stub.requests.splice(0).map(normalizeRequest);
}

function createButtonFromCommand(command: string): ActionButton {
  const result = parseCurlCommand(command);
  if (result.kind !== 'request') {
    throw new Error(`Expected a request, received ${JSON.stringify(result)}`);
  }
  const { timeoutSec, ...fields } = result.request;
  return createButton(fields);
}

for (const [name, template] of Object.entries(PASTED_COMMANDS)) {
  test(`a pasted command with ${name} sends what curl sends`, async () => {
    const command = insertStubHost(template);

    const appRequests = await sendFromApp(createButtonFromCommand(command));

    expect(appRequests).toEqual(await runInShell(command));
  });
}

for (const [name, fields] of Object.entries(COPIED_BUTTONS)) {
  test(`a copied command with ${name} sends what the app sends`, async () => {
    const button = createButton({ ...fields, url: insertStubHost(fields.url ?? ECHO_URL) });

    const curlRequests = await runInShell(formatCurlCommand(button));

    expect(curlRequests).toEqual(await sendFromApp(button));
  });
}

test('the copied command of a generated button sends what the app sends', async () => {
  // curl leaves the body out of its first Digest request; the tables cover Digest.
  const arbitrary = buttonArbitrary.filter(({ auth }) => auth.type !== 'digest');
  const property = fc.asyncProperty(arbitrary, async (generatedButton) => {
    const url = generatedButton.url.replace(/^https?:\/\/([^/@]*@)?[^/]*/, `http://$1${HOST}/echo`);
    const button = { ...generatedButton, url: insertStubHost(url) };

    const curlRequests = await runInShell(formatCurlCommand(button));

    expect(curlRequests).toEqual(await sendFromApp(button));
  });

  await fc.assert(property, { ...PROPERTY_PARAMETERS, numRuns: GENERATED_BUTTON_COUNT });
});
