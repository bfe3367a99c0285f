import { fileURLToPath } from 'node:url';
import { endCleanly } from './core/lifetime';
import { createServer } from './create-server';
import { createProductionPorts } from './production-ports';
import { readSettings } from './settings';
import { serveSite } from './site';

/** Nobody has been served yet, so the message can quote nothing of theirs. */
const giveUp = (subject: string) => (error: NodeJS.ErrnoException) => {
  console.error(`${subject} ${error.message || error.code}`);
  process.exit(1);
};

async function start(): Promise<void> {
  const settings = readSettings(process.env);
  const { ROLE: role, PUBLIC_URL: publicUrl, BROWSER_SENTRY_DSN: browserSentryDsn } = settings;
  const { ports, close: release } = createProductionPorts(settings);
  await ports.files.get('no-such-file').catch(giveUp('The S3_ settings do not open a bucket.'));

  const { DATABASE_URL: databaseUrl, SECRET: secret, TRUSTED_PROXIES: trustedProxies } = settings;
  const server = await createServer({ databaseUrl, publicUrl, secret, trustedProxies, browserSentryDsn }, ports).catch(
    giveUp('The database at DATABASE_URL could not be prepared.'),
  );

  if (role !== 'worker') {
    await serveSite(server.http, {
      appFolder: fileURLToPath(new URL('../../app/dist', import.meta.url)),
      publicUrl,
      browserSentryDsn,
      phoneApp: { id: settings.APP_ID, teamId: settings.APPLE_TEAM_ID, certificates: settings.ANDROID_CERTIFICATES },
    });
    await server.http.listen({ host: settings.HOST, port: settings.PORT });
  }
  if (role !== 'api') await server.workers.start({ scans: settings.SCAN_WORKERS, reports: settings.REPORT_WORKERS });

  endCleanly(ports, { drain: () => server.close(), release });
  ports.log.info({ role }, 'Started');
}

await start().catch(giveUp('Set Defteri could not start.'));
