import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { groupPlansByDate } from '../planning/planDates';
import { getMethodsInSeason } from '../planning/sowingWindows';
import { getPacketTitle, isInStock } from '../utils/packets';
import { compareStrings, foldText } from '../utils/text';
import { selectAllPackets, selectAllPlans } from './selectors';

/** A Map from each date to its plans, in date order. */
export const selectPlansByDate = createSelector(
  selectAllPlans,
  plans => new Map(groupPlansByDate(plans)),
);

const selectEntries = createSelector(selectAllPackets, packets =>
  packets
    .map(packet => ({ packet, key: foldText(getPacketTitle(packet)) }))
    .sort((first, second) => compareStrings(first.key, second.key)),
);

export const selectPacketsByName = createSelector(selectEntries, entries =>
  entries.map(({ packet }) => packet),
);

/** The packets that match `query`: in season on `date`, in stock, used up. */
export const selectPickerPackets = createSelector(
  [selectEntries, (_state, date) => date, (_state, _date, query) => query],
  (entries, date, query) => {
    const words = foldText(query).split(/\s+/);
    const inSeason = [];
    const outOfSeason = [];
    const usedUp = [];
    for (const { packet, key } of entries) {
      if (!words.every(word => key.includes(word))) {
        continue;
      }
      if (!isInStock(packet)) {
        usedUp.push(packet);
      } else if (getMethodsInSeason(packet, date).length > 0) {
        inSeason.push(packet);
      } else {
        outOfSeason.push(packet);
      }
    }
    return inSeason.concat(outOfSeason, usedUp);
  },
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);
