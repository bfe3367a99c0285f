import { isHeldBy, type Books, type ExpenseFields, type Refusal } from '../books';
import { addDays, type Day } from '../calendar';
import { sumOf } from '../money';
import { hasCategory, nameIn } from '../projects';

/** Anything earlier is a mistyped year. */
const EARLIEST_DAY = '2000-01-01';

export interface FieldProblem {
  field: keyof ExpenseFields;
  refusal: Refusal;
}

const vatLinesAddUp = ({ vatLines, amount, vatAmount }: ExpenseFields) =>
  vatLines.every((line) => line.vat >= 0 && line.vat <= line.amount && line.amount <= amount) &&
  sumOf(vatLines, (line) => line.amount) === amount &&
  sumOf(vatLines, (line) => line.vat) === vatAmount;

/** What the schema cannot see. The form shows each at its field, and the server refuses with the first. */
export function expenseProblems(fields: ExpenseFields, books: Books, membershipId: string, today: Day): FieldProblem[] {
  const { project, advances } = books;
  const { date, vatAmount, advanceId, episodeId, departmentId } = fields;
  const checks: [keyof ExpenseFields, Refusal, passes: boolean][] = [
    ['date', 'date_in_future', date <= addDays(today, 1)],
    ['date', 'date_too_old', date >= EARLIEST_DAY],
    ['vatAmount', 'vat_out_of_range', vatAmount >= 0 && vatAmount <= fields.amount],
    ['vatLines', 'vat_lines_mismatch', fields.vatLines.length === 0 || vatLinesAddUp(fields)],
    ['category', 'category_unknown', hasCategory(project, fields.category)],
    ['episodeId', 'episode_unknown', !episodeId || nameIn(project.episodes, episodeId) !== undefined],
    ['departmentId', 'department_unknown', !departmentId || nameIn(project.departments, departmentId) !== undefined],
    [
      'advanceId',
      'advance_not_held',
      !advanceId || (fields.paidFrom === 'advance' && isHeldBy(advances.get(advanceId), membershipId)),
    ],
  ];
  return checks.filter(([, , passes]) => !passes).map(([field, refusal]) => ({ field, refusal }));
}
