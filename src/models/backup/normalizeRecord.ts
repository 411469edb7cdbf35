import { MAX_HEADER_COUNT } from '../ActionButton';

export type JsonObject = Record<string, unknown>;

const DECIMAL_PATTERN = /^-?\d+(\.\d+)?$/;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function normalizeNumber(value: unknown): unknown {
  return typeof value === 'string' && DECIMAL_PATTERN.test(value.trim()) ? Number(value) : value;
}

export function normalizeEnum(value: unknown): unknown {
  return typeof value === 'string' ? value.trim().toLowerCase() : value;
}

function normalizeMethod(method: unknown): unknown {
  return typeof method === 'string' ? method.trim().toUpperCase() : method;
}

/** One header above the limit triggers its error; validating the rest would only cost time. */
function normalizeHeaders(headers: unknown): unknown {
  return Array.isArray(headers) ? headers.slice(0, MAX_HEADER_COUNT + 1) : headers;
}

function normalizeAuth(auth: unknown): unknown {
  return isJsonObject(auth) ? { ...auth, type: normalizeEnum(auth.type) } : auth;
}

/** Accepts a fingerprint as openssl and browsers show it: upper case, with colons or spaces. */
function normalizeCertificate(certificate: unknown): unknown {
  if (!isJsonObject(certificate) || typeof certificate.sha256Fingerprint !== 'string') {
    return certificate;
  }
  const sha256Fingerprint = certificate.sha256Fingerprint.replace(/[:\s]/g, '').toLowerCase();
  return { ...certificate, sha256Fingerprint };
}

/** Rewrites unambiguous hand edits. Any other value passes unchanged, for the schema to reject. */
export function normalizeRecord(record: JsonObject): JsonObject {
  return {
    ...record,
    method: normalizeMethod(record.method),
    iconKey: normalizeEnum(record.iconKey),
    colorKey: normalizeEnum(record.colorKey),
    headers: normalizeHeaders(record.headers),
    bodyType: normalizeEnum(record.bodyType),
    timeoutSec: normalizeNumber(record.timeoutSec),
    auth: normalizeAuth(record.auth),
    trustedCertificate: normalizeCertificate(record.trustedCertificate),
    position: normalizeNumber(record.position),
  };
}
