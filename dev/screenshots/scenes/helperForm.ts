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

async function openNewForm(page: Page): Promise<void> {
  await openScreen(page, 'Helpers', 'Add a helper');
}

async function openEditForm(page: Page, name: RegExp): Promise<void> {
  await openTab(page, 'Helpers');
  await toggleSwitch(page, 'Show archived');
  await pressButton(page, name);
  await pressButton(page, 'Edit');
}

function createConfirmationSteps(helperName: RegExp, buttonName: string): Scene['prepare'] {
  return async (page) => {
    await openEditForm(page, helperName);
    await pressButton(page, buttonName);
  };
}

async function enterRaise(page: Page): Promise<void> {
  await openEditForm(page, /^Ramesh/);
  await typeInField(page, 'Rate per month', '19500');
  await pressButton(page, 'Save');
}

export const scenes: Scene[] = [
  { name: 'helper-form-first', prepare: openNewForm },
  {
    name: 'helper-form-errors',
    prepare: async (page) => {
      await openNewForm(page);
      await typeInField(page, 'Rate per day', '25.000');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'helper-form-pay',
    prepare: async (page) => {
      await openNewForm(page);
      await selectOption(page, 'Monthly');
      await typeInField(page, 'Rate per month', '12000');
      await selectOption(page, 'Sunday');
      await selectOption(page, 'Multiplier');
      await scrollToText(page, 'Pay');
    },
  },
  {
    name: 'helper-form-details',
    sample: 'household',
    prepare: async (page) => {
      await openNewForm(page);
      await scrollToText(page, 'Details');
    },
  },
  {
    name: 'helper-form-options',
    sample: 'manager',
    prepare: async (page) => {
      await openNewForm(page);
      await pressButton(page, 'More options');
      await scrollToText(page, 'More options');
    },
  },
  { name: 'helper-edit', sample: 'extremes', prepare: (page) => openEditForm(page, /^Ana/) },
  {
    name: 'helper-edit-archived',
    sample: 'household',
    prepare: (page) => openEditForm(page, /^Vikram/),
  },
  { name: 'helper-edit-raise', sample: 'household', prepare: enterRaise },
  {
    name: 'helper-edit-raise-closed',
    sample: 'household',
    prepare: async (page) => {
      await enterRaise(page);
      await selectOption(page, 'From the start');
    },
  },
  {
    name: 'helper-edit-archive',
    sample: 'household',
    prepare: createConfirmationSteps(/^Asha/, 'Archive'),
  },
  {
    name: 'helper-edit-restore',
    sample: 'household',
    prepare: createConfirmationSteps(/^Vikram/, 'Restore'),
  },
  {
    name: 'helper-edit-delete',
    sample: 'household',
    prepare: createConfirmationSteps(/^Vikram/, 'Delete'),
  },
  {
    name: 'helper-edit-delete-extremes',
    sample: 'extremes',
    prepare: createConfirmationSteps(/^Ana/, 'Delete'),
  },
];
