import { FIRST_CUSTOM_FORMAT_ID } from '../file/styles';
import { escapeXml, SPREADSHEET_NAMESPACE, XML_DECLARATION } from '../file/xml';

/** Colours are six hexadecimal digits. */
export interface Style {
  format?: string;
  size?: number;
  bold?: boolean;
  colour?: string;
  fill?: string;
  /** The colour of a thin line on all four sides. */
  border?: string;
  align?: 'left' | 'center' | 'right';
  wrap?: boolean;
}

/** The place of an item in a list, to which it is added if it is new. */
const placeIn = (list: string[], item: string) => (list.includes(item) ? list.indexOf(item) : list.push(item) - 1);

const listXml = (name: string, items: string[]) =>
  items.length > 0 ? `<${name} count="${items.length}">${items.join('')}</${name}>` : '';

/** The styles of a new workbook. */
export class StyleSheet {
  readonly #formats: string[] = [];
  readonly #fonts: string[] = [];
  // Excel reserves the first two fills.
  readonly #fills = ['none', 'gray125'].map((type) => `<fill><patternFill patternType="${type}"/></fill>`);
  readonly #borders: string[] = [];
  readonly #styles: string[] = [];

  constructor() {
    this.numberOf({});
  }

  numberOf({ format, size = 10, bold, colour = '000000', fill, border, align, wrap }: Style): number {
    const font = `<font>${bold ? '<b/>' : ''}<sz val="${size}"/><color rgb="FF${colour}"/><name val="Arial"/></font>`;
    const pattern = `<fill><patternFill patternType="solid"><fgColor rgb="FF${fill}"/></patternFill></fill>`;
    const sides = ['left', 'right', 'top', 'bottom'].map((side) =>
      border ? `<${side} style="thin"><color rgb="FF${border}"/></${side}>` : `<${side}/>`,
    );
    const ids = [
      `numFmtId="${format ? FIRST_CUSTOM_FORMAT_ID + placeIn(this.#formats, format) : 0}"`,
      `fontId="${placeIn(this.#fonts, font)}"`,
      `fillId="${fill ? placeIn(this.#fills, pattern) : 0}"`,
      `borderId="${placeIn(this.#borders, `<border>${sides.join('')}<diagonal/></border>`)}"`,
    ];
    const applied = 'applyNumberFormat="1" applyFont="1" applyFill="1" applyBorder="1" applyAlignment="1"';
    const alignment = `<alignment horizontal="${align ?? 'general'}" vertical="center"${wrap ? ' wrapText="1"' : ''}/>`;
    return placeIn(this.#styles, `<xf ${ids.join(' ')} xfId="0" ${applied}>${alignment}</xf>`);
  }

  xml(): string {
    const formats = this.#formats.map(
      (code, index) => `<numFmt numFmtId="${FIRST_CUSTOM_FORMAT_ID + index}" formatCode="${escapeXml(code)}"/>`,
    );
    return [
      `${XML_DECLARATION}<styleSheet xmlns="${SPREADSHEET_NAMESPACE}">`,
      listXml('numFmts', formats),
      listXml('fonts', this.#fonts),
      listXml('fills', this.#fills),
      listXml('borders', this.#borders),
      listXml('cellStyleXfs', ['<xf numFmtId="0" fontId="0" fillId="0" borderId="0"/>']),
      listXml('cellXfs', this.#styles),
      listXml('cellStyles', ['<cellStyle name="Normal" xfId="0" builtinId="0"/>']),
      '</styleSheet>',
    ].join('');
  }
}
