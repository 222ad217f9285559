import { listValues, pickBest } from '../sentences';
import { containsTag, hasTag } from '../text/terms';

const PLAUSIBLE_RANGE_MM = {
  depthMm: [1, 150],
  plantSpacingMm: [5, 5000],
  rowSpacingMm: [40, 5000],
};
const MAX_COVER_MM = 50;
const MIN_IMPLIED_ROW_SPACING_MM = 150;
const MAX_SUFFIX_DISTANCE = 4;

// From the most specific keyword to the least.
const ROLE_TAGS = [
  'rowSpacing',
  'plantSpacing',
  'seedSpacing',
  'depth',
  'size',
  'spacing',
];
const PREFIX_TAGS = [...ROLE_TAGS, 'row', 'thin', 'cover'];

const getRole = (item, tags = ROLE_TAGS) =>
  item && tags.find(tag => item.tags[tag]);

const isLength = item => item?.kind === 'length';

// The items on either side of a length, up to the neighbouring lengths.
const getSurroundings = ({ clause, index }) => {
  const before = clause.slice(0, index);
  const after = clause.slice(index + 1);
  const nextIndex = after.findIndex(isLength);
  const previousIndex = before.findLastIndex(isLength);
  const prefix = before.slice(previousIndex + 1);
  return {
    // The "deep" of "1 cm deep, rows 30 cm" belongs to the first length.
    prefix:
      previousIndex >= 0 && prefix[0]?.tags.postfix ? prefix.slice(1) : prefix,
    suffix: nextIndex < 0 ? after : after.slice(0, nextIndex),
    hasNextLength: nextIndex >= 0,
  };
};

const findSuffixRole = ({ prefix, suffix, hasNextLength }) => {
  const roleIndex = suffix
    .slice(0, MAX_SUFFIX_DISTANCE)
    .findIndex(item => getRole(item) || item.isValue);
  const item = suffix[roleIndex];
  if (!item || item.isValue || (item.tags.noun && roleIndex > 0)) {
    return null;
  }
  const labelsNextValue =
    !item.tags.postfix &&
    (suffix[roleIndex + 1]?.text === ':' ||
      (hasNextLength && containsTag(prefix, PREFIX_TAGS)));
  if (labelsNextValue) {
    return null;
  }
  // "25 cm apart between the rows"
  const refinement =
    !hasNextLength &&
    item.tags.spacing &&
    suffix
      .slice(roleIndex + 1, roleIndex + 3)
      .find(other => hasTag(other, ['rowSpacing', 'plantSpacing']));
  return getRole(refinement || item);
};

const findPrefixRole = prefix => {
  const keywords = prefix.filter(item => hasTag(item, PREFIX_TAGS));
  const role = getRole(keywords.at(-1), PREFIX_TAGS);
  // "row ... spacing" and "spacing ... rows" both mean the row spacing.
  const subject =
    role === 'spacing' &&
    keywords.findLast(item =>
      hasTag(item, ['row', 'rowSpacing', 'plantSpacing', 'thin']),
    );
  return subject &&
    !containsTag(prefix.slice(prefix.indexOf(subject)), ['noun'])
    ? getRole(subject, PREFIX_TAGS)
    : role;
};

const isContainerSize = ({ prefix, suffix }) =>
  suffix[0]?.tags.container ||
  (containsTag(prefix.slice(-2), ['container']) && !getRole(suffix[0]));

const findRole = mention => {
  const { value, clause } = mention;
  const surroundings = getSurroundings(mention);
  const { prefix, suffix } = surroundings;
  const suffixRole = findSuffixRole(surroundings);
  const prefixRole = findPrefixRole(prefix);
  const isShallow = value.lengthMm <= MAX_COVER_MM;
  if (isContainerSize(surroundings)) {
    return null;
  }
  const isCover =
    containsTag(clause, ['cover']) || containsTag(suffix.slice(0, 3), ['soil']);
  if (
    isShallow &&
    isCover &&
    !containsTag(
      [...prefix, ...suffix],
      ['spacing', 'rowSpacing', 'plantSpacing', 'thin'],
    )
  ) {
    return 'depth';
  }
  if (suffixRole && suffixRole !== 'spacing') {
    return suffixRole;
  }
  if (suffixRole) {
    return ['row', 'rowSpacing', 'plantSpacing', 'seedSpacing'].includes(
      prefixRole,
    )
      ? prefixRole
      : 'spacing';
  }
  // "thin when 5 cm" gives a height.
  const conditionIndex = prefix.findLastIndex(item => item.tags.condition);
  if (
    conditionIndex >= 0 &&
    !containsTag(prefix.slice(conditionIndex), [
      'thin',
      'transplant',
      'spacing',
    ])
  ) {
    return null;
  }
  if (suffix[0]?.tags.row || containsTag(suffix.slice(0, 2), ['eachWay'])) {
    return suffix[0].tags.row ? 'row' : 'spacing';
  }
  if (prefixRole) {
    return prefixRole;
  }
  if (
    containsTag(clause, ['thin', 'transplant', 'plant']) &&
    !containsTag(clause, ['harvest'])
  ) {
    return isShallow && !containsTag(clause, ['thin']) ? null : 'spacing';
  }
  return isShallow && containsTag(prefix, ['sow']) ? 'depth' : null;
};

