import { statementsOf, SUM_NAMES } from '@set-defteri/domain/closings';
import { span } from '@set-defteri/domain/templates';
import { alphabetically } from '@set-defteri/domain/text';
import type { SheetPlan } from '../../../core/workbook';
import {
  columnSum,
  computed,
  FIRST_ROW,
  header,
  HEADER_ROW,
  HEIGHTS,
  money,
  note,
  STYLES,
  text,
  titleBlock,
  totalsRow,
  type Report,
} from './layout';

const SUMS = ['carriedForward', 'received', 'handedOn', 'advance', 'advanceBalance', 'pocket'] as const;

/** Each person's open statement, as the Team panel shows it. */
export function advancesSheet(report: Report): SheetPlan {
  const { books, language, words } = report;
  const titles = [words.person, ...SUMS.map((sum) => SUM_NAMES[sum][language]), words.toReturn, words.owed];
  const statementOf = statementsOf(books);
  const people = alphabetically(books.memberships.values(), ({ name }) => name)
    .map(({ id, name }) => ({ name, ...statementOf(id) }))
    .filter(
      ({ carriedForward, received, handedOn, spent }) =>
        carriedForward || received || handedOn || spent.advance || spent.pocket,
    );

  const rows = people.map(({ name, carriedForward, received, handedOn, spent }, index) => {
    const row = FIRST_ROW + index;
    return [
      text(name),
      ...[carriedForward, received, handedOn, spent.advance].map(money),
      computed(`ROUND(B${row}+C${row}-D${row}-E${row},2)`),
      money(spent.pocket),
      computed(`MAX(F${row}-G${row},0)`),
      computed(`MAX(G${row}-F${row},0)`),
    ];
  });
  if (rows.length === 0) rows.push(titles.map(() => ({ style: STYLES.text })));

  return {
    name: words.advances,
    widths: titles.map((title) => (title === words.person ? 28 : 17)),
    rows: [
      ...titleBlock(report, words.advancesTitle),
      header(titles),
      ...rows,
      totalsRow([
        text(words.total),
        ...span(2, titles.length).map((column) => columnSum(column, HEADER_ROW + rows.length)),
      ]),
      [],
      note(words.advancesNote),
    ],
    heights: HEIGHTS,
    headerRow: HEADER_ROW,
    landscape: true,
  };
}
