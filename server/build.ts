import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from './package.json';

await rm('dist', { recursive: true, force: true });

// Side by side in one folder, because a child process's entry is looked for beside the module that starts it.
await build({
  entryPoints: ['src/main.ts', 'src/**/*-worker.ts'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  // Packages stay in node_modules, with their native code and models. The domain is TypeScript, so it comes along.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@set-defteri/')),
  platform: 'node',
  target: 'node20.19',
  format: 'esm',
  keepNames: true,
  sourcemap: true,
  logLevel: 'info',
});
