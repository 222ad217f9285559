export const upsertCode = (database, { email, purpose, codeHash, expiresAt }) =>
  database('codes')
    .insert({
      email,
      purpose,
      code_hash: codeHash,
      attempt_count: 0,
      expires_at: expiresAt,
    })
    .onConflict(['email', 'purpose'])
    .merge();

/** Returns the code's hash, unless the code is absent, expired or exhausted. */
export const countCodeAttempt = async (
  database,
  { email, purpose, now, maxAttemptCount },
) => {
  const [code] = await database('codes')
    .where({ email, purpose })
    .where('expires_at', '>', now)
    .where('attempt_count', '<', maxAttemptCount)
    .increment('attempt_count')
    .returning('code_hash');
  return code?.code_hash;
};

/** Returns true for only one of several concurrent calls. */
export const deleteCode = async (database, { email, purpose, codeHash }) =>
  (await database('codes')
    .where({ email, purpose, code_hash: codeHash })
    .delete()) > 0;

export const deleteCodesByEmail = (database, email) =>
  database('codes').where({ email }).delete();

export const deleteExpiredCodes = (database, now) =>
  database('codes').where('expires_at', '<=', now).delete();
