import {
  createPackets,
  requestSignInCode,
  verifySignInCode,
} from '../../../src/store';
import { createPhoneServices, startApp } from './app';
import { createEmail, setUpServer } from './server';

/** Registers hooks for a server, and for apps that are stopped after each test. */
export const setUpApps = () => {
  const server = setUpServer();
  const runningApps = [];

  afterEach(() => runningApps.splice(0).forEach(app => app.stop()));

  const openApp = async (services = createPhoneServices()) => {
    const app = await startApp(server, services);
    runningApps.push(app);
    return app;
  };

  const signIn = async (app, email) => {
    await app.dispatch(requestSignInCode(email, 'en'));
    await app.dispatch(verifySignInCode(email, await server.readCode(email)));
  };

  /** Signs in and syncs. The proxy's log starts empty. */
  const openSyncedApp = async (email = createEmail()) => {
    const app = await openApp();
    await signIn(app, email);
    await app.sync();
    app.proxy.labels.length = 0;
    return { ...app, email };
  };

  /** A synced app whose account has one packet, named Pea. */
  const openAppWithPacket = async () => {
    const app = await openSyncedApp();
    const [packetId] = app.dispatch(createPackets([{ name: 'Pea' }]));
    await app.sync();
    app.proxy.labels.length = 0;
    return { app, packetId };
  };

  const openTwoAppsWithPacket = async () => {
    const { app, packetId } = await openAppWithPacket();
    return { first: app, second: await openSyncedApp(app.email), packetId };
  };

  const restartApp = async app => {
    await app.store.flush();
    app.stop();
    return { ...(await openApp(app.services)), email: app.email };
  };

  return {
    server,
    openApp,
    signIn,
    openSyncedApp,
    openAppWithPacket,
    openTwoAppsWithPacket,
    restartApp,
  };
};
