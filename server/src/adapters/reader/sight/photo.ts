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
  const { data: shades, width: columns, height: rows } = half;
  for (let y = 0, to = 0; y < rows; y++) {
    for (let x = 0, at = 2 * y * width; x < columns; x++, at += 2) {
      shades[to++] =
        ((data[at] ?? 0) + (data[at + 1] ?? 0) + (data[at + width] ?? 0) + (data[at + width + 1] ?? 0)) >> 2;
    }
  }
  return half;
}

const within = (length: number, at: number) => (at < 0 ? 0 : at > length - 1.001 ? length - 1.001 : at);

/** Bilinear. Beyond the picture its edge goes on. */
function sampled({ data, width, height }: Pixels, frame: Frame, columns: number, rows: number): Pixels {
  const [cos, sin] = [Math.cos(frame.angle), Math.sin(frame.angle)];
  // The frame's middle line, which sags.
  const [xs, ys] = [new Float64Array(columns), new Float64Array(columns)];
  for (let column = 0; column < columns; column++) {
    const share = (column + 0.5) / columns - 0.5;
    const drop = 4 * frame.sag * share * share;
    xs[column] = frame.x - 0.5 + share * frame.width * cos - drop * sin;
    ys[column] = frame.y - 0.5 + share * frame.width * sin + drop * cos;
  }

  const cutting = blank(columns, rows);
  const shades = cutting.data;
  for (let row = 0, to = 0; row < rows; row++) {
    const across = ((row + 0.5) / rows - 0.5) * frame.height;
    for (let column = 0; column < columns; column++) {
      const x = within(width, (xs[column] ?? 0) - across * sin);
      const y = within(height, (ys[column] ?? 0) + across * cos);
      const right = x - (x | 0);
      const down = y - (y | 0);
      const at = (y | 0) * width + (x | 0);
      const upper = (data[at] ?? 0) * (1 - right) + (data[at + 1] ?? 0) * right;
      const lower = (data[at + width] ?? 0) * (1 - right) + (data[at + width + 1] ?? 0) * right;
      shades[to++] = upper * (1 - down) + lower * down;
    }
  }
  return cutting;
}

/** A grey picture from which any frame can be cut straight, at any size. */
export class Photo {
  readonly pixels: Pixels;
  readonly frame: Frame;
  #half?: Photo;

  constructor({ data, width, height }: Pixels) {
    // The loops over pixels are quick only while they meet one type of array.
    this.pixels = {
      data: new Uint8ClampedArray(data.buffer, data.byteOffset, data.length),
      width,
      height,
      channels: 1,
    };
    this.frame = { x: width / 2, y: height / 2, width, height, angle: 0, sag: 0 };
  }

  cut({ x, y, width, height, angle, sag }: Frame, columns: number, rows: number): Pixels {
    // Sampling skips thin strokes once its steps near two pixels.
    if (Math.min(width / columns, height / rows) <= 1.7)
      return sampled(this.pixels, { x, y, width, height, angle, sag }, columns, rows);
    this.#half ??= new Photo(halved(this.pixels));
    const frame = { x: x / 2, y: y / 2, width: width / 2, height: height / 2, angle, sag: sag / 2 };
    return this.#half.cut(frame, columns, rows);
  }
}
