import { getWeight, pickBest } from '../ranking';
import { listValues } from '../sentences';
import { containsTag, hasTag } from '../text/terms';
import { findTopic } from './topics';

const MIN_TEMPERATURE_C = 1;
const MAX_TEMPERATURE_C = 40;
const MAX_BOUND_DISTANCE = 4;

const SOWING_TAGS = ['germinate', 'sow', 'plant'];
const TOPIC_TAGS = [
  ...SOWING_TAGS,
  'otherTemperature',
  'transplant',
  'otherActivity',
  'harvest',
];
const HINT_TAGS = [
  'temperature',
  'optimum',
  'depth',
  'indoor',
  'cover',
  'soil',
];
const WEIGHTS = { namesGermination: 8, hasBothBounds: 4, isOptimum: 2 };

const isAboutSowing = ({ value, clause, sentence: { items } }, topic) => {
  // A range that stands alone is the caption of a thermometer.
  if (items.length === 1 && !topic) {
    return value.minC < value.maxC;
  }
  // In "keep at 21 °C, and 15 °C at night" the night concerns only the second value.
  const isLaterTopic =
    topic?.tags.otherTemperature && items.indexOf(topic) > items.indexOf(value);
  return (
    !containsTag(clause, ['negation', 'otherTemperature']) &&
    (topic && !isLaterTopic
      ? hasTag(topic, SOWING_TAGS)
      : containsTag(items, [...SOWING_TAGS, ...HINT_TAGS]))
  );
};

const isPlausible = ({ value: { minC, maxC, firstTerm }, sentence }) => {
  const isNegative = sentence.items.some(
    item => item.text === '-' && item.end === firstTerm.start,
  );
  return (
    !isNegative &&
    minC >= MIN_TEMPERATURE_C &&
    minC <= maxC &&
    maxC <= MAX_TEMPERATURE_C
  );
};

/** Returns 'minimum' or 'maximum' when a single value is only one bound, else null. */
const getBound = ({ value, clause, index }) => {
  const neighbours = [
    ...clause.slice(index + 1, index + 2).filter(item => item.tags.postfix),
    ...clause.slice(Math.max(index - MAX_BOUND_DISTANCE, 0), index).reverse(),
  ];
  const keyword = neighbours.find(
    item => item.isValue || hasTag(item, ['minimum', 'from', 'maximum']),
  );
  if (value.minC !== value.maxC || !keyword || keyword.isValue) {
    return null;
  }
  return keyword.tags.maximum ? 'maximum' : 'minimum';
};

const toCandidate = mention => {
  const { value, clause, sentence } = mention;
  const topic = findTopic(mention, TOPIC_TAGS);
  if (!isAboutSowing(mention, topic) || !isPlausible(mention)) {
    return null;
  }
  const bound = getBound(mention);
  return {
    minC: bound === 'maximum' ? null : value.minC,
    maxC: bound === 'minimum' ? null : value.maxC,
    sentence,
    rank: getWeight(WEIGHTS, {
      namesGermination: topic?.tags.germinate && sentence.items.includes(topic),
      hasBothBounds: !bound,
      isOptimum: containsTag(clause, ['optimum']),
    }),
  };
};

/** Extracts `germTempMinC` and `germTempMaxC`. */
export const extractTemperatures = sentences => {
  const candidates = listValues(sentences, 'temperature')
    .map(toCandidate)
    .filter(Boolean);
  const best = pickBest(candidates);
  // "at least 10 °C and at most 25 °C"
  const upperBound = candidates.find(
    ({ sentence, minC, maxC }) =>
      sentence === best.sentence && minC === null && maxC > best.minC,
  );
  return {
    germTempMinC: best?.minC ?? null,
    germTempMaxC: best?.maxC ?? upperBound?.maxC ?? null,
  };
};
