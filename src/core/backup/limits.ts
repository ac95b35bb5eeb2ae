/** A backup is parsed in memory, so a larger file risks ending the process on a phone. */
export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;
