import { parseArgs } from 'node:util';
import { fixFor } from '../../server/dev/database';
import { startSimulation } from './simulation';

const USAGE = 'Usage: npm run simulate -- [--seeds COUNT] [--from FIRST_SEED] [--trace]';

function fail(message) {
  console.error(message);
  process.exit(2);
}

function readOptions() {
  const text = (fallback) => ({ type: 'string', default: fallback });
  try {
    const { values } = parseArgs({ options: { seeds: text('20'), from: text('1'), trace: { type: 'boolean' } } });
    if (![values.seeds, values.from].every((value) => /^[1-9]\d*$/.test(value))) return fail(USAGE);
    return { count: Number(values.seeds), first: Number(values.from), trace: values.trace };
  } catch {
    return fail(USAGE);
  }
}

const { count, first, trace } = readOptions();
const simulation = await startSimulation().catch((error) => fail(fixFor(error) ?? error));
const tally = {};
let [ran, failed, interrupted] = [0, 0, false];
// Ctrl-C ends the run after the seed in hand, so that its database is dropped.
process.on('SIGINT', () => (interrupted = true));

function note(what, detail = '') {
  tally[what] = (tally[what] ?? 0) + 1;
  if (trace) console.log(what, detail);
}

for (; ran < count && !interrupted; ran++) {
  const seed = first + ran;
  await simulation.run(seed, note).catch((error) => {
    failed++;
    console.error(`Seed ${seed} failed. To watch it: npm run simulate -- --seeds 1 --from ${seed} --trace`);
    console.error(trace ? error : error.message, '\n');
  });
}
await simulation.close();

console.log(Object.fromEntries(Object.entries(tally).sort(([a], [b]) => a.localeCompare(b))));
console.log(`${ran - failed} of ${count} seeds passed.`);
process.exitCode = ran - failed === count ? 0 : 1;
