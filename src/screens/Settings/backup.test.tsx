import { screen } from '@testing-library/react-native';

import { createBackupText, getLastSharedFile } from '../../../test/backupFiles';
import { createEntries, createHelper } from '../../../test/builders';
import { isWriteCall } from '../../../test/fakes/createMemoryKeyValueStore';
import { renderApp, restartApp } from '../../../test/renderApp';
import { pickBackupFile, renderSettings } from '../../../test/settingsSteps';
import { doublePressButton, pressButton, typeInField } from '../../../test/steps';
import { createFailure } from '../../core/result';

const CURRENT_DATA = {
  helpers: [createHelper({ name: 'Ravi' })],
  attendanceEntries: createEntries('present', '2026-06-01', '2026-06-05'),
  currentDate: '2026-07-10',
};

describe('export', () => {
  test.each([
    ["Yes, it's saved", 'Last saved 10 Jul 2026'],
    ['Not yet', 'No backup saved yet'],
  ])('after "%s", Settings says "%s"', async (buttonName, expectedText) => {
    await renderSettings(CURRENT_DATA);
    await pressButton(/^Export backup/);
    await pressButton(buttonName);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows progress until the share sheet returns', async () => {
    const { sharing } = await renderSettings(CURRENT_DATA);
    sharing.shareFile.mockReturnValue(new Promise(() => undefined));
    await pressButton(/^Export backup/);
    expect(screen.getByRole('progressbar', { name: 'Preparing your backup…' })).toBeOnTheScreen();
  });

  test('shows an error when sharing is refused', async () => {
    const { sharing } = await renderSettings(CURRENT_DATA);
    sharing.shareFile.mockResolvedValue(createFailure({ code: 'sharingFailed' }));
    await pressButton(/^Export backup/);
    expect(screen.getByText("Couldn't export")).toBeOnTheScreen();
  });

  test('opens one share sheet after a double tap', async () => {
    const { sharing } = await renderSettings(CURRENT_DATA);
    await doublePressButton(/^Export backup/);
    expect(sharing.shareFile).toHaveBeenCalledTimes(1);
  });
});

describe('import', () => {
  async function renderImportDialog() {
    const services = await renderSettings(CURRENT_DATA);
    const exportedAt = new Date('2026-06-02T23:30').toISOString();
    const attendanceEntries = createEntries('present', '2026-06-01', '2026-06-02');
    await pickBackupFile(services, createBackupText({ exportedAt, attendanceEntries }));
    return services;
  }

  test('shows nothing when the picker is cancelled', async () => {
    await renderSettings(CURRENT_DATA);
    await pressButton(/^Import backup/);
    expect(screen.queryByTestId('dialog')).toBeNull();
  });

  test('shows the local date of the backup', async () => {
    await renderImportDialog();
    expect(screen.getByText('Backup from 2 Jun 2026')).toBeOnTheScreen();
  });

  test("shows the backup's counts beside the current ones", async () => {
    await renderImportDialog();
    expect(screen.getByLabelText('Marked days: Now 5, Backup 2')).toBeOnTheScreen();
  });

  test('offers to export the current data first', async () => {
    const services = await renderImportDialog();
    await pressButton('Export my data first');
    expect(getLastSharedFile(services).content).toContain('"name":"Ravi"');
  });

  test('continues after that export', async () => {
    await renderImportDialog();
    await pressButton('Export my data first');
    await pressButton("Yes, it's saved");
    await pressButton('Replace my data');
    expect(screen.getByText('Backup imported.')).toBeOnTheScreen();
  });

  test('reports a failed write instead of success', async () => {
    const { keyValueStore } = await renderImportDialog();
    keyValueStore.shouldFail = isWriteCall;
    await pressButton('Replace my data');
    expect(screen.getByText(/^Couldn't save, so nothing was changed/)).toBeOnTheScreen();
  });
});

describe('erase', () => {
  async function typeConfirmation(text) {
    await renderSettings(CURRENT_DATA);
    await pressButton(/^Erase all data/);
    await typeInField('Type ERASE to confirm', text);
  }

  test('is disabled while the word is incomplete', async () => {
    await typeConfirmation('ERAS');
    expect(screen.getByRole('button', { name: 'Erase everything' })).toBeDisabled();
  });

  test("accepts the word as a keyboard's suggestion completes it", async () => {
    await typeConfirmation('Erase ');
    expect(screen.getByRole('button', { name: 'Erase everything' })).toBeEnabled();
  });
});

describe('the reminder on Today', () => {
  test('disappears after a confirmed export', async () => {
    await renderApp(CURRENT_DATA);
    await pressButton(/^Back up your data/);
    await pressButton("Yes, it's saved");
    expect(screen.queryByText('Back up your data')).toBeNull();
  });

  test('stays after an export that was not saved', async () => {
    await renderApp(CURRENT_DATA);
    await pressButton(/^Back up your data/);
    await pressButton('Not yet');
    expect(screen.getByText('Back up your data')).toBeOnTheScreen();
  });

  test('stays dismissed after a restart', async () => {
    await renderApp(CURRENT_DATA);
    await pressButton('Remind me later');
    await restartApp();
    expect(screen.queryByText('Back up your data')).toBeNull();
  });
});
