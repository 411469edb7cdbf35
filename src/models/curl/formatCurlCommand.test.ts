import fc from 'fast-check';

import { buttonArbitrary, PROPERTY_PARAMETERS } from '../../../test/arbitraries';
import { createButton } from '../../../test/builders';
import { sendWithOutcomes } from '../../../test/http/sendWithOutcomes';
import type { ActionButton } from '../ActionButton';
import { formatCurlCommand, hasCredentials } from './formatCurlCommand';
import { parseCurlCommand } from './parseCurlCommand';

type Row = [name: string, fields: Partial<ActionButton>];

/** Lower-cases and sorts the header names, since neither case nor order changes a request. */
async function captureRequest(fields: Partial<ActionButton>) {
  const [{ method, url, headers, body }] = (await sendWithOutcomes(fields)).requests;
  const sortedHeaders = headers
    .map(({ name, value }) => ({ name: name.toLowerCase(), value }))
    .sort((a, b) => a.name.localeCompare(b.name));
  const digestAuth = fields.auth?.type === 'digest' ? fields.auth : null;
  const { timeoutSec, followRedirects } = fields;
  return { method, url, headers: sortedHeaders, body, digestAuth, timeoutSec, followRedirects };
}

describe('formatCurlCommand', () => {
  it('writes one option a line', () => {
    const button = createButton({ method: 'POST', bodyType: 'json', body: '{"say":"it\'s on"}' });

    expect(formatCurlCommand(button).split(' \\\n  ')).toEqual([
      "curl --url 'http://lamp.example/on'",
      '--request POST',
      "--header 'Content-Type: application/json'",
      `--data-raw '{"say":"it'\\''s on"}'`,
      '--max-time 15',
    ]);
  });

  it('does not turn off certificate checks for a trusted certificate', () => {
    const url = 'https://nas.example/on';
    const trustedCertificate = { origin: 'https://nas.example', sha256Fingerprint: 'a'.repeat(64) };

    expect(formatCurlCommand(createButton({ url, trustedCertificate }))).toBe(
      formatCurlCommand(createButton({ url })),
    );
  });

  it('writes a command that parses to the same request', async () => {
    const property = fc.asyncProperty(buttonArbitrary, async (button) => {
      const result = parseCurlCommand(formatCurlCommand(button));

      expect(result).toMatchObject({ kind: 'request' });
      expect(await captureRequest(result.request)).toEqual(await captureRequest(button));
    });

    await fc.assert(property, PROPERTY_PARAMETERS);
  });
});

describe('hasCredentials', () => {
  it.each<Row>([
    ['authentication', { auth: { type: 'bearer', token: 'a' } }],
    ['a password in the URL', { url: 'http://admin:a@lamp.example/' }],
    ['an Authorization header', { headers: [{ name: 'Authorization', value: 'Key a' }] }],
    ['an API key header', { headers: [{ name: 'X-API-Key', value: 'a' }] }],
    ['a cookie', { headers: [{ name: 'Cookie', value: 'a=1' }] }],
    ['a token in the query', { url: 'http://ci.example/build?job=1&access_token=a' }],
    ['a device key in the query', { url: 'http://garage.example/cc?dkey=a&click=1' }],
    ['a password in the body', { method: 'POST', bodyType: 'json', body: '{"password": "a"}' }],
  ])('returns true for %s', (_, fields) => {
    expect(hasCredentials(createButton(fields))).toBe(true);
  });

  it.each<Row>([
    ['an ordinary header', { headers: [{ name: 'Accept', value: 'text/plain' }] }],
    ['an empty token', { url: 'http://ci.example/build?token=&job=1' }],
    ['similar names', { url: 'http://tv.example/keypress?author=a&keyword=b&bypass=1' }],
    ['a body that is not sent', { method: 'GET', bodyType: 'form', body: 'password=a' }],
  ])('returns false for %s', (_, fields) => {
    expect(hasCredentials(createButton(fields))).toBe(false);
  });
});
