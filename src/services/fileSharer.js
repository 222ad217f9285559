/* global TextEncoder */
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const fileSharer = {
  shareFile: async ({ fileName, mimeType, text }) => {
    // The file stays in the cache: on Android the receiving app reads it after
    // shareAsync has resolved.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    // Bytes keep a leading byte order mark, which a native string can lose.
    file.write(new TextEncoder().encode(text));
    await shareAsync(file.uri, { mimeType });
  },
};
