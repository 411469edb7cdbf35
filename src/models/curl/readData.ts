import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import { createFileError, filterOptions, type CurlOption } from './parseArguments';
import { findPlaceholders } from './placeholders';

const DATA_OPTION_NAMES = [
  '--data',
  '--data-ascii',
  '--data-binary',
  '--data-raw',
  '--data-urlencode',
  '--json',
];

/** Encodes as curl does, which differs from both `encodeURIComponent` and `URLSearchParams`. */
function encodeFormText(text: string): string {
  const encodeByte = (byte: number) => `%${byte.toString(16).toUpperCase().padStart(2, '0')}`;
  return text
    .replace(/[^\w.~ -]+/g, (run) => Array.from(utf8fromStringLoose(run), encodeByte).join(''))
    .replaceAll(' ', '+');
}

/** Leaves placeholders unencoded, so that the user finds them. */
function encodeFormValue(value: string, variables: Set<string>): string {
  let encodedValue = '';
  let startIndex = 0;
  for (const { text, index } of findPlaceholders(value, variables)) {
    encodedValue += encodeFormText(value.slice(startIndex, index)) + text;
    startIndex = index + text.length;
  }
  return encodedValue + encodeFormText(value.slice(startIndex));
}

/** Reads `content`, `=content` or `name=content`. `@file` and `name@file` are errors. */
function readUrlEncodedPart(option: CurlOption, variables: Set<string>): string {
  const { value } = option;
  const equalsIndex = value.indexOf('=');
  if (equalsIndex === -1 && value.includes('@')) {
    throw createFileError(option, value.slice(value.indexOf('@') + 1));
  }
  const prefix = equalsIndex > 0 ? value.slice(0, equalsIndex + 1) : '';
  return prefix + encodeFormValue(value.slice(equalsIndex + 1), variables);
}

function readDataPart(option: CurlOption, variables: Set<string>): string {
  if (option.name === '--data-urlencode') {
    return readUrlEncodedPart(option, variables);
  }
  if (option.name !== '--data-raw' && option.value.startsWith('@')) {
    throw createFileError(option, option.value.slice(1));
  }
  return option.value;
}

/** Joins the values of all data options. Returns null if there is none. */
export function readData(options: CurlOption[], variables: Set<string>): string | null {
  let data: string | null = null;
  for (const option of filterOptions(options, ...DATA_OPTION_NAMES)) {
    const separator: string = data && option.name !== '--json' ? '&' : '';
    data = (data ?? '') + separator + readDataPart(option, variables);
  }
  return data;
}

/** Joins the values of all `--url-query` options. One that starts with `+` is already encoded. */
export function readQuery(options: CurlOption[], variables: Set<string>): string {
  return filterOptions(options, '--url-query')
    .map((option) =>
      option.value.startsWith('+') ? option.value.slice(1) : readUrlEncodedPart(option, variables),
    )
    .join('&');
}
