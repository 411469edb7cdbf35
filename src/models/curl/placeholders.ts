export const VARIABLE_PATTERN = /\$(?:\{\w+\}?|(?:env:)?[A-Za-z_]\w*|\d)/;
export const ANGLE_PLACEHOLDER_PATTERN = /<[A-Za-z][\wÀ-ÿ .:/-]{0,60}>/;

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
    // Words such as YOUR_PIN, API_KEY and IP_ADDRESS, unless they name a parameter.
    /\bYOUR_[A-Z_]+|\b[A-Z_]{1,40}_(?:URL|ADDRESS|TOKEN|KEY)\b(?!=|":)|^TOKEN$/,
  ]
    .map((pattern) => pattern.source)
    .join('|'),
  'g',
);
const ORIGIN_PATTERN = /^(?:https?:\/\/|\$\{?\w{0,60}URL)[^/?#@]*(?=$|[/?#])/i;

interface Placeholder {
  text: string;
  index: number;
}

/**
 * `variables` holds those that were typed where a shell expands them. Any other `$NAME` is literal
 * text, except in a URL's origin.
 */
export function findPlaceholders(value: string, variables: Set<string>): Placeholder[] {
  const isMarkup = value.includes('</') || value.includes('/>');
  const originLength = ORIGIN_PATTERN.exec(value)?.[0].length ?? 0;

  function isPlaceholder({ text, index }: Placeholder): boolean {
    if (text.startsWith('$')) {
      return variables.has(text) || index < originLength;
    }
    return !(isMarkup && text.startsWith('<'));
  }

  return Array.from(value.matchAll(PLACEHOLDER_PATTERN))
    .map((match) => ({ text: match[0], index: match.index }))
    .filter(isPlaceholder);
}

/** Lists the placeholders of `value` for display. */
export function listPlaceholderNames(value: string, variables: Set<string>): string[] {
  return findPlaceholders(value, variables).map(({ text, index }) => {
    // `$word` in `pa$$word` is more likely the end of a password than a variable.
    const isInsideWord = /[\w$]/.test(value.charAt(index - 1)) && /^\$(?![A-Z_]{3}|\{)/.test(text);
    // The match of `${NAME:-default}` ends before the default value, which may be a secret.
    return isInsideWord ? '$…' : text.replace(/^\$\{\w+$/, '$&…}');
  });
}
