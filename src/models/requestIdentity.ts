import type { ButtonFields } from './ActionButton';

const REQUEST_FIELD_NAMES = [
  'url',
  'method',
  'headers',
  'bodyType',
  'body',
  'followRedirects',
  'auth',
] as const;

export function hasSameRequest(first: ButtonFields, second: ButtonFields): boolean {
  return REQUEST_FIELD_NAMES.every(
    (name) => JSON.stringify(first[name]) === JSON.stringify(second[name]),
  );
}

export function hasSameResponseChecks(first: ButtonFields, second: ButtonFields): boolean {
  return (
    first.responseValuePath === second.responseValuePath &&
    first.expectedResponseText === second.expectedResponseText
  );
}
