import { expandMonthRange } from '../utils/months';
import beddingFlowers from './data/beddingFlowers.json';
import biennials from './data/biennials.json';
import brassicas from './data/brassicas.json';
import fruiting from './data/fruiting.json';
import greenManures from './data/greenManures.json';
import hardyAnnuals from './data/hardyAnnuals.json';
import kitchenHerbs from './data/kitchenHerbs.json';
import leaves from './data/leaves.json';
import legumes from './data/legumes.json';
import medicinalHerbs from './data/medicinalHerbs.json';
import onions from './data/onions.json';
import perennials from './data/perennials.json';
import roots from './data/roots.json';
import specialityHardyAnnuals from './data/specialityHardyAnnuals.json';
import specialityHerbs from './data/specialityHerbs.json';
import specialityLeaves from './data/specialityLeaves.json';
import specialityPerennials from './data/specialityPerennials.json';
import specialityTenderAnnuals from './data/specialityTenderAnnuals.json';
import stems from './data/stems.json';
import teaAndSpiceHerbs from './data/teaAndSpiceHerbs.json';
import tenderAnnuals from './data/tenderAnnuals.json';

const GROUPS = [
  roots,
  onions,
  stems,
  brassicas,
  leaves,
  legumes,
  fruiting,
  kitchenHerbs,
  teaAndSpiceHerbs,
  hardyAnnuals,
  tenderAnnuals,
  beddingFlowers,
  biennials,
  perennials,
  greenManures,
  medicinalHerbs,
  specialityHardyAnnuals,
  specialityHerbs,
  specialityLeaves,
  specialityPerennials,
  specialityTenderAnnuals,
];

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
