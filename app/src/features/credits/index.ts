import type { Feature } from '../../core/shell';
import { CODES } from './codes';
import { redeemWhileSignedIn } from './till';

export const credits: Feature = {
  screens: { credits: () => import('./credits-screen') },
  codes: CODES,
  start: redeemWhileSignedIn,
};
