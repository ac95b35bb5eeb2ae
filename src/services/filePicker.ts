import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { callDevice } from './callDevice';
import type { FilePicker, PickedFile } from './types';

function createPickedFile(cachedCopy: File): PickedFile {
  return {
    byteCount: cachedCopy.size,
    readBytes: () => callDevice({ code: 'fileReadFailed' }, () => cachedCopy.bytes()),
    // A copy that cannot be deleted stays in the private cache until the system or Erase clears it.
    deleteCopy: () => void callDevice({ code: 'storageWriteFailed' }, () => cachedCopy.delete()),
  };
}

export const filePicker: FilePicker = {
  pickFile: () =>
    callDevice({ code: 'fileReadFailed' }, async () => {
      // Providers report JSON under several MIME types, so a filter would hide valid backups.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = assets?.[0];
      return asset ? createPickedFile(new File(asset.uri)) : null;
    }),
};
