import { screen } from '@testing-library/react-native';

import { getLastSharedFile } from '../backupFiles';
import { readStoredDataset } from '../createTestRuntime';
import backupFixture from '../fixtures/backup-v1.json';
import { confirmErase, pickBackupFile, renderSettings } from '../settingsSteps';
import { openTab, pressButton } from '../steps';

const { helpers, attendanceEntries, dayNotes, adjustments, salaryRecords, payments } =
  backupFixture;
const RECORDS = { helpers, attendanceEntries, dayNotes, adjustments, salaryRecords, payments };

async function exportBackup(services) {
  await pressButton(/^Export backup/);
  await pressButton("Yes, it's saved");
  return getLastSharedFile(services).content;
}

test('export, erase and import restore every record', async () => {
  const services = await renderSettings(RECORDS);
  const backupText = await exportBackup(services);
  await confirmErase();

  await pickBackupFile(services, backupText);
  await pressButton('Import');

  expect(await readStoredDataset(services)).toMatchObject(RECORDS);
});

test('Today is empty after the erase', async () => {
  await renderSettings(RECORDS);

  await confirmErase();
  await openTab('Today');

  expect(screen.getByText('No helpers yet')).toBeOnTheScreen();
});

test('Today shows the marked day again after the import', async () => {
  const services = await renderSettings({ ...RECORDS, currentDate: '2026-06-05' });
  const backupText = await exportBackup(services);
  await confirmErase();

  await pickBackupFile(services, backupText);
  await pressButton('Import');
  await openTab('Today');

  expect(screen.getByRole('button', { name: 'Asha Devi: Present' })).toBeOnTheScreen();
});

test('a truncated file is rejected with the cause', async () => {
  const services = await renderSettings(RECORDS);
  const backupText = await exportBackup(services);

  await pickBackupFile(services, backupText.slice(0, -100));

  expect(screen.getByText(/^This backup is incomplete/)).toBeOnTheScreen();
});

test('a truncated file changes nothing', async () => {
  const services = await renderSettings(RECORDS);
  const backupText = await exportBackup(services);
  const expectedValues = new Map(services.keyValueStore.values);

  await pickBackupFile(services, backupText.slice(0, -100));

  expect(services.keyValueStore.values).toEqual(expectedValues);
});
