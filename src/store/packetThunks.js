import { hasSameMonths } from '../utils/months';
import { SOWING_METHODS, getSowingMonths } from '../utils/packets';
import {
  rowsCreated,
  rowsDeleted,
  rowsEdited,
  uploadsReset,
} from './accountReducer';
import { deletePhotos } from './photoCleanup';
import { PHOTO_FIELD_BY_SIDE } from './photoNames';
import { selectPacketById } from './selectors';

/** Stores all of `photoUris` or none, and returns the packet's photo fields. */
const savePhotos = async (services, photoUris) => {
  const photoFields = {};
  const newPhotoKeys = [];
  try {
    for (const [side, fieldName] of Object.entries(PHOTO_FIELD_BY_SIDE)) {
      if (photoUris[side] === null) {
        photoFields[fieldName] = null;
      } else if (photoUris[side] !== undefined) {
        const photoKey = `${services.createId()}.jpg`;
        photoFields[fieldName] = photoKey;
        newPhotoKeys.push(photoKey);
        await services.photoFiles.savePhoto(photoUris[side], photoKey);
      }
    }
  } catch (error) {
    await deletePhotos(services, newPhotoKeys);
    throw error;
  }
  return { photoFields, newPhotoKeys };
};

const hasPhotoChange = photoUris =>
  Object.values(photoUris).some(uri => uri !== undefined);

// Months that the grower chose replace the frost windows they were derived from.
const getRetainedFrostWindows = (packet, changes) => {
  const editedMethods = SOWING_METHODS.filter(method => {
    const months = getSowingMonths(changes, method);
    return months && !hasSameMonths(months, getSowingMonths(packet, method));
  });
  return packet.frostWindows.filter(
    ({ method }) => !editedMethods.includes(method),
  );
};

/**
 * Resolves to the new id. `photoUris` is `{front?, back?}`. Rejects, and changes
 * nothing, when a photo cannot be stored.
 */
export const createPacket =
  (fields, photoUris = {}) =>
  async (dispatch, getState, { services, persistence }) => {
    const { userId } = getState().account;
    const { photoFields, newPhotoKeys } = hasPhotoChange(photoUris)
      ? await savePhotos(services, photoUris)
      : {};
    if (getState().account.userId !== userId) {
      await deletePhotos(services, newPhotoKeys);
      throw new Error('The account changed while the photos were stored.');
    }
    const id = services.createId();
    const entry = { id, fields: { ...fields, ...photoFields }, newPhotoKeys };
    const now = services.clock.now();
    dispatch(rowsCreated({ type: 'packet', entries: [entry], now }));
    await persistence.flush();
    return id;
  };

/**
 * A null in `photoUris` removes that photo. Editing a packet that was deleted
 * in the meantime does nothing, as a delete is final.
 */
export const updatePacket =
  (id, changes, photoUris = {}) =>
  async (dispatch, getState, { services, persistence }) => {
    const { photoFields, newPhotoKeys = [] } = hasPhotoChange(photoUris)
      ? await savePhotos(services, photoUris)
      : {};
    const packet = selectPacketById(getState(), id);
    if (!packet) {
      await deletePhotos(services, newPhotoKeys);
      return;
    }
    const frostWindows =
      changes.frostWindows ?? getRetainedFrostWindows(packet, changes);
    const entry = {
      id,
      changes: { ...changes, ...photoFields, frostWindows },
      newPhotoKeys,
    };
    const now = services.clock.now();
    dispatch(rowsEdited({ type: 'packet', entries: [entry], now }));
    await persistence.flush();
  };

export const createPackets =
  fieldsList =>
  (dispatch, _getState, { services }) => {
    const entries = fieldsList.map(fields => ({
      id: services.createId(),
      fields,
    }));
    const now = services.clock.now();
    dispatch(rowsCreated({ type: 'packet', entries, now }));
    return entries.map(({ id }) => id);
  };

/** Also removes the packets' plans, photos and pending uploads. */
export const deletePackets = ids => rowsDeleted({ type: 'packet', ids });

export const retryUploads =
  packetId =>
  (dispatch, _getState, { connection }) => {
    dispatch(uploadsReset({ packetIds: [packetId] }));
    return connection.getEngine().uploadNow();
  };
