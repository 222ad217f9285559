import { waitUntil } from './waitUntil.js';

/**
 * Stalls every batch at its last statement, after its rows are written and
 * before its commit, until `release()`.
 */
export const stallBatches = async (context, database) => {
  const transaction = await database.transaction();
  context.after(() => transaction.isCompleted() || transaction.rollback());
  // SHARE mode admits a batch's row lock, but not its update of the user.
  await transaction.raw('LOCK TABLE users IN SHARE MODE');
  const countStalledBatches = async () => {
    const { rows } = await database.raw(
      `SELECT FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rows.length;
  };
  return {
    waitForBatches: count =>
      waitUntil(async () => (await countStalledBatches()) >= count),
    release: () => transaction.commit(),
  };
};
