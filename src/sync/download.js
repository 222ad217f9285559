import { getPhoto } from '../api/media';
import { deletePhotos } from '../store/photoCleanup';
import { getThumbnailFileName } from '../store/photoNames';
import { selectCanReachServer } from '../store/selectors';

/**
 * Resolves to `{uri, isFinal}` for a photo in `size` ('thumbnail' or 'full'),
 * which is downloaded once and kept. While the server cannot supply it,
 * `isFinal` is false and `uri` is the stored thumbnail or null.
 */
export const loadPhoto =
  (photoKey, size) =>
  async (_dispatch, getState, { services, connection }) => {
    const { photoFiles } = services;
    const session = connection.getSession();
    const thumbnailFileName = getThumbnailFileName(photoKey);
    const fullUri = await photoFiles.findPhotoUri(photoKey);
    if (fullUri) {
      return { uri: fullUri, isFinal: true };
    }
    const thumbnailUri = await photoFiles.findPhotoUri(thumbnailFileName);
    const stored = {
      uri: thumbnailUri,
      isFinal: thumbnailUri !== null && size === 'thumbnail',
    };
    if (stored.isFinal || !selectCanReachServer(getState())) {
      return stored;
    }
    const fileName = size === 'full' ? photoKey : thumbnailFileName;
    const { userId } = getState().account;
    try {
      await getPhoto(session, photoFiles, { photoKey, fileName, size });
      return { uri: await photoFiles.findPhotoUri(fileName), isFinal: true };
    } catch {
      // The file may have arrived after sign-out removed the account's photos.
      if (!getState().session.emailByUserId[userId]) {
        await deletePhotos(services, [photoKey]);
      }
      return stored;
    }
  };
