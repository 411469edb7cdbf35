import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { z } from 'zod';

import {
  allowsRequestBody,
  BODY_TYPES,
  COLOR_KEYS,
  HTTP_METHODS,
  MAX_BODY_BYTE_COUNT,
  MAX_FIELD_LENGTH,
  MAX_HEADER_COUNT,
  MAX_LABEL_LENGTH,
  MAX_TIMEOUT_SEC,
  MAX_URL_LENGTH,
  MIN_TIMEOUT_SEC,
  type ButtonFields,
} from './ActionButton';
import { hasHeaderName, isValidHeaderName } from './httpHeaders';
import { findUrlError, getUrlOrigin, type UrlError } from './httpUrl';
import { countCodePoints, hasControlCharacter, isValidJson } from './text';

/** The message of a failed field rule. The UI translates it with the key `validation.<code>`. */
export type ValidationCode =
  | UrlError
  | 'label_required'
  | 'label_too_long'
  | 'url_required'
  | 'url_too_long'
  | 'header_name_required'
  | 'header_name_invalid'
  | 'too_many_headers'
  | 'control_character'
  | 'too_long'
  | 'body_too_large'
  | 'body_invalid_json'
  | 'body_without_type'
  | 'timeout_out_of_range'
  | 'token_required'
  | 'username_has_colon'
  | 'credentials_required'
  | 'auth_header_conflict'
  | 'origin_invalid'
  | 'fingerprint_invalid';

const BEARER_PREFIX_PATTERN = /^(bearer(\s+|$))+/i;

function createIssue(code: ValidationCode, ...path: (string | number)[]) {
  return { code: 'custom' as const, message: code, path };
}

function createRuleOptions(code: ValidationCode) {
  return { error: code };
}

const labelSchema = z
  .string()
  .trim()
  .min(1, createRuleOptions('label_required'))
  .refine(
    (label) => countCodePoints(label) <= MAX_LABEL_LENGTH,
    createRuleOptions('label_too_long'),
  );

function findUrlFieldError(url: string): ValidationCode | null {
  if (url === '') {
    return 'url_required';
  }
  return url.length > MAX_URL_LENGTH ? 'url_too_long' : findUrlError(url);
}

const urlSchema = z
  .string()
  .trim()
  .superRefine((url, context) => {
    const code = findUrlFieldError(url);
    if (code) {
      context.addIssue(createIssue(code));
    }
  });

const boundedTextSchema = z.string().max(MAX_FIELD_LENGTH, createRuleOptions('too_long'));

function rejectControlCharacters(schema: z.ZodString) {
  return schema.refine(
    (text) => !hasControlCharacter(text),
    createRuleOptions('control_character'),
  );
}

const headerSchema = z.strictObject({
  name: boundedTextSchema
    .trim()
    .min(1, createRuleOptions('header_name_required'))
    .refine(isValidHeaderName, createRuleOptions('header_name_invalid')),
  value: rejectControlCharacters(boundedTextSchema.trim()),
});

const bodySchema = z
  .string()
  .refine(
    (body) => utf8fromStringLoose(body).length <= MAX_BODY_BYTE_COUNT,
    createRuleOptions('body_too_large'),
  );

export const timeoutSchema = z
  .number()
  .refine(
    (seconds) =>
      Number.isInteger(seconds) && seconds >= MIN_TIMEOUT_SEC && seconds <= MAX_TIMEOUT_SEC,
    createRuleOptions('timeout_out_of_range'),
  );

const tokenSchema = rejectControlCharacters(
  boundedTextSchema
    .trim()
    .overwrite((token) => token.replace(BEARER_PREFIX_PATTERN, ''))
    .min(1, createRuleOptions('token_required')),
);

const credentialsSchema = z
  .strictObject({
    type: z.enum(['basic', 'digest']),
    username: rejectControlCharacters(boundedTextSchema.trim()),
    password: rejectControlCharacters(boundedTextSchema),
  })
  .superRefine(({ type, username, password }, context) => {
    if (username === '' && password === '') {
      context.addIssue(createIssue('credentials_required', 'username'));
    }
    // Basic joins both with a colon, so the server would split such a username.
    if (type === 'basic' && username.includes(':')) {
      context.addIssue(createIssue('username_has_colon', 'username'));
    }
  });

const authSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('none') }),
  z.strictObject({ type: z.literal('bearer'), token: tokenSchema }),
  credentialsSchema,
]);

const trustedCertificateSchema = z.strictObject({
  origin: z
    .string()
    .refine(
      (origin) => origin.startsWith('https:') && getUrlOrigin(origin) === origin,
      createRuleOptions('origin_invalid'),
    ),
  sha256Fingerprint: z.string().regex(/^[\da-f]{64}$/, createRuleOptions('fingerprint_invalid')),
});

function findBodyError({ method, bodyType, body }: ButtonFields): ValidationCode | null {
  if (body === null) {
    return null;
  }
  if (bodyType === 'none') {
    return body === '' ? null : 'body_without_type';
  }
  const isSentAsJson = bodyType === 'json' && allowsRequestBody(method);
  return isSentAsJson && !isValidJson(body) ? 'body_invalid_json' : null;
}

function checkRelatedFields(fields: ButtonFields, context: z.RefinementCtx): void {
  const bodyError = findBodyError(fields);
  if (bodyError) {
    context.addIssue(createIssue(bodyError, 'body'));
  }
  const headerIndex = fields.headers.findIndex((header) => hasHeaderName(header, 'Authorization'));
  if (fields.auth.type !== 'none' && headerIndex !== -1) {
    context.addIssue(createIssue('auth_header_conflict', 'headers', headerIndex, 'name'));
  }
}

/** The field rules, shared by the editor, backup import and cURL import. */
export const buttonFieldsSchema = z
  .strictObject({
    label: rejectControlCharacters(labelSchema),
    url: urlSchema,
    method: z.enum(HTTP_METHODS),
    iconKey: boundedTextSchema,
    colorKey: z.enum(COLOR_KEYS),
    headers: z.array(headerSchema).max(MAX_HEADER_COUNT, createRuleOptions('too_many_headers')),
    bodyType: z.enum(BODY_TYPES),
    body: bodySchema.nullable(),
    timeoutSec: timeoutSchema,
    showInCar: z.boolean(),
    confirmBeforeSend: z.boolean(),
    followRedirects: z.boolean(),
    auth: authSchema,
    trustedCertificate: trustedCertificateSchema.nullable(),
    responseValuePath: boundedTextSchema.nullable(),
    expectedResponseText: boundedTextSchema.nullable(),
  })
  .superRefine(checkRelatedFields);
