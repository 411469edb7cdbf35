import { findUrlError, getUrlHost, parseHttpUrl } from './httpUrl';

describe('findUrlError', () => {
  it.each([
    'http://192.168.1.20/on',
    'HTTPS://home.example:8123/api',
    'http://[::1]:8080/',
    'http://admin:p@ss@10.0.0.1/',
    'http://plug.example/cm?cmnd=Power Toggle',
    'http://küche.example/',
  ])('accepts %s', (url) => {
    expect(findUrlError(url)).toBeNull();
  });

  it.each([
    { url: 'lamp.example/on', expectedError: 'url_missing_scheme' },
    { url: 'lamp.example:8080/on', expectedError: 'url_missing_scheme' },
    { url: 'ftp://x', expectedError: 'url_unsupported_scheme' },
    { url: 'http://', expectedError: 'url_invalid' },
    { url: 'http:/x', expectedError: 'url_invalid' },
    { url: 'http:///x', expectedError: 'url_invalid' },
    { url: 'http://a b/', expectedError: 'url_invalid' },
    { url: 'http://a\\@b/', expectedError: 'url_invalid' },
    { url: 'http://a/\nb', expectedError: 'url_invalid' },
    { url: 'http://a:99999/', expectedError: 'url_invalid' },
    { url: 'http://192.168.001.020/', expectedError: 'url_ambiguous_address' },
    { url: 'http://192.168.1/', expectedError: 'url_ambiguous_address' },
  ])('returns $expectedError for $url', ({ url, expectedError }) => {
    expect(findUrlError(url)).toBe(expectedError);
  });
});

it('percent-encodes spaces and non-ASCII characters as UTF-8', () => {
  expect(parseHttpUrl('http://h/ü?q=a 💡')?.href).toBe('http://h/%C3%BC?q=a%20%F0%9F%92%A1');
});

it('does not read an address in the query as the host', () => {
  expect(getUrlHost('http://h/send?to=a@b.com')).toBe('h');
});
