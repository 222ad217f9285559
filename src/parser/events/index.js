import { containsTag } from '../text/terms';
import { findActivity } from './activities';
import {
  countUnknownWords,
  getLastActivity,
  getMethod,
  hasTime,
  isStatedMethod,
  isTime,
  MAX_UNKNOWN_WORD_COUNT,
  opensAlternative,
  opensNextStep,
  splitAtTimes,
} from './clauses';
import { findMethods } from './methods';

const MAX_HEADING_LENGTH = 7;

const listTimes = clause =>
  clause.flatMap((time, index) => {
    const before = clause.slice(0, index);
    return isTime(time) && !containsTag(before, ['negation'])
      ? [{ time, before, after: clause.slice(index + 1) }]
      : [];
  });

const readSentenceEvents = (sentence, context) => {
  const clauses = sentence.clauses.flatMap(splitAtTimes);
  const usedClauses = new Set();
  let previous = null;
  return clauses.flatMap((clause, index) => {
    if (!hasTime(clause)) {
      return [];
    }
    const activity = findActivity(clauses, index, context);
    const isSameActivity = previous !== null && previous.activity === activity;
    const ownMethods = findMethods(clauses, index, usedClauses);
    const inheritedMethods = isSameActivity
      ? previous.methods
      : [context.method].filter(Boolean);
    const isSameOccasion =
      isSameActivity && !opensAlternative(clause) && !opensNextStep(clause);
    previous = {
      activity,
      methods: ownMethods.length > 0 ? ownMethods : inheritedMethods,
      occasion: isSameOccasion ? previous.occasion : clause,
      sentence,
    };
    return listTimes(clause).map(time => ({ ...previous, ...time }));
  });
};

const isHeading = items =>
  items.length <= MAX_HEADING_LENGTH &&
  !items.some(item => item.isValue) &&
  countUnknownWords(items) <= 1 &&
  !containsTag(items, ['negation']);

/** Returns the activity and method that the next sentence may continue. */
const getNextContext = ({ items }, context, events) => {
  const [activity, method] = [getLastActivity(items), getMethod(items)];
  if (isHeading(items) && (activity || isStatedMethod(method))) {
    return { isHeading: true, activity: activity ?? 'sow', method };
  }
  if (events.length > 0) {
    return context.isHeading && !activity
      ? context
      : { activity: events.at(-1).activity };
  }
  if (activity) {
    return {
      activity,
      method: activity === context.activity ? context.method : null,
    };
  }
  return countUnknownWords(items) > MAX_UNKNOWN_WORD_COUNT
    ? { method: context.method }
    : context;
};

/**
 * Lists each printed time with what it is for, as `{time, activity, methods, occasion,
 * sentence, before, after}`. `before` and `after` are the rest of its clause. Times
 * that describe one another ("in May, after the last frost") share an `occasion`.
 */
export const listEvents = sentences => {
  let context = {};
  return sentences.flatMap(sentence => {
    const events = readSentenceEvents(sentence, context);
    context = getNextContext(sentence, context, events);
    return events;
  });
};
