import { addressOf } from '@set-defteri/domain/templates';
import { CellError, inOrder, UNKNOWN, type Cell, type Row, type Scalar } from './cell';
import type { SharedStrings } from './strings';
import { attributesXml, escapeText, escapeXml } from './xml';

export type RowWriter = ReturnType<typeof rowWriter>;

/** Writes a sheet's rows as XML. `prefix` is that of the sheet's own elements, with its colon. */
export function rowWriter(prefix: string, strings: SharedStrings) {
  const [openCell, closeCell] = [`<${prefix}c r="`, `</${prefix}c>`];
  const [openValue, closeValue] = [`<${prefix}v>`, `</${prefix}v>${closeCell}`];

  function rest(value: Scalar, formula: string): string {
    if (typeof value === 'number') return `>${formula}${openValue}${value}${closeValue}`;
    if (value === null || value === UNKNOWN) return formula ? `>${formula}${closeCell}` : '/>';
    if (typeof value === 'boolean') return ` t="b">${formula}${openValue}${Number(value)}${closeValue}`;
    if (value instanceof CellError) return ` t="e">${formula}${openValue}${escapeXml(value.message)}${closeValue}`;
    if (formula) return ` t="str">${formula}${openValue}${escapeText(value)}${closeValue}`;
    // Text is stored as text, so nothing that a person typed can run as a formula.
    return ` t="s">${openValue}${strings.numberOf(value)}${closeValue}`;
  }

  function cell(address: string, { style, value, formula, array, source }: Cell): string {
    const start = `${openCell}${address}" s="${style}"`;
    if (formula === undefined) return start + (source ?? rest(value, ''));
    const formulaXml = `<${prefix}f${array ? attributesXml(array.formula) : ''}>${escapeXml(formula)}</${prefix}f>`;
    return start + (array ? attributesXml(array.cell) : '') + rest(value, formulaXml);
  }

  const around = (row: number, attributes: string, cells: string) =>
    `<${prefix}row r="${row}"${attributes}>${cells}</${prefix}row>`;

  function whole([row, { attributes, cells }]: [number, Row]): string {
    const cellsXml = inOrder(cells).map(([column, content]) => cell(addressOf({ row, column }), content));
    return around(row, attributesXml(attributes), cellsXml.join(''));
  }

  return { cell, around, whole };
}
