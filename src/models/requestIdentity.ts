import type { ButtonFields } from './ActionButton';

/** The fields that determine a result. A change to any of them invalidates the last result. */
const REQUEST_FIELD_NAMES = [
  'url',
  'method',
  'headers',
  'bodyType',
  'body',
  'timeoutSec',
  'followRedirects',
  'auth',
  'responseValuePath',
  'expectedResponseText',
] as const;

export function hasSameRequest(first: ButtonFields, second: ButtonFields): boolean {
  return REQUEST_FIELD_NAMES.every(
    (name) => JSON.stringify(first[name]) === JSON.stringify(second[name]),
  );
}
