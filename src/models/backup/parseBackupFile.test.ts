import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { buttonListArbitrary, PROPERTY_PARAMETERS } from '../../../test/arbitraries';
import { createButton } from '../../../test/builders';
import { createDefaultFields, type ActionButton } from '../ActionButton';
import { buttonFieldsSchema } from '../buttonSchema';
import { MAX_BACKUP_BYTE_COUNT, serializeBackupFile } from './BackupFile';
import { parseBackupFile } from './parseBackupFile';

const NOW = '2027-02-01T10:00:00.000Z';
const DEFAULT_TIMEOUT_SEC = 30;
const FIXTURE_TEXT = readFileSync(join(__dirname, '../../../test/fixtures/backup-v1.json'), 'utf8');
const MINIMAL_RECORD = { label: 'Lamp', url: 'http://lamp.example/on', method: 'POST' };

function parseBytes(bytes: Uint8Array) {
  let idCount = 0;
  const createId = () => `new-${(idCount += 1)}`;
  return parseBackupFile(bytes, { defaultTimeoutSec: DEFAULT_TIMEOUT_SEC, now: NOW, createId });
}

function parseText(text: string, encoding: BufferEncoding = 'utf8') {
  return parseBytes(Uint8Array.from(Buffer.from(text, encoding)));
}

function parseFile(overrides: object) {
  const file = { format: 'http-buttons-backup', version: 1, buttons: [], ...overrides };
  return parseText(JSON.stringify(file));
}

function importButtons(...overrides: object[]): ActionButton[] {
  const result = parseFile({
    buttons: overrides.map((fields) => ({ ...MINIMAL_RECORD, ...fields })),
  });
  if (result.kind === 'error') {
    throw new Error(`Unexpected backup error: ${JSON.stringify(result.error)}`);
  }
  return result.buttons;
}

describe('a valid file', () => {
  it('imports every field of the version 1 fixture', () => {
    const { buttons, exportedAt } = JSON.parse(FIXTURE_TEXT);

    expect(parseText(FIXTURE_TEXT)).toMatchObject({ kind: 'backup', buttons, exportedAt });
  });

  it("gives omitted fields a new button's defaults", () => {
    expect(importButtons({})).toEqual([
      {
        ...createDefaultFields(DEFAULT_TIMEOUT_SEC),
        ...MINIMAL_RECORD,
        id: 'new-1',
        position: 0,
        createdAt: NOW,
        updatedAt: NOW,
      },
    ]);
  });

  it('returns null for an unreadable exportedAt', () => {
    expect(parseFile({ exportedAt: 'yesterday' })).toMatchObject({ exportedAt: null });
  });

  it('is exported with indentation', () => {
    expect(serializeBackupFile([], NOW)).toContain('\n  "version": 1,\n');
  });
});

