import { startDisposableServer } from '../../../server/dev/disposableServer.js';
import { createAccount } from './account.mjs';
import { launchBrowser } from './browser.mjs';
import { openDevice } from './device.mjs';

/** Starts a disposable server and a browser for the preview at previewUrl. */
export const startEnvironment = async previewUrl => {
  const browser = await launchBrowser();
  const server = await startDisposableServer().catch(async error => {
    await browser.close();
    throw error;
  });
  const devices = [];

  /** Closes the open devices, and returns the errors that their pages logged. */
  const closeDevices = async () => {
    const closedDevices = devices.splice(0);
    await Promise.all(closedDevices.map(device => device.close()));
    return closedDevices.flatMap(device => device.errors);
  };

  return {
    browser,
    server,
    devices,
    closeDevices,
    createAccount: contents => createAccount(server, contents),
    openDevice: async ({ account, ...options } = {}) => {
      const device = await openDevice({ browser, previewUrl, server }, options);
      devices.push(device);
      if (account) {
        await device.signIn(account.email);
      }
      return device;
    },
    stop: async () => {
      await closeDevices();
      await browser.close();
      await server.stop();
    },
  };
};
