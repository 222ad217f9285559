export { createAppStore } from './createAppStore';
export {
  createPacket,
  createPackets,
  deletePackets,
  retryUploads,
  updatePacket,
} from './packetThunks';
export { createPlans, deletePlans, updatePlans } from './planThunks';
export { setPreferences } from './preferencesSlice';
export {
  selectAllPackets,
  selectAllPlans,
  selectEmail,
  selectHasFailedUpload,
  selectIsAwaitingFirstSync,
  selectIsChangeRejected,
  selectIsOnline,
  selectIsSessionExpired,
  selectNotice,
  selectPacketById,
  selectPacketCount,
  selectPacketEntities,
  selectPlanById,
  selectPlansByPacketId,
  selectPreferences,
  selectRejectedChanges,
  selectSessionStatus,
  selectSettings,
  selectSyncStatus,
} from './selectors';
export {
  deleteAccount,
  requestSignInCode,
  signOut,
  syncBeforeSignOut,
  verifySignInCode,
} from './sessionThunks';
export { updateSettings } from './settingsThunks';
export { retryLoad } from './startupThunks';
