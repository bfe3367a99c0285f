import { LAST_COLUMN, LAST_ROW, overlap, type Area } from '@set-defteri/domain/templates';
import { cellsOf, UNKNOWN, type Cell, type Scalar } from '../file/cell';
import { cellAt, type Sheet } from '../file/sheet';
import type { Workbook } from '../file/workbook';
import { attribute, child, isOn } from '../file/xml';
import { compileFormula, type Formula, type Reader } from './compile';
import { targetsOf, type Place, type Target } from './targets';
import { Grid, WRONG_TYPE } from './values';

/** The written lines, which are too many to keep as cells. */
export interface Lines {
  sheet: Sheet;
  area: Area;
  valueAt(row: number, column: number): Scalar;
}

/**
 * How many cells of long ranges may be read. A formula that scans every line from every line would take hours on a long
 * report, so past its allowance it is left to Excel. The totals have one of their own.
 */
const ALLOWANCES = { lines: 30_000_000, others: 300_000_000 };
const LONG_RANGE = 256;
const MAX_KEPT_CELLS = 8_000_000;

const sizeOf = ({ top, left, bottom, right }: Area) => Math.max(0, bottom - top + 1) * Math.max(0, right - left + 1);

/** Computes a workbook's formulas, each once. */
export class Calculator {
  readonly #workbook: Workbook;
  readonly #lines: Lines;
  readonly #readers: Record<keyof typeof ALLOWANCES, Reader>;
  readonly #results = new Map<Cell, Scalar>();
  readonly #entered = new Set<Cell>();
  readonly #ranges = new Map<string, Grid>();
  readonly #extents = new Map<Sheet, Pick<Area, 'bottom' | 'right'>>();
  #keptCells = 0;

  constructor(workbook: Workbook, lines: Lines, today: number) {
    this.#workbook = workbook;
    this.#lines = lines;
    this.#readers = { lines: this.#reader(ALLOWANCES.lines, today), others: this.#reader(ALLOWANCES.others, today) };
  }

  /** Gives a cell its new value, whatever its formula says. To be called before anything is computed. */
  enter(cell: Cell, value: Scalar): void {
    this.#entered.add(cell);
    this.#results.set(cell, value);
  }

  compile(formula: string, sheet: Sheet, row: number, column: number): Formula {
    const reader = this.#isLine(sheet, row, column) ? this.#readers.lines : this.#readers.others;
    const place = { workbook: this.#workbook, sheet, row, column };
    const strict = compileFormula(formula, place, reader);
    if (!isOn(attribute(child(sheet.frame, 'sheetPr'), 'transitionEvaluation'))) return strict;
    // A sheet that keeps Lotus 1-2-3's rules counts text as zero.
    const cell: Reader['cell'] = (...at) => (typeof reader.cell(...at) === 'string' ? 0 : reader.cell(...at));
    const lenient = compileFormula(formula, place, { ...reader, cell });
    return (down) => (strict(down) === WRONG_TYPE ? lenient : strict)(down);
  }

  valueAt(sheet: Sheet, row: number, column: number): Scalar {
    if (this.#isLine(sheet, row, column)) return this.#lines.valueAt(row, column);
    const cell = cellAt(sheet, { row, column });
    if (cell?.formula === undefined) return cell?.value ?? null;
    let result = this.#results.get(cell);
    if (result !== undefined) return result;

    // A formula that reads itself meets this.
    this.#results.set(cell, UNKNOWN);
    result = this.compile(cell.formula, sheet, row, column)(0);
    const place = { workbook: this.#workbook, sheet, row, column };
    if (result === UNKNOWN && !this.#mayHaveChanged(cell.formula, place)) result = cell.value ?? UNKNOWN;
    this.#results.set(cell, result);
    return result;
  }

  /** Puts the results into their cells. Until then a cell's value is the one that the form was saved with. */
  store(): void {
    for (const [cell, result] of this.#results) cell.value = result;
  }

  #isLine(sheet: Sheet, row: number, column: number): boolean {
    const { top, left, bottom, right } = this.#lines.area;
    return sheet === this.#lines.sheet && row >= top && row <= bottom && column >= left && column <= right;
  }

  /** Where nothing that a formula reads has changed, the value that Excel stored for it still holds. */
  #mayHaveChanged(formula: string, place: Place): boolean {
    const changed = ({ sheet, area }: Target) =>
      (sheet === this.#lines.sheet && overlap(area, this.#lines.area)) ||
      sizeOf(this.#clipped(sheet, area)) > MAX_KEPT_CELLS ||
      this.#collect(this.#clipped(sheet, area), (row, column) => {
        const cell = cellAt(sheet, { row, column });
        return cell !== undefined && (this.#entered.has(cell) || this.valueAt(sheet, row, column) !== cell.value);
      }).includes(true);
    return /INDIRECT|OFFSET|:[^(),]*!/i.test(formula) || targetsOf(formula, place).some(changed);
  }

  /** A whole column is read only as far as the sheet is used. */
  #clipped(sheet: Sheet, area: Area): Area {
    let extent = this.#extents.get(sheet);
    if (!extent) {
      extent = sheet === this.#lines.sheet ? { ...this.#lines.area } : { bottom: 1, right: 1 };
      for (const { row, column } of cellsOf(sheet.rows)) {
        extent.bottom = Math.max(extent.bottom, row);
        extent.right = Math.max(extent.right, column);
      }
      this.#extents.set(sheet, extent);
    }
    return { ...area, bottom: Math.min(area.bottom, extent.bottom), right: Math.min(area.right, extent.right) };
  }

  #collect<Item>({ top, left, bottom, right }: Area, itemAt: (row: number, column: number) => Item): Item[] {
    const items: Item[] = [];
    for (let row = top; row <= bottom; row++) {
      for (let column = left; column <= right; column++) items.push(itemAt(row, column));
    }
    return items;
  }

  #reader(allowance: number, today: number): Reader {
    let left = allowance;
    const cell: Reader['cell'] = (sheet, row, column) => {
      const value = this.valueAt(sheet, row, column);
      if (value === UNKNOWN) throw UNKNOWN;
      return value;
    };
    const grid: Reader['range'] = (sheet, area, withoutSubtotals) => {
      const isSkipped = (row: number, column: number) =>
        withoutSubtotals && cellAt(sheet, { row, column })?.formula?.includes('SUBTOTAL(');
      const values = this.#collect(area, (row, column) => (isSkipped(row, column) ? null : cell(sheet, row, column)));
      return new Grid(values, area.right - area.left + 1);
    };
    const range: Reader['range'] = (sheet, asked, withoutSubtotals) => {
      if (sizeOf(asked) < LONG_RANGE) return grid(sheet, asked, withoutSubtotals);
      const area = asked.bottom === LAST_ROW || asked.right === LAST_COLUMN ? this.#clipped(sheet, asked) : asked;
      if (sizeOf(area) > Math.min(left, MAX_KEPT_CELLS)) throw UNKNOWN;
      left -= sizeOf(area);
      const key = [sheet.index, area.top, area.left, area.bottom, area.right, withoutSubtotals].join();
      const kept = this.#ranges.get(key);
      if (kept) return kept;
      const values = grid(sheet, area, withoutSubtotals);
      if ((this.#keptCells += sizeOf(area)) <= MAX_KEPT_CELLS) this.#ranges.set(key, values);
      return values;
    };
    return { cell, range, today };
  }
}
