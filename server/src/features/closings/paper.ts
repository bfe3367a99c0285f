import { createRequire } from 'node:module';
import PDFDocument from 'pdfkit';

/** A4, in points. */
export const PAGE = { left: 40, top: 40, width: 515, bottom: 790 };

const FOOTER_Y = 806;
const INK = '#0E1519';
const MUTED = '#505E68';
const HAIRLINE = '#C5CDD3';

// PDF's built-in fonts have no ı, ğ, ş or ₺.
const fontFile = (name: string) => createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);
const REGULAR = fontFile('DejaVuSansCondensed');
const BOLD = fontFile('DejaVuSansCondensed-Bold');

const STYLES = {
  title: { font: BOLD, size: 17, color: INK },
  heading: { font: BOLD, size: 10.5, color: INK },
  body: { font: REGULAR, size: 8.5, color: INK },
  strong: { font: BOLD, size: 8.5, color: INK },
  note: { font: REGULAR, size: 7.5, color: MUTED },
};
export type Style = keyof typeof STYLES;

export interface Fit {
  width: number;
  align?: 'left' | 'center' | 'right';
  /** Keeps the text on one line, with an ellipsis or in smaller type. Otherwise it wraps. */
  overflow?: 'cut' | 'shrink';
}

interface Place extends Fit {
  x: number;
  y: number;
}

/** What people type may hold line breaks, and control characters or emoji that would print as boxes. */
const printable = (text: string) => text.normalize().replace(/[\s\p{Cc}\p{Cf}\p{Emoji_Presentation}]+/gu, ' ');

export const joined = (...parts: (string | false | null)[]): string => parts.filter(Boolean).join(' · ');

/** Numbered A4 pages that fill from the top. */
export class Paper {
  readonly pdf: PDFKit.PDFDocument;
  /** Where the next thing goes. */
  y = PAGE.top;
  #pageNumber = 0;
  readonly #footer: { text: string; pageWord: string };

  constructor(options: PDFKit.PDFDocumentOptions, footer: { text: string; pageWord: string }) {
    this.pdf = new PDFDocument({ ...options, size: 'A4', margin: 0, autoFirstPage: false });
    this.#footer = footer;
  }

  turnPage(): void {
    this.pdf.addPage();
    this.y = PAGE.top;
    const place = { x: PAGE.left, y: FOOTER_Y, width: PAGE.width };
    this.write(this.#footer.text, 'note', { ...place, width: PAGE.width - 60, overflow: 'cut' });
    this.write(`${this.#footer.pageWord} ${++this.#pageNumber}`, 'note', { ...place, align: 'right' });
  }

  hasRoomFor(height: number): boolean {
    return this.y + height <= PAGE.bottom;
  }

  heightOf(text: string, style: Style, { width, overflow }: Fit): number {
    if (!text) return 0;
    const pdf = this.#setIn(style);
    return overflow ? pdf.currentLineHeight() : pdf.heightOfString(printable(text), { width });
  }

  /** Answers with the y at which the text ends. */
  write(text: string, style: Style, { x, y, overflow, ...box }: Place): number {
    if (!text) return y;
    const { color, size } = STYLES[style];
    const pdf = this.#setIn(style).fillColor(color);
    if (overflow === 'shrink') pdf.fontSize(size * Math.min(1, (box.width - 1) / pdf.widthOfString(text)));
    const cutting = overflow === 'cut' && { height: pdf.currentLineHeight(), ellipsis: true };
    return pdf.text(printable(text), x, y, { ...box, ...cutting }).y;
  }

  rule({ x, y, width }: Place, strong = false): void {
    this.pdf.moveTo(x, y).lineTo(x + width, y);
    this.pdf.lineWidth(strong ? 0.9 : 0.4).stroke(strong ? INK : HAIRLINE);
  }

  box({ x, y, width }: Place, height: number): void {
    this.pdf.rect(x, y, width, height).lineWidth(0.5).stroke(MUTED);
  }

  #setIn(style: Style): PDFKit.PDFDocument {
    return this.pdf.font(STYLES[style].font).fontSize(STYLES[style].size);
  }
}
