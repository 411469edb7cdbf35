import { formatAge, formatExactTime } from './formatDate';
import { createI18n } from './i18n';

const now = new Date(2027, 0, 10, 18, 42, 7);

it.each([
  { minutes: -5, expectedText: 'now' },
  { minutes: 0.9, expectedText: 'now' },
  { minutes: 59, expectedText: '59m' },
  { minutes: 60, expectedText: '1h' },
  { minutes: 3 * 24 * 60, expectedText: '3d' },
])('formats an age of $minutes minutes as $expectedText', ({ minutes, expectedText }) => {
  const timestamp = new Date(now.getTime() - minutes * 60_000).toISOString();

  expect(formatAge(createI18n('en').t, timestamp, now)).toBe(expectedText);
});

it.each([
  { day: 10, language: 'en', uses24HourClock: true, expectedText: 'Today, 18:42:07' },
  { day: 10, language: 'en', uses24HourClock: false, expectedText: 'Today, 6:42:07 PM' },
  { day: 3, language: 'de', uses24HourClock: true, expectedText: '3. Januar 2027, 18:42:07' },
] as const)(
  'formats an exact time as $expectedText',
  ({ day, language, uses24HourClock, expectedText }) => {
    const timestamp = new Date(2027, 0, day, 18, 42, 7).toISOString();
    const dateFormat = { t: createI18n(language).t, language, uses24HourClock };

    expect(formatExactTime(timestamp, now, dateFormat)).toBe(expectedText);
  },
);
