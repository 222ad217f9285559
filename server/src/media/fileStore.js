import { randomUUID } from 'node:crypto';
import {
  access,
  constants,
  mkdir,
  readFile,
  rm,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';

const SIZES = ['full', 'thumbnail'];

/**
 * Keeps photos as `<userId>/<fileId>-<size>.jpg`. The server generates both
 * ids, so no client input reaches a path. A file is never rewritten and is
 * readable only once its row is committed, which makes an upload atomic.
 */
export const createFileStore = async mediaDirectory => {
  await mkdir(mediaDirectory, { recursive: true, mode: 0o700 });
  await access(mediaDirectory, constants.W_OK);

  const getUserDirectory = userId => path.join(mediaDirectory, userId);
  const getFilePath = (userId, fileId, size) =>
    path.join(getUserDirectory(userId), `${fileId}-${size}.jpg`);

  /** Writes `{full, thumbnail}` to disk and returns their new file id. */
  const writeFiles = async (userId, bytesBySize) => {
    const fileId = randomUUID();
    await mkdir(getUserDirectory(userId), { recursive: true });
    await Promise.all(
      SIZES.map(size =>
        writeFile(getFilePath(userId, fileId, size), bytesBySize[size], {
          flush: true,
        }),
      ),
    );
    return fileId;
  };

  /** Returns null when the file does not exist. */
  const readBytes = (userId, fileId, size) =>
    readFile(getFilePath(userId, fileId, size)).catch(error => {
      if (error.code === 'ENOENT') {
        return null;
      }
      throw error;
    });

  /** A null `fileId` removes all of the user's files. */
  const removeFiles = async (userId, fileId) => {
    const paths = fileId
      ? SIZES.map(size => getFilePath(userId, fileId, size))
      : [getUserDirectory(userId)];
    await Promise.all(
      paths.map(entryPath => rm(entryPath, { recursive: true, force: true })),
    );
  };

  return { writeFiles, readBytes, removeFiles };
};
