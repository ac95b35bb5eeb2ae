import { MAX_AMOUNT, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../src/core/schema';
import { SAMPLE_RANGE, type SampleHelper } from './sample';

function repeatToLength(text: string, length = MAX_NAME_LENGTH): string {
  return ''.padEnd(length, text);
}

const LONG_NOTE = repeatToLength('Agreed in person, with both families present. ', MAX_NOTE_LENGTH);

/** The longest texts and the largest amounts that the schema accepts, and the smallest. */
export const EXTREMES: SampleHelper[] = [
  {
    fields: {
      name: 'Ana María de los Ángeles Fernández de la Cruz y Villavicente',
      category: repeatToLength('Senior housekeeper and cook '),
      location: repeatToLength('Whispering Meadows, Tower 12 '),
      phone: '+1234567890123456789',
      notes: LONG_NOTE,
      payType: 'daily',
      rate: MAX_AMOUNT,
      sundayPremiumType: 'multiplier',
      sundayPremiumValue: 5,
    },
    markedDays: [{ date: SAMPLE_RANGE.endDate, status: 'holiday', note: LONG_NOTE }],
    adjustments: [
      {
        kind: 'advance',
        amount: MAX_AMOUNT,
        instalment: MAX_AMOUNT / 4,
        date: '2026-04-10',
        reason: LONG_NOTE,
      },
      { kind: 'bonus', amount: MAX_AMOUNT, date: '2026-06-02', reason: LONG_NOTE },
      { kind: 'deduction', amount: MAX_AMOUNT, date: '2026-06-03', reason: '' },
    ],
    lastClosedDate: '2026-04-30',
    lastPaymentAmount: MAX_AMOUNT,
  },
  {
    fields: {
      name: repeatToLength('W'),
      category: repeatToLength('W'),
      payType: 'monthly',
      rate: MAX_AMOUNT,
    },
    markedDays: [{ date: SAMPLE_RANGE.endDate, status: 'present' }],
  },
  {
    fields: {
      name: repeatToLength('श्रीमती लक्ष्मी नारायणन '),
      category: 'रसोइया',
      payType: 'weekly',
      rate: MAX_AMOUNT,
      payslipLanguage: 'hi',
    },
    lastClosedDate: '2026-06-07',
  },
  { fields: { name: 'O', category: '', payType: 'daily', rate: 1 } },
];
