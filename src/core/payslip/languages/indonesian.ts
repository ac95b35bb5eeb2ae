import { createDateLocale } from './createDateLocale';
import type { PayslipStrings } from './payslipStrings';

export const INDONESIAN_STRINGS: PayslipStrings = {
  languageName: 'Bahasa Indonesia',
  dateLocale: createDateLocale([
    'Januari',
    'Februari',
    'Maret',
    'April',
    'Mei',
    'Juni',
    'Juli',
    'Agustus',
    'September',
    'Oktober',
    'November',
    'Desember',
  ]),

  payslip: 'Slip gaji',
  finalSettlement: 'Perhitungan gaji terakhir',
  provisionalNotice: 'Sementara: periode ini belum ditutup, jadi jumlahnya bisa berubah.',

  name: 'Nama',
  category: 'Pekerjaan',
  location: 'Lokasi',
  period: 'Periode',
  employer: 'Pemberi kerja',

  daysHeading: 'Kehadiran',
  payableDays: 'Hari dibayar',
  unpaidDays: 'Hari tidak dibayar',
  dayKinds: {
    present: 'Hadir',
    halfDay: 'Setengah hari',
    halfDayOnWeeklyOff: 'Setengah hari saat libur mingguan',
    holiday: 'Hari libur dibayar',
    weeklyOff: 'Libur mingguan',
    paidLeave: 'Cuti dibayar',
    unpaidLeave: 'Cuti tidak dibayar',
    unpaidWeeklyOff: 'Libur mingguan',
    absent: 'Tidak hadir',
    unmarked: 'Belum dicatat',
  },
  unworkedHalfDay: 'Setengah hari tidak bekerja',

  payHeading: 'Gaji',
  lineKinds: {
    base: 'Gaji pokok',
    sundayPremium: 'Tambahan hari Minggu',
    bonus: 'Bonus',
    deduction: 'Potongan',
    advanceRecovery: 'Potongan kasbon',
  },
  day: { one: 'hari', other: 'hari' },
  sunday: { one: 'hari Minggu', other: 'hari Minggu' },
  grossPay: 'Gaji kotor',
  netPay: 'Gaji bersih',

  advanceBalance: 'Sisa kasbon',
  carriedDeductions: 'Potongan untuk gaji berikutnya',
  advanceOwed: 'Kasbon yang masih terutang kepada pemberi kerja',
  deductionsOwed: 'Potongan yang masih terutang kepada pemberi kerja',

  paymentsHeading: 'Pembayaran',
  paid: 'Dibayar',
  paymentMethods: {
    cash: 'Tunai',
    bankTransfer: 'Transfer bank',
    mobilePayment: 'Dompet digital',
    other: 'Lainnya',
  },
  credit: 'Kelebihan bayar dari periode lain',
  due: 'Belum dibayar',
  overpaid: 'Kelebihan bayar',
  formatAcknowledgement: (amountText) => `Saya telah menerima ${amountText}.`,

  helperSignature: 'Tanda tangan pekerja',
  employerSignature: 'Tanda tangan pemberi kerja',
  date: 'Tanggal',
};
