import { containsTag, hasTag, isUnknownWord } from '../text/terms';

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
const MAX_UNKNOWN_WORD_COUNT = 2;
const MAX_HEADING_LENGTH = 7;

const isTime = item => item.kind === 'period' || item.kind === 'timing';

const hasTime = items => items.some(isTime);

const getActivity = item => ACTIVITIES.find(tag => item.tags[tag]);

const listActivityItems = items => items.filter(getActivity);

const countUnknownWords = items => items.filter(isUnknownWord).length;

// In "sow early crops in March" the noun "crops" does not make it a harvest.
const getLastActivity = items => {
  const activityItems = listActivityItems(items);
  const item =
    activityItems.findLast(({ tags }) => !tags.produce) ?? activityItems.at(-1);
  return item && getActivity(item);
};

const getFirstActivity = items => {
  const item =
    items.find(other => getActivity(other) && !other.tags.produce) ??
    items.find(getActivity);
  return item && getActivity(item);
};

// Cover outweighs the open air: "outside in a cold frame" is indoor sowing.
export const getMethod = items =>
  METHODS.find(method => containsTag(items, [method]));

const opensAlternative = clause =>
  clause[0].text === '/' || containsTag(clause.slice(0, 2), ['or', 'and']);

const opensNextStep = clause =>
  containsTag(clause.slice(0, 2), ['clauseBreak']);

/** Splits a clause that holds several times, so that each has its own keywords. */
const splitAtTimes = clause => {
  const isKeyword = item => getActivity(item) || hasTag(item, METHODS);
  const isLabelFirst = clause
    .slice(0, clause.findIndex(isTime))
    .some(isKeyword);
  const parts = [[]];
  clause.forEach((item, index) => {
    // What follows "6 weeks before" is about planting out.
    const isAnchor = clause[index - 1]?.anchor === 'transplant';
    const startsPart = isLabelFirst
      ? isKeyword(item) &&
        hasTime(clause.slice(index)) &&
        (getActivity(item) || getMethod(parts.at(-1)))
      : isTime(item) &&
        parts.at(-1).slice(parts.at(-1).findIndex(isTime)).some(isKeyword);
    if ((startsPart || isAnchor) && hasTime(parts.at(-1))) {
      parts.push([]);
    }
    parts.at(-1).push(item);
  });
  return parts;
};

const findActivity = (clauses, index, context) => {
  const clause = clauses[index];
  const timeIndex = clause.findIndex(isTime);
  const [leading, trailing] = [
    getLastActivity(clause.slice(0, timeIndex)),
    getFirstActivity(clause.slice(timeIndex)),
  ];
  // "Für eine frühe Ernte im März säen"
  const isPurpose =
    leading === 'harvest' &&
    trailing === 'sow' &&
    hasTag(clause[0], ['clauseBreak', 'before']);
  const ownActivity = isPurpose ? trailing : (leading ?? trailing);
  const hasMethod = containsTag(clause, ['indoor', 'outdoor']);
  if (ownActivity) {
    return ownActivity;
  }
  if (
    !hasMethod &&
    !clause[timeIndex].weekOffsets &&
    countUnknownWords(clause) > MAX_UNKNOWN_WORD_COUNT
  ) {
    return null;
  }
  const earlier = getLastActivity(clauses.slice(0, index).flat());
  const laterClauses = clauses.slice(index + 1);
  const laterClause = laterClauses.find(
    other => hasTime(other) || getFirstActivity(other),
  );
  const later =
    laterClause && !hasTime(laterClause) ? getFirstActivity(laterClause) : null;
  const activity = opensNextStep(clause)
    ? (later ?? (hasMethod ? earlier : null))
    : (earlier ?? later);
  if (activity) {
    return activity;
  }
  const items = clauses.flat();
  const { kind, isSeason, weekOffsets } = clause[timeIndex];
  // Seasons and frost also turn up in prose that has nothing to do with the heading.
  const isExact = kind === 'period' ? !isSeason : weekOffsets;
  const maxCount = context.isHeading && isExact ? MAX_UNKNOWN_WORD_COUNT : 0;
  const continuesContext =
    countUnknownWords(isExact ? clause : items) <= maxCount &&
    (context.isHeading || opensAlternative(clause));
  const contextActivity = continuesContext ? context.activity : null;
  return (
    contextActivity ??
    (containsTag(items, ['indoor', 'outdoor']) ? 'sow' : null)
  );
};

