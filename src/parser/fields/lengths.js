import { pickBest } from '../ranking';
import { containsTag, hasTag } from '../text/terms';
import { isLength, listLengthRoles, MAX_COVER_MM } from './lengthRoles';

const PLAUSIBLE_RANGE_MM = {
  depthMm: [1, 100],
  plantSpacingMm: [5, 4000],
  rowSpacingMm: [40, 4000],
};
const MIN_IMPLIED_ROW_SPACING_MM = 150;

// The final distance between plants outranks the distance between seeds.
const PLANT_SPACING_RANKS = {
  seed: 0,
  unspecified: 1,
  plant: 2,
  final: 3,
};

// A bare "30 cm apart" continues the subject of the sentence: "in drills 1 cm deep
// and 30 cm apart".
const continuesRows = ({ value, clause, earlierItems }) => {
  const rowIndex = earlierItems.findLastIndex(item => item.tags.row);
  const sinceRow = earlierItems.slice(rowIndex + 1);
  return (
    rowIndex >= 0 &&
    value.lengthMm >= MIN_IMPLIED_ROW_SPACING_MM &&
    !containsTag(
      [...sinceRow, ...clause],
      ['thin', 'transplant', 'plant', 'noun'],
    ) &&
    sinceRow.every(
      item =>
        item.unit !== 'seed' &&
        (!isLength(item) || item.lengthMm <= MAX_COVER_MM),
    )
  );
};

const rankPlantSpacing = ({ value, role, clause, earlierItems }) => {
  const step = [...earlierItems, ...clause].findLast(item =>
    hasTag(item, ['thin', 'transplant', 'sow']),
  );
  if (step && !step.tags.sow) {
    // Plants that are thinned or moved more than once end at the widest spacing.
    return PLANT_SPACING_RANKS.final + value.lengthMm;
  }
  if (role === 'plantSpacing') {
    return PLANT_SPACING_RANKS.plant;
  }
  return PLANT_SPACING_RANKS[
    step || role === 'seedSpacing' ? 'seed' : 'unspecified'
  ];
};

const createCandidate = (field, lengthMm, rank) => ({ field, lengthMm, rank });

const listCrossCandidates = length => {
  const lengthsMm = [length.value.lengthMm, length.value.crossLengthMm];
  return length.role === 'size' ||
    containsTag(length.clause, ['container', 'size', 'coverage'])
    ? []
    : [
        createCandidate('rowSpacingMm', Math.max(...lengthsMm), 1),
        createCandidate(
          'plantSpacingMm',
          Math.min(...lengthsMm),
          rankPlantSpacing({ ...length, role: 'plantSpacing' }),
        ),
      ];
};

const listCandidates = length => {
  const { value, role, clause } = length;
  if (value.crossLengthMm) {
    return listCrossCandidates(length);
  }
  // Seedlings that are pricked out into trays will move again.
  const isTemporary =
    containsTag(clause, ['transplant']) && containsTag(clause, ['container']);
  if (!role || role === 'size' || isTemporary) {
    return [];
  }
  // No rows are this close together, so "in 1 cm drills" gives their depth.
  const isDrillDepth =
    role === 'row' && value.lengthMm < PLAUSIBLE_RANGE_MM.rowSpacingMm[0];
  if (role === 'depth' || role === 'cover' || isDrillDepth) {
    const isOfSeedling =
      containsTag(clause, ['transplant']) && !containsTag(clause, ['sow']);
    return isOfSeedling
      ? []
      : [createCandidate('depthMm', value.lengthMm, role === 'depth' ? 1 : 0)];
  }
  const plantSpacing = createCandidate(
    'plantSpacingMm',
    value.lengthMm,
    rankPlantSpacing(length),
  );
  if (containsTag(clause, ['eachWay'])) {
    return [plantSpacing, createCandidate('rowSpacingMm', value.lengthMm, 0)];
  }
  const isRowSpacing =
    role === 'row' ||
    role === 'rowSpacing' ||
    (role === 'spacing' && continuesRows(length));
  return isRowSpacing
    ? [
        createCandidate(
          'rowSpacingMm',
          value.lengthMm,
          role === 'rowSpacing' ? 2 : 1,
        ),
      ]
    : [plantSpacing];
};

const isPlausible = ({ field, lengthMm }) =>
  lengthMm >= PLAUSIBLE_RANGE_MM[field][0] &&
  lengthMm <= PLAUSIBLE_RANGE_MM[field][1];

/** Extracts `depthMm`, `plantSpacingMm` and `rowSpacingMm`. */
export const extractLengths = sentences => {
  const candidates = sentences
    .flatMap(listLengthRoles)
    .flatMap(listCandidates)
    .filter(isPlausible);
  return Object.fromEntries(
    Object.keys(PLAUSIBLE_RANGE_MM).map(field => [
      field,
      pickBest(candidates.filter(candidate => candidate.field === field))
        ?.lengthMm ?? null,
    ]),
  );
};
