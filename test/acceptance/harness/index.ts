import { hash, randomUUID } from 'node:crypto';
import { test as base, expect } from '@playwright/test';
import { apiAt, createProject, signUp } from '../../../server/dev/client';
import { createConsoleWatch } from './console-watch';
import { LOCALES, SIZES } from './devices';

export * from './locators';
export { expect };

/** Fills in and sends the Sign in screen, in either language. */
export async function signIn(page, { email, password }) {
  await page.locator('[autocomplete=username]:visible').fill(email);
  await page.locator('[autocomplete=current-password]:visible').fill(password);
  await page.keyboard.press('Enter');
}

/** Playwright's own `page` is a Turkish phone on which nobody has signed in. */
export const test = base.extend({
  /** Any console error or warning fails the test, unless `browserConsole.allow(/status of 401/)` expects it. */
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern.
  browserConsole: async ({}, provide) => {
    const watch = createConsoleWatch();
    await provide(watch);
    expect(watch.unexpected(), 'Unexpected console errors and warnings').toEqual([]);
  },

  context: async ({ context, browserConsole }, provide) => {
    browserConsole.watch(context);
    await provide(context);
  },

  /** Calls as nobody, and the outbox: `api.readMail(address, /http\S+/)`. */
  api: ({ baseURL }, provide) => provide(apiAt(baseURL)),

  /** A blank page in a browser context of its own. It also takes any of Playwright's context options. */
  newDevice: async ({ browser, browserConsole }, provide) => {
    const contexts = [];
    await provide(async ({ size = 'phone', language = 'tr', ...options } = {}) => {
      const context = await browser.newContext({ ...SIZES[size], locale: LOCALES[language], ...options });
      contexts.push(context);
      browserConsole.watch(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  /** A new account that acts through the API (see server/dev/client), and has a device from its first `open`. */
  newPerson: ({ api, newDevice }, provide) =>
    provide(async ({ name = 'Selin Karaca', email = newAddress(), language = 'tr', ...device } = {}) => {
      const person = await signUp(api, { name, email, language, password: 'motor-kayit-7' });
      let page;
      return {
        ...person,
        createProject: (settings) => createProject(person, settings),

        /** Answers with the person's page, signed in and at a path below /app. */
        async open(path = '/projects') {
          const isSignedIn = page !== undefined;
          page ??= await newDevice({ language, ...device });
          await page.goto(`/app${path}`);
          if (!isSignedIn) {
            await signIn(page, person);
            await expect(page).not.toHaveURL(/\/sign-in/);
          }
          return page;
        },
      };
    }),

  /** The next readings of these bytes fail. Tests share the server, so draw a receipt that no other test uses. */
  failReading: ({ request }, provide) =>
    provide(async (file, { times = 1 } = {}) => {
      await request.put(`/test/reader-failures/${hash('sha256', file)}/${times}`, { failOnStatusCode: true });
    }),
});

export const newAddress = () => `${randomUUID().slice(-12)}@example.com`;
