import type { Page } from 'playwright-core';

import type { Scene } from '../scene';
import { openScreen, openTab, pressButton, selectOption } from '../steps';

async function openGrid(page: Page): Promise<void> {
  await openTab(page, 'Calendar');
  await selectOption(page, 'Grid');
}

export const scenes: Scene[] = [
  { name: 'calendar', sample: 'household', prepare: (page) => openTab(page, 'Calendar') },
  { name: 'calendar-empty', prepare: (page) => openTab(page, 'Calendar') },
  { name: 'calendar-manager', sample: 'manager', prepare: (page) => openTab(page, 'Calendar') },
  { name: 'calendar-extremes', sample: 'extremes', prepare: (page) => openTab(page, 'Calendar') },
  {
    name: 'calendar-one-helper',
    sample: 'household',
    prepare: (page) => openScreen(page, 'Calendar', 'Asha Devi'),
  },
  {
    name: 'calendar-day',
    sample: 'household',
    prepare: (page) => openScreen(page, 'Calendar', /, 4 June 2026/),
  },
  {
    name: 'calendar-closed-day',
    sample: 'household',
    prepare: (page) => openScreen(page, 'Calendar', /, 4 June 2026/, /pay closed$/),
  },
  {
    name: 'calendar-month-picker',
    sample: 'household',
    prepare: (page) => openScreen(page, 'Calendar', /choose month and year$/),
  },
  { name: 'calendar-grid', sample: 'household', prepare: openGrid },
  { name: 'calendar-grid-extremes', sample: 'extremes', prepare: openGrid },
  {
    name: 'calendar-grid-manager',
    sample: 'manager',
    prepare: async (page) => {
      await openGrid(page);
      await pressButton(page, 'Previous month');
    },
  },
  {
    name: 'calendar-grid-helper',
    sample: 'household',
    prepare: async (page) => {
      await openGrid(page);
      await pressButton(page, /^Asha Devi, Present/);
    },
  },
];
