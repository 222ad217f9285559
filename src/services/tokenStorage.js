import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { keyValueStorage } from './keyValueStorage';

const SERVICE = 'app.sowshelf.session';
// The iOS keychain survives an uninstall; this key does not.
const INSTALLATION_STORAGE_KEY = 'tokenStorage:hasSaved';

const clear = async () => {
  await resetGenericPassword({ service: SERVICE });
};

export const tokenStorage = {
  load: async () => {
    if (!(await keyValueStorage.getItem(INSTALLATION_STORAGE_KEY))) {
      await clear();
      return null;
    }
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? JSON.parse(credentials.password) : null;
  },

  save: async tokens => {
    const result = await setGenericPassword('session', JSON.stringify(tokens), {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`The keychain did not store the service ${SERVICE}`);
    }
    await keyValueStorage.setItem(INSTALLATION_STORAGE_KEY, 'true');
  },

  clear,
};
