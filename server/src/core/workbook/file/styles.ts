import { format, getFormatFromId, getFormatInfo, isValidFormat } from 'numfmt';
import { append, attribute, child, children, copyOf, ensureChild, isOn, setAttributes, type Element } from './xml';

export const DAY_FORMAT = String.raw`dd\.mm\.yyyy`;
export const MONEY_FORMAT = '#,##0.00';

/** The built-in short date, which follows the computer's region. */
const SHORT_DATE_ID = 14;
export const FIRST_CUSTOM_FORMAT_ID = 164;
const DEFAULT_FONT_SIZE = 11;

export type FormatKind = 'general' | 'text' | 'date' | 'percent' | 'whole' | 'decimal';

export interface Look {
  format: string;
  kind: FormatKind;
  fontSize: number;
  bold: boolean;
  bordered: boolean;
  shaded: boolean;
}

export interface StyleChange {
  format?: string;
  wrap?: boolean;
  /** Keeps a text that starts like a formula a text when someone edits its cell. */
  quoted?: boolean;
}

function kindOf(code: string): FormatKind {
  const { type, isDate, isPercent, isText, maxDecimals } = getFormatInfo(code);
  if (isDate) return 'date';
  if (isPercent) return 'percent';
  if (isText) return 'text';
  if (type === 'general') return 'general';
  return maxDecimals > 0 ? 'decimal' : 'whole';
}

/** A number as Excel shows it in Turkey. */
export const shown = (number: number, look: Look): string =>
  format(look.format, number, { locale: 'tr', throws: false }).trim();

/** The workbook's cell styles. New ones go at the end, so the form's own keep their numbers. */
export class Styles {
  readonly #root: Element;
  readonly #lists: Record<'formats' | 'fonts' | 'fills' | 'borders' | 'styles', Element[]>;
  readonly #looks: Look[] = [];
  readonly #variants = new Map<string, number>();

  constructor(root: Element) {
    const list = (parent: string, name: string) => children(child(root, parent), name, 'AlternateContent');
    this.#root = root;
    this.#lists = {
      formats: list('numFmts', 'numFmt'),
      fonts: list('fonts', 'font'),
      fills: list('fills', 'fill'),
      borders: list('borders', 'border'),
      styles: list('cellXfs', 'xf'),
    };
  }

  look = (style: number): Look => (this.#looks[style] ??= this.#read(style));

  variant(style: number, change: StyleChange): number {
    const key = `${style} ${change.wrap} ${change.quoted} ${change.format}`;
    let variant = this.#variants.get(key);
    if (variant === undefined) this.#variants.set(key, (variant = this.#add(style, change)));
    return variant;
  }

  #read(style: number): Look {
    const { formats, fonts, fills, borders, styles } = this.#lists;
    const id = (name: string) => Number(attribute(styles[style], name));
    const custom = formats.find((element) => Number(attribute(element, 'numFmtId')) === id('numFmtId'));
    const builtIn = id('numFmtId') === SHORT_DATE_ID ? DAY_FORMAT : getFormatFromId(id('numFmtId'));
    const declared = attribute(custom, 'formatCode') || builtIn;
    const code = declared && isValidFormat(declared) ? declared : 'General';
    const font = fonts[id('fontId')];
    const bold = child(font, 'b');
    const sides = children(borders[id('borderId')], 'left', 'right', 'bottom');
    return {
      format: code,
      kind: kindOf(code),
      fontSize: Number(attribute(child(font, 'sz'), 'val')) || DEFAULT_FONT_SIZE,
      bold: bold !== undefined && isOn(attribute(bold, 'val') || '1'),
      bordered: sides.some((side) => !['', 'none'].includes(attribute(side, 'style'))),
      shaded: attribute(child(fills[id('fillId')], 'patternFill'), 'patternType') === 'solid',
    };
  }

  #add(style: number, change: StyleChange): number {
    const { styles } = this.#lists;
    const [original, list] = [styles[style], child(this.#root, 'cellXfs')];
    if (!original || !list) return style;
    const copy = copyOf(original);
    if (change.format) setAttributes(copy, { numFmtId: this.#formatId(change.format), applyNumberFormat: 1 });
    if (change.quoted) setAttributes(copy, { quotePrefix: 1 });
    if (change.wrap)
      setAttributes(ensureChild(setAttributes(copy, { applyAlignment: 1 }), 'alignment'), { wrapText: 1 });
    list.appendChild(copy);
    setAttributes(list, { count: styles.push(copy) });
    return styles.length - 1;
  }

  #formatId(code: string): string {
    const { formats } = this.#lists;
    let found = formats.find((element) => attribute(element, 'formatCode') === code);
    if (!found) {
      // Conditional formats take their ids from the same series.
      const taken = [...this.#root.getElementsByTagNameNS('*', 'numFmt')].map((used) =>
        Number(attribute(used, 'numFmtId')),
      );
      const list = ensureChild(this.#root, 'numFmts');
      found = append(list, 'numFmt', {
        numFmtId: Math.max(FIRST_CUSTOM_FORMAT_ID - 1, ...taken) + 1,
        formatCode: code,
      });
      setAttributes(list, { count: formats.push(found) });
    }
    return attribute(found, 'numFmtId');
  }
}
