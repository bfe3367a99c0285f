import type { Feature } from '../../core/shell';
import { CODES } from './codes';

export const reports: Feature = { screens: { reports: () => import('./reports-screen') }, codes: CODES };
