import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import { buildCurlRequest } from './buildCurlRequest';
import { MAX_CURL_BYTE_COUNT, type CurlParseResult } from './CurlCommand';
import { CurlParseError } from './CurlParseError';
import { findCommandStart, removeEnclosure } from './findCommandStart';
import { listNotices } from './listNotices';
import { parseArguments } from './parseArguments';
import { addDefaultScheme, isPlainUrl } from './readUrl';
import { tokenizeCommand } from './tokenizeCommand';
import { validateRequest } from './validateRequest';

function parseUrl(text: string): CurlParseResult {
  const url = addDefaultScheme(text);
  validateRequest({ url }, new Set());
  return { kind: 'url', url };
}

function parseCommand(text: string): CurlParseResult {
  const start = findCommandStart(text);
  if (!start) {
    throw new CurlParseError({ type: 'not_curl' });
  }
  const { words, variables, remainder } = tokenizeCommand(
    text.slice(start.argumentsIndex),
    start.dialect,
  );
  const options = parseArguments(words);
  const request = buildCurlRequest(options, variables);
  const nextStart = findCommandStart(remainder);
  if (nextStart && (start.isAfterHash || !nextStart.isAfterHash)) {
    throw new CurlParseError({ type: 'multiple_urls' });
  }
  validateRequest(request, variables);
  return { kind: 'request', request, notices: listNotices(request, options, variables) };
}

function isTooLarge(text: string): boolean {
  // The UTF-8 byte count is at least `text.length`, which spares encoding a very long text.
  return (
    text.length > MAX_CURL_BYTE_COUNT || utf8fromStringLoose(text).length > MAX_CURL_BYTE_COUNT
  );
}

/** Reads pasted text as a curl command or a plain URL. Nothing in it is evaluated. */
export function parseCurlCommand(pastedText: string): CurlParseResult {
  if (isTooLarge(pastedText)) {
    return { kind: 'error', error: { type: 'too_large' } };
  }
  const text = removeEnclosure(pastedText.trim());
  if (text === '') {
    return { kind: 'error', error: { type: 'empty' } };
  }
  try {
    return isPlainUrl(text) ? parseUrl(text) : parseCommand(text);
  } catch (error) {
    if (error instanceof CurlParseError) {
      return { kind: 'error', error: error.detail };
    }
    throw error;
  }
}
