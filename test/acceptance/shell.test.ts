import { gzipSync } from 'node:zlib';
import { button, expect, field, test, title } from './harness';

test("the browser's Back asks before typed text is lost", async ({ newPerson }) => {
  const page = await (await newPerson()).open();
  await button(page, 'Yeni proje').click();
  await field(page, 'Proje adı').fill('Yarım kalan');

  await page.goBack();
  await button(page, 'Düzenlemeye dön').click();
  await expect(page).toHaveURL('/app/projects/new');
  await expect(field(page, 'Proje adı')).toHaveValue('Yarım kalan');

  await page.goBack();
  await button(page, 'Kaydetmeden çık').click();
  await expect(page).toHaveURL('/app/projects');
});

test('a screen whose script did not arrive opens on another try', async ({ newPerson, browserConsole }) => {
  browserConsole.allow(/ERR_FAILED/);
  const selin = await newPerson({ serviceWorkers: 'block' });
  const page = await selin.open();
  await page.context().route('**/new-project-screen-*.js', (route) => route.abort());
  await selin.open('/projects/new');
  await expect(page.getByText('Yüklenemedi')).toBeVisible();

  await page.context().unrouteAll();
  await button(page, 'Yeniden dene').click();
  await expect(title(page)).toHaveText('Yeni proje');
});

test('the first screen needs at most 350 kB of gzipped JavaScript', async ({ page }) => {
  const scripts = [];
  page.on('response', (reply) => reply.url().endsWith('.js') && scripts.push(reply.body()));
  await page.goto('/app/');
  await expect(field(page, 'E-posta')).toBeVisible();

  const sizes = (await Promise.all(scripts)).map((script) => gzipSync(script).length);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(350_000);
});
