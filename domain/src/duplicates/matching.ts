import * as z from 'zod';
import { ExpenseFields, type Books, type Expense } from '../books';
import { Day } from '../calendar';
import { Kurus } from '../money';
import { fold, Id } from '../text';

/** What tells one document from another. An expense is one, and so is a scan or a form that is half filled in. */
export const Paper = ExpenseFields.pick({
  receipt: true,
  ettn: true,
  sellerTaxId: true,
  documentNumber: true,
  merchant: true,
  kind: true,
})
  .extend({ date: Day, amount: Kurus })
  .partial()
  .extend({ id: Id });
export type Paper = z.infer<typeof Paper>;

export const Certainty = z.enum(['certain', 'likely']);
export type Certainty = z.infer<typeof Certainty>;

export type Likeness = 'same_file' | 'same_ettn' | 'same_number' | 'same_purchase';

export interface Duplicate<Row> {
  of: Row;
  likeness: Likeness;
  certainty: Certainty;
}

/** A paper is filed under some keys, and its twin is sought under others. */
interface Mark {
  likeness: Likeness;
  filed: string[];
  sought: string[];
}

const PUNCTUATION = /[\s.,:;'’"&()#/_-]/g;

const taxIdOf = ({ sellerTaxId }: Paper) => sellerTaxId?.replace(PUNCTUATION, '');

/** A till prints 0042 where a person types 42. */
const numberOf = ({ documentNumber = '' }: Paper) =>
  documentNumber.replace(PUNCTUATION, '').replace(/^0+/, '').toLowerCase();

function serialOf(paper: Paper): string | undefined {
  const [taxId, number] = [taxIdOf(paper), numberOf(paper)];
  return taxId && number && paper.date && `${taxId} ${number} ${paper.date}`;
}

/** Surest first. */
function marksOf(paper: Paper): Mark[] {
  const { receipt, ettn, merchant, date, amount, kind = 'purchase' } = paper;
  const number = numberOf(paper);
  const marks: Mark[] = [];
  const exact = (likeness: Likeness, key?: string) => key && marks.push({ likeness, filed: [key], sought: [key] });

  exact('same_file', receipt?.hash);
  exact('same_ettn', ettn?.toLowerCase());
  exact('same_number', serialOf(paper));
  if (!date || !amount) return marks;

  for (const shop of [taxIdOf(paper), merchant && fold(merchant).replace(PUNCTUATION, '')]) {
    if (!shop) continue;
    // One with a number meets those with the same number or none. One without meets them all.
    const purchase = `${shop} ${date} ${amount} ${kind}`;
    const numbered = `${purchase} #${number}`;
    const sought = number ? [numbered, `${purchase} #`] : [purchase];
    marks.push({ likeness: 'same_purchase', filed: [purchase, numbered], sought });
  }
  return marks;
}

/** Answers with the surest match. A paper is never its own. */
export type DuplicateFinder<Row> = (paper: Paper) => Duplicate<Row> | undefined;

function index<Row extends Paper>(rows: Row[]): DuplicateFinder<Row> {
  // Two rows a key are enough, since at most one of them is the paper that asks.
  const [firsts, seconds] = [new Map<string, Row>(), new Map<string, Row>()];
  for (const row of rows) {
    for (const { filed } of marksOf(row)) {
      for (const key of filed) (firsts.has(key) ? seconds : firsts).set(key, row);
    }
  }

  return (paper) => {
    for (const { likeness, sought } of marksOf(paper)) {
      for (const key of sought) {
        const of = [firsts.get(key), seconds.get(key)].find((row) => row && row.id !== paper.id);
        if (of) return { of, likeness, certainty: likeness === 'same_purchase' ? 'likely' : 'certain' };
      }
    }
    return undefined;
  };
}

/** Rejecting or deleting one of two twins clears the other. */
const stands = ({ deleted, status }: Partial<Expense>) => !deleted && status !== 'rejected';

/** The few expenses that have anything in common with another. Only those are worth the cost of marking. */
function suspectsAmong(expenses: Iterable<Expense>): Set<Expense> {
  const suspects = new Set<Expense>();
  const firstWith = new Map<string, Expense>();
  for (const expense of expenses) {
    const { receipt, ettn, date, amount } = expense;
    for (const trait of [receipt?.hash, ettn.toLowerCase(), serialOf(expense), `${date} ${amount}`]) {
      if (!trait) continue;
      const first = firstWith.get(trait);
      if (first) suspects.add(first).add(expense);
      else firstWith.set(trait, expense);
    }
  }
  return suspects;
}

/** Goes through the books once, for asking about many of their expenses. */
export function duplicatesIn({ expenses }: Pick<Books, 'expenses'>): DuplicateFinder<Expense> {
  const suspects = [...suspectsAmong(expenses.values())];
  const suspectIds = new Set(suspects.map(({ id }) => id));
  const find = index(suspects.filter(stands));
  return (expense) => (suspectIds.has(expense.id) ? find(expense) : undefined);
}

/** Any twin shares one of these with the papers, which lets a search skip nearly all of a season. */
export const cluesOf = (papers: Paper[]) => ({
  dates: papers.flatMap(({ date }) => date ?? []),
  hashes: papers.flatMap(({ receipt }) => receipt?.hash ?? []),
  ettns: papers.flatMap(({ ettn }) => ettn?.toLowerCase() || []),
});

export function sharesClueWith(papers: Paper[]): (row: Paper) => boolean {
  const clues = new Set<string | undefined>(Object.values(cluesOf(papers)).flat());
  return ({ date, receipt, ettn }) => clues.has(date) || clues.has(receipt?.hash) || clues.has(ettn?.toLowerCase());
}

/** For asking about a few papers: each one's match among `rows`, in the papers' order. */
export function findDuplicates<Row extends Paper>(papers: Paper[], rows: Row[]): (Duplicate<Row> | undefined)[] {
  const isNear = sharesClueWith(papers);
  return papers.map(index(rows.filter((row) => isNear(row) && stands(row))));
}
