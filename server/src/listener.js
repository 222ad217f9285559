import { once } from 'node:events';
import { createServer } from 'node:http';

const DRAIN_TIMEOUT_MS = 10000;
const IDLE_CHECK_INTERVAL_MS = 50;
// Longer than the 60 s for which common proxies keep an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 65000;

/**
 * Serves `handleRequest`. `stop()` refuses new connections and resolves when
 * the requests in flight have ended, or after the drain timeout.
 */
export const startListener = async (handleRequest, { host, port }) => {
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    handleRequest,
  );
  await once(server.listen(port, host), 'listening');

  const stop = async () => {
    const idleTimer = setInterval(
      () => server.closeIdleConnections(),
      IDLE_CHECK_INTERVAL_MS,
    );
    const drainTimer = setTimeout(
      () => server.closeAllConnections(),
      DRAIN_TIMEOUT_MS,
    );
    await once(server.close(), 'close');
    clearInterval(idleTimer);
    clearTimeout(drainTimer);
  };
  return { port: server.address().port, stop };
};
