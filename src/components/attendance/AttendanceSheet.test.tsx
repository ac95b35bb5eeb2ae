import { act, screen } from '@testing-library/react-native';

import { getChipText, openAttendanceSheet, pressStatusChip } from '../../../test/attendanceSteps';
import { createHelper, HELPER_ID } from '../../../test/builders';
import { isWriteCall } from '../../../test/fakes/createMemoryKeyValueStore';
import { renderApp } from '../../../test/renderApp';
import {
  pickDate,
  pressButton,
  selectOption,
  toggleSwitch,
  typeInField,
} from '../../../test/steps';
import { setAttendanceStatus } from '../../state/commands/attendance';

async function renderSheetWithNote(note = 'Came late') {
  const app = await renderApp({ helpers: [createHelper({ startDate: '2025-01-01' })] });
  await openAttendanceSheet();
  await typeInField('Note', note);
  return app;
}

test("a tap on the helper's name opens the sheet without a long press", async () => {
  await renderApp({ helpers: [createHelper()] });

  await pressButton('Asha, Cook');

  expect(screen.getByRole('radio', { name: 'Unmarked' })).toBeChecked();
});

test('a note on an unmarked day is shown in the row', async () => {
  await renderSheetWithNote();

  await pressButton('Save');

  expect(screen.getByText('Came late')).toBeOnTheScreen();
});

test('a note survives a whole status cycle', async () => {
  await renderSheetWithNote();
  await pressButton('Save');

  for (let tapCount = 0; tapCount < 4; tapCount += 1) await pressStatusChip();

  expect(screen.getByText('Came late')).toBeOnTheScreen();
});

test('a blank note removes the saved note', async () => {
  await renderSheetWithNote();
  await pressButton('Save');

  await openAttendanceSheet();
  await typeInField('Note', '  ');
  await pressButton('Save');

  expect(screen.queryByText('Came late')).not.toBeOnTheScreen();
});

test('a note above the length limit shows its error beside the field', async () => {
  await renderSheetWithNote('x'.repeat(1001));

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Use at most 1000 characters.');
});

test('a failed save keeps the typed note in the open sheet', async () => {
  const { services } = await renderSheetWithNote();
  services.keyValueStore.shouldFail = isWriteCall;

  await pressButton('Save');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Came late');
});

test('closing with a typed note asks first', async () => {
  await renderSheetWithNote();

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('saving a note keeps a status that was marked while the sheet was open', async () => {
  const { runtime } = await renderSheetWithNote();
  await act(() =>
    setAttendanceStatus(runtime, { helperId: HELPER_ID, date: '2026-06-30', status: 'present' }),
  );

  await pressButton('Save');

  expect(getChipText()).toBe('Present');
});

test('marking several days also saves the typed note', async () => {
  await renderSheetWithNote('Wedding');
  await selectOption('Leave');
  await toggleSwitch('Mark several days');
  await pickDate('From', '2026-06-25');

  await pressButton('Save');

  expect(screen.getByText('Wedding')).toBeOnTheScreen();
});

describe('a range of three days that ends on the start date', () => {
  beforeEach(async () => {
    await renderApp({ helpers: [createHelper({ startDate: '2026-06-30' })] });
    await openAttendanceSheet();
    await selectOption('Present');
    await toggleSwitch('Mark several days');
    await pickDate('From', '2026-06-28');
    await pressButton('Save');
  });

  test('is marked after the start date is moved back', async () => {
    await pressButton('Move start date');

    expect(screen.getByText('3 days marked present.')).toBeOnTheScreen();
  });

  test('stays in the open sheet when the move is cancelled', async () => {
    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'From: 28 Jun 2026' })).toBeOnTheScreen();
  });
});

test('a range of more than 366 days shows its error beside the dates', async () => {
  await renderSheetWithNote('');
  await selectOption('Leave');
  await toggleSwitch('Mark several days');
  await pickDate('From', '2025-06-29');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Mark at most 366 days at a time.');
});
