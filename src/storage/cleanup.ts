import { splitIntoChunks } from '../core/collections';
import type { IsoDate } from '../core/schema';
import type { Connection } from './connection';
import { filterUnreferencedKeys, getItemKey } from './keys';
import type { KeyValueStore } from './keyValueStore';
import {
  listAttendanceDates,
  listSalaryRecordIds,
  readAttendanceDays,
  readLedgers,
} from './readHistory';
import { openGeneration, readCurrentGeneration } from './readRootData';
import { listKeys, removeKeys } from './storeAccess';
import { writeChanges } from './writeChanges';

/** Small, because a tap waits in the command queue for the running step. */
const DAYS_PER_STEP = 10;

type Step = () => Promise<void>;

/** Reads the metadata first, so nothing is deleted while it is missing or invalid. */
export async function deleteUnreferencedGenerations(store: KeyValueStore): Promise<void> {
  const generation = await readCurrentGeneration(store);
  if (generation === null) return;
  await removeKeys(store, filterUnreferencedKeys(await listKeys(store), generation));
}

/** Every step can be repeated, so an interrupted clean-up starts again from the first. */
export async function listDeletedHelperSteps(connection: Connection): Promise<Step[]> {
  const helperIds = connection.deletedHelperIds;
  if (helperIds.length === 0) return [];
  const dateChunks = splitIntoChunks(await listAttendanceDates(connection), DAYS_PER_STEP);
  return [
    () => deleteLedgers(connection, helperIds),
    ...dateChunks.map((dates) => () => rewriteAttendanceDays(connection, dates)),
    () => removeDeletedHelperIds(connection, helperIds),
  ];
}

async function deleteLedgers(connection: Connection, helperIds: readonly string[]): Promise<void> {
  const { store, generation } = connection;
  const recordIds = listSalaryRecordIds(await readLedgers(connection, helperIds));
  // The records are removed first, because a ledger is the only index of its records.
  await removeKeys(store, [
    ...recordIds.map((id) => getItemKey(generation, 'salaryRecord', id)),
    ...helperIds.map((id) => getItemKey(generation, 'ledger', id)),
  ]);
}

/** A read leaves out the deleted helpers, so writing it back removes their entries and notes. */
async function rewriteAttendanceDays(connection: Connection, dates: IsoDate[]): Promise<void> {
  await writeChanges(connection, { attendanceDays: await readAttendanceDays(connection, dates) });
}

async function removeDeletedHelperIds(
  connection: Connection,
  helperIds: readonly string[],
): Promise<void> {
  const { rootData } = await openGeneration(connection.store, connection.generation);
  const deletedHelperIds = connection.deletedHelperIds.filter((id) => !helperIds.includes(id));
  await writeChanges({ ...connection, deletedHelperIds }, { helpers: rootData.helpers });
  connection.deletedHelperIds = deletedHelperIds;
}
