import type { Engines } from '../engines';
import { framesOn } from './blobs';
import { boundsOf, facing, frameOf, turn, weightedQuantile, type Bounds, type Frame } from './frame';
import { inkStrength, withFullContrast, type Photo } from './photo';

/** The runs of text on a picture, and the direction in which they read. */
export interface Layout {
  frames: Frame[];
  direction: number;
}

/** The detector's time and memory grow with its pixels. */
const PIXELS = { glance: 200_000, stare: 1_200_000, atOnce: 640_000, inAll: 2_000_000 };
const LONGEST_SIDE = 3200;
const DETECTOR_STRIDE = 32;
/** More runs than the fullest invoice has. It bounds the time that any picture can take. */
const MOST_FRAMES = 500;
const SIDES = ['left', 'right', 'top', 'bottom'] as const;

const scaleFor = ({ width, height }: Frame, pixels: number) => Math.sqrt(pixels / (width * height));

export const isLine = ({ width, height }: Frame): boolean => width > 3 * height;

const heightAt = (share: number, frames: readonly Frame[]) =>
  weightedQuantile(
    frames,
    ({ height }) => height,
    ({ width, height }) => width / height,
    share,
  );

export const lineHeight = (frames: readonly Frame[]): number => heightAt(0.5, frames);

/** Beside a page with larger print, the receipt's own is what must be made out. */
const smallLineHeight = ({ frames }: Layout) => Math.min(lineHeight(frames), 1.35 * heightAt(0.15, frames));

/** The direction that most of the text shares, give or take a half turn. */
function commonDirection(frames: Frame[]): number {
  const lines = frames.filter(isLine);
  const sum = (part: (angle: number) => number) =>
    lines.reduce((total, { angle, width, height }) => total + (part(2 * angle) * width) / height, 0);
  const rough = Math.atan2(sum(Math.sin), sum(Math.cos)) / 2;
  return weightedQuantile(
    lines,
    (line) => facing(line, rough).angle,
    ({ width }) => width,
  );
}

/** A tall view is taken in overlapping halves. */
async function framesIn(engines: Engines, photo: Photo, view: Frame, scale: number): Promise<Frame[]> {
  const strides = (length: number) => Math.max(1, Math.ceil((length * scale) / DETECTOR_STRIDE)) * DETECTOR_STRIDE;
  const [columns, rows] = [strides(view.width), strides(view.height)];
  const onPicture = (x: number, y: number) => {
    const offset = turn({ x, y }, view.angle);
    return { x: view.x + offset.x, y: view.y + offset.y };
  };

  if (columns * rows > PIXELS.atOnce) {
    const frames: Frame[] = [];
    for (const side of [-1, 1]) {
      const half = {
        ...view,
        ...onPicture(0, (side * view.height) / 4),
        height: view.height / 2 + (2 * DETECTOR_STRIDE) / scale,
      };
      const isOwn = ({ x, y }: Frame) => side * turn({ x: x - view.x, y: y - view.y }, -view.angle).y > -4 / scale;
      const isNew = (frame: Frame) =>
        frames.every(({ x, y, width, height }) => {
          const apart = turn({ x: x - frame.x, y: y - frame.y }, -view.angle);
          return Math.abs(apart.x) > width / 2 || Math.abs(apart.y) > height / 3;
        });
      frames.push(...(await framesIn(engines, photo, half, scale)).filter(isOwn).filter(isNew));
    }
    return frames;
  }

  const cutting = photo.cut({ ...view, width: columns / scale, height: rows / scale }, columns, rows);
  return framesOn(await engines.detect(withFullContrast(cutting))).map(({ x, y, width, height, angle, sag }) => ({
    ...onPicture((x - columns / 2) / scale, (y - rows / 2) / scale),
    width: width / scale,
    height: height / scale,
    angle: view.angle + angle,
    sag: sag / scale,
  }));
}

async function detect(engines: Engines, photo: Photo, view: Frame, wantedScale: number): Promise<Layout> {
  const scale = Math.min(wantedScale, scaleFor(view, PIXELS.inAll), LONGEST_SIDE / Math.max(view.width, view.height));
  const frames = (await framesIn(engines, photo, view, scale))
    .toSorted((a, b) => b.width - a.width)
    .slice(0, MOST_FRAMES);
  const common = commonDirection(frames);
  const direction = common + Math.PI * Math.round((view.angle - common) / Math.PI);
  return { frames: frames.map((frame) => facing(frame, direction)), direction };
}

/** Where the body of the text lies, leaving out stray marks far to either side. */
function extentOf({ frames, direction }: Layout): Bounds {
  const spans = frames.map((frame) => ({ frame, ...boundsOf([frame], direction) }));
  const middle = (edge: 'left' | 'right') =>
    weightedQuantile(
      spans,
      (span) => span[edge],
      ({ frame }) => frame.width ** 2,
    );
  const [left, right] = [middle('left'), middle('right')];
  const near = spans.filter(
    (span) => isLine(span.frame) || (span.right > 1.5 * left - right / 2 && span.left < 1.5 * right - left / 2),
  );
  return boundsOf(
    near.map(({ frame }) => frame),
    direction,
  );
}

/**
 * Looks at just the text, straightened and scaled so that a line is `linePixels` high. If that shows the text to be
 * smaller, more tilted or more widespread than it seemed, it looks once more.
 */
export async function closeUp(
  engines: Engines,
  photo: Photo,
  seen: Layout,
  linePixels: number,
  retries = 2,
): Promise<Layout> {
  if (!seen.frames.some(isLine)) return seen;
  const line = smallLineHeight(seen);
  const [text, picture] = [extentOf(seen), boundsOf([photo.frame], seen.direction)];
  const view = {
    left: Math.max(picture.left, text.left - 1.5 * line),
    right: Math.min(picture.right, text.right + 2 * line),
    top: Math.max(picture.top, text.top - 5 * line),
    bottom: Math.min(picture.bottom, text.bottom + 3 * line),
  };
  const layout = await detect(engines, photo, frameOf(view, seen.direction), linePixels / line);

  const found = boundsOf(withoutGhosts(photo, layout, 0.5).frames.filter(isLine), seen.direction);
  const isCutOff = SIDES.some(
    (side) => view[side] !== picture[side] && Math.abs(view[side] - found[side]) < (side === 'top' ? 2 : 0.5) * line,
  );
  const wasMisjudged = Math.abs(layout.direction - seen.direction) > 0.12 || smallLineHeight(layout) < 0.66 * line;
  return retries > 0 && (isCutOff || wasMisjudged) ? closeUp(engines, photo, layout, linePixels, retries - 1) : layout;
}

export type Effort = 'glance' | 'stare';

/** Finds roughly where on the whole picture the text lies. */
export const survey = (engines: Engines, photo: Photo, effort: Effort): Promise<Layout> =>
  detect(engines, photo, photo.frame, Math.min(2, scaleFor(photo.frame, PIXELS[effort])));

/** Drops what shows through from the paper's back: runs with less than `share` of the usual ink. */
export function withoutGhosts(photo: Photo, { frames, direction }: Layout, share: number): Layout {
  const inked = frames.map((frame) => ({
    frame,
    ink: inkStrength(
      photo.cut({ ...frame, height: frame.height * 0.7 }, Math.ceil((24 * frame.width) / frame.height), 20),
    ),
  }));
  const usual = weightedQuantile(
    inked,
    ({ ink }) => ink,
    ({ frame }) => frame.width / frame.height,
  );
  return { frames: inked.filter(({ ink }) => ink >= share * usual).map(({ frame }) => frame), direction };
}
