import { lira } from '@set-defteri/domain/money';
import { button, expect, field, signIn, test, title } from './harness';

test('a new name reaches the crew, and the language follows the person to another device', async ({
  newPerson,
  newDevice,
}) => {
  const owner = await (await newPerson()).createProject();
  const efe = await newPerson({ name: 'Efe' });
  const { membershipId } = await owner.addToCrew(efe);
  const page = await efe.open('/settings');

  await button(page, 'Adı değiştir').click();
  await field(page, 'Ad soyad').fill('Efe Yalçın');
  await button(page, 'Kaydet').click();
  await expect(page.getByText('Adınız güncellendi.')).toBeVisible();
  expect((await owner.run()).memberships.get(membershipId).name).toBe('Efe Yalçın');

  await page.getByRole('radio', { name: 'English' }).click();
  await expect(title(page)).toHaveText('Settings');
  const turkishLaptop = await newDevice({ size: 'desk' });
  await turkishLaptop.goto('/app/');
  await signIn(turkishLaptop, efe);
  await expect(title(turkishLaptop)).toHaveText('Projects');
});

test('after changing the password and signing out, the new one signs in', async ({ newPerson, browserConsole }) => {
  browserConsole.allow(/status of (401|403)/);
  const selin = await newPerson();
  const page = await selin.open('/settings');
  await button(page, 'Şifreyi değiştir').click();
  await field(page, 'Şu anki şifre').fill('yanlış');
  await field(page, 'Yeni şifre').fill('yeni şifrem');
  await button(page, 'Kaydet').click();
  await expect(field(page, 'Şu anki şifre')).toHaveAccessibleDescription(/Şifre yanlış/);
  await field(page, 'Şu anki şifre').fill(selin.password);
  await button(page, 'Kaydet').click();
  await expect(page.getByText('Şifreniz güncellendi.')).toBeVisible();

  await button(page, 'Çıkış yap').click();
  await button(page.getByRole('dialog'), 'Çıkış yap').click();
  await expect(title(page)).toHaveText('Giriş yap');
  await expect.poll(() => page.context().cookies()).toEqual([]);
  await signIn(page, { email: selin.email, password: 'yeni şifrem' });
  await expect(title(page)).toHaveText('Projeler');
});

test('Google Drive is connected through its consent page, and disconnected', async ({ newPerson }) => {
  const selin = await newPerson({ size: 'desk' });
  const page = await selin.open('/settings');
  await button(page, 'Google Drive’a bağlan').click();
  await page.getByLabel('Account').fill(`drive-${selin.email}`);
  await button(page, 'Allow').click();
  await expect(page.getByText(`drive-${selin.email}`)).toBeVisible();
  await expect(page).toHaveURL('/app/settings');

  await button(page, 'Bağlantıyı kes').click();
  await button(page.getByRole('dialog'), 'Bağlantıyı kes').click();
  await expect(page.getByText('Bağlı değil')).toBeVisible();
});

test('notifications stay off once they are turned off', async ({ newPerson }) => {
  const page = await (await newPerson({ size: 'desk', permissions: ['notifications'] })).open('/settings');
  const notifications = page.getByRole('switch', { name: 'Bildirimler' });
  await expect(notifications).toBeChecked();
  await notifications.click();
  await expect(notifications).not.toBeChecked();
  await page.reload();
  await expect(notifications).toBeEnabled();
  await expect(notifications).not.toBeChecked();
});

test(
  'a sole owner hands over, and then deletes their account',
  { tag: '@delete-account' },
  async ({ newPerson, browserConsole }) => {
    browserConsole.allow(/status of 401/);
    const selin = await newPerson();
    const owner = await selin.createProject({ name: 'Lodos Vakti' });
    await selin.createProject({ name: 'Deneme' });
    const member = await owner.addToCrew(await newPerson({ name: 'Efe Yalçın' }));
    const entry = await owner.addExpense({ amount: lira(450) });
    await selin.grantCredits(5);

    const page = await selin.open('/settings');
    await button(page, 'Hesabı sil').click();
    const sheet = page.getByRole('dialog');
    await expect(sheet).toContainText(
      /defterindeki kayıtlar kalır.*5 krediniz.*Önce projeyi devredin.*DenemeSilinir.*Lodos VaktiDevredin/,
    );
    await expect(button(sheet, 'Hesabımı kalıcı olarak sil')).toBeHidden();

    await owner.run({ type: 'crew.setRole', membershipId: member.membershipId, role: 'owner' });
    await expect(sheet).toContainText('Lodos VaktiKalır');
    await field(sheet, 'Onaylamak için şifreniz').fill(selin.password);
    await button(sheet, 'Hesabımı kalıcı olarak sil').click();
    await expect(page.getByText('Hesabınız silindi.')).toBeVisible();
    expect(JSON.stringify(await page.context().storageState({ indexedDB: true }))).not.toMatch(/Lodos|example\.com/);

    await signIn(page, selin);
    await expect(page.getByText('E-posta ya da şifre yanlış')).toBeVisible();
    const { expenses, memberships } = await member.run();
    expect(expenses.get(entry.id)).toMatchObject({ amount: lira(450), deleted: false });
    expect(memberships.get(owner.membershipId)).toMatchObject({ name: selin.name, email: null });
  },
);
