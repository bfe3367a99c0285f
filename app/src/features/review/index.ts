import type { Feature } from '../../core/shell';

export const review: Feature = { screens: { review: () => import('./review-screen') } };
