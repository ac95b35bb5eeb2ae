import {
  createEntries,
  createHelper,
  createLedger,
  createSalaryRecord,
  JUNE,
} from '../../../test/builders';
import { createAttendanceDay } from '../attendance/attendanceDay';
import { extractPayTerms } from '../helpers/payTerms';
import type { DateRange, WeekStart } from '../schema';
import { updateClosedRanges } from './closedRanges';
import { listDuePeriods, listPeriodsSinceLastClose } from './duePeriods';
import { getDefaultEffectiveDate, listOpenPeriods } from './payPeriods';
import { excludeUntrackedDays } from './untrackedDays';

const dailyHelper = createHelper();
const weeklyHelper = createHelper({ payType: 'weekly' });
const monthlyHelper = createHelper({ payType: 'monthly' });

/** Dates are `MM-DD` in 2026, and periods are `MM-DD..MM-DD`. */
function createContext(
  currentDate: string,
  closedPeriods: string[] = [],
  weekStart: WeekStart = 1,
) {
  const salaryRecords = closedPeriods.map((period) => {
    const [periodStart, periodEnd] = period.split('..').map((date) => `2026-${date}`);
    return createSalaryRecord({ periodStart, periodEnd });
  });
  const closedRanges = updateClosedRanges(new Map(), [createLedger({ salaryRecords })]);
  return { helpers: [], closedRanges, weekStart, currentDate: `2026-${currentDate}` };
}

function formatPeriods(periods: DateRange[]) {
  return periods.map(({ startDate, endDate }) => `${startDate.slice(5)}..${endDate.slice(5)}`);
}

describe('listOpenPeriods', () => {
  test('a weekly helper has the four weeks that end in June', () => {
    expect(formatPeriods(listOpenPeriods(weeklyHelper, JUNE, createContext('08-15')))).toEqual([
      '06-01..06-07',
      '06-08..06-14',
      '06-15..06-21',
      '06-22..06-28',
    ]);
  });

  test('the running week ends today', () => {
    const periods = listOpenPeriods(weeklyHelper, JUNE, createContext('06-03'));
    expect(formatPeriods(periods)).toEqual(['06-01..06-03']);
  });

  test('a week that ends in the range starts before it', () => {
    const range = { startDate: '2026-07-01', endDate: '2026-07-05' };
    expect(formatPeriods(listOpenPeriods(weeklyHelper, range, createContext('08-15')))).toEqual([
      '06-29..07-05',
    ]);
  });

  test('a daily helper uses the range itself', () => {
    const range = { startDate: '2026-06-20', endDate: '2026-07-10' };
    expect(listOpenPeriods(dailyHelper, range, createContext('08-15'))).toEqual([range]);
  });

  test('the rest of a partly closed month is a period of its own', () => {
    const periods = listOpenPeriods(monthlyHelper, JUNE, createContext('07-02', ['06-01..06-28']));
    expect(formatPeriods(periods)).toEqual(['06-29..06-30']);
  });

  test('a change of week start leaves no day unpayable', () => {
    const periods = listOpenPeriods(
      weeklyHelper,
      JUNE,
      createContext('06-14', ['06-01..06-07'], 0),
    );
    expect(formatPeriods(periods)).toEqual(['06-08..06-13', '06-14..06-14']);
  });

  test('a change of pay type ends the period the day before', () => {
    const previousPayTerms = [{ ...extractPayTerms(dailyHelper), endDate: '2026-06-10' }];
    const periods = listOpenPeriods(
      { ...monthlyHelper, previousPayTerms },
      JUNE,
      createContext('07-02'),
    );
    expect(formatPeriods(periods)).toEqual(['06-01..06-10', '06-11..06-30']);
  });

  test('the period after a gap starts on the return date', () => {
    const helper = {
      ...monthlyHelper,
      inactiveRanges: [{ startDate: '2026-06-11', endDate: '2026-06-19' }],
    };
    const periods = listOpenPeriods(helper, JUNE, createContext('07-02', ['06-01..06-10']));
    expect(formatPeriods(periods)).toEqual(['06-20..06-30']);
  });
});

