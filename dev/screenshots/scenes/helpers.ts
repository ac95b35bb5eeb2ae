import type { Scene } from '../scene';
import { openTab, toggleSwitch, typeInField } from '../steps';

export const scenes: Scene[] = [
  { name: 'helpers', sample: 'household', prepare: (page) => openTab(page, 'Helpers') },
  { name: 'helpers-empty', prepare: (page) => openTab(page, 'Helpers') },
  { name: 'helpers-extremes', sample: 'extremes', prepare: (page) => openTab(page, 'Helpers') },
  {
    name: 'helpers-archived',
    sample: 'household',
    prepare: async (page) => {
      await openTab(page, 'Helpers');
      await toggleSwitch(page, 'Show archived');
    },
  },
  {
    name: 'helpers-search',
    sample: 'household',
    prepare: async (page) => {
      await openTab(page, 'Helpers');
      await typeInField(page, 'Search helpers', 'guard');
    },
  },
];
