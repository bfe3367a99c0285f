import type { Feature } from '../../core/shell';
import { Invitations } from './invitations/invitations';

export const team: Feature = {
  screens: { team: () => import('./panel/team-screen') },
  slots: { projectsTop: Invitations },
};
