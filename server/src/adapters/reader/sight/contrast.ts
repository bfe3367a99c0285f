import type { Pixels } from '../../../core/pictures';
import { Photo } from './photo';

const SAMPLING_STEP = 3;

function shadesOf({ data }: Pick<Pixels, 'data'>): { ink: number; paper: number } {
  const counts = new Int32Array(256);
  for (let at = 0; at < data.length; at += SAMPLING_STEP) {
    const shade = data[at] ?? 0;
    counts[shade] = (counts[shade] ?? 0) + 1;
  }
  const percentile = (share: number) => {
    let rest = (data.length / SAMPLING_STEP) * share;
    return counts.findIndex((count) => (rest -= count) <= 0);
  };
  return { ink: percentile(0.01), paper: percentile(0.995) };
}

/** How much of the light the ink takes, which is the same in shadow as under a lamp. */
export function inkStrength(pixels: Pixels): number {
  const { ink, paper } = shadesOf(pixels);
  return (paper - ink) / (paper + 1);
}

/** Makes the darkest ink black and the paper white, for faded print and dim rooms. */
export function withFullContrast(pixels: Pixels): Pixels {
  const { ink, paper } = shadesOf(pixels);
  // The floor keeps the grain of blank paper from turning into ink.
  const gain = 255 / Math.max(40, paper - ink);
  const stretched = new Uint8ClampedArray(256).map((_, shade) => 255 - (paper - shade) * gain);
  const data = new Uint8ClampedArray(pixels.data);
  for (let at = 0; at < data.length; at++) data[at] = stretched[data[at] ?? 0] ?? 0;
  return { ...pixels, data };
}

const TILE = 16;
/** A shadow leaves at least this share of the light. What is darker is the table. */
const DEEPEST_SHADOW = 0.35;

/** Lifts shadows, by taking the lightest shade of each tile for the paper there. */
export function evenlyLit({ data, width, height }: Pixels): Pixels {
  const [columns, rows] = [Math.ceil(width / TILE), Math.ceil(height / TILE)];
  const lightest = new Uint8ClampedArray(columns * rows);
  lightest.fill(1 + DEEPEST_SHADOW * shadesOf({ data }).paper);
  for (let y = 0; y < height; y += SAMPLING_STEP) {
    for (let x = 0; x < width; x += SAMPLING_STEP) {
      const tile = Math.floor(y / TILE) * columns + Math.floor(x / TILE);
      lightest[tile] = Math.max(lightest[tile] ?? 0, data[y * width + x] ?? 0);
    }
  }
  const tiles = new Photo({ data: lightest, width: columns, height: rows, channels: 1 });
  const lit = tiles.cut(tiles.frame, width, height);
  const shades = lit.data;
  for (let at = 0; at < shades.length; at++) shades[at] = (255 * (data[at] ?? 0)) / (shades[at] ?? 1);
  return lit;
}
