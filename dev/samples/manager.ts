import { SAMPLE_RANGE, type SampleHelper } from './sample';

const GIVEN_NAMES = [
  'Anil',
  'Bina',
  'Chetan',
  'Deepa',
  'Farid',
  'Gita',
  'Harish',
  'Imran',
  'Jaya',
  'Kiran',
  'Lata',
  'Mohan',
];
const FAMILY_NAMES = ['Das', 'Khan', 'Patil', 'Rao', 'Yadav'];
const LOCATIONS = [
  'Cedar Court',
  'Hill View',
  'Lake House',
  'Lotus Towers',
  'Market Road',
  'Palm Grove',
  'River Side',
  'Sunrise Flats',
];
const JOBS: Omit<SampleHelper['fields'], 'name'>[] = [
  { category: 'Housekeeper', payType: 'monthly', rate: 11_000_00, paidLeavePerMonth: 2 },
  { category: 'Guard', payType: 'weekly', rate: 3500_00, paidLeavePerMonth: 1 },
  { category: 'Gardener', payType: 'daily', rate: 550_00 },
];

const NAMES = GIVEN_NAMES.flatMap((givenName) =>
  FAMILY_NAMES.map((familyName) => `${givenName} ${familyName}`),
);

/** 60 helpers on 8 sites, paid up to the end of May. */
export const MANAGER: SampleHelper[] = JOBS.flatMap((job, jobIndex) =>
  NAMES.filter((_name, nameIndex) => nameIndex % JOBS.length === jobIndex).map((name, index) => ({
    fields: { ...job, name, location: LOCATIONS[index % LOCATIONS.length], weeklyOff: index % 7 },
    markedDays: index % 7 < 3 ? [{ date: SAMPLE_RANGE.endDate, status: 'present' }] : [],
    adjustments:
      index % 5 === 0
        ? [{ kind: 'advance', amount: 2000_00, date: '2026-06-03', reason: 'Rent' }]
        : [],
    lastClosedDate: '2026-05-31',
  })),
);
