import { isOwner, spentOn, type Books, type Expense } from '../books';
import { formatNumericDay, type Day } from '../calendar';
import { statementsOf, type Statement } from '../closings';
import { add, subtract, sumOf, type Kurus } from '../money';
import { inScope, type ReportScope } from '../reports/scope';
import type { Language } from '../text';
import type { CellField, FieldValue } from './fields';
import { grossOf, netOf, vatOf } from './line-values';
import type { ReportLine } from './report-line';

export type CellValues = Record<CellField, FieldValue>;

const MAX_NAMES = 3;
const VARIOUS: Record<Language, string> = { tr: 'Muhtelif', en: 'Various' };

/** What the lines alone say. Advances and approvals need the books. */
export function cellValuesOfLines(lines: ReportLine[], language: Language, today: Day): CellValues {
  function named(field: 'project' | 'member' | 'department' | 'episode') {
    const names = [...new Set(lines.map((line) => line[field]))];
    if (names.length <= 1) return names[0] || null;
    return names.length > MAX_NAMES || names.includes('') ? VARIOUS[language] : names.join(', ');
  }
  const days = [...new Set(lines.map((line) => line.expense.date))].filter((day) => day !== null).sort();
  const [first = null, last = null] = [days[0], days.at(-1)];
  return {
    project: named('project'),
    member: named('member'),
    department: named('department'),
    episode: named('episode'),
    period: first && last && [...new Set([first, last])].map(formatNumericDay).join(' – '),
    periodStart: first,
    periodEnd: last,
    date: today,
    total: sumOf(lines, grossOf),
    netTotal: sumOf(lines, netOf),
    vatTotal: sumOf(lines, vatOf),
    approver: null,
    advance: null,
    balance: null,
  };
}

const paidByPeople = (lines: ReportLine[]) =>
  sumOf(
    lines.filter((line) => line.expense.paidFrom !== 'company'),
    grossOf,
  );

/** The cash that a person has had since their last closing, less what went on earlier days, or other episodes or departments. */
function cashFor({ advanceBalance, entries }: Statement, { from, episodeId, departmentId }: ReportScope): Kurus {
  const since = entries.expenses
    .filter(({ paidFrom }) => paidFrom === 'advance')
    .filter(inScope({ from, episodeId, departmentId }));
  return add(advanceBalance, sumOf(since, spentOn));
}

/** The cash that the report's people had to spend, and what paid for its closed lines. */
function advanceBehind(books: Books, lines: ReportLine<Expense>[], scope: ReportScope): Kurus {
  const statements = [...new Set(lines.map((line) => line.expense.membershipId))].map(statementsOf(books));
  return add(
    sumOf(statements, (statement) => cashFor(statement, scope)),
    paidByPeople(lines.filter((line) => line.expense.closingId !== null)),
  );
}

/** Only an owner approves, so the name is certain only where there is one. */
function approverOf(books: Books, lines: ReportLine<Expense>[]): string | null {
  const [owner, another] = [...books.memberships.values()].filter(isOwner);
  const allApproved = lines.length > 0 && lines.every((line) => line.expense.status === 'approved');
  return owner && !another && allApproved ? owner.name : null;
}

/** What goes into a form's single cells. */
export function cellValues(
  books: Books,
  lines: ReportLine<Expense>[],
  language: Language,
  today: Day,
  scope: ReportScope = {},
): CellValues {
  const advance = advanceBehind(books, lines, scope);
  return {
    ...cellValuesOfLines(lines, language, today),
    approver: approverOf(books, lines),
    advance,
    balance: subtract(advance, paidByPeople(lines)),
  };
}
