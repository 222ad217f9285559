import { getSyncPage } from '../api/sync';
import { rowsPulled, syncPositionChanged } from '../store/accountReducer';
import { selectPacketById } from '../store/selectors';

/** Applies every page of changes since the stored cursor. */
export const pullChanges = async ({ store, session, services }) => {
  // A plan can arrive before its packet. It waits here, and holds the stored
  // cursor back, so that an interrupted pull fetches it again.
  const waitingPlans = new Map();
  let { cursor } = store.getState().account;
  let hasMore = true;
  while (hasMore) {
    const page = await getSyncPage(session, cursor);
    session.assertActive();
    ({ cursor, hasMore } = page);
    page.plans.forEach(plan => waitingPlans.set(plan.id, plan));
    page.tombstones
      .filter(({ type }) => type === 'plan')
      .forEach(({ id }) => waitingPlans.delete(id));
    store.dispatch(rowsPulled({ ...page, plans: [...waitingPlans.values()] }));

    const state = store.getState();
    for (const { id, packetId } of waitingPlans.values()) {
      if (selectPacketById(state, packetId)) {
        waitingPlans.delete(id);
      }
    }
    if (hasMore && waitingPlans.size === 0) {
      store.dispatch(syncPositionChanged({ cursor }));
    }
  }
  // A plan that still waits belongs to a packet that this device has deleted.
  const lastSyncedAt = new Date(services.clock.now()).toISOString();
  store.dispatch(syncPositionChanged({ cursor, lastSyncedAt }));
};
