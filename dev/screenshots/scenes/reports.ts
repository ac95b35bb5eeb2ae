import type { Page } from 'playwright-core';

import type { Scene } from '../scene';
import { openTab, pressButton, scrollToText, selectOption } from '../steps';

async function openReports(page: Page, ...buttonNames: (string | RegExp)[]): Promise<void> {
  await openTab(page, 'Reports');
  for (const buttonName of buttonNames) await pressButton(page, buttonName);
}

async function openHelperReport(page: Page, helperName: RegExp): Promise<void> {
  await openReports(page, /^Report for/);
  await selectOption(page, helperName);
}

export const scenes: Scene[] = [
  { name: 'reports-empty', prepare: openReports },
  { name: 'reports', sample: 'household', prepare: openReports },
  {
    name: 'reports-breakdown',
    sample: 'household',
    prepare: async (page) => {
      await openHelperReport(page, /^Asha/);
      await scrollToText(page, 'Payable days');
    },
  },
  { name: 'reports-dates', sample: 'household', prepare: (page) => openReports(page, 'Dates') },
  { name: 'reports-due', sample: 'household', prepare: (page) => pressButton(page, /^Pay due/) },
  { name: 'reports-share', sample: 'household', prepare: (page) => openReports(page, 'Share') },
  {
    name: 'reports-unmarked',
    sample: 'household',
    prepare: (page) => openReports(page, 'Review unmarked days'),
  },
  {
    name: 'reports-locations',
    sample: 'manager',
    prepare: async (page) => {
      await openReports(page, 'Previous month');
      await scrollToText(page, 'Saved records');
    },
  },
  { name: 'reports-extremes', sample: 'extremes', prepare: openReports },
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
    prepare: (page) => openReports(page, /^Saved records/),
  },
  {
    name: 'payday',
    sample: 'manager',
    prepare: (page) => openReports(page, 'Pay due', 'Close & save'),
  },
  {
    name: 'payday-warnings',
    sample: 'household',
    prepare: (page) => openReports(page, 'Close & save'),
  },
  {
    name: 'payday-closed',
    sample: 'manager',
    prepare: (page) => openReports(page, 'Pay due', 'Close & save', /^Close & save \d+/),
  },
];
