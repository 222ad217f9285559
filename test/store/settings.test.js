import {
  selectPacketById,
  selectPreferences,
  selectSettings,
  setPreferences,
  updateSettings,
} from '../../src/store';
import { createFakeServices } from '../fakes';
import { openSeededStore, openStore, restartStore } from './openStore';

test('without an account, the settings follow the region', async () => {
  const services = createFakeServices();
  services.device.getCountry = () => 'US';

  const store = await openStore(services);

  expect(selectSettings(store.getState())).toMatchObject({
    units: 'imperial',
    reminderTime: '08:00',
  });
});

test('editing the settings writes the time zone of the device', async () => {
  const { store, services } = await openSeededStore();
  services.device.getTimeZone = () => 'Europe/Paris';

  store.dispatch(updateSettings({ reminderTime: '07:30' }));

  expect(selectSettings(store.getState()).timezone).toBe('Europe/Paris');
});

test('a new frost date moves the months of a frost window', async () => {
  const frostWindow = {
    method: 'indoor',
    frostDateType: 'lastFrost',
    startWeekOffset: -6,
    endWeekOffset: -5,
  };
  const { store } = await openSeededStore({
    packets: [{ id: 'tomato', name: 'Tomato', frostWindows: [frostWindow] }],
  });

  store.dispatch(updateSettings({ lastFrostDate: '05-20' }));

  expect(selectPacketById(store.getState(), 'tomato')).toMatchObject({
    sowIndoorMonths: [4],
    frostWindows: [frostWindow],
  });
});

test('preferences survive a restart without an account', async () => {
  const services = createFakeServices();
  const store = await openStore(services);
  store.dispatch(setPreferences({ language: 'nl' }));

  const restarted = await restartStore(store, services);

  expect(selectPreferences(restarted.getState())).toEqual({ language: 'nl' });
});
