// The server of one run: a scratch database, a free port, the dev stand-ins and one build of the app's dev entry.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freeAddress } from '../../../server/dev/address';
import { buildApp } from '../../../server/dev/browser-app';
import { createDatabase, dropDatabase, scratchDatabaseUrl } from '../../../server/dev/database';
import { createDevServer } from '../../../server/dev/dev-server';
import { giveUp, stopOnSignal } from '../../../server/dev/stop';
import { serveSite } from '../../../server/src/site';
import { failuresOnDemand } from './failing-reader';

const databaseUrl = scratchDatabaseUrl();
await createDatabase(databaseUrl).catch(giveUp);
const folder = await mkdtemp(join(tmpdir(), 'set-defteri-acceptance-'));
const appFolder = join(folder, 'app');
let server;

async function start() {
  await buildApp(appFolder);
  const { host, port, url } = await freeAddress(0);
  const { aroundReader, door } = failuresOnDemand();
  server = await createDevServer({ databaseUrl, publicUrl: url, folder, aroundReader });
  await server.http.register(door);
  await serveSite(server.http, { appFolder, publicUrl: url });
  await Promise.all([server.http.listen({ host, port }), server.workers.start()]);
  console.log(`Listening on ${url}`);
}

async function clearUp() {
  await server?.close();
  await Promise.all([dropDatabase(databaseUrl), rm(folder, { recursive: true })]);
}

stopOnSignal(clearUp);
await start().catch((error) => clearUp().finally(() => giveUp(error)));
