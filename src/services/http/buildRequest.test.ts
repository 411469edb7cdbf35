import { URL } from 'whatwg-url-minimum';

import { createButton } from '../../../test/builders';
import type { ActionButton } from '../../models/ActionButton';
import { buildRequest } from './buildRequest';

function buildButtonRequest(fields: Partial<ActionButton>) {
  const button = createButton(fields);
  return buildRequest(button, new URL(button.url));
}

it.each([
  { url: 'http://admin:secret@h/a?b=1#c', expectedUrl: 'http://h/a?b=1' },
  { url: 'http://h/cm?cmnd=Power On', expectedUrl: 'http://h/cm?cmnd=Power%20On' },
  { url: 'http://h/cm?cmnd=Power%20On', expectedUrl: 'http://h/cm?cmnd=Power%20On' },
  { url: 'http://h/a?', expectedUrl: 'http://h/a?' },
])('requests $expectedUrl for $url', ({ url, expectedUrl }) => {
  expect(buildButtonRequest({ url }).url).toBe(expectedUrl);
});

it('keeps the order, letter case and duplicates of headers', () => {
  const headers = [
    { name: 'x-TAG', value: '1' },
    { name: 'Accept', value: '' },
    { name: 'x-TAG', value: '2' },
  ];

  expect(buildButtonRequest({ headers }).headers).toEqual(headers);
});

it.each(['Content-Length', 'transfer-encoding', 'ACCEPT-ENCODING'])('drops %s', (name) => {
  expect(buildButtonRequest({ headers: [{ name, value: '1' }] }).headers).toEqual([]);
});

it.each([
  { bodyType: 'json', value: 'application/json' },
  { bodyType: 'form', value: 'application/x-www-form-urlencoded' },
  { bodyType: 'text', value: 'text/plain; charset=utf-8' },
] as const)('sets the Content-Type of a $bodyType body', ({ bodyType, value }) => {
  const { headers } = buildButtonRequest({ method: 'POST', bodyType, body: '1' });

  expect(headers).toEqual([{ name: 'Content-Type', value }]);
});

it("keeps the user's Content-Type in any letter case", () => {
  const headers = [{ name: 'content-TYPE', value: 'application/vnd.api+json' }];

  const request = buildButtonRequest({ method: 'POST', bodyType: 'json', body: '{}', headers });

  expect(request.headers).toEqual(headers);
});

it('sends a form body as typed', () => {
  const body = 'a=1 2&b=ü';

  expect(buildButtonRequest({ method: 'POST', bodyType: 'form', body }).body).toBe(body);
});

it.each(['GET', 'HEAD'] as const)('sends no body and no Content-Type with %s', (method) => {
  const request = buildButtonRequest({ method, bodyType: 'json', body: '{}' });

  expect(request).toMatchObject({ headers: [], body: null });
});

it.each([
  { method: 'POST', expectedBody: '' },
  { method: 'PUT', expectedBody: '' },
  { method: 'PATCH', expectedBody: '' },
  { method: 'DELETE', expectedBody: null },
] as const)('uses the body $expectedBody for $method without one', ({ method, expectedBody }) => {
  expect(buildButtonRequest({ method }).body).toBe(expectedBody);
});
