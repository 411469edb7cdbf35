import type { ButtonFields, TrustedCertificate } from './ActionButton';
import { getUrlOrigin } from './httpUrl';
import { splitIntoRows } from './splitIntoRows';

/** Trust in one certificate on `origin`, or its removal if `sha256Fingerprint` is null. */
export interface TrustChange {
  origin: string;
  sha256Fingerprint: string | null;
}

export function convertTrustChange({
  origin,
  sha256Fingerprint,
}: TrustChange): TrustedCertificate | null {
  return sha256Fingerprint === null ? null : { origin, sha256Fingerprint };
}

/**
 * Returns the certificate for a button that is edited to `url`: the pending change if there is one,
 * else its own field if its origin stays, else the one that other buttons on that origin trust.
 */
export function resolveTrustedCertificate({
  url,
  trustChange,
  savedButton,
  buttons,
}: {
  url: string;
  trustChange: TrustChange | null;
  savedButton: ButtonFields | undefined;
  buttons: ButtonFields[];
}): TrustedCertificate | null {
  const origin = getUrlOrigin(url.trim());
  if (trustChange?.origin === origin) {
    return convertTrustChange(trustChange);
  }
  const keepsOrigin = savedButton && getUrlOrigin(savedButton.url) === origin;
  const trustingButton = (keepsOrigin ? [savedButton] : buttons).find(
    (button) => button.trustedCertificate?.origin === origin && getUrlOrigin(button.url) === origin,
  );
  return trustingButton?.trustedCertificate ?? null;
}

/** Formats a fingerprint as devices display it, in lines of 8 bytes that are easy to compare. */
export function formatFingerprint(sha256Fingerprint: string): string {
  const bytes = sha256Fingerprint.toUpperCase().match(/../g) ?? [];
  return splitIntoRows(bytes, 8)
    .map((row) => row.join(':'))
    .join('\n');
}
