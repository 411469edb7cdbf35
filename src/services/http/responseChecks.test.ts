import { createResponse, sendWithOutcomes } from '../../../test/http/sendWithOutcomes';

describe('expectedResponseText', () => {
  const fields = { expectedResponseText: '"result":1}' };

  it('gives ok if the body contains it', async () => {
    const { result } = await sendWithOutcomes(fields, createResponse({ body: '{"result":1}' }));

    expect(result.state).toBe('ok');
  });

  it('gives failed, with the response, if the body lacks it', async () => {
    const { result } = await sendWithOutcomes(fields, createResponse({ body: '{"result":2}' }));

    expect(result).toMatchObject({
      state: 'failed',
      failureReason: 'unexpected_response',
      httpCode: 200,
      bodyPreview: '{"result":2}',
    });
  });

  it('does not hide an HTTP error', async () => {
    const { result } = await sendWithOutcomes(fields, createResponse({ statusCode: 500 }));

    expect(result).toMatchObject({ state: 'http_error', failureReason: null });
  });

  it('is ignored for HEAD', async () => {
    const { result } = await sendWithOutcomes({ ...fields, method: 'HEAD' });

    expect(result.state).toBe('ok');
  });
});

describe('responseValuePath', () => {
  const fields = { responseValuePath: 'a' };

  it.each([
    { name: 'a number as written', body: '{"a":21.50}', expectedValue: '21.50' },
    { name: 'text as one line', body: '{"a":" b\\r\\n\\tc "}', expectedValue: 'b c' },
    {
      name: 'long text cut by code point',
      body: `{"a":"${'💡'.repeat(41)}"}`,
      expectedValue: `${'💡'.repeat(39)}…`,
    },
  ])('gives $name', async ({ body, expectedValue }) => {
    const { result } = await sendWithOutcomes(fields, createResponse({ body }));

    expect(result.responseValue).toBe(expectedValue);
  });

  it.each([
    { responseValueError: 'missing', body: '{"b":1}', hasMoreBody: false },
    { responseValueError: 'not_json', body: 'ON', hasMoreBody: false },
    { responseValueError: 'incomplete', body: '{"a":1,', hasMoreBody: true },
  ])('reports $responseValueError and stays ok', async ({ responseValueError, ...response }) => {
    const { result } = await sendWithOutcomes(fields, createResponse(response));

    expect(result).toMatchObject({ state: 'ok', responseValue: null, responseValueError });
  });

  it.each([
    { name: 'an HTTP error', statusCode: 500, overrides: {} },
    { name: 'a failed text check', statusCode: 200, overrides: { expectedResponseText: 'on' } },
    { name: 'an empty path', statusCode: 200, overrides: { responseValuePath: '' } },
    { name: 'HEAD', statusCode: 200, overrides: { method: 'HEAD' } as const },
  ])('gives neither value nor error for $name', async ({ statusCode, overrides }) => {
    const response = createResponse({ statusCode, body: '{"a":1}' });

    const { result } = await sendWithOutcomes({ ...fields, ...overrides }, response);

    expect(result.responseValue).toBeNull();
    expect(result).not.toHaveProperty('responseValueError');
  });
});
