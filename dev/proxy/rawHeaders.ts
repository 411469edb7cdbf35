// Node reads and writes header bytes as Latin-1. The Android client uses UTF-8.
import type { HttpHeader } from '../../src/models/ActionButton';

/** Converts Node's flat list of names and values, keeping order, letter case and duplicates. */
export function decodeRawHeaders(rawHeaders: string[]): HttpHeader[] {
  const headers: HttpHeader[] = [];
  for (let index = 0; index < rawHeaders.length; index += 2) {
    const [name = '', value = ''] = rawHeaders.slice(index, index + 2);
    headers.push({ name, value: Buffer.from(value, 'latin1').toString() });
  }
  return headers;
}

export function encodeRawHeaders(headers: HttpHeader[]): string[] {
  return headers.flatMap(({ name, value }) => [name, Buffer.from(value).toString('latin1')]);
}
