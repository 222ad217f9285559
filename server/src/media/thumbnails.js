import sharp from 'sharp';
import { Problem } from '../problems.js';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const THUMBNAIL_SIDE_PX = 320;
// At the lowest quality even random noise fits the thumbnail limit.
const THUMBNAIL_QUALITIES = [75, 55, 35, 15, 1];

const rejectPhoto = () => {
  throw new Problem('invalid_photo');
};

const decodeDownscaled = async (bytes, maxPixelCount) => {
  // Keeps other formats away from their decoders.
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    rejectPhoto();
  }
  const image = sharp(bytes, { failOn: 'error', limitInputPixels: false });
  // Reads only the header, so an oversized photo is refused without decoding.
  const { width, height } = await image.metadata().catch(rejectPhoto);
  if (width * height > maxPixelCount) {
    throw new Problem('photo_pixel_limit_exceeded', {
      detail: `The photo has ${width * height} pixels; the limit is ${maxPixelCount}.`,
    });
  }
  return image
    .autoOrient()
    .resize(THUMBNAIL_SIDE_PX, THUMBNAIL_SIDE_PX, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(rejectPhoto);
};

/**
 * Returns an upright thumbnail at the best quality that fits its byte limit.
 * Throws a 422 unless `bytes` is a decodable JPEG within the pixel limit.
 */
export const createThumbnail = async (bytes, limits) => {
  const { data, info } = await decodeDownscaled(bytes, limits.photoPixelCount);
  let thumbnail;
  for (const quality of THUMBNAIL_QUALITIES) {
    thumbnail = await sharp(data, { raw: info }).jpeg({ quality }).toBuffer();
    if (thumbnail.length <= limits.thumbnailByteCount) {
      break;
    }
  }
  return thumbnail;
};
