import { SAMPLE_RANGE, type SampleHelper } from './sample';

const TODAY = SAMPLE_RANGE.endDate;

export const HOUSEHOLD: SampleHelper[] = [
  {
    fields: {
      name: 'Asha Devi',
      category: 'Cook',
      location: 'Home',
      phone: '+919876543210',
      notes: 'Comes at 7 and again at 6. Has a key to the kitchen door.',
      payType: 'monthly',
      rate: 12_000_00,
      paidLeavePerMonth: 2,
      weeklyOff: 0,
      sundayPremiumType: 'multiplier',
      sundayPremiumValue: 1.5,
    },
    markedDays: [
      { date: '2026-06-04', status: 'halfDay', note: 'Left early for the bank' },
      { date: '2026-06-07', status: 'present', note: 'Guests for lunch' },
      { date: '2026-06-10', status: 'leave' },
      { date: TODAY, status: 'present' },
    ],
    adjustments: [
      {
        kind: 'advance',
        amount: 6000_00,
        instalment: 1000_00,
        date: '2026-04-10',
        reason: 'School fees',
      },
      { kind: 'bonus', amount: 500_00, date: '2026-06-07', reason: 'Family lunch' },
    ],
    raise: { rate: 13_500_00, effectiveDate: '2026-06-01' },
    lastClosedDate: '2026-05-31',
  },
  {
    fields: {
      name: 'Ramesh Kumar',
      category: 'Driver',
      location: 'Home',
      phone: '+919812345670',
      payType: 'monthly',
      rate: 18_000_00,
      paidLeavePerMonth: 1,
      weeklyOff: 0,
      payslipLanguage: 'hi',
    },
    markedDays: [
      { date: '2026-05-01', status: 'holiday' },
      { date: TODAY, status: 'present' },
    ],
    adjustments: [
      { kind: 'deduction', amount: 500_00, date: '2026-05-12', reason: 'Parking fine' },
    ],
    lastClosedDate: '2026-04-30',
  },
  {
    fields: {
      name: 'Meena Kumari',
      category: 'Housekeeper',
      location: 'Home',
      payType: 'weekly',
      rate: 2800_00,
      paidLeavePerMonth: 2,
      weeklyOff: 2,
    },
    markedDays: [{ date: TODAY, status: 'leave', note: "Sister's wedding" }],
    lastClosedDate: '2026-06-14',
    lastPaymentAmount: 2000_00,
  },
  {
    fields: {
      name: 'Joseph Mathew',
      category: 'Gardener',
      location: 'Farmhouse',
      payType: 'daily',
      rate: 600_00,
      weeklyOff: 1,
      sundayPremiumType: 'fixedExtra',
      sundayPremiumValue: 150_00,
    },
    adjustments: [{ kind: 'advance', amount: 1500_00, date: '2026-06-09', reason: 'Medicine' }],
    lastClosedDate: '2026-05-31',
  },
  {
    fields: {
      name: 'Lakshmi Nair',
      category: 'Nanny',
      location: 'Home',
      payType: 'monthly',
      rate: 15_000_00,
      weeklyOff: 0,
      startDate: '2026-06-04',
    },
    markedDays: [{ date: '2026-06-16', status: 'unmarked' }],
  },
  {
    fields: {
      name: 'Vikram Singh',
      category: 'Guard',
      location: 'Farmhouse',
      payType: 'monthly',
      rate: 14_000_00,
    },
    adjustments: [
      {
        kind: 'advance',
        amount: 10_000_00,
        instalment: 2000_00,
        date: '2026-04-05',
        reason: 'Roof repair',
      },
    ],
    lastWorkingDay: '2026-05-12',
    lastClosedDate: '2026-05-12',
  },
];
