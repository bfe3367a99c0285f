import { distance } from 'fastest-levenshtein';
import type { Entry } from './entries';
import { blurred } from './transcript';

const resembles = ({ letters }: Entry, wording: string) => distance(blurred(letters), blurred(wording)) <= 2;

/** Where one of the two labels is legible, the wreck of the other will do. */
function relabelled(entry: Entry, index: number, entries: Entry[]): Entry {
  if (entry.role !== 'unlabelled') return entry;
  if (entries[index + 1]?.role === 'total' && resembles(entry, 'TOPKDV')) return { ...entry, role: 'vat' };
  return entries[index - 1]?.role === 'vat' && resembles(entry, 'TOPLAM') ? { ...entry, role: 'total' } : entry;
}

const isStray = (entry?: Entry): entry is Entry => entry?.role === 'unlabelled' && entry.letters.length < 3;

/** At the highest rate, VAT is a sixth of the total. */
const couldBeVatOf = (vat: Entry, total: Entry) =>
  (vat.figures.at(-1)?.amount ?? Infinity) < (total.figures.at(-1)?.amount ?? 0) / 5.5;

/**
 * A till prints TOPKDV and TOPLAM as a pair. Curled paper lifts or drops their sums by a row, which leaves one label
 * without a sum and one sum without a label. This puts them back.
 */
export function withTotalsPaired(printed: Entry[]): Entry[] {
  const entries = printed.map(relabelled);
  const at = entries.findIndex(({ role }, index) => role === 'vat' && entries[index + 1]?.role === 'total');
  const [above, vat, total, below] = [-1, 0, 1, 2].map((offset) => entries[at + offset]);
  if (!vat || !total) return entries;

  const paired = (start: number, first: Entry, second: Entry) =>
    couldBeVatOf(first, second)
      ? entries.toSpliced(start, 3, { ...first, role: 'vat' }, { ...second, role: 'total' })
      : entries;
  if (vat.figures.length === 0) return isStray(below) ? paired(at, total, below) : entries;
  const hasSum = total.figures.length > 0 || (isStray(below) && couldBeVatOf(vat, below));
  return !hasSum && isStray(above) ? paired(at - 1, above, vat) : entries;
}
