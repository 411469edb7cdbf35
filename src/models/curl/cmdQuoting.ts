import { createUnclosedQuoteError } from './posixQuoting';
import { consumeCharacter, consumeText, peekText, type Scanner } from './Scanner';

/**
 * Matches quoted text, in which a caret is literal; a continuation, where a following blank line
 * stands for a line break; or an escaped character.
 */
const CARET_PATTERN = /("[^"\r\n]*")|\^[ \t]*\r?\n(?:(\r?\n)|More\? )?|\^(.)/g;

/** Does what cmd.exe does to a command before the program splits it into arguments. */
export function removeCarets(text: string): string {
  return text.replace(
    CARET_PATTERN,
    (_, quotedText?: string, blankLine?: string, character?: string) =>
      quotedText ?? character ?? (blankLine ? '\n' : ''),
  );
}

/** On Windows, backslashes are escapes only directly before a double quote. */
export function readBackslashes(scanner: Scanner): string {
  const backslashes = consumeText(scanner, /\\+/y) ?? '';
  if (!peekText(scanner, /"/y)) {
    return backslashes;
  }
  const quote = backslashes.length % 2 === 1 ? consumeCharacter(scanner) : '';
  return '\\'.repeat(Math.floor(backslashes.length / 2)) + quote;
}

export function readCmdQuotedText(scanner: Scanner): string {
  let text = '';
  consumeCharacter(scanner);
  while (!consumeText(scanner, /"(?!")/y)) {
    if (scanner.index === scanner.text.length) {
      throw createUnclosedQuoteError('"');
    }
    text +=
      consumeText(scanner, /[^"\\]+/y) ??
      consumeText(scanner, /""/y)?.slice(1) ??
      readBackslashes(scanner);
  }
  return text;
}
