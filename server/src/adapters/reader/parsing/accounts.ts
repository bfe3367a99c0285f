import { subtract, type Kurus } from '@set-defteri/domain/money';
import { vatLine, vatWithin, type VatLine } from '@set-defteri/domain/tax';
import { distance } from 'fastest-levenshtein';
import { VAT_RATES, type Entry } from './entries';
import { amountOf, itemsOf, splitsByItems, stretchedTo, vatOf, vatRowsOf, vatTableOf } from './vat-splits';
import { amountWitnesses, backingsOf, figuresOf, vatWitnesses, type Backing } from './witnesses';

/** How an amount and a VAT fit: to the kuruş, but for rounding, not at all, or because the VAT was worked out. */
export type Fit = 'exact' | 'rounding' | 'none' | 'derived';

/** One way to read a document's totals. */
export interface Account {
  amount: Backing;
  vat: Backing | null;
  fit: Fit;
  lines: VatLine[];
  score: number;
}

const FIT_WEIGHTS: Record<Fit, number> = { exact: 4, rounding: 2, none: 0, derived: 0 };

function workingsOf(entries: Entry[]) {
  return {
    items: itemsOf(entries),
    printed: [vatTableOf(entries), vatRowsOf(entries)],
    nets: figuresOf(entries, 'net', 'subtotal', 'total').map(({ amount }) => amount),
    showsVat: entries.some(
      ({ role, rate, figures }) => role === 'vat' || role === 'other_tax' || rate || figures.at(-1)?.mark === 'star',
    ),
    // Accommodation tax and the tax on phone bills carry no VAT.
    untaxed: amountOf(figuresOf(entries, 'other_tax')),
  };
}
type Workings = ReturnType<typeof workingsOf>;

/** The splits of an amount that the document's own rates lead to. */
function statedSplits(amount: Kurus, { items, printed, untaxed }: Workings): VatLine[][] {
  const splitsOf = (taxed: Kurus) => [
    ...splitsByItems(taxed, items),
    ...printed
      .map((lines) => stretchedTo(taxed, lines)?.map((line) => vatLine(line.amount, line.rate)))
      .filter((lines) => lines !== undefined),
  ];
  const beforeOtherTax = untaxed > 0 && untaxed < amount ? splitsOf(subtract(amount, untaxed)) : [];
  return [
    ...splitsOf(amount),
    ...beforeOtherTax
      .filter((lines) => lines.every(({ rate }) => rate > 0))
      .map((lines) => [vatLine(untaxed, 0), ...lines]),
  ];
}

function accountsFor(amount: Backing, vats: Backing[], looks: Workings[]): Account[] {
  const stated = looks.flatMap((look) => statedSplits(amount.amount, look));
  const splits = [...stated, ...VAT_RATES.map((rate) => [vatLine(amount.amount, rate)])];
  const most = vatWithin(amount.amount, Math.max(...VAT_RATES)) + 5;

  const read = vats
    .filter((vat) => vat.amount <= most)
    .flatMap((vat): Account[] => {
      const within = (slack: number) => splits.find((lines) => Math.abs(vatOf(lines) - vat.amount) <= slack);
      const addsUp = looks.some(
        ({ nets, untaxed }) =>
          vat.amount > 0 && nets.some((net) => [0, untaxed].includes(amount.amount - net - vat.amount)),
      );
      const lines = within(0) ?? within(2) ?? [];
      const fit = addsUp || within(0) ? 'exact' : lines.length > 0 ? 'rounding' : 'none';
      const isLabelled = vat.witnesses.some(
        ({ source, clarity }) => clarity > 0 && (source === 'vat' || source === 'byRate'),
      );
      if (!isLabelled && (fit !== 'exact' || vat.amount === 0)) return [];
      // No VAT fits every amount, so it speaks for none.
      const score = amount.weight + vat.weight + (vat.amount === 0 ? 1 : FIT_WEIGHTS[fit]);
      return [{ amount, vat, fit, lines, score }];
    });

  const derived = stated.map((lines): Account => {
    const vat = { amount: vatOf(lines), witnesses: [], weight: 0 };
    // Where the items add up and their VAT is one digit from the printed one, that digit was misread.
    const isWhole = amount.witnesses.some(({ source }) => source === 'items' || source === 'byRate');
    const misread = vats.find((other) => distance(String(other.amount), String(vat.amount)) === 1);
    const credit = isWhole && misread ? Math.min(misread.weight + 0.2, lines.length === 1 ? 4 : 2.9) : 0.4;
    return { amount, vat, fit: 'derived', lines, score: amount.weight + credit };
  });
  return [...read, ...derived, { amount, vat: null, fit: 'none', lines: [], score: amount.weight }];
}

/** Every pairing of an amount with a VAT that the looks allow, the best supported first. */
export function accountsOf(looks: Entry[][]): Account[] {
  const workings = looks.map(workingsOf);
  // On a ticket or a bill, one price may be a sixth of another by chance.
  const vats = workings.some(({ showsVat }) => showsVat) ? backingsOf(looks.flatMap(vatWitnesses)) : [];
  return backingsOf(looks.flatMap(amountWitnesses))
    .filter(({ amount }) => amount > 0)
    .flatMap((amount) => accountsFor(amount, vats, workings))
    .toSorted((a, b) => b.score - a.score);
}
