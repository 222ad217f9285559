import AsyncStorage from '@react-native-async-storage/async-storage';

// AsyncStorage.multiGet deduplicates its keys in quadratic time.
const MAX_KEYS_PER_READ = 500;

// multiSet and multiRemove reject with an array of errors.
const throwFirstError = errors => {
  throw Array.isArray(errors) ? errors[0] : errors;
};

const multiGet = async keys => {
  const pairs = [];
  for (let index = 0; index < keys.length; index += MAX_KEYS_PER_READ) {
    const batchKeys = keys.slice(index, index + MAX_KEYS_PER_READ);
    pairs.push(...(await AsyncStorage.multiGet(batchKeys)));
  }
  return pairs;
};

export const keyValueStorage = {
  getItem: key => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: key => AsyncStorage.removeItem(key),
  getAllKeys: () => AsyncStorage.getAllKeys(),
  multiGet,
  multiSet: async pairs => AsyncStorage.multiSet(pairs).catch(throwFirstError),
  multiRemove: keys => AsyncStorage.multiRemove(keys).catch(throwFirstError),
};
