import type { AttendanceDays } from './attendance/attendanceDay';
import type { DeviceLocale } from './locale';
import { isSelectableCurrency } from './money/currencies';
import type { ClosedRanges } from './periods/closedRanges';
import type { PeriodContext } from './periods/payPeriods';
import {
  type Helper,
  type IsoDate,
  type Ledger,
  type PendingAction,
  type SalaryRecord,
  SCHEMA_VERSION,
  type Settings,
} from './schema';

const FALLBACK_CURRENCY = 'USD';

export interface PendingActions {
  actions: PendingAction[];
  /** Actions that were applied or discarded, but that a widget may report again. */
  appliedActionIds: string[];
}

export const NO_PENDING_ACTIONS: PendingActions = { actions: [], appliedActionIds: [] };

/** The values that are always in memory. Their size does not grow with history. */
export interface RootData {
  settings: Settings;
  /** In creation order, archived helpers included. */
  helpers: Helper[];
  closedRanges: ClosedRanges;
  pendingActions: PendingActions;
}

/** The root values, and the part of the history that has been loaded on demand. */
export interface AppData extends RootData {
  attendanceDays: AttendanceDays;
  /** Keyed by helper id. */
  ledgers: ReadonlyMap<string, Ledger>;
  /** Keyed by record id. */
  salaryRecords: ReadonlyMap<string, SalaryRecord>;
}

export function createDefaultSettings({ currencyCode, weekStart }: DeviceLocale): Settings {
  return {
    currency: currencyCode && isSelectableCurrency(currencyCode) ? currencyCode : FALLBACK_CURRENCY,
    weekStart,
    schemaVersion: SCHEMA_VERSION,
    themePreference: 'system',
    employerName: '',
    lastExportAt: null,
    backupReminderDismissedAt: null,
  };
}

export function createEmptyRootData(settings: Settings): RootData {
  return { settings, helpers: [], closedRanges: new Map(), pendingActions: NO_PENDING_ACTIONS };
}

/** Returns `rootData` with no history loaded. */
export function createAppData(rootData: RootData): AppData {
  return { ...rootData, attendanceDays: new Map(), ledgers: new Map(), salaryRecords: new Map() };
}

export function getPeriodContext(
  { helpers, closedRanges, settings }: Pick<RootData, 'helpers' | 'closedRanges' | 'settings'>,
  currentDate: IsoDate,
): PeriodContext {
  return { helpers, closedRanges, weekStart: settings.weekStart, currentDate };
}

/** Throws instead of returning an empty value, which would produce a wrong amount. */
export function getLoadedValue<T>(values: ReadonlyMap<string, T>, key: string): T {
  const value = values.get(key);
  if (value === undefined) throw new Error(`the value for key ${key} must be loaded before use`);
  return value;
}
