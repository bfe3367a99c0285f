import type { Feature } from '../../core/shell';
import { CODES } from './codes';

export const settings: Feature = { screens: { settings: () => import('./settings-screen') }, codes: CODES };
