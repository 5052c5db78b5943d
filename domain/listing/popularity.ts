import { type Millis, startOfUaeDay, uaeDay } from '../time';

const POPULAR_DAYS = 30;
const POINTS = { views: 1, saves: 5 };

/** A listing's running totals, kept apart so that a view doesn't rewrite its card. */
export interface Interest {
  id: string;
  views: number;
  saves: number;
  /** Points by `uaeDay`. */
  buckets: Record<number, number>;
  /** When the listing's copy of these figures next needs refreshing. */
  dueAt: Millis | null;
}

export const noInterest = (id: string): Interest => ({
  id,
  views: 0,
  saves: 0,
  buckets: {},
  dueAt: null,
});

export const withInterest = (
  interest: Interest,
  event: { kind: keyof typeof POINTS; change: 1 | -1; day: number },
  now: Millis,
): Interest => ({
  ...interest,
  [event.kind]: Math.max(0, interest[event.kind] + event.change),
  buckets: {
    ...interest.buckets,
    [event.day]: Math.max(
      0,
      (interest.buckets[event.day] ?? 0) + POINTS[event.kind] * event.change,
    ),
  },
  dueAt: Math.min(interest.dueAt ?? now, now),
});

/** Drops the buckets that have aged out, and sums the rest. */
export const tallied = (
  interest: Interest,
  now: Millis,
): { interest: Interest; popularity: number } => {
  const today = uaeDay(now);
  const recent = Object.entries(interest.buckets).filter(
    ([day]) => Number(day) > today - POPULAR_DAYS,
  );
  const oldest = Math.min(...recent.map(([day]) => Number(day)));
  return {
    interest: {
      ...interest,
      buckets: Object.fromEntries(recent),
      dueAt: recent.length > 0 ? startOfUaeDay(oldest + POPULAR_DAYS) : null,
    },
    popularity: recent.reduce((sum, [, points]) => sum + points, 0),
  };
};
