import { Store } from '@set-defteri/domain/purchases';
import { PushService } from '@set-defteri/domain/push';
import { getServices } from '@set-defteri/domain/services';
import type { Feature, Services } from '../../core/feature';
import { route } from '../../core/http';

export const optionalServices = ({ drive, stores, notifiers, settings }: Services): Feature => ({
  routes: [
    route(getServices, async () => ({
      drive: drive !== undefined,
      stores: Store.options.filter((store) => stores?.[store]),
      push: PushService.options.filter((service) => notifiers?.[service]),
      browserSentryDsn: settings.browserSentryDsn ?? null,
    })),
  ],
});
