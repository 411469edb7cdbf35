import { isValidJson } from '../text';
import { createExcerpt, CurlParseError } from './CurlParseError';
import { decodeAnsiCEscapes } from './decodeAnsiCEscapes';
import { VARIABLE_PATTERN } from './placeholders';
import { consumeCharacter, consumeText, peekText, type Scanner } from './Scanner';

const SUBSTITUTION_START_PATTERN = /(?:\$\(|`)[\w./-]*/y;
const STICKY_VARIABLE_PATTERN = new RegExp(VARIABLE_PATTERN.source, 'y');
const LINE_CONTINUATION_PATTERN = /\\\r?\n/y;
const DOUBLE_QUOTED_ESCAPE_PATTERN = /\\["\\$`]/y;
const DOUBLE_QUOTED_TEXT_PATTERN = /[^"\\$`]+/y;
const ANSI_C_PART_PATTERN = /[^'\\]+|\\[^]/y;
// Word processors choose a quote's direction unreliably, and write a prime after a digit. So a
// curly quote of either direction closes the value, but only at the end of a word. So does a
// straight quote, if it is the first one in the value.
const CURLY_SINGLE_QUOTED_PATTERN = /[‘’‚](?:[^']*?[‘’′']|[^]*?[‘’′])(?=\\?(?:\s|$)|[|;])/y;
const CURLY_DOUBLE_QUOTED_PATTERN = /[“”„](?:[^"]*?[“”″"]|[^]*?[“”″])(?<!\\.)(?=\\?(?:\s|$)|[|;])/y;

export function createUnclosedQuoteError(quote: string): CurlParseError {
  return new CurlParseError({ type: 'unclosed_quote', quote });
}

function consumeClosingQuote(scanner: Scanner, quote: string): void {
  if (consumeCharacter(scanner) !== quote) {
    throw createUnclosedQuoteError(quote);
  }
}

/** Reads a variable as text, or else one character. Throws for a command substitution. */
export function readExpandableText(scanner: Scanner): string {
  const start = consumeText(scanner, SUBSTITUTION_START_PATTERN);
  if (start !== null) {
    // The arguments are left out, because they may hold a password: $(echo user:pass | base64).
    const end = start.startsWith('`') ? '`' : ')';
    const ellipsis = consumeCharacter(scanner) === end ? '' : ' …';
    const text = createExcerpt(start) + ellipsis + end;
    throw new CurlParseError({ type: 'command_substitution', text });
  }
  const variable = consumeText(scanner, STICKY_VARIABLE_PATTERN);
  if (variable === null) {
    return consumeCharacter(scanner);
  }
  scanner.variables.add(variable);
  return variable;
}

/** Reads an unquoted backslash and the character that it escapes. */
export function readEscapedCharacter(scanner: Scanner): string {
  if (consumeText(scanner, LINE_CONTINUATION_PATTERN)) {
    return '';
  }
  consumeCharacter(scanner);
  return consumeCharacter(scanner);
}

export function readSingleQuotedText(scanner: Scanner): string {
  const quotedText = consumeText(scanner, /'[^']*'/y);
  if (quotedText === null) {
    throw createUnclosedQuoteError("'");
  }
  return quotedText.slice(1, -1);
}

function readDoubleQuotedPart(scanner: Scanner): string {
  if (consumeText(scanner, LINE_CONTINUATION_PATTERN)) {
    return '';
  }
  return (
    consumeText(scanner, DOUBLE_QUOTED_TEXT_PATTERN) ??
    consumeText(scanner, DOUBLE_QUOTED_ESCAPE_PATTERN)?.slice(1) ??
    readExpandableText(scanner)
  );
}

export function readDoubleQuotedText(scanner: Scanner): string {
  let text = '';
  consumeCharacter(scanner);
  while (peekText(scanner, /[^"]/y)) {
    text += readDoubleQuotedPart(scanner);
  }
  consumeClosingQuote(scanner, '"');
  return text;
}

export function readAnsiCQuotedText(scanner: Scanner): string {
  consumeText(scanner, /\$'/y);
  const startIndex = scanner.index;
  while (consumeText(scanner, ANSI_C_PART_PATTERN)) {
    // The escapes are decoded together below, since one character can span several of them.
  }
  const content = scanner.text.slice(startIndex, scanner.index);
  consumeClosingQuote(scanner, "'");
  return decodeAnsiCEscapes(content);
}

/** An editor that curled the delimiters also curled the quotes of a JSON value between them. */
function restoreJsonQuotes(text: string): string {
  const restoredText = text.replace(/[“”„″]/g, '"');
  return /^\s*[{[]/.test(text) && !isValidJson(text) && isValidJson(restoredText)
    ? restoredText
    : text;
}

function readCurlyDoubleQuotedContent(content: string, { dialect, variables }: Scanner): string {
  const text = content.replace(/\\[“”″]/g, '"');
  const scanner: Scanner = { text, dialect, variables, index: 0 };
  let value = '';
  while (scanner.index < text.length) {
    value += readDoubleQuotedPart(scanner);
  }
  return value;
}

export function readCurlyQuotedText(scanner: Scanner): string {
  const singleQuotedText = consumeText(scanner, CURLY_SINGLE_QUOTED_PATTERN);
  if (singleQuotedText !== null) {
    return restoreJsonQuotes(singleQuotedText.slice(1, -1));
  }
  const doubleQuotedText = consumeText(scanner, CURLY_DOUBLE_QUOTED_PATTERN);
  if (doubleQuotedText === null) {
    throw createUnclosedQuoteError(consumeCharacter(scanner));
  }
  return restoreJsonQuotes(readCurlyDoubleQuotedContent(doubleQuotedText.slice(1, -1), scanner));
}
