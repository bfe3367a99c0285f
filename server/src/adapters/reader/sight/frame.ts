export interface Point {
  x: number;
  y: number;
}

/** A rectangle on a picture, given by its centre and turned clockwise by `angle` radians. */
export interface Frame extends Point {
  width: number;
  height: number;
  angle: number;
  /** On curled paper a line is an arc: how far its ends lie below its middle, in pixels. */
  sag: number;
}

export function turn({ x, y }: Point, angle: number): Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** The same rectangle, described so that its width runs as nearly along `direction` as it can. */
export function facing(frame: Frame, direction: number): Frame {
  const quarters = Math.round((direction - frame.angle) / (Math.PI / 2));
  const angle = frame.angle + (quarters * Math.PI) / 2;
  if (quarters % 2 !== 0) return { ...frame, angle, width: frame.height, height: frame.width, sag: 0 };
  return { ...frame, angle, sag: quarters % 4 === 0 ? frame.sag : -frame.sag };
}

export interface Bounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** What the frames span along and across a direction. */
export function boundsOf(frames: readonly Frame[], direction: number): Bounds {
  const spans = frames.map((frame) => {
    const [cos, sin] = [Math.abs(Math.cos(frame.angle - direction)), Math.abs(Math.sin(frame.angle - direction))];
    const reach = {
      dx: (frame.width * cos + frame.height * sin) / 2,
      dy: (frame.width * sin + frame.height * cos) / 2,
    };
    return { ...turn(frame, -direction), ...reach };
  });
  return {
    left: Math.min(...spans.map(({ x, dx }) => x - dx)),
    right: Math.max(...spans.map(({ x, dx }) => x + dx)),
    top: Math.min(...spans.map(({ y, dy }) => y - dy)),
    bottom: Math.max(...spans.map(({ y, dy }) => y + dy)),
  };
}

export function frameOf({ left, right, top, bottom }: Bounds, angle: number): Frame {
  const centre = turn({ x: (left + right) / 2, y: (top + bottom) / 2 }, angle);
  return { ...centre, width: right - left, height: bottom - top, angle, sag: 0 };
}

/** The value that has `share` of the weight below it. */
export function weightedQuantile<T>(
  items: readonly T[],
  value: (item: T) => number,
  weight: (item: T) => number,
  share = 0.5,
): number {
  let rest = share * items.reduce((sum, item) => sum + weight(item), 0);
  const found = items.toSorted((a, b) => value(a) - value(b)).find((item) => (rest -= weight(item)) <= 0);
  return found === undefined ? 0 : value(found);
}
