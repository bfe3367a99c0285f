import type { TextMap } from '../engines';
import { turn, type Frame } from './frame';

const PIXEL_THRESHOLD = 0.3;
const BLOB_THRESHOLD = 0.5;
/** The detector marks only the core of a line. This is the ratio by which PP-OCR grows it back. */
const UNCLIP = 1.6;
const FEWEST_PIXELS = 10;

/** Marked pixels that touch, by their places in the map, and the sum of their odds. */
interface Blob {
  pixels: number[];
  odds: number;
}

/** Takes a blob off the map. */
function lift(start: number, map: Float32Array, width: number): Blob {
  const blob: Blob = { pixels: [], odds: 0 };
  function take(at: number) {
    const odds = map[at] ?? 0;
    if (odds <= PIXEL_THRESHOLD) return;
    map[at] = 0;
    blob.pixels.push(at);
    blob.odds += odds;
  }
  take(start);
  for (const at of blob.pixels) {
    if (at % width > 0) take(at - 1);
    if (at % width < width - 1) take(at + 1);
    if (at >= width) take(at - width);
    if (at + width < map.length) take(at + width);
  }
  return blob;
}

/** A blob's centre, and the angle of its long axis. */
function axisOf(pixels: number[], width: number) {
  let [sumX, sumY, sumXY, sumSquares] = [0, 0, 0, 0];
  for (const at of pixels) {
    const x = at % width;
    const y = (at - x) / width;
    sumX += x;
    sumY += y;
    sumXY += x * y;
    sumSquares += x * x - y * y;
  }
  const [x, y] = [sumX / pixels.length, sumY / pixels.length];
  return { x, y, angle: Math.atan2(2 * (sumXY - x * sumY), sumSquares - x * sumX + y * sumY) / 2 };
}

/** Lays a line along the blob's long axis, and bends it by a least-squares parabola. */
function frameAround(pixels: number[], mapWidth: number): Frame {
  const axis = axisOf(pixels, mapWidth);
  const [cos, sin] = [Math.cos(axis.angle), Math.sin(axis.angle)];
  // The means of powers of x, along the axis, and y, across it.
  let [left, right, xx, xxxx, xxy, yy] = [0, 0, 0, 0, 0, 0];
  for (const at of pixels) {
    const column = (at % mapWidth) - axis.x;
    const row = Math.floor(at / mapWidth) - axis.y;
    const x = column * cos + row * sin;
    const y = row * cos - column * sin;
    left = Math.min(left, x);
    right = Math.max(right, x);
    xx += (x * x) / pixels.length;
    xxxx += (x * x * x * x) / pixels.length;
    xxy += (x * x * y) / pixels.length;
    yy += (y * y) / pixels.length;
  }

  const length = right - left + 1;
  const isLong = length * length > 12 * pixels.length;
  const bend = isLong ? xxy / (xxxx - xx * xx) : 0;
  // A band of even thickness t has a variance of t² / 12 across it.
  const thickness = Math.sqrt(1 + 12 * (yy - bend * xxy));

  const growth = (UNCLIP * length * thickness) / (length + thickness);
  const middle = turn({ x: (left + right) / 2, y: -bend * xx }, axis.angle);
  const width = length + growth;
  return {
    x: axis.x + middle.x + 0.5,
    y: axis.y + middle.y + 0.5,
    width,
    height: thickness + growth,
    angle: axis.angle,
    sag: (bend * width ** 2) / 4,
  };
}

/** A frame for each run of text that the detector marked, in the map's own pixels. */
export function framesOn({ odds, width }: TextMap): Frame[] {
  const map = odds.slice();
  const blobs: Blob[] = [];
  for (let at = 0; at < map.length; at++) if ((map[at] ?? 0) > PIXEL_THRESHOLD) blobs.push(lift(at, map, width));
  return blobs
    .filter((blob) => blob.pixels.length >= FEWEST_PIXELS && blob.odds > BLOB_THRESHOLD * blob.pixels.length)
    .map(({ pixels }) => frameAround(pixels, width));
}
