import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { createLocalDrive } from '../../dev/stand-ins/drive';
import { googleError } from './google';
import { serveOnLoopback } from './http';

export async function startLoopbackDrive(publicUrl = 'http://set-defteri.test') {
  const folder = await mkdtemp(join(tmpdir(), 'set-defteri-drive-'));
  afterAll(() => rm(folder, { recursive: true }));

  /** What befalls the next uploads: `[status, reason]`, 'reply lost' after the file is stored, or a function to await. */
  const mishaps = [];
  let local;
  await serveOnLoopback((url) => async (http) => {
    local = createLocalDrive({ folder, publicUrl, url });
    http.addHook('preHandler', async (request, reply) => {
      request.mishap = request.url.startsWith('/upload') && mishaps.shift();
      if (typeof request.mishap === 'function') await request.mishap();
      if (Array.isArray(request.mishap)) return googleError(reply, ...request.mishap);
    });
    http.addHook('onSend', async (request) => {
      if (request.mishap === 'reply lost') request.socket.destroy();
    });
    await local.routes(http);
  });

  /** Answers the consent page as a person would, and gives the query that it comes back with. */
  async function answerConsent(consentUrl, answers) {
    const url = new URL(consentUrl.replace('/consent', '/answer'));
    for (const [name, value] of Object.entries({ answer: 'allow', ...answers })) url.searchParams.set(name, value);
    const { headers } = await fetch(url, { redirect: 'manual' });
    return Object.fromEntries(new URL(headers.get('location')).searchParams);
  }

  return { ...local, mishaps, answerConsent };
}
