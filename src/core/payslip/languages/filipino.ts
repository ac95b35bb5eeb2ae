import { createDateLocale } from './createDateLocale';
import type { PayslipStrings } from './payslipStrings';

export const FILIPINO_STRINGS: PayslipStrings = {
  languageName: 'Filipino',
  dateLocale: createDateLocale([
    'Enero',
    'Pebrero',
    'Marso',
    'Abril',
    'Mayo',
    'Hunyo',
    'Hulyo',
    'Agosto',
    'Setyembre',
    'Oktubre',
    'Nobyembre',
    'Disyembre',
  ]),

  payslip: 'Talaan ng sahod',
  finalSettlement: 'Huling sahod',
  provisionalNotice:
    'Pansamantala: hindi pa sarado ang panahong ito, kaya maaaring magbago ang halaga.',

  name: 'Pangalan',
  category: 'Trabaho',
  location: 'Lugar',
  period: 'Panahon',
  employer: 'Amo',

  daysHeading: 'Mga araw',
  payableDays: 'Mga araw na may bayad',
  unpaidDays: 'Mga araw na walang bayad',
  dayKinds: {
    present: 'Pumasok',
    halfDay: 'Kalahating araw',
    halfDayOnWeeklyOff: 'Kalahating araw sa araw ng pahinga',
    holiday: 'Pista opisyal na may bayad',
    weeklyOff: 'Lingguhang pahinga',
    paidLeave: 'Bakasyong may bayad',
    unpaidLeave: 'Bakasyong walang bayad',
    unpaidWeeklyOff: 'Lingguhang pahinga',
    absent: 'Lumiban',
    unmarked: 'Hindi naitala',
  },
  unworkedHalfDay: 'Kalahating araw na hindi pumasok',

  payHeading: 'Sahod',
  lineKinds: {
    base: 'Batayang sahod',
    sundayPremium: 'Dagdag sa araw ng Linggo',
    bonus: 'Bonus',
    deduction: 'Kaltas',
    advanceRecovery: 'Kaltas sa bale',
  },
  day: { one: 'araw', other: 'araw' },
  sunday: { one: 'araw ng Linggo', other: 'araw ng Linggo' },
  grossPay: 'Kabuuang kita',
  netPay: 'Netong sahod',

  advanceBalance: 'Natitirang bale',
  carriedDeductions: 'Kaltas sa susunod na sahod',
  advanceOwed: 'Baleng utang pa sa amo',
  deductionsOwed: 'Kaltas na utang pa sa amo',

  paymentsHeading: 'Mga bayad',
  paid: 'Binayaran',
  paymentMethods: {
    cash: 'Cash',
    bankTransfer: 'Padala sa bangko',
    mobilePayment: 'E-wallet',
    other: 'Iba pa',
  },
  credit: 'Sobrang bayad sa ibang panahon',
  due: 'Hindi pa nababayaran',
  overpaid: 'Sobrang bayad',
  formatAcknowledgement: (amountText) => `Natanggap ko ang ${amountText}.`,

  helperSignature: 'Lagda ng manggagawa',
  employerSignature: 'Lagda ng amo',
  date: 'Petsa',
};
