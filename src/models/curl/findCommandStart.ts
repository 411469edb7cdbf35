import type { Scanner } from './Scanner';

interface CommandStart {
  /** The index of the first character after the program name. */
  argumentsIndex: number;
  dialect: Scanner['dialect'];
  /** `#` is the root user's prompt if every command follows one, and otherwise a comment. */
  isAfterHash: boolean;
}

const LINE_PATTERN = /[^\r\n]+/g;
const PROGRAM_PATTERN = /(?<![\w.-])curl(?:\.exe)?(?=[\s\\^]|$)/i;
/** A command in Markdown's backticks, a YAML string or `NAME=$(…)`, with no escapes to undo. */
const ENCLOSED_COMMAND_PATTERN =
  /^(?:[\w-]+[:=]\s*){0,3}(?:`([^`]+)`|'([^']+)'|"([^"\\]+)"|\$\(([^()]+)\))$/;
/** Words between a prompt and the program: a wrapper, a variable assignment or a directory. */
const WRAPPER_PATTERN = /^(?:sudo|time|exec|call)$|^\w+=[^`(]*$|^[^>]*[/\\]$/;
/** Ends a shell prompt, a preceding command, or an introduction such as `Example:`. */
const PROMPT_END_PATTERN = /[$#%>❯»|;&:]$/;
const CMD_PROMPT_PATTERN = /^\s*[a-z]:\\.*>/i;
const ARGUMENTS_START_PATTERN = /^\s+(?:[-–—\\]|['"]?https?:)/;

export function removeEnclosure(text: string): string {
  return text.replace(ENCLOSED_COMMAND_PATTERN, '$1$2$3$4');
}

function isPrompt(prefix: string): boolean {
  const lastWord = prefix
    .split(/\s/)
    .filter((word) => word !== '' && !WRAPPER_PATTERN.test(word))
    .pop();
  return lastWord === undefined || PROMPT_END_PATTERN.test(lastWord);
}

/** Lists the lines that run curl, as opposed to sentences that mention it. */
function listCommandStarts(text: string): CommandStart[] {
  return Array.from(text.matchAll(LINE_PATTERN)).flatMap(({ 0: line, index }) => {
    const match = PROGRAM_PATTERN.exec(line);
    if (!match) {
      return [];
    }
    const prefix = line.slice(0, match.index);
    const endIndex = match.index + match[0].length;
    // After any other prefix, such as a crontab schedule, an option or a URL must follow.
    const hasArguments = /\s$/.test(prefix) && ARGUMENTS_START_PATTERN.test(line.slice(endIndex));
    const start: CommandStart = {
      argumentsIndex: index + endIndex,
      dialect: CMD_PROMPT_PATTERN.test(prefix) ? 'cmd' : 'posix',
      isAfterHash: prefix.trimStart().startsWith('#'),
    };
    return isPrompt(prefix) || hasArguments ? start : [];
  });
}

/** Finds the command among prompts, comments and output. */
export function findCommandStart(text: string): CommandStart | undefined {
  const starts = listCommandStarts(text);
  return starts.find(({ isAfterHash }) => !isAfterHash) ?? starts[0];
}
