import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { URLSearchParams, type URL } from 'whatwg-url-minimum';

import type { ActionButton, Authentication } from '../../models/ActionButton';
import { hasHeaderName } from '../../models/httpHeaders';
import type { RequestMessage } from './buildRequest';
import { getUrlCredentials } from './credentials';

function getSecret(credentials: Authentication): string {
  switch (credentials.type) {
    case 'none':
      return '';
    case 'bearer':
      return credentials.token;
    default:
      // Some APIs, such as openHAB's, take a token as the username, with an empty password.
      return credentials.password || credentials.username;
  }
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
  // The round trip replaces lone surrogates, for which encodeURI throws.
  const wellFormedSecret = utf8toStringLoose(utf8fromStringLoose(secret));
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
    encodeURI(wellFormedSecret),
    encodeURIComponent(wellFormedSecret),
    new URLSearchParams({ '': secret }).toString().slice('='.length),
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
