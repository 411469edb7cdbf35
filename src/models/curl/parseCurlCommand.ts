import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import { buildCurlRequest } from './buildCurlRequest';
import { MAX_CURL_BYTE_COUNT, type CurlParseResult } from './CurlCommand';
import { CurlParseError } from './CurlParseError';
import { findCommands, hasCmdPrompt, isPossibleComment } from './findCommands';
import { listNotices } from './listNotices';
import { parseArguments } from './parseArguments';
import { addDefaultScheme, isPlainUrl } from './readUrl';
import { tokenizeCommand } from './tokenizeCommand';
import { validateRequest } from './validateRequest';

const INLINE_CODE_PATTERN = /^`([^`]+)`$/;

function parseUrl(text: string): CurlParseResult {
  const url = addDefaultScheme(text);
  validateRequest({ url }, new Set());
  return { kind: 'url', url };
}

function parseCommand(text: string): CurlParseResult {
  const commands = findCommands(text);
  const command = commands.find((start) => !isPossibleComment(start)) ?? commands[0];
  if (!command) {
    throw new CurlParseError({ type: 'not_curl' });
  }
  const { words, variables, remainder } = tokenizeCommand(
    text.slice(command.argumentsIndex),
    hasCmdPrompt(command) ? 'cmd' : 'posix',
  );
  const options = parseArguments(words);
  const request = buildCurlRequest(options, variables);
  const hasFurtherCommand = findCommands(remainder).some(
    (start) => isPossibleComment(command) || !isPossibleComment(start),
  );
  if (hasFurtherCommand) {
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
  const text = pastedText.trim().replace(INLINE_CODE_PATTERN, '$1');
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
