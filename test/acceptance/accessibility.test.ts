import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { AxeBuilder } from '@axe-core/playwright';
import { lira } from '@set-defteri/domain/money';
import * as tsx from 'tsx/cjs/api';
import { addTemplate } from '../../server/dev/client';
import { button, expect, test } from './harness';

// React Native's tools need the app to be a CommonJS package, whose TypeScript Playwright cannot import.
const { ROUTES } = tsx.require('../../app/src/core/routes/table', import.meta.url);
const { COLORS } = tsx.require('../../app/src/ui/tokens', import.meta.url);

// Nothing that is entered here has a Turkish letter, so on an English screen any such letter is the app's.
const [PROJECT, MEMBER, SHOP, FORM] = ['Lodos', 'Efe Demir', 'Liman Market', 'Kanal formu'];

/** For each route: a text that shows once its data is in, and a button that opens one of its dialogs. */
const SCREENS = {
  signIn: [/E-posta|E-mail/],
  signUp: [/E-posta|E-mail/],
  forgotPassword: [/E-posta|E-mail/],
  resetPassword: [/Kaydet ve giriş yap|Save and sign in/],
  projects: [PROJECT],
  newProject: ['TRY'],
  inbox: [MEMBER],
  attention: ['750', /^(Sil|Discard)$/],
  credits: [/Hediye|Gift/],
  settings: [/Bağlı değil|Not connected/, /Hesabı sil|Delete account/],
  home: [SHOP],
  more: [PROJECT],
  editProject: ['TRY'],
  scan: [/Galeri|Choose photos/],
  scanReview: ['Poyraz Taksi'],
  expenses: [SHOP, /^(Kategori|Category):/],
  newExpense: [/Yemek|Meals/],
  expense: [/Efe Demir (ekledi|added it)/],
  editExpense: [/Yemek|Meals/],
  correctEntry: [/Yemek|Meals/],
  review: [SHOP, /^(Reddet|Reject)$/],
  advances: [MEMBER],
  newAdvance: [/Ne için|What for/, /^(Kime|To):/],
  advance: [/Selin Karaca (avansı verdi|gave it)/],
  team: [MEMBER, /^(Davet et|Invite)$/],
  statement: [SHOP],
  closing: [SHOP],
  pastClosing: ['PDF'],
  analytics: [/Yemek|Meals/],
  reports: ['ZIP'],
  templates: [FORM],
  template: [/Eşlemeyi onayla|Confirm mapping/],
};

