// Redraws samples/receipts and its labels: npx tsx server/dev/receipts/write-samples.ts
import { writeFile } from 'node:fs/promises';
import { Day } from '@set-defteri/domain/calendar';
import type { DefaultCategory } from '@set-defteri/domain/categories';
import { kurus, lira, toDecimal } from '@set-defteri/domain/money';
import { drawInvoice, drawReceipt, fictitiousTaxId, particularsOf, type Sale } from '.';

const SAMPLES: Record<string, Sale & { category: DefaultCategory }> = {
  'meal.jpg': {
    merchant: 'Kadıköy Büfe',
    category: 'meals',
    date: Day.parse('2026-05-14'),
    item: 'Yiyecek',
    amount: lira(1320),
    vatRate: 10,
    payment: 'card',
  },
  'taxi.jpg': {
    merchant: 'Poyraz Taksi',
    legalName: 'Kemal Yelkenci',
    taxId: fictitiousTaxId('Poyraz Taksi', 11),
    category: 'taxi',
    date: Day.parse('2026-05-15'),
    notes: ['PLAKA : 34 TZZ 00', 'MESAFE: 11,4 KM'],
    item: 'Taksi ücreti',
    amount: lira(465),
    vatRate: 20,
  },
  'fuel.jpg': {
    merchant: 'Karayel Petrol',
    legalName: 'Akaryakıt San. ve Tic. Ltd. Şti.',
    category: 'transport',
    date: Day.parse('2026-05-16'),
    notes: ['34 ZZZ 000'],
    items: [{ name: 'Motorin', detail: '42,50 LT X 56,20', amount: kurus(238_850), vatRate: 20 }],
    payment: 'card',
  },
  'market.jpg': {
    merchant: 'Gündoğusu Market',
    category: 'meals',
    date: Day.parse('2026-05-18'),
    items: [
      { name: 'Su 0,5 L', detail: '48 AD X 7,50', amount: lira(360), vatRate: 1 },
      { name: 'Çay 1 kg', amount: kurus(28_990), vatRate: 1 },
      { name: 'Bisküvi', amount: kurus(14_475), vatRate: 1 },
      { name: 'Gazoz', amount: lira(132), vatRate: 10 },
      { name: 'Karton bardak', amount: kurus(11_950), vatRate: 20 },
    ],
  },
  'hotel.jpg': {
    merchant: 'Meltem Konak Otel',
    category: 'accommodation',
    date: Day.parse('2026-05-20'),
    items: [
      { name: 'Konaklama', amount: lira(5500), vatRate: 10 },
      { name: 'Konaklama vergisi', amount: lira(100), vatRate: 0 },
    ],
    payment: 'card',
  },
  'invoice.pdf': {
    merchant: 'Keşişleme Kamera',
    legalName: 'Keşişleme Kamera Işık Kiralama Ltd. Şti.',
    category: 'art_equipment',
    date: Day.parse('2026-05-21'),
    items: [
      { name: 'Kamera ve lens seti kiralama, 2 gün', amount: lira(21_600), vatRate: 20 },
      { name: 'LED ışık ekipmanı kiralama, 2 gün', amount: lira(7800), vatRate: 20 },
    ],
  },
};

const folder = new URL('../../../samples/receipts/', import.meta.url);
let labels = '';
for (const [file, sale] of Object.entries(SAMPLES)) {
  await writeFile(new URL(file, folder), await (file.endsWith('.pdf') ? drawInvoice : drawReceipt)(sale));
  const { amount, vat, date, merchant, taxId } = particularsOf(sale);
  const money = { amount: toDecimal(amount), vatAmount: toDecimal(vat) };
  labels += `${JSON.stringify({ file, ...money, date, merchantKeys: [merchant], taxId, categories: [sale.category] })}\n`;
}
await writeFile(new URL('labels.jsonl', folder), labels);
