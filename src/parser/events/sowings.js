import {
  addDays,
  buildDate,
  getLastDateOfMonth,
  getMonth,
} from '../../utils/dates';
import { expandMonthRange } from '../../utils/months';
import { containsTag } from '../text/terms';
import { MAX_WEEK_OFFSET } from '../values/frostTimings';
import { getMethod } from './clauses';
import { keepMostExact } from './months';

const COMMON_YEAR = 2001;

/** Reads English "plant" as sowing, unless the seed was already sown by then. */
export const resolvePlanting = (events, sentences) => {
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
      return 'indoor';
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

const isFrostTiming = event => event?.time.anchor?.endsWith('Frost');

const countBack = (event, baseEvent) => {
  const { weekOffsets } = event.time;
  if (baseEvent?.months) {
    const startDate = buildDate(COMMON_YEAR, baseEvent.months[0], 1);
    const endDate = getLastDateOfMonth(COMMON_YEAR, baseEvent.months.at(-1));
    const months = expandMonthRange(
      getMonth(addDays(startDate, weekOffsets[0] * 7)),
      getMonth(addDays(endDate, weekOffsets[1] * 7)),
    );
    return { ...event, months };
  }
  const baseOffsets = baseEvent?.time.weekOffsets ?? [0, 0];
  return {
    ...event,
    time: {
      ...event.time,
      anchor: baseEvent?.time.anchor ?? 'lastFrost',
      weekOffsets: weekOffsets.map((offset, index) =>
        Math.max(offset + baseOffsets[index], -MAX_WEEK_OFFSET),
      ),
    },
  };
};

/**
 * Lists the sowings among `events`, one per `method`. "6 weeks before transplanting"
 * counts back from the printed transplant time, or else from the last frost; "4 weeks
 * earlier" counts only from a sowing that is timed by the frost.
 */
export const listSowings = (events, sentences) => {
  const transplant = keepMostExact(
    events.filter(event => event.activity === 'transplant'),
  ).find(event => event.months || isFrostTiming(event));
  const sowings = events.filter(event => event.activity === 'sow');
  return resolveMethods(sowings, sentences).flatMap((event, index, all) => {
    if (event.time.anchor === 'previous') {
      const previous = all[index - 1];
      return isFrostTiming(previous) ? countBack(event, previous) : [];
    }
    return event.time.anchor === 'transplant'
      ? countBack(event, transplant)
      : event;
  });
};
