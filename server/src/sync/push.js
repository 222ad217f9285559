import { removeDeletedFiles } from '../media/photos.js';
import { lockUser } from '../queries/accounts.js';
import { deleteUnreferencedMediaByKeys } from '../queries/media.js';
import { applyChange } from './applyChange.js';
import { parseChange } from './parseChange.js';
import { loadWorkingSet, saveWorkingSet } from './workingSet.js';

const listPhotoKeys = ({ records }) =>
  [...records.packet.values()]
    .flatMap(({ row }) => [row.frontPhotoKey, row.backPhotoKey])
    .filter(Boolean);

const writeChanges = async (
  transaction,
  { clock, limits },
  userId,
  changes,
) => {
  const { lastChangedAt } = await lockUser(transaction, userId);
  const nowMs = clock.now();
  const workingSet = await loadWorkingSet(transaction, userId, changes);
  const previousPhotoKeys = listPhotoKeys(workingSet);

  const results = changes.map(change =>
    applyChange(workingSet, change, { limits, nowMs }),
  );
  // Under the user's lock, timestamps increase in commit order, so a pull that
  // has passed one can never miss an earlier one.
  await saveWorkingSet(
    transaction,
    workingSet,
    Math.max(nowMs, lastChangedAt.getTime() + 1),
  );

  const photoKeys = new Set(listPhotoKeys(workingSet));
  const droppedKeys = previousPhotoKeys.filter(key => !photoKeys.has(key));
  if (droppedKeys.length > 0) {
    await deleteUnreferencedMediaByKeys(transaction, userId, droppedKeys);
  }
  return { results, hasDroppedPhotos: droppedKeys.length > 0 };
};

/**
 * Applies unvalidated `changes` in order, in one transaction, and returns a
 * ChangeResult for each. A refused change does not affect the others.
 */
export const pushChanges = async (dependencies, userId, changes) => {
  const parsedChanges = changes.map(parseChange);
  const { results, hasDroppedPhotos } = await dependencies.database.transaction(
    transaction =>
      writeChanges(transaction, dependencies, userId, parsedChanges),
  );
  if (hasDroppedPhotos) {
    await removeDeletedFiles(dependencies, userId);
  }
  return results;
};
