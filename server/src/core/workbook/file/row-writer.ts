import { columnLetter, span } from '@set-defteri/domain/templates';
import { CellError, inOrder, UNKNOWN, type Cell, type Row, type Scalar } from './cell';
import type { SharedStrings } from './strings';
import { attributesXml, escapeContent, escapeText } from './xml';

export type RowWriter = ReturnType<typeof rowWriter>;

const DECIMALS = span(0, 99).map((hundredths) => String(hundredths / 100).slice(1));

/** As `String` gives it. Most numbers are money, and whole numbers are far quicker to print than fractions. */
function digitsOf(number: number): string {
  const hundredths = Math.round(number * 100);
  const isMoney = number > 0 && number < 1e9 && hundredths / 100 === number;
  return isMoney ? `${Math.floor(number)}${DECIMALS[hundredths % 100]}` : String(number);
}

/** Writes a sheet's rows as XML. `prefix` is that of the sheet's own elements, with its colon. */
export function rowWriter(prefix: string, strings: SharedStrings) {
  const [openFormula, closeFormula, closeCell] = [`<${prefix}f`, `</${prefix}f>`, `</${prefix}c>`];
  const [openValue, closeValue] = [`<${prefix}v>`, `</${prefix}v>${closeCell}`];
  const [openNumber, openText] = [`>${openValue}`, ` t="s">${openValue}`];
  const starts: string[] = [];
  const styles: string[] = [];

  function withResult(formula: string, value: Scalar): string {
    if (typeof value === 'number') return `>${formula}${openValue}${value}${closeValue}`;
    if (value === null || value === UNKNOWN) return `>${formula}${closeCell}`;
    if (typeof value === 'boolean') return ` t="b">${formula}${openValue}${Number(value)}${closeValue}`;
    if (value instanceof CellError) return ` t="e">${formula}${openValue}${escapeContent(value.message)}${closeValue}`;
    return ` t="str">${formula}${openValue}${escapeText(value)}${closeValue}`;
  }

  function content({ value, formula, array, source }: Cell): string {
    if (formula !== undefined) {
      const xml = `${openFormula}${array ? attributesXml(array.formula) : ''}>${escapeContent(formula)}${closeFormula}`;
      return (array ? attributesXml(array.cell) : '') + withResult(xml, value);
    }
    if (source !== undefined) return source;
    if (typeof value === 'number') return openNumber + digitsOf(value) + closeValue;
    // Text is stored as text, so nothing that a person typed can run as a formula.
    return typeof value === 'string' ? openText + strings.numberOf(value) + closeValue : '/>';
  }

  const cell = (row: string, column: number, written: Cell) =>
    (starts[column] ??= `<${prefix}c r="${columnLetter(column)}`) +
    row +
    (styles[written.style] ??= `" s="${written.style}"`) +
    content(written);

  const around = (row: number, attributes: string, cells: string) =>
    `<${prefix}row r="${row}"${attributes}>${cells}</${prefix}row>`;

  function whole([row, { attributes, cells }]: [number, Row]): string {
    const cellsXml = inOrder(cells).map(([column, written]) => cell(String(row), column, written));
    return around(row, attributesXml(attributes), cellsXml.join(''));
  }

  return { cell, around, whole };
}
