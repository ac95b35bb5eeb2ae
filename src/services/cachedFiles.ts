import { Directory, File, Paths } from 'expo-file-system';

const SHARE_DIRECTORY_NAME = 'Share';
// expo-print and expo-document-picker choose the last two names.
const CACHE_DIRECTORY_NAMES = [SHARE_DIRECTORY_NAME, 'Print', 'DocumentPicker'];
// The receiving app can read a shared file after the share sheet has closed, to upload it.
const SHARE_RETENTION_MS = 24 * 60 * 60 * 1000;

/** Returns the cache location for a file that is about to be shared, and deletes expired ones. */
export function prepareShareFile(fileName: string): File {
  const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
  directory.create({ idempotent: true });

  const expiryTime = Date.now() - SHARE_RETENTION_MS;
  for (const entry of directory.list()) {
    if (entry instanceof File && (entry.lastModified ?? 0) < expiryTime) entry.delete();
  }
  return new File(directory, fileName);
}

export function deleteCacheDirectories(): void {
  for (const directoryName of CACHE_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
  }
}
