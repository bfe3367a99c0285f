import { readFile } from 'node:fs/promises';
import { AxeBuilder } from '@axe-core/playwright';
import { resave } from '@set-defteri/domain/expenses';
import { lira } from '@set-defteri/domain/money';
import { newExpense } from '@set-defteri/domain/test/production';
import { button, expect, field, test, title } from './harness';
import { goOffline } from './harness/entering';

const MEAL = await readFile('samples/receipts/meal.jpg');

const inHand = (page) => page.getByTestId('under-review');

/** Waits until the merchant's expense has been on the screen for long enough to be approved. */
async function lookAt(page, merchant) {
  await expect(inHand(page).filter({ hasText: merchant })).toHaveAttribute('aria-busy', 'false');
}

/** A project whose member has handed in these expenses, each with a photo of its own unless it says otherwise. */
async function handedIn(newPerson, size, spendings) {
  const selin = await newPerson({ size });
  const owner = await selin.createProject({ categoryBudgets: { taxi: lira(50) } });
  const member = await owner.addToCrew(await newPerson({ name: 'Efe Yalçın' }));
  const expenses = {};
  for (const [index, [merchant, spending]] of Object.entries(spendings).entries()) {
    const file = Buffer.concat([MEAL, Buffer.from(merchant)]);
    expenses[merchant] = await member.addExpense({ merchant, file, date: `2026-05-0${index + 1}`, ...spending });
  }
  const stored = async () => [...(await owner.run()).expenses.values()];
  const statuses = async () => Object.fromEntries((await stored()).map(({ merchant, status }) => [merchant, status]));
  const open = (path = '/review') => selin.open(`/projects/${owner.projectId}${path}`);
  return { member, expenses, stored, statuses, open };
}

/** Keeps back the requests that match, until the answered function is called. */
async function holdBack(page, pattern) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(pattern, (route) => released.then(() => route.continue()));
  return release;
}

