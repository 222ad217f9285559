export const up = knex =>
  knex.raw(`
    CREATE TABLE users (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      email text NOT NULL UNIQUE,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      -- The latest changed_at of the user's rows and tombstones.
      last_changed_at timestamptz(3) NOT NULL DEFAULT 'epoch'
    );

    CREATE TABLE codes (
      email text NOT NULL,
      purpose text NOT NULL,
      code_hash bytea NOT NULL,
      attempt_count integer NOT NULL,
      expires_at timestamptz(3) NOT NULL,
      PRIMARY KEY (email, purpose)
    );

    CREATE TABLE sessions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      expires_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON sessions (user_id);

    CREATE TABLE refresh_tokens (
      token_hash bytea PRIMARY KEY,
      session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
      predecessor_hash bytea
    );
    CREATE INDEX ON refresh_tokens (session_id);

    -- rate-limiter-flexible requires these columns, in this order.
    CREATE TABLE rate_limits (
      key varchar(255) PRIMARY KEY,
      points integer NOT NULL DEFAULT 0,
      expire bigint
    );
  `);

export const down = knex =>
  knex.raw('DROP TABLE rate_limits, refresh_tokens, sessions, codes, users');
