import { createEmptyAccount } from '../../src/store/accountState';
import { createAccountWriter } from '../../src/store/accountWriter';
import {
  SETTINGS_ID,
  buildRow,
  getDefaultSettings,
} from '../../src/store/rowTypes';
import { writeDevice } from '../../src/store/storageFormat';

export const SEEDED_USER_ID = '00000000-0000-4000-8000-000000000001';

/**
 * Stores a signed-in, synced account in `services`. Rows may be partial: they
 * get an id, timestamps and empty values. Resolves to the complete rows.
 */
export const seedAccount = async (
  services,
  {
    email = 'grower@example.com',
    packets = [],
    plans = [],
    settings = {},
    preferences = {},
  } = {},
) => {
  const userId = SEEDED_USER_ID;
  const timestamp = new Date(services.clock.now()).toISOString();
  const account = { ...createEmptyAccount(userId), lastSyncedAt: timestamp };

  const addRow = (type, id, fields) => {
    const row = buildRow(type, { id, userId, fields, timestamp });
    account[type].row[id] = { ...row, ...fields };
    return account[type].row[id];
  };
  const addRows = (type, rows) =>
    rows.map(fields => addRow(type, fields.id ?? services.createId(), fields));

  const rows = {
    packets: addRows('packet', packets),
    plans: addRows('plan', plans),
    settings: addRow('settings', SETTINGS_ID, {
      ...getDefaultSettings(services.device),
      ...settings,
    }),
  };
  const { keyValueStorage, tokenStorage } = services;
  const session = {
    userId,
    isExpired: false,
    emailByUserId: { [userId]: email },
    discardedUserIds: [],
  };
  await writeDevice(keyValueStorage, { session, preferences });
  await createAccountWriter(
    keyValueStorage,
    createEmptyAccount(userId),
  )(account);
  await tokenStorage.save({
    userId,
    accessToken: 'seeded-access-token',
    refreshToken: 'seeded-refresh-token',
    expiresAt: null,
  });
  return rows;
};
