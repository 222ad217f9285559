const selectSessionId = (database, tokenHash) =>
  database('refresh_tokens')
    .where({ token_hash: tokenHash })
    .select('session_id');

export const insertSession = async (database, { userId, expiresAt }) => {
  const [session] = await database('sessions')
    .insert({ user_id: userId, expires_at: expiresAt })
    .returning('id');
  return session.id;
};

export const hasSession = async (database, { userId, sessionId }) =>
  Boolean(
    await database('sessions')
      .where({ id: sessionId, user_id: userId })
      .first('id'),
  );

/** Locks and extends the token's unexpired session, and returns its ids. */
export const extendSession = async (
  transaction,
  { tokenHash, now, expiresAt },
) => {
  const [session] = await transaction('sessions')
    .whereIn('id', selectSessionId(transaction, tokenHash))
    .where('expires_at', '>', now)
    .update({ expires_at: expiresAt })
    .returning(['id as sessionId', 'user_id as userId']);
  return session;
};

export const deleteSessionByToken = (database, tokenHash) =>
  database('sessions')
    .whereIn('id', selectSessionId(database, tokenHash))
    .delete();

export const deleteExpiredSessions = (database, now) =>
  database('sessions').where('expires_at', '<=', now).delete();

export const insertRefreshToken = (
  database,
  { sessionId, tokenHash, predecessorHash },
) =>
  database('refresh_tokens').insert({
    session_id: sessionId,
    token_hash: tokenHash,
    predecessor_hash: predecessorHash,
  });

export const hasRefreshToken = async (database, tokenHash) =>
  (await selectSessionId(database, tokenHash)).length > 0;

/** Keeps only the used token and its successors. */
export const deleteSupersededTokens = (database, sessionId, usedTokenHash) =>
  database('refresh_tokens')
    .where({ session_id: sessionId })
    .whereNot({ token_hash: usedTokenHash })
    .whereRaw('predecessor_hash IS DISTINCT FROM ?', [usedTokenHash])
    .delete();
