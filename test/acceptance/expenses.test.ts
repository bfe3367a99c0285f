import { readFile } from 'node:fs/promises';
import { resave } from '@set-defteri/domain/expenses';
import { lira } from '@set-defteri/domain/money';
import { button, expect, field, test, title } from './harness';
import { fillExpense, goOffline, saveExpense, syncBadge } from './harness/entering';

test("the server refuses a member's edit of an approved expense", { tag: '@check-12' }, async ({ newPerson }) => {
  const [selin, efe] = [await newPerson({ size: 'desk' }), await newPerson({ name: 'Efe Yalçın' })];
  const owner = await selin.createProject();
  const member = await owner.addToCrew(efe);
  const { id } = await member.addExpense({ amount: lira(1500), merchant: 'Kadıköy Büfe' });
  const path = `/projects/${owner.projectId}/expenses/${id}`;
  const [desk, phone] = [await selin.open(path), await efe.open(path)];

  await button(phone, 'Düzenle').click();
  await goOffline(phone);
  await button(desk, 'Onayla').click();
  await expect(desk.getByText('Selin Karaca onayladı')).toBeVisible();
  await field(phone, 'Tutar').fill('1.900');
  await saveExpense(phone);
  await expect(phone.getByText('Gönderilecek', { exact: true })).toBeVisible();
  await phone.context().setOffline(false);

  await expect(phone.getByText('Buradaki değişikliğiniz gönderilemedi.')).toBeVisible();
  await expect(button(phone, 'Düzenle')).toBeHidden();
  await button(phone, 'İncele').click();
  await expect(title(phone)).toHaveText('Gönderilemeyenler');
  await expect(phone.getByText(/Onaylanan harcama değiştirilemez/)).toBeVisible();
  await expect(phone.getByText('₺1.900,00')).toBeVisible();

  const stored = (await owner.run()).expenses.get(id);
  expect(stored).toMatchObject({ amount: lira(1500), status: 'approved' });
  await expect(member.run(resave({ ...stored, note: 'Gece' }))).rejects.toThrow(/expense_locked/);
});

test('the desk sorts, filters and approves many, and Back returns to the same view', async ({ newPerson }) => {
  const selin = await newPerson({ size: 'desk' });
  const owner = await selin.createProject();
  await owner.addExpense({ amount: lira(300), merchant: 'Kadıköy Büfe' });
  await owner.addExpense({ amount: lira(900), merchant: 'KADIKÖY NALBUR', category: 'art_equipment' });
  await owner.addExpense({ amount: lira(600), merchant: 'Moda Taksi', category: 'taxi' });
  const page = await selin.open(`/projects/${owner.projectId}/expenses`);
  const rows = page.getByRole('row').filter({ hasText: '₺' });
  const approved = async () => [...(await owner.run()).expenses.values()].filter(({ status }) => status === 'approved');

  await button(page, 'Tutar').click();
  await page.getByRole('searchbox').pressSequentially('kadikoy');
  await expect(page.getByRole('status', { name: 'Toplam' })).toContainText('₺1.200,00');
  await rows.filter({ hasText: 'Büfe' }).click();
  await expect(title(page)).toHaveText('Kadıköy Büfe');
  await page.goBack();
  await expect(rows).toContainText(['NALBUR', 'Büfe']);

  await page.getByRole('checkbox', { name: 'Onay bekleyenlerin tümünü seç' }).click();
  await button(page, 'Seçilenleri onayla').click();
  await expect(page.getByText('2 harcama onaylandı.')).toBeVisible();
  expect((await approved()).map(({ amount }) => amount).sort((a, b) => a - b)).toEqual([lira(300), lira(900)]);
});

test('a swipe deletes an expense unless it is approved, and Undo brings it back', async ({ newPerson }) => {
  const selin = await newPerson();
  const owner = await selin.createProject();
  const locked = await owner.addExpense({ merchant: 'Moda Taksi' });
  await owner.run({ type: 'expense.approve', expenseId: locked.id, revision: locked.revision });
  await owner.addExpense({ merchant: 'Kadıköy Büfe' });
  const page = await selin.open(`/projects/${owner.projectId}/expenses`);
  const finger = await page.context().newCDPSession(page);

  for (const merchant of ['Moda Taksi', 'Kadıköy Büfe']) {
    await page.getByText(merchant).hover();
    const { y } = await page.getByText(merchant).boundingBox();
    await finger.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 320, y }] });
    for (const x of [290, 260, 180, 100]) {
      await finger.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
    }
    await finger.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
  await expect(page.getByText('Kadıköy Büfe')).toBeHidden();
  await expect(page.getByText('Moda Taksi')).toBeVisible();
  await button(page, 'Geri al').click();
  await expect(page.getByText('Kadıköy Büfe')).toBeVisible();
});

test('the owner sees a picture of the PDF invoice that a member attached, and gets it as it came', async ({
  newPerson,
}) => {
  const [selin, efe] = [await newPerson({ size: 'desk' }), await newPerson({ name: 'Efe Yalçın' })];
  const owner = await selin.createProject();
  await owner.addToCrew(efe);
  const phone = await efe.open(`/projects/${owner.projectId}`);
  await fillExpense(phone, '480');
  const [chooser] = await Promise.all([phone.waitForEvent('filechooser'), button(phone, 'PDF').click()]);
  await chooser.setFiles('samples/receipts/invoice.pdf');
  await expect(phone.getByText(/Dosya eklendi/)).toBeVisible();
  await saveExpense(phone);
  await expect(syncBadge(phone)).toHaveText('Eşitlendi');

  const desk = await selin.open(`/projects/${owner.projectId}/expenses`);
  await desk.getByRole('row', { name: /Efe Yalçın/ }).click();
  await expect(desk.getByAltText('Fişin görüntüsü')).not.toHaveJSProperty('naturalWidth', 0);

  const [download] = await Promise.all([desk.waitForEvent('download'), button(desk, 'PDF indir').click()]);
  expect(download.suggestedFilename()).toMatch(/480,00 TRY - Efe Yalçın - \w+\.pdf$/);
  expect((await readFile(await download.path())).equals(await readFile('samples/receipts/invoice.pdf'))).toBe(true);
});
