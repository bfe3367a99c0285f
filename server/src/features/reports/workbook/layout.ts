import type { Books, Expense } from '@set-defteri/domain/books';
import {
  CELL_FIELDS,
  columnLetter,
  LINE_FIELDS,
  valueText,
  type CellValues,
  type ReportLine,
} from '@set-defteri/domain/templates';
import { upperCase, type Language } from '@set-defteri/domain/text';
import { MONEY_FORMAT, type CellPlan, type Style } from '../../../core/workbook';
import type { Words } from './words';

// What the sheets of the default workbook have in common.

export type Line = ReportLine<Expense>;

export interface Report {
  books: Books;
  lines: Line[];
  values: CellValues;
  language: Language;
  words: Words;
}

const INK = '17394A';
const boxed: Style = { border: 'B4C0C8' };

export const STYLES = {
  text: boxed,
  centred: { ...boxed, align: 'center' },
  count: { ...boxed, format: '#,##0', align: 'center' },
  money: { ...boxed, format: `${MONEY_FORMAT};[Red]-${MONEY_FORMAT}` },
  header: { ...boxed, bold: true, colour: 'FFFFFF', fill: INK, align: 'center', wrap: true },
  note: { size: 9, colour: '505E68' },
} satisfies Record<string, Style>;

export const percentStyle = (language: Language, digits = '0'): Style => ({
  ...STYLES.centred,
  format: language === 'tr' ? `%${digits}` : `${digits}%`,
});

export const HEADER_ROW = 5;
export const FIRST_ROW = HEADER_ROW + 1;
export const HEIGHTS = { 1: 24, 2: 18, [HEADER_ROW]: 30 };

export const text = (value: string): CellPlan => ({ value, style: STYLES.text });
export const money = (kurus: number | null): CellPlan => ({ value: kurus && kurus / 100, style: STYLES.money });
export const computed = (formula: string, style: Style = STYLES.money): CellPlan => ({ formula, style });
export const note = (value: string): CellPlan[] => [{ value, style: STYLES.note }];
export const header = (titles: string[]): CellPlan[] => titles.map((value) => ({ value, style: STYLES.header }));

export const totalsRow = (cells: CellPlan[]): CellPlan[] =>
  cells.map((cell) => ({ ...cell, style: { ...cell.style, bold: true, fill: 'E3EBEF' } }));

/** The sum of a column's rows, from the first under the header. */
export const columnSum = (column: number, lastRow: number, style?: Style): CellPlan =>
  computed(`SUM(${columnLetter(column)}${FIRST_ROW}:${columnLetter(column)}${lastRow})`, style);

/** The rows above the header. */
export function titleBlock({ books: { project }, values, language }: Report, title: string): CellPlan[][] {
  const facts = (['period', 'date'] as const)
    .filter((field) => values[field] !== null)
    .map((field) => `${CELL_FIELDS[field][language]}: ${valueText(CELL_FIELDS[field].kind, values[field], language)}`);
  return [
    [{ value: upperCase(title, language), style: { size: 14, bold: true, colour: INK } }],
    [{ value: project.name, style: { size: 11, bold: true } }],
    note([...facts, `${LINE_FIELDS.currency[language]}: ${project.currency}`].join('   ·   ')),
    [],
  ];
}
