import { type AppData, getLoadedValue } from '../core/appData';
import { indexHelpers } from '../core/helpers/helperLists';
import { createFailure, createSuccess, type Result } from '../core/result';
import type { Helper, IsoDate, Ledger } from '../core/schema';
import { applyChanges } from './commitChanges';
import { runQuery } from './runCommand';
import type { Runtime } from './runtime';

interface SalaryRecordReference {
  id: string;
  helperId: string;
}

/** The part of the history that a screen or command needs in memory. */
export interface DataRequest {
  dates?: readonly IsoDate[];
  ledgerHelperIds?: readonly string[];
  /** Each needs its helper's ledger, loaded earlier or by the same request. */
  salaryRecords?: readonly SalaryRecordReference[];
}

function listMissingDates(data: AppData, { dates = [] }: DataRequest): IsoDate[] {
  return [...new Set(dates.filter((date) => !data.attendanceDays.has(date)))];
}

function listMissingLedgerIds(data: AppData, { ledgerHelperIds = [] }: DataRequest): string[] {
  return ledgerHelperIds.filter((helperId) => !data.ledgers.has(helperId));
}

/** A record that was reopened after the request was made is no longer in its ledger or in storage. */
function listMissingRecordIds(data: AppData, { salaryRecords = [] }: DataRequest): string[] {
  return salaryRecords
    .filter(({ id }) => !data.salaryRecords.has(id))
    .filter(({ id, helperId }) =>
      data.ledgers.get(helperId)?.salaryRecords.some((record) => record.id === id),
    )
    .map(({ id }) => id);
}

export function isDataLoaded(data: AppData, request: DataRequest): boolean {
  return (
    listMissingDates(data, request).length === 0 &&
    listMissingLedgerIds(data, request).length === 0 &&
    listMissingRecordIds(data, request).length === 0
  );
}

/** Reads what the store lacks of `request`. Call it only from a task of the command queue. */
export async function readMissingData(
  { dataStore, services: { repository } }: Runtime,
  request: DataRequest,
): Promise<Result<AppData>> {
  let data = dataStore.getState();
  if (isDataLoaded(data, request)) return createSuccess(data);

  const days = await repository.readAttendanceDays(listMissingDates(data, request));
  if (!days.ok) return days;
  const ledgers = await repository.readLedgers(listMissingLedgerIds(data, request));
  if (!ledgers.ok) return ledgers;
  data = applyChanges(data, { attendanceDays: days.value, ledgers: ledgers.value });

  const records = await repository.readSalaryRecords(listMissingRecordIds(data, request));
  if (!records.ok) return records;
  data = applyChanges(data, { salaryRecords: records.value });

  dataStore.setState(data);
  return createSuccess(data);
}

export function loadData(runtime: Runtime, request: DataRequest): Promise<Result<AppData>> {
  return runQuery(runtime, () => readMissingData(runtime, request));
}

export function findHelper(runtime: Runtime, helperId: string): Result<Helper> {
  const helper = indexHelpers(runtime.dataStore.getState().helpers).get(helperId);
  return helper ? createSuccess(helper) : createFailure({ code: 'helperNotFound' });
}

/** Returns the ledger of an existing helper. Call it only from a task of the command queue. */
export async function readLedger(runtime: Runtime, helperId: string): Promise<Result<Ledger>> {
  const helper = findHelper(runtime, helperId);
  if (!helper.ok) return helper;
  const data = await readMissingData(runtime, { ledgerHelperIds: [helperId] });
  return data.ok ? createSuccess(getLoadedValue(data.value.ledgers, helperId)) : data;
}
