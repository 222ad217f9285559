import { createLogger } from '../src/logger.js';

/** Prints the stack of each server error, and nothing for other requests. */
export const createDevLogger = () =>
  createLogger({
    write: line => {
      const { err } = JSON.parse(line);
      if (err) {
        console.error(err.stack);
      }
    },
  });
