import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { RECEIPT_LIMITS, SURE } from '@set-defteri/domain/scans';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { createLocalReader } from '.';
import { drawInvoice, drawReceipt, fictitiousTaxId } from '../../../dev/receipts';
import { photograph } from '../../../dev/receipts/photograph';
import { receiptPicture } from '../../core/pictures';

const reader = createLocalReader();
afterAll(() => reader.close());

async function readSurely(file) {
  const { reading } = await reader.readReceipt(await file);
  expect(Object.entries(reading.confidence).filter(([, confidence]) => confidence < SURE)).toEqual([]);
  return reading;
}

function pdfOf(draw) {
  const pdf = new PDFDocument();
  draw(pdf);
  pdf.end();
  return buffer(pdf);
}

const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: '#987' } })
    .png()
    .toBuffer();

const meal = await readFile(new URL('../../../../samples/receipts/meal.jpg', import.meta.url));
const heic = await readFile(new URL('fixtures/meal.heic', import.meta.url));

describe('a till receipt reads the same', () => {
  test.each([
    ['as a JPEG', () => meal],
    ["as an iPhone's HEIC", () => heic],
    ['sideways, as a WebP', () => sharp(meal).rotate(90).webp().toBuffer()],
    ['upside down and skewed', () => sharp(meal).rotate(192).toBuffer()],
    ['in a screenshot', () => sharp(meal).extend({ top: 400, bottom: 400, background: 'black' }).png().toBuffer()],
    ['scanned into a PDF', () => pdfOf((pdf) => pdf.image(meal, { height: 640 }))],
  ])('%s', async (_, file) => {
    expect(await readSurely(file())).toMatchObject({
      amount: 132_000,
      vatRate: 10,
      vatAmount: 12_000,
      merchant: 'Kadıköy Büfe',
      category: 'meals',
      date: '2026-05-14',
      documentType: 'receipt',
      sellerTaxId: fictitiousTaxId('Kadıköy Büfe'),
      payment: 'card',
    });
  });
});

const sale = {
  merchant: 'Çardaklı Hırdavat',
  date: '2026-04-03',
  items: [
    { name: 'Eldiven', amount: 11_000, vatRate: 10 },
    { name: 'Tutkal', amount: 36_000, vatRate: 20 },
    { name: 'Vida', amount: 6_000, vatRate: 20 },
  ],
};
const readingOfSale = {
  merchant: sale.merchant,
  date: sale.date,
  amount: 53_000,
  vatRate: null,
  vatAmount: 8_000,
  vatLines: [
    { rate: 10, amount: 11_000, vat: 1_000 },
    { rate: 20, amount: 42_000, vat: 7_000 },
  ],
  category: 'art_equipment',
  sellerTaxId: fictitiousTaxId(sale.merchant),
};

test('a refund at two rates gives its VAT by rate', async () => {
  expect(await readSurely(drawReceipt({ ...sale, kind: 'refund' }))).toMatchObject({
    ...readingOfSale,
    kind: 'refund',
  });
});

test('a photo that cuts the totals off gives no amount', async () => {
  const whole = sharp(await drawReceipt(sale));
  const { width, height } = await whole.metadata();
  const top = await whole.extract({ left: 0, top: 0, width, height: Math.round(height * 0.55) }).toBuffer();
  expect((await reader.readReceipt(top)).reading).toMatchObject({
    amount: null,
    merchant: sale.merchant,
    date: sale.date,
  });
});

describe('an e-Arşiv invoice', () => {
  const invoice = { ...sale, number: 'EAR2026000000007', ettn: '0a51afa2-7992-4b9c-8f71-aa1a0f95b8d3' };
  const expected = { ...readingOfSale, documentType: 'invoice', documentNumber: invoice.number, ettn: invoice.ettn };

  test("is read from a PDF's own text", async () => {
    expect(await readSurely(drawInvoice({ ...invoice, qr: false }))).toMatchObject(expected);
  });

  test('is read from its QR code when the totals are out of the picture', async () => {
    const page = await receiptPicture(await drawInvoice(invoice), { longSide: 2000 });
    expect(
      await readSurely(sharp(page).extract({ left: 0, top: 0, width: 1400, height: 420 }).toBuffer()),
    ).toMatchObject(expected);
  });

  test('is read from a picture that has no code, in its own currency', async () => {
    const page = receiptPicture(await drawInvoice({ ...invoice, qr: false, currency: 'EUR' }), { longSide: 1600 });
    expect(await readSurely(page)).toMatchObject({ ...readingOfSale, currency: 'EUR' });
  });
});

describe('a file that cannot be read is told why', () => {
  const callSheet = ['ÇEKİM PROGRAMI', 'Sahne 14, iç, gece', 'Oyuncular saat yedide sette', 'Hava parçalı bulutlu'];

  test.each([
    ['a bare table', 'not_a_receipt', () => blank(600, 800)],
    ['a single pixel', 'not_a_receipt', () => blank(1, 1)],
    ['a sliver', 'not_a_receipt', () => blank(30_000, 2)],
    [
      'a call sheet',
      'not_a_receipt',
      () =>
        photograph(
          callSheet.map((text) => ({ text })),
          'call sheet',
        ),
    ],
    ['an empty file', 'file_damaged', () => Buffer.alloc(0)],
    ['half a JPEG', 'file_damaged', () => meal.subarray(0, meal.length / 2)],
    ['the start of a HEIC', 'file_damaged', () => heic.subarray(0, 100)],
    ['a broken PDF', 'file_damaged', () => Buffer.from('%PDF-1.7 and no more')],
    ['a text file', 'file_type_unsupported', () => Buffer.from('TOPLAM *10,00')],
    ['a byte past the limit', 'file_too_large', () => Buffer.concat([meal], RECEIPT_LIMITS.bytes + 1)],
    ['a row of pixels past the limit', 'too_many_pixels', () => blank(8000, 8001)],
    [
      'a page past the limit',
      'too_many_pages',
      () => pdfOf((pdf) => Array.from({ length: RECEIPT_LIMITS.pdfPages }, () => pdf.addPage())),
    ],
  ])('%s: %s', async (_, problem, file) => {
    expect(await reader.readReceipt(await file())).toEqual({ ok: false, problem });
  });
});

test('missing models are a failure of the engine, not of the file', async () => {
  const broken = createLocalReader({ modelFolder: 'no-such-folder' });
  await expect(broken.readReceipt(meal)).rejects.toThrow('no-such-folder');
  await broken.close();
});
