import { lira } from '@set-defteri/domain/money';
import { button, expect, test } from './harness';
import { generate } from './harness/reports';

test('a pack passes the real verifier, and pays for a report', { tag: '@purchase' }, async ({ newPerson }) => {
  const selin = await newPerson();
  const owner = await selin.createProject();
  await owner.addExpense({ amount: lira(1200), date: '2026-05-14' });
  await owner.addExpense({ amount: lira(90), date: '2026-05-15' });
  const page = await selin.open(`/projects/${owner.projectId}/reports?to=2026-05-14`);
  await button(page, 'Rapor oluştur').click();
  await button(page, 'Kredi al').click();

  await button(page, '5 kredi al, ₺249,99').click();
  await expect(page.getByTestId('credit-balance')).toHaveText('5');

  await button(page, 'Geri').click();
  expect((await generate(page)).sheet('İcmal').rowWith('Genel toplam')).toContain(1200);
  await button(page, '4 kredi').click();
  await expect(page.getByTestId('credit-entry')).toHaveText([/^Excel raporu.*-1$/, /^Paket alımı.*\+5$/]);
});
