import type { Feature, Services } from '../core/feature';
import type { Authenticate } from '../core/http';
import { health } from './health';

/** Every feature, and what each hands to another. */
export function createFeatures(services: Services): { features: Feature[]; authenticate: Authenticate } {
  return { features: [health(services)], authenticate: async () => null };
}
