import { createHash } from 'node:crypto';
import type { Day } from '@set-defteri/domain/calendar';
import { sumOf, type Kurus } from '@set-defteri/domain/money';
import { isValidTaxId, vatLine, type DocumentKind } from '@set-defteri/domain/tax';

export interface Item {
  name: string;
  /** With VAT. */
  amount: Kurus;
  vatRate: number;
  /** A line above the item, such as `32,50 LT X 46,20`. */
  detail?: string;
}

/** Whatever is left out is made up, the same way each time. */
export type Sale = {
  merchant: string;
  /** A second header line: the company's legal name, or a sole trader's own. */
  legalName?: string;
  date: Day;
  taxId?: string;
  number?: string;
  payment?: 'cash' | 'card';
  kind?: DocumentKind;
  /** Printed above the items, such as a vehicle's plate. */
  notes?: string[];
} & ({ items: Item[] } | { amount: Kurus; vatRate: number; item?: string });

/** Gives whole numbers below a bound, in an order that the seed fixes. */
export function dice(seed: string): (below: number) => number {
  let throws = 0;
  return (below) => createHash('sha256').update(`${seed}/${throws++}`).digest().readUInt32BE() % below;
}

/** An id that passes its check: a company's 10 digits, or a sole trader's 11. */
export function fictitiousTaxId(merchant: string, length: 10 | 11 = 10): string {
  const stem = String(100_000_000 + dice(merchant)(900_000_000));
  for (let check = 0; ; check++) {
    const id = stem + String(check).padStart(length - stem.length, '0');
    if (isValidTaxId(id)) return id;
  }
}

const PLACES = [
  { street: 'CAFERAĞA MAH. SAKIZ SOK.', district: 'KADIKÖY' },
  { street: 'CİHANGİR MAH. GÜNEŞLİ SOK.', district: 'BEYOĞLU' },
  { street: 'YALIKÖY MAH. ÇAYIR CAD.', district: 'BEYKOZ' },
  { street: 'BALAT MAH. VODİNA CAD.', district: 'FATİH' },
  { street: 'MASLAK MAH. SANAYİ CAD.', district: 'SARIYER' },
] as const;

/** Everything that the sale's document prints. */
export function particularsOf(sale: Sale) {
  const items: Item[] =
    'items' in sale ? sale.items : [{ name: sale.item ?? 'MUHTELİF', amount: sale.amount, vatRate: sale.vatRate }];
  const amountAt = (rate: number) =>
    sumOf(
      items.filter((item) => item.vatRate === rate),
      (item) => item.amount,
    );
  const rates = [...new Set(items.map((item) => item.vatRate))].toSorted((a, b) => a - b);
  const vatLines = rates.map((rate) => vatLine(amountAt(rate), rate));
  const amount = sumOf(vatLines, (line) => line.amount);

  const shop = dice(sale.merchant);
  const { street, district } = PLACES[shop(PLACES.length)] ?? PLACES[0];
  const seed = `${sale.merchant}/${sale.date}/${amount}`;
  const roll = dice(seed);
  return {
    ...sale,
    seed,
    items,
    vatLines,
    amount,
    vat: sumOf(vatLines, (line) => line.vat),
    street: `${street} NO:${1 + shop(90)}`,
    district,
    phone: `0212 000 ${10 + shop(90)} ${10 + shop(90)}`,
    taxId: sale.taxId ?? fictitiousTaxId(sale.merchant),
    number: sale.number ?? String(1 + roll(240)).padStart(4, '0'),
    time: `${10 + roll(12)}:${10 + roll(50)}`,
  };
}

export type Particulars = ReturnType<typeof particularsOf>;

export const dayFirst = (day: Day, separator: string): string => day.split('-').toReversed().join(separator);
