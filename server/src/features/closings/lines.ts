import { dayOfAdvance } from '@set-defteri/domain/advances';
import { PaidFrom, type Advance, type Expense } from '@set-defteri/domain/books';
import { formatNumericDay } from '@set-defteri/domain/calendar';
import { SUM_NAMES } from '@set-defteri/domain/closings';
import { negate, sumOf } from '@set-defteri/domain/money';
import { grossOf, lineValue, PAID_FROM_WORDS, vatOf, type ReportLine } from '@set-defteri/domain/templates';
import type { Contents } from './contents';
import { joined, type Paper } from './paper';
import { drawTable, type Column, type Row } from './table';

const AMOUNT = { align: 'right', overflow: 'shrink' } as const;

export function* drawAdvances(paper: Paper, { closing, covered, nameOf, words, money }: Contents): Generator<void> {
  const advances = [...covered.entries.received, ...covered.entries.handedOn];
  if (advances.length === 0) return;
  const columns: Column[] = [
    { title: words.number, width: 34 },
    { title: words.date, width: 54 },
    { title: words.description, width: 337 },
    { title: words.amount, width: 90, ...AMOUNT },
  ];

  function rowOf(advance: Advance, index: number): Row {
    const giver = advance.kind === 'handover' ? words.handedBy : words.givenBy;
    const [party, amount] =
      advance.toMembershipId === closing.membershipId
        ? [`${giver}: ${nameOf(advance.fromMembershipId)}`, advance.amount]
        : [`${words.handedTo}: ${nameOf(advance.toMembershipId)}`, negate(advance.amount)];
    return {
      cells: [`A${index + 1}`, formatNumericDay(dayOfAdvance(advance)), [party, advance.reason], money(amount)],
    };
  }
  yield* drawTable(
    paper,
    words.advances,
    columns,
    advances.sort((a, b) => (a.sentAt ?? 0) - (b.sentAt ?? 0)).map(rowOf),
  );
}

function expenseRow(line: ReportLine<Expense>, { language, words, money }: Contents): Row {
  const { date, merchant, kind, note, sellerTaxId, documentNumber, paidFrom } = line.expense;
  const details = joined(
    kind === 'refund' && words.refund,
    merchant && line.category,
    line.episode,
    line.department,
    sellerTaxId && `${words.taxId} ${sellerTaxId}`,
    note,
  );
  return {
    cells: [
      String(line.number),
      formatNumericDay(date),
      [merchant || line.category, details],
      [String(lineValue('documentType', line, language)), documentNumber],
      PAID_FROM_WORDS[paidFrom][language],
      money(vatOf(line)),
      money(grossOf(line)),
    ],
  };
}

function* expenseRows(contents: Contents): Generator<Row> {
  const { lines, language, words, money } = contents;
  const totalOf = (name: string, some: ReportLine[]) => [
    '',
    '',
    name,
    '',
    '',
    money(sumOf(some, vatOf)),
    money(sumOf(some, grossOf)),
  ];

  for (const line of lines) yield expenseRow(line, contents);
  for (const source of PaidFrom.options) {
    const paid = lines.filter(({ expense }) => expense.paidFrom === source);
    if (paid.length > 0 && paid.length < lines.length) yield { cells: totalOf(SUM_NAMES[source][language], paid) };
  }
  yield { cells: totalOf(words.total, lines), style: 'strong' };
}

export function* drawExpenses(paper: Paper, contents: Contents): Generator<void> {
  const { lines, words } = contents;
  const columns: Column[] = [
    { title: words.number, width: 34 },
    { title: words.date, width: 54 },
    { title: words.merchant, width: 141 },
    { title: words.document, width: 80 },
    { title: words.paidFrom, width: 54 },
    { title: words.vat, width: 70, ...AMOUNT },
    { title: words.amount, width: 82, ...AMOUNT },
  ];
  if (lines.length > 0) yield* drawTable(paper, words.expenses, columns, expenseRows(contents));
}
