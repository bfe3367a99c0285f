import { randomUUID } from 'node:crypto';
import { addDays, dayOf } from '@set-defteri/domain/calendar';
import { lira } from '@set-defteri/domain/money';
import { vatLine } from '@set-defteri/domain/tax';
import { button, expect, field, test, title } from './harness';
import { fillExpense, goOffline, saveExpense } from './harness/entering';

const listTotal = (page) => page.getByRole('status', { name: 'Toplam' });
const figure = (page, name) => page.getByRole('button', { name });

test('1.200 at 20% shows a VAT of 200, in the form and in Analytics', { tag: '@check-02' }, async ({ newPerson }) => {
  const selin = await newPerson();
  const owner = await selin.createProject();
  const page = await selin.open(`/projects/${owner.projectId}/expenses`);
  await fillExpense(page, '1.200');
  await page.getByRole('radio', { name: '%20' }).click();
  await expect(field(page, 'KDV tutarı')).toHaveValue('200,00');
  await saveExpense(page);
  await expect(listTotal(page)).toContainText('KDV ₺200,00');

  await page.getByRole('link', { name: 'Menü' }).click();
  await page.getByRole('link', { name: 'Analiz' }).click();
  await expect(page.getByTestId('total-vat')).toHaveText('₺200,00');
  await expect
    .poll(async () => [...(await owner.run()).expenses.values()])
    .toMatchObject([{ amount: lira(1200), vatAmount: lira(200) }]);
});

test('a figure opens exactly the expenses behind it', async ({ newPerson }) => {
  const selin = await newPerson({ size: 'desk' });
  const episode = { id: randomUUID(), name: '1. Bölüm', retired: false };
  const owner = await selin.createProject({ episodes: [episode], categoryBudgets: { taxi: lira(500) } });
  const vatLines = [vatLine(lira(1100), 10), vatLine(lira(120), 20)];
  await owner.addExpense({ amount: lira(1220), vatAmount: lira(120), vatLines, episodeId: episode.id });
  await owner.addExpense({ amount: lira(600), category: 'taxi', date: addDays(dayOf(Date.now()), -3) });
  await owner.addExpense({ amount: lira(60), kind: 'refund' });
  await owner.addExpense({ amount: lira(9000), asDraft: true });
  const page = await selin.open(`/projects/${owner.projectId}`);
  await page.getByRole('link', { name: 'Analiz' }).click();

  async function opens(target, total, where) {
    await target.click(where);
    await expect(listTotal(page)).toHaveText(total);
    await page.goBack();
    await expect(title(page)).toHaveText('Analiz');
  }

  await opens(figure(page, /^Toplam KDV ₺210,00/), '3 harcama₺1.760,00KDV ₺210,00');
  await opens(figure(page, /^%20 KDV.*₺110,00/), '3 harcama₺1.760,00%20 KDV ₺110,00');
  await opens(figure(page, /^Yemek.*₺1.160,00/), /^2 harcama₺1.160,00/);
  await opens(figure(page, /^Taksi.*₺100,00 aşıldı/), /^1 harcama₺600,00/);
  await opens(page.getByTestId('pie'), /^1 harcama₺600,00/, { position: { x: 12, y: 100 } });
  await page.getByRole('tab', { name: 'Bölüm' }).click();
  await opens(figure(page, /^Bölüm seçilmemiş.*₺540,00/), /^2 harcama₺540,00/);
  await opens(figure(page, /^1. Bölüm.*₺1.220,00/), /^1 harcama₺1.220,00/);
  await button(page, 'Önceki gün').click({ clickCount: 3 });
  await opens(figure(page, /^\d+ \S+ · 1 harcama/), /^1 harcama₺600,00/);
});

test("a member's charts cover their own spending, and count what is entered offline", async ({ newPerson }) => {
  const [selin, efe] = [await newPerson(), await newPerson({ name: 'Efe Yalçın' })];
  const owner = await selin.createProject();
  await owner.addExpense({ amount: lira(6000) });
  await (await owner.addToCrew(efe)).addExpense({ amount: lira(600) });
  const page = await efe.open(`/projects/${owner.projectId}`);
  await expect(page.getByTestId('project-spent')).toHaveText('₺6.600,00');

  await goOffline(page);
  await fillExpense(page, '120');
  await saveExpense(page);
  await button(page, 'Analiz').click();
  await expect(page.getByText('Grafikler yalnızca sizin harcamalarınızı gösterir.')).toBeVisible();
  await expect(figure(page, /^Son 30 gün/)).toContainText('₺720,00');
  await expect(page.getByRole('tab', { name: 'Kişi' })).toBeHidden();
});
