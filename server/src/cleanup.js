import { removeDeletedFiles } from './media/photos.js';
import { deleteExpiredCodes } from './queries/codes.js';
import { deleteUnreferencedMediaBefore } from './queries/media.js';
import { deleteExpiredSessions } from './queries/sessions.js';

const HOUR_MS = 60 * 60 * 1000;
// A photo may arrive before its packet, or after that packet's deletion.
const UNREFERENCED_MEDIA_LIFETIME_MS = 30 * 24 * HOUR_MS;

/** Deletes what has expired. Several instances may run it at once. */
export const deleteExpiredData = async dependencies => {
  const { database, clock, rateLimiter } = dependencies;
  const now = new Date(clock.now());
  await deleteExpiredCodes(database, now);
  await deleteExpiredSessions(database, now);
  await rateLimiter.deleteExpiredCounters();
  await deleteUnreferencedMediaBefore(
    database,
    new Date(now - UNREFERENCED_MEDIA_LIFETIME_MS),
  );
  await removeDeletedFiles(dependencies);
};

/** Runs `deleteExpiredData` at once and then hourly. */
export const startCleanupJob = dependencies => {
  const runCleanup = () =>
    deleteExpiredData(dependencies).catch(error =>
      dependencies.logger.error({ err: error }, 'Cleanup failed'),
    );
  let latestRun = runCleanup();
  const timer = setInterval(() => {
    latestRun = runCleanup();
  }, HOUR_MS);
  return {
    stop: () => {
      clearInterval(timer);
      return latestRun;
    },
  };
};
