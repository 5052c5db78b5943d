/** Milliseconds since the Unix epoch: how every time is stored and passed. */
export type Millis = number;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const UAE_OFFSET = 4 * HOUR;

/** Numbers the calendar days of the UAE, which keeps UTC+4 all year. */
export const uaeDay = (time: Millis): number =>
  Math.floor((time + UAE_OFFSET) / DAY);

export const startOfUaeDay = (day: number): Millis => day * DAY - UAE_OFFSET;

export const uaeYear = (time: Millis): number =>
  new Date(time + UAE_OFFSET).getUTCFullYear();

/** Days until `end`, with a part of a day counted as one. */
export const daysLeft = (end: Millis, now: Millis): number =>
  Math.max(0, Math.ceil((end - now) / DAY));
