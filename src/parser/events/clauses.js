import { containsTag, hasTag, isUnknownWord } from '../text/terms';
import { isLimitWord } from '../values/labelledValues';

const ACTIVITIES = [
  'sow',
  'transplant',
  'plant',
  'harvest',
  'thin',
  'germinate',
  'otherActivity',
  'bestBefore',
  'packedFor',
  'packed',
  'reference',
];
const METHODS = ['indoor', 'outdoor', 'container'];

/** A clause with more unknown words than this is about something else. */
export const MAX_UNKNOWN_WORD_COUNT = 2;

export const isTime = item => item.kind === 'period' || item.kind === 'timing';

export const hasTime = items => items.some(isTime);

export const countUnknownWords = items => items.filter(isUnknownWord).length;

export const listActivityItems = items =>
  items.filter(item => hasTag(item, ACTIVITIES));

export const hasActivity = items => containsTag(items, ACTIVITIES);

// In "sow early crops in March" the noun "crops" does not make it a harvest.
export const getFirstActivity = items => {
  const activityItems = listActivityItems(items);
  const item =
    activityItems.find(({ tags }) => !tags.produce) ?? activityItems[0];
  return ACTIVITIES.find(tag => item?.tags[tag]);
};

export const getLastActivity = items => getFirstActivity([...items].reverse());

// Cover outweighs the open air: "outside in a cold frame" is indoor sowing.
export const getMethod = items =>
  METHODS.find(method => containsTag(items, [method]));

// Pots and trays suggest a method without stating one.
export const isStatedMethod = method =>
  method === 'indoor' || method === 'outdoor';

export const opensAlternative = clause =>
  clause[0].text === '/' || containsTag(clause.slice(0, 2), ['or', 'and']);

export const opensNextStep = clause =>
  containsTag(clause.slice(0, 2), ['clauseBreak']);

const isKeyword = item => hasTag(item, ACTIVITIES) || hasTag(item, METHODS);

/** Splits a clause that holds several times, so that each has its own keywords. */
export const splitAtTimes = clause => {
  const isLabelFirst = clause
    .slice(0, clause.findIndex(isTime))
    .some(isKeyword);
  const startsPart = (part, index) => {
    const item = clause[index];
    // What follows "6 weeks before" is about planting out.
    if (part.at(-1).anchor === 'transplant') {
      return true;
    }
    if (!isLabelFirst) {
      const label = part.slice(part.findIndex(isTime));
      // "A March sowing will crop from June"
      return isTime(item)
        ? label.some(isKeyword) && !isLimitWord(label.at(-1))
        : hasActivity([item]) &&
            hasActivity(label) &&
            hasTime(clause.slice(index));
    }
    const isNewLabel =
      hasTag(item, ACTIVITIES) || (hasTag(item, METHODS) && getMethod(part));
    return isNewLabel && hasTime(clause.slice(index));
  };
  const parts = [[]];
  clause.forEach((item, index) => {
    // "Crops in July from an April sowing"
    const describesSowing =
      isTime(item) &&
      ['a', 'an'].includes(item.firstTerm.text) &&
      clause[index + 1]?.tags.sow;
    const part = parts.at(-1);
    if (
      (index > 0 && describesSowing) ||
      (hasTime(part) && startsPart(part, index))
    ) {
      parts.push([]);
    }
    parts.at(-1).push(item);
  });
  return parts;
};
