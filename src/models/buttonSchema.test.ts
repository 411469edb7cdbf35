import { createDefaultFields, type ButtonFields } from './ActionButton';
import { buttonFieldsSchema } from './buttonSchema';

function parseFields(overrides: Partial<ButtonFields>) {
  const fields = { ...createDefaultFields(15), label: 'Lamp', url: 'http://lamp.example/on' };
  return buttonFieldsSchema.safeParse({ ...fields, ...overrides });
}

it.each<{ expectedCode: string; fields: Partial<ButtonFields> }>([
  { expectedCode: 'label_required', fields: { label: '  ' } },
  { expectedCode: 'label_too_long', fields: { label: 'a'.repeat(41) } },
  { expectedCode: 'control_character', fields: { label: 'a\nb' } },
  { expectedCode: 'url_required', fields: { url: '' } },
  { expectedCode: 'url_too_long', fields: { url: `http://h/${'a'.repeat(2040)}` } },
  { expectedCode: 'url_unsupported_scheme', fields: { url: 'ftp://x' } },
  { expectedCode: 'header_name_required', fields: { headers: [{ name: '', value: 'a' }] } },
  { expectedCode: 'header_name_invalid', fields: { headers: [{ name: 'A B', value: '' }] } },
  { expectedCode: 'control_character', fields: { headers: [{ name: 'A', value: 'a\r\nB: b' }] } },
  {
    expectedCode: 'too_many_headers',
    fields: { headers: Array(21).fill({ name: 'A', value: '' }) },
  },
  { expectedCode: 'body_too_large', fields: { bodyType: 'text', body: 'ü'.repeat(32769) } },
  { expectedCode: 'body_invalid_json', fields: { method: 'POST', bodyType: 'json', body: '{a}' } },
  { expectedCode: 'body_without_type', fields: { body: 'on' } },
  { expectedCode: 'timeout_out_of_range', fields: { timeoutSec: 121 } },
  { expectedCode: 'token_required', fields: { auth: { type: 'bearer', token: 'Bearer ' } } },
  {
    expectedCode: 'username_has_colon',
    fields: { auth: { type: 'basic', username: 'a:b', password: '' } },
  },
  {
    expectedCode: 'auth_header_conflict',
    fields: {
      auth: { type: 'bearer', token: 't' },
      headers: [{ name: 'authorization', value: 'x' }],
    },
  },
])('reports $expectedCode', ({ expectedCode, fields }) => {
  expect(parseFields(fields).error?.issues[0]?.message).toBe(expectedCode);
});

it('counts an emoji as one character of a label', () => {
  expect(parseFields({ label: '💡'.repeat(40) }).success).toBe(true);
});

it('trims pasted whitespace around the URL and headers', () => {
  const { data } = parseFields({ url: ' http://h/\n', headers: [{ name: ' A ', value: ' b\n' }] });

  expect(data).toMatchObject({ url: 'http://h/', headers: [{ name: 'A', value: 'b' }] });
});

it('keeps whitespace around a password', () => {
  const auth = { type: 'basic', username: 'admin', password: ' secret ' } as const;

  expect(parseFields({ auth }).data?.auth).toEqual(auth);
});

it('removes a pasted Bearer prefix from the token', () => {
  const { data } = parseFields({ auth: { type: 'bearer', token: ' Bearer abc' } });

  expect(data?.auth).toEqual({ type: 'bearer', token: 'abc' });
});
