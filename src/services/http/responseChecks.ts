import type { ActionButton } from '../../models/ActionButton';
import { SECRET_MASK } from '../../models/secrets';
import { findJsonValue } from '../../models/jsonResponse';
import type { LastResult } from '../../models/LastResult';
import { countCodePoints, isValidJson, truncateText } from '../../models/text';
import { containsSecret } from './maskSecrets';

const MAX_VALUE_LENGTH = 40;

/** A HEAD response has no body, so neither response field applies to it. */
export function hasResponseCheck(button: ActionButton): boolean {
  return (
    button.method !== 'HEAD' && Boolean(button.responseValuePath || button.expectedResponseText)
  );
}

export function lacksExpectedText(button: ActionButton, bodyText: string): boolean {
  return hasResponseCheck(button) && !bodyText.includes(button.expectedResponseText ?? '');
}

function formatShortLine(text: string): string {
  const line = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  return countCodePoints(line) > MAX_VALUE_LENGTH
    ? `${truncateText(line, MAX_VALUE_LENGTH - 1)}…`
    : line;
}

export function extractResponseValue(
  button: ActionButton,
  body: { text: string; isTruncated: boolean },
  secrets: string[],
): Partial<Pick<LastResult, 'responseValue' | 'responseValueError'>> {
  if (!hasResponseCheck(button) || !button.responseValuePath) {
    return {};
  }
  if (body.isTruncated) {
    return { responseValueError: 'incomplete' };
  }
  const value = findJsonValue(body.text, button.responseValuePath);
  if (value === null) {
    return { responseValueError: isValidJson(body.text) ? 'missing' : 'not_json' };
  }
  // The whole value is masked, because a partly masked one could be read as another value.
  return { responseValue: containsSecret(value, secrets) ? SECRET_MASK : formatShortLine(value) };
}
