import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { prepareShareFile } from './cachedFiles';
import { callDevice } from './callDevice';
import type { Printing } from './types';

// In points. Only iOS reads `margins`; Android takes them from the document's @page rule.
const A4_PAGE = {
  width: 595,
  height: 842,
  margins: { top: 40, right: 40, bottom: 40, left: 40 },
};

// Android's web view would otherwise scale the text by the system font size.
const TEXT_ZOOM_PERCENT = 100;

export const printing: Printing = {
  sharePdf: ({ fileName, html }) =>
    callDevice({ code: 'sharingFailed' }, async () => {
      const { uri } = await printToFileAsync({ html, ...A4_PAGE, textZoom: TEXT_ZOOM_PERCENT });
      // expo-print gives the PDF a random name, which the recipient would see.
      const namedFile = prepareShareFile(fileName);
      await new File(uri).move(namedFile, { overwrite: true });
      await shareAsync(namedFile.uri, { mimeType: 'application/pdf' });
    }),
};
