import { expect } from '@playwright/test';
import { button, field } from './locators';

export const syncBadge = (page) => page.getByTestId('sync-badge');

/** Airplane mode. The app's own files stay within reach, as they are on a phone that has it installed. */
export async function goOffline(page) {
  await page.context().route('/app/**', async (route) => {
    // The answer of `route.fetch` would be disposed of if the page closed meanwhile, and fail the test.
    const reply = await fetch(route.request().url(), { headers: { 'accept-encoding': 'identity' } });
    const body = Buffer.from(await reply.arrayBuffer());
    await route.fulfill({ status: reply.status, headers: Object.fromEntries(reply.headers), body });
  });
  await page.context().setOffline(true);
}

/** From Project Home or the list, opens the form and enters a meal. */
export async function fillExpense(page, amount) {
  await button(page, 'Harcama ekle').first().click();
  await field(page, 'Tutar').fill(amount);
  await page.getByRole('radio', { name: 'Yemek' }).click();
}

export async function saveExpense(page) {
  await button(page, 'Kaydet').click();
  await expect(button(page, 'Kaydet')).toBeHidden();
}
