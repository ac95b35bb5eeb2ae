import { SUCCESS } from '../../src/core/result';
import type { Printing } from '../../src/services/types';

/** Opens the browser's print dialog, which can save the document as a PDF. */
export const browserPrinting: Printing = {
  sharePdf: ({ html }) =>
    new Promise((resolve) => {
      const frame = document.createElement('iframe');
      frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
      frame.srcdoc = html;
      frame.addEventListener('load', () => {
        frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
        frame.contentWindow?.print();
        resolve(SUCCESS);
      });
      document.body.append(frame);
    }),
};
