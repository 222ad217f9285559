import { fileURLToPath } from 'node:url';
import knex from 'knex';
import pg from 'pg';

const MIGRATION_DIRECTORY = fileURLToPath(
  new URL('../migrations', import.meta.url),
);
const CONNECT_TIMEOUT_MS = 5000;
const STATEMENT_TIMEOUT_MS = 30000;

const SOCKET_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];
// SQLSTATE classes: connection, insufficient resources, operator intervention.
const UNAVAILABLE_SQLSTATE = /^(08|53|57)[0-9A-Z]{3}$/;
// pg reports a lost connection and its own timeouts without an error code.
const LOST_CONNECTION_MESSAGE =
  /Connection terminated|not queryable|timeout expired|Query read timeout/;

// By default pg parses a date as local midnight, which shifts the day in JSON.
const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(pg.types.builtins.DATE, text => text);

export const createDatabase = (databaseUrl, logger) =>
  knex({
    client: 'pg',
    connection: {
      connectionString: databaseUrl,
      types: typeParsers,
      keepAlive: true,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      statement_timeout: STATEMENT_TIMEOUT_MS,
      query_timeout: STATEMENT_TIMEOUT_MS + CONNECT_TIMEOUT_MS,
      // Releases the user's row lock when an instance freezes in a transaction.
      idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
    },
    pool: { min: 0, max: 10 },
    acquireConnectionTimeout: 2 * CONNECT_TIMEOUT_MS,
    // Keeps bound values out of error messages, and so out of the log.
    compileSqlOnError: false,
    log: {
      warn: message => logger.warn(message),
      error: message => logger.error(message),
    },
  });

/** Applies the pending migrations and returns their file names. */
export const migrateDatabase = async databaseUrl => {
  // A separate connection, because a migration may exceed the statement timeout.
  const database = knex({
    client: 'pg',
    connection: databaseUrl,
    migrations: { directory: MIGRATION_DIRECTORY },
  });
  try {
    const [, fileNames] = await database.migrate.latest();
    return fileNames;
  } finally {
    await database.destroy();
  }
};

export const isDatabaseUnavailableError = error =>
  error instanceof knex.KnexTimeoutError ||
  error.syscall === 'connect' ||
  SOCKET_ERROR_CODES.includes(error.code) ||
  UNAVAILABLE_SQLSTATE.test(error.code) ||
  LOST_CONNECTION_MESSAGE.test(error.message);
