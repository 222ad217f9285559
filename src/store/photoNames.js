export const PHOTO_FIELD_BY_SIDE = {
  front: 'frontPhotoKey',
  back: 'backPhotoKey',
};

export const getPhotoKeys = packet =>
  [packet?.frontPhotoKey, packet?.backPhotoKey].filter(Boolean);

export const getThumbnailFileName = photoKey => `thumbnail-${photoKey}`;

/** A full-size photo is stored under its key. */
export const getPhotoFileNames = photoKey => [
  photoKey,
  getThumbnailFileName(photoKey),
];
