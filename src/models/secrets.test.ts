import { maskUrlSecrets } from './secrets';

it.each([
  { url: 'http://admin:p@ss@h/a', expectedUrl: 'http://admin:••••@h/a' },
  {
    url: 'http://h/cm?user=admin&password=hunter2&cmnd=On',
    expectedUrl: 'http://h/cm?user=admin&password=••••&cmnd=On',
  },
  { url: 'http://h:80/a?to=a@b', expectedUrl: 'http://h:80/a?to=a@b' },
])('masks $url as $expectedUrl', ({ url, expectedUrl }) => {
  expect(maskUrlSecrets(url)).toBe(expectedUrl);
});
