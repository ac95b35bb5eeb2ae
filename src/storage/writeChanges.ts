import type { Connection } from './connection';
import { type CollectionName, getItemKey, getRootKey, type RootName } from './keys';
import type { ChangeSet } from './repository';
import { captureFailure } from './storageFailure';
import { removeKeys, type StoredEntry, writeEntries } from './storeAccess';

/** One transaction cannot both set and remove keys, so a removal first stores this value. */
const TOMBSTONE = null;

/** Converts `changes` to their stored keys and values. */
export function encodeChanges(
  { generation, deletedHelperIds }: Connection,
  changes: ChangeSet,
): StoredEntry[] {
  const entries: StoredEntry[] = [];
  function addRootValue(name: RootName, value: unknown): void {
    if (value !== undefined) entries.push([getRootKey(generation, name), value]);
  }
  function addItem(collection: CollectionName, id: string, value: unknown): void {
    entries.push([getItemKey(generation, collection, id), value]);
  }

  const { helpers, closedRanges, deletedSalaryRecordId } = changes;
  addRootValue('settings', changes.settings);
  addRootValue('helpers', helpers && { helpers, deletedHelperIds });
  addRootValue('closedRanges', closedRanges && [...closedRanges.values()]);
  addRootValue('pendingActions', changes.pendingActions);
  for (const day of changes.attendanceDays ?? []) {
    const storedDay = { entries: [...day.entries.values()], dayNotes: [...day.dayNotes.values()] };
    addItem('attendance', day.date, storedDay);
  }
  for (const ledger of changes.ledgers ?? []) addItem('ledger', ledger.helperId, ledger);
  for (const record of changes.salaryRecords ?? []) addItem('salaryRecord', record.id, record);
  if (deletedSalaryRecordId) addItem('salaryRecord', deletedSalaryRecordId, TOMBSTONE);
  return entries;
}

export async function writeChanges(connection: Connection, changes: ChangeSet): Promise<void> {
  const { store, generation } = connection;
  const { deletedHelperId, deletedSalaryRecordId } = changes;
  const deletedHelperIds = connection.deletedHelperIds.concat(deletedHelperId ?? []);

  await writeEntries(store, encodeChanges({ store, generation, deletedHelperIds }, changes));
  connection.deletedHelperIds = deletedHelperIds;

  if (deletedSalaryRecordId) {
    // The change is committed, and nothing refers to the tombstone, so a failure here is harmless.
    const tombstoneKey = getItemKey(generation, 'salaryRecord', deletedSalaryRecordId);
    await captureFailure(() => removeKeys(store, [tombstoneKey]));
  }
}
