import type { TextMap } from '../engines';
import { turn, type Frame, type Point } from './frame';

const PIXEL_THRESHOLD = 0.3;
const BLOB_THRESHOLD = 0.5;
/** The detector marks only the core of a line. This is the ratio by which PP-OCR grows it back. */
const UNCLIP = 1.6;
const FEWEST_PIXELS = 10;

const mean = (points: Point[], value: (point: Point) => number) =>
  points.reduce((sum, point) => sum + value(point), 0) / points.length;

/** The marked pixels that touch `start`, which it adds to those `seen`. */
function blobAt(start: number, { odds, width }: TextMap, seen: Uint8Array): Point[] {
  const blob: Point[] = [];
  const pending = [start];
  for (const at of pending) {
    if (at < 0 || at >= odds.length || seen[at] || (odds[at] ?? 0) <= PIXEL_THRESHOLD) continue;
    seen[at] = 1;
    const x = at % width;
    blob.push({ x, y: (at - x) / width });
    pending.push(x > 0 ? at - 1 : at, x < width - 1 ? at + 1 : at, at - width, at + width);
  }
  return blob;
}

function blobsOf(map: TextMap): Point[][] {
  const { odds, width } = map;
  const seen = new Uint8Array(odds.length);
  const blobs: Point[][] = [];
  for (let at = 0; at < odds.length; at++) {
    if ((odds[at] ?? 0) > PIXEL_THRESHOLD && !seen[at]) blobs.push(blobAt(at, map, seen));
  }
  return blobs.filter(
    (blob) => blob.length >= FEWEST_PIXELS && mean(blob, ({ x, y }) => odds[y * width + x] ?? 0) > BLOB_THRESHOLD,
  );
}

/** Lays a line along the blob's long axis, and bends it by a least-squares parabola. */
function frameAround(blob: Point[]): Frame {
  const [cx, cy] = [mean(blob, ({ x }) => x), mean(blob, ({ y }) => y)];
  const covariance = mean(blob, ({ x, y }) => (x - cx) * (y - cy));
  const angle =
    Math.atan2(
      2 * covariance,
      mean(blob, ({ x, y }) => (x - cx) ** 2 - (y - cy) ** 2),
    ) / 2;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const level = blob.map(({ x, y }) => ({ x: (x - cx) * cos + (y - cy) * sin, y: (y - cy) * cos - (x - cx) * sin }));

  const left = level.reduce((least, { x }) => Math.min(least, x), 0);
  const right = level.reduce((most, { x }) => Math.max(most, x), 0);
  const length = right - left + 1;
  const spread = mean(level, ({ x }) => x * x);
  const isLong = length * length > 12 * blob.length;
  const bend = isLong
    ? mean(level, ({ x, y }) => (x * x - spread) * y) / mean(level, ({ x }) => (x * x - spread) ** 2)
    : 0;
  // A band of even thickness t has a variance of t² / 12 across it.
  const thickness = Math.sqrt(1 + 12 * mean(level, ({ x, y }) => (y - bend * (x * x - spread)) ** 2));

  const growth = (UNCLIP * length * thickness) / (length + thickness);
  const middle = turn({ x: (left + right) / 2, y: -bend * spread }, angle);
  const width = length + growth;
  return {
    x: cx + middle.x + 0.5,
    y: cy + middle.y + 0.5,
    width,
    height: thickness + growth,
    angle,
    sag: (bend * width ** 2) / 4,
  };
}

/** A frame for each run of text that the detector marked, in the map's own pixels. */
export const framesOn = (map: TextMap): Frame[] => blobsOf(map).map(frameAround);
