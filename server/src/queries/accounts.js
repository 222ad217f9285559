import { Problem } from '../problems.js';

const selectUser = (database, userId) =>
  database('users')
    .where({ id: userId })
    .first({ lastChangedAt: 'last_changed_at' });

// The account can be deleted between authentication and the transaction.
const requireUser = user => {
  if (!user) {
    throw new Problem('invalid_access_token');
  }
  return user;
};

export const getUser = async (database, userId) =>
  requireUser(await selectUser(database, userId));

/** Serializes the account's writes, across instances, until the commit. */
export const lockUser = async (transaction, userId) =>
  requireUser(await selectUser(transaction, userId).forNoKeyUpdate());

export const findUserId = async (database, email) =>
  (await database('users').where({ email }).first('id'))?.id;

export const upsertUser = async (database, email) => {
  const [user] = await database('users')
    .insert({ email })
    .onConflict('email')
    .merge()
    .returning('id');
  return user.id;
};

export const setLastChangedAt = (transaction, userId, lastChangedAt) =>
  transaction('users')
    .where({ id: userId })
    .update({ last_changed_at: lastChangedAt });

/** Cascades to the user's rows. Returns the address, if the user existed. */
export const deleteUser = async (database, userId) => {
  const [user] = await database('users').where({ id: userId }).delete('email');
  return user?.email;
};
