import { readFile } from 'node:fs/promises';
import { lira } from '@set-defteri/domain/money';
import { readPdf } from '../../server/test/read-pdf';
import { button, expect, field, test, title } from './harness';

const approval = ({ id, revision }) => ({ type: 'expense.approve', expenseId: id, revision });

async function confirm(page, name, answer = name) {
  await button(page, name).click();
  await button(page.getByRole('dialog'), answer).click();
}

async function openClosing(page) {
  await button(page, 'Avansı kapat').click();
  await expect(title(page)).toHaveText('Avans kapama');
}

async function downloadPdf(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'PDF indir').click()]);
  return { name: download.suggestedFilename(), pages: await readPdf(await readFile(await download.path())) };
}

test(
  'an advance goes from request to closing, and the PDF has the figures',
  { tag: '@closing' },
  async ({ newPerson }) => {
    const [selin, efe] = await Promise.all([newPerson({ size: 'desk' }), newPerson({ name: 'Efe Yıldız' })]);
    const owner = await selin.createProject();
    const member = await owner.addToCrew(efe);
    const advances = `/projects/${owner.projectId}/advances`;
    const [desk, phone] = await Promise.all([selin.open(advances), efe.open(`${advances}/new/request`)]);

    await field(phone, 'Tutar').fill('5000');
    await field(phone, 'Ne için').fill('Konak dekoru');
    await phone.keyboard.press('Enter');
    await button(desk, 'Onayla').click();
    await confirm(desk, 'Gönderildi olarak işaretle', 'Gönderildi');
    await button(phone, 'Teslim aldım').click();

    const [advanceId] = (await member.run()).advances.keys();
    const file = await readFile(new URL('../../samples/receipts/meal.jpg', import.meta.url));
    await owner.run(
      approval(await member.addExpense({ amount: lira(3000), merchant: 'Kadıköy Büfe', advanceId, file })),
    );
    await member.addExpense({ amount: lira(1500), merchant: 'Şişli Nalbur', advanceId });

    await desk.getByTestId('holder-row').click();
    await expect(desk.getByTestId('to-settle')).toContainText('İADE EDECEĞİ₺500,00');
    await openClosing(desk);
    await expect(desk.getByText('₺1.500,00 sonraki kapamaya kalır')).toBeVisible();
    await expect(field(desk, 'Tutar')).toHaveValue('500,00');
    await expect(desk.getByTestId('sum-remainder')).toHaveText('₺1.500,00');
    await field(desk, 'Tutar').fill('200');
    await expect(desk.getByTestId('sum-remainder')).toHaveText('₺1.800,00');
    await confirm(desk, 'Avansı kapat');

    const { name, pages } = await downloadPdf(desk);
    const [form, receipts] = pages;
    expect(name).toBe('Avans kapama 1 - Efe Yıldız.pdf');
    expect(form.lines).toEqual(
      expect.arrayContaining([
        'Alınan avans ₺5.000,00',
        'Avanstan harcanan -₺3.000,00',
        'Nakit iadesi -₺200,00',
        'Sonraki döneme devir ₺1.800,00',
        'Toplam ₺500,00 ₺3.000,00',
      ]),
    );
    expect(form.text).not.toContain('Şişli Nalbur');
    expect(receipts.text).toMatch(/Satır 1 ₺3\.000,00 .* Kadıköy Büfe$/);

    await button(phone, 'Hesap özetim').click();
    await expect(phone.getByTestId('sum-carriedForward')).toHaveText('₺1.800,00');
    await expect(phone.getByTestId('to-settle')).toContainText('₺300,00');
    await phone.getByRole('button', { name: 'Avans kapama 1' }).click();
    expect((await downloadPdf(phone)).pages[0].text).toBe(form.text);
    await expect(button(phone, 'Kapamayı geri al')).toBeHidden();

    await confirm(desk, 'Kapamayı geri al', 'Geri al');
    await expect(desk.getByTestId('to-settle')).toContainText('₺500,00');
    await expect(phone.getByText('Bu kapama geri alındı')).toBeVisible();

    await efe.open(`/projects/${owner.projectId}/team/${owner.membershipId}`);
    await expect(phone.getByText('Bu kayıt burada yok')).toBeVisible();
  },
);

test('the suggested cash follows the books, but never overwrites what the owner typed', async ({ newPerson }) => {
  const selin = await newPerson();
  const owner = await selin.createProject();
  const member = await owner.addToCrew(await newPerson({ name: 'Efe Yıldız' }));
  const advanceId = await owner.giveAdvance(member, lira(5000));
  const page = await selin.open(`/projects/${owner.projectId}/team/${member.membershipId}/closing`);
  await expect(field(page, 'Tutar')).toHaveValue('5.000,00');

  await owner.run(approval(await member.addExpense({ amount: lira(5450), advanceId })));
  await expect(field(page, 'Tutar')).toHaveValue('450,00');
  await expect(page.getByRole('radio', { name: 'Yapılan ödeme' })).toBeChecked();

  await field(page, 'Tutar').fill('400');
  await owner.run(approval(await member.addExpense({ amount: lira(2400) })));
  await expect(page.getByTestId('sum-remainder')).toHaveText('-₺2.450,00');
  await button(page, 'Önerilen tutara dön: ₺2.850,00').click();
  await confirm(page, 'Avansı kapat');
  await expect(title(page)).toHaveText('Avans kapama 1');
  await expect(page.getByTestId('sum-remainder')).toHaveText('₺0,00');
});
