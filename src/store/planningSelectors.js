import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { isSowableInMonth } from '../planning/monthSowings';
import { groupPlansByDate } from '../planning/planDates';
import { getMonth } from '../utils/dates';
import { createSearchIndex, searchPackets } from '../utils/packetSearch';
import { isInStock } from '../utils/packets';
import { selectPacketsByName } from './librarySelectors';
import { selectAllPlans } from './selectors';

// The default memoizer would keep the result of every query ever typed.
const LAST_RESULT_ONLY = { memoize: lruMemoize, argsMemoize: lruMemoize };

/** A Map from each date to its plans, in date order. */
export const selectPlansByDate = createSelector(
  selectAllPlans,
  plans => new Map(groupPlansByDate(plans)),
);

const selectPickerIndex = createSelector(
  [selectPacketsByName, (_state, date) => getMonth(date)],
  (packets, month) => {
    const isSowable = packet => isSowableInMonth(packet, month);
    return createSearchIndex([
      ...packets.filter(isSowable),
      ...packets.filter(packet => isInStock(packet) && !isSowable(packet)),
      ...packets.filter(packet => !isInStock(packet)),
    ]);
  },
  LAST_RESULT_ONLY,
);

/** The packets that match `query`: in season on `date`, in stock, used up. */
export const selectPickerPackets = createSelector(
  [selectPickerIndex, (_state, _date, query) => query],
  searchPackets,
  LAST_RESULT_ONLY,
);
