import type {
  AdjustmentInput,
  DayStatus,
  HelperInput,
  IsoDate,
  MinorUnits,
} from '../../src/core/schema';

/** Every sample covers these days, and opens on the last one, a Thursday. */
export const SAMPLE_RANGE = { startDate: '2026-04-01', endDate: '2026-06-18' };

type SampleAdjustment = Pick<AdjustmentInput, 'kind' | 'amount' | 'date' | 'reason'> & {
  instalment?: MinorUnits;
};

/** One helper's history. Working days before today that `markedDays` omits are mostly present. */
export interface SampleHelper {
  fields: Pick<HelperInput, 'name' | 'category' | 'payType' | 'rate'> & Partial<HelperInput>;
  markedDays?: { date: IsoDate; status: DayStatus; note?: string }[];
  adjustments?: SampleAdjustment[];
  raise?: { rate: MinorUnits; effectiveDate: IsoDate };
  lastWorkingDay?: IsoDate;
  /** Every period that ends on or before this date is closed and paid. */
  lastClosedDate?: IsoDate;
  /** Makes the payment of the newest record a partial one. */
  lastPaymentAmount?: MinorUnits;
}
