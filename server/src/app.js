import compression from 'compression';
import express from 'express';
import OpenApiValidator from 'express-openapi-validator';
import helmet from 'helmet';
import pinoHttp from 'pino-http';
import { CONTRACT_PATH } from './contract.js';
import { LOG_SERIALIZERS } from './logger.js';
import { createAuthenticator } from './middleware/authenticator.js';
import { sendProblem } from './middleware/errors.js';
import { Problem } from './problems.js';
import { createAccountRouter } from './routes/accounts.js';
import { createCodeRouter } from './routes/codes.js';
import { createHealthRouter } from './routes/health.js';
import { createMediaRouter } from './routes/media.js';
import { createPageRouter } from './routes/pages.js';
import { createRowRouter } from './routes/rows.js';
import { createSessionRouter } from './routes/sessions.js';
import { createSyncRouter } from './routes/sync.js';

// Faster than the default level, 6, for about 8% more bytes in a sync page.
const GZIP_LEVEL = 3;
const ROW_PATHS = ['/packets', '/plans', '/settings'];
const PRIVATE_PATHS = [...ROW_PATHS, '/account', '/media', '/sync'];

const disableCaching = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

const rejectUnknownPath = () => {
  throw new Problem('not_found');
};

export const createApp = dependencies => {
  const { config, limits, logger } = dependencies;
  const app = express();
  app.set('etag', false);
  app.set('trust proxy', config.trustedProxyCount);

  app.use(
    pinoHttp({ logger, serializers: LOG_SERIALIZERS, wrapSerializers: false }),
    helmet({
      contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
    }),
    compression({ level: GZIP_LEVEL }),
    disableCaching,
    createHealthRouter(dependencies),
    createPageRouter(dependencies),
  );

  // The API serves no document, so its policy allows nothing, in fewer bytes.
  app.use(
    helmet.contentSecurityPolicy({
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    }),
  );

  // Authentication comes first, so an anonymous client gets no large body parsed.
  app.use(PRIVATE_PATHS, createAuthenticator(dependencies));
  app.use('/auth', express.json({ limit: limits.authBodyByteCount }));
  app.use(ROW_PATHS, express.json({ limit: limits.rowBodyByteCount }));
  app.use('/sync', express.json({ limit: limits.batchBodyByteCount }));
  app.use(
    '/media',
    express.raw({ type: 'image/jpeg', limit: limits.photoByteCount }),
  );
  app.use(
    OpenApiValidator.middleware({
      apiSpec: CONTRACT_PATH,
      ajvFormats: { mode: 'full' },
      validateRequests: { allErrors: true },
      validateSecurity: false,
      fileUploader: false,
    }),
  );

  app.use(
    createCodeRouter(dependencies),
    createSessionRouter(dependencies),
    createAccountRouter(dependencies),
    createSyncRouter(dependencies),
    createRowRouter(dependencies),
    createMediaRouter(dependencies),
    rejectUnknownPath,
    sendProblem,
  );
  return app;
};