// A bare "30 cm apart" continues the subject of the sentence: "in drills 1 cm deep
// and 30 cm apart".
const continuesRows = ({ value, clause, sentence }) => {
  const earlierItems = sentence.items.slice(0, sentence.items.indexOf(value));
  const rowIndex = earlierItems.findLastIndex(item => item.tags.row);
  const sinceRow = earlierItems.slice(rowIndex + 1);
  return (
    rowIndex >= 0 &&
    value.lengthMm >= MIN_IMPLIED_ROW_SPACING_MM &&
    !containsTag(sinceRow, ['thin', 'transplant', 'plant', 'noun', 'every']) &&
    !containsTag(clause, ['thin', 'transplant']) &&
    sinceRow.every(item => !isLength(item) || item.lengthMm <= MAX_COVER_MM)
  );
};

// The final distance between plants outranks the distance between seeds.
const rankPlantSpacing = ({ value, clause, sentence }, role) => {
  const earlierItems = sentence.items.slice(0, sentence.items.indexOf(value));
  const step = [...earlierItems, ...clause].findLast(item =>
    hasTag(item, ['thin', 'transplant', 'sow']),
  );
  if (step?.tags.thin || role === 'thin') {
    return 3;
  }
  if (step?.tags.transplant || role === 'plantSpacing') {
    return step?.tags.transplant ? 3.5 : 2;
  }
  return step || role === 'seedSpacing' ? 0 : 1;
};

const listCandidates = mention => {
  const { value, clause, index } = mention;
  const role = findRole(mention);
  const toCandidate = (field, lengthMm, rank) => ({ field, lengthMm, rank });
  if (value.crossLengthMm) {
    const lengthsMm = [value.lengthMm, value.crossLengthMm];
    return role === 'size' || containsTag(clause, ['container', 'size'])
      ? []
      : [
          toCandidate('rowSpacingMm', Math.max(...lengthsMm), 1),
          toCandidate(
            'plantSpacingMm',
            Math.min(...lengthsMm),
            rankPlantSpacing(mention, 'plantSpacing'),
          ),
        ];
  }
  if (role === 'depth' || role === 'cover') {
    const isOfSeedling =
      containsTag(clause, ['transplant']) && !containsTag(clause, ['sow']);
    return isOfSeedling
      ? []
      : [toCandidate('depthMm', value.lengthMm, role === 'depth' ? 1 : 0)];
  }
  if (
    role === 'row' ||
    role === 'rowSpacing' ||
    (role === 'spacing' && continuesRows(mention))
  ) {
    return [
      toCandidate(
        'rowSpacingMm',
        value.lengthMm,
        role === 'rowSpacing' ? 2 : 1,
      ),
    ];
  }
  if (!role || role === 'size') {
    return [];
  }
  const plantSpacing = toCandidate(
    'plantSpacingMm',
    value.lengthMm,
    rankPlantSpacing(mention, role),
  );
  return containsTag(clause.slice(Math.max(index - 3, 0), index + 4), [
    'eachWay',
  ])
    ? [plantSpacing, toCandidate('rowSpacingMm', value.lengthMm, 0)]
    : [plantSpacing];
};

/** Extracts `depthMm`, `plantSpacingMm` and `rowSpacingMm`. */
export const extractLengths = sentences => {
  const candidates = listValues(sentences, 'length').flatMap(listCandidates);
  return Object.fromEntries(
    Object.entries(PLAUSIBLE_RANGE_MM).map(([field, [minMm, maxMm]]) => [
      field,
      pickBest(
        candidates.filter(
          candidate =>
            candidate.field === field &&
            candidate.lengthMm >= minMm &&
            candidate.lengthMm <= maxMm,
        ),
      )?.lengthMm ?? null,
    ]),
  );
};
