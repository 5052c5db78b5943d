import {
  checkAll,
  type CheckedForm,
  checkInteger,
  checkText,
} from '../input/checks';
import type { Millis } from '../time';

export const STARS = [1, 2, 3, 4, 5] as const;
export const REVIEW_LENGTH = { min: 1, max: 2000 };

export interface Review {
  id: string;
  sellerId: string;
  authorId: string;
  stars: number;
  text: string;
  createdAt: Millis;
}

export interface Rating {
  ratingAvg: number;
  ratingCount: number;
  /** How many reviews gave one star, two stars and so on. */
  ratingSpread: number[];
}

export const NO_RATING: Rating = {
  ratingAvg: 0,
  ratingCount: 0,
  ratingSpread: STARS.map(() => 0),
};

export const checkReview = (input: {
  stars: number | null;
  text: string;
}): CheckedForm<Pick<Review, 'stars' | 'text'>> =>
  checkAll({
    stars: checkInteger(input.stars, { min: 1, max: STARS.length }),
    text: checkText(input.text, REVIEW_LENGTH),
  });

/** A rating with one review added or taken away. */
export const adjustedRating = (
  rating: Rating,
  stars: number,
  change: 1 | -1,
): Rating => {
  const ratingSpread = rating.ratingSpread.map((count, index) =>
    index + 1 === stars ? count + change : count,
  );
  const ratingCount = ratingSpread.reduce((sum, count) => sum + count, 0);
  const total = ratingSpread.reduce(
    (sum, count, index) => sum + count * (index + 1),
    0,
  );
  return {
    ratingSpread,
    ratingCount,
    ratingAvg: ratingCount > 0 ? total / ratingCount : 0,
  };
};
