export const SECRET_MASK = '••••';

/** Matches names such as `X-Api-Key`, `access_token`, `apikey`, `pwd` and `Cookie`. */
const SECRET_NAME_PATTERN =
  /auth(?!or$)|token|secret|passw|credential|cookie|session|signature|key$|(?:^|[_-])(?:pass|pwd?|pin|sig|jwt)$/i;
const PASSWORD_PATTERN = /^([^:/?#]+:\/\/[^:/?#]*:)[^/?#]+@/;
const QUERY_PARAMETER_PATTERN = /([?&])([\w-]+)=[^&#]+/g;

export function isSecretName(name: string): boolean {
  return SECRET_NAME_PATTERN.test(name);
}

/** Masks the URL's password, and each query value whose name marks it as a secret. */
export function maskUrlSecrets(url: string): string {
  return url
    .replace(PASSWORD_PATTERN, `$1${SECRET_MASK}@`)
    .replace(QUERY_PARAMETER_PATTERN, (parameter, separator: string, name: string) =>
      isSecretName(name) ? `${separator}${name}=${SECRET_MASK}` : parameter,
    );
}
