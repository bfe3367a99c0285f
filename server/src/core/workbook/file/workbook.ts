import { Day, daysBetween } from '@set-defteri/domain/calendar';
import { TEMPLATE_LIMITS } from '@set-defteri/domain/templates';
import { StyleSheet } from '../building/style-sheet';
import { orDamaged, WorkbookRefusal } from '../refusal';
import { unpack } from './archive';
import { Parts, ROOT } from './parts';
import { readRows } from './read-rows';
import type { Sheet } from './sheet';
import { NO_STRINGS, SharedStrings } from './strings';
import { Styles } from './styles';
import { attribute, child, children, isOn, type Element } from './xml';

export interface Workbook {
  parts: Parts;
  path: string;
  root: Element;
  sheets: Sheet[];
  styles: Styles;
  strings: SharedStrings;
  stringsPath: string;
  /** As old Macs did. */
  countsFrom1904: boolean;
  /** A day as the number that this workbook stores for it. */
  serialOf: (day: Day) => number;
}

function dayCounter(from1904: boolean): Workbook['serialOf'] {
  const dayZero = Day.parse(from1904 ? '1904-01-01' : '1899-12-30');
  const serials = new Map<Day, number>();
  return (day) => {
    let serial = serials.get(day);
    if (serial === undefined) serials.set(day, (serial = daysBetween(dayZero, day)));
    return serial;
  };
}

function workbookPath(parts: Parts): string {
  const path = parts.related(ROOT, 'officeDocument')[0]?.path;
  if (!path) throw new WorkbookRefusal(parts.has('xl/workbook.xml') ? 'template_damaged' : 'template_not_xlsx');
  if (!path.endsWith('.xml') || parts.xml(path).localName !== 'workbook')
    throw new WorkbookRefusal('template_not_xlsx');
  const hasCode = ['vbaProject', 'xlMacrosheet', 'xlIntlMacrosheet'].some(
    (kind) => parts.related(path, kind).length > 0,
  );
  if (hasCode || parts.has('xl/vbaProject.bin') || parts.contentType(path).includes('macroEnabled')) {
    throw new WorkbookRefusal('template_has_macros');
  }
  // Excel will not open an .xltx under the name of an .xlsx.
  if (parts.contentType(path).includes('.template.')) throw new WorkbookRefusal('template_not_xlsx');
  return path;
}

const CELL_OR_ROW = /<(?:[^\s<>/:]+:)?(?:c|row)[\s/>]/g;

function readSheets(parts: Parts, owner: string, strings: string[]): Sheet[] {
  let cellCount = 0;
  const paths = new Map(parts.related(owner, 'worksheet').map(({ id, path }) => [id, path]));
  return children(child(parts.xml(owner), 'sheets'), 'sheet').flatMap((tab, index) => {
    const path = paths.get([...tab.attributes].find(({ localName }) => localName === 'id')?.value ?? '');
    if (!path) return [];
    const xml = parts.text(path);
    for (const _ of xml.matchAll(CELL_OR_ROW)) {
      if (++cellCount > TEMPLATE_LIMITS.cells) throw new WorkbookRefusal('template_unpacks_too_large');
    }
    const { rows, frame } = readRows(xml, strings);
    const hidden = !['', 'visible'].includes(attribute(tab, 'state'));
    const tables = parts.related(path, 'table').map((table) => parts.xml(table.path));
    return { name: attribute(tab, 'name'), index, path, hidden, rows, frame: parts.parse(frame), tables };
  });
}

/** Throws a `WorkbookRefusal` that names what is wrong with the file. */
export const openWorkbook = (file: Uint8Array): Workbook =>
  orDamaged(() => {
    const parts = new Parts(unpack(file));
    const path = workbookPath(parts);
    const root = parts.xml(path);

    function ensurePart(kind: string, blank: string): string {
      const present = parts.related(path, kind)[0]?.path;
      if (!present) parts.add(path, kind, `xl/${kind}.xml`, blank);
      return present ?? `xl/${kind}.xml`;
    }

    const styles = new Styles(parts.xml(ensurePart('styles', new StyleSheet().xml())));
    const stringsPath = ensurePart('sharedStrings', NO_STRINGS);
    const strings = new SharedStrings(parts.text(stringsPath));
    const sheets = readSheets(parts, path, strings.own);
    if (sheets.length === 0) throw new WorkbookRefusal('template_damaged');
    const countsFrom1904 = isOn(attribute(child(root, 'workbookPr'), 'date1904'));
    return {
      parts,
      path,
      root,
      sheets,
      styles,
      strings,
      stringsPath,
      countsFrom1904,
      serialOf: dayCounter(countsFrom1904),
    };
  });

export const definedNames = ({ root }: Workbook): Element[] => children(child(root, 'definedNames'), 'definedName');