test.describe('the review queue', { tag: '@desk' }, () => {
  test('the keyboard moves, approves, edits, undoes and rejects', async ({ newPerson }) => {
    const { stored, statuses, open } = await handedIn(newPerson, 'desk', { Büfe: {}, Nalbur: {}, Terzi: {} });
    const page = await open('');
    const { keyboard } = page;
    await page.getByRole('link', { name: /Onay sırası/ }).click();
    await lookAt(page, 'Büfe');
    await keyboard.press('ArrowDown');
    await lookAt(page, 'Nalbur');
    await page.reload();
    await lookAt(page, 'Nalbur');
    await keyboard.press('ArrowUp');
    await lookAt(page, 'Büfe');

    // On a Turkish F keyboard, A is where a Q keyboard has F. Caps Lock is on, too.
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Input.dispatchKeyEvent', { type: 'keyDown', key: 'A', code: 'KeyF' });
    await lookAt(page, 'Nalbur');
    await expect.poll(statuses).toMatchObject({ Büfe: 'approved' });

    await keyboard.press('e');
    await expect(field(page, 'Tutar')).toBeFocused();
    await field(page, 'İş yeri').fill('Hırdavat');
    await keyboard.press('Enter');
    await lookAt(page, 'Hırdavat');
    await keyboard.press('Control+z');
    await lookAt(page, 'Büfe');

    await keyboard.press('r');
    await expect(field(page, 'Gerekçe')).toBeFocused();
    await keyboard.type('fazla harcama, tekrar bak');
    await keyboard.press('Enter');
    await lookAt(page, 'Hırdavat');
    await expect.poll(statuses).toEqual({ Büfe: 'rejected', Hırdavat: 'submitted', Terzi: 'submitted' });
    expect(await stored()).toContainEqual(expect.objectContaining({ rejectionReason: 'fazla harcama, tekrar bak' }));
  });

  test('a held or doubled key approves only what was seen, without waiting for the server', async ({ newPerson }) => {
    const spendings = { Büfe: {}, Nalbur: {}, Terzi: {}, Otel: {} };
    const { expenses, statuses, open } = await handedIn(newPerson, 'desk', spendings);
    const page = await open('');
    const fetchedAhead = page.waitForEvent('requestfinished', (request) => request.url().includes(expenses.Nalbur.id));
    await page.getByRole('link', { name: /Onay sırası/ }).click();
    await fetchedAhead;
    await lookAt(page, 'Büfe');
    const release = await holdBack(page, /\/(sync|receipt)/);

    await page.keyboard.down('a');
    await lookAt(page, 'Nalbur');
    await expect(page.getByAltText('Fişin görüntüsü')).toBeAttached();
    await page.keyboard.down('a');
    await page.keyboard.up('a');
    await lookAt(page, 'Nalbur');

    // From inside the page, so that a busy machine cannot stretch the gap between the two.
    await page.evaluate(async () => {
      const press = () => dispatchEvent(new KeyboardEvent('keydown', { key: 'a' }));
      const second = new Promise((resolve) => setTimeout(resolve, 100)).then(press);
      press();
      await second;
    });
    release();
    await lookAt(page, 'Terzi');

    await button(page, 'Onayla').focus();
    await page.keyboard.down('Enter');
    await lookAt(page, 'Otel');
    await page.keyboard.down('Enter');
    await page.keyboard.up('Enter');
    await expect(page.getByTestId('last-deed')).toHaveText(/Onaylandı.*Terzi/);
    expect(await statuses()).toEqual({ Büfe: 'approved', Nalbur: 'approved', Terzi: 'approved', Otel: 'submitted' });
  });

  test('an approval that an edit overtook comes back to be seen again', async ({ newPerson }) => {
    const { member, expenses, statuses, open } = await handedIn(newPerson, 'desk', { Büfe: {}, Nalbur: {} });
    const page = await open();
    await lookAt(page, 'Büfe');
    const release = await holdBack(page, '**/sync');
    await page.keyboard.press('a');
    await member.run(resave({ ...expenses.Büfe, merchant: 'Lokanta' }));
    release();

    await expect(page.getByRole('alert')).toContainText('siz bakarken değişti');
    await lookAt(page, 'Lokanta');
    expect(await statuses()).toEqual({ Lokanta: 'submitted', Nalbur: 'submitted' });
  });

  test('two clicks approve all with no flags, and each of the rest says why it stayed', async ({ newPerson }) => {
    const { member, stored, open } = await handedIn(newPerson, 'desk', {
      Büfe: {},
      Fırın: {},
      Nalbur: { scannedAmount: lira(120), vatRate: 8 },
      Otel: { amount: lira(15_000) },
      Taksi: { category: 'taxi', documentType: 'none', file: undefined },
      Market: { documentType: 'info_slip', file: MEAL },
    });
    await member.addExpense({ merchant: 'Bakkal', file: MEAL });
    const page = await open();
    await button(page, 'Uyarısızları onayla (2)').click();
    await button(page, 'Tümünü onayla').click();
    await expect(page.getByTestId('last-deed')).toHaveText(/Onaylandı.*2 harcama/);
    const approved = (await stored()).filter(({ status }) => status === 'approved');
    expect(new Set(approved.map(({ merchant }) => merchant))).toEqual(new Set(['Büfe', 'Fırın']));

    const reasons = {
      Nalbur: ['Tutar değiştirilmiş', 'Olağan dışı KDV oranı'],
      Otel: ['Fatura gerekiyor'],
      Taksi: ['Bu harcamanın fişi ya da faturası yok.', 'Kategori bütçesi aşıldı'],
      Market: ['Mükerrer fiş', 'Fatura bekleniyor'],
    };
    for (const [merchant, texts] of Object.entries(reasons)) {
      await expect(inHand(page)).toContainText(merchant);
      for (const text of texts) await expect(page.getByText(text)).toBeVisible();
      await page.keyboard.press('ArrowDown');
    }
    await lookAt(page, 'Bakkal');
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
    await page.keyboard.press('r');
    await expect(field(page, 'Gerekçe')).toHaveValue('Mükerrer');
  });

  test('a thumb does the same on a phone, and is told when there is no connection', async ({ newPerson }) => {
    const { statuses, open } = await handedIn(newPerson, 'phone', { Büfe: {}, Nalbur: {} });
    const page = await open('');
    await page.getByText('2 harcama onay').tap();
    await lookAt(page, 'Büfe');

    await goOffline(page);
    await expect(page.getByText('onay ve ret için bağlantı gerekiyor')).toBeVisible();
    await expect(button(page, 'Onayla')).toBeDisabled();
    await button(page, 'Sonraki').tap();
    await page.context().setOffline(false);

    for (const merchant of ['Nalbur', 'Büfe']) {
      await lookAt(page, merchant);
      await button(page, 'Onayla').tap();
    }
    await expect(page.getByText('Hepsi bitti')).toBeVisible();
    await button(page, 'Geri al').tap();
    await lookAt(page, 'Büfe');
    expect(await statuses()).toEqual({ Büfe: 'submitted', Nalbur: 'approved' });
  });
});

test("the table's order, filter and totals outlast Back and a reload", { tag: '@desk' }, async ({ newPerson }) => {
  const selin = await newPerson({ size: 'desk' });
  const owner = await selin.createProject();
  const spend = (merchant, amount) => newExpense(owner.membershipId, { merchant, amount: lira(amount) });
  await owner.run(spend('Sahil Büfe', 600), spend('Nalbur', 1200), spend('Köşe Büfe', 120));
  const page = await selin.open(`/projects/${owner.projectId}/expenses`);
  await button(page, 'Tutar').click();
  await page.getByRole('searchbox').fill('büfe');
  const total = page.getByRole('status', { name: 'Toplam' });
  await expect(total).toHaveText(/2 harcama.*720,00.*KDV.*120,00/);

  await page.getByRole('row').nth(1).click();
  await expect(title(page)).toHaveText('Sahil Büfe');
  await page.goBack();
  await page.reload();
  await expect(page.getByRole('row')).toHaveText([/TUTAR/, /Sahil Büfe/, /Köşe Büfe/]);
  await expect(total).toContainText('720,00');
});
