import { lira } from '@set-defteri/domain/money';
import { button, expect, field, test, title } from './harness';

const tab = (page, name) => page.getByRole('tab', { name });
const dialog = (page) => page.getByRole('dialog');
const rows = (page) => page.getByTestId('advance-row');

async function crew(newPerson) {
  const [selin, efe] = await Promise.all([newPerson({ size: 'desk' }), newPerson({ name: 'Efe Yıldız' })]);
  const owner = await selin.createProject();
  return { selin, efe, owner, member: await owner.addToCrew(efe), advances: `/projects/${owner.projectId}/advances` };
}

async function request(page, amount, reason) {
  await button(page, 'Avans iste').click();
  await field(page, 'Tutar').fill(amount);
  await field(page, 'Ne için').fill(reason);
  await button(page, 'Talebi gönder').click();
}

async function chooseRecipient(page, name) {
  await button(page, 'Kime: Seçin').click();
  await page.getByRole('radio', { name }).click();
}

test('5,000 approved and sent, less 1,500 spent from it, leaves 3,500', { tag: '@check-08' }, async ({ newPerson }) => {
  const { selin, efe, advances } = await crew(newPerson);
  const [desk, phone] = await Promise.all([selin.open(advances), efe.open(advances)]);

  await request(phone, '5.000', 'Dekor boyası');
  await button(desk, 'Onayla').click();
  await expect(rows(phone)).toContainText('Onaylandı');
  await expect(phone.getByTestId('received-balance')).toHaveText('₺0,00');

  await button(desk, 'Gönderildi olarak işaretle').click();
  await button(dialog(desk), 'Gönderildi').click();
  await expect(rows(phone)).toContainText('Teyit bekliyor');

  await efe.open(advances.replace('advances', 'expenses/new'));
  await field(phone, 'Tutar').fill('1.500');
  await phone.getByRole('radio', { name: 'Sanat ve ekipman' }).click();
  await button(phone, 'Kaydet').click();
  await expect(desk.getByTestId('given-balance')).toHaveText('₺3.500,00');
  await expect(desk.getByTestId('holder-row')).toContainText(/Efe Yıldız.*₺3\.500,00/);

  await efe.open(advances);
  await expect(tab(phone, 'Alınan')).toHaveAttribute('aria-selected', 'true');
  await expect(phone.getByTestId('received-balance')).toHaveText('₺3.500,00');
  await button(phone, 'Teslim aldım').click();
  await expect(rows(phone)).toContainText('₺3.500,00 kaldı');

  await rows(desk).click();
  await expect(desk.getByTestId('advance-left')).toHaveText('₺3.500,00');
  await expect(desk.getByRole('button', { name: 'Sanat ve ekipman' })).toContainText('₺1.500,00');
  await expect(desk.getByText('Efe Yıldız teslim alındı olarak işaretledi')).toBeVisible();
  await expect(button(desk, 'Avansı iptal et')).toBeHidden();
});

test('a hand-over counts for both once it is confirmed, and for neither if it is declined', async ({ newPerson }) => {
  const { efe, owner, member, advances } = await crew(newPerson);
  const ipek = await newPerson({ name: 'İpek Doğan' });
  await owner.addToCrew(ipek);
  await owner.giveAdvance(member, lira(5000));
  const [giver, taker] = await Promise.all([efe.open(advances), ipek.open(advances)]);

  async function handOver(amount) {
    await button(giver, 'Avans aktar').click();
    await field(giver, 'Tutar').fill(amount);
    await chooseRecipient(giver, 'İpek Doğan');
    await button(giver, 'Aktar').click();
  }

  await handOver('2.000');
  await expect(rows(taker)).toContainText('Efe Yıldız aktardı');
  await expect(taker.getByTestId('received-balance')).toHaveText('₺0,00');
  await expect(giver.getByTestId('received-balance')).toHaveText('₺5.000,00');
  await button(taker, 'Teslim aldım').click();
  await expect(giver.getByTestId('received-balance')).toHaveText('₺3.000,00');

  await handOver('3.000,01');
  await expect(giver.getByText('Elinizdeki avans bu tutara yetmiyor')).toBeVisible();
  await field(giver, 'Tutar').fill('750');
  await button(giver, 'Aktar').click();
  await button(taker, 'Geri çevir').click();
  await button(dialog(taker), 'Geri çevir').click();

  await tab(giver, 'Verilen').click();
  await expect(rows(giver).filter({ hasText: '₺750,00' })).toContainText('Geri çevrildi');
  await expect(giver.getByTestId('given-balance')).toHaveText('₺2.000,00');
  await expect(taker.getByTestId('received-balance')).toHaveText('₺2.000,00');
});

test('requests are made and deleted offline, and confirming says that it needs a connection', async ({ newPerson }) => {
  const { efe, owner, member, advances } = await crew(newPerson);
  await owner.giveAdvance(member, lira(100));
  const phone = await efe.open(advances);
  await expect(button(phone, 'Teslim aldım')).toBeVisible();
  await phone.waitForLoadState('networkidle');
  await phone.context().setOffline(true);

  await request(phone, '1.250,50', 'Yol parası');
  const kept = rows(phone).filter({ hasText: 'Yol parası' });
  await expect(kept).toContainText('İletilecek');
  await request(phone, '900', 'Yanlışlıkla');
  await rows(phone).filter({ hasText: 'Yanlışlıkla' }).click();
  await button(phone, 'Talebi sil').click();
  await button(dialog(phone), 'Talebi sil').click();
  await button(phone, 'Teslim aldım').click();
  await expect(phone.getByText('Bunun için bağlantı gerekiyor')).toBeVisible();

  await phone.context().setOffline(false);
  await expect(kept).toContainText('Onay bekliyor');
  const standing = [...(await owner.run()).advances.values()].filter(({ deleted }) => !deleted);
  expect(standing).toMatchObject([{ state: 'sent' }, { state: 'requested', amount: 125_050, reason: 'Yol parası' }]);
});

test('an owner gives an advance and cancels it with a reason, and sees who is owed', async ({ newPerson }) => {
  const { selin, owner, member, advances } = await crew(newPerson);
  await member.addExpense({ amount: lira(15_000), advanceId: await owner.giveAdvance(member, lira(12_000)) });
  const desk = await selin.open(advances);
  await expect(desk.getByTestId('holder-row')).toContainText('Kendisine ödenecek₺3.000,00');

  await button(desk, 'Yeni avans').click();
  await field(desk, 'Tutar').fill('50.000');
  await chooseRecipient(desk, 'Efe Yıldız');
  await button(desk, 'Avansı gönder').click();
  await expect(desk.getByTestId('given-balance')).toHaveText('₺47.000,00');

  await rows(desk).filter({ hasText: '₺50.000,00' }).click();
  await button(desk, 'Avansı iptal et').click();
  await button(dialog(desk), 'Yanlış tutar').click();
  await button(dialog(desk), 'Avansı iptal et').click();
  await expect(desk.getByText('Selin Karaca iptal etti')).toBeVisible();
  await expect(desk.getByRole('status').filter({ hasText: 'İptal gerekçesi' })).toContainText('Yanlış tutar');

  await button(desk, 'Geri').click();
  await expect(title(desk)).toHaveText('Avanslar');
  await expect(desk.getByTestId('holder-row')).toContainText('Kendisine ödenecek₺3.000,00');
});
