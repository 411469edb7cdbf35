import { z } from 'zod';

import type { Authentication, AuthType, BodyType, ButtonFields, HttpHeader } from './ActionButton';
import { buttonFieldsSchema } from './buttonSchema';
import type { TrustChange } from './certificateTrust';

/** The editor's form values. It keeps typed text when the body type or the auth type changes. */
export interface ButtonDraft extends Omit<
  ButtonFields,
  | 'body'
  | 'timeoutSec'
  | 'auth'
  | 'trustedCertificate'
  | 'responseValuePath'
  | 'expectedResponseText'
> {
  body: string;
  timeoutSec: string;
  auth: { type: AuthType; username: string; password: string; token: string };
  responseValuePath: string;
  expectedResponseText: string;
  /** A Trust or Remove that takes effect on Save. */
  trustChange: TrustChange | null;
}

/** Returns 0, which the timeout rule rejects, unless `text` is a whole number. */
export function parseTimeoutText(text: string): number {
  return /^\s*\d{1,3}\s*$/.test(text) ? Number(text) : 0;
}

export function createAuthDraft(auth: Authentication): ButtonDraft['auth'] {
  return { username: '', password: '', token: '', ...auth };
}

export function createDraft(fields: ButtonFields): ButtonDraft {
  return {
    label: fields.label,
    url: fields.url,
    method: fields.method,
    iconKey: fields.iconKey,
    colorKey: fields.colorKey,
    headers: fields.headers,
    bodyType: fields.bodyType,
    body: fields.body ?? '',
    timeoutSec: String(fields.timeoutSec),
    showInCar: fields.showInCar,
    confirmBeforeSend: fields.confirmBeforeSend,
    followRedirects: fields.followRedirects,
    auth: createAuthDraft(fields.auth),
    responseValuePath: fields.responseValuePath ?? '',
    expectedResponseText: fields.expectedResponseText ?? '',
    trustChange: null,
  };
}

function convertAuthDraft({
  type,
  username,
  password,
  token,
}: ButtonDraft['auth']): Authentication {
  switch (type) {
    case 'none':
      return { type };
    case 'bearer':
      return { type, token };
    default:
      return { type, username, password };
  }
}

/** An empty JSON body stays a string, so that the JSON rule rejects it. */
function convertBodyDraft(bodyType: BodyType, body: string): string | null {
  if (bodyType === 'none') {
    return null;
  }
  return bodyType === 'json' ? body : body || null;
}

export function isBlankHeader({ name, value }: HttpHeader): boolean {
  return name.trim() === '' && value.trim() === '';
}

/** Drops trailing rows only, so that the index in an error path matches the row on screen. */
function dropTrailingBlankHeaders(headers: HttpHeader[]): HttpHeader[] {
  return headers.slice(0, headers.map(isBlankHeader).lastIndexOf(false) + 1);
}

/** Leaves `trustedCertificate` null, because it depends on the stored buttons. */
export function convertDraft({ trustChange, ...draft }: ButtonDraft): ButtonFields {
  return {
    ...draft,
    headers: dropTrailingBlankHeaders(draft.headers),
    body: convertBodyDraft(draft.bodyType, draft.body),
    timeoutSec: parseTimeoutText(draft.timeoutSec),
    auth: convertAuthDraft(draft.auth),
    trustedCertificate: null,
    responseValuePath: draft.responseValuePath.trim() || null,
    expectedResponseText: draft.expectedResponseText.trim() ? draft.expectedResponseText : null,
  };
}

export const buttonDraftSchema = z.transform(convertDraft).pipe(buttonFieldsSchema);
