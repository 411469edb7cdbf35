interface CommandStart {
  /** The index of the first character after the program name. */
  argumentsIndex: number;
  /** What precedes the program name on its line. */
  prompt: string;
}

const LINE_PATTERN = /[^\r\n]+/g;
const PROGRAM_PATTERN = /(?<![\w.-])curl(?:\.exe)?(?=[\s\\^]|$)/i;
/** Words between a prompt and the program: a wrapper, a variable assignment or a directory. */
const WRAPPER_PATTERN = /^(?:sudo|time|exec|call)$|^\w+=[^`(]*$|^[^>]*[/\\]$/;
/** Ends a shell prompt, a preceding command, or an introduction such as `Example:`. */
const PROMPT_END_PATTERN = /[$#%>❯»|;&:]$/;
/** Oh My Zsh puts its symbol before the directory. */
const PROMPT_START_PATTERN = /^\s*[➜λ]/;

function isPrompt(prompt: string): boolean {
  const lastWord = prompt
    .split(/\s/)
    .filter((word) => word !== '' && !WRAPPER_PATTERN.test(word))
    .pop();
  return (
    lastWord === undefined || PROMPT_END_PATTERN.test(lastWord) || PROMPT_START_PATTERN.test(prompt)
  );
}

/** Lists the lines of `text` that run curl, as opposed to sentences that mention it. */
export function findCommands(text: string): CommandStart[] {
  const commands: CommandStart[] = [];
  for (const { 0: line, index: lineIndex } of text.matchAll(LINE_PATTERN)) {
    const match = PROGRAM_PATTERN.exec(line);
    const prompt = line.slice(0, match?.index);
    if (match && isPrompt(prompt)) {
      commands.push({ argumentsIndex: lineIndex + prompt.length + match[0].length, prompt });
    }
  }
  return commands;
}

/** `#` starts both a comment and the root user's prompt. */
export function isPossibleComment({ prompt }: CommandStart): boolean {
  return prompt.trimStart().startsWith('#');
}

export function hasCmdPrompt({ prompt }: CommandStart): boolean {
  return /^\s*[a-z]:\\.*>/i.test(prompt);
}
