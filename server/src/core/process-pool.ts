import { createRequire } from 'node:module';
import { extname } from 'node:path';
import { pathToFileURL } from 'node:url';
import pLimit from 'p-limit';
import { Tinypool } from 'tinypool';

const TASK_TIMEOUT_MS = 180_000;
const IDLE_TIMEOUT_MS = 600_000;
/** Left to itself, V8 lets the garbage of large tasks pile up to several gigabytes. */
const HEAP_MB = 1200;

export interface ProcessPool<Task, Result> {
  /** Rejects if the task throws, crashes its process or hangs. The next task gets a fresh process. */
  run(task: Task): Promise<Result>;
  close(): Promise<void>;
}

interface PoolOptions {
  /** The module whose default export does a task. A build must emit it as an entry point of the same name. */
  entry: string;
  /** The `import.meta.url` of a module in the entry's folder. */
  beside: string;
  size: number;
}

/** Runs heavy work in child processes, so that it neither blocks the server nor can crash it. They start on demand. */
export function createProcessPool<Task, Result>({ entry, beside, size }: PoolOptions): ProcessPool<Task, Result> {
  const extension = extname(new URL(beside).pathname);
  const loader = extension === '.ts' ? ['--import', pathToFileURL(createRequire(beside).resolve('tsx')).href] : [];
  const pool = new Tinypool({
    filename: new URL(entry + extension, beside).href,
    execArgv: [`--max-old-space-size=${HEAP_MB}`, ...loader],
    // glibc gives each thread a heap of its own, and what is freed in one is of no use to the others.
    env: { MALLOC_ARENA_MAX: '1' },
    runtime: 'child_process',
    serialization: 'advanced',
    minThreads: 0,
    maxThreads: size,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  // This reports the death of an idle process, which loses nothing.
  pool.on('error', () => {});

  async function attempt(task: Task): Promise<Result> {
    try {
      return await pool.run(task, { signal: AbortSignal.timeout(TASK_TIMEOUT_MS) });
    } catch (thrown) {
      // An error crosses between processes as a plain object.
      throw thrown instanceof Error ? thrown : Object.assign(new Error(), thrown);
    }
  }

  // Tasks wait here, so that the timeout counts only their own work.
  const inTurn = pLimit(size);
  return { run: (task) => inTurn(attempt, task), close: () => pool.destroy() };
}
