import { once } from 'node:events';
import { createServer } from 'node:http';
import { lira } from '@set-defteri/domain/money';
import { button, expect, field, test, title } from './harness';
import { fillExpense, saveExpense, syncBadge } from './harness/entering';

const installed = (page) => expect.poll(() => page.evaluate(() => !!navigator.serviceWorker.controller)).toBe(true);

/** The same site at another address, with a new release on demand: its page says so, and one old script is gone. */
async function mirrorOf(baseURL) {
  let isReleased = false;
  let misses = 0;
  const server = createServer(async ({ url }, response) => {
    if (isReleased && url.includes('forgot-password-screen') && misses++ === 0) return response.writeHead(404).end();
    const reply = await fetch(baseURL + url);
    const type = reply.headers.get('content-type');
    response.writeHead(reply.status, { 'content-type': type });
    if (!isReleased || !(type.includes('html') || url === '/app/sw.js'))
      return response.end(Buffer.from(await reply.arrayBuffer()));
    const text = (await reply.text()).replace(/{url:"assets\/forgot-password-screen.*?},/, '');
    response.end(text.replace('<html', '$& data-release="next"').replace('"index.html",revision:"', '$&next'));
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, release: () => (isReleased = true) };
}

test.describe('the browser app', { tag: '@offline-reload' }, () => {
  test.use({ serviceWorkers: 'allow' });

  test('opens any address with no connection, and keeps what is entered there', async ({ newPerson }) => {
    const selin = await newPerson({ size: 'desk' });
    const owner = await selin.createProject();
    const home = `/projects/${owner.projectId}`;
    const page = await selin.open(home);
    await expect(syncBadge(page)).toHaveText('Eşitlendi');
    await installed(page);
    const devTools = await page.context().newCDPSession(page);
    const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

    await devTools.send('Network.clearBrowserCache');
    await page.context().setOffline(true);
    const missed = [];
    page.on('requestfailed', (request) => missed.push(`${request.failure().errorText} ${request.url()}`));
    await page.reload();
    await fillExpense(page, '120');
    await saveExpense(page);

    await page.goto(`/app${home}/review`);
    await expect(page.getByTestId('under-review')).toContainText('120,00');
    await page.goBack();
    await expect(title(page)).toHaveText('Kısa Film');
    await expect(syncBadge(page)).toHaveText('Bekleyen 1');
    expect(missed.filter((failure) => /DISCONNECTED .*\/app\//.test(failure))).toEqual([]);

    await page.context().setOffline(false);
    await expect(syncBadge(page)).toHaveText('Eşitlendi');
    expect([...(await owner.run()).expenses.values()]).toMatchObject([{ amount: lira(120) }]);
    await page.goto('/delete-account');
    await expect(title(page)).toHaveText('Set Defteri hesabınızı silme');
  });

  test('a new release waits until no typed text would be lost', async ({ page, baseURL, browserConsole }) => {
    browserConsole.allow(/status of 404/);
    const mirror = await mirrorOf(baseURL);
    await page.goto(`${mirror.url}/app/`);
    await installed(page);
    await field(page, 'E-posta').fill('yarım@');

    mirror.release();
    await page.evaluate(async () => {
      const takenOver = new Promise((resolve) => navigator.serviceWorker.addEventListener('controllerchange', resolve));
      document.dispatchEvent(new Event('visibilitychange'));
      await takenOver;
    });
    await expect(field(page, 'E-posta')).toHaveValue('yarım@');
    await expect(page.locator('html')).not.toHaveAttribute('data-release');

    await button(page, 'Şifremi unuttum').click();
    await expect(page.locator('html')).toHaveAttribute('data-release', 'next');
    await expect(page).toHaveURL(/forgot-password/);
    await expect(field(page, 'E-posta')).toHaveValue('yarım@');
  });
});
