import { screen } from '@testing-library/react-native';

import { getLastSharedFile, mockPickedFile } from '../backupFiles';
import { readStoredDataset } from '../createTestRuntime';
import backupFixture from '../fixtures/backup-v1.json';
import { renderApp } from '../renderApp';
import { openTab, pressButton, typeInField } from '../steps';

const { helpers, attendanceEntries, dayNotes, adjustments, salaryRecords, payments } =
  backupFixture;
const RECORDS = { helpers, attendanceEntries, dayNotes, adjustments, salaryRecords, payments };

async function exportBackup(services) {
  await openTab('Settings');
  await pressButton(/^Export backup/);
  await pressButton("Yes, it's saved");
  return getLastSharedFile(services).content;
}

async function eraseAllData() {
  await pressButton(/^Erase all data/);
  await typeInField('Type ERASE to confirm', 'ERASE');
  await pressButton('Erase everything');
}

async function pickBackupFile(services, text) {
  mockPickedFile(services, text);
  await openTab('Settings');
  await pressButton(/^Import backup/);
}

test('export, erase and import restore every record', async () => {
  const { services } = await renderApp(RECORDS);
  const backupText = await exportBackup(services);
  await eraseAllData();

  await pickBackupFile(services, backupText);
  await pressButton('Import');

  expect(await readStoredDataset(services)).toMatchObject(RECORDS);
});

test('Today is empty after the erase and shows the marked day again after the import', async () => {
  const { services } = await renderApp({ ...RECORDS, currentDate: '2026-06-05' });
  const backupText = await exportBackup(services);
  await eraseAllData();
  await openTab('Today');
  expect(screen.getByText('No helpers yet')).toBeOnTheScreen();

  await pickBackupFile(services, backupText);
  await pressButton('Import');
  await openTab('Today');

  expect(screen.getByRole('button', { name: 'Asha Devi: Present' })).toBeOnTheScreen();
});

test('a truncated file is rejected and changes nothing', async () => {
  const { services } = await renderApp(RECORDS);
  const backupText = await exportBackup(services);
  const expectedValues = new Map(services.keyValueStore.values);

  await pickBackupFile(services, backupText.slice(0, -100));

  expect(screen.getByText(/^This backup is incomplete/)).toBeOnTheScreen();
  expect(services.keyValueStore.values).toEqual(expectedValues);
});
