import type { Page } from 'playwright-core';

import type { Scene } from '../scene';
import {
  openScreen,
  openTab,
  pressButton,
  scrollToText,
  selectOption,
  typeInField,
} from '../steps';

/** Returns the path of the downloaded file. */
async function exportBackup(page: Page): Promise<string> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    openScreen(page, 'Settings', /^Export backup/),
  ]);
  return download.path();
}

async function importFile(page: Page, filePath: string): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    openScreen(page, 'Settings', /^Import backup/),
  ]);
  await fileChooser.setFiles(filePath);
}

export const scenes: Scene[] = [
  { name: 'settings', sample: 'household', prepare: (page) => openTab(page, 'Settings') },
  {
    name: 'settings-data',
    sample: 'household',
    prepare: async (page) => {
      await openTab(page, 'Settings');
      await scrollToText(page, 'About');
    },
  },
  { name: 'settings-currency', prepare: (page) => openScreen(page, 'Settings', /^Currency/) },
  {
    name: 'settings-rounding',
    sample: 'extremes',
    prepare: async (page) => {
      await openScreen(page, 'Settings', /^Currency/);
      await typeInField(page, 'Search currencies', 'yen');
      await selectOption(page, /^JPY/);
    },
  },
  { name: 'settings-employer', prepare: (page) => openScreen(page, 'Settings', /^Employer name/) },
  {
    name: 'settings-export',
    sample: 'household',
    prepare: async (page) => {
      await exportBackup(page);
    },
  },
  {
    name: 'settings-import',
    sample: 'household',
    prepare: async (page) => {
      const filePath = await exportBackup(page);
      await pressButton(page, "Yes, it's saved");
      await importFile(page, filePath);
    },
  },
  { name: 'settings-import-error', prepare: (page) => importFile(page, 'package.json') },
  {
    name: 'settings-erase',
    sample: 'household',
    prepare: (page) => openScreen(page, 'Settings', /^Erase all data/),
  },
  { name: 'backup-reminder', sample: 'household', date: '2026-08-03' },
];
