import { lira } from '@set-defteri/domain/money';
import { button, expect, field, newAddress, signIn, test, title } from './harness';

const rowOf = (desk, text) => desk.getByRole('row').filter({ hasText: text });
const topSheet = (page) => page.getByRole('dialog').last();
const invitationLink = (api, email) => api.readMail(email, /http\S+invitation=\S+/);

async function teamPanel(newPerson) {
  const selin = await newPerson({ size: 'desk' });
  const owner = await selin.createProject({ name: 'Lodos Vakti' });
  return { owner, desk: await selin.open(`/projects/${owner.projectId}/team`) };
}

async function invite(desk, emails, opener = 'Davet et') {
  await button(desk, opener).click();
  await field(desk, 'E-posta').fill(emails);
  await button(desk, 'Davet gönder').click();
}

test(
  'someone invited by e-mail signs up through the link and accepts',
  { tag: '@check-06' },
  async ({ newPerson, newDevice, api }) => {
    const { desk } = await teamPanel(newPerson);
    const email = newAddress();
    await invite(desk, email);
    await expect(rowOf(desk, email)).toContainText('Davet edildi');

    const phone = await newDevice();
    await phone.goto(await invitationLink(api, email));
    await field(phone, 'Ad soyad').fill('Efe Yalçın');
    await field(phone, 'Şifre').fill('motor-kayit-7');
    await button(phone, 'Hesap oluştur').click();
    await button(phone, 'Kabul et').click();

    await expect(title(phone)).toHaveText('Lodos Vakti');
    await expect(rowOf(desk, email)).toContainText(/Efe Yalçın.*Aktif/);
  },
);

test(
  'someone who did not come through the link gives a mailed code, once',
  { tag: '@check-06' },
  async ({ newPerson, api, browserConsole }) => {
    browserConsole.allow(/status of 4\d\d .*email-proof/);
    const { desk } = await teamPanel(newPerson);
    const efe = await newPerson({ name: 'Efe Yalçın' });
    await invite(desk, efe.email);

    const phone = await efe.open();
    await button(phone, 'Kabul et').click();
    const code = await api.readMail(efe.email, /^\d+$/m);
    await field(phone, 'Doğrulama kodu').fill(code === '000000' ? '111111' : '000000');
    await expect(field(phone, 'Doğrulama kodu')).toHaveAccessibleDescription(/Kod yanlış/);
    await field(phone, 'Doğrulama kodu').fill(code);
    await expect(title(phone)).toHaveText('Lodos Vakti');
    await expect(rowOf(desk, 'Efe Yalçın')).toContainText('Aktif');

    const other = await (await newPerson()).createProject();
    const membershipId = await other.invite(efe.email);
    await button(phone, 'Geri').click();
    await button(phone, 'Reddet').click();
    await button(topSheet(phone), 'Reddet').click();
    await expect(phone.getByText('Daveti reddettiniz.')).toBeVisible();
    expect((await other.run()).memberships.get(membershipId).status).toBe('declined');
  },
);

test('the link proves an account that was there before, and tells another account that it is not theirs', async ({
  newPerson,
  newDevice,
  api,
}) => {
  const owner = await (await newPerson()).createProject({ name: 'Lodos Vakti' });
  const [efe, ipek] = [await newPerson(), await newPerson()];
  await Promise.all([owner.invite(efe.email), ipek.proveEmail()]);
  const link = await invitationLink(api, efe.email);

  const wrongPhone = await ipek.open();
  await wrongPhone.goto(link);
  await expect(wrongPhone.getByText('Bu hesapta bekleyen davet yok')).toBeVisible();

  const phone = await newDevice();
  await phone.goto(link);
  await button(phone, 'Giriş yap').click();
  await expect(title(phone)).toHaveText('Giriş yap');
  await signIn(phone, efe);
  await button(phone, 'Kabul et').click();
  await expect(title(phone)).toHaveText('Lodos Vakti');
});

