import { expandMonthRange, shiftMonth } from '../../utils/months';
import { containsTag, hasTag, isUnknownWord } from '../text/terms';
import { isLimitWord } from '../values/labelledValues';

// A season is also an adjective: "winter lettuce", "for a summer crop".
const isSeasonOfEvent = ({ time, before, after }) => {
  const [previous, next] = [before.at(-1), after[0]];
  if (previous?.tags.clauseBreak) {
    return false;
  }
  const hasPreposition = [previous, time.firstTerm].some(
    term => term && hasTag(term, ['timePreposition', 'from']),
  );
  const precedesNoun =
    next && (isUnknownWord(next) || hasTag(next, ['harvest', 'sow', 'plant']));
  if (time.isRange || hasPreposition) {
    return !next?.tags.produce;
  }
  return !precedesNoun && !(previous && isUnknownWord(previous));
};

const isOpenEnded = ({ time, before, after }) =>
  !time.isRange &&
  !time.isSeason &&
  (before.slice(-2).some(term => hasTag(term, ['from', 'after'])) ||
    after[0]?.tags.onwards);

const getMonths = event => {
  const { months } = event.time;
  return isOpenEnded(event) ? [months[0], shiftMonth(months[0], 1)] : months;
};

// "from March, under glass, until May" and "after the last frost until July"
const closesRange = (event, previous) =>
  event.time.months &&
  previous?.sentence === event.sentence &&
  previous.activity === event.activity &&
  !previous.time.isRange &&
  !containsTag(event.before, ['or']) &&
  event.before.at(-1).tags.rangeTo;

const closeRange = (event, endMonth) =>
  event.months
    ? {
        ...event,
        time: { ...event.time, isApproximate: false },
        months: expandMonthRange(event.months[0], endMonth),
      }
    : { ...event, endMonth };

/**
 * Gives each event with a printed period its `months`, and a frost timing that lasts
 * until a month its `endMonth`. Drops the events whose time is only a limit ("before
 * June") or no time at all.
 */
export const resolveMonths = events => {
  const resolved = [];
  for (const event of events) {
    const { time } = event;
    if (isLimitWord(event.before.at(-1))) {
      if (closesRange(event, resolved.at(-1))) {
        resolved.push(closeRange(resolved.pop(), time.months.at(-1)));
      }
    } else if (time.kind === 'timing') {
      resolved.push(event);
    } else if (!time.isSeason || isSeasonOfEvent(event)) {
      resolved.push({ ...event, months: getMonths(event) });
    }
  }
  return resolved;
};

// Months are more exact than a frost date, and a frost date than a season.
const getExactness = ({ time }) => {
  if (time.kind === 'timing' || time.isApproximate) {
    return 1;
  }
  return time.isSeason ? 0 : 2;
};

/** Keeps, of the times given for one occasion and method, only the most exact kind. */
export const keepMostExact = events => {
  const exactnessByOccasion = new Map();
  for (const event of events) {
    exactnessByOccasion.set(
      event.occasion,
      Math.max(
        exactnessByOccasion.get(event.occasion) ?? 0,
        getExactness(event),
      ),
    );
  }
  const exactEvents = events.filter(
    event => getExactness(event) === exactnessByOccasion.get(event.occasion),
  );
  // Prose often repeats a table's months as a season.
  const printedMonths = new Set(
    exactEvents
      .filter(event => getExactness(event) === 2)
      .flatMap(event => event.months),
  );
  return exactEvents.filter(
    ({ time, months }) =>
      !time.isSeason || !months.some(month => printedMonths.has(month)),
  );
};
