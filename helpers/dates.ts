import {isSameYear} from 'date-fns/isSameYear';

// These follow the phone's locale. A cached Intl formatter would keep its time zone after a change.

export const formatLocalDate = (date: Date, now: Date): string =>
  date.toLocaleDateString(undefined, {
    weekday: 'long',
    month: 'long',
    day: 'numeric',
    year: isSameYear(date, now) ? undefined : 'numeric',
  });

export const formatLocalTime = (date: Date): string =>
  date.toLocaleTimeString(undefined, {hour: 'numeric', minute: '2-digit'});
