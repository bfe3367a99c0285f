import { DefaultCategory } from '@set-defteri/domain/categories';
import { SURE } from '@set-defteri/domain/scans';
import { LINE_FIELDS, type LineField } from '@set-defteri/domain/templates';
import { become, holding, type Candidate } from './candidates';
import { isKnownTitle, NAMED } from './column-titles';
import { says } from './meanings';
import { holdsWords, readsColumn, subtracts } from './sheet-view';
import type { Meaning } from './vocabulary';

// What the cells under a title say for or against it, whatever the title's words.

/** A formula is surer than a format, and less sure than a name. */
const BY_FORMULA = 0.75;
const PRODUCT = /^[A-Z]+\d+\*[A-Z]+\d+$/;

function isContradicted({ field, score, sense, first, samples, holdsMoney, runs }: Candidate): boolean {
  const kind = field && LINE_FIELDS[field].kind;
  const isLoose = score < NAMED || sense.unknownWords > 0;
  if (isLoose && kind !== 'day' && first?.format === 'date') return true;
  if (kind === 'money') return runs || (isLoose && !holdsMoney && samples.length > 1 && samples.every(holdsWords));
  if (kind === 'integer') return holdsMoney && sense.unknownWords > 0;
  return kind === 'text' && (first?.formula ? score <= SURE || holdsMoney : isLoose && holdsMoney);
}

/** `Tip` over amounts is no category, and `Spent at` over dates is no amount. */
export function dropContradicted(candidates: Candidate[]): void {
  for (const candidate of candidates.filter(isContradicted)) become(candidate, null);
  // What is worked out from the lira amount into another currency is the form's own business.
  const amounts = holding(candidates, 'amount');
  const isConverted = ({ sense, first }: Candidate) =>
    says(sense, 'sign', 'foreign') && amounts.some((own) => says(own.sense, 'lira') && readsColumn(first, own.column));
  for (const converted of amounts.filter(isConverted)) become(converted, null);
}

/** Over amounts, `Personel` and `Şirket` say who paid them. */
export function findPayerColumns(candidates: Candidate[]): void {
  const paidBy = (...payers: Meaning[]) =>
    candidates.find(
      ({ sense, holdsMoney, runs }) =>
        holdsMoney &&
        !runs &&
        says(sense, ...payers) &&
        !says(sense, 'income', 'handed', 'balance', 'owed', 'quantity', 'number'),
    );
  const [own, company] = [paidBy('person', 'cash'), paidBy('company', 'card')];
  if (!own || !company || own === company) return;
  become(own, 'cashAmount', NAMED);
  become(company, 'companyAmount', NAMED);
}

const ENTRY_WORDS: [LineField, Meaning[]][] = [
  ['documentType', ['receipt', 'document']],
  ['paidFrom', ['cash', 'card']],
  ['currency', ['lira', 'sign']],
  ['category', [...DefaultCategory.options, 'vehicle', 'fare']],
];

/** A column that offers `Fiş, Fatura` or `Nakit, Kart` says more by that than by a title such as `Türü`. */
export function useEntries(candidates: Candidate[]): void {
  for (const [field, meanings] of ENTRY_WORDS) {
    const offersThem = ({ entries, score, sense }: Candidate) => {
      const named = entries.filter((entry) => says(entry, ...meanings));
      const isVaried = meanings.filter((meaning) => named.some((entry) => says(entry, meaning))).length > 1;
      return score < NAMED && !says(sense, 'unrelated', 'remark') && isVaried && named.length * 2 > entries.length;
    };
    const isNamed = holding(candidates, field).some(({ score }) => score >= NAMED);
    if (!isNamed) become(candidates.find(offersThem), field, NAMED);
  }
}

/** A column with an unknown title is known by its part in the line's arithmetic. */
export function useFormulas(candidates: Candidate[]): void {
  const unknown = () => candidates.filter(({ field, sense, runs }) => !field && !runs && !isKnownTitle(sense));
  const reads = ({ first }: Candidate, ...fields: LineField[]) =>
    holding(candidates, ...fields).some(({ column }) => readsColumn(first, column));
  const lacks = (...fields: LineField[]) => holding(candidates, ...fields).length === 0;

  // In `Gün × Günlük Ücret`, the days are a quantity.
  for (const { first } of holding(candidates, 'amount', 'netAmount')) {
    const factors = PRODUCT.test(first?.formula ?? '')
      ? candidates.filter(({ column }) => readsColumn(first, column))
      : [];
    const count = factors.find(({ field, score }) => field !== 'vatRate' && score <= SURE);
    if (holding(factors, 'amount', 'unitPrice').some((price) => price !== count)) become(count, 'quantity', BY_FORMULA);
  }

  const makesTotal = (each: Candidate) =>
    reads(each, 'amount', 'netAmount', 'unitPrice') &&
    !subtracts(each.first) &&
    (reads(each, 'exchangeRate', 'vatAmount') || (reads(each, 'quantity') && each.first?.formula?.includes('*')));
  become(unknown().find(makesTotal), 'amount', BY_FORMULA);

  const total = holding(candidates, 'amount').find(({ first }) => first?.formula);
  const [part, another] = unknown().filter(({ column }) => readsColumn(total?.first, column));
  const onlyPartBeside = (field: LineField) => (total && reads(total, field) && !another ? part : undefined);
  if (lacks('netAmount', 'categoryAmount', 'unitPrice') && !holding(candidates, 'amount')[1]) {
    const lessVat = unknown().find(
      (each) => subtracts(each.first) && reads(each, 'amount') && reads(each, 'vatAmount'),
    );
    become(lessVat ?? onlyPartBeside('vatAmount'), 'netAmount', BY_FORMULA);
  }
}
