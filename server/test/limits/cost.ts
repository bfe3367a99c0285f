import { execFile } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';

const SAMPLE_MS = 250;

/** Kilobytes in memory by process id, for this process and its children. */
async function residentSizes() {
  const { stdout } = await promisify(execFile)('ps', ['-A', '-o', 'pid,ppid,rss']);
  const rows = stdout.split('\n').map((line) => line.trim().split(/\s+/).map(Number));
  return new Map(rows.filter((row) => row.slice(0, 2).includes(process.pid)).map(([id, , size]) => [id, size]));
}

/** The time that `work` takes, and the most memory that any one of the server's processes holds meanwhile. */
export async function costOf(work) {
  const before = await residentSizes();
  const start = performance.now();
  let seconds,
    kilobytes = 0;
  const done = work().finally(() => (seconds = (performance.now() - start) / 1000));

  do {
    await Promise.race([done, setTimeout(SAMPLE_MS)]);
    for (const [id, size] of await residentSizes()) {
      // This process also holds the test and its files, and an idle child still holds what earlier work left.
      if (id === process.pid) kilobytes = Math.max(kilobytes, size - before.get(id));
      else if (size > (before.get(id) ?? 0)) kilobytes = Math.max(kilobytes, size);
    }
  } while (seconds === undefined);
  return { outcome: await done, seconds, megabytes: kilobytes / 1024 };
}
