import sharp from 'sharp';
import { lettering } from './lettering';
import { dice } from './sale';
import { COLUMNS, type Line } from './till-roll';

type Dice = ReturnType<typeof dice>;

const PITCH = 15;
const LEADING = 33;
const MARGIN = 32;
const PRINT_WIDTH = COLUMNS * PITCH;
const PAPER_WIDTH = PRINT_WIDTH + 2 * MARGIN;
const TABLES = ['#7a5232', '#3b2c24', '#b58b55', '#33383d', '#55604f', '#8b8378'];

const repeat = (length: number, part: (index: number) => string) =>
  Array.from({ length }, (_, index) => part(index)).join(' ');

function print({ text, bold = false }: Line, index: number): string {
  const whole = typeof text === 'string' ? text : `${text[0]} ${text[1].padStart(COLUMNS - text[0].length - 1)}`;
  // A till narrows its letters to fit a long line.
  const pitch = Math.min(PITCH, PRINT_WIDTH / whole.length);
  const x = (PAPER_WIDTH - whole.length * pitch) / 2;
  return lettering(whole, { x, baseline: (index + 2.5) * LEADING, pitch, size: bold ? 31 : 26, bold });
}

function tornPaper(length: number, roll: Dice): string {
  const teeth = 48;
  const top = repeat(teeth + 1, (tooth) => `${(tooth * PAPER_WIDTH) / teeth},${(tooth % 2) * 5 + roll(3)}`);
  const bottom = repeat(teeth + 1, (tooth) => `${PAPER_WIDTH * (1 - tooth / teeth)},${length - (tooth % 2) * 5}`);
  const bow = roll(17) - 8;
  return `M${top} Q${PAPER_WIDTH + bow},${length / 2} ${PAPER_WIDTH},${length} L${bottom} Q${bow},${length / 2} 0,0Z`;
}

function woodGrain(width: number, height: number, roll: Dice): string {
  return repeat(46, () => {
    const curve = `M${roll(width)},0 q${roll(90) - 45},${height / 2} ${roll(40) - 20},${height}`;
    const stroke = `stroke="${roll(3) ? 'black' : 'white'}" stroke-width="${1 + roll(14)}"`;
    return `<path d="${curve}" fill="none" ${stroke} stroke-opacity="0.0${2 + roll(5)}"/>`;
  });
}

/** A JPEG of the lines on a strip of thermal paper that lies, a little askew and once folded, on a table. */
export function photograph(lines: Line[], seed: string): Promise<Buffer> {
  const roll = dice(`${seed}/photo`);
  const length = (lines.length + 4) * LEADING;
  const height = Math.max(1120, length + 160);
  const width = Math.round(height * 0.75);
  const paper = tornPaper(length, roll);
  const fold = 0.3 + roll(40) / 100;
  const placing = `translate(${width / 2 + roll(50) - 25} ${height / 2}) rotate(${(roll(70) - 35) / 10})`;

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="paper" x2="0.04" y2="1">
      <stop stop-color="#efede6"/><stop offset="0.08" stop-color="#fbfaf5"/>
      <stop offset="${fold - 0.06}" stop-color="#f7f5ef"/><stop offset="${fold}" stop-color="#e4e2da"/>
      <stop offset="${fold + 0.004}" stop-color="#fdfcf8"/><stop offset="1" stop-color="#edebe3"/>
    </linearGradient>
    <radialGradient id="lamp" cx="0.${25 + roll(50)}" cy="0.3" r="0.95">
      <stop offset="0.2" stop-opacity="0"/><stop offset="1" stop-color="#120c04" stop-opacity="0.42"/>
    </radialGradient>
    <rect width="100%" height="100%" fill="${TABLES[roll(TABLES.length)]}"/>
    ${woodGrain(width, height, roll)}
    <g transform="${placing} translate(${-PAPER_WIDTH / 2} ${-length / 2})">
      ${repeat(4, (step) => `<path d="${paper}" transform="translate(${2 + step * 3} ${3 + step * 3})" fill-opacity="0.09"/>`)}
      <path d="${paper}" fill="url(#paper)"/>
      <g fill="#22242c" fill-opacity="0.${78 + roll(18)}">${lines.map(print).join('')}</g>
    </g>
    <rect width="100%" height="100%" fill="url(#lamp)"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 74 }).toBuffer();
}
