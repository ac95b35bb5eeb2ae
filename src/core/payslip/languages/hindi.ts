import { createDateLocale } from './createDateLocale';
import type { PayslipStrings } from './payslipStrings';

export const HINDI_STRINGS: PayslipStrings = {
  languageName: 'हिन्दी (Hindi)',
  dateLocale: createDateLocale([
    'जनवरी',
    'फ़रवरी',
    'मार्च',
    'अप्रैल',
    'मई',
    'जून',
    'जुलाई',
    'अगस्त',
    'सितंबर',
    'अक्टूबर',
    'नवंबर',
    'दिसंबर',
  ]),

  payslip: 'वेतन पर्ची',
  finalSettlement: 'अंतिम हिसाब',
  provisionalNotice: 'कच्चा हिसाब: यह अवधि अभी बंद नहीं हुई है, इसलिए रकम बदल सकती है।',

  name: 'नाम',
  category: 'काम',
  location: 'जगह',
  period: 'अवधि',
  employer: 'नियोक्ता',

  daysHeading: 'हाज़िरी',
  payableDays: 'वेतन वाले दिन',
  unpaidDays: 'बिना वेतन के दिन',
  dayKinds: {
    present: 'हाज़िर',
    halfDay: 'आधा दिन',
    halfDayOnWeeklyOff: 'साप्ताहिक छुट्टी पर आधा दिन',
    holiday: 'त्योहार की छुट्टी (वेतन सहित)',
    weeklyOff: 'साप्ताहिक छुट्टी',
    paidLeave: 'छुट्टी (वेतन सहित)',
    unpaidLeave: 'छुट्टी (बिना वेतन)',
    unpaidWeeklyOff: 'साप्ताहिक छुट्टी',
    absent: 'गैरहाज़िर',
    unmarked: 'हाज़िरी दर्ज नहीं',
  },
  unworkedHalfDay: 'आधा दिन अनुपस्थित',

  payHeading: 'वेतन',
  lineKinds: {
    base: 'मूल वेतन',
    sundayPremium: 'रविवार का अतिरिक्त वेतन',
    bonus: 'बोनस',
    deduction: 'कटौती',
    advanceRecovery: 'एडवांस की कटौती',
  },
  day: { one: 'दिन', other: 'दिन' },
  sunday: { one: 'रविवार', other: 'रविवार' },
  grossPay: 'कुल कमाई',
  netPay: 'कुल देय वेतन',

  advanceBalance: 'बाकी एडवांस',
  carriedDeductions: 'अगले वेतन से होने वाली कटौती',
  advanceOwed: 'नियोक्ता को लौटाने के लिए बाकी एडवांस',
  deductionsOwed: 'नियोक्ता को चुकाने के लिए बाकी कटौती',

  paymentsHeading: 'भुगतान',
  paid: 'भुगतान किया',
  paymentMethods: {
    cash: 'नकद',
    bankTransfer: 'बैंक ट्रांसफ़र',
    mobilePayment: 'मोबाइल से भुगतान',
    other: 'अन्य',
  },
  credit: 'दूसरी अवधि में ज़्यादा दिया गया',
  due: 'भुगतान बाकी',
  overpaid: 'ज़्यादा दिया गया',
  formatAcknowledgement: (amountText) => `मुझे ${amountText} मिल गए हैं।`,

  helperSignature: 'कर्मचारी के हस्ताक्षर',
  employerSignature: 'नियोक्ता के हस्ताक्षर',
  date: 'तारीख',
};
