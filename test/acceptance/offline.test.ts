import { downloadReceipt } from '@set-defteri/domain/receipts';
import { lira } from '@set-defteri/domain/money';
import { button, expect, signIn, test, title } from './harness';
import { fillExpense, goOffline, saveExpense, syncBadge } from './harness/entering';

const expensesOf = async (member) => [...(await member.run()).expenses.values()].sort((a, b) => a.amount - b.amount);

async function atHome(newPerson, device) {
  const selin = await newPerson(device);
  const owner = await selin.createProject();
  const page = await selin.open(`/projects/${owner.projectId}`);
  await expect(syncBadge(page)).toHaveText('Eşitlendi');
  return { selin, owner, page, context: page.context() };
}

async function addTwoOffline(page) {
  await goOffline(page);
  for (const amount of ['120', '350']) {
    await fillExpense(page, amount);
    await saveExpense(page);
  }
  await expect(syncBadge(page)).toHaveText('Bekleyen 2');
}

async function signOut(page) {
  await page.getByRole('link', { name: /Menü/ }).click();
  await page.getByText('Ayarlar', { exact: true }).click();
  await button(page, 'Çıkış yap').click();
  await button(page.getByRole('dialog'), 'Çıkış yap').click();
  await expect(title(page)).toHaveText('Giriş yap');
}

async function signInToProject(page, person) {
  await signIn(page, person);
  await page.getByRole('link', { name: /Kısa Film/ }).click();
  await expect(syncBadge(page)).toHaveText('Eşitlendi');
}

test('two expenses added in airplane mode reach the server', { tag: '@check-03' }, async ({ newPerson }) => {
  const { owner, page, context } = await atHome(newPerson);
  await addTwoOffline(page);
  expect(await expensesOf(owner)).toEqual([]);

  await context.setOffline(false);
  await expect(syncBadge(page)).toHaveText('Eşitlendi');
  expect(await expensesOf(owner)).toMatchObject([{ amount: lira(120) }, { amount: lira(350) }]);
});

test('a photo taken offline outlives the app, and the server gets the same bytes', async ({ newPerson }) => {
  const { selin, owner, page, context } = await atHome(newPerson, { permissions: ['camera'] });
  await goOffline(page);
  await fillExpense(page, '120');
  await button(page, 'Kamera').click();
  await button(page, 'Fotoğraf çek').click();
  const taken = await page
    .getByAltText('Fişin görüntüsü')
    .evaluate(async ({ src }) => new Uint8Array(await (await fetch(src)).arrayBuffer()));
  await saveExpense(page);
  await expect(syncBadge(page)).toHaveText('Bekleyen 1');
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto(page.url());
  await expect(syncBadge(reopened)).toHaveText('Bekleyen 1');
  await context.setOffline(false);
  await expect(syncBadge(reopened)).toHaveText('Eşitlendi');
  const [{ id: expenseId, receipt }] = await expensesOf(owner);
  const params = { projectId: owner.projectId, expenseId, hash: receipt.hash };
  expect(Buffer.from(await selin.call(downloadReceipt, { params, query: {} })).equals(taken)).toBe(true);
});

test('entries unsent at sign-out wait for their author, unseen by the next person', async ({ newPerson }) => {
  const { selin, owner, page, context } = await atHome(newPerson);
  const efe = await newPerson({ name: 'Efe Yalçın' });
  await owner.addToCrew(efe);
  await addTwoOffline(page);
  await signOut(page);
  await context.setOffline(false);

  await signInToProject(page, efe);
  await page.getByRole('link', { name: /Harcamalar/ }).click();
  await expect(title(page)).toHaveText('Harcamalar');
  await expect(page.getByText('Henüz harcama yok')).toBeVisible();
  await signOut(page);
  expect(await expensesOf(owner)).toEqual([]);

  await signInToProject(page, selin);
  const { membershipId } = owner;
  expect(await expensesOf(owner)).toMatchObject([{ membershipId }, { membershipId }]);
});

test('a double tap on Save and a lost reply still make one expense', async ({ newPerson }) => {
  const { owner, page, context } = await atHome(newPerson);
  let deliveries = 0;
  await context.route('**/sync', async (route) => {
    const isFirstDelivery = route.request().postData().includes('expense.save') && ++deliveries === 1;
    if (!isFirstDelivery) return route.continue();
    await route.fetch();
    await route.abort('internetdisconnected');
  });

  await fillExpense(page, '120');
  await button(page, 'Kaydet').dblclick();
  await expect.poll(() => deliveries).toBeGreaterThan(1);
  await page.goto(`/app/projects/${owner.projectId}`);
  await expect(syncBadge(page)).toHaveText('Eşitlendi');
  expect(await expensesOf(owner)).toMatchObject([{ amount: lira(120) }]);
});
