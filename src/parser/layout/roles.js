import { containsTag, hasTag, isUnknownWord, readTerms } from '../text/terms';

const MAX_LABEL_WORD_COUNT = 6;
const ROMAN_NUMERAL = /^[IVX]+$/;
export const LABEL_END = / ?[:?]$/;
const STEP_NUMBER = /^\d[.)]? (?=[A-ZÀ-Þ][A-Za-zÀ-ÿ]{2})/;

/** Keywords that name what a value is about. */
export const TOPIC_TAGS = [
  'sow',
  'plant',
  'transplant',
  'harvest',
  'otherActivity',
  'germinate',
  'maturity',
  'thin',
  'cover',
  'depth',
  'row',
  'rowSpacing',
  'plantSpacing',
  'seedSpacing',
  'spacing',
  'size',
  'temperature',
  'bestBefore',
  'packedFor',
  'packed',
  'reference',
  'contents',
];

const LABEL_TAGS = [...TOPIC_TAGS, 'indoor', 'outdoor'];

export const isValueTerm = term =>
  term.kind === 'number' ||
  hasTag(term, ['month', 'season', 'frost', 'allYear', 'iceSaints']) ||
  ROMAN_NUMERAL.test(term.raw.replace(/[lH]/g, 'I'));

export const isQuantityUnit = ({ tags }) =>
  tags.unit === 'seed' || tags.unit === 'weight';

// A label may be repeated in several languages, with slashes between them.
const isShort = text =>
  text
    .split('/')
    .every(part => part.trim().split(' ').length <= MAX_LABEL_WORD_COUNT);

const isProse = (text, terms) =>
  terms.slice(0, -1).some(term => term.text === '.') ||
  (/[.!]$/.test(text) && terms.length > 3 && !terms.at(-2).tags.abbreviation) ||
  hasTag(terms.at(-1), ['and', 'or', 'periodPart']) ||
  (!text.includes('/') && terms.filter(isUnknownWord).length > 2);

const getRole = (text, terms) => {
  const valueIndex = terms.findIndex(
    (term, index) =>
      isValueTerm(term) || (term.tags.number && terms[index + 1]?.tags.unit),
  );
  if (valueIndex < 0) {
    return containsTag(terms, LABEL_TAGS) &&
      isShort(text) &&
      !isProse(text, terms)
      ? 'label'
      : 'text';
  }
  const isLabelled = terms
    .slice(0, valueIndex)
    .some(
      term =>
        term.text === ':' ||
        (hasTag(term, TOPIC_TAGS) && !term.tags.every && !term.tags.between),
    );
  return isLabelled || valueIndex > MAX_LABEL_WORD_COUNT ? 'text' : 'value';
};

/**
 * Adds the `terms` of a line and its `role`: 'label' names a topic without a value,
 * 'value' gives a value without naming its topic first, and 'text' is the rest.
 */
export const describeLine = (line, languages) => {
  const terms = readTerms(line.text, languages);
  const isNumberedStep =
    STEP_NUMBER.test(line.text) &&
    !terms[1].tags.unit &&
    !terms.slice(1, 3).some(isValueTerm);
  return isNumberedStep
    ? describeLine(
        { ...line, text: line.text.replace(STEP_NUMBER, '') },
        languages,
      )
    : { ...line, terms, role: getRole(line.text, terms) };
};

/** Joins labels and their value into one line that needs no further context. */
export const labelValue = (labels, value) => ({
  ...value,
  text: `${labels.map(label => label.text.replace(LABEL_END, '')).join(' ')}: ${value.text}`,
  terms: [...labels.flatMap(label => label.terms), ...value.terms],
  role: 'text',
  isLabelled: true,
});
