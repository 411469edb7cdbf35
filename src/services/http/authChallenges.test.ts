import { parseAuthChallenges } from './authChallenges';

function parseValues(...values: string[]) {
  const headers = values.map((value) => ({ name: 'www-authenticate', value }));
  return parseAuthChallenges(headers).map(({ scheme, parameters }) => [
    scheme,
    Object.fromEntries(parameters),
  ]);
}

it.each([
  { name: 'a bare scheme', value: 'Negotiate', expected: [['negotiate', {}]] },
  { name: 'any letter case', value: 'BASIC Realm=A', expected: [['basic', { realm: 'A' }]] },
  { name: 'spaces around =', value: 'Basic realm = "a"', expected: [['basic', { realm: 'a' }]] },
  { name: 'an empty value', value: 'Digest opaque=""', expected: [['digest', { opaque: '' }]] },
  {
    name: 'a comma, a scheme and an escaped quote in a value',
    value: 'Digest realm="a, Basic \\"b\\""',
    expected: [['digest', { realm: 'a, Basic "b"' }]],
  },
  {
    name: 'two challenges in one header',
    value: 'Basic realm="a",Digest nonce="n",qop=auth',
    expected: [
      ['basic', { realm: 'a' }],
      ['digest', { nonce: 'n', qop: 'auth' }],
    ],
  },
  { name: 'an empty header', value: '', expected: [] },
])('parses $name', ({ value, expected }) => {
  expect(parseValues(value)).toEqual(expected);
});

it('parses every header', () => {
  expect(parseValues('Basic', 'Bearer')).toEqual([
    ['basic', {}],
    ['bearer', {}],
  ]);
});
