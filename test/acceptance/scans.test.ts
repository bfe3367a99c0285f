import { randomInt } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { lira } from '@set-defteri/domain/money';
import { downloadReceipt } from '@set-defteri/domain/receipts';
import sharp from 'sharp';
import { drawReceipt } from '../../server/dev/receipts';
import { button, expect, field, test, title } from './harness';

/** The real reader is shared by all the tests that run at once. */
const onceRead = expect.configure({ timeout: 120_000 });

const sample = (name) => readFile(`samples/receipts/${name}`);
const jpeg = (buffer) => ({ name: 'fis.jpg', mimeType: 'image/jpeg', buffer });
const drafts = (page) => page.getByTestId('draft');
const expensesOf = async (member) => [...(await member.run()).expenses.values()];

async function pick(page, label, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, label).click()]);
  await chooser.setFiles(files);
}

async function openScan(person, { projectId }) {
  const page = await person.open(`/projects/${projectId}`);
  await button(page, 'Fiş tara').click();
  await expect(title(page)).toHaveText('Fiş tara');
  return page;
}

test(
  'Retry turns the failed one of three ready, and the others are kept',
  { tag: '@check-04' },
  async ({ newPerson, failReading }) => {
    const selin = await newPerson({ permissions: ['camera'] });
    const owner = await selin.createProject();
    const sale = { merchant: 'Liman Lokantası', date: '2026-05-12', amount: lira(880), vatRate: 10 };
    const failing = await drawReceipt({ ...sale, number: String(randomInt(1000, 10_000)) });
    await failReading(failing);

    const page = await openScan(selin, owner);
    await page.getByRole('radio', { name: 'Toplu' }).click();
    await pick(page, 'Galeri', [await sample('meal.jpg'), await sample('taxi.jpg'), failing].map(jpeg));
    await button(page, 'İncele, 3').click();

    await onceRead(drafts(page).filter({ hasText: 'Okunamadı' })).toHaveCount(1);
    await expect(drafts(page)).toHaveCount(3);
    await button(page, 'Yeniden dene').click();
    await onceRead(drafts(page).filter({ hasText: 'Hazır' })).toHaveCount(3);

    await button(page, 'Hazır 3 fişi onayla').dblclick();
    await expect
      .poll(async () => (await expensesOf(owner)).map(({ amount }) => amount).sort((a, b) => a - b))
      .toEqual([lira(465), lira(880), lira(1320)]);
  },
);

test('review opens with the five fields filled in', { tag: '@check-05' }, async ({ newPerson }) => {
  const selin = await newPerson({ permissions: [] });
  const page = await openScan(selin, await selin.createProject());
  await expect(page.getByText('Kamera izni verilmedi')).toBeVisible();
  await pick(page, 'Galeriden seç', jpeg(await sample('meal.jpg')));

  await onceRead(field(page, 'Tutar')).toHaveValue('1.320,00');
  await expect(field(page, 'KDV tutarı')).toHaveValue('120,00');
  await expect(page.getByLabel('İş yeri')).toHaveValue('Kadıköy Büfe');
  await expect(page.getByRole('radio', { name: 'Yemek' })).toBeChecked();
  await expect(field(page, 'Tarih')).toHaveValue('14.05.2026');
  await expect(field(page, 'Fişin görüntüsü')).toBeVisible();
  await expect(page.getByText('Kadıköy Büfe · 14 May 2026 · KDV ₺120,00')).toBeInViewport();
});

