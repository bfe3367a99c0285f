import { subtract, ZERO, type Kurus } from '@set-defteri/domain/money';
import { isTotal, type Entry, type Role } from './entries';
import type { Row } from './transcript';
import { amountOf, itemsOf, vatOf, vatRowsOf, vatTableOf } from './vat-splits';

/** The parts of a document that can speak for a sum, and how much the word of each is worth. */
const WEIGHTS = {
  payable: 3.5,
  total: 3,
  vat: 3,
  byRate: 2.5,
  payment: 2,
  charge: 2,
  items: 2,
  subtotal: 1,
  /** Beside the label, as where a fold has put a row's two ends out of line. */
  nearby: 1,
  /** With a currency beside it, under words that are not known. */
  priced: 0.6,
  elsewhere: 0.5,
};
export type Source = keyof typeof WEIGHTS;

export interface Witness {
  source: Source;
  amount: Kurus;
  /** 0 for a second meaning of the marks. */
  clarity: number;
  /** Null for a sum that was worked out. */
  row: Row | null;
}

function readOff(source: Source, { figures, row }: Entry): Witness[] {
  const figure = figures.at(-1);
  if (!figure) return [];
  return [
    { source, amount: figure.amount, clarity: figure.clarity, row },
    ...figure.alternatives.map((amount) => ({ source, amount, clarity: 0, row })),
    ...figures.slice(0, -1).map(({ amount }): Witness => ({ source: 'elsewhere', amount, clarity: 0, row })),
  ];
}

const workedOut = (source: Source, amount: Kurus): Witness[] =>
  amount > 0 ? [{ source, amount, clarity: 1, row: null }] : [];

export const figuresOf = (entries: Entry[], ...roles: Role[]) =>
  entries.filter(({ role }) => roles.includes(role)).flatMap(({ figures }) => figures.at(-1) ?? []);

function amountSource(entry: Entry, index: number, entries: Entry[]): Source | null {
  const isSlipTotal =
    entry.figures.at(-1)?.mark === 'currency' &&
    entries.slice(0, index).some((e) => isTotal(e) && e.figures.at(-1)?.mark === 'star');
  const gaveChange = amountOf(figuresOf(entries, 'change')) > 0;
  switch (entry.role) {
    case 'total':
      return isSlipTotal ? 'charge' : 'total';
    case 'payable':
    case 'subtotal':
      return entry.role;
    case 'charge':
      return entry.letters.includes('ODENEN') && gaveChange ? null : 'charge';
    case 'card':
      return 'payment';
    case 'cash':
      return gaveChange ? null : 'payment';
    case 'unlabelled':
      // Whatever follows the total names how it was paid.
      if (entries.slice(Math.max(0, index - 1), index).some(isTotal)) return 'payment';
      return entry.figures.at(-1)?.mark === 'currency' ? 'priced' : 'elsewhere';
    default:
      return null;
  }
}

const neighbours = (entries: Entry[], index: number) => [entries[index - 1] ?? [], entries[index + 1] ?? []].flat();

export function amountWitnesses(entries: Entry[]): Witness[] {
  const payments = figuresOf(entries, 'cash', 'card');
  const change = figuresOf(entries, 'change')[0]?.amount ?? ZERO;
  const subtotal = entries.findLastIndex(({ role }) => role === 'subtotal');
  const afterSubtotal = itemsOf(
    entries.slice(subtotal).map((entry, at) => (at === 0 ? { ...entry, role: 'item' } : entry)),
  );
  return [
    ...entries.flatMap((entry, index) => {
      const source = entry.figures.length > 0 && amountSource(entry, index, entries);
      if (source) return readOff(source, entry);
      return entry.role === 'vat' && neighbours(entries, index).some(isTotal) ? readOff('nearby', entry) : [];
    }),
    ...(payments.length > 1 || change > 0 ? workedOut('payment', subtract(amountOf(payments), change)) : []),
    ...workedOut('items', amountOf(itemsOf(entries))),
    ...(subtotal >= 0 && afterSubtotal.length > 1 ? workedOut('subtotal', amountOf(afterSubtotal)) : []),
    ...workedOut('byRate', amountOf(vatTableOf(entries))),
  ];
}

export function vatWitnesses(entries: Entry[]): Witness[] {
  const byRate = vatRowsOf(entries);
  const table = vatTableOf(entries);
  const parts = figuresOf(entries, 'vat');
  const isTableWhole = figuresOf(entries, 'total', 'payable', 'card').some(({ amount }) => amount === amountOf(table));
  return [
    ...entries.flatMap((entry, index) => {
      if (entry.role === 'vat') return entry.rate === null || byRate.length < 2 ? readOff('vat', entry) : [];
      if (entry.role === 'irrelevant' || entry.role === 'vat_table' || entry.rate !== null) return [];
      // `Toplam Vergi` may hold more than VAT, so it is only ever offered.
      if (entry.role === 'other_tax') return readOff('elsewhere', entry);
      const isNearby =
        neighbours(entries, index).some(({ role }) => role === 'vat') ||
        entries.slice(index + 1, index + 2).some(isTotal);
      if (isNearby) return readOff('nearby', entry);
      return entry.role === 'item' || entry.role === 'unlabelled' ? readOff('elsewhere', entry) : [];
    }),
    ...(byRate.length > 1 ? workedOut('vat', vatOf(byRate)) : []),
    // Rows by rate, of which some rate was not read.
    ...(parts.length > Math.max(1, byRate.length) ? workedOut('nearby', amountOf(parts)) : []),
    ...(isTableWhole ? workedOut('byRate', vatOf(table)) : []),
  ];
}

/** All that speaks for one sum. */
export interface Backing {
  amount: Kurus;
  witnesses: Witness[];
  weight: number;
}

/** A source counts once, by its clearest reading. Reading it the same way again adds a little. */
function weightOf(witnesses: Witness[]): number {
  const sources = [...new Set(witnesses.map(({ source }) => source))];
  return sources.reduce((sum, source) => {
    const own = witnesses.filter((witness) => witness.source === source);
    const readings = new Set(own.filter(({ clarity }) => clarity > 0).map(({ row }) => row)).size;
    return (
      sum +
      WEIGHTS[source] * (0.35 + 0.5 * Math.max(...own.map(({ clarity }) => clarity)) + 0.15 * Math.min(3, readings))
    );
  }, 0);
}

const MOST_CANDIDATES = 16;

/** The best-backed sums first. */
export function backingsOf(all: Witness[]): Backing[] {
  const byAmount = new Map<Kurus, Witness[]>();
  for (const witness of all) byAmount.set(witness.amount, [...(byAmount.get(witness.amount) ?? []), witness]);
  return Array.from(byAmount, ([amount, witnesses]) => ({ amount, witnesses, weight: weightOf(witnesses) }))
    .toSorted((a, b) => b.weight - a.weight)
    .slice(0, MOST_CANDIDATES);
}
