import { createAccessTokens } from './auth/accessTokens.js';
import { createRateLimiter, RATE_LIMITS } from './auth/rateLimiter.js';
import { LIMITS } from './contract.js';
import { createDatabase } from './database.js';
import { createMailer } from './mail/mailer.js';
import { createFileStore } from './media/fileStore.js';

/** Builds what routes and jobs receive. The caller destroys `database`. */
export const createDependencies = async (
  config,
  { logger, clock = Date, limits = LIMITS, rateLimits = RATE_LIMITS },
) => {
  const fileStore = await createFileStore(config.mediaDirectory);
  const database = createDatabase(config.databaseUrl, logger);
  return {
    config,
    logger,
    clock,
    limits,
    database,
    fileStore,
    mailer: createMailer(config),
    accessTokens: createAccessTokens(config.jwtSecret, clock),
    rateLimiter: createRateLimiter(database, config.jwtSecret, rateLimits),
  };
};
