import fc from 'fast-check';

import {
  COLOR_KEYS,
  HTTP_METHODS,
  MAX_LABEL_LENGTH,
  MAX_TIMEOUT_SEC,
  MIN_TIMEOUT_SEC,
  type ActionButton,
  type Authentication,
} from '../src/models/ActionButton';
import { buttonFieldsSchema } from '../src/models/buttonSchema';

/** Fixes the generated values, so that a failure repeats on every machine. */
export const PROPERTY_PARAMETERS = { seed: 20270102, numRuns: 300 };

/** Text that a shell, curl or a word processor gives a special meaning. */
const SYNTAX_FRAGMENTS = [
  ...'\'"`\\$@^&|;:#<>=%!*?~(){}[], “”‘’–\u00a0',
  '$(date)',
  '$HOME',
  '^"',
  '[1-3]',
  '{a,b}',
  ' -H ',
  'curl ',
];
const LINE_FRAGMENTS = ['\n', '\r\n', '\t', '\\\n', ' ^\n', '\ncurl other.example\n'];

function createTextArbitrary(fragments: string[], maxLength = 12): fc.Arbitrary<string> {
  const unit = fc.oneof(
    fc.constantFrom(...fragments),
    fc.stringMatching(/^[a-zA-Z0-9]$/),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  );
  return fc.string({ unit, maxLength });
}

const lineArbitrary = createTextArbitrary(SYNTAX_FRAGMENTS);

export const shellTextArbitrary = createTextArbitrary([...SYNTAX_FRAGMENTS, ...LINE_FRAGMENTS], 40);

const urlArbitrary = fc
  .tuple(
    fc.constantFrom('http://', 'https://'),
    fc.constantFrom('', '', 'admin:p%40ss@', 'token@'),
    fc.constantFrom('lamp.example', 'nas.example:8443', '192.0.2.7', '[2001:db8::1]:81'),
    lineArbitrary,
    lineArbitrary,
  )
  .map(([scheme, credentials, host, path, query]) => {
    return `${scheme}${credentials}${host}/${path}${query && `?${query}`}`;
  });

const headerArbitrary = fc.record({
  name: fc.oneof(
    fc.constantFrom('Content-Type', 'content-type', 'Accept', 'Authorization', 'Content-Length'),
    fc.stringMatching(/^X-[\w!#$%&'*+.^`|~-]{1,8}$/),
  ),
  value: fc.oneof(
    lineArbitrary,
    fc.constantFrom('application/json', 'text/plain; charset=utf-8', 'Bearer a', 'Basic YTpi'),
  ),
});

const bodyArbitrary = fc.oneof(
  fc.constant({ bodyType: 'none', body: null }),
  fc.record({ bodyType: fc.constant('json'), body: fc.json({ maxDepth: 2 }) }),
  fc.record({ bodyType: fc.constantFrom('form', 'text'), body: fc.option(shellTextArbitrary) }),
);

const authArbitrary: fc.Arbitrary<Authentication> = fc.oneof(
  fc.constant({ type: 'none' as const }),
  fc.record({ type: fc.constant('bearer' as const), token: lineArbitrary }),
  fc.record({
    type: fc.constantFrom('basic' as const, 'digest' as const),
    username: lineArbitrary,
    password: lineArbitrary,
  }),
);

const certificateArbitrary = fc.record({
  origin: fc.constant('https://nas.example:8443'),
  sha256Fingerprint: fc.stringMatching(/^[0-9a-f]{64}$/),
});

const fieldsArbitrary = fc
  .tuple(
    fc.record({
      label: fc.string({ unit: 'grapheme-composite', minLength: 1, maxLength: MAX_LABEL_LENGTH }),
      url: urlArbitrary,
      method: fc.constantFrom(...HTTP_METHODS),
      iconKey: fc.constantFrom('garage-variant', 'icon-from-an-older-set'),
      colorKey: fc.constantFrom(...COLOR_KEYS),
      headers: fc.array(headerArbitrary, { maxLength: 4 }),
      timeoutSec: fc.integer({ min: MIN_TIMEOUT_SEC, max: MAX_TIMEOUT_SEC }),
      showInCar: fc.boolean(),
      confirmBeforeSend: fc.boolean(),
      followRedirects: fc.boolean(),
      auth: authArbitrary,
      trustedCertificate: fc.option(certificateArbitrary),
      responseValuePath: fc.option(lineArbitrary),
      expectedResponseText: fc.option(shellTextArbitrary),
    }),
    bodyArbitrary,
  )
  .map(([fields, body]) => buttonFieldsSchema.safeParse({ ...fields, ...body }).data)
  .filter((fields) => fields !== undefined);

const timestampArbitrary = fc
  .date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

/** A button as the editor saves it. */
export const buttonArbitrary: fc.Arbitrary<ActionButton> = fc
  .tuple(fieldsArbitrary, fc.uuid({ version: 4 }), timestampArbitrary, timestampArbitrary)
  .map(([fields, id, createdAt, updatedAt]) => ({
    ...fields,
    id,
    position: 0,
    createdAt,
    updatedAt,
  }));

/** Buttons as the store holds them: unique ids and positions 0..n-1. */
export const buttonListArbitrary: fc.Arbitrary<ActionButton[]> = fc
  .uniqueArray(buttonArbitrary, { selector: (button) => button.id, maxLength: 5 })
  .map((buttons) => buttons.map((button, position) => ({ ...button, position })));
