export {
  changesPulled,
  selectFamilyValue,
  selectUserValue,
  setFamilyValue,
  setUserValue,
} from './cacheReducer';
export { createStore } from './createStore';
export { listRecords } from './listRecords';
export { selectThemePreference, setThemePreference } from './preferencesSlice';
export {
  selectIsQueueUnreadable,
  selectPendingCount,
  selectRejectedWrite,
  selectRejectedWrites,
} from './queueSlice';
export { selectRejectedRecord, selectRejectedShares } from './selectRejectedRecord';
export * from './selectors';
export {
  selectSessionEndReason,
  selectSessionStatus,
  sessionEnded,
  sessionStarted,
} from './sessionSlice';
export {
  selectHasSyncFailed,
  selectIsOffline,
  selectIsSyncBlocked,
  syncFinished,
} from './syncSlice';
export * from './thunks';
export { buildCreate, buildDelete, buildUpdate, generateId } from './writes';
