import type { Feature } from '../../core/shell';

export const analytics: Feature = { screens: { analytics: () => import('./analytics-screen') } };
