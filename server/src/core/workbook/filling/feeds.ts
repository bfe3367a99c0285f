import { contains, type LineColumn } from '@set-defteri/domain/templates';
import type { Scalar } from '../file/cell';
import { styleAt } from '../file/sheet';
import { targetsOf, type Place } from '../formulas/targets';
import { scalarOf, styleFor } from './entries';

/** A mapped column, as this form wants its values. */
export interface Feed<Line> {
  value(line: Line): Scalar;
  style(own: number): number;
}

/** The formulas of the same row that read this cell. */
function readersOf(place: Place): string[] {
  const formulas = [...(place.sheet.rows.get(place.row)?.cells.values() ?? [])].flatMap((cell) => cell.formula ?? []);
  return formulas.filter((formula) =>
    targetsOf(formula, place).some(({ sheet, area }) => sheet === place.sheet && contains(area, place)),
  );
}

/** 20% is written as 0.2 where the cell is a percentage or the form multiplies by it as it stands, and otherwise as 20. */
function rateFeed<Line>(rateOf: LineColumn<Line>['value'], place: Place): Feed<Line> {
  const { styles } = place.workbook;
  const isPercentage = (style: number) => styles.look(style).kind === 'percent';
  const readers = readersOf(place).map((formula) => formula.replace(/\[[^[\]]*\]|"[^"]*"|\$?[A-Z]+\$?\d+/g, ''));
  const multiplies =
    readers.some((formula) => /[*/]/.test(formula)) && !readers.some((formula) => /100|0\.01|%|=[1-9]\d/.test(formula));
  const isFraction = multiplies || isPercentage(styleAt(place.sheet, place));
  return {
    value(line) {
      const rate = rateOf(line);
      // Mixed rates are named in words, which would turn a formula that reads them into an error.
      if (typeof rate !== 'number') return readers.length > 0 ? null : rate;
      return isFraction ? Math.round(rate * 100) / 10_000 : rate;
    },
    style: (own) => (isFraction && !isPercentage(own) ? styles.variant(own, { format: '0%' }) : own),
  };
}

/** `place` is the column's first line cell. */
export function feedFor<Line>({ kind, value }: LineColumn<Line>, place: Place): Feed<Line> {
  const { workbook } = place;
  if (kind === 'rate') return rateFeed(value, place);
  return {
    value: (line) => scalarOf(workbook, kind, value(line)),
    style: (own) => styleFor(workbook.styles, own, kind),
  };
}