describe('hand edits', () => {
  it.each([
    { name: 'a BOM', text: `\ufeff${FIXTURE_TEXT}` },
    { name: 'CRLF', text: FIXTURE_TEXT.replaceAll('\n', '\r\n') },
    { name: 'numbers in quotes', text: FIXTURE_TEXT.replace(/": (\d+)/g, '": "$1"') },
  ])('imports a file with $name as the clean file', ({ text }) => {
    expect(parseText(text)).toEqual(parseText(FIXTURE_TEXT));
  });

  it.each([
    { field: 'label', value: ' Lamp ', expected: 'Lamp' },
    { field: 'url', value: ' http://a.example/ ', expected: 'http://a.example/' },
    { field: 'method', value: ' put ', expected: 'PUT' },
    { field: 'bodyType', value: ' JSON', expected: 'json' },
    { field: 'colorKey', value: 'Teal ', expected: 'teal' },
    { field: 'iconKey', value: ' Radiator ', expected: 'radiator' },
    { field: 'createdAt', value: '2027-01-02 10:00+01:00', expected: '2027-01-02T09:00:00.000Z' },
    { field: 'auth', value: { type: ' NONE' }, expected: { type: 'none' } },
    {
      field: 'trustedCertificate',
      value: { origin: 'https://a.example', sha256Fingerprint: Array(32).fill('AB').join(':') },
      expected: { origin: 'https://a.example', sha256Fingerprint: 'ab'.repeat(32) },
    },
  ])('normalizes $field', ({ field, value, expected }) => {
    expect(importButtons({ [field]: value })).toMatchObject([{ [field]: expected }]);
  });

  it('trims neither a body nor a password', () => {
    const auth = { type: 'basic', username: 'admin', password: ' pass ' };
    const fields = { bodyType: 'text', body: ' ON\n', auth };

    expect(importButtons(fields)).toMatchObject([fields]);
  });

  it('sorts by position, keeps ties in array order and puts omitted positions last', () => {
    const buttons = importButtons(
      { label: 'D' },
      { label: 'B', position: 20 },
      { label: 'C', position: 20 },
      { label: 'A', position: 3 },
    );

    expect(buttons.map(({ label, position }) => label + position).join()).toBe('A0,B1,C2,D3');
  });

  it('replaces a repeated id', () => {
    expect(importButtons({ id: 'a' }, { id: 'a' })).toMatchObject([{ id: 'a' }, { id: 'new-1' }]);
  });

  it.each([null, '', '__proto__', 'constructor', 'toString'])('replaces the id %p', (id) => {
    expect(importButtons({ id })).toMatchObject([{ id: 'new-1' }]);
  });
});

describe('file errors', () => {
  it.each([
    { name: 'no bytes', result: () => parseText(''), type: 'empty' },
    { name: 'only whitespace', result: () => parseText('\ufeff \r\n'), type: 'empty' },
    { name: 'Latin-1', result: () => parseText(FIXTURE_TEXT, 'latin1'), type: 'not_utf8' },
    { name: 'UTF-16', result: () => parseText('\ufeff{}', 'utf16le'), type: 'not_utf8' },
    { name: 'cut JSON', result: () => parseText(FIXTURE_TEXT.slice(0, 99)), type: 'not_json' },
    { name: 'a JSON array', result: () => parseText('[]'), type: 'not_backup' },
    { name: 'another format', result: () => parseFile({ format: 'other' }), type: 'not_backup' },
    { name: 'no buttons array', result: () => parseFile({ buttons: {} }), type: 'not_backup' },
    {
      name: 'two buttons arrays',
      result: () => parseText(FIXTURE_TEXT.replace('{', '{"buttons": [],')),
      type: 'not_backup',
    },
    {
      name: 'one byte above the limit',
      result: () => parseBytes(new Uint8Array(MAX_BACKUP_BYTE_COUNT + 1)),
      type: 'too_large',
    },
  ])('returns $type for $name', ({ result, type }) => {
    expect(result()).toEqual({ kind: 'error', error: { type } });
  });

  it.each([
    { version: 2, expected: '2' },
    { version: undefined, expected: null },
  ])('returns unknown_version for version $version', ({ version, expected }) => {
    expect(parseFile({ version })).toMatchObject({
      error: { type: 'unknown_version', version: expected },
    });
  });
});

describe('record errors', () => {
  it('names the first bad index, the field and the label', () => {
    const buttons = [MINIMAL_RECORD, { label: 'Gate', method: 'GET' }, {}];

    expect(parseFile({ buttons })).toEqual({
      kind: 'error',
      error: { type: 'invalid_button', index: 1, field: 'url', label: 'Gate', reason: 'missing' },
    });
  });

  it.each([
    ['label', 'missing', { label: undefined }],
    ['method', 'missing', { method: undefined }],
    ['method', 'unknown_value', { method: 'FETCH' }],
    ['method', 'wrong_type', { method: 1 }],
    ['url', 'url_unsupported_scheme', { url: 'ftp://x' }],
    ['confirmBeforSend', 'unknown_key', { confirmBeforSend: true }],
    ['__proto__', 'unknown_key', JSON.parse('{"__proto__": {"confirmBeforeSend": true}}')],
    ['confirmBeforeSend', 'wrong_type', { confirmBeforeSend: 'yes' }],
    ['timeoutSec', 'wrong_type', { timeoutSec: '' }],
    ['timeoutSec', 'timeout_out_of_range', { timeoutSec: '121' }],
    ['body', 'body_without_type', { body: 'ON' }],
    ['body', 'wrong_type', { bodyType: 'json', body: { on: true } }],
    ['headers', 'too_many_headers', { headers: Array(99).fill({ name: 'A', value: 'b' }) }],
    ['headers.0.name', 'header_name_invalid', { headers: [{ name: 'A B', value: '' }] }],
    ['headers.0.on', 'unknown_key', { headers: [{ name: 'A', value: '', on: false }] }],
    ['auth', 'wrong_type', { auth: 'none' }],
    ['auth.type', 'missing', { auth: {} }],
    ['auth.type', 'unknown_value', { auth: { type: 'ntlm' } }],
    ['auth.token', 'missing', { auth: { type: 'bearer' } }],
    ['position', 'wrong_type', { position: 'first' }],
    ['createdAt', 'unknown_value', { createdAt: '01/02/2027' }],
  ])('reports %s as %s', (field, reason, fields) => {
    expect(parseFile({ buttons: [{ ...MINIMAL_RECORD, ...fields }] })).toMatchObject({
      error: { index: 0, field, reason },
    });
  });

  it('reports a record that is not an object', () => {
    expect(parseFile({ buttons: [null] })).toMatchObject({
      error: { index: 0, field: 'button', label: null, reason: 'wrong_type' },
    });
  });

  it('reports a key that a button has twice', () => {
    const text = FIXTURE_TEXT.replace('"OFF",', '"OFF", "confirmBeforeSend": true,');

    expect(parseText(text)).toMatchObject({
      error: { index: 3, field: 'confirmBeforeSend', reason: 'duplicate_key' },
    });
  });

  it('cuts a long label in the error', () => {
    expect(parseFile({ buttons: [{ ...MINIMAL_RECORD, label: 'a'.repeat(999) }] })).toMatchObject({
      error: { label: 'a'.repeat(40), reason: 'label_too_long' },
    });
  });
});

describe('properties', () => {
  function isWholeImportOrError(result: ReturnType<typeof parseBytes>, buttonCount: number) {
    return (
      result.kind === 'error' ||
      (new Set(result.buttons.map(({ id }) => id)).size === buttonCount &&
        result.buttons.every(
          ({ id, position, createdAt, updatedAt, ...fields }, index) =>
            position === index && buttonFieldsSchema.safeParse(fields).success,
        ))
    );
  }

  it('imports exactly what was exported', () => {
    const property = fc.property(buttonListArbitrary, (buttons) => {
      const result = parseText(serializeBackupFile(buttons, NOW));

      expect(result).toEqual({ kind: 'backup', buttons, exportedAt: NOW });
    });

    fc.assert(property, PROPERTY_PARAMETERS);
  });

  it('imports a file with a replaced field whole or not at all', () => {
    const keyArbitrary = fc.constantFrom(...Object.keys(createButton()));
    const valueArbitrary = fc.option(fc.jsonValue(), { nil: undefined });
    const property = fc.property(
      buttonListArbitrary,
      keyArbitrary,
      valueArbitrary,
      (buttons, key, value) => {
        const result = parseFile({ buttons: [...buttons, { ...createButton(), [key]: value }] });

        expect(isWholeImportOrError(result, buttons.length + 1)).toBe(true);
      },
    );

    fc.assert(property, PROPERTY_PARAMETERS);
  });

  it('imports a file with a replaced byte whole or not at all', () => {
    const property = fc.property(fc.nat(), fc.nat(255), (offset, byte) => {
      const bytes = Uint8Array.from(Buffer.from(FIXTURE_TEXT));
      bytes[offset % bytes.length] = byte;

      expect(isWholeImportOrError(parseBytes(bytes), 4)).toBe(true);
    });

    fc.assert(property, PROPERTY_PARAMETERS);
  });
});
