import { createButton, createResult } from '../../test/builders';
import type { LastResult } from '../models/LastResult';
import { describeCaveat, describeResult, formatResponseBody } from './describeResult';
import { createI18n } from './i18n';

const { t } = createI18n('en');
const button = createButton({ expectedResponseText: 'done', responseValuePath: 'door' });
const TIMEOUT: Partial<LastResult> = {
  state: 'timeout',
  failureReason: 'timeout',
  httpCode: null,
  durationMs: 15_004,
};

it.each<{ fields: Partial<LastResult>; expectedText: string }>([
  { fields: TIMEOUT, expectedText: 'didn’t answer within 15 seconds' },
  {
    fields: { state: 'http_error', httpCode: 401, requestedAuthType: 'digest' },
    expectedText: 'asks for Digest',
  },
  {
    fields: { state: 'http_error', httpCode: 302, redirectError: 'disabled' },
    expectedText: '“Follow redirects”',
  },
  {
    fields: { state: 'failed', failureReason: 'unexpected_response' },
    expectedText: 'doesn’t contain “done”',
  },
])('says "$expectedText"', ({ fields, expectedText }) => {
  expect(describeResult(t, createResult(fields), button)).toContain(expectedText);
});

it.each<{ fields: Partial<LastResult>; expectedText: string }>([
  { fields: { ...TIMEOUT, wasRequestSent: true }, expectedText: 'may have acted' },
  { fields: { responseValueError: 'missing' }, expectedText: 'has no field “door”' },
  { fields: { responseValueError: 'incomplete' }, expectedText: 'over 2 KB' },
])('has the caveat "$expectedText"', ({ fields, expectedText }) => {
  expect(describeCaveat(t, createResult(fields), button)).toContain(expectedText);
});

it.each([
  { name: 'the URL', fields: { url: 'http://admin:wrong@lamp.example/' } },
  { name: 'a header', fields: { headers: [{ name: 'Authorization', value: 'Basic abc' }] } },
])('reports a 401 as a refused login if the credentials are in $name', ({ fields }) => {
  const result = createResult({ state: 'http_error', httpCode: 401, requestedAuthType: 'basic' });

  expect(describeResult(t, result, createButton(fields))).toContain('refused the login');
});

it('does not say that the device may have acted if nothing was sent', () => {
  const result = createResult({ ...TIMEOUT, wasRequestSent: false });

  expect(describeCaveat(t, result, button)).toBeNull();
});

it.each([
  { byteCount: 512, expectedText: '(binary, 512 bytes)' },
  { byteCount: null, expectedText: '(binary, more than 2 KB)' },
])('formats a binary body as $expectedText', ({ byteCount, expectedText }) => {
  expect(formatResponseBody(t, createResult({ binaryBody: { byteCount } }))).toBe(expectedText);
});
