import type { Feature } from '../../core/shell';
import { CODES } from './codes';

export const templates: Feature = {
  screens: { templates: () => import('./templates-screen'), template: () => import('./mapping/mapping-screen') },
  codes: CODES,
};
