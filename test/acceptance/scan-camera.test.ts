import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, button, expect, field, title } from './harness';

/** Chromium's fake camera shows a receipt: a motion JPEG of one frame is just that JPEG. */
const test = base.extend({
  launchOptions: [
    async ({ launchOptions }, provide) => {
      const folder = await mkdtemp(join(tmpdir(), 'set-defteri-camera-'));
      const film = join(folder, 'receipt.mjpeg');
      await copyFile('samples/receipts/meal.jpg', film);
      await provide({ ...launchOptions, args: [...launchOptions.args, `--use-file-for-fake-video-capture=${film}`] });
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
});

test('a clean receipt takes three taps from Project Home, and its photo travels once', async ({ newPerson }) => {
  const selin = await newPerson({ permissions: ['camera'] });
  const owner = await selin.createProject();
  const page = await selin.open(`/projects/${owner.projectId}`);
  const uploads = [];
  page.on('request', (request) => request.method() === 'PUT' && uploads.push(request.url()));

  await button(page, 'Fiş tara').tap();
  await button(page, 'Fotoğraf çek').tap();
  await expect(field(page, 'Tutar')).toHaveValue('1.320,00', { timeout: 120_000 });
  await button(page, 'Onayla').tap();

  await expect(title(page)).toHaveText('Kısa Film');
  await expect
    .poll(async () => [...(await owner.run()).expenses.values()])
    .toMatchObject([{ amount: 132_000, vatAmount: 12_000, source: 'scan', receiptState: 'stored' }]);
  expect(uploads).toHaveLength(1);
});
