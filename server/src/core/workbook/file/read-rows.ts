import { columnNumber, LAST_COLUMN, LAST_ROW, type Position } from '@set-defteri/domain/templates';
import { parseDate } from 'numfmt';
import { SaxesParser } from 'saxes';
import { copierOf } from '../formulas/references';
import { CellError, ensureRow, type Cell, type Rows, type Scalar } from './cell';
import { attributesXml, isOn, unescapeText, withoutPrefix, type Attributes } from './xml';

/** A cell as it stands in the file. */
interface Stored extends Position {
  attributes: Attributes;
  start: number;
  text: string;
  formula?: { text: string; attributes: Attributes };
}

function storedValue({ attributes, text }: Stored, strings: string[]): Scalar {
  if (attributes.t === 'str' || attributes.t === 'inlineStr') return unescapeText(text);
  if (text === '') return null;
  if (attributes.t === 'b') return isOn(text);
  if (attributes.t === 'e') return new CellError(text);
  if (attributes.t === 'd') return parseDate(text.slice(0, 10))?.value ?? text;
  if (attributes.t !== 's') return Number.isFinite(Number(text)) ? Number(text) : text;
  const shared = strings[Number(text)];
  if (shared === undefined) throw new RangeError('A cell names a text that the workbook lacks');
  return shared;
}

/** Spells out a shared formula in each of its cells, so that any of them can move or be typed over. */
function formulaReader() {
  const shared = new Map<string | undefined, Position & { text: string }>();
  return ({ row, column, formula }: Stored): string | undefined => {
    if (formula?.attributes.t !== 'shared') return formula?.text || undefined;
    if (formula.text) shared.set(formula.attributes.si, { row, column, text: formula.text });
    const first = shared.get(formula.attributes.si);
    return first && copierOf(first.text, column - first.column)(row - first.row);
  };
}

const isWithin = (number: number, last: number) => Number.isInteger(number) && number >= 1 && number <= last;

/** Streams through a sheet's cells. What is left, the frame, is small enough to handle as a tree. */
export function readRows(xml: string, strings: string[]): { rows: Rows; frame: string } {
  const rows: Rows = new Map();
  const parser = new SaxesParser();
  const formulaOf = formulaReader();
  const open: string[] = [];
  const data = { start: 0, end: 0 };
  let [row, column] = [0, 0];
  let stored: Stored | undefined;

  function cellFrom(cell: Stored): Cell {
    const { r: _address, s: style = '0', ...rest } = cell.attributes;
    const plain = { style: Number(style) || 0, value: storedValue(cell, strings) };
    const formula = formulaOf(cell);
    if (formula === undefined) {
      const inner = xml.slice(cell.start, parser.position);
      return inner ? { ...plain, source: `${attributesXml(rest)}>${inner}` } : plain;
    }
    if (cell.formula?.attributes.t !== 'array') return { ...plain, formula };
    return { ...plain, formula, array: { formula: cell.formula.attributes, cell: rest.cm ? { cm: rest.cm } : {} } };
  }

  function collect(text: string) {
    const name = open.at(-1);
    if (stored?.formula && name === 'f') stored.formula.text += text;
    else if (stored && (name === 'v' || (name === 't' && open.at(-2) !== 'rPh'))) stored.text += text;
  }

  parser.on('text', collect);
  parser.on('cdata', collect);
  parser.on('opentag', (tag) => {
    const [name, attributes] = [withoutPrefix(tag.name), tag.attributes];
    open.push(name);
    if (open[1] !== 'sheetData') return;
    if (name === 'sheetData') data.start = xml.lastIndexOf('<', parser.position - 1) + tag.name.length + 1;
    else if (name === 'f' && stored) stored.formula = { text: '', attributes };
    else if (name === 'row') {
      const { r: number, spans: _spans, ...rest } = attributes;
      [row, column] = [number ? Number(number) : row + 1, 0];
      if (!isWithin(row, LAST_ROW)) throw new RangeError('A row lies outside the sheet');
      ensureRow(rows, row).attributes = rest;
    } else if (name === 'c') {
      column = attributes.r ? columnNumber(attributes.r) : column + 1;
      if (!isWithin(column, LAST_COLUMN)) throw new RangeError('A cell lies outside the sheet');
      stored = { row, column, attributes, start: parser.position, text: '' };
    }
  });
  parser.on('closetag', () => {
    const name = open.pop();
    if (name === 'sheetData') data.end = parser.position;
    if (name !== 'c' || !stored) return;
    ensureRow(rows, row).cells.set(column, cellFrom(stored));
    stored = undefined;
  });
  parser.write(xml).close();

  if (data.end === 0) throw new Error('The sheet has no rows element');
  return { rows, frame: `${xml.slice(0, data.start)}/>${xml.slice(data.end)}` };
}
