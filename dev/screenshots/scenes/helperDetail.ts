import type { Page } from 'playwright-core';

import type { Scene } from '../scene';
import {
  openScreen,
  openTab,
  pressButton,
  scrollToText,
  selectOption,
  toggleSwitch,
  typeInField,
} from '../steps';

async function openClosePeriod(page: Page, name: RegExp): Promise<void> {
  await openScreen(page, 'Helpers', name, 'Close period');
}

async function openArchivedHelper(page: Page): Promise<void> {
  await openTab(page, 'Helpers');
  await toggleSwitch(page, /archived/);
  await pressButton(page, /^Vikram/);
}

export const scenes: Scene[] = [
  {
    name: 'helper-detail',
    sample: 'household',
    prepare: (page) => openScreen(page, 'Helpers', /^Asha/),
  },
  {
    name: 'helper-detail-due',
    sample: 'household',
    prepare: (page) => openScreen(page, 'Helpers', /^Meena/),
  },
  { name: 'helper-detail-archived', sample: 'household', prepare: openArchivedHelper },
  {
    name: 'helper-detail-extremes',
    sample: 'extremes',
    prepare: (page) => openScreen(page, 'Helpers', /^Ana/),
  },
  {
    name: 'adjustment-form',
    sample: 'household',
    prepare: async (page) => {
      await openScreen(page, 'Helpers', /^Ramesh/, 'Add adjustment');
      await typeInField(page, 'Amount', '5,000');
      await selectOption(page, 'In instalments');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'adjustment-statement',
    sample: 'household',
    prepare: async (page) => {
      await openScreen(page, 'Helpers', /^Asha/, /^School fees/, 'Record repayment');
      await typeInField(page, 'Amount', '500');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'adjustment-statement-extremes',
    sample: 'extremes',
    prepare: (page) => openScreen(page, 'Helpers', /^Ana/, /Advance, 10 Apr/),
  },
  { name: 'close-period', sample: 'household', prepare: (page) => openClosePeriod(page, /^Asha/) },
  {
    name: 'close-period-payment',
    sample: 'household',
    date: '2026-07-01',
    prepare: async (page) => {
      await openClosePeriod(page, /^Joseph/);
      await selectOption(page, 'Paid a part');
      await typeInField(page, 'Amount paid', '5000');
      await scrollToText(page, 'Advances to recover');
    },
  },
  {
    name: 'close-period-overlap',
    sample: 'household',
    prepare: async (page) => {
      await openClosePeriod(page, /^Meena/);
      await pressButton(page, 'Change dates');
      await pressButton(page, /^From:/);
      await pressButton(page, /, 10 June/);
    },
  },
  {
    name: 'close-period-final',
    sample: 'household',
    prepare: async (page) => {
      await openArchivedHelper(page);
      await pressButton(page, /^1–12 May/);
      await pressButton(page, 'Reopen');
      await page.getByText(/is closed$/).waitFor();
      await pressButton(page, 'Reopen');
      await pressButton(page, 'Final settlement');
    },
  },
  {
    name: 'close-period-extremes',
    sample: 'extremes',
    prepare: (page) => openClosePeriod(page, /^Ana/),
  },
  {
    name: 'salary-record',
    sample: 'household',
    prepare: (page) => openScreen(page, 'Helpers', /^Meena/, /^8–14 Jun/),
  },
  {
    name: 'salary-record-reopen',
    sample: 'household',
    prepare: (page) => openScreen(page, 'Helpers', /^Asha/, /^May 2026/, 'Reopen'),
  },
  {
    name: 'salary-record-payment',
    sample: 'household',
    prepare: (page) =>
      openScreen(page, 'Helpers', /^Meena/, 'See unpaid records', /^8–14 Jun/, 'Record payment'),
  },
];
