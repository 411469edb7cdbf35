import { utf8toString } from '@exodus/bytes/utf8.js';

import { CurlParseError } from './CurlParseError';

/** Groups: consecutive byte escapes, a code point, and any other escaped character. */
const ESCAPE_PATTERN =
  /((?:\\x[\da-fA-F]{1,2}|\\[0-7]{1,3})+)|\\(u[\da-fA-F]{1,4}|U[\da-fA-F]{1,8})|\\(.)/g;

const CHARACTER_BY_ESCAPE: Record<string, string> = {
  a: '\x07',
  b: '\b',
  e: '\x1b',
  E: '\x1b',
  f: '\f',
  n: '\n',
  r: '\r',
  t: '\t',
  v: '\v',
  '\\': '\\',
  "'": "'",
  '"': '"',
  '?': '?',
};

function decodeByteEscapes(escapes: string): string {
  const bytes = escapes
    .split('\\')
    .slice(1)
    .map((digits) =>
      digits.startsWith('x') ? parseInt(digits.slice(1), 16) : parseInt(digits, 8),
    );
  return utf8toString(Uint8Array.from(bytes));
}

function decodeEscape(escape: string, bytes?: string, codePoint?: string, character = ''): string {
  if (bytes) {
    return decodeByteEscapes(bytes);
  }
  if (codePoint) {
    return String.fromCodePoint(parseInt(codePoint.slice(1), 16));
  }
  return CHARACTER_BY_ESCAPE[character] ?? escape;
}

/** Decodes the content of `$'…'`, which browsers use in "Copy as cURL". */
export function decodeAnsiCEscapes(content: string): string {
  try {
    return content.replace(ESCAPE_PATTERN, decodeEscape);
  } catch {
    throw new CurlParseError({ type: 'binary_data' });
  }
}
