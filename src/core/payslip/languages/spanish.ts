import { createDateLocale } from './createDateLocale';
import type { PayslipStrings } from './payslipStrings';

export const SPANISH_STRINGS: PayslipStrings = {
  languageName: 'Español (Spanish)',
  dateLocale: createDateLocale([
    'enero',
    'febrero',
    'marzo',
    'abril',
    'mayo',
    'junio',
    'julio',
    'agosto',
    'septiembre',
    'octubre',
    'noviembre',
    'diciembre',
  ]),

  payslip: 'Recibo de sueldo',
  finalSettlement: 'Pago final',
  provisionalNotice: 'Provisional: este periodo no está cerrado y los importes pueden cambiar.',

  name: 'Nombre',
  category: 'Puesto',
  location: 'Lugar',
  period: 'Periodo',
  employer: 'Empleador',

  daysHeading: 'Días',
  payableDays: 'Días a pagar',
  unpaidDays: 'Días sin pago',
  dayKinds: {
    present: 'Días trabajados',
    halfDay: 'Medio día',
    halfDayOnWeeklyOff: 'Medio día en descanso semanal',
    holiday: 'Festivo pagado',
    weeklyOff: 'Descanso semanal',
    paidLeave: 'Permiso con sueldo',
    unpaidLeave: 'Permiso sin sueldo',
    unpaidWeeklyOff: 'Descanso semanal',
    absent: 'Falta',
    unmarked: 'Sin registrar',
  },
  unworkedHalfDay: 'Medio día no trabajado',

  payHeading: 'Sueldo',
  lineKinds: {
    base: 'Sueldo base',
    sundayPremium: 'Prima dominical',
    bonus: 'Bono',
    deduction: 'Descuento',
    advanceRecovery: 'Descuento de anticipo',
  },
  day: { one: 'día', other: 'días' },
  sunday: { one: 'domingo', other: 'domingos' },
  grossPay: 'Sueldo bruto',
  netPay: 'Neto a pagar',

  advanceBalance: 'Saldo de anticipos',
  carriedDeductions: 'Descuentos para el próximo pago',
  advanceOwed: 'Anticipo que aún se debe al empleador',
  deductionsOwed: 'Descuentos que aún se deben al empleador',

  paymentsHeading: 'Pagos',
  paid: 'Pagado',
  paymentMethods: {
    cash: 'Efectivo',
    bankTransfer: 'Transferencia bancaria',
    mobilePayment: 'Pago móvil',
    other: 'Otro',
  },
  credit: 'Pagado de más en otro periodo',
  due: 'Pendiente de pago',
  overpaid: 'Pagado de más',
  formatAcknowledgement: (amountText) => `He recibido ${amountText}.`,

  helperSignature: 'Firma de quien recibe',
  employerSignature: 'Firma del empleador',
  date: 'Fecha',
};
