import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import type { TFunction } from 'i18next';

import type { Language } from './i18n';

const DATE_LOCALES = { en: enUS, de };
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export interface DateFormat {
  t: TFunction;
  language: Language;
  uses24HourClock: boolean;
}

function formatPattern(timestamp: string, pattern: string, { language }: DateFormat): string {
  return format(timestamp, pattern, { locale: DATE_LOCALES[language] });
}

/** "3 January 2027" */
export function formatLongDate(timestamp: string, dateFormat: DateFormat): string {
  return formatPattern(timestamp, dateFormat.t('date.longPattern'), dateFormat);
}

/** "18:42" today, and "3 Jan, 18:42" on another day. */
export function formatShortTime(timestamp: string, now: Date, dateFormat: DateFormat): string {
  const time = formatPattern(
    timestamp,
    dateFormat.uses24HourClock ? 'HH:mm' : 'h:mm a',
    dateFormat,
  );
  if (isSameDay(timestamp, now)) {
    return time;
  }
  return `${formatPattern(timestamp, dateFormat.t('date.shortPattern'), dateFormat)}, ${time}`;
}

/** "Today, 18:42:07" today, and "3 January 2027, 18:42:07" on another day. */
export function formatExactTime(timestamp: string, now: Date, dateFormat: DateFormat): string {
  const day = isSameDay(timestamp, now)
    ? dateFormat.t('date.today')
    : formatLongDate(timestamp, dateFormat);
  const timePattern = dateFormat.uses24HourClock ? 'HH:mm:ss' : 'h:mm:ss a';
  return `${day}, ${formatPattern(timestamp, timePattern, dateFormat)}`;
}

/** "now", "2m", "5h" or "3d" */
export function formatAge(t: TFunction, timestamp: string, now: Date): string {
  const minutes = differenceInMinutes(now, timestamp);
  if (minutes < 1) {
    return t('age.now');
  }
  if (minutes < MINUTES_PER_HOUR) {
    return t('age.minutes', { value: minutes });
  }
  if (minutes < MINUTES_PER_DAY) {
    return t('age.hours', { value: Math.floor(minutes / MINUTES_PER_HOUR) });
  }
  return t('age.days', { value: Math.floor(minutes / MINUTES_PER_DAY) });
}
