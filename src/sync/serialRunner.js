/**
 * Returns `run()`, which starts `task` as soon as no earlier run is active.
 * Calls made during a run share one following run. `task` must not reject.
 */
export const createSerialRunner = task => {
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(() => {
        isRunQueued = false;
        return task();
      });
    }
    return lastRun;
  };
};
