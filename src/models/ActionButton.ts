export const HTTP_METHODS = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE', 'HEAD'] as const;
export const BODY_TYPES = ['none', 'json', 'form', 'text'] as const;
export const AUTH_TYPES = ['none', 'basic', 'bearer', 'digest'] as const;
export const COLOR_KEYS = [
  'blue',
  'teal',
  'green',
  'amber',
  'red',
  'pink',
  'purple',
  'gray',
] as const;

export const MAX_LABEL_LENGTH = 40;
export const MAX_URL_LENGTH = 2048;
export const MAX_HEADER_COUNT = 20;
export const MAX_BODY_BYTE_COUNT = 64 * 1024;
/** Applies to header names and values, credentials and the response fields. */
export const MAX_FIELD_LENGTH = 8192;
export const MIN_TIMEOUT_SEC = 1;
export const MAX_TIMEOUT_SEC = 120;
export const DEFAULT_ICON_KEY = 'lightning-bolt';

export type HttpMethod = (typeof HTTP_METHODS)[number];
export type BodyType = (typeof BODY_TYPES)[number];
export type AuthType = (typeof AUTH_TYPES)[number];
export type ColorKey = (typeof COLOR_KEYS)[number];

export interface HttpHeader {
  name: string;
  value: string;
}

export type Authentication =
  | { type: 'none' }
  | { type: 'bearer'; token: string }
  | { type: 'basic' | 'digest'; username: string; password: string };

export interface TrustedCertificate {
  origin: string;
  /** Lower-case hex SHA-256 of the leaf certificate's DER encoding. */
  sha256Fingerprint: string;
}

/** The fields that a user edits. */
export interface ButtonFields {
  label: string;
  url: string;
  method: HttpMethod;
  iconKey: string;
  colorKey: ColorKey;
  headers: HttpHeader[];
  bodyType: BodyType;
  body: string | null;
  timeoutSec: number;
  showInCar: boolean;
  confirmBeforeSend: boolean;
  followRedirects: boolean;
  auth: Authentication;
  trustedCertificate: TrustedCertificate | null;
  responseValuePath: string | null;
  expectedResponseText: string | null;
}

export interface ActionButton extends ButtonFields {
  id: string;
  position: number;
  createdAt: string;
  updatedAt: string;
}

export function createDefaultFields(defaultTimeoutSec: number): ButtonFields {
  return {
    label: '',
    url: '',
    method: 'GET',
    iconKey: DEFAULT_ICON_KEY,
    colorKey: 'blue',
    headers: [],
    bodyType: 'none',
    body: null,
    timeoutSec: defaultTimeoutSec,
    showInCar: true,
    confirmBeforeSend: false,
    followRedirects: false,
    auth: { type: 'none' },
    trustedCertificate: null,
    responseValuePath: null,
    expectedResponseText: null,
  };
}

export function allowsRequestBody(method: HttpMethod): boolean {
  return method !== 'GET' && method !== 'HEAD';
}
