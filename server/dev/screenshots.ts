// Retakes the README's pictures from a demo production of its own.
import { mkdir } from 'node:fs/promises';
import { chromium, type BrowserContextOptions, type Page } from '@playwright/test';
import sharp, { type Sharp } from 'sharp';
import { installedChromium } from '../../test/acceptance/harness/chromium';
import { LOCALES, SIZES } from '../../test/acceptance/harness/devices';
import { apiAt } from './client';
import { CAST, createClock, PASSWORD, PROJECT_ID, seedDemo } from './demo';
import { startScratchServer } from './scratch-server';

const FOLDER = 'docs/pictures';
const DEVICE = { locale: LOCALES.tr, timezoneId: 'Europe/Istanbul', deviceScaleFactor: 1.5 };

const executablePath = installedChromium();
const clock = createClock();
const server = await startScratchServer({ now: clock.now });
const browser = await chromium.launch({ executablePath });
const project = `${server.url}/app/projects/${PROJECT_ID}`;

async function signIn({ email }: { email: string }, device: BrowserContextOptions): Promise<Page> {
  const page = await browser.newPage({ ...DEVICE, ...device, reducedMotion: 'reduce', serviceWorkers: 'block' });
  page.setDefaultTimeout(120_000);
  await page.goto(project);
  await page.locator('[autocomplete=username]').fill(email);
  await page.locator('[autocomplete=current-password]').fill(PASSWORD);
  await page.keyboard.press('Enter');
  await page.getByText('Eşitlendi').waitFor();
  return page;
}

async function shotWith(text: string, page: Page): Promise<Buffer> {
  await page.getByText(text).first().waitFor();
  await page.mouse.move(0, 0);
  // Receipts and charts are drawn a moment after the text.
  await page.waitForTimeout(3000);
  return page.screenshot();
}

async function phones(): Promise<Sharp> {
  const crew = await signIn(CAST.can, { ...SIZES.phone, colorScheme: 'dark' });
  await crew.getByLabel('Gerek yok').click();
  const home = await shotWith('Balat Esnaf Lokantası', crew);
  await crew.goto(`${project}/scan`);
  const [chooser] = await Promise.all([crew.waitForEvent('filechooser'), crew.getByLabel('Galeriden seç').click()]);
  await chooser.setFiles('samples/receipts/meal.jpg');
  const scanned = await shotWith('Kadıköy Büfe', crew);

  const owner = await signIn(CAST.selin, { ...SIZES.phone, colorScheme: 'dark' });
  await owner.goto(`${project}/advances`);
  const advances = await shotWith(CAST.efe.name, owner);
  await owner.goto(`${project}/analytics`);
  const analytics = await shotWith('KDV', owner);
  return sharp([home, scanned, advances, analytics], { join: { across: 4, shim: 36, background: '#0000' } });
}

async function desk(): Promise<Sharp> {
  const page = await signIn(CAST.selin, SIZES.desk);
  await page.goto(`${project}/review`);
  await page.getByText('1.840,00').first().click();
  return sharp(await shotWith('Mükerrer', page));
}

try {
  await seedDemo(server.db, apiAt(server.url), clock);
  await mkdir(FOLDER, { recursive: true });
  for (const [name, take] of Object.entries({ phone: phones, desk })) {
    const { size } = await (await take()).png({ palette: true, dither: 0 }).toFile(`${FOLDER}/${name}.png`);
    console.log(`${FOLDER}/${name}.png  ${Math.round(size / 1000)} kB`);
  }
} finally {
  await browser.close();
  await server.clearUp();
}
