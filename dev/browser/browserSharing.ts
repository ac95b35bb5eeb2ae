import { type Result, SUCCESS } from '../../src/core/result';
import type { Sharing } from '../../src/services/types';

function downloadFile(fileName: string, mimeType: string, content: string): Result {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: `${mimeType};charset=utf-8` }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
  return SUCCESS;
}

/** Downloads what a phone would pass to the share sheet. */
export const browserSharing: Sharing = {
  shareText: async (text) => downloadFile('message.txt', 'text/plain', text),
  shareFile: async ({ fileName, mimeType, content }) => downloadFile(fileName, mimeType, content),
  deleteCachedFiles: async () => SUCCESS,
};
