import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { serveDeletionPage } from '../src/site/account-deletion';
import { freeAddress } from './address';
import { liveApp } from './browser-app';
import { apiAt } from './client';
import { databaseUrl, ensureDatabase } from './database';
import { CAST, createClock, PASSWORD, seedDemo } from './demo';
import { createDevServer } from './dev-server';
import { giveUp, stopOnSignal } from './stop';

const wantedPort = process.env.PORT || '3000';
const { host, port, url } =
  (await freeAddress(Number(wantedPort))) ??
  giveUp(`Port ${wantedPort} is not free. Stop what is using it, or choose another: PORT=3100 npm run dev`);
await ensureDatabase(databaseUrl()).catch(giveUp);

const clock = createClock();
const server = await createDevServer({
  databaseUrl: databaseUrl(),
  publicUrl: url,
  folder: fileURLToPath(new URL(`../../.data${new URL(databaseUrl()).pathname}`, import.meta.url)),
  now: clock.now,
}).catch(giveUp);

await server.http.register(liveApp);
serveDeletionPage(server.http);
await Promise.all([server.http.listen({ host, port }), server.workers.start()]);
await seedDemo(server.db, apiAt(url), clock).catch(giveUp);
// A long job is not waited for: it runs again at the next start.
stopOnSignal(() => Promise.race([server.close(), setTimeout(3000)]));

console.log(`
  Set Defteri   ${url}/app/
  Mail outbox   ${url}/dev/mail
  Free credits  ${url}/dev/credits
  Local Drive   ${url}/dev/drive
  Test store    ${url}/dev/store

  Demo sign-ins, all with the password ${PASSWORD}
${Object.values(CAST)
  .map(({ email, job }) => `    ${email.padEnd(20)}${job}`)
  .join('\n')}

  Receipts to scan are in samples/receipts. Ctrl-C stops everything.
`);