test('a renamed HEIC, a sideways photo and a screenshot read as the plain JPEG does, and so are its duplicates', async ({
  newPerson,
}) => {
  const selin = await newPerson({ size: 'desk' });
  const page = await openScan(selin, await selin.createProject());
  const plain = await sample('meal.jpg');
  const sideways = await sharp(plain).rotate(90).resize(4032).jpeg().toBuffer();
  const screenshot = await sharp(plain).resize(1170, 2532, { fit: 'contain' }).png().toBuffer();
  await pick(page, 'Fotoğraf seç', [
    jpeg(plain),
    jpeg(await readFile('server/src/adapters/reader/fixtures/meal.heic')),
    jpeg(sideways),
    { name: 'ekran.png', mimeType: 'image/png', buffer: screenshot },
  ]);

  const reading = /Kadıköy Büfe.*14 May.* 2026 · Yemek.*Mükerrer.*1\.320,00.*KDV.*120,00/;
  await onceRead(drafts(page)).toHaveText([reading, reading, reading, reading]);
  await onceRead(drafts(page).nth(1).locator('img')).not.toHaveJSProperty('naturalWidth', 0);

  await button(page, 'Fişi sil').last().click();
  await expect(drafts(page)).toHaveCount(3);
  await button(page, 'Geri al').click();
  await expect(drafts(page)).toHaveCount(4);
});

test('where a photo was taken never reaches the server', async ({ newPerson }) => {
  const selin = await newPerson({ size: 'desk' });
  const owner = await selin.createProject();
  const page = await openScan(selin, owner);
  const seconds = Buffer.from(new Uint32Array([123_456, 10_000]).buffer);
  const photo = await sharp(await sample('taxi.jpg'))
    .withExif({ IFD3: { GPSLatitude: '41/1 2/1 123456/10000' } })
    .toBuffer();
  await pick(page, 'Fotoğraf seç', jpeg(photo));
  await onceRead(field(page, 'Tutar')).toHaveValue('465,00');
  await button(page, 'Onayla').click();

  await expect.poll(() => expensesOf(owner)).toMatchObject([{ receiptState: 'stored' }]);
  const [{ id: expenseId, receipt }] = await expensesOf(owner);
  const params = { projectId: owner.projectId, expenseId, hash: receipt.hash };
  const stored = await selin.call(downloadReceipt, { params, query: {} });
  expect([photo.includes(seconds), stored.includes(seconds)]).toEqual([true, false]);
});

test('a PDF invoice dropped on the desk is read and shown, and a member is told that the crew has it', async ({
  newPerson,
}) => {
  const [selin, efe] = await Promise.all([newPerson(), newPerson({ name: 'Efe Demir', size: 'desk' })]);
  const owner = await selin.createProject();
  const file = await sample('invoice.pdf');
  await owner.addExpense({ file });
  const page = await openScan(efe, await owner.addToCrew(efe));

  const dataTransfer = await page.evaluateHandle(
    (bytes) => {
      const dragged = new DataTransfer();
      dragged.items.add(new File([new Uint8Array(bytes)], 'fatura.pdf', { type: 'application/pdf' }));
      return dragged;
    },
    [...file],
  );
  await page.getByRole('main').dispatchEvent('drop', { dataTransfer });

  await onceRead(field(page, 'Tutar')).toHaveValue('29.400,00');
  await onceRead(field(page, 'Fişin görüntüsü')).toBeVisible();
  await expect(page.getByText('Ekipten biri bu belgeyi daha önce girmiş.')).toBeVisible();
  await button(page, 'Onayla').click();
  await expect.poll(() => expensesOf(owner)).toHaveLength(2);
});

test('a receipt photographed offline waits through a restart, and is then read', async ({ newPerson }) => {
  const selin = await newPerson({ permissions: ['camera'] });
  const owner = await selin.createProject();
  const page = await openScan(selin, owner);
  const device = page.context();
  await page.waitForLoadState('networkidle');
  await device.setOffline(true);
  await pick(page, 'Galeri', jpeg(await sample('taxi.jpg')));
  await expect(page.getByText('Bağlantı gelince okunacak')).toBeVisible();
  await page.close();

  await device.setOffline(false);
  const reopened = await device.newPage();
  await reopened.goto(`/app/projects/${owner.projectId}`);
  await button(reopened, 'Taradığınız 1 fiş onayınızı bekliyor').click();
  await onceRead(drafts(reopened)).toContainText('465,00');
});