// A clause without a time may give the method of its neighbour: "in May, outdoors".
const listQualifiers = (clauses, isInScope) => {
  const endIndex = clauses.findIndex(
    clause => hasTime(clause) || !isInScope(clause),
  );
  return endIndex < 0 ? clauses : clauses.slice(0, endIndex);
};

const isAboutSowing = clause =>
  listActivityItems(clause).every(item => hasTag(item, ['sow', 'plant']));

const findMethods = (clauses, index, usedClauses) => {
  const clause = clauses[index];
  const earlier = listQualifiers(
    clauses.slice(0, index).reverse(),
    other => isAboutSowing(other) && !usedClauses.has(other),
  );
  const earlierMethod = getMethod(earlier.flat());
  const ownMethod = getMethod(clause);
  if (ownMethod && ownMethod !== 'container') {
    // "indoors or outdoors from March to May"
    const isShared =
      earlierMethod &&
      opensAlternative(clause) &&
      listActivityItems(clause).length === 0;
    return isShared ? [earlierMethod, ownMethod] : [ownMethod];
  }
  if (earlierMethod && earlierMethod !== 'container') {
    return [earlierMethod];
  }
  const hasOwnVerb =
    listActivityItems([...earlier.flat(), ...clause]).length > 0;
  const later = listQualifiers(
    clauses.slice(index + 1),
    other =>
      !opensNextStep(other) &&
      (listActivityItems(other).length === 0 ||
        (!hasOwnVerb && isAboutSowing(other) && !opensAlternative(other))),
  );
  later.forEach(other => usedClauses.add(other));
  const laterMethods = later
    .map(getMethod)
    .filter(method => method && method !== 'container');
  return laterMethods.length > 0
    ? laterMethods
    : [ownMethod ?? earlierMethod ?? getMethod(later.flat())].filter(Boolean);
};

const readSentenceEvents = (sentence, context) => {
  const clauses = sentence.clauses.flatMap(clause =>
    hasTime(clause) ? splitAtTimes(clause) : [clause],
  );
  const usedClauses = new Set();
  let previous = null;
  return clauses.flatMap((clause, index) => {
    if (!hasTime(clause)) {
      return [];
    }
    const activity = findActivity(clauses, index, context);
    const ownMethods = findMethods(clauses, index, usedClauses);
    const inheritedMethods =
      previous?.activity === activity
        ? previous.methods
        : [context.method].filter(Boolean);
    const methods = ownMethods.length > 0 ? ownMethods : inheritedMethods;
    // Times in one group describe the same occasion: "in May, after the last frost".
    const isSameOccasion =
      previous?.activity === activity &&
      !opensAlternative(clause) &&
      !opensNextStep(clause);
    previous = {
      activity,
      methods,
      occasion: isSameOccasion ? previous.occasion : clause,
    };
    return clause.flatMap((time, timeIndex) =>
      isTime(time) && !containsTag(clause.slice(0, timeIndex), ['negation'])
        ? [
            {
              ...previous,
              time,
              sentence,
              before: clause.slice(0, timeIndex),
              after: clause.slice(timeIndex + 1),
            },
          ]
        : [],
    );
  });
};

const getNextContext = ({ items }, context, events) => {
  const activity = getLastActivity(items);
  const isHeading =
    items.length <= MAX_HEADING_LENGTH &&
    !items.some(item => item.isValue) &&
    countUnknownWords(items) <= 1 &&
    !containsTag(items, ['negation']);
  if (isHeading && (activity || getMethod(items))) {
    return { isHeading, activity, method: getMethod(items) };
  }
  if (!activity && context.isHeading && events.length > 0) {
    return context;
  }
  if (events.length > 0 || activity) {
    return {
      activity: events.at(-1)?.activity ?? activity,
      method:
        activity === context.activity && events.length === 0
          ? context.method
          : null,
    };
  }
  return countUnknownWords(items) > MAX_UNKNOWN_WORD_COUNT
    ? { method: context.method }
    : context;
};

/**
 * Lists each printed time with what it is for, as `{time, activity, methods,
 * occasion, sentence, before, after}`. `before` and `after` are the rest of its clause.
 */
export const listEvents = sentences => {
  let context = {};
  return sentences.flatMap(sentence => {
    const events = readSentenceEvents(sentence, context);
    context = getNextContext(sentence, context, events);
    return events;
  });
};
