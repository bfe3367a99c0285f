import { databaseOn, migrate, openPool } from './core/database';
import type { ServerSettings, Services } from './core/feature';
import { createHttp } from './core/http';
import { createWorkers } from './core/jobs';
import { createMailer } from './core/mail';
import { rateLimitOn } from './core/rate-limit';
import { createFeatures } from './features';
import type { Ports } from './ports';

/** Migrates the database and assembles the server. The entry point then starts `http`, `workers` or both. */
export async function createServer(settings: ServerSettings, ports: Ports) {
  const pool = openPool({ connectionString: settings.databaseUrl }, ports.log);
  await migrate(pool);

  const services: Services = {
    ...ports,
    db: databaseOn(pool),
    mailer: createMailer(ports, settings.secret),
    rateLimit: rateLimitOn(pool, settings.secret),
    settings,
  };
  const { features, authenticate } = createFeatures(services);
  const routes = features.flatMap((feature) => feature.routes ?? []);
  const jobs = [services.mailer.job, ...features.flatMap((feature) => feature.jobs ?? [])];
  const http = await createHttp(routes, authenticate, services);
  const workers = createWorkers(settings.databaseUrl, jobs, ports);

  return {
    db: services.db,
    http,
    workers,
    /** Waits for the requests and jobs in hand. */
    async close(): Promise<void> {
      await Promise.all([http.close(), workers.close()]);
      await pool.end();
    },
  };
}
