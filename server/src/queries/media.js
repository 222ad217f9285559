const deleteUnreferencedMedia = async (database, condition, bindings) => {
  await database.raw(
    `WITH deleted AS (
       DELETE FROM media
       WHERE ${condition}
         AND NOT EXISTS (
           SELECT FROM packets
           WHERE user_id = media.user_id AND front_photo_key = media.key)
         AND NOT EXISTS (
           SELECT FROM packets
           WHERE user_id = media.user_id AND back_photo_key = media.key)
       RETURNING user_id, file_id)
     INSERT INTO file_deletions (user_id, file_id) SELECT * FROM deleted`,
    bindings,
  );
};

/** Deletes those of `keys` that no packet refers to, and queues their files. */
export const deleteUnreferencedMediaByKeys = (database, userId, keys) =>
  deleteUnreferencedMedia(database, 'user_id = ? AND key = ANY(?)', [
    userId,
    keys,
  ]);

export const deleteUnreferencedMediaBefore = (database, uploadedBefore) =>
  deleteUnreferencedMedia(database, 'uploaded_at < ?', [uploadedBefore]);

export const findFileId = async (database, userId, key) =>
  (await database('media').where({ user_id: userId, key }).first('file_id'))
    ?.file_id;

export const sumOtherMediaBytes = async (database, userId, excludedKey) => {
  const [{ sum }] = await database('media')
    .where({ user_id: userId })
    .whereNot({ key: excludedKey })
    .sum('byte_count');
  return Number(sum);
};

export const upsertMedia = (
  database,
  { userId, key, fileId, byteCount, uploadedAt },
) =>
  database('media')
    .insert({
      user_id: userId,
      key,
      file_id: fileId,
      byte_count: byteCount,
      uploaded_at: uploadedAt,
    })
    .onConflict(['user_id', 'key'])
    .merge();

/** A null `fileId` queues all of the user's files. */
export const queueFileDeletion = (database, { userId, fileId }) =>
  database('file_deletions').insert({ user_id: userId, file_id: fileId });

/** Lists the deletions of `userId`, or of all users when it is undefined. */
export const listFileDeletions = (database, userId) =>
  database('file_deletions')
    .where(userId ? { user_id: userId } : {})
    .select('id', { userId: 'user_id', fileId: 'file_id' });

export const dequeueFileDeletions = (database, ids) =>
  database('file_deletions').whereRaw('id = ANY(?)', [ids]).delete();
