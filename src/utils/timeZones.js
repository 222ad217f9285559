// Hermes caches the UTC offset behind `Date`, so a running app can miss a
// time-zone change. These conversions name the zone and do not use that cache.
import { buildDate } from './dates';

// Each Intl call crosses into native code on Hermes.
const formatsByTimeZone = new Map();
const offsetsByInstant = new Map();

const getFormat = timeZone => {
  if (!formatsByTimeZone.has(timeZone)) {
    formatsByTimeZone.set(
      timeZone,
      new Intl.DateTimeFormat('en-US', {
        timeZone,
        hour12: false,
        year: 'numeric',
        month: 'numeric',
        day: 'numeric',
        hour: 'numeric',
        minute: 'numeric',
      }),
    );
  }
  return formatsByTimeZone.get(timeZone);
};

const getZonedParts = (timestamp, timeZone) => {
  const [month, day, year, hour, minute] = getFormat(timeZone)
    .format(timestamp)
    .match(/\d+/g)
    .map(Number);
  // With `hour12: false`, some engines format midnight as hour 24.
  return { year, month, day, hour: hour % 24, minute };
};

const getUtcOffset = (timestamp, timeZone) => {
  const key = `${timeZone} ${timestamp}`;
  if (!offsetsByInstant.has(key)) {
    const { year, month, day, hour, minute } = getZonedParts(
      timestamp,
      timeZone,
    );
    const wallClock = Date.UTC(year, month - 1, day, hour, minute);
    offsetsByInstant.set(key, wallClock - timestamp);
  }
  return offsetsByInstant.get(key);
};

/** Returns the calendar date of `timestamp` in the IANA `timeZone`. */
export const toZonedDate = (timestamp, timeZone) => {
  const { year, month, day } = getZonedParts(timestamp, timeZone);
  return buildDate(year, month, day);
};

/**
 * Returns the epoch milliseconds of `time` (`HH:mm`) on `date` in the IANA
 * `timeZone`. A time that a daylight-saving change skips moves forward.
 */
export const toZonedTimestamp = (date, time, timeZone) => {
  const wallClock = Date.parse(`${date}T${time}:00Z`);
  const estimate = wallClock - getUtcOffset(wallClock, timeZone);
  const offset = getUtcOffset(estimate, timeZone);
  const timestamp = wallClock - offset;
  const isSkipped = getUtcOffset(timestamp, timeZone) !== offset;
  return isSkipped ? Math.max(estimate, timestamp) : timestamp;
};
