import { getDocumentAsync } from 'expo-document-picker';

import { callDevice } from '../../src/services/callDevice';
import type { FilePicker } from '../../src/services/types';

/** Reads the DOM File directly, because expo-file-system has no browser implementation. */
export const browserFilePicker: FilePicker = {
  pickFile: () =>
    callDevice({ code: 'fileReadFailed' }, async () => {
      const { assets } = await getDocumentAsync({ base64: false });
      const file = assets?.[0]?.file;
      if (!file) return null;
      return {
        byteCount: file.size,
        readBytes: () =>
          callDevice(
            { code: 'fileReadFailed' },
            async () => new Uint8Array(await file.arrayBuffer()),
          ),
        deleteCopy: () => undefined,
      };
    }),
};
