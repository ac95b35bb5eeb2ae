import { createDateLocale } from './createDateLocale';
import type { PayslipStrings } from './payslipStrings';

export const PORTUGUESE_STRINGS: PayslipStrings = {
  languageName: 'Português (Portuguese)',
  dateLocale: createDateLocale([
    'janeiro',
    'fevereiro',
    'março',
    'abril',
    'maio',
    'junho',
    'julho',
    'agosto',
    'setembro',
    'outubro',
    'novembro',
    'dezembro',
  ]),

  payslip: 'Recibo de salário',
  finalSettlement: 'Acerto final',
  provisionalNotice: 'Provisório: este período não foi fechado e os valores podem mudar.',

  name: 'Nome',
  category: 'Função',
  location: 'Local',
  period: 'Período',
  employer: 'Empregador',

  daysHeading: 'Dias',
  payableDays: 'Dias a pagar',
  unpaidDays: 'Dias não remunerados',
  dayKinds: {
    present: 'Dias trabalhados',
    halfDay: 'Meio período',
    halfDayOnWeeklyOff: 'Meio período na folga semanal',
    holiday: 'Feriado remunerado',
    weeklyOff: 'Folga semanal',
    paidLeave: 'Licença remunerada',
    unpaidLeave: 'Licença não remunerada',
    unpaidWeeklyOff: 'Folga semanal',
    absent: 'Falta',
    unmarked: 'Sem registro',
  },
  unworkedHalfDay: 'Meio período não trabalhado',

  payHeading: 'Salário',
  lineKinds: {
    base: 'Salário base',
    sundayPremium: 'Adicional de domingo',
    bonus: 'Gratificação',
    deduction: 'Desconto',
    advanceRecovery: 'Desconto de adiantamento',
  },
  day: { one: 'dia', other: 'dias' },
  sunday: { one: 'domingo', other: 'domingos' },
  grossPay: 'Salário bruto',
  netPay: 'Líquido a receber',

  advanceBalance: 'Saldo de adiantamentos',
  carriedDeductions: 'Descontos para o próximo pagamento',
  advanceOwed: 'Adiantamento ainda devido ao empregador',
  deductionsOwed: 'Descontos ainda devidos ao empregador',

  paymentsHeading: 'Pagamentos',
  paid: 'Pago',
  paymentMethods: {
    cash: 'Dinheiro',
    bankTransfer: 'Transferência bancária',
    mobilePayment: 'Pagamento por celular',
    other: 'Outro',
  },
  credit: 'Pago a mais em outro período',
  due: 'Falta pagar',
  overpaid: 'Pago a mais',
  formatAcknowledgement: (amountText) => `Recebi ${amountText}.`,

  helperSignature: 'Assinatura de quem recebe',
  employerSignature: 'Assinatura do empregador',
  date: 'Data',
};
