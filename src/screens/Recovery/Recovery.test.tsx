import { screen } from '@testing-library/react-native';

import { createBackupText, getLastSharedFile } from '../../../test/backupFiles';
import { createEntries, createHelper } from '../../../test/builders';
import { createSeededServices, readStoredDataset } from '../../../test/createTestRuntime';
import { renderApp } from '../../../test/renderApp';
import { confirmErase, pickBackupFile } from '../../../test/settingsSteps';
import { pressButton } from '../../../test/steps';
import { truncateStoredValue } from '../../../test/truncateStoredValue';

async function createStoreWithThreeDays() {
  const { keyValueStore } = await createSeededServices({
    helpers: [createHelper()],
    attendanceEntries: createEntries('present', '2026-06-28', '2026-06-30'),
  });
  return keyValueStore;
}

async function renderWithCorruptedDay() {
  const keyValueStore = await createStoreWithThreeDays();
  truncateStoredValue(keyValueStore, 'attendance/2026-06-30');
  return (await renderApp({ keyValueStore, currentDate: '2026-06-30' })).services;
}

test('data from a newer version asks for an update', async () => {
  const keyValueStore = await createStoreWithThreeDays();
  keyValueStore.values.set('metadata', '{"schemaVersion":2}');
  await renderApp({ keyValueStore });
  expect(screen.getByText('Wagenest needs an update')).toBeOnTheScreen();
});

test('Retry opens the app once a read failure has passed', async () => {
  const keyValueStore = await createStoreWithThreeDays();
  keyValueStore.shouldFail = () => true;
  await renderApp({ keyValueStore });
  keyValueStore.shouldFail = () => false;
  await pressButton('Retry');
  expect(screen.getByRole('button', { name: 'Asha: Present' })).toBeOnTheScreen();
});

test('Retry says when the data is still unreadable', async () => {
  await renderWithCorruptedDay();
  await pressButton('Retry');
  expect(screen.getByText("Still can't open your data.")).toBeOnTheScreen();
});

test('the export of readable data says what is left out', async () => {
  await renderWithCorruptedDay();
  await pressButton(/^Export readable data/);
  expect(screen.getByText('Attendance on 30 Jun 2026.')).toBeOnTheScreen();
});

test('the export of readable data restores the undamaged days', async () => {
  const services = await renderWithCorruptedDay();
  await pressButton(/^Export readable data/);
  await pressButton('Export');
  await pickBackupFile(services, getLastSharedFile(services).content);
  await pressButton('Replace my data');
  expect((await readStoredDataset(services)).attendanceEntries).toMatchObject([
    { date: '2026-06-28' },
    { date: '2026-06-29' },
  ]);
});

test('restoring a backup opens the app', async () => {
  const services = await renderWithCorruptedDay();
  await pickBackupFile(services, createBackupText({ helpers: [createHelper({ name: 'Ravi' })] }));
  await pressButton('Replace my data');
  expect(screen.getByRole('button', { name: 'Ravi: Unmarked' })).toBeOnTheScreen();
});

test('erasing opens an empty app', async () => {
  await renderWithCorruptedDay();
  await confirmErase();
  expect(screen.getByText('No helpers yet')).toBeOnTheScreen();
});
