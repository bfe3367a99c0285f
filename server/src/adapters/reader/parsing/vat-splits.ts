import { add, kurus, negate, subtract, sumOf, type Kurus } from '@set-defteri/domain/money';
import { vatLine, vatWithin, type VatLine } from '@set-defteri/domain/tax';
import { isTotal, VAT_RATES, type Entry } from './entries';

export interface Item {
  amount: Kurus;
  rate: number | null;
}

export const amountOf = (lines: readonly { amount: Kurus }[]): Kurus => sumOf(lines, ({ amount }) => amount);
export const vatOf = (lines: readonly VatLine[]): Kurus => sumOf(lines, ({ vat }) => vat);

/** What was bought, above the totals. A discount is a negative item, at the rate of the item before it. */
export function itemsOf(entries: Entry[]): Item[] {
  const items: Item[] = [];
  for (const entry of entries) {
    const figure = entry.figures.at(-1);
    if (!figure) continue;
    if (isTotal(entry) || entry.role === 'vat') break;
    const isReduction = items.length > 0 && (entry.role === 'discount' || (entry.role === 'item' && figure.negative));
    if (isReduction) items.push({ amount: negate(figure.amount), rate: entry.rate ?? items.at(-1)?.rate ?? null });
    else if (entry.role === 'item') items.push({ amount: figure.amount, rate: entry.rate });
  }
  return items;
}

/** A table's columns come in any order, and give the amount with VAT or without. Arithmetic tells which is which. */
function tableLine({ rate: printed, figures }: Entry): VatLine | undefined {
  const amounts = figures.flatMap(({ amount, alternatives }) => [amount, ...alternatives]);
  const rates = printed === null ? VAT_RATES.filter(Boolean) : [printed, ...VAT_RATES.filter(Boolean)];
  const pairs = amounts.flatMap((vat) => amounts.filter((other) => other > vat).map((other) => ({ vat, other })));
  return rates
    .flatMap((rate) => [
      ...pairs.map(({ vat, other }) => ({ rate, vat, amount: other })).toSorted((a, b) => b.amount - a.amount),
      ...pairs.map(({ vat, other }) => ({ rate, vat, amount: add(other, vat) })),
    ])
    .find(({ rate, amount, vat }) => Math.abs(vatWithin(amount, rate) - vat) <= 1);
}

const oncePerRate = (lines: VatLine[]) =>
  lines.filter((line, at) => lines.findIndex(({ rate }) => rate === line.rate) === at);

/** The table by rate that supermarkets print under the totals. */
export const vatTableOf = (entries: Entry[]): VatLine[] =>
  oncePerRate(entries.filter(({ role }) => role === 'vat_table').flatMap((entry) => tableLine(entry) ?? []));

/** An invoice's `Hesaplanan KDV (%20)` rows. Each amount is worked back from the VAT, so it may be some kuruş out. */
export const vatRowsOf = (entries: Entry[]): VatLine[] =>
  oncePerRate(
    entries.flatMap(({ role, rate, figures }) => {
      const vat = figures.at(-1)?.amount;
      return role === 'vat' && rate && vat
        ? [{ rate, vat, amount: kurus(Math.round((vat * (100 + rate)) / rate)) }]
        : [];
    }),
  );

/** Makes printed lines add up to a total, if one of them can take the difference and keep its VAT. */
export function stretchedTo(total: Kurus, lines: VatLine[]): VatLine[] | null {
  const rest = subtract(total, amountOf(lines));
  const taker = lines.find(
    ({ rate, amount, vat }) => Math.abs(vatWithin(kurus(Math.max(0, amount + rest)), rate) - vat) <= 2,
  );
  return taker ? lines.map((line) => (line === taker ? { ...line, amount: add(line.amount, rest) } : line)) : null;
}

const ratesOf = (items: Item[]) => [...new Set(items.flatMap(({ rate }) => rate ?? []))].toSorted((a, b) => a - b);

/** Gives two splits, since some tills round VAT once for a rate and some for every item. */
function splitsOf(items: Item[]): VatLine[][] {
  const groups = ratesOf(items).map((rate) => ({ rate, members: items.filter((item) => item.rate === rate) }));
  if (groups.some(({ members }) => amountOf(members) <= 0)) return [];

  const signedVat = (amount: Kurus, rate: number) =>
    kurus(Math.sign(amount) * vatWithin(kurus(Math.abs(amount)), rate));
  return [
    groups.map(({ rate, members }) => vatLine(amountOf(members), rate)),
    groups.map(({ rate, members }) => ({
      rate,
      amount: amountOf(members),
      vat: sumOf(members, ({ amount }) => signedVat(amount, rate)),
    })),
  ];
}

/** Splits a total by its items' rates. What was missed or misread is tried at each rate, the commonest first. */
export function splitsByItems(total: Kurus, items: Item[]): VatLine[][] {
  const count = (rate: number) => items.filter((item) => item.rate === rate).length;
  const all = [...items, { amount: subtract(total, amountOf(items)), rate: null }];
  return ratesOf(items)
    .toSorted((a, b) => count(b) - count(a))
    .flatMap((guess) => splitsOf(all.map(({ amount, rate }) => ({ amount, rate: rate ?? guess }))));
}
