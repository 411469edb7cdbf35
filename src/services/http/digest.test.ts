import { parseAuthChallenges } from './authChallenges';
import { formatDigestAuthorization, selectDigestChallenge, type DigestChallenge } from './digest';

// The example of RFC 7616, section 3.9.1.
const RFC_PARAMETERS =
  'realm="http-auth@example.org", qop="auth, auth-int", ' +
  'nonce="7ypf/xlj9XXwfDPEoM4URrv/xwf94BcCAzFZH4GiTo0v", ' +
  'opaque="FQhe/qaU925kfnzjCev0ciny7QMkPqMAFRtzCUYo5tdS"';
const RFC_INPUT = {
  username: 'Mufasa',
  password: 'Circle of Life',
  method: 'GET',
  uri: '/dir/index.html',
  clientNonce: 'f2/wE4q74E6zIJEtWaHKaf5wv/H5QzzpXusqGemxURZJ',
  nonceCount: 1,
};

function selectChallenge(value: string) {
  return selectDigestChallenge(parseAuthChallenges([{ name: 'WWW-Authenticate', value }]));
}

function answerChallenge(value: string, input = RFC_INPUT) {
  return formatDigestAuthorization(selectChallenge(value) as DigestChallenge, input);
}

describe('formatDigestAuthorization', () => {
  it.each([
    { algorithm: 'MD5', response: '8ca523f5e9506fed4657c9700eebdbec' },
    {
      algorithm: 'SHA-256',
      response: '753927fa0e85d155564e2e272a28d1802ca10daf4496794697cf8db5856cb6c1',
    },
  ])('matches the RFC 7616 vector for $algorithm', ({ algorithm, response }) => {
    const authorization = answerChallenge(`Digest ${RFC_PARAMETERS}, algorithm=${algorithm}`);

    expect(authorization.split(', ')).toEqual([
      'Digest username="Mufasa"',
      'realm="http-auth@example.org"',
      'nonce="7ypf/xlj9XXwfDPEoM4URrv/xwf94BcCAzFZH4GiTo0v"',
      'uri="/dir/index.html"',
      `response="${response}"`,
      `algorithm=${algorithm}`,
      'qop=auth',
      'nc=00000001',
      'cnonce="f2/wE4q74E6zIJEtWaHKaf5wv/H5QzzpXusqGemxURZJ"',
      'opaque="FQhe/qaU925kfnzjCev0ciny7QMkPqMAFRtzCUYo5tdS"',
    ]);
  });

  it('echoes an empty opaque', () => {
    expect(answerChallenge('Digest nonce="n", opaque=""')).toContain('opaque=""');
  });

  it('omits the parameters that the challenge does not ask for', () => {
    expect(answerChallenge('Digest nonce="n"')).not.toMatch(/qop|nc=|cnonce|opaque|algorithm/);
  });

  it('escapes quotes and backslashes in the username', () => {
    const authorization = answerChallenge('Digest nonce="n"', { ...RFC_INPUT, username: 'a\\"b' });

    expect(authorization).toContain('username="a\\\\\\"b"');
  });
});

describe('selectDigestChallenge', () => {
  it.each([
    { value: 'Digest nonce=a, Digest nonce=b, algorithm=sha-256', expectedNonce: 'b' },
    { value: 'Digest nonce=a, algorithm=SHA-512-256, Digest nonce=b', expectedNonce: 'b' },
    { value: 'Basic realm=r, Digest nonce=a', expectedNonce: 'a' },
  ])('selects the nonce $expectedNonce of $value', ({ value, expectedNonce }) => {
    expect(selectChallenge(value)?.parameters.get('nonce')).toBe(expectedNonce);
  });

  it.each([
    'Basic realm=r',
    'Digest realm=r',
    'Digest nonce=a, qop="auth-int"',
    'Digest nonce=a, algorithm=MD5-sess',
  ])('returns null for %s', (value) => {
    expect(selectChallenge(value)).toBeNull();
  });
});
