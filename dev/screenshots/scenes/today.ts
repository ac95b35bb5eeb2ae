import type { Scene } from '../scene';
import { longPressButton, pressButton, selectOption, toggleSwitch } from '../steps';

export const scenes: Scene[] = [
  { name: 'today', sample: 'household' },
  { name: 'today-empty' },
  { name: 'today-manager', sample: 'manager' },
  { name: 'today-extremes', sample: 'extremes' },
  {
    name: 'today-earlier-day',
    sample: 'household',
    prepare: (page) => pressButton(page, 'Previous day'),
  },
  {
    name: 'today-mark-all',
    sample: 'manager',
    prepare: (page) => pressButton(page, 'Mark all present'),
  },
  {
    name: 'attendance-sheet',
    sample: 'household',
    prepare: (page) => longPressButton(page, 'Meena Kumari: Leave'),
  },
  {
    name: 'attendance-sheet-extremes',
    sample: 'extremes',
    prepare: (page) => longPressButton(page, /: Holiday$/),
  },
  {
    name: 'attendance-sheet-range',
    sample: 'household',
    prepare: async (page) => {
      await longPressButton(page, 'Asha Devi: Present');
      await selectOption(page, 'Leave');
      await toggleSwitch(page, 'Mark several days');
    },
  },
  {
    name: 'attendance-date-picker',
    sample: 'household',
    prepare: async (page) => {
      await longPressButton(page, 'Asha Devi: Present');
      await toggleSwitch(page, 'Mark several days');
      await pressButton(page, /^From: /);
    },
  },
];
