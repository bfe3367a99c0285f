import { readFile } from 'node:fs/promises';
import { getCredits } from '@set-defteri/domain/credits';
import { lira } from '@set-defteri/domain/money';
import { unzipSync } from 'fflate';
import { addTemplate } from '../../server/dev/client';
import { readXlsx } from '../../server/test/forms/read-xlsx';
import { button, expect, test, title } from './harness';
import { downloaded, generate, SAMPLE_FORM } from './harness/reports';

test('with no credits, Generate is blocked and offers the store', { tag: '@check-09' }, async ({ newPerson }) => {
  const selin = await newPerson();
  const owner = await selin.createProject();
  await owner.addExpense();
  const page = await selin.open(`/projects/${owner.projectId}/reports`);

  await button(page, 'Rapor oluştur').click();
  await button(page.getByRole('dialog', { name: 'Krediniz yok' }), 'Kredi al').click();

  await expect(title(page)).toHaveText('Krediler');
  await expect(page.getByRole('button', { name: /kredi al, / })).toHaveText([/^5 kredi/, /^20 kredi/, /^50 kredi/]);
  await button(page, 'Geri').click();
  await expect(page.getByText('Henüz rapor yok')).toBeVisible();
});

test('the last credit buys a report on the confirmed template', { tag: '@check-10' }, async ({ newPerson }) => {
  const selin = await newPerson();
  const owner = await selin.createProject({ name: 'Kısa Film A' });
  await owner.addExpense({ amount: lira(1200), merchant: 'Kadıköy Büfe', date: '2026-05-14' });
  await owner.addExpense({ amount: 35_050, merchant: 'Moda Nalbur', date: '2026-05-15' });
  const form = await readFile(SAMPLE_FORM);
  await addTemplate(selin, owner.projectId, 'Şirket formu', form);
  await selin.grantCredits(1);
  const page = await selin.open(`/projects/${owner.projectId}/reports`);
  await expect(button(page, 'Biçim: Şirket formu')).toBeVisible();

  await button(page, 'Rapor oluştur').dblclick();

  const { name, bytes } = await downloaded(page, button(page.getByTestId('ordered-report'), 'İndir'));
  const sheet = readXlsx(bytes).sheet('Masraf Formu');
  expect(name).toMatch(/ - Kısa Film A\.xlsx$/);
  expect(sheet.row(6)).toEqual(readXlsx(form).sheet('Masraf Formu').row(6));
  expect(['B3', 'D7', 'D8', 'I19'].map(sheet.value)).toEqual(['Kısa Film A', 'Kadıköy Büfe', 'Moda Nalbur', 1550.5]);
  await expect(button(page, '0 kredi')).toBeVisible();
  await expect(page.getByTestId('past-report')).toHaveCount(1);
});

test('the default workbook has the total that the screen showed, and is free to fetch again', async ({ newPerson }) => {
  const selin = await newPerson({ size: 'desk' });
  const owner = await selin.createProject();
  const efe = await owner.addToCrew(await newPerson({ name: 'Efe Demir' }));
  const file = await readFile('samples/receipts/meal.jpg');
  await efe.addExpense({ amount: lira(200), kind: 'refund', date: '2026-05-13' });
  await efe.addExpense({ amount: lira(1320), merchant: 'Kadıköy Büfe', date: '2026-05-14', file });
  await efe.addExpense({ amount: lira(70), asDraft: true });
  await owner.addExpense({ amount: lira(5000) });
  await selin.grantCredits(2);
  const page = await selin.open(`/projects/${owner.projectId}/reports`);
  await expect(page.getByTestId('report-total')).toHaveText('₺6.120,00');

  await button(page, 'Harcayan: Herkes').click();
  await page.getByRole('radio', { name: 'Efe Demir' }).click();
  await expect(page.getByTestId('report-total')).toHaveText('₺1.120,00');
  await expect(page.getByTestId('report-count')).toHaveText('2 harcama · 1 fiş');
  expect((await generate(page)).sheet('İcmal').rowWith('Genel toplam')).toContain(1120);

  await page.reload();
  const past = page.getByTestId('past-report');
  await expect(past).toContainText('Efe Demir');
  const again = await downloaded(page, button(past, 'İndir'));
  expect(readXlsx(again.bytes).sheet('Harcamalar').rowWith('Kadıköy Büfe')[0]).toBe(2);
  const receipts = unzipSync((await downloaded(page, button(past, 'Fişler (ZIP)'))).bytes);
  expect(Object.keys(receipts)).toEqual(['2 - 2026-05-14 - Kadıköy Büfe - 1.320,00.jpg']);
  expect(file.equals(Object.values(receipts)[0])).toBe(true);
  expect((await selin.call(getCredits)).balance).toBe(1);
});

test('an empty scope is questioned before its credit is spent', async ({ newPerson }) => {
  const selin = await newPerson();
  const owner = await selin.createProject();
  await owner.addExpense();
  await selin.grantCredits(1);
  const page = await selin.open(`/projects/${owner.projectId}/reports`);
  await page.getByRole('checkbox', { name: 'Yalnızca onaylananlar' }).click();
  const question = page.getByRole('dialog', { name: 'Boş rapor oluşturulsun mu?' });

  await button(page, 'Rapor oluştur').click();
  await button(question, 'Vazgeç').click();
  await button(page, 'Rapor oluştur').click();
  await expect(page.getByTestId('past-report')).toHaveCount(0);
  await button(question, 'Yine de oluştur').click();

  await expect(page.getByTestId('past-report')).toContainText('0 harcama');
});
