import { PACKET_SIDES, getPacketPhotos } from '../../utils/packets';

/**
 * Lists the photos that the form shows. In `photoUris`, a uri replaces the
 * stored photo of that side and null removes it.
 */
export const getFormPhotos = (initialFields, photoUris) => {
  const storedPhotos = getPacketPhotos(initialFields);
  return PACKET_SIDES.map(side =>
    photoUris[side] === undefined
      ? storedPhotos.find(photo => photo.side === side)
      : photoUris[side] && { side, uri: photoUris[side] },
  ).filter(Boolean);
};
