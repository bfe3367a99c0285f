import { changePassword, requestPasswordReset } from '@set-defteri/domain/accounts';
import { button, expect, field, newAddress, signIn, test, title } from './harness';

const LINK = /http\S+/;

/** Has the server's answer to the page's present session token be that it has run out. */
async function expireSessionToken(page) {
  const { authorization } = (await page.waitForRequest('**/sync')).headers();
  await page
    .context()
    .route('**/sync', (route) =>
      route.request().headers().authorization === authorization
        ? route.fulfill({ status: 401, json: { code: 'session_expired' } })
        : route.continue(),
    );
}

const nextGoodSync = (page) => page.waitForResponse((reply) => reply.url().endsWith('/sync') && reply.ok());

test('signing up says what is wrong at each field, loses nothing typed, and lasts through a reload', async ({
  page,
  newPerson,
  browserConsole,
}) => {
  browserConsole.allow(/status of 409/);
  const taken = await newPerson();
  await page.goto('/app/');
  await button(page, 'Hesap oluştur').click();
  await field(page, 'Ad soyad').fill('İpek Doğan');
  await field(page, 'E-posta').fill('ipek');
  await field(page, 'Şifre').fill('kısa');
  await button(page, 'Hesap oluştur').click();
  await expect(field(page, 'E-posta')).toHaveAccessibleDescription(/ad@ornek.com/);
  await expect(field(page, 'Şifre')).toHaveAccessibleDescription(/En az 8 karakter kullanın/);

  await field(page, 'E-posta').fill(taken.email.toUpperCase());
  await field(page, 'Şifre').fill('uzun bir şifre');
  await page.keyboard.press('Enter');
  await expect(field(page, 'E-posta')).toHaveAccessibleDescription(/Bu adresle bir hesap var/);

  await field(page, 'E-posta').fill(newAddress());
  await button(page, 'Hesap oluştur').click();
  await expect(title(page)).toHaveText('Projeler');
  await page.goto('/app/settings');
  await expect(page.getByText('İpek Doğan')).toBeVisible();
  expect(await page.context().cookies()).toMatchObject([{ name: 'refresh_token', httpOnly: true }]);
});

test("an invitation's link fills the address in and proves it, in the language chosen there", async ({
  page,
  api,
  newPerson,
}) => {
  const email = newAddress();
  await (await (await newPerson()).createProject()).invite(email);
  await page.goto(await api.readMail(email, LINK));
  await button(page, 'English').click();
  await expect(field(page, 'E-mail')).toHaveValue(email);
  await field(page, 'Full name').fill('Efe Yalçın');
  await field(page, 'Password').fill('uzun bir şifre');

  const [synced] = await Promise.all([nextGoodSync(page), page.keyboard.press('Enter')]);
  expect((await synced.json()).account).toMatchObject({
    user: { emailProved: true, language: 'en' },
    invitations: [{}],
  });
  await expect(title(page)).toHaveText('Projects');
});

test('a forgotten password is reset by the mailed link, which works once', async ({
  page,
  api,
  newPerson,
  newDevice,
  browserConsole,
}) => {
  browserConsole.allow(/status of (401|410)/);
  const { email } = await newPerson();
  await page.goto('/app/');
  await signIn(page, { email, password: 'unuttum' });
  await expect(page.getByRole('alert')).toContainText('E-posta ya da şifre yanlış');
  await button(page, 'Şifremi unuttum').click();
  await expect(title(page)).toHaveText('Şifremi unuttum');
  await field(page, 'E-posta').press('Enter');
  await expect(title(page)).toHaveText('E-postanıza bakın');

  async function followLink(device, password) {
    await device.goto(await api.readMail(email, LINK));
    await field(device, 'Yeni şifre').fill(password);
    await button(device, 'Kaydet ve giriş yap').click();
  }
  await followLink(page, 'yeni şifrem');
  await expect(title(page)).toHaveText('Projeler');

  const laptop = await newDevice({ size: 'desk' });
  await followLink(laptop, 'başka bir şifre');
  await button(laptop, 'Yeni bağlantı iste').click();
  await expect(button(laptop, 'Bağlantı gönder')).toBeVisible();
  await laptop.goto('/app/');
  await signIn(laptop, { email, password: 'yeni şifrem' });
  await expect(title(laptop)).toHaveText('Projeler');
});

test('a reset link also works where the person is still signed in', async ({ api, newPerson, browserConsole }) => {
  browserConsole.allow(/status of 401/);
  const selin = await newPerson();
  const page = await selin.open();
  await api.call(requestPasswordReset, { body: selin });
  await page.goto(await api.readMail(selin.email, LINK));
  await field(page, 'Yeni şifre').fill('yeni şifrem');
  await page.keyboard.press('Enter');
  await expect(title(page)).toHaveText('Projeler');
  await nextGoodSync(page);
});

test('a refused refresh opens Sign in', async ({ newPerson, browserConsole }) => {
  browserConsole.allow(/status of 401/);
  const selin = await newPerson();
  const page = await selin.open();
  await selin.call(changePassword, { body: { currentPassword: selin.password, password: 'yeni şifrem' } });
  await expect(title(page)).toHaveText('Giriş yap');
  await expect(page.getByText('Oturumunuz sona erdi')).toBeVisible();
});

const NETWORK_FAILURES = {
  'never arrives': (route) => route.abort('internetdisconnected'),
  'meets a proxy that is down': (route) => route.fulfill({ status: 502, body: 'Bad gateway' }),
  "meets a hotel Wi-Fi's own sign-in page": (route) =>
    route.fulfill({ status: 401, contentType: 'text/html', body: '<h1>Oda no</h1>' }),
  'is answered, but the reply is lost': async (route) => {
    // Sent from here, so that the new cookie never reaches the browser.
    const request = route.request();
    const headers = { 'content-type': 'application/json', cookie: await request.headerValue('cookie') };
    const reply = await fetch(request.url(), { method: 'POST', headers, body: request.postData() });
    expect(reply.status).toBe(200);
    await route.abort('internetdisconnected');
  },
};

for (const [failure, fail] of Object.entries(NETWORK_FAILURES)) {
  test(`nobody is signed out by a refresh that ${failure}`, async ({ newPerson, browserConsole }) => {
    browserConsole.allow(/status of (401|502)/);
    const page = await (await newPerson()).open();
    let failures = 0;
    await page.context().route('**/auth/refresh', (route) => (failures++ < 2 ? fail(route) : route.continue()));
    await expireSessionToken(page);

    await expect.poll(() => failures).toBeGreaterThan(2);
    await nextGoodSync(page);
    await expect(title(page)).toHaveText('Projeler');
  });
}
