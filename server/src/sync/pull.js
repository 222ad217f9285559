import { getUser } from '../queries/accounts.js';
import {
  findPageEnd,
  listChangedRows,
  listChangedTombstones,
} from '../queries/sync.js';

const EMPTY_PAGE = { packets: [], plans: [], settings: null, tombstones: [] };

const readPage = async (transaction, userId, since, pageRowCount) => {
  const { lastChangedAt } = await getUser(transaction, userId);
  if (since >= lastChangedAt) {
    return { ...EMPTY_PAGE, cursor: lastChangedAt, hasMore: false };
  }
  const cursor =
    (await findPageEnd(transaction, { userId, since, pageRowCount })) ??
    lastChangedAt;
  const range = { userId, since, until: cursor };
  return {
    packets: await listChangedRows(transaction, 'packet', range),
    plans: await listChangedRows(transaction, 'plan', range),
    settings:
      (await listChangedRows(transaction, 'settings', range))[0] ?? null,
    tombstones: await listChangedTombstones(transaction, range),
    cursor,
    hasMore: cursor < lastChangedAt,
  };
};

/** Reads, from one snapshot, the page of changes after the Date `since`. */
export const pullChanges = ({ database, limits }, userId, since) =>
  database.transaction(
    transaction => readPage(transaction, userId, since, limits.pageRowCount),
    { isolationLevel: 'repeatable read', readOnly: true },
  );
