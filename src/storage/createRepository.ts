import type { RootData } from '../core/appData';
import { SUCCESS } from '../core/result';
import { createEmptyDataset, type Dataset, type Settings } from '../core/schema';
import { deleteUnreferencedGenerations, listDeletedHelperSteps } from './cleanup';
import type { Connection } from './connection';
import type { KeyValueStore } from './keyValueStore';
import {
  listAttendanceDates,
  readAttendanceDays,
  readDataset,
  readLedgers,
  readSalaryRecords,
} from './readHistory';
import { readRecoverableDataset } from './readRecoverableDataset';
import { openGeneration, readCurrentGeneration } from './readRootData';
import type { CleanupStep, ReplaceOptions, Repository } from './repository';
import { captureFailure, StorageFailure } from './storageFailure';
import { writeChanges } from './writeChanges';
import { writeGeneration } from './writeGeneration';

/** Implements `Repository` on AsyncStorage 3 or any store with an atomic `setMany`. */
export function createRepository(store: KeyValueStore): Repository {
  let currentConnection: Connection | null = null;

  function getConnection(): Connection {
    if (!currentConnection) throw new StorageFailure({ code: 'storageReadFailed' });
    return currentConnection;
  }

  async function openStore(defaultSettings: Settings): Promise<RootData> {
    // Stays null after a failure, so that no write can replace a value that was not readable.
    currentConnection = null;
    const generation = await readCurrentGeneration(store);
    const { connection, rootData } =
      generation === null
        ? await writeGeneration(store, createEmptyDataset(defaultSettings))
        : await openGeneration(store, generation);
    currentConnection = connection;
    return rootData;
  }

  async function replaceAll(dataset: Dataset, options?: ReplaceOptions): Promise<RootData> {
    const { connection, rootData } = await writeGeneration(store, dataset, options);
    currentConnection = connection;
    // The replacement is committed. After a failure here, the next clean-up deletes the rest.
    await captureFailure(() => deleteUnreferencedGenerations(store));
    return rootData;
  }

  async function listCleanupSteps(): Promise<CleanupStep[]> {
    const connection = getConnection();
    const steps = [
      (): Promise<void> => deleteUnreferencedGenerations(store),
      ...(await listDeletedHelperSteps(connection)),
    ];
    // A step is obsolete once replaceAll or openStore has replaced its connection.
    return steps.map(
      (step): CleanupStep =>
        async () =>
          connection === currentConnection ? captureFailure(step) : SUCCESS,
    );
  }

  return {
    openStore: (defaultSettings) => captureFailure(() => openStore(defaultSettings)),
    readAttendanceDays: (dates) => captureFailure(() => readAttendanceDays(getConnection(), dates)),
    listAttendanceDates: () => captureFailure(() => listAttendanceDates(getConnection())),
    readLedgers: (helperIds) => captureFailure(() => readLedgers(getConnection(), helperIds)),
    readSalaryRecords: (ids) => captureFailure(() => readSalaryRecords(getConnection(), ids)),
    writeChanges: (changes) => captureFailure(() => writeChanges(getConnection(), changes)),
    readDataset: (onProgress) => captureFailure(() => readDataset(getConnection(), onProgress)),
    readRecoverableDataset: (defaultSettings) =>
      captureFailure(() => readRecoverableDataset(store, defaultSettings)),
    replaceAll: (dataset, options) => captureFailure(() => replaceAll(dataset, options)),
    listCleanupSteps: () => captureFailure(listCleanupSteps),
  };
}
