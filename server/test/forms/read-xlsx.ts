import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import AdmZip from 'adm-zip';

// Reads a workbook as a phone's preview does: stored values only. It shares no code with the product's reader.

export const all = (root, name) => [...root.getElementsByTagNameNS('*', name)];

const textOf = (element) =>
  all(element, 't')
    .map((text) => text.textContent)
    .join('');
const unescaped = (text) => text.replace(/_x([0-9A-F]{4})_/g, (_, code) => String.fromCharCode(parseInt(code, 16)));

function valueOf(cell, strings) {
  const [type, stored] = [cell.getAttribute('t'), all(cell, 'v')[0]?.textContent];
  if (type === 'inlineStr') return textOf(cell);
  if (stored === undefined) return null;
  if (type === 's') return strings[Number(stored)];
  if (type === 'b') return stored === '1';
  return type === 'str' || type === 'e' ? unescaped(stored) : Number(stored);
}

function readSheet(name, root, strings) {
  const cells = all(root, 'c').map((cell) => {
    const [address, column, row] = /([A-Z]+)(\d+)/.exec(cell.getAttribute('r'));
    const style = Number(cell.getAttribute('s'));
    return {
      address,
      column,
      row: Number(row),
      style,
      value: valueOf(cell, strings),
      formula: all(cell, 'f')[0]?.textContent,
    };
  });
  const byAddress = new Map(cells.map((cell) => [cell.address, cell]));
  const row = (number) =>
    cells.filter((cell) => cell.row === number && cell.value !== null && cell.value !== '').map((cell) => cell.value);
  return {
    name,
    root,
    cells,
    cell: (address) => byAddress.get(address),
    value: (address) => byAddress.get(address)?.value ?? null,
    formula: (address) => byAddress.get(address)?.formula,
    /** A row's values from left to right, without its empty cells. */
    row,
    /** Likewise, for the first row that holds this value. */
    rowWith: (value) => row(cells.find((cell) => cell.value === value)?.row),
    attributes: (element, attribute) => all(root, element).map((found) => found.getAttribute(attribute)),
  };
}

export function readXlsx(file) {
  const parts = new Map(new AdmZip(Buffer.from(file)).getEntries().map((entry) => [entry.entryName, entry.getData()]));
  const text = (path) => parts.get(path).toString();
  const xml = (path) =>
    new DOMParser({ onError: onErrorStopParsing }).parseFromString(text(path), 'text/xml').documentElement;
  const strings = all(xml('xl/sharedStrings.xml'), 'si').map((item) => unescaped(textOf(item)));
  const relations = all(xml('xl/_rels/workbook.xml.rels'), 'Relationship');
  const sheets = all(xml('xl/workbook.xml'), 'sheet').map((tab) => {
    const target = relations
      .find((relation) => relation.getAttribute('Id') === tab.getAttribute('r:id'))
      .getAttribute('Target');
    return readSheet(tab.getAttribute('name'), xml(target.startsWith('/') ? target.slice(1) : `xl/${target}`), strings);
  });

  function formatOf({ style }) {
    const styles = xml('xl/styles.xml');
    const id = all(all(styles, 'cellXfs')[0], 'xf')[style].getAttribute('numFmtId');
    return all(styles, 'numFmt')
      .find((format) => format.getAttribute('numFmtId') === id)
      ?.getAttribute('formatCode');
  }

  return {
    parts,
    text,
    xml,
    sheets,
    formatOf,
    sheet: (name = sheets[0].name) => sheets.find((sheet) => sheet.name === name),
  };
}

/** The number that a workbook stores for a day. */
export const serialOf = (day) => Date.parse(day) / 86_400_000 + 25_569;
