import { containsTag, hasTag } from '../text/terms';
import {
  countUnknownWords,
  getFirstActivity,
  getLastActivity,
  hasActivity,
  hasTime,
  isTime,
  MAX_UNKNOWN_WORD_COUNT,
  opensAlternative,
  opensNextStep,
} from './clauses';

const hasMethod = items => containsTag(items, ['indoor', 'outdoor']);

const findInClause = clause => {
  const timeIndex = clause.findIndex(isTime);
  const leading = getLastActivity(clause.slice(0, timeIndex));
  const trailing = getFirstActivity(clause.slice(timeIndex));
  // The harvest is only the purpose in "Für eine frühe Ernte im März säen".
  const isPurpose =
    leading === 'harvest' &&
    trailing === 'sow' &&
    hasTag(clause[0], ['clauseBreak', 'before']);
  return isPurpose ? trailing : (leading ?? trailing);
};

// Alternatives share a verb that follows them: "Im März oder im August säen".
const findSharedActivity = clause =>
  opensAlternative(clause) &&
  !hasActivity(clause.slice(0, clause.findIndex(isTime)))
    ? getFirstActivity(clause)
    : null;

// "Sow in March, or in August" and "In March, sow thinly"
const findInSentence = (clauses, index) => {
  const clause = clauses[index];
  const earlier = getLastActivity(clauses.slice(0, index).flat());
  const laterClause = clauses
    .slice(index + 1)
    .find(other => hasTime(other) || getFirstActivity(other));
  const later =
    laterClause &&
    (hasTime(laterClause)
      ? findSharedActivity(laterClause)
      : getFirstActivity(laterClause));
  if (!opensNextStep(clause)) {
    return earlier ?? (hasMethod(clause) && later !== 'sow' ? null : later);
  }
  return later ?? (hasMethod(clause) ? earlier : null);
};

const findInContext = (clauses, index, context) => {
  const clause = clauses[index];
  const { kind, isSeason, weekOffsets } = clause.find(isTime);
  // Seasons and frost also turn up in prose that has nothing to do with the heading.
  const isExact = kind === 'period' ? !isSeason : weekOffsets;
  const maxCount = context.isHeading && isExact ? MAX_UNKNOWN_WORD_COUNT : 0;
  const isContinued =
    (context.isHeading || opensAlternative(clause)) &&
    countUnknownWords(isExact ? clause : clauses.flat()) <= maxCount;
  return isContinued ? context.activity : null;
};

/**
 * Finds what the time in `clauses[index]` is for: from its clause, else its sentence,
 * else the sentences before (`context`). A method alone, as in "Outdoors: May", is sowing.
 */
export const findActivity = (clauses, index, context) => {
  const clause = clauses[index];
  const isUnrelated =
    !hasMethod(clause) &&
    !clause.find(isTime).weekOffsets &&
    countUnknownWords(clause) > MAX_UNKNOWN_WORD_COUNT;
  const ownActivity = findInClause(clause);
  if (ownActivity || isUnrelated) {
    return ownActivity;
  }
  const sentenceActivity = findInSentence(clauses, index);
  const earlierItems = clauses.slice(0, index).flat();
  // "Plants can go outside in May"
  if (
    sentenceActivity ||
    containsTag([...earlierItems, ...clause], ['cultivation'])
  ) {
    return sentenceActivity;
  }
  const impliesSowing =
    hasMethod(clause) ||
    (hasMethod(clauses.flat()) && !hasActivity(earlierItems));
  return (
    findInContext(clauses, index, context) ?? (impliesSowing ? 'sow' : null)
  );
};
