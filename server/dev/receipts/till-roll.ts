import { formatMoney, kurus, subtract, type Kurus } from '@set-defteri/domain/money';
import { upperCase } from '@set-defteri/domain/text';
import { dayFirst, dice, type Particulars } from './sale';

/** One printed line. A lone text is centred; a pair is set against the two margins. */
export interface Line {
  text: string | [left: string, right: string];
  bold?: boolean;
}

export const COLUMNS = 32;

const plain = (text: Line['text']): Line => ({ text });
const bold = (text: Line['text']): Line => ({ text, bold: true });
const GAP = plain('');
const RULE = plain('-'.repeat(COLUMNS));

const starred = (amount: Kurus) => `*${formatMoney(amount, 'tr')}`;

function cashLines({ amount }: Particulars): Line[] {
  const tendered = kurus(Math.ceil(amount / 5000) * 5000);
  const change = subtract(tendered, amount);
  return [plain(['NAKİT', starred(tendered)]), ...(change > 0 ? [plain(['PARA ÜSTÜ', starred(change)])] : [])];
}

function cardLines({ amount, date, time, seed }: Particulars): Line[] {
  const roll = dice(`${seed}/card`);
  return [
    plain(['KREDİ KARTI', starred(amount)]),
    GAP,
    plain([`İŞYERİ NO:${1_000_000 + roll(9_000_000)}`, `POS:${10_000 + roll(90_000)}`]),
    plain(`${dayFirst(date, '/')} - ${time}`),
    plain(`**** **** **** ${1000 + roll(9000)}`),
    bold(`TUTAR ${formatMoney(amount, 'tr')} TL`),
    plain(`ONAY KODU: ${100_000 + roll(900_000)}`),
    plain('BU BELGEYİ SAKLAYINIZ'),
  ];
}

/** What a fiscal till (ÖKC) prints for a sale. */
export function tillRoll(sale: Particulars): Line[] {
  const roll = dice(`${sale.merchant}/till`);
  return [
    bold(upperCase(sale.merchant, 'tr')),
    ...(sale.legalName ? [plain(upperCase(sale.legalName, 'tr'))] : []),
    plain(sale.street),
    plain(`${sale.district}/İSTANBUL`),
    plain(`TEL: ${sale.phone}`),
    plain(`${sale.district} V.D. ${sale.taxId}`),
    GAP,
    plain([`TARİH : ${dayFirst(sale.date, '.')}`, `SAAT: ${sale.time}`]),
    plain([`FİŞ NO: ${sale.number}`, '']),
    ...(sale.kind === 'refund' ? [GAP, bold('İADE FİŞİ')] : []),
    GAP,
    ...(sale.notes ?? []).map((note) => plain([note, ''])),
    ...sale.items.flatMap(({ name, amount, vatRate, detail }) => [
      ...(detail ? [plain([detail, ''])] : []),
      plain([upperCase(name, 'tr'), `%${vatRate} ${starred(amount).padStart(9)}`]),
    ]),
    RULE,
    bold(['TOPKDV', starred(sale.vat)]),
    bold(['TOPLAM', starred(sale.amount)]),
    RULE,
    ...(sale.payment === 'card' ? cardLines(sale) : cashLines(sale)),
    GAP,
    plain(['EKÜ NO: 0001', `Z NO: ${1000 + roll(900)}`]),
    plain(`MF AB ${10_000_000 + roll(90_000_000)}`),
  ];
}
