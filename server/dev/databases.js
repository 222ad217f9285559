import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { migrateDatabase } from '../src/database.js';

const LINUX_SOCKET_DIRECTORY = '/var/run/postgresql';
const CONNECT_TIMEOUT_MS = 5000;
const UNKNOWN_DATABASE_SQLSTATE = '3D000';

/**
 * Returns DATABASE_URL, else the local PostgreSQL as the current user. Linux
 * packages ask for a password over TCP, but not on their socket.
 */
export const getDevDatabaseUrl = () => {
  if (process.env.DATABASE_URL) {
    return process.env.DATABASE_URL;
  }
  const username = encodeURIComponent(
    process.env.PGUSER ?? userInfo().username,
  );
  const url = `postgresql://${username}@localhost:5432/sowshelf_dev`;
  return existsSync(`${LINUX_SOCKET_DIRECTORY}/.s.PGSQL.5432`)
    ? `${url}?host=${LINUX_SOCKET_DIRECTORY}`
    : url;
};

const replaceDatabaseName = (databaseUrl, databaseName) =>
  Object.assign(new URL(databaseUrl), { pathname: databaseName }).href;

const runStatement = async (databaseUrl, statement) => {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
};

const runAdminStatement = (databaseUrl, statement) =>
  runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);

const createDatabaseIfMissing = async databaseUrl => {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE_SQLSTATE) {
      throw error;
    }
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runAdminStatement(
      databaseUrl,
      `CREATE DATABASE ${pg.escapeIdentifier(name)}`,
    );
  }
};

/** Creates the database if it is missing, and migrates it. */
export const prepareDatabase = async databaseUrl => {
  await createDatabaseIfMissing(databaseUrl).catch(error => {
    throw new Error(
      `Cannot use PostgreSQL (${error.message || error.code}). Start it, or set ` +
        'DATABASE_URL to a role that may create databases, such as ' +
        'postgresql://user:password@localhost:5432/sowshelf_dev',
      { cause: error },
    );
  });
  await migrateDatabase(databaseUrl);
};

/** Creates a migrated database with a random name, beside the dev database. */
export const createDisposableDatabase = async () => {
  const name = `sowshelf_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), name);
  await prepareDatabase(databaseUrl);
  return {
    databaseUrl,
    drop: () =>
      runAdminStatement(databaseUrl, `DROP DATABASE ${name} WITH (FORCE)`),
  };
};
