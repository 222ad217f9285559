import cors from 'cors';
import { createApp } from '../src/app.js';
import { RATE_LIMITS } from '../src/auth/rateLimiter.js';
import { createDependencies } from '../src/dependencies.js';
import { startListener } from '../src/listener.js';

// A phone needs no CORS; the browser preview on another port does.
const allowPreview = cors({
  origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
  maxAge: 7200,
});

// All clients share the loopback address, and one address signs in many times.
const DEV_RATE_LIMITS = {
  ...RATE_LIMITS,
  requestsPerIp: { points: 1_000_000, duration: 60 },
  requestsPerEmail: { points: 1_000_000, duration: 60 },
  failuresPerIp: { points: 1_000_000, duration: 60 },
};

/** Starts the API for the preview. `options` goes to `createDependencies`. */
export const startDevApi = async (config, options) => {
  const dependencies = await createDependencies(
    {
      mailFrom: 'Sowshelf <hello@sowshelf.test>',
      trustedProxyCount: 0,
      ...config,
    },
    { rateLimits: DEV_RATE_LIMITS, ...options },
  );
  const app = createApp(dependencies);
  const listener = await startListener(
    (request, response) =>
      allowPreview(request, response, () => app(request, response)),
    config,
  );
  const stop = async () => {
    await listener.stop();
    await dependencies.database.destroy();
  };
  return { port: listener.port, dependencies, stop };
};
