import { Problem } from '../problems.js';
import { lockUser } from '../queries/accounts.js';
import {
  dequeueFileDeletions,
  findFileId,
  listFileDeletions,
  queueFileDeletion,
  sumOtherMediaBytes,
  upsertMedia,
} from '../queries/media.js';
import { createThumbnail } from './thumbnails.js';

/**
 * Removes the files queued for `userId`, or for all users without it. It never
 * rejects: the rows are already deleted, and the cleanup job retries the files.
 */
export const removeDeletedFiles = async (
  { database, fileStore, logger },
  userId,
) => {
  try {
    const deletions = await listFileDeletions(database, userId);
    for (const deletion of deletions) {
      await fileStore.removeFiles(deletion.userId, deletion.fileId);
    }
    await dequeueFileDeletions(
      database,
      deletions.map(({ id }) => id),
    );
  } catch (error) {
    logger.error({ err: error }, 'Removing deleted files failed');
  }
};

/** Points the key at its new files. Returns whether it had files before. */
const commitMedia = ({ clock, database, limits }, media) =>
  database.transaction(async transaction => {
    const { userId, key, byteCount } = media;
    await lockUser(transaction, userId);
    const otherByteCount = await sumOtherMediaBytes(transaction, userId, key);
    if (otherByteCount + byteCount > limits.accountMediaByteCount) {
      throw new Problem('media_limit_reached', {
        detail: `The limit is ${limits.accountMediaByteCount} bytes.`,
      });
    }
    const replacedFileId = await findFileId(transaction, userId, key);
    if (replacedFileId) {
      await queueFileDeletion(transaction, { userId, fileId: replacedFileId });
    }
    await upsertMedia(transaction, {
      ...media,
      uploadedAt: new Date(clock.now()),
    });
    return Boolean(replacedFileId);
  });

export const storePhoto = async (dependencies, { userId, key, bytes }) => {
  const { fileStore, limits } = dependencies;
  const thumbnail = await createThumbnail(bytes, limits);
  const fileId = await fileStore.writeFiles(userId, { full: bytes, thumbnail });
  try {
    const media = { userId, key, fileId, byteCount: bytes.length };
    if (await commitMedia(dependencies, media)) {
      await removeDeletedFiles(dependencies, userId);
    }
  } catch (error) {
    // After a database error the row may have been committed, so its files stay.
    if (error instanceof Problem) {
      await fileStore.removeFiles(userId, fileId);
    }
    throw error;
  }
};

export const readPhoto = async (
  { database, fileStore },
  { userId, key, size },
) => {
  const fileId = await findFileId(database, userId, key);
  const bytes = fileId && (await fileStore.readBytes(userId, fileId, size));
  if (!bytes) {
    throw new Problem('not_found');
  }
  return bytes;
};
