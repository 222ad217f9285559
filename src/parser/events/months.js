import { expandMonthRange, shiftMonth } from '../../utils/months';
import { containsTag, hasTag, isUnknownWord } from '../text/terms';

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

const isEndOnly = ({ before }) => {
  const previous = before.at(-1);
  return (
    previous?.kind === 'word' &&
    (previous.tags.before ||
      (previous.tags.rangeTo && !previous.tags.timePreposition))
  );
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

/**
 * Gives each event with a printed period its `months`, and drops the events whose
 * time is only a limit ("before June") or no time at all.
 */
export const resolveMonths = events => {
  const resolved = [];
  for (const event of events) {
    const { time } = event;
    const previous = resolved.at(-1);
    if (isEndOnly(event)) {
      // "from March, under glass, until May"
      const closesRange =
        time.months &&
        previous?.months &&
        previous.sentence === event.sentence &&
        previous.activity === event.activity &&
        !previous.time.isRange &&
        !containsTag(event.before, ['or']) &&
        event.before.at(-1).tags.rangeTo;
      if (closesRange) {
        previous.months = expandMonthRange(
          previous.months[0],
          time.months.at(-1),
        );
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
