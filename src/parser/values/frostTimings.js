import { containsTag, hasTag, skipTerms } from '../text/terms';
import { readMeasurement } from './measurements';

const MAX_ANCHOR_DISTANCE = 9;
export const MAX_WEEK_OFFSET = 52;
const AUTUMN = 3;
const DIRECTION_TAGS = ['before', 'after', 'from', 'condition'];

const isAnchor = term => hasTag(term, ['frost', 'transplant', 'plant']);

const leadsToAnchor = term =>
  (term.kind === 'word' || term.text === '-') &&
  !isAnchor(term) &&
  !hasTag(term, ['sow', 'harvest', 'month']);

const readOffsets = (terms, index) => {
  const duration = readMeasurement(terms, index);
  if (duration?.kind !== 'duration') {
    return null;
  }
  const { tags } = terms[duration.endIndex] ?? {};
  const weeks = [duration.minDays, duration.maxDays].map(days =>
    Math.min(Math.round(days / 7), MAX_WEEK_OFFSET),
  );
  if (!tags?.before && !tags?.after) {
    return null;
  }
  return {
    weekOffsets: tags.before ? [0 - weeks[1], 0 - weeks[0]] : weeks,
    endIndex: duration.endIndex + 1,
  };
};

// "2 weeks before to 4 weeks after the last frost"
const readOffsetRange = (terms, index) => {
  const start = readOffsets(terms, index);
  const end =
    start &&
    terms[start.endIndex]?.tags.rangeTo &&
    readOffsets(terms, start.endIndex + 1);
  if (!end) {
    return start;
  }
  const offsets = [...start.weekOffsets, ...end.weekOffsets];
  return { ...end, weekOffsets: [Math.min(...offsets), Math.max(...offsets)] };
};

/**
 * Reads a time that is relative to a frost date or to transplanting, as
 * `{kind: 'timing', anchor, weekOffsets, endIndex}`, or null. `anchor` is 'lastFrost',
 * 'firstFrost', 'transplant' or 'previous' (the time stated before it). `weekOffsets`
 * is null for "after the last frost".
 */
export const readFrostTiming = (terms, index) => {
  const offsets = readOffsetRange(terms, index);
  if (!offsets && !hasTag(terms[index], DIRECTION_TAGS)) {
    return null;
  }
  const startIndex = offsets?.endIndex ?? index + 1;
  const anchorIndex = skipTerms(
    terms,
    startIndex,
    leadsToAnchor,
    MAX_ANCHOR_DISTANCE,
  );
  const anchor = terms[anchorIndex];
  if (!anchor || !isAnchor(anchor)) {
    // "or start indoors 4 weeks earlier"
    const isElliptical =
      terms[startIndex - 1].tags.postfix || terms[startIndex]?.kind !== 'word';
    return offsets?.weekOffsets[0] < 0 && isElliptical
      ? { kind: 'timing', anchor: 'previous', ...offsets }
      : null;
  }
  // "from July until frost" is a period.
  if (
    terms[index].tags.from &&
    containsTag(terms.slice(startIndex, anchorIndex), ['rangeTo'])
  ) {
    return null;
  }
  const weekOffsets = offsets?.weekOffsets ?? null;
  if (!anchor.tags.frost) {
    // The anchor stays unread, since a time of its own may follow it.
    return weekOffsets?.[0] < 0
      ? {
          kind: 'timing',
          anchor: 'transplant',
          weekOffsets,
          endIndex: anchorIndex,
        }
      : null;
  }
  const qualifiers = terms.slice(startIndex, anchorIndex + 1);
  const isFirstFrost =
    !containsTag(qualifiers, ['lastFrost']) &&
    qualifiers.some(({ tags }) => tags.firstFrost || tags.season === AUTUMN);
  const isOpenEnded = !isFirstFrost && !terms[index].tags.before;
  return {
    kind: weekOffsets || isOpenEnded ? 'timing' : 'ignored',
    anchor: isFirstFrost ? 'firstFrost' : 'lastFrost',
    weekOffsets,
    endIndex: anchorIndex + 1,
  };
};
