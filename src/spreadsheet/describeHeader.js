import { readMonths } from '../parser/readers';
import {
  findConcept,
  HEADER_TERMS,
  normalizeWords,
  UNIT_TERMS,
} from './vocabulary';

// A longer cell is a sentence, whatever words it contains.
const MAX_HEADER_LENGTH = 70;

// Unit symbols that are also words count only in brackets or at the end.
const SHORT_UNIT_PATTERN = /(?:[([]\s*|[ _])(in|m|f|c)\.?\s*[)\]]?[\s:*]*$/i;
const SHORT_UNITS = { in: 'in', m: 'm', f: 'F', c: 'C' };

const findUnit = (header, words) =>
  findConcept(UNIT_TERMS, words) ??
  SHORT_UNITS[SHORT_UNIT_PATTERN.exec(header)?.[1].toLowerCase()] ??
  (/["″”]\s*\)?$/.test(header) ? 'in' : null);

const createMatcher = (words, bareWords) => ({
  has: (...concepts) =>
    concepts.some(concept => HEADER_TERMS[concept].occursIn(words)),

  /** True when the header has the first concept and no word outside `concepts`. */
  hasOnly: (...concepts) =>
    HEADER_TERMS[concepts[0]].occursIn(bareWords) &&
    [...concepts, 'filler']
      .reduce((rest, key) => HEADER_TERMS[key].removeFrom(rest), bareWords)
      .trim() === '',
});

const findTemperatureFields = ({ has }) => {
  if (has('minimum', 'start') === has('maximum', 'end')) {
    return ['germTemperature'];
  }
  return [has('minimum', 'start') ? 'germTempMinC' : 'germTempMaxC'];
};

const findGerminationFields = ({ has }) => {
  if (has('rate')) {
    return ['germinationRatePercent'];
  }
  if (has('test')) {
    return has('date')
      ? ['germinationTestDate']
      : ['germinationRatePercent', 'germinationTestDate'];
  }
  if (has('days', 'weeks')) {
    return ['daysToGerminate'];
  }
  return has('date', 'sown')
    ? []
    : ['daysToGerminate', 'germinationRatePercent', 'germTemperature'];
};

const findMonthFields = ({ has }) => {
  if ((has('indoor') && has('outdoor')) || (has('sowing') && has('method'))) {
    return ['sowingMethod', 'sowingMonths'];
  }
  if (has('outdoor') && has('plantingOut') && has('sowing')) {
    return ['sowingMethod', 'sowOutdoorMonths'];
  }
  if (has('sown', 'plantingOut')) {
    return [];
  }
  if (has('indoor', 'outdoor')) {
    return [has('indoor') ? 'sowIndoorMonths' : 'sowOutdoorMonths'];
  }
  if (has('sowing', 'planting')) {
    return has('end') ? ['sowingMonths', 'bestBefore'] : ['sowingMonths'];
  }
  return has('days', 'weeks') ? [] : ['harvestMonths'];
};

// The first rule that applies gives the candidate fields; the cells choose
// among several. Specific rules come first: "sow by" is not a sowing window.
const RULES = [
  ({ has }) => has('unrelated') && [],
  ({ has }) => has('notes') && !has('quantity') && ['notes'],
  ({ has }) => has('bestBefore') && ['bestBefore'],
  ({ has }) => has('packed', 'year') && !has('sowing') && ['packedYear'],
  ({ has }) => has('depth') && ['depthMm'],
  ({ has }) =>
    has('spacing') && [
      has('row') && !has('inRow', 'pair') ? 'rowSpacingMm' : 'plantSpacingMm',
    ],
  (matcher, unit) =>
    (matcher.has('temperature') || unit === 'C' || unit === 'F') &&
    findTemperatureFields(matcher),
  matcher =>
    (matcher.has('germination') ||
      matcher.hasOnly('test', 'date', 'end') ||
      matcher.hasOnly('rate')) &&
    findGerminationFields(matcher),
  ({ has }) =>
    has('frost') &&
    has('weeks') &&
    !has('indoor', 'outdoor', 'plantingOut') && [
      'frostWindows',
      'sowIndoorMonths',
    ],
  ({ has }) => has('brand') && ['brand'],
  ({ has }) => has('description') && ['notes'],
  matcher =>
    matcher.has(
      'sowing',
      'planting',
      'indoor',
      'outdoor',
      'harvest',
      'flowering',
    ) && findMonthFields(matcher),
  ({ has, hasOnly }) => (has('usedUp') || hasOnly('usedUpAlone')) && ['usedUp'],
  ({ has }) => has('quantity') && ['quantityNote'],
  ({ has }) => has('stock') && ['status', 'quantityNote'],
  ({ has, hasOnly }) =>
    hasOnly('method') &&
    (has('storage') ? ['sowingMethod', 'storageLocation'] : ['sowingMethod']),
  ({ has }) => has('storage') && ['storageLocation'],
  ({ hasOnly }) => hasOnly('variety', 'name', 'kind', 'type') && ['variety'],
  ({ hasOnly }) => hasOnly('type', 'name') && ['type', 'name'],
  ({ hasOnly }) => hasOnly('kind', 'name') && ['type', 'name'],
  ({ hasOnly }, unit) => hasOnly('name') && [unit ? 'plantSpacingMm' : 'name'],
  ({ hasOnly }, unit) => unit && hasOnly('row') && ['rowSpacingMm'],
];

const findWindow = ({ has }) => {
  if (has('harvest', 'flowering')) {
    return 'harvest';
  }
  if (has('indoor')) {
    return 'indoor';
  }
  if (has('plantingOut')) {
    return 'plantingOut';
  }
  return has('outdoor') ? 'outdoor' : null;
};

/** Gives 3 for the words of "March", "Mar 2027" and "Sow Mar". */
export const findMonth = words => {
  const monthWords = words
    .split(' ')
    .filter(word => /^[a-z]{3,}$/.test(word) && readMonths(word).length === 1);
  return monthWords.length === 1 ? readMonths(monthWords[0])[0] : null;
};

/** Tells what a header says about its column; `fields` lists the candidates. */
export const describeHeader = text => {
  const header = text.length > MAX_HEADER_LENGTH ? '' : text;
  const words = normalizeWords(header);
  const unit = findUnit(header, words);
  const matcher = createMatcher(
    words,
    normalizeWords(header.replace(/[([].*[)\]]/, '')),
  );
  const { has, hasOnly } = matcher;
  const rule = RULES.find(getFields => getFields(matcher, unit));
  return {
    fields: rule?.(matcher, unit) ?? [],
    isKnown: rule !== undefined,
    unit: unit ?? (has('weeks') ? 'weeks' : null),
    month: findMonth(words),
    window: findWindow(matcher),
    isDuration: has('weeks', 'days'),
    isRangeEnd: (has('end') || /\bto$/.test(words)) && !has('start'),
    isRangeEndOnly: hasOnly('end') || hasOnly('to'),
    isSecondChoice:
      has('planting', 'year', 'description') && !has('sowing', 'packed'),
    isKind: has('kind'),
  };
};

const QUALIFIERS =
  'row minimum maximum start end to days weeks rate date'.split(' ');

/** True for a header such as "from" or "cm", which needs the header above it. */
export const isQualifier = header => {
  const words = normalizeWords(header);
  return (
    /^(in|m|f|c|plants?|planten|pflanzen?)$/.test(words) ||
    Object.values(UNIT_TERMS).some(terms => terms.matches(words)) ||
    QUALIFIERS.some(concept => HEADER_TERMS[concept].matches(words))
  );
};
