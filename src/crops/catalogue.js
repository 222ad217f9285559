import { expandMonthRange } from '../utils/months';
import roots from './data/roots.json';

const GROUPS = [roots];

const splitList = list => list?.split(', ') ?? [];

// "3-5, 9" gives [3, 4, 5, 9].
const parseMonthRanges = ranges =>
  splitList(ranges).flatMap(range => {
    const [startMonth, endMonth = startMonth] = range.split('-').map(Number);
    return expandMonthRange(startMonth, endMonth);
  });

const createCrop = (entry, type) => ({
  id: entry.id,
  type,
  latinName: entry.latinName,
  names: {
    en: splitList(entry.en),
    nl: splitList(entry.nl),
    de: splitList(entry.de),
    fr: splitList(entry.fr),
  },
  illustration: entry.illustration ?? null,
  seedLifeYears: entry.seedLifeYears ?? null,
  typicalWindow:
    entry.sowIndoors || entry.sowOutdoors
      ? {
          sowIndoorMonths: parseMonthRanges(entry.sowIndoors),
          sowOutdoorMonths: parseMonthRanges(entry.sowOutdoors),
        }
      : null,
});

export const CROPS = GROUPS.flatMap(({ type, crops }) =>
  crops.map(entry => createCrop(entry, type)),
);
