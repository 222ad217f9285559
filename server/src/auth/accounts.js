import { removeDeletedFiles } from '../media/photos.js';
import { deleteUser } from '../queries/accounts.js';
import { deleteCodesByEmail } from '../queries/codes.js';
import { queueFileDeletion } from '../queries/media.js';

/** Deletes the account with its rows, sessions, codes and photos. */
export const deleteAccount = async (dependencies, userId) => {
  await dependencies.database.transaction(async transaction => {
    const email = await deleteUser(transaction, userId);
    if (email) {
      await deleteCodesByEmail(transaction, email);
      await queueFileDeletion(transaction, { userId, fileId: null });
    }
  });
  await removeDeletedFiles(dependencies, userId);
};
