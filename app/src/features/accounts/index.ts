import type { App, Feature } from '../../core/shell';
import { CODES } from './codes';

/** Someone who did not ask to leave is told why Sign in has opened, and that their entries are safe. */
function explainEndedSessions({ services: { session, state }, feedback }: App): void {
  state.subscribe(({ user }, { user: before }) => {
    if (before && !user && !session.isLeaving()) feedback.showFailure('session_expired');
  });
}

export const accounts: Feature = {
  screens: {
    signIn: () => import('./sign-in-screen'),
    signUp: () => import('./sign-up-screen'),
    forgotPassword: () => import('./forgot-password-screen'),
    resetPassword: () => import('./reset-password-screen'),
  },
  codes: CODES,
  start: explainEndedSessions,
};
