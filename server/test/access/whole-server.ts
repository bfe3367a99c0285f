import { subscribe } from 'node:diagnostics_channel';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { reading } from '@set-defteri/domain/test/reading';
import { afterAll } from 'vitest';
import { serveSite } from '../../src/site';
import { startServerWithDrive } from '../drive-production';
import { formReader } from '../reporting';

/** The API and the site as production has them. `served` is what the router was given, documented or not. */
export async function startWholeServer(ports = {}) {
  const routesOf = new Map();
  subscribe('fastify.initialization', ({ fastify }) => {
    const routes = [];
    routesOf.set(fastify, routes);
    fastify.addHook('onRoute', ({ method, url }) => void routes.push(...[method].flat().map((one) => `${one} ${url}`)));
  });

  const appFolder = await mkdtemp(join(tmpdir(), 'set-defteri-access-'));
  afterAll(() => rm(appFolder, { recursive: true }));
  await mkdir(join(appFolder, 'assets'));
  for (const name of ['index.html', 'assets/main.js']) await writeFile(join(appFolder, name), '');

  const reader = { ...formReader, readReceipt: async () => ({ ok: true, reading: reading() }) };
  const { server } = await startServerWithDrive({ reader, ...ports });
  const phoneApp = { id: 'com.setdefteri.app', teamId: 'TEAM', certificates: [] };
  await serveSite(server.http, { ...server.settings, appFolder, phoneApp });
  // Fastify answers HEAD with the GET route's own handler.
  return { server, served: routesOf.get(server.http).filter((route) => !route.startsWith('HEAD ')) };
}
