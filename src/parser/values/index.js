import { containsTag, hasTag, isUnknownWord, skipTerms } from '../text/terms';
import { readCalendarDate } from './dates';
import { readFrostTiming } from './frostTimings';
import { readMeasurement } from './measurements';
import { readPeriod } from './periods';

const LABEL_DISTANCE = 8;
const DATE_TAGS = ['bestBefore', 'packedFor', 'packed', 'reference'];
const PERIOD_LABEL_TAGS = [
  'sow',
  'plant',
  'transplant',
  'harvest',
  'indoor',
  'outdoor',
];
const LABEL_UNITS = ['mm', 'cm', 'in', 'day', 'week', 'C', 'F', 'degree'];

// The terms since the previous value, which may label the next one.
const getLabel = items => {
  const recentItems = items.slice(-LABEL_DISTANCE);
  return recentItems.slice(recentItems.findLastIndex(item => item.isValue) + 1);
};

// "Days to germinate: 7-10" and "Depth (cm): 1" print the unit in the label.
const getLabelUnit = label =>
  label.findLast(
    (term, index) =>
      LABEL_UNITS.includes(term.tags.unit) &&
      (term.text !== 'in' || label[index + 1]?.text === ')') &&
      term.text !== '"',
  )?.tags.unit;

const endsLabel = term =>
  term !== undefined &&
  (':)'.includes(term.text) ||
    hasTag(term, [...PERIOD_LABEL_TAGS, 'germinate']));

const endsValue = (term, isRoman) =>
  !term ||
  (term.kind === 'mark'
    ? !term.tags.unit && !'-%/'.includes(term.text)
    : isRoman ||
      (hasTag(term, [...PERIOD_LABEL_TAGS, 'and', 'or', 'size', 'depth']) &&
        !term.tags.postfix));

// Month numbers need a sowing or harvest label directly before them.
const readNumericPeriod = (terms, index, label) => {
  const previous = label.at(-1);
  const isRoman = terms[index].kind === 'word';
  const isLabelled =
    containsTag(label, PERIOD_LABEL_TAGS) &&
    !containsTag(label, [
      'depth',
      'spacing',
      'germinate',
      'temperature',
      'size',
    ]) &&
    (endsLabel(previous) ||
      previous.tags.unit === 'month' ||
      (isRoman && previous.text !== '-' && !isUnknownWord(previous)));
  const period = isLabelled && readPeriod(terms, index, { isNumeric: true });
  return period &&
    endsValue(terms[period.endIndex], isRoman && period.isRange) &&
    (period.isRange ||
      (isRoman && terms[index].raw.length > 1) ||
      previous.kind === 'mark')
    ? period
    : null;
};

const readLabelledNumber = (terms, index, label) => {
  const unit = endsLabel(label.at(-1)) ? getLabelUnit(label) : null;
  if (
    label.at(-1)?.text === ':' &&
    label.some(term => term.tags.unit === 'seed') &&
    containsTag(label, ['contents'])
  ) {
    return readMeasurement(terms, index, 'seed');
  }
  if (!unit) {
    return readNumericPeriod(terms, index, label);
  }
  const value = readMeasurement(terms, index, unit);
  return value && terms[value.endIndex]?.text !== '%' ? value : null;
};

const readLabelledDate = (terms, index, label) =>
  containsTag(label, DATE_TAGS)
    ? readCalendarDate(
        terms,
        skipTerms(terms, index, term =>
          hasTag(term, ['periodPart', 'article']),
        ),
      )
    : null;

const readValue = (terms, index, items, options) => {
  const label = getLabel(items);

  const measurement = readMeasurement(terms, index);
  return (
    readFrostTiming(terms, index) ??
    (measurement ? null : readLabelledDate(terms, index, label)) ??
    measurement ??
    readPeriod(terms, index, options) ??
    readLabelledNumber(terms, index, label)
  );
};

/**
 * Replaces each run of terms that spells a value by one item with `isValue` and a
 * `kind`: 'length', 'temperature', 'duration', 'quantity', 'period', 'timing' or 'date'.
 */
export const groupValues = (terms, text, options) => {
  const items = [];
  for (let index = 0; index < terms.length;) {
    const value = readValue(terms, index, items, options);
    const first = terms[index];
    index = value?.endIndex ?? index + 1;
    // Before a duration, Dutch "binnen" means "within" and not "indoors".
    if (value?.kind === 'duration' && items.at(-1)?.tags.approximately) {
      items.pop();
    }
    items.push(
      value
        ? {
            ...value,
            isValue: true,
            firstTerm: first,
            text: '',
            raw: text.slice(first.start, terms[index - 1].end),
            tags: {},
          }
        : first,
    );
  }
  return items;
};
