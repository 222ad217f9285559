import { useQuery } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';

import { loadPhoto } from '../sync/download';

// Another device's upload changes no row, so a missing photo is asked for again.
const MISSING_PHOTO_INTERVAL_MS = 30000;

const isMissing = query => query.state.data?.isFinal !== true;

/**
 * Returns the local `uri` of a photo in `size` ('thumbnail' or 'full'), and
 * downloads it when needed. `uri` is null while the photo is unavailable.
 */
export const usePhotoUri = (photoKey, size) => {
  const dispatch = useDispatch();
  const { data, isLoading } = useQuery({
    queryKey: ['photo', photoKey, size],
    queryFn: () => dispatch(loadPhoto(photoKey, size)),
    enabled: Boolean(photoKey),
    staleTime: query =>
      isMissing(query) ? MISSING_PHOTO_INTERVAL_MS : Infinity,
    refetchInterval: query => isMissing(query) && MISSING_PHOTO_INTERVAL_MS,
    retry: false,
  });
  return { uri: data?.uri ?? null, isLoading };
};
