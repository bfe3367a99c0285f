import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, vi } from 'vitest';
import { scripts, workspaces } from '../../package.json';

const ROOT = join(import.meta.dirname, '../..');
const MANIFESTS = ['.npmrc', 'package-lock.json', 'package.json', ...workspaces.map((name) => `${name}/package.json`)];

const npm = (cwd, ...words) =>
  promisify(execFile)('npm', words, { cwd, env: { ...process.env, NODE_ENV: 'production' } });

/** Builds, and installs the result in a folder that has no source and no development dependency. */
export async function deploy() {
  const folder = await mkdtemp(join(tmpdir(), 'set-defteri-deployment-'));
  const children = [];
  afterAll(async () => {
    for (const child of children) child.kill('SIGKILL');
    await rm(folder, { recursive: true });
  }, 300_000);

  // In a hook, because nothing is cleared up after a file that fails while it loads.
  beforeAll(async () => {
    await npm(ROOT, 'run', 'build');
    for (const path of [...MANIFESTS, 'server/dist', 'server/migrations', 'app/dist']) {
      await cp(join(ROOT, path), join(folder, path), { recursive: true });
    }
    await npm(folder, 'ci', '--omit=dev', '--workspace=server', '--prefer-offline', '--no-audit');
  }, 900_000);

  /** Runs the command of `npm start` with these settings and no others. */
  function start(env) {
    const child = spawn(process.execPath, scripts.start.split(' ').slice(1), { cwd: folder, env });
    children.push(child);
    let output = '';
    for (const stream of [child.stdout, child.stderr])
      stream.setEncoding('utf8').on('data', (text) => (output += text));

    return {
      child,
      output: () => output,
      exitCode: once(child, 'close').then(([code]) => code),
      async says(words) {
        await vi.waitUntil(() => output.includes(words) || child.exitCode !== null, { timeout: 110_000 });
        if (!output.includes(words)) throw new Error(`The server ended:\n${output}`);
      },
    };
  }

  return { start, resolve: createRequire(join(folder, 'server/dist/main.js')).resolve };
}
