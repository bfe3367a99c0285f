import type { Feature } from '../../core/shell';

export const attention: Feature = {
  screens: {
    attention: () => import('./attention-screen'),
    correctEntry: () => import('./correct-entry-screen'),
  },
};
