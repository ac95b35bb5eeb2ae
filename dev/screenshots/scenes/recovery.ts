import type { Scene } from '../scene';
import { pressButton } from '../steps';

export const scenes: Scene[] = [
  { name: 'recovery', sample: 'unreadable' },
  { name: 'recovery-newer', sample: 'newer' },
  {
    name: 'recovery-export',
    sample: 'unreadable',
    prepare: (page) => pressButton(page, /^Export readable data/),
  },
];
