import type { Millis } from '../time';

export const BOOST_TIERS = ['free', 'featured', 'vip'] as const;

export type BoostTier = (typeof BOOST_TIERS)[number];

export interface BoostPackage {
  tier: BoostTier;
  priceAED: number;
  days: number;
  rankWeight: number;
}

/** A document in `boostPackages` overrides these, so a new project needs no setup. */
export const STANDARD_PACKAGES: Record<BoostTier, BoostPackage> = {
  free: { tier: 'free', priceAED: 0, days: 3, rankWeight: 1 },
  featured: { tier: 'featured', priceAED: 99, days: 14, rankWeight: 2 },
  vip: { tier: 'vip', priceAED: 249, days: 30, rankWeight: 3 },
};

export interface Boosted {
  boostTier: BoostTier | null;
  boostUntil: Millis | null;
}

/** A boost ends at `boostUntil`, whether or not the job that clears it has run. */
export const activeTier = (
  { boostTier, boostUntil }: Boosted,
  now: Millis,
): BoostTier | null =>
  boostUntil !== null && boostUntil > now ? boostTier : null;

export const runningBoostEnd = (item: Boosted, now: Millis): Millis | null =>
  activeTier(item, now) ? item.boostUntil : null;

export type PaidTier = Exclude<BoostTier, 'free'>;

/** The tier that earns a badge and a large card. */
export const paidTier = (item: Boosted, now: Millis): PaidTier | null => {
  const tier = activeTier(item, now);
  return tier === 'free' ? null : tier;
};
