/** Resolves on the first SIGINT or SIGTERM. Later ones are ignored. */
export const waitForShutdownSignal = () =>
  new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
