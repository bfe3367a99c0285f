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

/** The gzipped size of the scripts that a page asks for before `selector` shows. */
async function weightBefore(page, path, selector) {
  await page.addInitScript((wanted) => {
    new MutationObserver(() => document.querySelector(wanted) && (window.shownAt ??= performance.now())).observe(
      document,
      { childList: true, subtree: true },
    );
  }, selector);
  await page.goto(path);
  await expect(page.locator(selector)).toBeVisible();
  const fetched = await page.evaluate(() =>
    performance.getEntriesByType('resource').flatMap(({ name, startTime }) => (startTime < window.shownAt ? name : [])),
  );
  const scripts = fetched.filter((url) => url.endsWith('.js')).map(async (url) => (await page.request.get(url)).body());
  return (await Promise.all(scripts)).map((script) => gzipSync(script).length).reduce((sum, size) => sum + size);
}

test('the first screen needs at most 350 kB of gzipped JavaScript, signed in or not', async ({ page, newPerson }) => {
  expect(await weightBefore(page, '/app/', '[autocomplete=username]')).toBeLessThanOrEqual(350_000);

  const selin = await newPerson();
  const home = `/app/projects/${(await selin.createProject()).projectId}`;
  expect(await weightBefore(await selin.open(), home, '[data-testid=project-spent]')).toBeLessThanOrEqual(350_000);
});
