import { getMonthsFromFrostWindows } from '../../planning/frostWindows';
import {
  addDays,
  buildDate,
  getLastDateOfMonth,
  getMonth,
} from '../../utils/dates';
import { expandMonthRange } from '../../utils/months';
import { MONTH_FIELD_BY_WINDOW, SOWING_METHODS } from '../../utils/packets';
import { listEvents } from '../events';
import { getMethod } from '../events/clauses';
import { keepMostExact, resolveMonths } from '../events/months';
import { containsTag } from '../text/terms';

const MAX_FROST_WINDOW_COUNT = 8;
const MAX_WEEK_OFFSET = 52;
const AFTER_FROST_WEEK_OFFSETS = [0, 4];
const COMMON_YEAR = 2001;

const listUniqueMonths = events => [
  ...new Set(events.flatMap(event => event.months ?? [])),
];

// English "plant" means sowing, unless the seed was already sown by then.
const resolvePlanting = (events, sentences) => {
  const firstSownIndex = sentences.findIndex(
    ({ items }) =>
      containsTag(items, ['sow', 'plant']) &&
      containsTag(items, ['indoor']) &&
      !containsTag(items, ['negation']),
  );
  const laterSentences = new Set(
    firstSownIndex < 0 ? [] : sentences.slice(firstSownIndex + 1),
  );
  let isSown = false;
  let isSownIndoors = false;
  return events.map(event => {
    const isIndoor = event.methods.includes('indoor');
    if (event.activity !== 'plant') {
      isSown ||= event.activity === 'sow';
      return event;
    }
    const isTransplant =
      isSown ||
      (!isIndoor && (isSownIndoors || laterSentences.has(event.sentence)));
    isSownIndoors ||= isIndoor;
    return { ...event, activity: isTransplant ? 'transplant' : 'sow' };
  });
};

// A time without a method is outdoor, unless the packet only ever sows under cover.
const resolveMethods = (sowings, sentences) => {
  const clauses = sentences.flatMap(sentence => sentence.clauses);
  const isTransplanted = clauses.some(clause =>
    containsTag(clause, ['transplant']),
  );
  const namedMethods = new Set(
    clauses
      .filter(
        clause =>
          containsTag(clause, ['sow']) && !containsTag(clause, ['negation']),
      )
      .map(getMethod),
  );
  const germinatesIndoors = sentences.some(
    ({ items }) =>
      containsTag(items, ['indoor']) &&
      !containsTag(items, ['transplant', 'harvest', 'outdoor']) &&
      items.some(item => item.kind === 'temperature' || item.tags.germinate),
  );
  const isIndoorOnly =
    (namedMethods.has('indoor') || germinatesIndoors) &&
    !namedMethods.has('outdoor') &&
    !sowings.some(({ methods }) => methods.includes('indoor'));
  const resolveMethod = (method, { time }) => {
    if (method === 'container') {
      return isTransplanted || time.kind === 'timing' ? 'indoor' : 'outdoor';
    }
    return (
      method ??
      (isIndoorOnly || time.anchor === 'transplant' ? 'indoor' : 'outdoor')
    );
  };
  return sowings.flatMap(event =>
    (event.methods.length > 0 ? event.methods : [null]).map(method => ({
      ...event,
      method: resolveMethod(method, event),
    })),
  );
};

// "6 weeks before transplanting" counts back from the printed transplant time,
// or else from the last frost.
const resolveTransplantAnchor = (event, transplant) => {
  const { anchor, weekOffsets } = event.time;
  if (anchor !== 'transplant') {
    return event;
  }
  if (transplant?.months) {
    const startDate = buildDate(COMMON_YEAR, transplant.months[0], 1);
    const endDate = getLastDateOfMonth(COMMON_YEAR, transplant.months.at(-1));
    const months = expandMonthRange(
      getMonth(addDays(startDate, weekOffsets[0] * 7)),
      getMonth(addDays(endDate, weekOffsets[1] * 7)),
    );
    return { ...event, months };
  }
  const baseOffsets = transplant?.time.weekOffsets ?? [0, 0];
  return {
    ...event,
    time: {
      ...event.time,
      anchor: transplant?.time.anchor ?? 'lastFrost',
      weekOffsets: weekOffsets.map((offset, index) =>
        Math.max(offset + baseOffsets[index], -MAX_WEEK_OFFSET),
      ),
    },
  };
};

const toFrostWindow = ({ method, time }) => {
  const [startWeekOffset, endWeekOffset] =
    time.weekOffsets ?? AFTER_FROST_WEEK_OFFSETS;
  return { method, frostDateType: time.anchor, startWeekOffset, endWeekOffset };
};

const listFrostWindows = events => {
  const frostWindows = events.filter(event => !event.months).map(toFrostWindow);
  const uniqueWindows = new Map(
    frostWindows.map(window => [JSON.stringify(window), window]),
  );
  return [...uniqueWindows.values()].slice(
    0,
    MAX_FROST_WINDOW_COUNT / SOWING_METHODS.length,
  );
};

const readSowingWindow = (events, method, frostDates) => {
  const field = MONTH_FIELD_BY_WINDOW[method];
  const months = listUniqueMonths(events);
  const frostWindows = listFrostWindows(events);
  const hasPrintedMonths = events.some(
    event => event.months && !event.time.isSeason,
  );
  const frostMonths = hasPrintedMonths
    ? []
    : (getMonthsFromFrostWindows(frostWindows, frostDates)[field] ?? []);
  return {
    months: [...new Set([...frostMonths, ...months])],
    // New frost dates replace a method's months, which must not lose printed ones.
    frostWindows: months.length > 0 ? [] : frostWindows,
  };
};

/** Extracts the sowing and harvest months and the frost windows. */
export const extractWindows = (sentences, frostDates) => {
  const events = resolveMonths(
    resolvePlanting(listEvents(sentences), sentences),
  );
  const listEventsOf = activity =>
    events.filter(event => event.activity === activity);
  const transplant = keepMostExact(listEventsOf('transplant')).find(
    ({ time }) => time.anchor !== 'transplant',
  );
  const sowings = resolveMethods(listEventsOf('sow'), sentences).map(event =>
    resolveTransplantAnchor(event, transplant),
  );
  const [indoor, outdoor] = SOWING_METHODS.map(method =>
    readSowingWindow(
      keepMostExact(sowings.filter(event => event.method === method)),
      method,
      frostDates,
    ),
  );
  const harvests = listEventsOf('harvest');
  const harvestMonths = listUniqueMonths(
    harvests.filter(({ time }) => !time.isSeason),
  );
  return {
    sowIndoorMonths: indoor.months,
    sowOutdoorMonths: outdoor.months,
    harvestMonths:
      harvestMonths.length > 0 ? harvestMonths : listUniqueMonths(harvests),
    frostWindows: [...indoor.frostWindows, ...outdoor.frostWindows],
  };
};
