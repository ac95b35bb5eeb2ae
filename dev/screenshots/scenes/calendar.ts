import type { Page } from 'playwright-core';

import type { Scene } from '../scene';
import { openTab, pressButton, selectOption } from '../steps';

async function openCalendar(page: Page, ...buttonNames: (string | RegExp)[]): Promise<void> {
  await openTab(page, 'Calendar');
  for (const name of buttonNames) await pressButton(page, name);
}

async function openGrid(page: Page): Promise<void> {
  await openCalendar(page);
  await selectOption(page, 'Grid');
}

export const scenes: Scene[] = [
  { name: 'calendar', sample: 'household', prepare: openCalendar },
  { name: 'calendar-empty', prepare: openCalendar },
  { name: 'calendar-manager', sample: 'manager', prepare: openCalendar },
  { name: 'calendar-extremes', sample: 'extremes', prepare: openCalendar },
  {
    name: 'calendar-one-helper',
    sample: 'household',
    prepare: (page) => openCalendar(page, 'Asha Devi'),
  },
  {
    name: 'calendar-day',
    sample: 'household',
    prepare: (page) => openCalendar(page, /, 4 June 2026/),
  },
  {
    name: 'calendar-closed-day',
    sample: 'household',
    prepare: (page) => openCalendar(page, /, 4 June 2026/, /pay closed$/),
  },
  {
    name: 'calendar-month-picker',
    sample: 'household',
    prepare: (page) => openCalendar(page, /choose month and year$/),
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
