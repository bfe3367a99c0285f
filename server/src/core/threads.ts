import { createRequire } from 'node:module';
import { extname } from 'node:path';
import { pathToFileURL } from 'node:url';
import { Tinypool, type Options } from 'tinypool';

const IDLE_MS = 30_000;

/** A thread does not inherit its parent's TypeScript loader. */
function typeScriptLoader(): string[] {
  return ['--import', pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href];
}

/**
 * Threads for work that would block the event loop. They run the default export of `NAME.thread.ts` beside the module
 * at `moduleUrl`, which the build emits as `NAME.thread.js`. They start when needed, and end when idle.
 */
export function createThreads(name: string, moduleUrl: string, options: Options): Tinypool {
  const extension = extname(moduleUrl);
  return new Tinypool({
    filename: new URL(`./${name}.thread${extension}`, moduleUrl).href,
    execArgv: extension === '.ts' ? typeScriptLoader() : [],
    runtime: 'child_process',
    serialization: 'advanced',
    minThreads: 0,
    idleTimeout: IDLE_MS,
    ...options,
  });
}
