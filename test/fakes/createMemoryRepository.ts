import { type AppData, createAppData, NO_PENDING_ACTIONS } from '../../src/core/appData';
import {
  createAttendanceDay,
  groupAttendanceByDate,
} from '../../src/core/attendance/attendanceDay';
import { buildLedgers, createEmptyLedger } from '../../src/core/ledger/ledger';
import { updateClosedRanges } from '../../src/core/periods/closedRanges';
import { createSuccess, SUCCESS } from '../../src/core/result';
import { createEmptyDataset, type Dataset } from '../../src/core/schema';
import { applyChanges } from '../../src/state/commitChanges';
import type { Repository } from '../../src/storage/repository';

/** A `Repository` on plain objects, with no keys, JSON or failures. */
export function createMemoryRepository(): Repository {
  let data: AppData;

  const getLedger = (helperId: string) => data.ledgers.get(helperId) ?? createEmptyLedger(helperId);
  const getSalaryRecord = (id: string) => data.salaryRecords.get(id)!;
  const listDates = () => [...data.attendanceDays.keys()].sort();
  const getDay = (date: string) => data.attendanceDays.get(date) ?? createAttendanceDay(date);

  function getRootData() {
    const { settings, helpers, closedRanges, pendingActions } = data;
    return { settings, helpers, closedRanges, pendingActions };
  }

  function setDataset(dataset: Dataset, pendingActions = NO_PENDING_ACTIONS) {
    const { settings, helpers, salaryRecords } = dataset;
    const ledgers = buildLedgers(dataset);
    const closedRanges = updateClosedRanges(new Map(), ledgers);
    data = applyChanges(createAppData({ settings, helpers, closedRanges, pendingActions }), {
      attendanceDays: groupAttendanceByDate(dataset).map(({ date, entries, dayNotes }) =>
        createAttendanceDay(date, entries, dayNotes),
      ),
      ledgers,
      salaryRecords,
    });
    return getRootData();
  }

  function getDataset(): Dataset {
    const days = listDates().map(getDay);
    const ledgers = data.helpers.map(({ id }) => getLedger(id));
    return {
      settings: data.settings,
      helpers: data.helpers,
      attendanceEntries: days.flatMap((day) => [...day.entries.values()]),
      dayNotes: days.flatMap((day) => [...day.dayNotes.values()]),
      adjustments: ledgers.flatMap((ledger) => ledger.adjustments),
      payments: ledgers.flatMap((ledger) => ledger.payments),
      salaryRecords: ledgers
        .flatMap((ledger) => ledger.salaryRecords)
        .map(({ id }) => getSalaryRecord(id)),
    };
  }

  return {
    openStore: async (settings) =>
      createSuccess(data ? getRootData() : setDataset(createEmptyDataset(settings))),
    readAttendanceDays: async (dates) => createSuccess(dates.map(getDay)),
    listAttendanceDates: async () => createSuccess(listDates()),
    readLedgers: async (helperIds) => createSuccess(helperIds.map(getLedger)),
    readSalaryRecords: async (ids) => createSuccess(ids.map(getSalaryRecord)),
    writeChanges: async (changes) => {
      data = applyChanges(data, changes);
      return SUCCESS;
    },
    readDataset: async () => createSuccess(getDataset()),
    readRecoverableDataset: async () =>
      createSuccess({
        dataset: getDataset(),
        unreadableData: {
          includesSettings: false,
          helperCount: 0,
          attendanceDates: [],
          ledgerHelperIds: [],
          salaryRecords: [],
        },
      }),
    replaceAll: async (dataset, options) =>
      createSuccess(setDataset(dataset, options?.pendingActions)),
    listCleanupSteps: async () => createSuccess([]),
  };
}
