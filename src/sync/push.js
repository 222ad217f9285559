import { deleteRow, putRow } from '../api/rows';
import { postChanges } from '../api/sync';
import { changesPushed } from '../store/accountReducer';
import { getRecord, hasEditedFields } from '../store/accountState';
import { ROW_TYPES } from '../store/rowTypes';
import { noticeRaised } from '../store/runtimeSlice';

/**
 * Lists the changes to send. Deletes go first, as they free room under the
 * account's limits, and packets go before their plans.
 */
export const listPendingChanges = (account, includeRejected = false) => {
  const deletes = [];
  const puts = [];
  for (const type of ROW_TYPES) {
    for (const [id, change] of Object.entries(account[type].change)) {
      if (includeRejected || !change.rejection) {
        (change.isDelete ? deletes : puts).push({ type, id });
      }
    }
  }
  return [...deletes, ...puts];
};

const toWrite = ({ type, id, row, change }) => {
  const target = type === 'settings' ? { type } : { type, id };
  if (change.isDelete) {
    return { ...target, operation: 'delete' };
  }
  const { id: rowId, userId, ...body } = row;
  if (hasEditedFields(change)) {
    body.fieldUpdatedAt = change.fieldUpdatedAt;
  }
  return { ...target, operation: 'put', row: body };
};

const sendSingleWrite = async (session, { type, id, operation, row }) => {
  try {
    if (operation === 'delete') {
      await deleteRow(session, type, id);
      return { status: 204 };
    }
    return { status: 200, row: await putRow(session, type, id, row) };
  } catch (error) {
    const { status, code, fields } = error;
    // Without a problem code, the answer came from a proxy and not from the API.
    if (code && [410, 413, 422].includes(status)) {
      return { status, code, fields };
    }
    throw error;
  }
};

const sendWrites = async (session, writes) =>
  writes.length === 1
    ? [await sendSingleWrite(session, writes[0])]
    : (await postChanges(session, writes)).results;

const toOutcome = ({ status, row, code, fields = [] }) => {
  if (status === 200) {
    return { row };
  }
  return status === 204 || status === 410
    ? { isDeleted: true }
    : { rejection: { code, fields } };
};

/** Sends the changes that are pending at the call, `batchSize` at a time. */
export const pushChanges = async (
  { store, session, persistence },
  { batchSize, includeRejected },
) => {
  const pending = listPendingChanges(store.getState().account, includeRejected);
  for (let index = 0; index < pending.length; index += batchSize) {
    const { account } = store.getState();
    const records = pending
      .slice(index, index + batchSize)
      .map(({ type, id }) => ({ type, id, ...getRecord(account, type, id) }))
      .filter(({ change }) => change);
    if (records.length === 0) {
      continue;
    }
    // An edit time that reached the server must not be used again after a restart.
    await persistence.flush();
    const answers = await sendWrites(session, records.map(toWrite));
    session.assertActive();
    const results = records.map(({ type, id, change }, recordIndex) => ({
      type,
      id,
      sentChange: change,
      ...toOutcome(answers[recordIndex]),
    }));
    store.dispatch(changesPushed({ results }));
    if (
      results.some(result => result.rejection && !result.sentChange.rejection)
    ) {
      store.dispatch(noticeRaised('changeRejected'));
    }
  }
};
