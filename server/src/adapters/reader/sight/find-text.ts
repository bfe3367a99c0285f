import type { Engines } from '../engines';
import { framesIn } from './bands';
import { boundsOf, facing, frameOf, weightedQuantile, type Bounds, type Frame } from './frame';
import type { Photo } from './photo';
import { inkStrength } from './contrast';

/** The runs of text on a picture, and the direction in which they read. */
export interface Layout {
  frames: Frame[];
  direction: number;
}

/** The detector's time grows with its pixels. */
const PIXELS = { glance: 200_000, stare: 1_000_000, inAll: 2_000_000 };
const LONGEST_SIDE = 3200;
/** More runs than the fullest invoice has. It bounds the time that any picture can take. */
const MOST_FRAMES = 500;

type Side = keyof Bounds;
const SIDES: Side[] = ['left', 'right', 'top', 'bottom'];
/** How much paper a close-up takes in around the text, in lines. A name may stand well above the rest. */
const MARGINS: Bounds = { left: 1.5, right: 2, top: 5, bottom: 3 };
const WIDE_MARGIN = 16;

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

/** The sides of a view that cut through text: those which a word's worth of letters touches. */
function sidesCutting({ frames }: Layout, view: Bounds, direction: number, line: number): Side[] {
  return SIDES.filter((side) => {
    const reach = (side === 'top' ? 2 : 0.5) * line;
    const touching = frames.filter((frame) => Math.abs(boundsOf([frame], direction)[side] - view[side]) < reach);
    return touching.reduce((letters, { width, height }) => letters + width / height, 0) > 3;
  });
}

/**
 * Looks at just the text, straightened and scaled so that a line is `linePixels` high. If that shows the text to be
 * smaller, more tilted or more widespread than it seemed, it looks again.
 */
export async function closeUp(engines: Engines, photo: Photo, rough: Layout, linePixels: number): Promise<Layout> {
  let seen = rough;
  let cutSides: Side[] = [];
  for (let tries = 0; tries < 3 && seen.frames.some(isLine); tries++) {
    const { direction } = seen;
    const line = smallLineHeight(seen);
    const [text, picture] = [extentOf(seen), boundsOf([photo.frame], direction)];
    const margin = (side: Side) => (cutSides.includes(side) ? WIDE_MARGIN : MARGINS[side]) * line;
    const view = {
      left: Math.max(picture.left, text.left - margin('left')),
      right: Math.min(picture.right, text.right + margin('right')),
      top: Math.max(picture.top, text.top - margin('top')),
      bottom: Math.min(picture.bottom, text.bottom + margin('bottom')),
    };
    seen = await detect(engines, photo, frameOf(view, direction), linePixels / line);

    const inked = withoutGhosts(photo, seen, 0.5);
    cutSides = sidesCutting(inked, view, direction, line).filter((side) => view[side] !== picture[side]);
    const wasMisjudged = Math.abs(seen.direction - direction) > 0.12 || smallLineHeight(seen) < 0.66 * line;
    if (cutSides.length === 0 && !wasMisjudged) break;
  }
  return seen;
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
