import { URLSearchParams, type URL } from 'whatwg-url-minimum';

import type { ActionButton, Authentication } from '../../models/ActionButton';
import { hasHeaderName } from '../../models/httpHeaders';
import { SECRET_MASK } from '../../models/httpUrl';
import { replaceJsonScalars } from '../../models/jsonResponse';
import { isValidJson } from '../../models/text';
import type { RequestMessage } from './buildRequest';
import { getUrlCredentials } from './credentials';

/** A shorter secret occurs by chance inside words and numbers, such as `1` in `21.5`. */
const MIN_SUBSTRING_LENGTH = 6;
const WORD_START_PATTERN = '(?<![A-Za-z0-9]|\\d\\.(?=\\d))';
const WORD_END_PATTERN = '(?![A-Za-z0-9]|(?<=\\d)\\.\\d)';

function getSecret(credentials: Authentication): string {
  if (credentials.type === 'none') {
    return '';
  }
  return credentials.type === 'bearer' ? credentials.token : credentials.password;
}

function escapeNonAscii(text: string): string {
  return text.replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Returns the forms in which a server may echo `secret`: plain, in JSON, in a URL and in HTML. */
function listEncodedForms(secret: string): string[] {
  const jsonForm = JSON.stringify(secret).slice(1, -1);
  const urlForm = new URLSearchParams({ '': secret }).toString().slice(1);
  const htmlForm = secret
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('"', '&quot;');
  return [
    secret,
    jsonForm,
    escapeNonAscii(jsonForm),
    escapeNonAscii(jsonForm).replaceAll('/', '\\/'),
    urlForm,
    urlForm.replaceAll('+', '%20'),
    htmlForm,
  ];
}

/** Lists the password, the token and each Authorization value in every form, longest first. */
export function listSecrets(
  button: ActionButton,
  buttonUrl: URL,
  requests: RequestMessage[],
): string[] {
  const authorizationValues = requests
    .flatMap((request) => request.headers)
    .filter((header) => hasHeaderName(header, 'Authorization'))
    // A server may also echo the value without its scheme, such as `Bearer`.
    .flatMap(({ value }) => [value, value.replace(/^\S+\s+/, '')]);
  const secrets = [
    getSecret(button.auth),
    getSecret(getUrlCredentials(buttonUrl)),
    buttonUrl.password,
    ...authorizationValues,
  ].filter((secret) => secret.trim() !== '');
  return [...new Set(secrets.flatMap(listEncodedForms))].sort((a, b) => b.length - a.length);
}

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
