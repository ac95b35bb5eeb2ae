import { NO_PENDING_ACTIONS, type RootData } from '../core/appData';
import { groupAttendanceByDate } from '../core/attendance/attendanceDay';
import { splitIntoChunks } from '../core/collections';
import { buildLedgers } from '../core/ledger/ledger';
import { updateClosedRanges } from '../core/periods/closedRanges';
import { type Dataset, SCHEMA_VERSION } from '../core/schema';
import type { Connection, OpenedGeneration } from './connection';
import { getItemKey, METADATA_KEY } from './keys';
import type { KeyValueStore } from './keyValueStore';
import type { ProgressListener, ReplaceOptions } from './repository';
import { captureFailure } from './storageFailure';
import { HISTORY_CHUNK_SIZE, removeKeys, type StoredEntry, writeEntries } from './storeAccess';
import { encodeChanges } from './writeChanges';

/**
 * Stores `dataset` as a new generation. The last transaction switches the metadata, so a process
 * killed at any point leaves either the whole old generation or the whole new one current.
 */
export async function writeGeneration(
  store: KeyValueStore,
  dataset: Dataset,
  { pendingActions = NO_PENDING_ACTIONS, onProgress }: ReplaceOptions = {},
): Promise<OpenedGeneration> {
  const generation = createGenerationId();
  const connection: Connection = { store, generation, deletedHelperIds: [] };
  const { settings, helpers, salaryRecords } = dataset;
  const ledgers = buildLedgers(dataset);
  const closedRanges = updateClosedRanges(new Map(), ledgers);
  const rootData: RootData = { settings, helpers, closedRanges, pendingActions };
  const history = [
    ...encodeAttendance(generation, dataset),
    ...encodeChanges(connection, { ledgers, salaryRecords }),
  ];

  await writeHistory(store, history, onProgress);
  await writeEntries(store, [
    ...encodeChanges(connection, rootData),
    [METADATA_KEY, { schemaVersion: SCHEMA_VERSION, generation }],
  ]);
  onProgress?.(1);
  return { connection, rootData };
}

function encodeAttendance(generation: string, dataset: Dataset): StoredEntry[] {
  return groupAttendanceByDate(dataset).map(({ date, entries, dayNotes }) => [
    getItemKey(generation, 'attendance', date),
    { entries, dayNotes },
  ]);
}

function createGenerationId(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}

async function writeHistory(
  store: KeyValueStore,
  entries: readonly StoredEntry[],
  onProgress?: ProgressListener,
): Promise<void> {
  const writtenKeys: string[] = [];
  try {
    for (const chunk of splitIntoChunks(entries, HISTORY_CHUNK_SIZE)) {
      onProgress?.(writtenKeys.length / entries.length);
      await writeEntries(store, chunk);
      writtenKeys.push(...chunk.map(([key]) => key));
    }
  } catch (error) {
    // A full disk is the usual cause, so the incomplete generation is removed at once.
    await captureFailure(() => removeKeys(store, writtenKeys));
    throw error;
  }
}
