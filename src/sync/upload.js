import { putPhoto } from '../api/media';
import { uploadFailed, uploadRemoved } from '../store/accountReducer';
import { isUploadFailed } from '../store/pendingUploads';
import {
  selectCanReachServer,
  selectUploadsByPacketId,
} from '../store/selectors';
import { createSerialRunner } from './serialRunner';

const FIRST_BACKOFF_MS = 2000;

// The server deletes a photo with its packet, so the packet is confirmed first.
const findNextUpload = state =>
  Object.values(selectUploadsByPacketId(state))
    .flat()
    .find(
      upload =>
        !isUploadFailed(upload) &&
        !state.account.packet.change[upload.packetId],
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
