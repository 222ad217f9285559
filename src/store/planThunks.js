import { rowsCreated, rowsDeleted, rowsEdited } from './accountReducer';
import { selectPacketById, selectPlanById } from './selectors';

/** Returns the new ids. A plan whose packet was deleted is not created. */
export const createPlans =
  fieldsList =>
  (dispatch, getState, { services }) => {
    const entries = fieldsList
      .filter(({ packetId }) => selectPacketById(getState(), packetId))
      .map(fields => ({ id: services.createId(), fields }));
    const now = services.clock.now();
    dispatch(rowsCreated({ type: 'plan', entries, now }));
    return entries.map(({ id }) => id);
  };

/**
 * `entries` is `[{id, changes}]`. A plan's `packetId` is fixed, so that every
 * device agrees on which plans a deleted packet takes with it.
 */
export const updatePlans =
  entries =>
  (dispatch, getState, { services }) => {
    for (const { id, changes } of entries) {
      const plan = selectPlanById(getState(), id);
      if (plan && changes.packetId && changes.packetId !== plan.packetId) {
        throw new Error(`packetId of plan ${id} cannot be changed.`);
      }
    }
    const now = services.clock.now();
    dispatch(rowsEdited({ type: 'plan', entries, now }));
  };

export const deletePlans = ids => rowsDeleted({ type: 'plan', ids });
