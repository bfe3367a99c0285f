import { DefaultCategory } from '@set-defteri/domain/categories';
import { addressOf, columnLetter } from '@set-defteri/domain/templates';
import { buildWorkbook, DAY_FORMAT, MONEY_FORMAT } from '../../src/core/workbook';
import { serialOf } from './read-xlsx';

/*
 * A form drawn as text, a row to a line, with `|` before each cell. What stands before the first `|` is the row's kind:
 *   H a header    B bordered    12 twelve bordered line rows    12- the same with no borders    nothing: a plain row
 * A line `@ Name` starts a sheet. In a cell:
 *   < and ^ merge with the cell to the left or above     *bold     _bordered     ~d ~m ~% a date, money or percentage format
 *   =formula, where {r} is the row, {r-1} the one above, {n} the line's number and {E} the line cells of column E
 *   →field says what a right mapping puts in this cell, or in this column if the cell is a title
 */

const FORMATS = { d: DAY_FORMAT, m: MONEY_FORMAT, '%': '0%' };
const LINE = '9AA8B2';

function contentOf(text) {
  if (text.startsWith('=')) return { formula: text.slice(1) };
  if (/^\d{4}-\d\d-\d\d$/.test(text)) return { value: serialOf(text), format: DAY_FORMAT };
  return { value: /^-?\d+(\.\d+)?$/.test(text) ? Number(text) : text.replaceAll('\\n', '\n') || null };
}

function drawSheet(name, lines, right) {
  const rows = lines.flatMap((line) => {
    const [kind, ...cells] = line.split('|').map((part) => part.trim());
    return Array.from({ length: parseInt(kind) || 1 }, () => ({ kind, cells }));
  });
  const lineRows = rows.flatMap(({ kind }, index) => (parseInt(kind) ? index + 1 : []));
  const [first, last] = [lineRows[0], lineRows.at(-1)];
  const merges = [];
  const widths = [];

  function expectAt(at, field, isTitle) {
    if (!isTitle) right.cells[addressOf(at)] = field;
    else if (DefaultCategory.options.includes(field)) right.categories[field] = columnLetter(at.column);
    else right.columns[columnLetter(at.column)] = field;
    Object.assign(right, { sheet: name, startRow: first, lastRow: last });
  }

  function drawCell(typed, kind, row, column) {
    const [, marks, text, mark, field] = /^([*_]*)(.*?)\s*(?:~(.))?\s*(?:→(\w+))?$/.exec(typed);
    const isTitle = kind === 'H';
    if (field) expectAt({ row, column }, field, isTitle);
    widths[column - 1] = Math.max(widths[column - 1] ?? 13, isTitle && /merchant|note/.test(field) ? 28 : 0);
    const isMerged = text === '<' || text === '^';
    if (isMerged) {
      const from = text === '<' ? { row, column: column - 1 } : { row: row - 1, column };
      const merge = merges.find(
        ([a, b]) => a.row <= from.row && from.row <= b.row && a.column <= from.column && from.column <= b.column,
      );
      if (merge) merge[1] = { row: Math.max(row, merge[1].row), column: Math.max(column, merge[1].column) };
      else merges.push([from, { row, column }]);
    }
    const spelt = text
      .replace(/\{r(-\d+)?\}/g, (_, back = 0) => row + Number(back))
      .replace('{n}', row - first + 1)
      .replace(/\{([A-Z])\}/g, (_, letter) => `${letter}${first}:${letter}${last}`);
    const { format = FORMATS[mark], ...content } = contentOf(isMerged ? '' : spelt);
    const border = /^(H|B|\d+)$/.test(kind) || marks.includes('_') ? LINE : undefined;
    const style = isTitle ? { bold: true, fill: 'DDE6EB', align: 'center', wrap: true } : { bold: marks.includes('*') };
    return typed || border ? { ...content, style: { ...style, format, border } } : null;
  }

  const width = Math.max(...rows.filter(({ kind }) => kind === 'H').map(({ cells }) => cells.length), 1);
  const drawn = rows.map(({ kind, cells }, index) =>
    Array.from({ length: Math.max(cells.length, kind ? width : 0) }, (_, offset) => {
      // A dot keeps a cell out of a bordered row.
      const isOutside = cells[offset]?.startsWith('. ') || cells[offset] === '.';
      return drawCell(
        isOutside ? cells[offset].slice(1).trim() : (cells[offset] ?? ''),
        isOutside ? '' : kind,
        index + 1,
        offset + 1,
      );
    }),
  );
  return {
    name,
    widths,
    rows: drawn,
    merges: merges.map((corners) => corners.map(addressOf).join(':')),
    landscape: width > 7,
  };
}

/** The file, and what its drawing says that a right mapping has. */
export function drawForm(drawing) {
  const right = { columns: {}, categories: {}, cells: {} };
  const text = drawing.replace(/^ +/gm, '').trim();
  const sheets = (text.startsWith('@') ? text : `@ Sayfa1\n${text}`).split(/^@ /m).slice(1);
  const plans = sheets.map((sheet) => {
    const [name, ...lines] = sheet.trim().split('\n');
    return drawSheet(name, lines, right);
  });
  return { file: buildWorkbook(plans), right };
}
