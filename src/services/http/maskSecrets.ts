import { SECRET_MASK } from '../../models/secrets';
import { replaceJsonScalars } from '../../models/jsonResponse';
import { isValidJson } from '../../models/text';

/** A shorter secret occurs by chance inside words and numbers, such as `1` in `21.5`. */
const MIN_SUBSTRING_LENGTH = 6;
// A word or decimal number does not start or end next to a letter, a digit or its decimal point.
const WORD_START_PATTERN = '(?<![A-Za-z0-9]|\\d\\.(?=\\d))';
const WORD_END_PATTERN = '(?![A-Za-z0-9]|(?<=\\d)\\.\\d)';

function maskSecret(text: string, secret: string): string {
  if (secret.length >= MIN_SUBSTRING_LENGTH) {
    return text.replaceAll(secret, SECRET_MASK);
  }
  const escapedSecret = secret.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  const pattern = new RegExp(WORD_START_PATTERN + escapedSecret + WORD_END_PATTERN, 'g');
  return text.replace(pattern, SECRET_MASK);
}

export function maskSecrets(text: string, secrets: string[]): string {
  return secrets.reduce(maskSecret, text);
}

export function containsSecret(text: string, secrets: string[]): boolean {
  return maskSecrets(text, secrets) !== text;
}

/** Masks the start of a secret whose remainder lies beyond the end of `text`. */
function maskCutSecret(text: string, secret: string): string {
  const maxLength = Math.min(secret.length - 1, text.length);
  for (let length = maxLength; length >= MIN_SUBSTRING_LENGTH; length -= 1) {
    if (text.endsWith(secret.slice(0, length))) {
      return text.slice(0, -length) + SECRET_MASK;
    }
  }
  return text;
}

/** Masks a response body. Complete JSON stays valid, so that its fields can still be listed. */
export function maskBodySecrets(
  body: { text: string; isTruncated: boolean },
  secrets: string[],
): string {
  if (isValidJson(body.text)) {
    return replaceJsonScalars(body.text, (value) => maskSecrets(value, secrets));
  }
  const maskedText = maskSecrets(body.text, secrets);
  return body.isTruncated ? secrets.reduce(maskCutSecret, maskedText) : maskedText;
}
