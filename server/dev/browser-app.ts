import { fileURLToPath } from 'node:url';
import type { FastifyInstance } from 'fastify';
import { build, createServer } from 'vite';

const inApp = (path: string) => fileURLToPath(new URL(`../../app/${path}`, import.meta.url));

const DEV_ENTRY = { configFile: inApp('vite.config.mts'), root: inApp('dev'), clearScreen: false } as const;

/** Serves the app's dev entry from its source, with hot reload on the server's own port. */
export async function liveApp(http: FastifyInstance): Promise<void> {
  const vite = await createServer({
    ...DEV_ENTRY,
    logLevel: 'warn',
    server: { middlewareMode: true, ws: { server: http.server } },
  });
  http.addHook('preClose', () => vite.close());
  for (const path of ['/', '/app']) http.get(path, { schema: { hide: true } }, (_, reply) => reply.redirect('/app/'));
  http.get('/app/*', { schema: { hide: true } }, (request, reply) => vite.middlewares(request.raw, reply.hijack().raw));
}

export async function buildApp(outDir: string): Promise<void> {
  await build({ ...DEV_ENTRY, logLevel: 'error', build: { outDir, emptyOutDir: true, reportCompressedSize: false } });
}
