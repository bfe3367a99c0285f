import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { Client } from 'minio';
import { freeAddress } from '../../server/dev/address';

const HOST = '127.0.0.1';
const SERVERS = ['master', 'volume', 'filer', 's3'];
const PATIENCE_MS = 110_000;

/** A real S3 store. `settings` are the adapter's, and work once `makeBucket` has resolved. */
export async function launchSeaweedFs() {
  const folder = await mkdtemp(join(tmpdir(), 'set-defteri-s3-'));
  const keys = { accessKey: 'testkey', secretKey: 'testsecret' };
  const identities = [{ name: 'test', credentials: [keys], actions: ['Admin', 'Read', 'Write', 'List'] }];
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities }));

  const portFlags = SERVERS.flatMap((server) => [`${server}.port`, `${server}.port.grpc`]);
  const ports = Object.fromEntries(
    await Promise.all(portFlags.map(async (flag) => [flag, (await freeAddress(0)).port])),
  );
  const flags = {
    ...ports,
    dir: folder,
    ip: HOST,
    'ip.bind': HOST,
    'master.telemetry': false,
    'master.peers': 'none',
    'master.volumeSizeLimitMB': 64,
    'volume.max': 100,
    'filer.localSocket': join(folder, 'filer.sock'),
    's3.localSocket': join(folder, 's3.sock'),
    's3.config': join(folder, 's3.json'),
    's3.port.iceberg': 0,
  };
  const words = Object.entries(flags).map((flag) => `-${flag.join('=')}`);
  const weed = spawn('weed', [`-logdir=${folder}`, 'server', '-s3', ...words], { cwd: folder, stdio: 'ignore' });
  await once(weed, 'spawn').catch(() => Promise.reject(new Error("SeaweedFS's `weed` must be on the PATH")));
  const ended = once(weed, 'exit');

  const settings = {
    ...keys,
    endpoint: `http://${HOST}:${ports['s3.port']}`,
    region: 'us-east-1',
    bucket: 'set-defteri',
  };
  const client = new Client({
    ...keys,
    region: settings.region,
    endPoint: HOST,
    port: ports['s3.port'],
    useSSL: false,
  });

  const deadline = Date.now() + PATIENCE_MS;
  const onceUp = (ask) =>
    ask().catch((error) => (Date.now() < deadline ? setTimeout(250).then(() => onceUp(ask)) : Promise.reject(error)));

  async function makeBucket() {
    await onceUp(() => client.makeBucket(settings.bucket));
    // A new SeaweedFS takes one write, and holds the second until it has run for fifteen seconds.
    for (const text of ['first', 'second']) await onceUp(() => client.putObject(settings.bucket, 'probe', text));
    await client.removeObject(settings.bucket, 'probe');
  }

  async function stop() {
    // Asked politely, it takes half a minute.
    weed.kill('SIGKILL');
    await ended;
    await rm(folder, { recursive: true });
  }

  return { settings, makeBucket, stop };
}
