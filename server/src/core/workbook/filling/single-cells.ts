import { valueText } from '@set-defteri/domain/templates';
import { CellError, ensureRow, UNKNOWN, type Cell, type Scalar } from '../file/cell';
import { cellAt, styleAt, type Sheet } from '../file/sheet';
import type { Workbook } from '../file/workbook';
import type { Calculator } from '../formulas/calculator';
import { WorkbookRefusal } from '../refusal';
import { agreeingFormula, scalarOf, startsLikeFormula, styleFor } from './entries';
import type { SingleCell } from './filling';
import { isComputed } from './line-block';
import { makeRoomForFigures } from './widths';

/** A cell such as `Proje: ........` holds its own label, and the value follows that. */
const LABEL = /^\p{L}[^:\d]*:(?=[\s._…/-]*(?:20[\d._…]*)?\s*(?:TL)?$)/u;

function typedCell(workbook: Workbook, sheet: Sheet, single: SingleCell): Cell {
  const { kind, value } = single;
  const [own, style] = [cellAt(sheet, single), styleAt(sheet, single)];
  const label = typeof own?.value === 'string' && LABEL.exec(own.value.trim())?.[0];
  if (label) return value === null ? own : { style, value: `${label} ${valueText(kind, value, 'tr')}` };
  if (value === null) return { style, value };
  const quoted = typeof value === 'string' && startsLikeFormula(value);
  const suited = quoted ? workbook.styles.variant(style, { quoted }) : styleFor(workbook.styles, style, kind);
  return { style: suited, value: scalarOf(workbook, kind, value) };
}

/** Fails unless a total of the form's own is the ledger's. One in words, or one that only Excel can compute, passes. */
export function verifyTotal(result: Scalar, ledger: Scalar): void {
  if (result === UNKNOWN || (typeof result === 'string' && result.trim().length > 1)) return;
  const figure = result instanceof CellError ? NaN : Number(result) || 0;
  if (!(Math.abs(figure - Number(ledger)) < 0.005)) throw new WorkbookRefusal('total_mismatch');
}

/** To be called before anything else is computed. The cells are at their places on the grown form. */
export function fillSingleCells(workbook: Workbook, calculator: Calculator, singles: SingleCell[]): void {
  const placed = workbook.sheets.flatMap((sheet) =>
    singles
      .filter((single) => single.sheet === sheet.name)
      .map((single) => ({
        single,
        sheet,
        own: cellAt(sheet, single),
        wanted: scalarOf(workbook, single.kind, single.value),
      })),
  );

  for (const { single, sheet, own, wanted } of placed) {
    if (isComputed(own)) {
      if (single.ownFormula === 'correct') calculator.enter(own, wanted);
      continue;
    }
    const cell = typedCell(workbook, sheet, single);
    ensureRow(sheet.rows, single.row).cells.set(single.column, cell);
    calculator.enter(cell, cell.value);
    makeRoomForFigures(sheet, workbook.styles, [{ ...single, ...cell }]);
    sheet.changed = true;
  }

  for (const { single, sheet, own, wanted } of placed) {
    if (!isComputed(own) || single.ownFormula === 'keep') continue;
    const result = calculator.compile(own.formula, sheet, single.row, single.column)(0);
    if (single.ownFormula === 'verify') verifyTotal(result, wanted);
    else
      Object.assign(
        own,
        { formula: agreeingFormula(own.formula, result, wanted) },
        result === wanted ? {} : { value: wanted },
      );
  }
}
