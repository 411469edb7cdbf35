import { readBackslashes, readCmdQuotedText, removeCarets } from './cmdQuoting';
import { ANGLE_PLACEHOLDER_PATTERN } from './placeholders';
import {
  readAnsiCQuotedText,
  readCurlyQuotedText,
  readDoubleQuotedText,
  readEscapedCharacter,
  readExpandableText,
  readSingleQuotedText,
} from './posixQuoting';
import { consumeCharacter, consumeText, peekText, type Scanner } from './Scanner';

interface TokenizedCommand {
  /** The arguments as curl would receive them, except that variables are not expanded. */
  words: string[];
  variables: Set<string>;
  /** What follows the command: a pipe, another command or output. */
  remainder: string;
}

const SEPARATOR_PATTERNS = [
  // Spaces, non-breaking and zero-width ones included.
  /[^\S\r\n]+|\u200b/y,
  // A continuation of sh or PowerShell, with blank lines or a terminal's secondary prompt.
  /[\\`][^\S\r\n]*\r?\n(?:\s*\n)?(?:>>? )?/y,
  // A continuation whose line break was lost.
  /\\(?=\s|$)/y,
  // A line break before an option, whose continuation was lost.
  /\s+(?=(?:--|[–—])[a-zA-Z]|-[a-zA-Z][\s'"])/y,
  // The same before an indented URL.
  /\r?\n[^\S\r\n]+(?=['"]?https?:)/y,
  // A comment.
  /#[^\r\n]*/y,
  // An output redirection and its target.
  /[\d&]?>>?&?[^\S\r\n]*(?:"[^"]*"|'[^']*'|[^\s|;]*)/y,
];
const COMMAND_END_PATTERN = /$|[\r\n|;&]/y;
/**
 * Unlike in a shell, `&` and `;` inside a word are text, as in an unquoted URL. A `;` before a
 * command name, as in `;echo`, still ends the word.
 */
const WORD_END_PATTERN =
  /$|[\s\u200b|>]|&(?:$|[\s&>])|;(?:$|\W|[a-z]+(?:$|\s))|(?:\\[ \t]|`)[ \t]*[\r\n]/y;
/** Some web pages escape an unquoted `&` twice. */
const HTML_AMPERSAND_PATTERN = /&amp;/y;
const PLAIN_TEXT_PATTERN = /[\w/.:=?%@+,-]+/y;
const STICKY_ANGLE_PLACEHOLDER_PATTERN = new RegExp(ANGLE_PLACEHOLDER_PATTERN.source, 'y');
/** A curly quote opens a value, also an attached one. Elsewhere it is text, such as an apostrophe. */
const CURLY_QUOTE_PATTERN = /(?<=^|[\s=:]|\s[-–][a-zA-Z])[‘’‚“”„]/y;
/** Outside quotes, only cmd has a caret before a quote or a line end, or `"{""key""`. */
const CMD_SYNTAX_PATTERN = /\^(?:"|[ \t]*\r?\n)|"[[{]{1,2} ?""\w/y;

function readPosixPart(scanner: Scanner): string {
  switch (peekText(scanner, /\$'|['"\\]/y)) {
    case "$'":
      return readAnsiCQuotedText(scanner);
    case "'":
      return readSingleQuotedText(scanner);
    case '"':
      return readDoubleQuotedText(scanner);
    case '\\':
      return readEscapedCharacter(scanner);
    default:
      return readExpandableText(scanner);
  }
}

function readCmdPart(scanner: Scanner): string {
  // cmd has no single quotes, but commands adapted from sh keep them around whole values.
  switch (peekText(scanner, /(?<=\s)'|["\\]/y)) {
    case "'":
      return readSingleQuotedText(scanner);
    case '"':
      return readCmdQuotedText(scanner);
    case '\\':
      return readBackslashes(scanner);
    default:
      return consumeCharacter(scanner);
  }
}

function readWordPart(scanner: Scanner): string {
  if (peekText(scanner, CURLY_QUOTE_PATTERN)) {
    return readCurlyQuotedText(scanner);
  }
  return (
    consumeText(scanner, PLAIN_TEXT_PATTERN) ??
    consumeText(scanner, HTML_AMPERSAND_PATTERN)?.charAt(0) ??
    consumeText(scanner, STICKY_ANGLE_PLACEHOLDER_PATTERN) ??
    (scanner.dialect === 'cmd' ? readCmdPart(scanner) : readPosixPart(scanner))
  );
}

/** Splits curl's arguments into words. Starts again as cmd on meeting syntax that only cmd has. */
export function tokenizeCommand(source: string, dialect: Scanner['dialect']): TokenizedCommand {
  const text = dialect === 'cmd' ? removeCarets(source) : source;
  const scanner: Scanner = { text, dialect, variables: new Set(), index: 0 };
  const words: string[] = [];

  while (true) {
    if (SEPARATOR_PATTERNS.some((pattern) => consumeText(scanner, pattern))) {
      continue;
    }
    if (peekText(scanner, COMMAND_END_PATTERN) !== null) {
      return { words, variables: scanner.variables, remainder: text.slice(scanner.index) };
    }
    let word = '';
    do {
      if (dialect === 'posix' && peekText(scanner, CMD_SYNTAX_PATTERN)) {
        return tokenizeCommand(source, 'cmd');
      }
      word += readWordPart(scanner);
    } while (peekText(scanner, WORD_END_PATTERN) === null);
    words.push(word);
  }
}
