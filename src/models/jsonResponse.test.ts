import fc from 'fast-check';

import { findJsonValue, indentJson, listJsonFields } from './jsonResponse';

const DEVICE_JSON = '{"door":"Opening","relays":[{"ison":true}],"temperature":21.50}';
const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

describe('indentJson', () => {
  it('indents like JSON.stringify', () => {
    fc.assert(
      fc.property(fc.jsonValue(), (value) => {
        expect(indentJson(JSON.stringify(value))).toBe(JSON.stringify(value, null, 2));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each(['12345678901234567890', '1.50', '-0', '1E+400', '"\\u00fc\\/"', '"a,  {b}: \\"c\\\\"'])(
    'keeps the value %s as written',
    (value) => {
      expect(indentJson(`[${value}]`)).toBe(`[\n  ${value}\n]`);
    },
  );

  it('keeps key order and duplicate keys', () => {
    expect(indentJson('{"2":1,"1":2,"2":3}')).toBe('{\n  "2": 1,\n  "1": 2,\n  "2": 3\n}');
  });

  it('replaces existing whitespace', () => {
    expect(indentJson(' {\r\n\t"a" : [ ] }\n')).toBe('{\n  "a": []\n}');
  });

  it.each(['', 'OK', '{"a":1', '{"a":1,}'])('returns null for "%s"', (text) => {
    expect(indentJson(text)).toBeNull();
  });
});

describe('findJsonValue', () => {
  it.each([
    'relays.0.ison',
    'relays[0].ison',
    'relays.[0].ison',
    '$.relays[0].ison',
    '.relays[0].ison',
    "$['relays'][0]['ison']",
    '["relays"][0]["ison"]',
    ' relays.0.ison\n',
  ])('resolves %j', (path) => {
    expect(findJsonValue(DEVICE_JSON, path)).toBe('true');
  });

  it.each([
    'window',
    'Door',
    'relays',
    'relays.1.ison',
    'relays.length',
    'door.0',
    'constructor',
    'constructor.name',
    '__proto__',
    'relays[0',
    'relays..0.ison',
    '["\\x"]',
  ])('returns null for %j', (path) => {
    expect(findJsonValue(DEVICE_JSON, path)).toBeNull();
  });

  it.each([
    { text: '{"a":12345678901234567890}', path: 'a', expectedValue: '12345678901234567890' },
    { text: '{"a":null}', path: 'a', expectedValue: 'null' },
    { text: '{"a":"T\\u00fcr"}', path: 'a', expectedValue: 'Tür' },
    { text: '{"a":1,"a":2}', path: 'a', expectedValue: '2' },
    { text: '{"switch:0":{"on":false}}', path: 'switch:0.on', expectedValue: 'false' },
    { text: '{"$state":"ready"}', path: '$state', expectedValue: 'ready' },
    { text: '{"light.hall":{"on":1}}', path: 'light.hall.on', expectedValue: '1' },
    { text: '[{"a":0}]', path: '0.a', expectedValue: '0' },
    { text: '21.50', path: '$', expectedValue: '21.50' },
  ])('finds $expectedValue at $path in $text', ({ text, path, expectedValue }) => {
    expect(findJsonValue(text, path)).toBe(expectedValue);
  });
});

describe('listJsonFields', () => {
  it('lists each scalar with its path', () => {
    expect(listJsonFields(DEVICE_JSON)).toEqual([
      { path: 'door', value: 'Opening' },
      { path: 'relays.0.ison', value: 'true' },
      { path: 'temperature', value: '21.50' },
    ]);
  });

  it('quotes a key that contains a dot', () => {
    const paths = listJsonFields('{"a":{"b":1},"a.b":2}').map(({ path }) => path);

    expect(paths).toEqual(['a.b', '["a.b"]']);
  });

  it.each(['OK', '{"a":1', '{}'])('lists nothing for %s', (text) => {
    expect(listJsonFields(text)).toEqual([]);
  });

  it('lists only paths that resolve to the listed value', () => {
    const keyArbitrary = fc.oneof(
      fc.string({ unit: fc.constantFrom(...'ab0.$[]"\'\\ \n'), maxLength: 3 }),
      fc.constant('__proto__'),
    );
    const leafArbitrary = fc.oneof(fc.integer(), fc.json());
    const documentArbitrary = fc.object({ key: keyArbitrary, values: [leafArbitrary] });

    fc.assert(
      fc.property(documentArbitrary, (document) => {
        const text = JSON.stringify(document);
        const fields = listJsonFields(text);

        expect(fields.map(({ path }) => findJsonValue(text, path))).toEqual(
          fields.map(({ value }) => value),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
