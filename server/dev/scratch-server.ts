import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { FastifyPluginAsync } from 'fastify';
import { serveSite } from '../src/site';
import { freeAddress } from './address';
import { buildApp } from './browser-app';
import { createDatabase, dropDatabase, scratchDatabaseUrl } from './database';
import { createDevServer, type DevSettings } from './dev-server';
import { giveUp, stopOnSignal } from './stop';

interface ScratchSettings extends Pick<DevSettings, 'now' | 'aroundReader'> {
  extraRoutes?: FastifyPluginAsync;
}

/** The server of one run: a scratch database, a free port, the dev stand-ins and one build of the app's dev entry. */
export async function startScratchServer({ extraRoutes, ...settings }: ScratchSettings) {
  const databaseUrl = scratchDatabaseUrl();
  await createDatabase(databaseUrl).catch(giveUp);
  const folder = await mkdtemp(join(tmpdir(), 'set-defteri-scratch-'));
  const appFolder = join(folder, 'app');
  let server: Awaited<ReturnType<typeof createDevServer>> | undefined;

  async function clearUp(): Promise<void> {
    await server?.close();
    await Promise.all([dropDatabase(databaseUrl), rm(folder, { recursive: true })]);
  }

  stopOnSignal(clearUp);
  try {
    await buildApp(appFolder);
    const { host, port, url } = (await freeAddress(0)) ?? giveUp('No port is free.');
    server = await createDevServer({ databaseUrl, publicUrl: url, folder, ...settings });
    if (extraRoutes) await server.http.register(extraRoutes);
    await serveSite(server.http, { appFolder, publicUrl: url });
    await Promise.all([server.http.listen({ host, port }), server.workers.start()]);
    return { url, db: server.db, clearUp };
  } catch (error) {
    await clearUp();
    return giveUp(error);
  }
}
