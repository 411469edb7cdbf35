import {
  createRedirect,
  createResponse,
  sendWithOutcomes,
} from '../../../test/http/sendWithOutcomes';
import type { ActionButton } from '../../models/ActionButton';

function createLoginFields(password: string): Partial<ActionButton> {
  return { auth: { type: 'basic', username: 'admin', password } };
}

async function getPreview(fields: Partial<ActionButton>, body: string, hasMoreBody = false) {
  const { result } = await sendWithOutcomes(fields, createResponse({ body, hasMoreBody }));
  return result.bodyPreview;
}

describe('the preview', () => {
  it.each<{ name: string; fields: Partial<ActionButton>; echo: string }>([
    { name: 'a password', fields: createLoginFields('hunter22'), echo: 'hunter22' },
    { name: 'a Basic value', fields: createLoginFields('pw'), echo: 'Basic YWRtaW46cHc=' },
    { name: 'bare Basic credentials', fields: createLoginFields('pw'), echo: 'YWRtaW46cHc=' },
    { name: 'a token', fields: { auth: { type: 'bearer', token: 'abc.def' } }, echo: 'abc.def' },
    { name: 'a token given as the username', fields: { url: 'http://oh.abc@h/' }, echo: 'oh.abc' },
    { name: "the URL's password", fields: { url: 'http://a:p%40ssword@h/' }, echo: 'p@ssword' },
    {
      name: 'a typed Authorization value',
      fields: { headers: [{ name: 'authorization', value: 'PVEAPIToken=a!b=c' }] },
      echo: 'PVEAPIToken=a!b=c',
    },
  ])('masks $name', async ({ fields, echo }) => {
    expect(await getPreview(fields, `Received ${echo}.`)).toBe('Received ••••.');
  });

  it.each([
    { encoding: 'JSON escapes', echo: 'ü \\"a/b\\"' },
    { encoding: 'ASCII-only JSON escapes', echo: '\\u00fc \\"a\\/b\\"' },
    { encoding: 'percent escapes', echo: '%C3%BC%20%22a%2Fb%22' },
    { encoding: 'form escapes', echo: '%C3%BC+%22a%2Fb%22' },
    { encoding: 'HTML escapes', echo: 'ü &quot;a/b&quot;' },
  ])('masks a password with $encoding', async ({ echo }) => {
    expect(await getPreview(createLoginFields('ü "a/b"'), `<${echo}>`)).toBe('<••••>');
  });

  it('masks the start of a token that is cut at the limit', async () => {
    const auth = { type: 'bearer', token: 'abcdefghijklmnop' } as const;

    expect(await getPreview({ auth }, 'token: abcdefgh', true)).toBe('token: ••••');
  });

  it('masks a short password only as a whole word or number', async () => {
    const preview = await getPreview(createLoginFields('1'), 'pin 1, 21.5, 1.5, 0.1, relay1');

    expect(preview).toBe('pin ••••, 21.5, 1.5, 0.1, relay1');
  });

  it('stays valid JSON if a number is masked', async () => {
    const preview = await getPreview(createLoginFields('1'), '{"pin":1,"level":1.50}');

    expect(preview).toBe('{"pin":"••••","level":1.50}');
  });

  it('is unchanged by an empty password', async () => {
    expect(await getPreview(createLoginFields(''), 'a b')).toBe('a b');
  });
});

describe('the response value', () => {
  it.each([
    { password: '1', json: '21.5', expectedValue: '21.5' },
    { password: '1', json: '1.5', expectedValue: '1.5' },
    { password: '1', json: '1', expectedValue: '••••' },
    { password: '1', json: '"1,5"', expectedValue: '••••' },
    { password: '123456', json: '91234567', expectedValue: '••••' },
    { password: 'a', json: '"Opening"', expectedValue: 'Opening' },
  ])(
    'is $expectedValue for $json with the password $password',
    async ({ password, json, expectedValue }) => {
      const fields = { ...createLoginFields(password), responseValuePath: 'a' };

      const { result } = await sendWithOutcomes(fields, createResponse({ body: `{"a":${json}}` }));

      expect(result.responseValue).toBe(expectedValue);
    },
  );
});

it('checks the expected text against the unmasked body', async () => {
  const fields = { ...createLoginFields('1'), expectedResponseText: '"result":1' };

  const { result } = await sendWithOutcomes(fields, createResponse({ body: '{"result":1}' }));

  expect(result.state).toBe('ok');
});

it.each([
  { password: 'hunter22', location: '/a/hunter22', expectedUrl: 'http://lamp.example/a/••••' },
  { password: 'a b@c!ü', location: '/a b@c!ü', expectedUrl: 'http://lamp.example/••••' },
  { password: '1', location: 'http://10.1.0.1/', expectedUrl: 'http://10.1.0.1/' },
])(
  'stores the redirect to $location as $expectedUrl',
  async ({ password, location, expectedUrl }) => {
    const { result } = await sendWithOutcomes(
      createLoginFields(password),
      createRedirect(location),
    );

    expect(result.redirectUrl).toBe(expectedUrl);
  },
);
