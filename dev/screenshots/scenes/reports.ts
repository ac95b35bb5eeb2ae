import type { Page } from 'playwright-core';

import type { Scene } from '../scene';
import { openScreen, openTab, pressButton, scrollToText, selectOption } from '../steps';

async function openHelperReport(page: Page, helperName: RegExp): Promise<void> {
  await openScreen(page, 'Reports', /^Report for/);
  await selectOption(page, helperName);
}

export const scenes: Scene[] = [
  { name: 'reports-empty', prepare: (page) => openTab(page, 'Reports') },
  { name: 'reports', sample: 'household', prepare: (page) => openTab(page, 'Reports') },
  {
    name: 'reports-breakdown',
    sample: 'household',
    prepare: async (page) => {
      await openHelperReport(page, /^Asha/);
      await scrollToText(page, 'Payable days');
    },
  },
  {
    name: 'reports-dates',
    sample: 'household',
    prepare: (page) => openScreen(page, 'Reports', 'Dates'),
  },
  { name: 'reports-due', sample: 'household', prepare: (page) => pressButton(page, /^Pay due/) },
  {
    name: 'reports-share',
    sample: 'household',
    prepare: (page) => openScreen(page, 'Reports', 'Share'),
  },
  {
    name: 'reports-unmarked',
    sample: 'household',
    prepare: (page) => openScreen(page, 'Reports', 'Review unmarked days'),
  },
  {
    name: 'reports-locations',
    sample: 'manager',
    prepare: async (page) => {
      await openScreen(page, 'Reports', 'Previous month');
      await scrollToText(page, 'Saved records');
    },
  },
  { name: 'reports-extremes', sample: 'extremes', prepare: (page) => openTab(page, 'Reports') },
  {
    name: 'reports-extremes-breakdown',
    sample: 'extremes',
    prepare: async (page) => {
      await openHelperReport(page, /^Ana María/);
      await scrollToText(page, 'Unpaid days');
    },
  },
  {
    name: 'saved-records',
    sample: 'household',
    prepare: (page) => openScreen(page, 'Reports', /^Saved records/),
  },
  {
    name: 'payday',
    sample: 'manager',
    prepare: (page) => openScreen(page, 'Reports', 'Pay due', 'Close & save'),
  },
  {
    name: 'payday-warnings',
    sample: 'household',
    prepare: (page) => openScreen(page, 'Reports', 'Close & save'),
  },
  {
    name: 'payday-closed',
    sample: 'manager',
    prepare: (page) => openScreen(page, 'Reports', 'Pay due', 'Close & save', /^Close & save \d+/),
  },
];
