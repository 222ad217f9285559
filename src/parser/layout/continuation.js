import { containsTag, hasTag } from '../text/terms';
import { isCapitalized, isUpperCase } from '../text/tokenize';
import { isQuantityUnit, isValueTerm, TOPIC_TAGS } from './roles';

const BULLET = /^([•·*+>■●-]|\d[.)]) /;
const OPEN_END = /[,:;(/&-]$/;
const CLOSED_END = /[.!?]$/;
const YEAR = /20[2-9]\d$/;
const MIN_PROSE_TERM_COUNT = 4;
const MAX_LABEL_TERM_COUNT = 6;
const MAX_LABELLED_TERM_COUNT = 8;

// Words that cannot end a sentence, and words that cannot start one.
export const LEADING_TAGS = [
  'rangeTo',
  'and',
  'or',
  'between',
  'from',
  'before',
  'after',
  'timePreposition',
  'article',
  'periodPart',
  'approximately',
  'every',
  'lastFrost',
  'firstFrost',
];
const TRAILING_TAGS = [
  'rangeTo',
  'and',
  'or',
  'before',
  'after',
  'frost',
  'eachWay',
  'postfix',
];
const SENTENCE_START_TAGS = [
  ...LEADING_TAGS,
  'number',
  'common',
  'sow',
  'plant',
  'thin',
  'transplant',
];
const DATE_LABEL_TAGS = ['bestBefore', 'packedFor', 'packed'];

const startsWithLabel = ({ terms }) => {
  const endIndex = terms
    .slice(0, MAX_LABEL_TERM_COUNT)
    .findIndex(term => isValueTerm(term) || '.,:'.includes(term.text));
  return (
    terms[endIndex]?.text === ':' ||
    (endIndex > 0 &&
      isValueTerm(terms[endIndex]) &&
      hasTag(terms[0], TOPIC_TAGS) &&
      !terms[0].tags.postfix)
  );
};

const endsWithValue = ({ terms }) =>
  isValueTerm(terms.at(-1)) ||
  Boolean(terms.at(-1).tags.unit && terms.at(-2)?.kind === 'number');

/** Tells whether a line ends in a mark or word that no sentence ends in. */
export const isUnfinished = line =>
  OPEN_END.test(line.text) ||
  (hasTag(line.terms.at(-1), LEADING_TAGS) && !endsWithValue(line));

export const isLabelAndValue = (previous, line) =>
  previous.role === 'label' && line.role === 'value';

// Without a frame, a line is as wide as its number of characters.
export const getRight = line => line.box?.right ?? line.text.length;

// The first word of `line` would not have fitted at the end of `previous`.
const isFullLine = (previous, line, rightMargin) => {
  const isLabelled =
    previous.text.includes(':') &&
    previous.terms.length <= MAX_LABELLED_TERM_COUNT;
  const characterWidth = line.box
    ? (line.box.right - line.box.left) / line.text.length
    : 1;
  const wordLength = line.text.split(' ')[0].length + 2;
  return (
    !isLabelled &&
    getRight(previous) + wordLength * characterWidth > rightMargin
  );
};

// German nouns and text in capitals start with a capital in mid-sentence.
const continuesProse = (previous, line, rightMargin) => {
  const [first] = line.terms;
  const lead = line.terms.slice(0, 3);
  const isLong = previous.terms.length >= MIN_PROSE_TERM_COUNT;
  const isAllCapitals = isUpperCase(line.text);
  if (first.kind === 'word' && !isCapitalized(first.raw)) {
    return true;
  }
  if (isAllCapitals && hasTag(first, TRAILING_TAGS)) {
    return !startsWithLabel(line) && (isLong || previous.role !== 'value');
  }
  const startsSentence =
    !isAllCapitals &&
    hasTag(first, SENTENCE_START_TAGS) &&
    (!first.tags.periodPart || endsWithValue(previous));
  if (startsSentence || previous.isLabelled || lead.some(isQuantityUnit)) {
    return false;
  }
  const isFullProse = isLong && isFullLine(previous, line, rightMargin);
  if (endsWithValue(previous)) {
    return isFullProse && line.role !== 'label' && !startsWithLabel(line);
  }
  return (
    (previous.terms.at(-1).tags.common && !startsWithLabel(line)) ||
    (isFullProse &&
      !lead.some(term => term.text === ':') &&
      (line.role !== 'label' || CLOSED_END.test(line.text))) ||
    (isLong &&
      line.role === 'value' &&
      !containsTag(lead, ['indoor', 'outdoor']))
  );
};

const continuesAfterDot = (previous, line) => {
  const [word, first] = [previous.terms.at(-2), line.terms[0]];
  return (
    Boolean(word && hasTag(word, ['abbreviation', 'month'])) &&
    (first.kind === 'number'
      ? !word.tags.month && !word.tags.unit
      : !isCapitalized(first.raw) || hasTag(first, TRAILING_TAGS))
  );
};

// "Days to harvest" after a number is a new label, and "cm deep" is not.
const isWrappedAmount = line =>
  !BULLET.test(line.text) &&
  !line.isLabelled &&
  !(
    line.role === 'label' &&
    line.terms[0].tags.unit === 'day' &&
    isCapitalized(line.text)
  );

// A table cell may list a second period on a line of its own, under the first.
export const isSecondPeriod = (previous, line) =>
  previous.isLabelled &&
  containsTag(previous.terms.slice(-2), ['month']) &&
  hasTag(line.terms[0], ['month', 'periodPart']) &&
  line.box?.left > previous.box?.left + previous.box?.height;

/** Tells whether `line` belongs to the same paragraph as the `previous` one. */
export const continuesLine = (previous, line, rightMargin) => {
  const [last, first] = [previous.terms.at(-1), line.terms[0]];
  if (
    last.kind === 'number' &&
    !YEAR.test(last.text) &&
    (first.tags.unit || first.tags.rangeTo) &&
    !startsWithLabel(line)
  ) {
    return isWrappedAmount(line);
  }
  if (
    line.isLabelled ||
    (BULLET.test(line.text) && !hasTag(last, LEADING_TAGS))
  ) {
    return false;
  }
  if (isLabelAndValue(previous, line) || isSecondPeriod(previous, line)) {
    return true;
  }
  if (CLOSED_END.test(previous.text)) {
    return continuesAfterDot(previous, line);
  }
  if (
    startsWithLabel(line) &&
    (endsWithValue(previous) || previous.role === 'label')
  ) {
    return false;
  }
  return (
    isUnfinished(previous) ||
    first.text === '(' ||
    (hasTag(last, DATE_LABEL_TAGS) && line.role === 'value') ||
    continuesProse(previous, line, rightMargin)
  );
};
