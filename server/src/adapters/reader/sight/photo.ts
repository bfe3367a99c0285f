import type { Pixels } from '../../../core/pictures';
import type { Frame } from './frame';

const blank = (width: number, height: number): Pixels => ({
  data: new Uint8ClampedArray(width * height),
  width,
  height,
  channels: 1,
});

function halved({ data, width, height }: Pixels): Pixels {
  const half = blank(width >> 1, height >> 1);
  for (let y = 0, to = 0; y < half.height; y++) {
    for (let x = 0, at = 2 * y * width; x < half.width; x++, at += 2) {
      half.data[to++] =
        ((data[at] ?? 0) + (data[at + 1] ?? 0) + (data[at + width] ?? 0) + (data[at + width + 1] ?? 0)) >> 2;
    }
  }
  return half;
}

/** Bilinear. Beyond the picture its edge goes on. */
function shadeAt({ data, width, height }: Pixels, atX: number, atY: number): number {
  const x = Math.max(0, Math.min(width - 1.001, atX - 0.5));
  const y = Math.max(0, Math.min(height - 1.001, atY - 0.5));
  const right = x - (x | 0);
  const down = y - (y | 0);
  const at = (y | 0) * width + (x | 0);
  const upper = (data[at] ?? 0) * (1 - right) + (data[at + 1] ?? 0) * right;
  const lower = (data[at + width] ?? 0) * (1 - right) + (data[at + width + 1] ?? 0) * right;
  return upper * (1 - down) + lower * down;
}

/** A grey picture from which any frame can be cut straight, at any size. */
export class Photo {
  readonly frame: Frame;
  #half?: Photo;

  constructor(readonly pixels: Pixels) {
    const { width, height } = pixels;
    this.frame = { x: width / 2, y: height / 2, width, height, angle: 0, sag: 0 };
  }

  cut({ x, y, width, height, angle, sag }: Frame, columns: number, rows: number): Pixels {
    // Sampling skips thin strokes once its steps near two pixels.
    if (Math.min(width / columns, height / rows) > 1.7) {
      this.#half ??= new Photo(halved(this.pixels));
      const frame = { x: x / 2, y: y / 2, width: width / 2, height: height / 2, angle, sag: sag / 2 };
      return this.#half.cut(frame, columns, rows);
    }
    const cutting = blank(columns, rows);
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    for (let row = 0, to = 0; row < rows; row++) {
      for (let column = 0; column < columns; column++) {
        const share = (column + 0.5) / columns - 0.5;
        const along = share * width;
        const across = ((row + 0.5) / rows - 0.5) * height + 4 * sag * share * share;
        cutting.data[to++] = shadeAt(this.pixels, x + along * cos - across * sin, y + along * sin + across * cos);
      }
    }
    return cutting;
  }
}

function shadesOf({ data }: Pixels): { ink: number; paper: number } {
  const counts = new Uint32Array(256);
  for (let at = 0; at < data.length; at++) {
    const shade = data[at] ?? 0;
    counts[shade] = (counts[shade] ?? 0) + 1;
  }
  const percentile = (share: number) => {
    let rest = data.length * share;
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
  const data = new Uint8ClampedArray(pixels.data);
  for (let at = 0; at < data.length; at++) data[at] = 255 - (paper - (data[at] ?? 0)) * gain;
  return { ...pixels, data };
}
