import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from './types';

/** expo-file-system leaves these unescaped in a file's URI, which Android then fails to parse. */
const UNSAFE_NAME_CHARACTERS = /[[\]^|/]/g;

export const fileSharing: FileSharing = {
  async shareFile({ name, mediaType, content }) {
    const file = new File(Paths.cache, name.replace(UNSAFE_NAME_CHARACTERS, '_'));
    file.create({ overwrite: true });
    file.write(new Uint8Array(content));
    await shareAsync(file.uri, { mimeType: mediaType });
  },
};
