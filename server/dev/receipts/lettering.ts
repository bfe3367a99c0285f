import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

export const fontFile = (name: string): string =>
  createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);

const openFont = (name: string) => create(readFileSync(fontFile(name))) as Font;
const REGULAR = openFont('DejaVuSansMono');
const BOLD = openFont('DejaVuSansMono-Bold');

interface Setting {
  x: number;
  baseline: number;
  /** The width of one character. */
  pitch: number;
  size: number;
  bold: boolean;
}

/** Monospaced text as SVG outlines, so that no font need be installed. */
export function lettering(text: string, { x, baseline, pitch, size, bold }: Setting): string {
  const font = bold ? BOLD : REGULAR;
  const advance = font.glyphForCodePoint(32).advanceWidth;
  const outlines = font.glyphsForString(text).map(({ path }, column) => path.translate(column * advance, 0).toSVG());
  const transform = `translate(${x} ${baseline}) scale(${pitch / advance} ${-size / font.unitsPerEm})`;
  return `<path transform="${transform}" d="${outlines.join('')}"/>`;
}
