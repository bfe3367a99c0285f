import type { FastifyInstance } from 'fastify';

export interface PhoneApp {
  id: string;
  teamId?: string;
  /** The SHA-256 fingerprints of the certificates that sign the Android app. */
  certificates?: string[];
}

/** Lets a mailed link open the phone app, where it is installed. */
export function serveAppLinks(http: FastifyInstance, { id, teamId, certificates }: PhoneApp): void {
  if (teamId) {
    http.get('/.well-known/apple-app-site-association', () => ({
      applinks: { details: [{ appIDs: [`${teamId}.${id}`], components: [{ '/': '/app/*' }] }] },
    }));
  }
  if (certificates) {
    http.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: { namespace: 'android_app', package_name: id, sha256_cert_fingerprints: certificates },
      },
    ]);
  }
}
