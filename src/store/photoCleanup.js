import { getPhotoFileNames, getPhotoKeys } from './photoNames';
import { readAccount } from './storageFormat';

// A file that cannot be deleted is found again by `deleteUnusedPhotos`.
const deleteFiles = async ({ photoFiles, crashReporter }, fileNames) => {
  for (const fileName of fileNames) {
    await photoFiles.deletePhoto(fileName).catch(crashReporter.recordError);
  }
};

export const deletePhotos = (services, photoKeys) =>
  deleteFiles(services, photoKeys.flatMap(getPhotoFileNames));

/**
 * Deletes each photo file that no account on the device refers to. Call it only
 * while no packet is being saved, since a new file precedes its row.
 */
export const deleteUnusedPhotos =
  () =>
  async (_dispatch, getState, { services }) => {
    const unusedFileNames = new Set(await services.photoFiles.listPhotos());
    if (unusedFileNames.size === 0) {
      return;
    }
    for (const userId of Object.keys(getState().session.emailByUserId)) {
      const { account } = getState();
      const { packet } =
        userId === account.userId
          ? account
          : await readAccount(services.keyValueStorage, userId);
      Object.values(packet.row)
        .flatMap(getPhotoKeys)
        .flatMap(getPhotoFileNames)
        .forEach(fileName => unusedFileNames.delete(fileName));
    }
    await deleteFiles(services, unusedFileNames);
  };
