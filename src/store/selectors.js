import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { isUploadFailed } from './pendingUploads';
import { ROW_TYPES, SETTINGS_ID } from './rowTypes';

const NO_PLANS = [];

export const selectSessionStatus = ({ runtime, session }) => {
  if (runtime.loadStatus !== 'loaded') {
    return runtime.loadStatus === 'failed' ? 'loadFailed' : 'loading';
  }
  return session.userId === null || session.isExpired
    ? 'signedOut'
    : 'signedIn';
};

export const selectEmail = ({ session }) =>
  session.emailByUserId[session.userId] ?? null;

export const selectIsSessionExpired = state => state.session.isExpired;

export const selectPreferences = state => state.preferences;

export const selectNotice = state => state.runtime.notice;

export const selectIsOnline = state => state.runtime.isOnline !== false;

/** False until connectivity is known, so no request starts on a guess. */
export const selectCanReachServer = state =>
  state.runtime.isOnline === true && selectSessionStatus(state) === 'signedIn';

export const selectPacketEntities = state => state.account.packet.row;

export const selectPacketById = (state, id) => state.account.packet.row[id];

/** The packets in no particular order. */
export const selectAllPackets = createSelector(selectPacketEntities, packets =>
  Object.values(packets),
);

export const selectPacketCount = state => selectAllPackets(state).length;

export const selectPlanById = (state, id) => state.account.plan.row[id];

/** The plans in no particular order. The packet of each one is in the store. */
export const selectAllPlans = createSelector(
  state => state.account.plan.row,
  plans => Object.values(plans),
);

const comparePlans = (first, second) => {
  const key = first.date === second.date ? 'id' : 'date';
  return first[key] < second[key] ? -1 : 1;
};

const selectPlanGroups = createSelector(selectAllPlans, plans => {
  const plansByPacketId = new Map();
  for (const plan of plans) {
    const group = plansByPacketId.get(plan.packetId) ?? [];
    group.push(plan);
    plansByPacketId.set(plan.packetId, group);
  }
  plansByPacketId.forEach(group => group.sort(comparePlans));
  return plansByPacketId;
});

export const selectPlansByPacketId = (state, packetId) =>
  selectPlanGroups(state).get(packetId) ?? NO_PLANS;

export const selectStoredSettings = state =>
  state.account.settings.row[SETTINGS_ID];

export const selectSettings = state =>
  selectStoredSettings(state) ?? state.runtime.defaultSettings;

export const selectUploadsByPacketId = state => state.account.packet.uploads;

export const selectHasFailedUpload = (state, packetId) =>
  selectUploadsByPacketId(state)[packetId]?.some(isUploadFailed) ?? false;

export const selectIsAwaitingFirstSync = state =>
  state.account.lastSyncedAt === null;

/** The tables of pending changes, in the order of `ROW_TYPES`. */
export const selectChangeTables = createSelector(
  ROW_TYPES.map(type => state => state.account[type].change),
  (...tables) => tables,
);

/** The number of rows with a change or a photo that the server lacks. */
export const selectPendingChangeCount = createSelector(
  [selectChangeTables, selectUploadsByPacketId],
  (tables, uploadsByPacketId) => {
    const [packetChanges] = tables;
    const uploadOnlyIds = Object.keys(uploadsByPacketId).filter(
      packetId => !packetChanges[packetId],
    );
    return tables.reduce(
      (count, table) => count + Object.keys(table).length,
      uploadOnlyIds.length,
    );
  },
);

export const selectSyncStatus = createSelector(
  [
    state => state.runtime.isSyncing,
    state => state.runtime.hasSyncFailed,
    state => state.account.lastSyncedAt,
    selectPendingChangeCount,
  ],
  (isSyncing, hasFailed, lastSyncedAt, pendingChangeCount) => ({
    isSyncing,
    hasFailed,
    lastSyncedAt,
    pendingChangeCount,
  }),
  // The default cache would keep one entry for every value of lastSyncedAt.
  { memoize: lruMemoize },
);

export const selectRejectedChanges = createSelector(
  selectChangeTables,
  tables =>
    ROW_TYPES.flatMap((type, index) =>
      Object.keys(tables[index])
        .filter(id => tables[index][id].rejection)
        .map(id => ({ type, id, ...tables[index][id].rejection })),
    ),
);

export const selectIsChangeRejected = (state, type, id) =>
  state.account[type].change[type === 'settings' ? SETTINGS_ID : id]
    ?.rejection !== undefined;
