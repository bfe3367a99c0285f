import { once } from 'node:events';
import { createCollectingMonitor, createMailOutbox } from '../../server/dev/stand-ins';
import { noHistory } from '../../server/dev/stand-ins/store';
import { createAppleVerifier } from '../../server/src/adapters/purchases/apple';
import { createLocalReader } from '../../server/src/adapters/reader';
import { createS3FileStore } from '../../server/src/adapters/s3';
import { createLogger } from '../../server/src/core/logging';
import { createServer } from '../../server/src/create-server';

process.once('disconnect', () => process.exit());
process.send('loaded');
const [{ port, settings, s3, trust, logLevel }] = await once(process, 'message');

const files = createS3FileStore(s3);
/** A process that touches a file is in the middle of something, which is when to kill it. */
const telling =
  (method) =>
  (...given) => (process.send('busy'), files[method](...given));

const server = await createServer(settings, {
  files: { ...files, get: telling('get'), put: telling('put') },
  reader: createLocalReader(),
  stores: { apple: createAppleVerifier(trust, noHistory) },
  mail: createMailOutbox(),
  monitor: createCollectingMonitor(),
  log: createLogger(logLevel),
  now: Date.now,
});
await (port ? server.http.listen({ host: '127.0.0.1', port }) : server.workers.start());
process.send('started');
