import { existsSync } from 'node:fs';
import { join } from 'node:path';
import files from '@fastify/static';
import type { FastifyInstance } from 'fastify';

export async function serveBrowserApp(http: FastifyInstance, folder: string): Promise<void> {
  if (!existsSync(join(folder, 'index.html'))) throw new Error('The browser app is not built. Run: npm run build');

  // An asset's name holds its hash, so it never changes. Everything else is checked anew at each visit.
  await http.register(files, { root: folder, prefix: '/app/', wildcard: false, globIgnore: ['assets/**'] });
  await http.register(files, {
    root: join(folder, 'assets'),
    prefix: '/app/assets/',
    maxAge: '1y',
    immutable: true,
    decorateReply: false,
  });
  http.get('/app/*', (_, reply) => reply.sendFile('index.html'));
  for (const path of ['/', '/app']) http.get(path, (_, reply) => reply.redirect('/app/'));
}
