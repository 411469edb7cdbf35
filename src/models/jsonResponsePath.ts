import { isValidJson } from './text';

const ROOT_PATH = '$';
const ROOT_PREFIX_PATTERN = /^\$(?=[.[]|$)/;
const BARE_KEY_PATTERN = /^[^\s.[\]]([^.[\]\n\r\t]*[^\s.[\]])?$/;
// Matches `["key"]`, `['key']`, `[0]`, `.key` or `key`.
const SEGMENT_PATTERN = /\.?(?:\[\s*(?:("(?:[^"\\]|\\.)*")|'([^']*)'|(\d+))\s*\]|([^.[\]]+))/g;

/** Formats keys as `relays.0.ison`. A key that would be misread is written as `["a.b"]`. */
export function formatJsonPath(keys: string[]): string {
  const segments = keys.map((key) =>
    BARE_KEY_PATTERN.test(key) && key !== ROOT_PATH ? `.${key}` : `[${JSON.stringify(key)}]`,
  );
  return segments.join('').replace(/^\./, '') || ROOT_PATH;
}

/** Returns the keys of `path`, or null if it is malformed. Accepts `$.a[0].b` and `.a.0.b` too. */
export function parseJsonPath(path: string): string[] | null {
  const relativePath = path.trim().replace(ROOT_PREFIX_PATTERN, '');
  if (relativePath.replace(SEGMENT_PATTERN, '') !== '') {
    return null;
  }
  const keys: string[] = [];
  for (const match of relativePath.matchAll(SEGMENT_PATTERN)) {
    const [, jsonString, singleQuotedKey, index, bareKey = ''] = match;
    if (jsonString !== undefined && !isValidJson(jsonString)) {
      return null;
    }
    keys.push(jsonString ? JSON.parse(jsonString) : (singleQuotedKey ?? index ?? bareKey.trim()));
  }
  return keys;
}
