import { createResponse, sendWithOutcomes } from '../../../test/http/sendWithOutcomes';
import { decodeBodyText, describeBinaryBody } from './decodeBody';

describe('decodeBodyText', () => {
  it.each([
    { contentType: 'text/plain', hex: '54c3bc72', expectedText: 'Tür' },
    { contentType: 'text/html; charset=ISO-8859-1', hex: '54fc72', expectedText: 'Tür' },
    { contentType: 'text/plain;Charset="windows-1252"', hex: '3580', expectedText: '5€' },
    { contentType: 'text/plain; charset=koi8-r', hex: 'e4c1', expectedText: 'Да' },
    { contentType: 'text/plain; charset=unknown', hex: '54c3bc72', expectedText: 'Tür' },
    { contentType: 'text/plain; charset=gbk', hex: '4f4b', expectedText: 'OK' },
  ])('decodes $contentType', ({ contentType, hex, expectedText }) => {
    const headers = { 'content-type': contentType };

    const text = decodeBodyText(createResponse({ headers, body: Buffer.from(hex, 'hex') }));

    expect(text).toBe(expectedText);
  });

  it('strips a byte order mark', () => {
    expect(decodeBodyText(createResponse({ body: '\ufeff{}' }))).toBe('{}');
  });

  it.each([1, 2, 3])('drops a character of which %i bytes precede the limit', (byteCount) => {
    const body = Buffer.from('on 💡').subarray(0, 3 + byteCount);

    expect(decodeBodyText(createResponse({ body, hasMoreBody: true }))).toBe('on ');
  });

  it('replaces an invalid byte', () => {
    expect(decodeBodyText(createResponse({ body: Uint8Array.of(0x61, 0xc3) }))).toBe('a\ufffd');
  });
});

describe('describeBinaryBody', () => {
  it.each(['image/svg+xml', 'audio/mpeg', 'Video/mp4', 'multipart/x-mixed-replace; boundary=a'])(
    'treats %s as binary',
    (contentType) => {
      const response = createResponse({ headers: { 'Content-Type': contentType }, body: 'abc' });

      expect(describeBinaryBody(response)).toEqual({ byteCount: 3 });
    },
  );

  it.each([
    { name: 'text labelled as an octet stream', type: 'application/octet-stream', body: 'OK' },
    { name: 'an empty image', type: 'image/png', body: '' },
  ])('returns undefined for $name', ({ type, body }) => {
    const response = createResponse({ headers: { 'Content-Type': type }, body });

    expect(describeBinaryBody(response)).toBeUndefined();
  });

  it.each([
    { name: 'a Content-Length', headers: { 'Content-Length': '9000' }, byteCount: 9000 },
    { name: 'no Content-Length', headers: {}, byteCount: null },
    {
      name: 'a compressed length',
      headers: { 'Content-Length': '90', 'Content-Encoding': 'gzip' },
      byteCount: null,
    },
  ])('returns $byteCount for a truncated body with $name', ({ headers, byteCount }) => {
    const response = createResponse({ headers, body: '\0', hasMoreBody: true });

    expect(describeBinaryBody(response)).toEqual({ byteCount });
  });
});

describe('the stored preview', () => {
  it('is empty for a body with a NUL byte', async () => {
    const { result } = await sendWithOutcomes({}, createResponse({ body: 'a\0' }));

    expect(result).toMatchObject({ bodyPreview: '', binaryBody: { byteCount: 2 } });
  });

  it('is marked as truncated if more text follows', async () => {
    const { result } = await sendWithOutcomes({}, createResponse({ body: 'a', hasMoreBody: true }));

    expect(result).toMatchObject({ bodyPreview: 'a', isPreviewTruncated: true });
  });
});
