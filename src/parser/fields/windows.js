import {
  AFTER_FROST_WEEK_OFFSETS,
  getMonthsFromFrostWindows,
} from '../../planning/frostWindows';
import { expandMonthRange } from '../../utils/months';
import { MONTH_FIELD_BY_WINDOW, SOWING_METHODS } from '../../utils/packets';
import { listEvents } from '../events';
import { keepMostExact, resolveMonths } from '../events/months';
import { listSowings, resolvePlanting } from '../events/sowings';

const MAX_FROST_WINDOW_COUNT = 8;

const listUniqueMonths = events => [
  ...new Set(events.flatMap(event => event.months ?? [])),
];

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
  const endMonth = events.find(event => event.endMonth)?.endMonth;
  const fixedMonths =
    endMonth && frostMonths.length > 0
      ? [...expandMonthRange(frostMonths[0], endMonth), ...months]
      : months;
  return {
    months: [...new Set([...frostMonths, ...fixedMonths])],
    // New frost dates replace a method's months, which must not lose printed ones.
    frostWindows: fixedMonths.length > 0 ? [] : frostWindows,
  };
};

/** Extracts the sowing and harvest months and the frost windows. */
export const extractWindows = (sentences, frostDates) => {
  const events = resolveMonths(
    resolvePlanting(listEvents(sentences), sentences),
  );
  const sowings = listSowings(events, sentences);
  const [indoor, outdoor] = SOWING_METHODS.map(method =>
    readSowingWindow(
      keepMostExact(sowings.filter(event => event.method === method)),
      method,
      frostDates,
    ),
  );
  const harvests = events.filter(event => event.activity === 'harvest');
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
