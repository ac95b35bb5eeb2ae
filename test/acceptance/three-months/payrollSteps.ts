// Steps for June to August 2026. The tests' expected amounts were calculated outside the app.
import { act, screen } from '@testing-library/react-native';
import { parse } from 'papaparse';

import { sumBy } from '../../../src/core/collections';
import { listDays, SUNDAY } from '../../../src/core/dates/calendar';
import { isEmployedOn } from '../../../src/core/helpers/employment';
import type { DayStatus, Helper } from '../../../src/core/schema';
import { commitAttendanceEdits } from '../../../src/state/commands/attendance';
import { runCommand } from '../../../src/state/runCommand';
import { pressDayCell, saveStatus } from '../../attendanceSteps';
import { getLastSharedFile } from '../../backupFiles';
import { unwrapResult } from '../../builders';
import type { FakeServices } from '../../fakes/createFakeServices';
import { openHelperDetail } from '../../helperSteps';
import { restartApp, waitUntilIdle } from '../../renderApp';
import { pressButton, selectOption, typeInField } from '../../steps';

/** Undefined means present, or unmarked on a Sunday. */
type GetStatus = (helper: Helper, date: string) => DayStatus | undefined;

/** Restarts the app on `endDate`, and marks every employed helper's days from `startDate` on. */
export async function restartAndMarkDays(startDate: string, endDate: string, getStatus: GetStatus) {
  const { runtime, services } = await restartApp({ currentDate: endDate });
  const edits = runtime.dataStore.getState().helpers.flatMap((helper) =>
    listDays({ startDate, endDate })
      .filter(({ date }) => isEmployedOn(helper, date))
      .map(({ date, weekday }) => ({
        helperId: helper.id,
        date,
        status: getStatus(helper, date) ?? (weekday === SUNDAY ? 'unmarked' : 'present'),
      })),
  );
  unwrapResult(await act(() => runCommand(runtime, () => commitAttendanceEdits(runtime, edits))));
  await waitUntilIdle();
  return services;
}

export async function addInstalmentAdvance(
  name: string,
  amountText: string,
  instalmentText: string,
) {
  await openHelperDetail(name);
  await pressButton('Add adjustment');
  await typeInField('Amount', amountText);
  await selectOption('In instalments');
  await typeInField(/^Instalment each/, instalmentText);
  await pressButton('Save');
  await pressButton('Back');
}

/** From Helper Detail, reopens the paid period that contains `date`, and ends on Close Period. */
export async function correctPaidDay(date: string, statusLabel: string) {
  await pressDayCell(date);
  await pressButton('Reopen');
  await pressButton('Yes, keep the payment');
  await saveStatus(statusLabel);
  await pressButton('Close period');
}

/** Goes from Today's card to the review of everything that is due. */
export async function openPayday() {
  await pressButton(/^Pay due, /);
  await pressButton('Close & save');
}

/** Closes the reviewed periods, and returns the total that the result shows as paid. */
export async function confirmPayday() {
  await pressButton(/^Close & save \d+ periods$/);
  return screen.getByLabelText(/^Paid: /).props.accessibilityLabel.replace('Paid: ', '');
}

/** Shares the shown report's salaries CSV, and returns the sum of its lines in minor units. */
export async function sumSalariesCsv(services: FakeServices) {
  await pressButton('Share');
  await pressButton(/^Salaries CSV/);
  const { content } = getLastSharedFile(services);
  const rows = parse<{ Amount: string }>(content, { header: true }).data;
  return sumBy(rows, (row) => Number(row.Amount.replace(/[.,]/, '')));
}
