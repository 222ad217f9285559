import { createApp } from './app.js';
import { startCleanupJob } from './cleanup.js';
import { readConfig } from './config.js';
import { createDependencies } from './dependencies.js';
import { startListener } from './listener.js';
import { createLogger } from './logger.js';
import { waitForShutdownSignal } from './signals.js';

const runServer = async () => {
  const shutdownSignal = waitForShutdownSignal();
  const config = readConfig(process.env);
  const logger = createLogger();
  const dependencies = await createDependencies(config, { logger });
  const listener = await startListener(createApp(dependencies), config);
  const cleanupJob = startCleanupJob(dependencies);
  logger.info({ host: config.host, port: listener.port }, 'Listening');

  logger.info({ signal: await shutdownSignal }, 'Shutting down');
  await Promise.all([listener.stop(), cleanupJob.stop()]);
  await dependencies.database.destroy();
};

try {
  await runServer();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
