import { getMonthsFromFrostWindows } from '../planning/frostWindows';
import { rowsCreated, rowsEdited } from './accountReducer';
import { SETTINGS_ID } from './rowTypes';
import {
  selectAllPackets,
  selectSettings,
  selectStoredSettings,
} from './selectors';

// Defaults carry the earliest edit time, so they replace no choice that another
// device has made.
const DEFAULTS_EDIT_TIME = 0;

export const createMissingSettings = () => (dispatch, getState) => {
  if (!selectStoredSettings(getState())) {
    const entries = [{ id: SETTINGS_ID, fields: selectSettings(getState()) }];
    dispatch(
      rowsCreated({ type: 'settings', entries, now: DEFAULTS_EDIT_TIME }),
    );
  }
};

/** New frost dates also move the months of the packets with frost windows. */
export const updateSettings =
  changes =>
  (dispatch, getState, { services }) => {
    const previousSettings = selectSettings(getState());
    const now = services.clock.now();
    const timezone = services.device.getTimeZone();
    const entry = { id: SETTINGS_ID, changes: { timezone, ...changes } };
    dispatch(createMissingSettings());
    dispatch(rowsEdited({ type: 'settings', entries: [entry], now }));

    const settings = selectSettings(getState());
    if (
      settings.lastFrostDate !== previousSettings.lastFrostDate ||
      settings.firstFrostDate !== previousSettings.firstFrostDate
    ) {
      const entries = selectAllPackets(getState())
        .filter(({ frostWindows }) => frostWindows.length > 0)
        .map(({ id, frostWindows }) => ({
          id,
          changes: getMonthsFromFrostWindows(frostWindows, settings),
        }));
      dispatch(rowsEdited({ type: 'packet', entries, now }));
    }
  };
