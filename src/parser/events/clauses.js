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

// "Sow indoors in March outdoors in May"
const opensLeadingLabel = (part, rest) =>
  (hasTag(rest[0], ACTIVITIES) ||
    (hasTag(rest[0], METHODS) && getMethod(part))) &&
  hasTime(rest);

// "Im März säen im Mai pflanzen" and "A March sowing will crop from June"
const endsTrailingLabel = (part, rest) => {
  const label = part.slice(part.findIndex(isTime));
  return isTime(rest[0])
    ? label.some(isKeyword) && !isLimitWord(label.at(-1))
    : hasTag(rest[0], ACTIVITIES) && hasActivity(label) && hasTime(rest);
};

// "Crops in July from an April sowing"
const describesSowing = ([item, next]) =>
  isTime(item) && item.firstTerm.tags.number === 1 && next?.tags.sow;

/** Splits a clause that holds several times, so that each has its own keywords. */
export const splitAtTimes = clause => {
  const isLabelFirst = clause
    .slice(0, clause.findIndex(isTime))
    .some(isKeyword);
  const isBoundary = isLabelFirst ? opensLeadingLabel : endsTrailingLabel;
  const parts = [clause.slice(0, 1)];
  for (let index = 1; index < clause.length; index += 1) {
    const [part, rest] = [parts.at(-1), clause.slice(index)];
    // What follows "6 weeks before" is about planting out.
    const startsPart =
      part.at(-1).anchor === 'transplant' ||
      describesSowing(rest) ||
      (hasTime(part) && isBoundary(part, rest));
    if (startsPart) {
      parts.push([]);
    }
    parts.at(-1).push(clause[index]);
  }
  return parts;
};
