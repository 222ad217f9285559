import { createApiSession } from '../api/session';
import { selectSessionStatus } from '../store/selectors';
import { sessionExpired } from '../store/sessionSlice';
import { createSyncEngine } from './engine';

const selectSignedInUserId = state =>
  selectSessionStatus(state) === 'signedIn' ? state.session.userId : null;

/**
 * Keeps one API session and one sync engine for each sign-in, and ends both
 * with it. While nobody is signed in, they make no request.
 */
export const createConnection = (store, dependencies) => {
  let current;

  const open = userId => {
    const session = createApiSession({
      client: dependencies.client,
      services: dependencies.services,
      userId,
      onExpired: () => store.dispatch(sessionExpired()),
    });
    const engine = createSyncEngine({ ...dependencies, store, session });
    current = { userId, session, engine };
  };

  open(null);
  store.subscribe(() => {
    const userId = selectSignedInUserId(store.getState());
    if (userId !== current.userId) {
      current.engine.end();
      open(userId);
    }
  });

  return {
    getSession: () => current.session,
    getEngine: () => current.engine,
  };
};
