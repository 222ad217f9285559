import { getPhotoKeys } from './photoNames';

const MAX_UPLOAD_ATTEMPTS = 5;

export const isUploadFailed = upload => upload.attempts >= MAX_UPLOAD_ATTEMPTS;

// `localUri` holds a file name, as the app's base directory changes on iOS.
const createUpload = (packetId, photoKey) => ({
  localUri: photoKey,
  targetKey: photoKey,
  packetId,
  attempts: 0,
});

/** Returns the uploads of `row`: undefined for none, `uploads` if unchanged. */
export const reconcileUploads = (row, uploads = [], newPhotoKeys = []) => {
  if (uploads.length === 0 && newPhotoKeys.length === 0) {
    return undefined;
  }
  const photoKeys = getPhotoKeys(row);
  const retained = uploads.filter(({ targetKey }) =>
    photoKeys.includes(targetKey),
  );
  if (retained.length === uploads.length && newPhotoKeys.length === 0) {
    return uploads;
  }
  const added = newPhotoKeys.map(photoKey => createUpload(row.id, photoKey));
  return retained.length + added.length > 0
    ? [...retained, ...added]
    : undefined;
};

const updateUploads = (draft, packetId, transform) => {
  const record = draft.getRecord('packet', packetId);
  const uploads = transform(record.uploads ?? []);
  draft.setRecord('packet', packetId, {
    ...record,
    uploads: uploads.length > 0 ? uploads : undefined,
  });
};

export const removeUpload = (draft, { packetId, targetKey }) =>
  updateUploads(draft, packetId, uploads =>
    uploads.filter(upload => upload.targetKey !== targetKey),
  );

export const countUploadAttempt = (draft, { packetId, targetKey }) =>
  updateUploads(draft, packetId, uploads =>
    uploads.map(upload =>
      upload.targetKey === targetKey
        ? { ...upload, attempts: upload.attempts + 1 }
        : upload,
    ),
  );

export const resetUploadAttempts = (draft, { packetIds }) =>
  packetIds.forEach(packetId =>
    updateUploads(draft, packetId, uploads =>
      uploads.map(upload => ({ ...upload, attempts: 0 })),
    ),
  );
