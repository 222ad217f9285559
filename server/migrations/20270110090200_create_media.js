export const up = knex =>
  knex.raw(`
    CREATE TABLE media (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      key text NOT NULL,
      file_id uuid NOT NULL,
      byte_count integer NOT NULL,
      uploaded_at timestamptz(3) NOT NULL,
      PRIMARY KEY (user_id, key)
    );

    -- Files to remove, queued in the transaction that deletes their rows, so
    -- that a crash leaves none behind. A null file_id means all of the user's.
    CREATE TABLE file_deletions (
      id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
      user_id uuid NOT NULL,
      file_id uuid
    );
  `);

export const down = knex => knex.raw('DROP TABLE file_deletions, media');
