import { collectChangedIds } from './accountState';
import { getPhotoKeys } from './photoNames';
import { ROW_TYPES } from './rowTypes';
import { writePosition, writeRecords } from './storageFormat';

const createIdSets = () =>
  Object.fromEntries(ROW_TYPES.map(type => [type, new Set()]));

/**
 * Returns `writeAccount(account)`, which stores what changed since
 * `storedAccount` and resolves to the photo keys that the stored rows stopped
 * using. Calls must not overlap. A failed call may have stored some records, so
 * its ids stay marked until a call succeeds.
 */
export const createAccountWriter = (storage, storedAccount) => {
  let comparedAccount = storedAccount;
  let dirtyIdsByType = createIdSets();
  let storedPosition = storedAccount;
  let earlierPhotoKeys = [];

  const markChanges = account => {
    for (const type of ROW_TYPES) {
      const dirtyIds = dirtyIdsByType[type];
      collectChangedIds(comparedAccount[type], account[type], dirtyIds);
    }
    for (const id of dirtyIdsByType.packet) {
      const photoKeys = getPhotoKeys(account.packet.row[id]);
      for (const photoKey of getPhotoKeys(comparedAccount.packet.row[id])) {
        if (!photoKeys.includes(photoKey)) {
          earlierPhotoKeys.push(photoKey);
        }
      }
    }
    comparedAccount = account;
  };

  return async account => {
    markChanges(account);
    await writeRecords(storage, account, dirtyIdsByType);
    dirtyIdsByType = createIdSets();
    const { cursor, lastSyncedAt } = account;
    if (
      cursor !== storedPosition.cursor ||
      lastSyncedAt !== storedPosition.lastSyncedAt
    ) {
      await writePosition(storage, account);
    }
    storedPosition = { cursor, lastSyncedAt };
    const unusedPhotoKeys = earlierPhotoKeys;
    earlierPhotoKeys = [];
    return unusedPhotoKeys;
  };
};
