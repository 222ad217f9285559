import {
  createStore,
  del,
  delMany,
  get,
  getMany,
  keys,
  set,
  setMany,
} from 'idb-keyval';

// AsyncStorage's web build uses localStorage, which holds only about 5 MB.
const store = createStore('sowshelf-values', 'values');

export const keyValueStorage = {
  getItem: async key => (await get(key, store)) ?? null,
  setItem: (key, value) => set(key, value, store),
  removeItem: key => del(key, store),
  getAllKeys: () => keys(store),
  multiGet: async requestedKeys => {
    const values = await getMany(requestedKeys, store);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: entries => setMany(entries, store),
  multiRemove: removedKeys => delMany(removedKeys, store),
};
