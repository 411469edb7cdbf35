/** The tokenizer's cursor. */
export interface Scanner {
  readonly text: string;
  /** `cmd` is the Windows command prompt. */
  readonly dialect: 'posix' | 'cmd';
  /** The variables that a shell would have expanded so far, as typed. */
  readonly variables: Set<string>;
  index: number;
}

/** Returns the text that the sticky `pattern` matches at the cursor, or null. */
export function peekText(scanner: Scanner, pattern: RegExp): string | null {
  pattern.lastIndex = scanner.index;
  return pattern.exec(scanner.text)?.[0] ?? null;
}

/** Like `peekText`, and moves the cursor past the match. */
export function consumeText(scanner: Scanner, pattern: RegExp): string | null {
  const text = peekText(scanner, pattern);
  scanner.index += text?.length ?? 0;
  return text;
}

export function consumeCharacter(scanner: Scanner): string {
  const character = scanner.text.charAt(scanner.index);
  scanner.index += character.length;
  return character;
}
