import { readConfig } from './config.js';
import { migrateDatabase } from './database.js';

try {
  const { databaseUrl } = readConfig(process.env, ['databaseUrl']);
  const fileNames = await migrateDatabase(databaseUrl);
  console.log(
    fileNames.length > 0
      ? `Applied ${fileNames.join(', ')}.`
      : 'The database is up to date.',
  );
} catch (error) {
  console.error(error.message || error.code);
  process.exitCode = 1;
}
