import { addressOf, span, type Area } from '@set-defteri/domain/templates';
import { UNKNOWN, type Cell, type Scalar } from '../file/cell';
import { cellAt, type Sheet } from '../file/sheet';
import type { Workbook } from '../file/workbook';
import { Calculator, type Lines } from '../formulas/calculator';
import { copierOf } from '../formulas/references';
import { agreeingFormula } from './entries';
import { feedFor, type Feed } from './feeds';
import type { Filling } from './filling';

/** One of the form's line formulas, as it reads and what it gives in any row that it is copied to. */
interface LineFormula {
  textAt(row: number): string;
  resultAt(row: number): Scalar;
}

/** What each cell of each line holds: the ledger's value, the form's own formula, or what the blank row had. */
export class LineValues<Line> implements Lines {
  readonly sheet: Sheet;
  readonly area: Area;
  readonly calculator: Calculator;
  /** By column. */
  readonly feeds: (Feed<Line> | undefined)[] = [];
  readonly #lines: Line[];
  readonly #lastOwnRow: number;
  /** By column, what the added rows copy from the blank form's last line. */
  readonly #copied: (Cell | undefined)[] = [];
  readonly #formulas = new Map<Cell, LineFormula>();
  readonly #results: Scalar[][] = [];

  constructor(workbook: Workbook, sheet: Sheet, block: Area, { lines, columns, today }: Filling<Line>) {
    this.sheet = sheet;
    this.area = { ...block, bottom: block.top + lines.length - 1 };
    this.calculator = new Calculator(workbook, this, workbook.serialOf(today));
    this.#lines = lines;
    this.#lastOwnRow = block.bottom;
    for (const use of columns)
      this.feeds[use.column] = feedFor(use, { workbook, sheet, row: block.top, column: use.column });
    for (const column of span(block.left, block.right)) {
      const [last, above] = [block.bottom, block.bottom - 1].map((row) => cellAt(sheet, { row, column }));
      if (last?.formula || last?.value === above?.value) this.#copied[column] = last;
    }
  }

  /** A mapped cell always ends with the ledger's value, whether typed or by a formula that agrees with it. */
  valueAt(row: number, column: number): Scalar {
    const index = row - this.area.top;
    const feed = this.feeds[column];
    if (feed) return feed.value(this.#lines[index] as Line);
    const own = this.#ownCell(row, column);
    if (own?.formula === undefined) return own?.value ?? null;

    // From the top down, or a running balance would recurse through every line above it.
    const results = (this.#results[column] ??= []);
    while (results.length <= index) {
      const next = results.push(UNKNOWN) - 1;
      results[next] = this.#formulaAt(this.area.top + next, column)?.resultAt(this.area.top + next) ?? null;
    }
    return results[index] ?? null;
  }

  cell(row: number, column: number, style: number): Cell {
    const [own, value] = [this.#ownCell(row, column), this.valueAt(row, column)];
    const isFed = this.feeds[column] !== undefined;
    const copy = this.#formulaAt(row, column);
    if (!copy) return { style, value, source: isFed ? undefined : own?.source };
    const formula = isFed ? agreeingFormula(copy.textAt(row), copy.resultAt(row), value) : copy.textAt(row);
    const array = own?.array && { ...own.array, formula: { t: 'array', ref: addressOf({ row, column }) } };
    return formula === undefined ? { style, value } : { style, value: value ?? copy.resultAt(row), formula, array };
  }

  #ownCell(row: number, column: number): Cell | undefined {
    return row > this.#lastOwnRow ? this.#copied[column] : cellAt(this.sheet, { row, column });
  }

  #formulaAt(row: number, column: number): LineFormula | undefined {
    const own = this.#ownCell(row, column);
    if (own?.formula === undefined) return undefined;
    if (!this.#formulas.has(own)) {
      const home = Math.min(row, this.#lastOwnRow);
      const [text, result] = [copierOf(own.formula), this.calculator.compile(own.formula, this.sheet, home, column)];
      this.#formulas.set(own, { textAt: (at) => text(at - home), resultAt: (at) => result(at - home) });
    }
    return this.#formulas.get(own);
  }
}
