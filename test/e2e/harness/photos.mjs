import path from 'node:path';
import { SAMPLE_PHOTO_DIRECTORY } from '../../../dev/previewMiddleware.js';

/** Resolves a sample photo's file name; an absolute path is returned as it is. */
export const resolvePhotoPath = photo =>
  path.resolve(SAMPLE_PHOTO_DIRECTORY, photo);
