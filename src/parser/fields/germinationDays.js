import { pickBest } from '../ranking';
import { listValues } from '../sentences';
import { containsTag } from '../text/terms';
import { findNearest, findTopic } from './topics';

const MAX_DAY_COUNT = 365;
const MAX_IMPLIED_DAY_COUNT = 35;
const TOPIC_TAGS = [
  'germinate',
  'maturity',
  'harvest',
  'transplant',
  'thin',
  'otherActivity',
];
const RANKS = { implied: 0, inSentence: 1, inClause: 2 };

// "every 2 weeks", "soak for 2 days", "60 days after germination"
const isOtherDuration = ({ value, clause, index, sentence: { items } }) => {
  const before = items.slice(0, items.indexOf(value));
  const next = clause[index + 1]?.tags ?? {};
  return (
    containsTag(before.slice(-2), ['every']) ||
    containsTag(before.slice(-4), ['otherActivity']) ||
    next.every ||
    (next.maturity && !next.sinceSowing)
  );
};

const getRank = mention => {
  const { value, clause, sentence } = mention;
  // "After germination (10 days), thin to 5 cm"
  const lead = sentence.items.slice(0, sentence.items.indexOf(value)).slice(-2);
  if (value.isBracketed && containsTag(lead, ['sinceGermination'])) {
    return RANKS.inSentence;
  }
  const ownTopic = findNearest(clause, value, TOPIC_TAGS);
  if (ownTopic) {
    return ownTopic.tags.germinate ? RANKS.inClause : null;
  }
  if (containsTag(clause, ['sow', 'plant'])) {
    return null;
  }
  const topic = findTopic(mention, TOPIC_TAGS);
  if (topic) {
    return topic.tags.germinate ? RANKS.inSentence : null;
  }
  const isImplied =
    containsTag(clause, ['seedling']) ||
    sentence.items.some(item => item.kind === 'temperature');
  return isImplied && value.maxDays <= MAX_IMPLIED_DAY_COUNT
    ? RANKS.implied
    : null;
};

/** Extracts the upper bound of the time to germinate, in days, or null. */
export const extractGerminationDays = sentences => {
  const candidates = listValues(sentences, 'duration')
    .filter(mention => !isOtherDuration(mention))
    .map(mention => ({
      dayCount: mention.value.maxDays,
      rank: getRank(mention),
    }))
    .filter(
      ({ dayCount, rank }) =>
        rank !== null && dayCount >= 1 && dayCount <= MAX_DAY_COUNT,
    );
  return pickBest(candidates)?.dayCount ?? null;
};
