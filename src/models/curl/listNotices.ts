import { MAX_TIMEOUT_SEC } from '../ActionButton';
import { readMaxTimeSec } from './buildCurlRequest';
import type { CurlNotice, CurlRequest } from './CurlCommand';
import { createExcerpt } from './CurlParseError';
import { findOptionValue, hasOption, type CurlOption } from './parseArguments';
import { listPlaceholderNames } from './placeholders';
import { parseHeaderArgument } from './readHeaders';

const MAX_LISTED_ITEM_COUNT = 10;

function formatItems(items: string[]): string[] {
  return [...new Set(items)].slice(0, MAX_LISTED_ITEM_COUNT).map(createExcerpt);
}

function listPlaceholders({ url, headers, body, auth }: CurlRequest, variables: Set<string>) {
  const texts = [url, ...headers.flatMap(({ name, value }) => [name, value]), body ?? ''];
  if (auth.type === 'basic' || auth.type === 'digest') {
    texts.push(auth.username, auth.password);
  }
  const names = texts.flatMap((text) => listPlaceholderNames(text, variables));
  if (auth.type !== 'bearer') {
    return names;
  }
  // No real token looks like a variable, so `$TOKEN` counts in single quotes too.
  return names.concat(listPlaceholderNames(auth.token, new Set(variables).add(auth.token)));
}

function isIgnoredOption({ name, role, value }: CurlOption, request: CurlRequest): boolean {
  switch (name) {
    case '--max-time':
      return request.timeoutSec === null;
    case '--header': {
      // The app cannot send a body without a Content-Type.
      const removesContentType = /^content-type:\s*$/i.test(value) && request.body !== null;
      return removesContentType || parseHeaderArgument(value) === null;
    }
    default:
      return role === 'ignored';
  }
}

export function listNotices(
  request: CurlRequest,
  options: CurlOption[],
  variables: Set<string>,
): CurlNotice[] {
  const notices: CurlNotice[] = [];
  const placeholders = formatItems(listPlaceholders(request, variables));
  if (placeholders.length > 0) {
    notices.push({ type: 'placeholders', placeholders });
  }
  if ('password' in request.auth && findOptionValue(options, '--user')?.includes(':') === false) {
    notices.push({ type: 'password_missing' });
  }
  if (hasOption(options, '--insecure')) {
    notices.push({ type: 'insecure_ignored' });
  }
  if ((readMaxTimeSec(options) ?? 0) > MAX_TIMEOUT_SEC) {
    notices.push({ type: 'timeout_capped' });
  }
  const ignoredOptions = options.filter((option) => isIgnoredOption(option, request));
  if (ignoredOptions.length > 0) {
    const spellings = ignoredOptions.map(({ spelling }) => spelling);
    notices.push({ type: 'ignored_options', options: formatItems(spellings) });
  }
  return notices;
}
