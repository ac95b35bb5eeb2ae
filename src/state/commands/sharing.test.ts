import { createEntries, createHelper, createSettings } from '../../../test/builders';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { createPayslipSource } from '../../../test/payslipSources';
import { shareAttendanceCsv, sharePayslipsPdf } from './sharing';

const helpers = [
  createHelper(),
  createHelper({
    id: 'ravi',
    name: 'Ravi',
    location: 'Flat 2',
    weeklyOff: 2,
    archived: true,
    endDate: '2026-06-02',
  }),
];
const range = { startDate: '2026-06-01', endDate: '2026-06-03' };

test("a PDF carries the employer's name from the settings", async () => {
  const runtime = await createTestRuntime({
    settings: createSettings({ employerName: 'Mrs Mehta' }),
  });

  await sharePayslipsPdf(runtime, { sources: [createPayslipSource()] });

  expect(runtime.services.printing.sharePdf).toHaveBeenCalledWith({
    fileName: 'Payslip-Asha-June-2026.pdf',
    html: expect.stringContaining('<td>Mrs Mehta</td>'),
  });
});

test('the attendance CSV has a row per helper and a column per stored day', async () => {
  const runtime = await createTestRuntime({
    helpers,
    attendanceEntries: [
      ...createEntries('present', '2026-06-02', '2026-06-09'),
      ...createEntries('halfDay', '2026-06-01', '2026-06-01', 'ravi'),
    ],
  });

  await shareAttendanceCsv(runtime, { helpers, range });

  expect(runtime.services.sharing.shareFile).toHaveBeenCalledWith({
    fileName: 'Attendance-1-to-3-Jun-2026.csv',
    mimeType: 'text/csv',
    content: [
      '\ufeff"Name","Category","Location","Present","Absent","Leave","Half day","Holiday","Weekly off","Unmarked",2026-06-01,2026-06-02,2026-06-03',
      '"Asha","Cook",,2,0,0,0,0,0,1,"Unmarked","Present","Present"',
      '"Ravi","Cook","Flat 2",0,0,0,1,0,1,0,"Half day","Weekly off",',
    ].join('\r\n'),
  });
});

test('a failed read shares no attendance CSV', async () => {
  const runtime = await createTestRuntime({ helpers });
  runtime.services.keyValueStore.shouldFail = () => true;

  const result = await shareAttendanceCsv(runtime, { helpers, range });

  expect(result).toEqual({ ok: false, error: { code: 'storageReadFailed' } });
  expect(runtime.services.sharing.shareFile).not.toHaveBeenCalled();
});
