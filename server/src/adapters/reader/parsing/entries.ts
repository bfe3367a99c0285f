import { Day } from '@set-defteri/domain/calendar';
import { taxLawOn } from '@set-defteri/domain/tax';
import { figuresIn, type Figure } from './figures';
import { labelOf, type Label } from './labels';
import { withTotalsPaired } from './till-totals';
import { lettersOf, withDigitsMended, type Row, type Transcript } from './transcript';

/** Today's and the earlier ones: the date that would choose between them may itself be misread. */
export const VAT_RATES: readonly number[] = [
  ...new Set(['9999-12-31', '2000-01-01'].flatMap((day) => taxLawOn(Day.parse(day)).vatRates)),
];

export type Role = Label | 'item' | 'vat_table' | 'unlabelled';

/** A row, and the part that it plays in the document's arithmetic. */
export interface Entry {
  row: Row;
  letters: string;
  role: Role;
  rate: number | null;
  figures: Figure[];
}

const RATE = /% ?(\d\d?)(?:[.,]0{1,2}(?![\d.,]))?(?![.,]\d)|(?<=KDV\W{0,3})(\d\d?)(?:[.,]00)? ?(?:%|\))/g;
/** `%` is often read as another sign, or not at all. Its place, just before the price, gives it away. */
const BLURRED_RATE =
  /(?:(?<=\s)[XZ&NW*#/]|(?<=\t)[12348]??)([012OC][018OI]|[18I])\.?(?=\s*\t\d+[.,]|\s*[*X+#]-? ?\d[\d ]*[.,])/g;
const QUANTITY = /\d ?(AD\w*|KG|K9|GR|LT|L|MT|PK)?\.?\s*X\s*\d|\d ?(AD\w*|KG|LT)\s*\*.*TL|TL ?\/? ?([KV]G|AD|LT)/;

function splitRate(text: string): { rate: number | null; rest: string } {
  const match = [...text.matchAll(RATE)].at(-1) ?? [...text.matchAll(BLURRED_RATE)].at(-1);
  if (!match) return { rate: null, rest: text };
  const rate = Number((match[1] ?? match[2])?.replace(/[OC]/g, '0').replaceAll('I', '1'));
  const rest = text.slice(0, match.index) + '\t'.repeat(match[0].length) + text.slice(match.index + match[0].length);
  return { rate: VAT_RATES.includes(rate) ? rate : null, rest };
}

/** `KDV %20 (Matrah 500,00) 100,00`: the base, and then the VAT on it. */
function isVatOnBase([base, vat, ...more]: Figure[], rate: number | null): boolean {
  return Boolean(rate && base && vat && more.length === 0 && Math.abs(base.amount * rate - vat.amount * 100) <= 200);
}

function roleOf({ row, letters, rate, figures }: Omit<Entry, 'role'>): Role {
  const label = labelOf(row);
  const isStarred = figures.at(-1)?.mark === 'star';
  const isQuantity = rate === null && QUANTITY.test(row.text.replace(/\tX\d[\d., ]*$/, ''));
  if (letters.includes('KDV') && isVatOnBase(figures, rate)) return 'vat';
  if (figures.length > 1 && !isQuantity && (label === 'vat' ? rate !== null : letters.length < 3)) return 'vat_table';
  if (rate !== null && isStarred && !['vat', 'net', 'total', 'discount'].includes(label ?? '')) return 'item';
  if (label) return label;
  if (isQuantity) return figures.length > 1 && isStarred ? 'item' : 'irrelevant';
  return rate !== null && figures.length > 0 ? 'item' : 'unlabelled';
}

// A transcript is weighed again each time that it grows by a row.
const known = new WeakMap<Row, Entry>();

function entryOf(row: Row): Entry {
  const { rate, rest } = splitRate(row.text.replace(/% ?[\dOI]+/g, withDigitsMended));
  const facts = { row, letters: lettersOf(rest), rate, figures: figuresIn({ text: rest, odds: row.odds }) };
  const entry = { ...facts, role: roleOf(facts) };
  known.set(row, entry);
  return entry;
}

export const isTotal = ({ role }: Entry): boolean => role === 'total' || role === 'payable';

/** Gives each row its role, in the light of the rows around it. */
export function entriesOf(transcript: Transcript): Entry[] {
  const entries = withTotalsPaired(
    transcript
      .map((row) => known.get(row) ?? entryOf(row))
      .filter(({ letters, figures }) => letters.length > 2 || figures.length > 0),
  );
  const total = entries.findIndex((entry) => isTotal(entry) && entry.figures.length > 0);
  let pastItems = false;

  return entries.map((entry, index) => {
    const above = entries[index - 1];
    const heading = above?.figures.length === 0 ? above.role : 'unlabelled';
    const mark = entry.figures.at(-1)?.mark;
    const isBare = entry.letters.length < 3;
    pastItems ||= isTotal(entry) || entry.role === 'vat';

    if (entry.role === 'total' && heading === 'irrelevant' && mark !== 'star') return { ...entry, role: heading };
    const isFee = mark === 'currency' && index < total && !isBare && !entry.letters.includes('TUTAR');
    if (isFee && (entry.role === 'charge' || entry.role === 'unlabelled')) return { ...entry, role: 'item' };
    if (entry.role !== 'unlabelled' || entry.figures.length === 0) return entry;
    const followsQuantity = heading === 'irrelevant' && !pastItems;
    if (isBare && heading !== 'unlabelled' && !followsQuantity)
      return { ...entry, role: heading, rate: above?.rate ?? null };
    if (mark === 'star' && !pastItems)
      return { ...entry, role: 'item', rate: above?.figures[0] ? null : (above?.rate ?? null) };
    return mark === 'currency' && /^(SATIS|.{0,3})$/.test(entry.letters) ? { ...entry, role: 'charge' } : entry;
  });
}
