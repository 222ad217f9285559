// jest-expo backs expo-file-system with an in-memory file system.
import { File, Paths } from 'expo-file-system';

export const writeFile = (uri, content) => {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
};

export const listCacheFiles = () => Paths.cache.list().map(file => file.name);

export const clearFiles = () =>
  [...Paths.cache.list(), ...Paths.document.list()].forEach(entry =>
    entry.delete(),
  );
