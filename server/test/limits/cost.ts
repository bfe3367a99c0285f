import { execFile } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';

const SAMPLE_MS = 500;
const NOTHING = { kilobytes: 0, seconds: 0 };

const secondsIn = (clock) => clock.split(':').reduce((sum, part) => sum * 60 + Number(part), 0);

/** Memory held and processor time used, by id, for this process and its children. */
async function usages() {
  const { stdout } = await promisify(execFile)('ps', ['-A', '-o', 'pid,ppid,rss,time']);
  const rows = stdout.split('\n').map((line) => line.trim().split(/\s+/));
  return rows
    .filter((row) => row.slice(0, 2).includes(String(process.pid)))
    .map(([id, , size, time]) => [Number(id), { kilobytes: Number(size), seconds: secondsIn(time) }]);
}

/**
 * The processor time that `work` takes, which a busy machine does not stretch, and the most memory that any one of the
 * server's processes holds meanwhile. PostgreSQL's share is not counted.
 */
export async function costOf(work) {
  const before = new Map(await usages());
  const spent = new Map();
  let [isDone, most] = [false, 0];
  const done = work().finally(() => (isDone = true));

  do {
    await Promise.race([done, setTimeout(SAMPLE_MS)]);
    for (const [id, { kilobytes, seconds }] of await usages()) {
      const earlier = before.get(id) ?? NOTHING;
      spent.set(id, seconds - earlier.seconds);
      // This process also holds the test and its files, and an idle child still holds what earlier work left.
      if (id === process.pid) most = Math.max(most, kilobytes - earlier.kilobytes);
      else if (kilobytes > earlier.kilobytes) most = Math.max(most, kilobytes);
    }
  } while (!isDone);
  return { outcome: await done, seconds: [...spent.values()].reduce((a, b) => a + b), megabytes: most / 1024 };
}
