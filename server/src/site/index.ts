import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { ServerSettings } from '../core/feature';
import { serveDeletionPage } from './account-deletion';
import { serveAppLinks, type PhoneApp } from './app-links';
import { serveBrowserApp } from './browser-app';

interface Site extends Pick<ServerSettings, 'publicUrl' | 'browserSentryDsn'> {
  /** The browser app, as Vite built it. */
  appFolder: string;
  phoneApp?: PhoneApp;
}

const SELF = "'self'";

const contentPolicy = ({ browserSentryDsn }: Site) => ({
  defaultSrc: [SELF],
  // react-native-web writes its style sheet while it runs.
  styleSrc: [SELF, "'unsafe-inline'"],
  // Receipts are fetched with a session token or kept on the device, and so are shown and read as blobs.
  imgSrc: [SELF, 'blob:', 'data:'],
  connectSrc: [SELF, 'blob:', ...(browserSentryDsn ? [new URL(browserSentryDsn).origin] : [])],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: [SELF],
  frameAncestors: ["'none'"],
});

/** Adds the browser app and the public pages to the API, and security headers to every answer. */
export async function serveSite(http: FastifyInstance, site: Site): Promise<void> {
  await http.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: contentPolicy(site) },
    strictTransportSecurity: site.publicUrl.startsWith('https:') && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
  await http.register(async (pages) => {
    pages.addHook('onRoute', (route) => {
      route.schema = { hide: true };
    });
    serveDeletionPage(pages);
    if (site.phoneApp) serveAppLinks(pages, site.phoneApp);
    await serveBrowserApp(pages, site.appFolder);
  });
}
