import type { Feature } from '../../core/shell';
import { announceNews } from './announcing';
import { PermissionOffer } from './permission-offer';
import { keepPushRegistered } from './remote-push';
import { followTaps } from './taps';

export const notifications: Feature = {
  screens: { inbox: () => import('./inbox-screen') },
  slots: { homeNotices: PermissionOffer },
  start(app) {
    followTaps(app);
    app.services.whileSignedIn((workspace) => announceNews(app, workspace));
    app.services.whileSignedIn((workspace) => keepPushRegistered(app.ports.notifications, workspace));
  },
};
