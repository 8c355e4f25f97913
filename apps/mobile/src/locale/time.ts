import { DateTime, Duration } from 'luxon';
import type { Translator } from './translator';

/** All times are milliseconds since the epoch, shown in the device's zone. */
export interface TimeFormats {
  /** "just now", "3 min ago", "2 days ago". A time ahead of `now` is "just now". */
  formatAge: (at: number, now: number, precision?: 'minutes' | 'seconds') => string;
  /** "23:00" or "11:00 PM". */
  formatClock: (at: number) => string;
  /** "Today", "Yesterday", "Tomorrow", "Mon, 4 Jan". */
  formatDay: (at: number, now: number) => string;
  /** "Tomorrow at 23:00". */
  formatDayAndClock: (at: number, now: number) => string;
  /** A wait in words, rounded up: "40 s", "5 min", "2 h 10 min", "7 days". */
  formatSpan: (milliseconds: number) => string;
}

const JUST_NOW_SECONDS = 5;

/** A running timer: "0:07", "12:30", "1:02:03". Never negative. */
export function formatTimer(milliseconds: number): string {
  const duration = Duration.fromMillis(Math.max(0, milliseconds), { locale: 'en-US' });
  return duration.toFormat(duration.as('hours') >= 1 ? 'h:mm:ss' : 'm:ss');
}

export function createTimeFormats({ t, region }: Translator): TimeFormats {
  const local = (at: number): DateTime => DateTime.fromMillis(at, { locale: region });

  function formatAge(at: number, now: number, precision = 'minutes'): string {
    const age = Duration.fromMillis(Math.max(0, now - at)).shiftTo('days', 'hours', 'minutes', 'seconds');
    if (age.days > 0) return t('{{count}} days ago', { count: age.days, one: '{{count}} day ago' });
    if (age.hours > 0) return t('{{count}} h ago', { count: age.hours });
    if (age.minutes > 0) return t('{{count}} min ago', { count: age.minutes });
    if (precision === 'minutes' || age.seconds < JUST_NOW_SECONDS) return t('just now');
    return t('{{count}} s ago', { count: Math.floor(age.seconds) });
  }

  function formatClock(at: number): string {
    return local(at).toLocaleString(DateTime.TIME_SIMPLE);
  }

  function formatDay(at: number, now: number): string {
    const day = local(at);
    const today = local(now);
    if (day.hasSame(today, 'day')) return t('Today');
    if (day.hasSame(today.minus({ days: 1 }), 'day')) return t('Yesterday');
    if (day.hasSame(today.plus({ days: 1 }), 'day')) return t('Tomorrow');
    if (day.year !== today.year) return day.toLocaleString(DateTime.DATE_MED);
    return day.toLocaleString({ weekday: 'short', day: 'numeric', month: 'short' });
  }

  function formatDayAndClock(at: number, now: number): string {
    return t('{{day}} at {{time}}', { day: formatDay(at, now), time: formatClock(at) });
  }

  function formatSpan(milliseconds: number): string {
    const span = Duration.fromMillis(Math.max(0, milliseconds));
    if (span.as('seconds') <= 59) return t('{{count}} s', { count: Math.ceil(span.as('seconds')) });
    if (span.as('days') >= 2) {
      return t('{{count}} days', { count: Math.ceil(span.as('days')), one: '{{count}} day' });
    }
    const { hours, minutes } = Duration.fromObject({ minutes: Math.ceil(span.as('minutes')) }).shiftTo(
      'hours',
      'minutes',
    );
    if (hours === 0) return t('{{count}} min', { count: minutes });
    return minutes === 0 ? t('{{count}} h', { count: hours }) : t('{{hours}} h {{minutes}} min', { hours, minutes });
  }

  return { formatAge, formatClock, formatDay, formatDayAndClock, formatSpan };
}
