import { createFields } from '../../test/builders';
import { buttonDraftSchema, createDraft, type ButtonDraft } from './buttonDraft';

function parseDraft(overrides: Partial<ButtonDraft>) {
  return buttonDraftSchema.safeParse({ ...createDraft(createFields()), ...overrides });
}

it('converts an untouched draft back to its fields', () => {
  const fields = createFields({
    method: 'POST',
    headers: [{ name: 'A', value: 'b' }],
    bodyType: 'text',
    body: ' on ',
    auth: { type: 'digest', username: 'admin', password: 'secret' },
    responseValuePath: 'a.0',
    expectedResponseText: ' ok ',
  });

  expect(buttonDraftSchema.parse(createDraft(fields))).toEqual(fields);
});

it('drops a trailing blank header row', () => {
  expect(parseDraft({ headers: [{ name: ' ', value: '' }] }).data?.headers).toEqual([]);
});

it('drops the body text for the body type none', () => {
  expect(parseDraft({ bodyType: 'none', body: 'on' }).data?.body).toBeNull();
});

it('rejects an empty JSON body', () => {
  const { error } = parseDraft({ method: 'POST', bodyType: 'json', body: '' });

  expect(error?.issues[0]?.message).toBe('body_invalid_json');
});

it('drops the secrets of the other authentication types', () => {
  const auth = { type: 'bearer', token: 'abc', username: 'admin', password: 'secret' } as const;

  expect(parseDraft({ auth }).data?.auth).toEqual({ type: 'bearer', token: 'abc' });
});

it.each(['', '1.5', '1e1', '-5', '0x10'])('rejects the timeout "%s"', (timeoutSec) => {
  expect(parseDraft({ timeoutSec }).error?.issues[0]?.message).toBe('timeout_out_of_range');
});

it('reports the errors of all fields at once', () => {
  const { error } = parseDraft({ label: '', method: 'POST', bodyType: 'json', body: '{' });

  expect(error?.issues.map(({ path }) => path)).toEqual([['label'], ['body']]);
});
