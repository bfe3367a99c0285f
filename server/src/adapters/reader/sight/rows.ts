import type { Place } from '../parsing/transcript';
import { lineHeight, type Layout } from './find-text';
import { boundsOf, frameOf, turn, type Frame } from './frame';

/** A run of text: where it is on the picture, and where it would be on flat paper. */
export interface Run {
  frame: Frame;
  place: Place;
}

/** Paper curls, so the slope of the print is taken, point by point, from the long lines nearby. */
function flatten({ frames, direction }: Layout): Run[] {
  const unit = lineHeight(frames);
  const runs = frames.map((frame) => {
    const { x, y } = turn(frame, -direction);
    return {
      frame,
      x: x / unit,
      y: y / unit,
      length: frame.width / frame.height,
      slope: Math.tan(frame.angle - direction),
    };
  });
  const guides = runs.filter(({ length, slope }) => length > 2 && Math.abs(slope) < 0.4);

  function slopeAt(x: number, y: number) {
    let [sum, weights] = [0, 1e-6];
    for (const guide of guides) {
      const weight = Math.min(guide.length, 12) ** 2 / (4 + (guide.y - y) ** 2 + (guide.x - x) ** 2 / 9) ** 1.5;
      sum += weight * guide.slope;
      weights += weight;
    }
    return sum / weights;
  }

  const middle = runs.reduce((sum, { x }) => sum + x, 0) / runs.length;
  return runs.map(({ frame, x, y, length }) => {
    const step = (middle - x) / 3;
    const level = [0.5, 1.5, 2.5].reduce((at, steps) => at + step * slopeAt(x + steps * step, at), y);
    const reach = frame.width / unit / 2;
    return {
      // A short run's own angle is mostly noise.
      frame: length > 2.5 ? frame : { ...frame, angle: direction + Math.atan(slopeAt(x, y)) },
      place: { left: x - reach, right: x + reach, level, height: frame.height / unit },
    };
  });
}

/** Not a ruled line, nor the advert that runs down a till roll's edge. */
function isText({ frame: { width, height }, place }: Run): boolean {
  return height < 2 * width && !(place.height < 0.6 && width > 15 * height);
}

function fitTogether({ place: a }: Run, { place: b }: Run): boolean {
  const overlap = Math.min(a.right, b.right) - Math.max(a.left, b.left);
  const narrower = Math.min(a.right - a.left, b.right - b.left);
  return overlap < Math.min(1.5, narrower * 0.6) && Math.abs(a.level - b.level) < 0.28 * (a.height + b.height);
}

/** The detector breaks a line at wide letter gaps, even inside a number. Pieces that touch are read as one. */
function withTouchingJoined(row: Run[]): Run[] {
  return row.reduce<Run[]>((runs, run) => {
    const last = runs.at(-1);
    if (!last || run.place.left > last.place.right + 0.1) return [...runs, run];
    const [a, b] = [last.frame, run.frame];
    const angle = (a.angle * a.width + b.angle * b.width) / (a.width + b.width);
    const frame = frameOf(boundsOf([a, b], angle), angle);
    if (frame.height > 1.5 * Math.min(a.height, b.height)) return [...runs, run];
    return runs.with(-1, { frame, place: { ...last.place, right: Math.max(last.place.right, run.place.right) } });
  }, []);
}

/** Groups runs into printed rows, top to bottom and left to right. The most level pairs are joined first. */
export function rowsOf(layout: Layout): Run[][] {
  const runs = flatten(layout)
    .filter(isText)
    .toSorted((a, b) => a.place.level - b.place.level);
  const rowOf = new Map(runs.map((run) => [run, [run]]));
  const pairs = runs
    .flatMap((a, index) =>
      runs.slice(index + 1, index + 12).map((b) => ({ a, b, drop: b.place.level - a.place.level })),
    )
    .filter(({ a, b }) => fitTogether(a, b))
    .toSorted((first, second) => first.drop - second.drop);

  for (const { a, b } of pairs) {
    const [one = [], other = []] = [rowOf.get(a), rowOf.get(b)];
    if (one === other || !one.every((run) => other.every((next) => fitTogether(run, next)))) continue;
    const joined = [...one, ...other];
    for (const run of joined) rowOf.set(run, joined);
  }
  return [...new Set(rowOf.values())].map((row) =>
    withTouchingJoined(row.toSorted((a, b) => a.place.left - b.place.left)),
  );
}
