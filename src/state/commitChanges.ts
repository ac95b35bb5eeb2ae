import type { AppData } from '../core/appData';
import { omitHelper } from '../core/attendance/attendanceDay';
import { mergeIntoMap, omitKey } from '../core/collections';
import type { Result } from '../core/result';
import type { ChangeSet } from '../storage/repository';
import type { Runtime } from './runtime';

/** Returns `data` with `changes` applied. A value that does not change keeps its identity. */
export function applyChanges(data: AppData, changes: ChangeSet): AppData {
  const { deletedHelperId, deletedSalaryRecordId } = changes;
  const changedDays = deletedHelperId
    ? Array.from(data.attendanceDays.values(), (day) => omitHelper(day, deletedHelperId))
    : (changes.attendanceDays ?? []);
  const salaryRecords = deletedSalaryRecordId
    ? omitKey(data.salaryRecords, deletedSalaryRecordId)
    : data.salaryRecords;
  return {
    settings: changes.settings ?? data.settings,
    helpers: changes.helpers ?? data.helpers,
    closedRanges: changes.closedRanges ?? data.closedRanges,
    pendingActions: changes.pendingActions ?? data.pendingActions,
    attendanceDays: mergeIntoMap(data.attendanceDays, changedDays, (day) => day.date),
    ledgers: mergeIntoMap(data.ledgers, changes.ledgers ?? [], (ledger) => ledger.helperId),
    salaryRecords: mergeIntoMap(salaryRecords, changes.salaryRecords ?? [], (record) => record.id),
  };
}

/**
 * Applies `changes` optimistically, stores them in one atomic write and rolls back if that fails.
 * Call it only from a task of the command queue.
 */
export async function commitChanges(runtime: Runtime, changes: ChangeSet): Promise<Result> {
  const { dataStore, services } = runtime;
  const storedData = dataStore.getState();
  dataStore.setState(applyChanges(storedData, changes));
  const result = await services.repository.writeChanges(changes);
  if (!result.ok) dataStore.setState(storedData);
  return result;
}
