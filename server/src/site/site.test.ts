import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { serveSite } from '.';
import { startTestServer } from '../../test/test-server';

const appFolder = await mkdtemp(join(tmpdir(), 'set-defteri-app-'));
afterAll(() => rm(appFolder, { recursive: true }));
await mkdir(join(appFolder, 'assets'));
for (const name of ['index.html', 'sw.js', 'assets/main-1a2b.js']) await writeFile(join(appFolder, name), name);

const { http } = await startTestServer();
await serveSite(http, {
  appFolder,
  publicUrl: 'https://set-defteri.test',
  browserSentryDsn: 'https://key@sentry.test/1',
  phoneApp: { id: 'com.setdefteri.app', teamId: 'TEAM' },
});

test.each([
  ['/app/', 'index.html', 'public, max-age=0'],
  ['/app/projects/1/expenses?q=b.fe', 'index.html', 'public, max-age=0'],
  ['/app/sw.js', 'sw.js', 'public, max-age=0'],
  ['/app/assets/main-1a2b.js', 'assets/main-1a2b.js', 'public, max-age=31536000, immutable'],
])('%s is answered with %s', async (path, body, caching) => {
  const reply = await http.inject(path);
  expect([reply.body, reply.headers['cache-control']]).toEqual([body, caching]);
});

test.each(['/app/assets/main-older.js', '/nowhere', '/.well-known/assetlinks.json'])(
  '%s is not found',
  async (path) => {
    expect((await http.inject(path)).statusCode).toBe(404);
  },
);

test.each(['/app/', '/services', '/credits', '/nowhere'])('%s carries the security headers', async (path) => {
  const { headers } = await http.inject(path);
  expect(headers).toMatchObject({ 'x-content-type-options': 'nosniff', 'referrer-policy': 'no-referrer' });
  expect(headers['strict-transport-security']).toMatch(/^max-age=/);
  expect(headers['content-security-policy']).toMatch(/^default-src 'self';.*connect-src [^;]* https:\/\/sentry.test;/);
});

test("the deletion page follows the browser's language, and its own switch", async () => {
  const inEnglish = { 'accept-language': 'en-GB,en;q=0.9' };
  expect((await http.inject('/delete-account')).body).toContain('Hesabı sil');
  expect((await http.inject({ url: '/delete-account', headers: inEnglish })).body).toContain('Delete account');
  expect((await http.inject({ url: '/delete-account?lang=tr', headers: inEnglish })).body).toContain('Hesabı sil');
});

test("iOS is told that the app opens the app's addresses", async () => {
  const { applinks } = (await http.inject('/.well-known/apple-app-site-association')).json();
  expect(applinks.details).toEqual([{ appIDs: ['TEAM.com.setdefteri.app'], components: [{ '/': '/app/*' }] }]);
});