test('a pasted list is invited but for its duplicate, and an invitation is resent and withdrawn', async ({
  newPerson,
  api,
}) => {
  const { owner, desk } = await teamPanel(newPerson);
  const [known, first, second] = [newAddress(), newAddress(), newAddress()];
  await owner.invite(known);
  await expect(rowOf(desk, known)).toBeVisible();

  await invite(desk, `Efe <${first}>; ${known.toUpperCase()}, ${second}`);
  await expect(field(desk, 'E-posta')).toHaveAccessibleDescription(/zaten davet edildi/);
  await expect(field(desk, 'E-posta')).toHaveValue(known);
  await desk.keyboard.press('Escape');
  await button(desk, 'Kaydetmeden çık').click();

  await rowOf(desk, first).click();
  await button(desk, 'Daveti yeniden gönder').click();
  await expect.poll(() => api.mailsTo(first)).toHaveLength(2);
  await button(desk, 'Daveti geri çek').click();
  await expect(desk.getByRole('dialog')).toBeHidden();
  await expect(rowOf(desk, second)).toBeVisible();
  await expect(rowOf(desk, first)).toBeHidden();
});

test('an owner enters for crew added by name, who find those entries when they join', async ({ newPerson }) => {
  const { desk } = await teamPanel(newPerson);
  await button(desk, 'Adıyla ekle').click();
  await field(desk, 'Ad soyad').fill('Şoför Hasan');
  await button(desk, 'Ekibe ekle').click();
  await rowOf(desk, 'Şoför Hasan').click();
  await button(desk, 'Harcama ekle').click();
  await field(desk, 'Tutar').fill('850');
  await desk.getByRole('radio', { name: 'Yemek' }).click();
  await button(desk, 'Kaydet').click();

  await desk.getByRole('searchbox', { name: 'Ad ya da e-posta ara' }).fill('sofor');
  await expect(rowOf(desk, '₺')).toHaveText([/Adıyla eklendi.*₺850,00Kendisine ödenecek/]);

  const hasan = await newPerson({ name: 'Hasan Demir' });
  await hasan.proveEmail();
  await rowOf(desk, 'Şoför Hasan').click();
  await invite(desk, hasan.email, 'Uygulamaya davet et');
  const phone = await hasan.open();
  await button(phone, 'Kabul et').click();
  await expect(phone.getByTestId('cash-owed')).toHaveText('₺850,00');
});

test("an open app follows a teammate's changes, and removal ends access at once", async ({ newPerson }) => {
  const { owner, desk } = await teamPanel(newPerson);
  const efe = await newPerson({ name: 'Efe Yalçın' });
  const member = await owner.addToCrew(efe);
  const phone = await efe.open(`/projects/${owner.projectId}`);
  await expect(phone.getByTestId('cash-held')).toHaveText('₺0,00');

  await member.addExpense({ amount: lira(1500), advanceId: await owner.giveAdvance(member, lira(5000)) });
  await expect(phone.getByTestId('cash-held')).toHaveText('₺3.500,00');
  await expect(rowOf(desk, 'Efe')).toContainText('₺1.500,00₺3.500,00₺3.500,00İade edeceği');

  await rowOf(desk, 'Efe').click();
  for (const [change, tile] of [
    ['Proje sahibi yap', 'Rapor'],
    ['Ekip üyesi yap', 'Hesap özetim'],
  ]) {
    await button(desk, change).click();
    await button(desk.getByRole('dialog', { name: /olsun mu/ }), change).click();
    await expect(button(phone, tile)).toBeVisible();
  }

  await button(desk, 'Ekipten çıkar').click();
  await expect(topSheet(desk)).toContainText(/İade edeceği₺3.500,00Son eşitleme.*\d\d:\d\d/);
  await button(topSheet(desk), 'Ekipten çıkar').click();
  await expect(topSheet(desk)).toContainText(/Çıkarıldı.*₺1.500,00/);
  await expect(member.addExpense()).rejects.toThrow(/not_a_member/);
  await expect(phone.getByText('Artık bu projede değilsiniz')).toBeVisible();

  await button(desk, 'Yeniden davet et').click();
  await button(phone, 'Projelere git').click();
  await button(phone, 'Kabul et').click();
  await expect(phone.getByTestId('cash-held')).toHaveText('₺3.500,00');
});
