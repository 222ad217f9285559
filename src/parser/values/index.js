import { readFrostTiming } from './frostTimings';
import {
  readLabelledDate,
  readLabelledInches,
  readLabelledNumber,
} from './labelledValues';
import { readMeasurement } from './measurements';
import { readPeriod } from './periods';

const MAX_LABEL_LENGTH = 8;

const getLabel = items => {
  const recentItems = items.slice(-MAX_LABEL_LENGTH);
  return recentItems.slice(recentItems.findLastIndex(item => item.isValue) + 1);
};

const readValue = (terms, index, label, options) =>
  readFrostTiming(terms, index) ??
  readLabelledInches(terms, index, label) ??
  readMeasurement(terms, index) ??
  readLabelledDate(terms, index, label) ??
  readPeriod(terms, index, options) ??
  readLabelledNumber(terms, index, label);

/**
 * Replaces each run of terms that spells a value by one item with `isValue` and a
 * `kind`: 'length', 'temperature', 'duration', 'quantity', 'period', 'timing' or 'date'.
 */
export const groupValues = (terms, text, options) => {
  const items = [];
  for (let index = 0; index < terms.length;) {
    const value = readValue(terms, index, getLabel(items), options);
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
            isBracketed: items.at(-1)?.text === '(',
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
