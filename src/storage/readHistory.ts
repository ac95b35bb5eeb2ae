import type { z } from 'zod';

import { type AttendanceDay, createAttendanceDay } from '../core/attendance/attendanceDay';
import { splitIntoChunks } from '../core/collections';
import { createEmptyLedger } from '../core/ledger/ledger';
import {
  type Dataset,
  type IsoDate,
  type Ledger,
  ledgerSchema,
  type SalaryRecord,
  salaryRecordSchema,
} from '../core/schema';
import type { Connection } from './connection';
import { type CollectionName, extractItemIds, getItemKey } from './keys';
import { openGeneration } from './readRootData';
import type { ProgressListener } from './repository';
import { HISTORY_CHUNK_SIZE, listKeys, readTexts } from './storeAccess';
import {
  excludeHelpers,
  parseValue,
  type StoredAttendanceDay,
  storedAttendanceDaySchema,
} from './storedValues';

interface Collection<T> {
  name: CollectionName;
  schema: z.ZodType<T>;
  /** Omitted when a missing key means that data was lost. */
  createEmptyValue?: (id: string) => T;
}

const ATTENDANCE_DAYS: Collection<StoredAttendanceDay> = {
  name: 'attendance',
  schema: storedAttendanceDaySchema,
  createEmptyValue: () => ({ entries: [], dayNotes: [] }),
};
const LEDGERS: Collection<Ledger> = {
  name: 'ledger',
  schema: ledgerSchema,
  createEmptyValue: createEmptyLedger,
};
const SALARY_RECORDS: Collection<SalaryRecord> = {
  name: 'salaryRecord',
  schema: salaryRecordSchema,
};

async function readItems<T>(
  { store, generation }: Connection,
  { name, schema, createEmptyValue }: Collection<T>,
  ids: readonly string[],
): Promise<T[]> {
  if (ids.length === 0) return [];
  const getKey = (id: string): string => getItemKey(generation, name, id);
  const texts = await readTexts(store, ids.map(getKey));
  return ids.map((id, index) =>
    texts[index] === null && createEmptyValue
      ? createEmptyValue(id)
      : parseValue(schema, getKey(id), texts[index]),
  );
}

/** Returns one value per date, without the data of deleted helpers. */
async function readStoredDays(
  connection: Connection,
  dates: readonly IsoDate[],
): Promise<StoredAttendanceDay[]> {
  const days = await readItems(connection, ATTENDANCE_DAYS, dates);
  return days.map((day) => excludeHelpers(day, connection.deletedHelperIds));
}

export async function readAttendanceDays(
  connection: Connection,
  dates: readonly IsoDate[],
): Promise<AttendanceDay[]> {
  const days = await readStoredDays(connection, dates);
  return dates.map((date, index) =>
    createAttendanceDay(date, days[index]?.entries, days[index]?.dayNotes),
  );
}

export async function listAttendanceDates({ store, generation }: Connection): Promise<IsoDate[]> {
  return extractItemIds(await listKeys(store), generation, 'attendance');
}

export function readLedgers(
  connection: Connection,
  helperIds: readonly string[],
): Promise<Ledger[]> {
  return readItems(connection, LEDGERS, helperIds);
}

export function readSalaryRecords(
  connection: Connection,
  salaryRecordIds: readonly string[],
): Promise<SalaryRecord[]> {
  return readItems(connection, SALARY_RECORDS, salaryRecordIds);
}

export function listSalaryRecordIds(ledgers: readonly Ledger[]): string[] {
  return ledgers.flatMap((ledger) => ledger.salaryRecords.map((record) => record.id));
}

export async function readDataset(
  connection: Connection,
  onProgress?: ProgressListener,
): Promise<Dataset> {
  const { rootData } = await openGeneration(connection.store, connection.generation);
  const dates = await listAttendanceDates(connection);
  const days: StoredAttendanceDay[] = [];
  for (const chunk of splitIntoChunks(dates, HISTORY_CHUNK_SIZE)) {
    onProgress?.(days.length / dates.length);
    days.push(...(await readStoredDays(connection, chunk)));
  }
  const helperIds = rootData.helpers.map((helper) => helper.id);
  const ledgers = await readLedgers(connection, helperIds);
  const salaryRecords = await readSalaryRecords(connection, listSalaryRecordIds(ledgers));
  onProgress?.(1);
  return {
    settings: rootData.settings,
    helpers: rootData.helpers,
    ...flattenHistory(days, ledgers),
    salaryRecords,
  };
}

export function flattenHistory(
  days: readonly StoredAttendanceDay[],
  ledgers: readonly Ledger[],
): Pick<Dataset, 'attendanceEntries' | 'dayNotes' | 'adjustments' | 'payments'> {
  return {
    attendanceEntries: days.flatMap((day) => day.entries),
    dayNotes: days.flatMap((day) => day.dayNotes),
    adjustments: ledgers.flatMap((ledger) => ledger.adjustments),
    payments: ledgers.flatMap((ledger) => ledger.payments),
  };
}
