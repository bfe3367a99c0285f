import { pino } from 'pino';
import { createLocalReader } from '../src/adapters/reader';
import { createServer } from '../src/create-server';
import type { Ports } from '../src/ports';
import { devPages } from './pages';
import { createCollectingMonitor, createDiskFileStore, createMailOutbox } from './stand-ins';
import { createLocalDrive } from './stand-ins/drive';
import { createTestStore, testStoreRoutes } from './stand-ins/store';

export interface DevSettings {
  databaseUrl: string;
  publicUrl: string;
  /** Where the stand-ins keep their files. */
  folder: string;
  now?: Ports['now'];
  /** Lets a test stand between the server and the real reader. */
  aroundReader?: (reader: Ports['reader']) => Ports['reader'];
}

/** The real server with a stand-in for each outside service, and the pages under /dev/ that show them. */
export async function createDevServer({ databaseUrl, publicUrl, folder, now = Date.now, aroundReader }: DevSettings) {
  const reader = createLocalReader();
  const outbox = createMailOutbox();
  const google = createLocalDrive({ folder: `${folder}/drive`, publicUrl, url: `${publicUrl}/dev/drive` });
  const store = await createTestStore();
  const server = await createServer(
    { databaseUrl, publicUrl, secret: 'This secret guards nothing but a developer’s own machine' },
    {
      files: createDiskFileStore(`${folder}/files`),
      mail: outbox,
      monitor: createCollectingMonitor(),
      log: pino({ level: process.env.LOG_LEVEL || 'warn', base: null }, process.stderr),
      reader: aroundReader?.(reader) ?? reader,
      now,
      drive: google.drive,
      stores: { apple: store.verifier },
    },
  );
  const mounted = { drive: google.routes, store: testStoreRoutes(store) };
  await server.http.register(devPages, { db: server.db, outbox, mounted });
  return { ...server, close: () => server.close().finally(() => reader.close()) };
}
