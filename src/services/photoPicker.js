import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { createCodedError } from './createCodedError';
import { permissions } from './permissions';

const PICKER_OPTIONS = { mediaType: 'photo' };

// The library resolves for a cancellation and for a failure too.
const getPhotoUri = ({ didCancel, errorCode, errorMessage, assets }) => {
  if (didCancel) {
    return null;
  }
  const uri = assets?.[0]?.uri;
  if (!uri) {
    throw createCodedError(
      errorCode ?? 'others',
      errorMessage ?? 'The photo picker returned no asset',
    );
  }
  return uri;
};

export const photoPicker = {
  choosePhoto: async () =>
    getPhotoUri(await launchImageLibrary(PICKER_OPTIONS)),

  takePhoto: async () => {
    // launchCamera needs the permission on Android but does not request it.
    const status = await permissions.requestCamera();
    if (status !== 'granted') {
      throw createCodedError(
        status === 'unavailable' ? 'camera_unavailable' : 'permission',
        `The camera permission status is ${status}`,
      );
    }
    return getPhotoUri(await launchCamera(PICKER_OPTIONS));
  },
};
