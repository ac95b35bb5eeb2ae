import { mockPickedFile } from './backupFiles';
import type { TestOptions } from './createTestRuntime';
import type { FakeServices } from './fakes/createFakeServices';
import { renderApp } from './renderApp';
import { openTab, pressButton, selectOption, typeInField } from './steps';

export async function renderSettings(options: TestOptions = {}) {
  const { services } = await renderApp(options);
  await openTab('Settings');
  return services;
}

/** Works in Settings and in the first Helper Form. */
export async function selectCurrency(code: string) {
  await pressButton(/^Currency/);
  await typeInField('Search currencies', code);
  await selectOption(new RegExp(`^${code},`));
}

/** Selects a file with `text` for import, without confirming the import. */
export async function pickBackupFile(services: FakeServices, text: string) {
  mockPickedFile(services, text);
  await pressButton(/^(Import|Restore from) backup/);
}

export async function confirmErase() {
  await pressButton(/^Erase all data/);
  await typeInField('Type ERASE to confirm', 'ERASE');
  await pressButton('Erase everything');
}