/** A key or a code in its text's place, a blank that was not filled, or a value that went missing. */
const RAW_TEXT = /^(?!optional$|formula$)[a-z][\w.-]*$|\b[a-z]+(_|[A-Z])[a-z]|\{\{|undefined|NaN|\[object/;
const TURKISH_TEXT = /^(?!Türkçe$).*[çğıöşüÇĞİÖŞÜ]/;

/** A production with something on every screen. Answers with the ids that the routes' paths ask for. */
async function keepBooks(selin, efe) {
  const owner = await selin.createProject({ name: PROJECT, categoryBudgets: { meals: lira(1000) } });
  const member = await owner.addToCrew(efe);
  const { projectId, membershipId } = member;
  const closingId = randomUUID();
  await owner.giveAdvance(member, lira(500));
  const cash = { cashReturned: lira(500), cashPaidOut: 0, remainder: 0 };
  await owner.run({ type: 'closing.close', closingId, membershipId, ...cash });

  const advanceId = await owner.giveAdvance(member, lira(5000));
  const expense = await member.addExpense({
    merchant: SHOP,
    advanceId,
    file: await readFile('samples/receipts/meal.jpg'),
  });
  await member.run({ type: 'advance.request', advanceId: randomUUID(), amount: lira(900), reason: 'Dekor' });
  const templateId = await addTemplate(selin, projectId, FORM, await readFile('samples/forms/petty-cash.xlsx'));
  await selin.grantCredits(2);
  return { owner, ids: { projectId, membershipId, closingId, advanceId, expenseId: expense.id, templateId } };
}

/** Leaves a report, a scanned draft and a refused entry on the owner's device. Answers with the entry's id. */
async function workOnDevice(selin, owner) {
  const home = `/projects/${owner.projectId}`;
  const advanceId = await owner.giveAdvance(owner, lira(2000));
  const page = await selin.open(`${home}/reports`);
  await button(page, /Rapor oluştur|Generate report/).click();
  await expect(page.getByTestId('ordered-report')).toBeVisible();

  await selin.open(`${home}/scan`);
  const choosing = page.waitForEvent('filechooser');
  await button(page, /Galeri|Choose photos/).click();
  await (await choosing).setFiles('samples/receipts/taxi.jpg');
  await expect(page.getByText('Poyraz Taksi').first()).toBeVisible({ timeout: 120_000 });

  await selin.open(`${home}/expenses/new?advanceId=${advanceId}`);
  await page.getByLabel(/^(Tutar|Amount)$/).fill('750');
  await page.getByRole('radio', { name: /Yemek|Meals/ }).click();
  // The advance is cancelled while the expense is on its way.
  await page.route('/sync', async (route) => {
    if (route.request().postDataJSON().commands.length > 0)
      await owner.run({ type: 'advance.cancel', advanceId, reason: 'Hata' });
    await route.continue();
  });
  await button(page, /^(Kaydet|Save)$/).click();
  await button(page, /İncele|See why/).click();
  await page.unrouteAll({ behavior: 'wait' });
  await button(page, /Düzelt ve gönder|Correct and resend/).click();
  await expect(page).toHaveURL(/attention\/./);
  return page.url().split('/').at(-1);
}

function textsOnPage() {
  const texts = [...document.querySelectorAll('[aria-label]')].map((element) => element.ariaLabel);
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    if (walker.currentNode.parentElement.checkVisibility()) texts.push(walker.currentNode.data);
  }
  return texts;
}

async function axeIn(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  // The viewfinder is dark in both.
  const isCamera = await button(page, 'Fotoğraf çek').isVisible();
  const ground = Buffer.from(COLORS[isCamera ? 'dark' : colorScheme].ground.slice(1), 'hex').join(', ');
  await expect(page.locator('main')).toHaveCSS('background-color', `rgb(${ground})`);
  // Otherwise axe opens a tab for each run, which only pages with frames need.
  return new AxeBuilder({ page }).setLegacyMode();
}

async function faultsOn(page, language) {
  await expect(page.getByRole('progressbar', { name: /^(Yükleniyor|Loading)$/ })).toHaveCount(0);
  const inLight = await (await axeIn(page, 'light')).analyze();
  const inDark = await (await axeIn(page, 'dark')).withRules('color-contrast').analyze();
  const texts = await page.evaluate(textsOnPage);
  return [
    ...[...inLight.violations, ...inDark.violations].flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html}`),
    ),
    ...texts.filter((text) => RAW_TEXT.test(text) || (language === 'en' && TURKISH_TEXT.test(text))),
  ];
}

for (const device of [
  { size: 'phone', language: 'tr', permissions: ['camera'] },
  { size: 'desk', language: 'en' },
]) {
  const { size, language } = device;
  test(
    `every screen is accessible and translated, light and dark: ${size}, ${language}`,
    { tag: '@a11y' },
    async ({ newPerson, newDevice }) => {
      test.slow();
      expect(new Set(Object.keys(SCREENS))).toEqual(new Set(Object.keys(ROUTES)));
      const [guest, selin, efe] = await Promise.all([
        newDevice(device),
        newPerson(device),
        newPerson({ name: MEMBER }),
      ]);
      const { owner, ids } = await keepBooks(selin, efe);
      const params = { ...ids, kind: 'give', commandId: await workOnDevice(selin, owner) };
      const signedIn = await selin.open();

      for (const [name, { path, access }] of Object.entries(ROUTES)) {
        const [shown, opener] = SCREENS[name];
        const page = ['guest', 'anyone'].includes(access) ? guest : signedIn;
        const query = name === 'resetPassword' ? '?token=mailed' : '';
        await page.goto(`/app${path.replace(/:(\w+)/g, (_, param) => params[param])}${query}`);
        await expect(page.getByRole('main').getByText(shown).first(), name).toBeVisible();
        expect.soft(await faultsOn(page, language), name).toEqual([]);
        if (!opener) continue;

        await button(page, opener).click();
        await expect(page.getByRole('dialog')).toBeVisible();
        expect.soft(await faultsOn(page, language), `the dialog of ${name}`).toEqual([]);
      }
    },
  );
}
