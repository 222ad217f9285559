import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

import { isSowableInMonth } from '../planning/monthSowings';
import { getMonth } from '../utils/dates';
import { createSearchIndex, searchPackets } from '../utils/packetSearch';
import { sortPackets } from '../utils/packetSort';
import { isInStock } from '../utils/packets';
import { selectAllPackets, selectPreferences } from './selectors';

// The default memoizer would keep the result of every query ever typed.
const createSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
});

export const selectSortOrder = state =>
  selectPreferences(state).librarySortOrder ?? 'name';

export const selectShowsUsedUp = state =>
  selectPreferences(state).libraryShowsUsedUp ?? true;

export const selectPacketsByName = createSelector(selectAllPackets, packets =>
  sortPackets(packets, 'name'),
);

const selectPacketsInChosenOrder = createSelector(
  [selectAllPackets, selectSortOrder],
  sortPackets,
);

const selectSortedPackets = state =>
  selectSortOrder(state) === 'name'
    ? selectPacketsByName(state)
    : selectPacketsInChosenOrder(state);

const selectFilteredPackets = createSelector(
  [selectSortedPackets, selectShowsUsedUp, (_state, type) => type],
  (packets, showsUsedUp, type) =>
    packets.filter(
      packet =>
        (type === null || packet.type === type) &&
        (showsUsedUp || isInStock(packet)),
    ),
);

const selectSearchIndex = createSelector(
  selectFilteredPackets,
  createSearchIndex,
);

const selectSearchResults = createSelector(
  [selectSearchIndex, (_state, _type, query) => query],
  searchPackets,
);

/**
 * The rows of the Library; a null `type` means every type. The search index is
 * not built before the first `query`.
 */
export const selectLibraryPackets = (state, type, query) =>
  query === ''
    ? selectFilteredPackets(state, type)
    : selectSearchResults(state, type, query);

/** The number of packets that can be sown in the month of `date`. */
export const selectSowableCount = createSelector(
  [selectAllPackets, (_state, date) => getMonth(date)],
  (packets, month) =>
    packets.filter(packet => isSowableInMonth(packet, month)).length,
);
