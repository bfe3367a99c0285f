import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { fixFor } from '../../server/dev/database';
import { audit } from './audit';
import { startCluster } from './cluster';
import { faultsOf } from './faults';
import { keepBusy, newProduction, until } from './load';
import { patientApi } from './patient-api';

const GOAL_SECONDS = 30;
const PATIENCE_MS = 120_000;
const CALM_MS = 1500;

const { values } = parseArgs({ options: { only: { type: 'string', default: '' }, logs: { type: 'boolean' } } });
const failure = new AbortController();
const fail = (error) => failure.abort(error);
const cleanUps = [];

const unlessStuck = (what, work) =>
  Promise.race([work, setTimeout(PATIENCE_MS).then(() => Promise.reject(new Error(`${what}: the work is stuck`)))]);

/** Waits for every job that is queued or in hand now. */
async function recovery({ query }) {
  const start = performance.now();
  const jobs = await query('select id, attempts from graphile_worker.jobs');
  const ids = jobs.map(({ id }) => id);
  await until(async () => (await query('select from graphile_worker.jobs where id = any($1)', ids)).length === 0);
  return { begun: jobs.filter(({ attempts }) => attempts > 0).length, seconds: (performance.now() - start) / 1000 };
}

async function suffer(cluster, api, name, strike) {
  const repeatedBefore = api.repeated();
  const putBack = await strike();
  const [{ begun, seconds }] = await Promise.all([recovery(cluster), api.answered()]);
  await putBack?.();

  if (seconds > GOAL_SECONDS) process.exitCode = 1;
  const outcome = `${api.repeated() - repeatedBefore} calls repeated, ${begun} jobs begun, done in ${seconds.toFixed(1)} s`;
  console.log(`${seconds > GOAL_SECONDS ? 'MISSED' : 'met   '}  ${name}: ${outcome}`);
}

async function run() {
  const logLevel = values.logs ? 'warn' : 'silent';
  const cluster = await startCluster({ logLevel, onCrash: fail, atEnd: (cleanUp) => cleanUps.unshift(cleanUp) });
  const faults = Object.entries(faultsOf(cluster)).filter(([name]) => name.includes(values.only));
  if (faults.length === 0) throw new Error(`No fault has "${values.only}" in its name`);

  // The load buys more in a minute than an account may in an hour.
  const forgiving = setInterval(() => cluster.query('delete from rate_limits').catch(fail), 3000);
  cleanUps.unshift(() => clearInterval(forgiving));

  const api = patientApi(cluster.urls);
  const productions = await Promise.all([newProduction(api, cluster), newProduction(api, cluster)]);
  const enough = new AbortController();
  const load = Promise.all(productions.map((production) => keepBusy(production, enough.signal))).catch(fail);

  // Each worker loads the reader's models at its first scan.
  await unlessStuck(
    'Warming up',
    until(() => productions.every(({ scans }) => scans.length > 2)),
  );
  for (const [name, strike] of faults) {
    await setTimeout(CALM_MS);
    await unlessStuck(name, suffer(cluster, api, name, strike));
  }
  enough.abort();
  await unlessStuck('After the last fault', load);

  console.table(await Promise.all(productions.map((production) => audit(production, cluster.query))));
  console.log('Nothing was lost or doubled.');
}

process.on('SIGINT', () => fail('Interrupted'));
await Promise.race([run().catch(fail), once(failure.signal, 'abort')]);
const { aborted, reason } = failure.signal;
if (aborted) console.error(fixFor(reason) ?? reason);
for (const cleanUp of cleanUps) await cleanUp();
process.exit(aborted ? 1 : process.exitCode);
