import { findCrop } from '../crops';
import { getYear } from './dates';

// Sellers date a packet about this long after packing it.
const TYPICAL_SHELF_LIFE_YEARS = 3;
const MIN_GOOD_RATE_PERCENT = 80;
const MIN_FAIR_RATE_PERCENT = 50;

/** The fields that describe one batch of seed, with their empty values. */
export const EMPTY_SEED_BATCH_FIELDS = {
  bestBefore: null,
  packedYear: null,
  germinationRatePercent: null,
  germinationTestDate: null,
};

/**
 * Returns why the seed may no longer sprout on `today`, or null:
 * `{reason: 'bestBefore'}` or, for a packet without that date,
 * `{reason: 'seedLife', seedLifeYears}`. `packedYear` counts from its last day.
 */
export const getViabilityWarning = (packet, today) => {
  if (packet.bestBefore !== null) {
    return packet.bestBefore < today ? { reason: 'bestBefore' } : null;
  }
  if (packet.packedYear === null) {
    return null;
  }
  const seedLifeYears = findCrop(packet.name)?.seedLifeYears;
  return seedLifeYears && packet.packedYear + seedLifeYears < getYear(today)
    ? { reason: 'seedLife', seedLifeYears }
    : null;
};

/** Returns `packedYear`, else an estimate from `bestBefore`, else null. */
export const estimatePackedYear = ({ packedYear, bestBefore }) =>
  packedYear ?? (bestBefore && getYear(bestBefore) - TYPICAL_SHELF_LIFE_YEARS);

export const getGerminationRatePercent = ({ sproutedCount, testedCount }) =>
  Math.round((sproutedCount / testedCount) * 100);

/** Returns 'good', 'fair' or 'poor'. */
export const gradeGerminationRate = ratePercent => {
  if (ratePercent >= MIN_GOOD_RATE_PERCENT) {
    return 'good';
  }
  return ratePercent >= MIN_FAIR_RATE_PERCENT ? 'fair' : 'poor';
};
