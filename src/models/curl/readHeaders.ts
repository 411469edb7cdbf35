import type { HttpHeader } from '../ActionButton';
import { CONTENT_TYPE_BY_BODY_TYPE, isClientOwnedHeader } from '../httpHeaders';
import {
  createFileError,
  filterOptions,
  findOptionValue,
  hasOption,
  type CurlOption,
} from './parseArguments';

/** A null `value` stands for `Name:`, which removes a header that curl would add. */
interface HeaderArgument {
  name: string;
  value: string | null;
}

/** Returns null for text that is neither `Name: value` nor `Name;`, which curl ignores. */
export function parseHeaderArgument(text: string): HeaderArgument | null {
  const colonIndex = text.indexOf(':');
  if (colonIndex > 0) {
    const value = text.slice(colonIndex + 1).trim();
    return { name: text.slice(0, colonIndex).trim(), value: value === '' ? null : value };
  }
  const line = text.trim();
  return line.endsWith(';') ? { name: line.slice(0, -1), value: '' } : null;
}

function readHeaderArguments(options: CurlOption[]): HeaderArgument[] {
  return filterOptions(options, '--header').flatMap((option) => {
    if (option.value.startsWith('@')) {
      throw createFileError(option, option.value.slice(1));
    }
    return parseHeaderArgument(option.value) ?? [];
  });
}

function readCookies(options: CurlOption[]): string {
  const cookieOptions = filterOptions(options, '--cookie').filter(({ value }) => value !== '');
  // A value without `=` names a file, unless it is a placeholder for the cookies.
  const fileOption = cookieOptions.find(({ value }) => !/^[$<]|=/.test(value));
  if (fileOption) {
    throw createFileError(fileOption, fileOption.value);
  }
  return cookieOptions.map(({ value }) => value).join('; ');
}

/** Lists the headers that options other than `-H` stand for. */
function readImpliedHeaders(options: CurlOption[]): HttpHeader[] {
  const jsonType = hasOption(options, '--json') ? CONTENT_TYPE_BY_BODY_TYPE.json : '';
  const referer = findOptionValue(options, '--referer')?.replace(/;auto$/, '');
  return [
    { name: 'User-Agent', value: findOptionValue(options, '--user-agent')?.trim() ?? '' },
    { name: 'Referer', value: referer?.trim() ?? '' },
    { name: 'Cookie', value: readCookies(options).trim() },
    { name: 'Content-Type', value: jsonType },
    { name: 'Accept', value: jsonType },
  ].filter(({ value }) => value !== '');
}

/** Returns true if `-H` sets or removes the header `name`, which overrides any other option. */
export function hasHeaderArgument(options: CurlOption[], name: string): boolean {
  return readHeaderArguments(options).some(
    (header) => header.name.toLowerCase() === name.toLowerCase(),
  );
}

export function readHeaders(options: CurlOption[]): HttpHeader[] {
  const typedHeaders = readHeaderArguments(options)
    .flatMap(({ name, value }) => (value === null ? [] : { name, value }))
    .filter((header) => !isClientOwnedHeader(header));
  const impliedHeaders = readImpliedHeaders(options).filter(
    ({ name }) => !hasHeaderArgument(options, name),
  );
  return [...typedHeaders, ...impliedHeaders];
}
