import { findNearest, listValues, pickBest } from '../sentences';
import { containsTag, hasTag } from '../text/terms';

const MIN_TEMPERATURE_C = 1;
const MAX_TEMPERATURE_C = 40;
const MAX_FRAGMENT_LENGTH = 4;
const MAX_DAY_COUNT = 365;
const MAX_IMPLIED_DAY_COUNT = 35;

const TEMPERATURE_TOPICS = [
  'germinate',
  'sow',
  'plant',
  'otherTemperature',
  'transplant',
  'otherActivity',
  'harvest',
];
const DURATION_TOPICS = [
  'germinate',
  'maturity',
  'harvest',
  'transplant',
  'thin',
  'otherActivity',
];

/** Finds the keyword that a value is about: in its clause, else in its sentence. */
const findTopic = (
  { value, index, clause, sentence, previousSentence },
  tags,
) => {
  const { items } = sentence;
  const sentenceItems = items.filter(
    (item, itemIndex) =>
      itemIndex <= items.indexOf(value) || !item.tags.otherTemperature,
  );
  // A few words continue the sentence before them: "Germinate at 16 °C. Takes 7 days."
  const earlierItems =
    items.length <= MAX_FRAGMENT_LENGTH &&
    !containsTag(items, ['seedling']) &&
    !containsTag(items, ['sow', 'plant']) &&
    items.every(item => item.text !== ':') &&
    previousSentence?.items;
  return (
    findNearest(clause, index, tags) ??
    findNearest(sentenceItems, items.indexOf(value), tags) ??
    (earlierItems
      ? findNearest(earlierItems, earlierItems.length, tags)
      : undefined)
  );
};

const getBound = ({ value, clause, index }) => {
  const neighbours = [
    ...clause.slice(Math.max(index - 3, 0), index).reverse(),
    ...clause.slice(index + 1, index + 3).filter(item => item.tags.postfix),
  ];
  const keyword = neighbours.find(
    item => item.isValue || hasTag(item, ['minimum', 'from', 'maximum']),
  );
  if (value.minC !== value.maxC || !keyword || keyword.isValue) {
    return null;
  }
  return keyword.tags.maximum ? 'maximum' : 'minimum';
};

const toTemperatureCandidate = mention => {
  const { value, clause, sentence } = mention;
  const topic = findTopic(mention, TEMPERATURE_TOPICS);
  const isOtherTopic = topic
    ? !hasTag(topic, ['germinate', 'sow', 'plant'])
    : !containsTag(sentence.items, [
        'temperature',
        'optimum',
        'depth',
        'indoor',
        'cover',
        'soil',
      ]);
  const isNegative = sentence.items.some(
    item => item.text === '-' && item.end === value.firstTerm.start,
  );
  const isPlausible =
    !isNegative &&
    value.minC >= MIN_TEMPERATURE_C &&
    value.maxC <= MAX_TEMPERATURE_C &&
    value.minC <= value.maxC;
  if (
    isOtherTopic ||
    !isPlausible ||
    containsTag(clause, ['negation', 'otherTemperature'])
  ) {
    return null;
  }
  const bound = getBound(mention);
  return {
    germTempMinC: bound === 'maximum' ? null : value.minC,
    germTempMaxC: bound === 'minimum' ? null : value.maxC,
    sentence,
    rank:
      (topic?.tags.germinate && sentence.items.includes(topic) ? 4 : 0) +
      (bound ? 0 : 2) +
      (containsTag(clause, ['optimum']) ? 1 : 0),
  };
};

/** Extracts `germTempMinC` and `germTempMaxC`. */
export const extractTemperatures = sentences => {
  const candidates = listValues(sentences, 'temperature').map(
    toTemperatureCandidate,
  );
  const best = pickBest(candidates);
  const germTempMinC = best?.germTempMinC ?? null;
  // "at least 10 °C and at most 25 °C"
  const upperBound = candidates.find(
    other =>
      other &&
      other.sentence === best.sentence &&
      other.germTempMinC === null &&
      other.germTempMaxC > germTempMinC,
  );
  return {
    germTempMinC,
    germTempMaxC: best?.germTempMaxC ?? upperBound?.germTempMaxC ?? null,
  };
};

const toDurationCandidate = mention => {
  const { value, clause, index, sentence } = mention;
  const isInterval =
    containsTag(clause.slice(Math.max(index - 2, 0), index), ['every']) ||
    clause[index + 1]?.tags.every;
  const isPretreatment = containsTag(
    sentence.items.slice(0, sentence.items.indexOf(value)).slice(-4),
    ['otherActivity'],
  );
  if (
    isInterval ||
    isPretreatment ||
    value.maxDays < 1 ||
    value.maxDays > MAX_DAY_COUNT
  ) {
    return null;
  }
  const ownTopic = findNearest(clause, index, DURATION_TOPICS);
  if (ownTopic) {
    return ownTopic.tags.germinate &&
      !(clause[index + 1]?.tags.maturity && !clause[index + 1].tags.sinceSowing)
      ? { dayCount: value.maxDays, rank: 2 }
      : null;
  }
  const topic = findTopic(mention, DURATION_TOPICS);
  const isImplied = topic
    ? topic.tags.germinate && !containsTag(clause, ['sow', 'plant'])
    : value.maxDays <= MAX_IMPLIED_DAY_COUNT &&
      !containsTag(clause, ['sow', 'plant']) &&
      (containsTag(clause, ['seedling']) ||
        sentence.items.some(item => item.kind === 'temperature'));
  return isImplied ? { dayCount: value.maxDays, rank: topic ? 1 : 0 } : null;
};

/** Extracts `daysToGerminate`, the upper bound of the printed time. */
export const extractGerminationDays = sentences => ({
  daysToGerminate:
    pickBest(listValues(sentences, 'duration').map(toDurationCandidate))
      ?.dayCount ?? null,
});