describe('listDuePeriods', () => {
  test('a month is not due on its last day', () => {
    expect(listDuePeriods(monthlyHelper, createContext('06-30'))).toEqual([]);
  });

  test.each([monthlyHelper, dailyHelper])('June is due on 1 July under $payType pay', (helper) => {
    expect(listDuePeriods(helper, createContext('07-01'))).toEqual([JUNE]);
  });

  test('a skipped month stays due', () => {
    expect(listDuePeriods(monthlyHelper, createContext('08-02', ['07-01..07-31']))).toEqual([JUNE]);
  });

  test('the final period is due on the last working day', () => {
    const periods = listDuePeriods(
      { ...monthlyHelper, endDate: '2026-06-15' },
      createContext('06-15'),
    );
    expect(formatPeriods(periods)).toEqual(['06-01..06-15']);
  });

  test('daily pay that was closed last Saturday is due this Saturday', () => {
    const periods = listDuePeriods(dailyHelper, createContext('06-13', ['06-01..06-06']));
    expect(formatPeriods(periods)).toEqual(['06-07..06-13']);
  });

  test('daily pay that is closed each Saturday is not due at the end of the month', () => {
    expect(
      listDuePeriods(dailyHelper, createContext('07-01', ['06-01..06-20', '06-21..06-27'])),
    ).toEqual([]);
  });
});

describe('listPeriodsSinceLastClose', () => {
  test('daily pay runs from the day after the last close to today', () => {
    const periods = listPeriodsSinceLastClose(
      dailyHelper,
      createContext('07-02', ['06-01..06-27']),
    );
    expect(formatPeriods(periods)).toEqual(['06-28..07-02']);
  });

  test('a running month is left out', () => {
    expect(listPeriodsSinceLastClose(monthlyHelper, createContext('06-13'))).toEqual([]);
  });

  test('a week that ends today is included', () => {
    expect(formatPeriods(listPeriodsSinceLastClose(weeklyHelper, createContext('06-07')))).toEqual([
      '06-01..06-07',
    ]);
  });
});

describe('excludeUntrackedDays, for a helper who was added on 1 June', () => {
  const MAY = { startDate: '2026-05-01', endDate: '2026-05-31' };
  const markedDays = new Map([
    ['2026-05-20', createAttendanceDay('2026-05-20', createEntries('present', '2026-05-20'))],
  ]);

  test('an earlier month without attendance is dropped', () => {
    expect(excludeUntrackedDays(monthlyHelper, [MAY, JUNE], new Map(), new Map())).toEqual([JUNE]);
  });

  test('an earlier month with attendance is kept whole', () => {
    expect(excludeUntrackedDays(monthlyHelper, [MAY], new Map(), markedDays)).toEqual([MAY]);
  });

  test('daily pay before the last close starts at its first entry', () => {
    const { closedRanges } = createContext('07-02', ['06-01..06-30']);
    const periods = excludeUntrackedDays(dailyHelper, [MAY], closedRanges, markedDays);
    expect(formatPeriods(periods)).toEqual(['05-20..05-31']);
  });

  test('daily pay before the last close is dropped when it has none', () => {
    const { closedRanges } = createContext('08-02', ['07-01..07-31']);
    expect(excludeUntrackedDays(dailyHelper, [JUNE], closedRanges, markedDays)).toEqual([]);
  });

  test('an earlier daily period starts at its first entry', () => {
    const helper = createHelper({ startDate: '2020-01-01' });
    expect(formatPeriods(excludeUntrackedDays(helper, [MAY], new Map(), markedDays))).toEqual([
      '05-20..05-31',
    ]);
  });
});

describe('getDefaultEffectiveDate', () => {
  test('is the first day of the current period', () => {
    expect(getDefaultEffectiveDate(monthlyHelper, createContext('07-10'))).toBe('2026-07-01');
  });

  test('is not before a raise in the current period', () => {
    const previousPayTerms = [{ ...extractPayTerms(monthlyHelper), endDate: '2026-06-21' }];
    expect(
      getDefaultEffectiveDate({ ...monthlyHelper, previousPayTerms }, createContext('06-25')),
    ).toBe('2026-06-22');
  });

  test('skips the closed part of the current period', () => {
    expect(getDefaultEffectiveDate(monthlyHelper, createContext('06-20', ['06-01..06-15']))).toBe(
      '2026-06-16',
    );
  });
});
