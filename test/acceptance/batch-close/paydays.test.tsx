import { createEntries, createHelper, createSalaryRecord } from '../../builders';
import { readStoredDataset } from '../../createTestRuntime';
import { renderApp } from '../../renderApp';
import { openTab, pressButton } from '../../steps';

const MAX_TAP_COUNT = 8;

function createHelpers(helperCount, getOverrides) {
  return Array.from({ length: helperCount }, (_, index) =>
    createHelper({ id: `helper-${index}`, name: `Helper ${index}`, ...getOverrides(index) }),
  );
}

function createPresentEntries(helpers, startDate, endDate) {
  return helpers.flatMap(({ id }) => createEntries('present', startDate, endDate, id));
}

/** Presses `initialButtonNames`, closes `periodCount` periods and shares their payslips as a PDF. */
async function runPayday({ services }, initialButtonNames, periodCount) {
  const buttonNames = [
    ...initialButtonNames,
    'Close & save',
    `Close & save ${periodCount} periods`,
    'Share payslips',
    /^PDF/,
  ];
  for (const buttonName of buttonNames) await pressButton(buttonName);
  const { salaryRecords, payments } = await readStoredDataset(services);
  return {
    tapCount: buttonNames.length,
    netAmounts: salaryRecords.map((record) => record.net).filter((net) => net > 0),
    paidAmounts: payments.map((payment) => payment.amount),
    sharedPdfs: services.printing.sharePdf.mock.calls.map(([{ fileName, html }]) => ({
      fileName,
      sectionCount: html.match(/<section/g).length,
    })),
  };
}

test('a manager fixes, closes, pays and shares June for 60 helpers within 8 taps', async () => {
  const helpers = createHelpers(60, (index) => ({
    location: `Site ${index % 8}`,
    payType: 'monthly',
    rate: 9000_00,
  }));
  const attendanceEntries = createPresentEntries(helpers, '2026-06-01', '2026-06-29');
  const app = await renderApp({ helpers, attendanceEntries, currentDate: '2026-07-01' });

  const { tapCount, ...outcome } = await runPayday(
    app,
    ['Pay due, June 2026 · 60 helpers', 'Mark all present'],
    60,
  );

  expect(outcome).toEqual({
    netAmounts: Array(60).fill(9000_00),
    paidAmounts: Array(60).fill(9000_00),
    sharedPdfs: [{ fileName: 'Payslips-June-2026.pdf', sectionCount: 61 }],
  });
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

describe('a shop with 25 daily workers', () => {
  const helpers = createHelpers(25, () => ({ rate: 500_00, weeklyOff: 0 }));

  test('pays its first Saturday from "Since last close" within 8 taps', async () => {
    const attendanceEntries = createPresentEntries(helpers, '2026-06-01', '2026-06-06');
    const app = await renderApp({ helpers, attendanceEntries, currentDate: '2026-06-06' });

    await openTab('Reports');
    const { tapCount: buttonTapCount, ...outcome } = await runPayday(app, ['Since last close'], 25);

    expect(outcome).toEqual({
      netAmounts: Array(25).fill(3000_00),
      paidAmounts: Array(25).fill(3000_00),
      sharedPdfs: [{ fileName: 'Payslips-1-to-6-Jun-2026.pdf', sectionCount: 26 }],
    });
    expect(1 + buttonTapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  });

  test('pays a later Saturday from the "Pay due" card within 8 taps', async () => {
    const app = await renderApp({
      helpers,
      attendanceEntries: createPresentEntries(helpers, '2026-06-08', '2026-06-13'),
      salaryRecords: helpers.map(({ id }) =>
        createSalaryRecord({ id: `record-${id}`, helperId: id, periodEnd: '2026-06-06', net: 0 }),
      ),
      currentDate: '2026-06-13',
    });

    const { tapCount, ...outcome } = await runPayday(
      app,
      ['Pay due, 7–13 Jun 2026 · 25 helpers'],
      25,
    );

    expect(outcome).toEqual({
      netAmounts: Array(25).fill(3000_00),
      paidAmounts: Array(25).fill(3000_00),
      sharedPdfs: [{ fileName: 'Payslips-7-to-13-Jun-2026.pdf', sectionCount: 26 }],
    });
    expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  });
});
