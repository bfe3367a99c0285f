import type { Feature } from '../../core/shell';

export const advances: Feature = {
  screens: {
    advances: () => import('./list/advances-screen'),
    newAdvance: () => import('./form/new-advance-screen'),
    advance: () => import('./detail/advance-screen'),
  },
};
