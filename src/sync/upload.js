import { putPhoto } from '../api/media';
import { uploadFailed, uploadRemoved } from '../store/accountReducer';
import { hasEditedFields } from '../store/accountState';
import { isUploadFailed } from '../store/pendingUploads';
import { PHOTO_FIELD_BY_SIDE } from '../store/photoNames';
import {
  selectCanReachServer,
  selectUploadsByPacketId,
} from '../store/selectors';
import { createSerialRunner } from './serialRunner';

const FIRST_BACKOFF_MS = 2000;

// The server deletes a photo with its packet, so it must know the key first.
const isPhotoKeyConfirmed = change =>
  change === undefined ||
  (hasEditedFields(change) &&
    !change.rejection &&
    Object.values(PHOTO_FIELD_BY_SIDE).every(
      fieldName => !change.fieldUpdatedAt[fieldName],
    ));

const findNextUpload = state =>
  Object.values(selectUploadsByPacketId(state))
    .flat()
    .find(
      upload =>
        !isUploadFailed(upload) &&
        isPhotoKeyConfirmed(state.account.packet.change[upload.packetId]),
    );

/** Uploads pending photos one at a time. A failure pauses the whole queue. */
export const createUploader = ({ store, session, services }) => {
  let backoffTimer = null;

  const canUpload = () =>
    session.isActive() && selectCanReachServer(store.getState());

  const cancelBackoff = () => {
    clearTimeout(backoffTimer);
    backoffTimer = null;
  };

  const uploadNow = () => {
    cancelBackoff();
    return uploadPending();
  };

  const handleFailure = (upload, error) => {
    if (session.isActive() && error.code === 'missing_file') {
      store.dispatch(uploadRemoved(upload));
    } else if (canUpload()) {
      store.dispatch(uploadFailed(upload));
      if (!isUploadFailed({ attempts: upload.attempts + 1 })) {
        const delayMs = FIRST_BACKOFF_MS * 2 ** upload.attempts;
        backoffTimer = setTimeout(uploadNow, delayMs);
      }
    }
  };

  const uploadPending = createSerialRunner(async () => {
    while (canUpload() && backoffTimer === null) {
      const upload = findNextUpload(store.getState());
      if (!upload) {
        return;
      }
      const photo = { photoKey: upload.targetKey, fileName: upload.localUri };
      try {
        await putPhoto(session, services.photoFiles, photo);
        session.assertActive();
        store.dispatch(uploadRemoved(upload));
      } catch (error) {
        handleFailure(upload, error);
      }
    }
  });

  return { uploadPending, uploadNow, cancelBackoff };
};
