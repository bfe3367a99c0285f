import type { Area } from '@set-defteri/domain/templates';
import { cellsOf, inOrder } from '../file/cell';
import { rowWriter, type RowWriter } from '../file/row-writer';
import { mergeElements, mergesOf, type Sheet } from '../file/sheet';
import type { Workbook } from '../file/workbook';
import { child, ensureChild, serializeXml, setAttributes } from '../file/xml';
import { areaText } from '../formulas/references';
import { BEFORE_NAMES } from './printing';

/** The line rows, which stream into the file. */
export interface StreamedLines {
  sheet: Sheet;
  /** The blank form's line rows, and those written. */
  block: Area;
  area: Area;
  rows(write: RowWriter): Iterable<string>;
}

function setDimension({ sheet, area }: StreamedLines): void {
  const used = { ...area, bottom: Math.max(area.top, area.bottom) };
  for (const { row, column } of cellsOf(sheet.rows)) {
    [used.top, used.bottom] = [Math.min(used.top, row), Math.max(used.bottom, row)];
    [used.left, used.right] = [Math.min(used.left, column), Math.max(used.right, column)];
  }
  child(sheet.frame, 'dimension')?.setAttribute('ref', areaText(used));
}

/** Each added row has the merges of the blank form's last line. */
function* addedMerges({ sheet, block, area }: StreamedLines): Generator<Area> {
  const inLastLine = ({ top, bottom, left, right }: Area) =>
    top === block.bottom && bottom === top && left >= block.left && right <= block.right;
  const merges = mergesOf(sheet).filter(inLastLine);
  for (let row = block.bottom + 1; row <= area.bottom; row++) {
    for (const merge of merges) yield { ...merge, top: row, bottom: row };
  }
}

function* sheetContent({ strings }: Workbook, sheet: Sheet, lines?: StreamedLines): Generator<string> {
  if (lines) {
    setDimension(lines);
    let count = mergeElements(sheet).length;
    for (const _ of addedMerges(lines)) count++;
    child(sheet.frame, 'mergeCells')?.setAttribute('count', String(count));
  }
  const prefix = sheet.frame.prefix ? `${sheet.frame.prefix}:` : '';
  const write = rowWriter(prefix, strings);
  const [head, tail = ''] = serializeXml(sheet.frame).split(`<${prefix}sheetData/>`);
  const mergesEnd = Math.max(0, tail.indexOf(`</${prefix}mergeCells>`));
  const rows = inOrder(sheet.rows);
  const { top = 1, bottom = 0 } = lines?.area ?? {};

  yield `${head}<${prefix}sheetData>`;
  for (const row of rows) if (row[0] < top) yield write.whole(row);
  yield* lines?.rows(write) ?? [];
  for (const row of rows) if (row[0] > bottom) yield write.whole(row);
  yield `</${prefix}sheetData>${tail.slice(0, mergesEnd)}`;
  for (const merge of lines ? addedMerges(lines) : []) yield `<${prefix}mergeCell ref="${areaText(merge)}"/>`;
  yield tail.slice(mergesEnd);
}

export function saveWorkbook(workbook: Workbook, lines: StreamedLines): Uint8Array {
  const { parts, path, root, sheets, strings, stringsPath } = workbook;
  for (const sheet of sheets) {
    if (sheet === lines.sheet) parts.replace(sheet.path, sheetContent(workbook, sheet, lines));
    else if (sheet.changed) parts.replace(sheet.path, sheetContent(workbook, sheet));
  }
  parts.replace(stringsPath, strings.content());
  // The chain lists every formula's address. Excel repairs a file with a stale one, and rebuilds a missing one.
  for (const chain of parts.related(path, 'calcChain')) parts.drop(chain);
  setAttributes(ensureChild(root, 'calcPr', [...BEFORE_NAMES, 'definedNames']), { fullCalcOnLoad: 1 });
  return parts.save();
}
