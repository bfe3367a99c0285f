import type { Feature } from '../../core/shell';
import { CODES } from './codes';

export const accounts: Feature = {
  screens: {
    signIn: () => import('./sign-in-screen'),
    signUp: () => import('./sign-up-screen'),
    forgotPassword: () => import('./forgot-password-screen'),
    resetPassword: () => import('./reset-password-screen'),
  },
  codes: CODES,
};
