import type { Feature, Services } from '../core/feature';
import type { Authenticate } from '../core/http';
import { accounts } from './accounts';
import { credits } from './credits';
import { health } from './health';
import { purchases } from './purchases';
import { optionalServices } from './services';

/** Every feature, and what each hands to another. */
export function createFeatures(services: Services): { features: Feature[]; authenticate: Authenticate } {
  const account = accounts(services, { renameAccount: async () => {}, closeAccount: async () => [] });
  return {
    features: [health(services), optionalServices(services), account, credits(services), purchases(services)],
    authenticate: account.authenticate,
  };
}
