import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { deleteCacheDirectories, prepareShareFile } from './cachedFiles';
import { callDevice } from './callDevice';
import type { Sharing } from './types';

export const sharing: Sharing = {
  shareText: (text) =>
    callDevice({ code: 'sharingFailed' }, async () => {
      await Share.share({ message: text });
    }),

  shareFile: ({ fileName, mimeType, content }) =>
    callDevice({ code: 'sharingFailed' }, async () => {
      const file = prepareShareFile(fileName);
      file.create({ overwrite: true });
      await file.write(content);
      await shareAsync(file.uri, { mimeType });
    }),

  deleteCachedFiles: () => callDevice({ code: 'storageWriteFailed' }, deleteCacheDirectories),
};
