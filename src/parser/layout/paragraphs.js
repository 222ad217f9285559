import { containsTag, hasTag } from '../text/terms';
import { isCapitalized, isUpperCase, LETTER } from '../text/tokenize';
import { isQuantityUnit, isValueTerm, TOPIC_TAGS } from './roles';

const HYPHENATED_END = new RegExp(`[${LETTER}]-$`);
const BULLET = /^[•·*+>■●-] /;
const OPEN_END = /[,:;(/&-]$/;
const CLOSED_END = /[.!?]$/;
const MIN_PROSE_TERM_COUNT = 4;

// A line cannot end with one of these words.
const LEADING_TAGS = [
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
const DATE_LABEL_TAGS = ['bestBefore', 'packedFor', 'packed'];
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

const startsWithLabel = ({ terms }) => {
  const valueIndex = terms.findIndex(isValueTerm);
  const lead = terms.slice(0, valueIndex < 0 ? 4 : valueIndex);
  return (
    lead.some(term => term.text === ':') ||
    (valueIndex > 0 &&
      lead.length <= 3 &&
      hasTag(lead[0], TOPIC_TAGS) &&
      !lead[0].tags.postfix)
  );
};

const endsWithValue = ({ terms }) =>
  isValueTerm(terms.at(-1)) ||
  Boolean(terms.at(-1).tags.unit && terms.at(-2)?.kind === 'number');

const isFunctionWord = term => hasTag(term, [...LEADING_TAGS, 'common']);

// German nouns and text in capitals start with a capital in mid-sentence.
const continuesProse = (previous, line) => {
  const [first] = line.terms;
  if (first.kind === 'word' && !isCapitalized(first.raw)) {
    return true;
  }
  if (isUpperCase(line.text)) {
    if (hasTag(first, TRAILING_TAGS)) {
      return !startsWithLabel(line);
    }
  } else if (isFunctionWord(first)) {
    return false;
  }
  if (previous.isLabelled || endsWithValue(previous)) {
    return false;
  }
  const lead = line.terms.slice(0, 3);
  if (previous.terms.at(-1).tags.common) {
    return !startsWithLabel(line);
  }
  return (
    previous.terms.length >= MIN_PROSE_TERM_COUNT &&
    line.role === 'value' &&
    !containsTag(lead, ['indoor', 'outdoor']) &&
    !lead.some(isQuantityUnit)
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

const continuesLine = (previous, line) => {
  const [last, first] = [previous.terms.at(-1), line.terms[0]];
  if (BULLET.test(line.text) || line.isLabelled) {
    return false;
  }
  if (previous.role === 'label' && line.role === 'value') {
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
    OPEN_END.test(previous.text) ||
    first.text === '(' ||
    (hasTag(last, DATE_LABEL_TAGS) && line.role === 'value') ||
    (last.kind === 'number' &&
      Boolean(first.tags.unit || first.tags.rangeTo)) ||
    (hasTag(last, LEADING_TAGS) && !endsWithValue(previous)) ||
    continuesProse(previous, line)
  );
};

const isBrokenWord = (previous, line) =>
  HYPHENATED_END.test(previous.text) &&
  !previous.terms.at(-2)?.tags.periodPart &&
  line.terms[0].kind === 'word' &&
  !isValueTerm(line.terms[0]);

/** Joins the lines of a block into paragraphs: wrapped prose, or a label and value. */
export const joinParagraphs = lines => {
  const paragraphs = [];
  lines.forEach((line, index) => {
    const previous = lines[index - 1];
    const parts = paragraphs.at(-1);
    if (previous && isBrokenWord(previous, line)) {
      parts.push(parts.pop().slice(0, -1), line.text);
    } else if (previous && continuesLine(previous, line)) {
      const isNewValue =
        previous.role === 'label' &&
        line.role === 'value' &&
        parts.length === 1 &&
        !OPEN_END.test(previous.text) &&
        !hasTag(previous.terms.at(-1), LEADING_TAGS);
      parts.push(isNewValue ? ': ' : ' ', line.text);
    } else {
      paragraphs.push([line.text]);
    }
  });
  return paragraphs.map(parts => parts.join(''));
};
