import { SaxesParser } from 'saxes';
import { escapeText, SPREADSHEET_NAMESPACE, unescapeText, withoutPrefix, XML_DECLARATION } from './xml';

export const NO_STRINGS = `${XML_DECLARATION}<sst xmlns="${SPREADSHEET_NAMESPACE}"/>`;

function readStrings(xml: string): string[] {
  const strings: string[] = [];
  const open: string[] = [];
  let text = '';
  const parser = new SaxesParser();
  const collect = (piece: string) => {
    // `rPh` holds a reading aid, which is no part of the text.
    if (open.at(-1) === 't' && open.at(-2) !== 'rPh') text += piece;
  };
  parser.on('opentag', ({ name }) => open.push(withoutPrefix(name)));
  parser.on('text', collect);
  parser.on('cdata', collect);
  parser.on('closetag', () => {
    if (open.pop() !== 'si') return;
    strings.push(unescapeText(text));
    text = '';
  });
  parser.write(xml).close();
  return strings;
}

/** The workbook's table of texts. New ones go at its end, so the form's own keep their numbers and their formatting. */
export class SharedStrings {
  readonly own: string[];
  readonly #xml: string;
  readonly #added = new Map<string, number>();

  constructor(xml: string) {
    this.#xml = xml;
    this.own = readStrings(xml);
  }

  numberOf(text: string): number {
    let number = this.#added.get(text);
    if (number === undefined) this.#added.set(text, (number = this.own.length + this.#added.size));
    return number;
  }

  /** To be read after every sheet has been written. */
  *content(): Generator<string> {
    const [tag = '', prefix = '', attributes = ''] = /<([\w.-]+:|)sst\b([^>]*?)\/?>/.exec(this.#xml) ?? [];
    const start = this.#xml.indexOf(tag) + tag.length;
    // The two counts are optional, but each requires the other.
    const uncounted = attributes.replace(/\s(?:count|uniqueCount)=(["'])\d*\1/g, '');
    yield `${XML_DECLARATION}<${prefix}sst${uncounted}>`;
    yield this.#xml.slice(start, Math.max(start, this.#xml.search(/<(?:[\w.-]+:)?extLst|<\/(?:[\w.-]+:)?sst/)));
    for (const text of this.#added.keys()) {
      yield `<${prefix}si><${prefix}t xml:space="preserve">${escapeText(text)}</${prefix}t></${prefix}si>`;
    }
    yield `</${prefix}sst>`;
  }
}
