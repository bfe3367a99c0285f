import { fork } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { join } from 'node:path';
import pg from 'pg';
import { buildServer } from '../../bench/rig/build-server';
import { freeAddress } from '../../server/dev/address';
import { createDatabase, dropDatabase, scratchDatabaseUrl } from '../../server/dev/database';
import { createTestStore } from '../../server/dev/stand-ins/store';
import { startDatabaseRelay, startRelay } from '../../server/test/relay';
import { launchSeaweedFs } from '../interop/launch-seaweedfs';

/** One server process, which can be started again. Any end but a kill goes to `onCrash`. */
function supervised(file, name, given, onCrash) {
  const news = new EventEmitter();
  const output = given.logLevel === 'silent' ? 'ignore' : 'inherit';
  // PostgreSQL lists the process's connections under its name.
  const env = { ...process.env, PGAPPNAME: name };
  let child, ended;

  return {
    name,
    signal: (signal) => child.kill(signal),
    busy: () => once(news, 'busy'),

    async start() {
      child = fork(file, { env, execArgv: [], serialization: 'advanced', stdio: ['ignore', output, output, 'ipc'] });
      child.on('message', (word) => news.emit(word));
      ended = once(child, 'exit').then(([, signal]) => signal === 'SIGKILL' || onCrash(new Error(`${name} crashed`)));
      await once(news, 'loaded');
      child.send(given);
      await once(news, 'started');
    },

    async kill() {
      child?.kill('SIGKILL');
      await ended;
    },
  };
}

/** Two API processes and two workers, which reach a database and a real S3 store of their own through relays. */
export async function startCluster({ logLevel, onCrash, atEnd }) {
  const databaseUrl = scratchDatabaseUrl();
  await createDatabase(databaseUrl);
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 1 });
  atEnd(() => pool.end().then(() => dropDatabase(databaseUrl)));

  const seaweed = await launchSeaweedFs();
  atEnd(seaweed.stop);
  const [file, shop] = await Promise.all([
    buildServer(join(import.meta.dirname, 'chaos-process.ts')),
    createTestStore(),
    seaweed.makeBucket(),
  ]);
  const database = await startDatabaseRelay(databaseUrl);
  const store = await startRelay({ host: '127.0.0.1', port: new URL(seaweed.settings.endpoint).port });

  const settings = { databaseUrl: database.url, publicUrl: 'http://localhost', secret: crypto.randomUUID() };
  const s3 = { ...seaweed.settings, endpoint: `http://127.0.0.1:${store.port}` };

  async function start(name, port) {
    const server = supervised(file, name, { port, settings, s3, trust: shop.trust, logLevel }, onCrash);
    atEnd(() => server.kill());
    await server.start();
    return server;
  }

  const addresses = await Promise.all([freeAddress(0), freeAddress(0)]);
  const [apis, workers] = await Promise.all([
    Promise.all(addresses.map(({ port }, index) => start(`API ${index + 1}`, port))),
    Promise.all([start('Worker 1'), start('Worker 2')]),
  ]);
  const query = async (text, ...values) => (await pool.query(text, values)).rows;
  return { apis, workers, database, store, shop, settings, query, urls: addresses.map(({ url }) => url) };
}
