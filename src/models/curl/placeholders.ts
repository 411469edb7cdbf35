export const VARIABLE_PATTERN = /\$(?:\{\w+\}?|(?:env:)?[A-Za-z_]\w*)/;
export const ANGLE_PLACEHOLDER_PATTERN = /<\p{L}[\p{L}\w .:/-]{0,60}>/u;

const PLACEHOLDER_PATTERN = new RegExp(
  [
    VARIABLE_PATTERN,
    ANGLE_PLACEHOLDER_PATTERN,
    // Postman's {{token}}.
    /\{\{ ?[\w.-]{1,60} ?\}\}/,
    // {deviceId} or [IP] as a whole value or a segment of a URL.
    /(?<=^|[/=:@])(?:\{[A-Za-z][\w -]{0,60}\}|\[(?!true|false|null)[A-Za-z][\w -]{1,60}\])/,
    // cmd's %TOKEN%. Four letters rule out percent-encoding.
    /%[A-Z][A-Z_]{3,60}%/,
    /\bYOUR_[A-Z_]+/,
  ]
    .map((pattern) => pattern.source)
    .join('|'),
  'gu',
);

interface Placeholder {
  text: string;
  index: number;
}

/** `variables` holds those that were typed where a shell expands them; others are literal text. */
export function findPlaceholders(value: string, variables: Set<string>): Placeholder[] {
  const isMarkup = value.includes('</') || value.includes('/>');
  return Array.from(value.matchAll(PLACEHOLDER_PATTERN), ({ 0: text, index }) => ({
    text,
    index,
  })).filter(({ text }) => {
    return text.startsWith('$') ? variables.has(text) : !(isMarkup && text.startsWith('<'));
  });
}

/** Lists the placeholders of `value` for display. */
export function listPlaceholderNames(value: string, variables: Set<string>): string[] {
  return findPlaceholders(value, variables).map(({ text, index }) => {
    // `$word` in `pa$$word` is more likely the end of a password than a variable.
    const isInsideWord = /[\w$]/.test(value.charAt(index - 1)) && /^\$(?![A-Z_]{3}|\{)/.test(text);
    return isInsideWord ? '$…' : text;
  });
}
