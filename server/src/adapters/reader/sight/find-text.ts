import type { Engines } from '../engines';
import { framesOn } from './blobs';
import { boundsOf, facing, frameOf, turn, weightedMedian, type Frame } from './frame';
import { inkStrength, withFullContrast, type Photo } from './photo';

/** The runs of text on a picture, and the direction in which they read. */
export interface Layout {
  frames: Frame[];
  direction: number;
}

/** The detector's time and memory grow with its pixels. */
const GLANCE_PIXELS = 200_000;
const MOST_PIXELS = 900_000;
const DETECTOR_STRIDE = 32;
/** A glance that finds fewer lines than this may have missed small print. */
const FEW_LINES = 6;

const isLine = ({ width, height }: Frame) => width > 3 * height;

export const lineHeight = (frames: readonly Frame[]): number =>
  weightedMedian(
    frames,
    ({ height }) => height,
    ({ width, height }) => width / height,
  );

/** The direction that most of the text shares, give or take a half turn. */
function commonDirection(frames: Frame[]): number {
  const lines = frames.filter(isLine);
  const sum = (part: (angle: number) => number) =>
    lines.reduce((total, { angle, width, height }) => total + (part(2 * angle) * width) / height, 0);
  const rough = Math.atan2(sum(Math.sin), sum(Math.cos)) / 2;
  return weightedMedian(
    lines,
    (line) => facing(line, rough).angle,
    ({ width }) => width,
  );
}

async function detect(engines: Engines, photo: Photo, view: Frame, wantedScale: number): Promise<Layout> {
  const scale = Math.min(wantedScale, Math.sqrt(MOST_PIXELS / (view.width * view.height)));
  const strides = (length: number) => Math.max(1, Math.ceil((length * scale) / DETECTOR_STRIDE)) * DETECTOR_STRIDE;
  const [columns, rows] = [strides(view.width), strides(view.height)];
  const cutting = photo.cut({ ...view, width: columns / scale, height: rows / scale }, columns, rows);

  const frames = framesOn(await engines.detect(withFullContrast(cutting))).map((frame) => {
    const offset = turn({ x: (frame.x - columns / 2) / scale, y: (frame.y - rows / 2) / scale }, view.angle);
    const size = { width: frame.width / scale, height: frame.height / scale, sag: frame.sag / scale };
    return { x: view.x + offset.x, y: view.y + offset.y, angle: view.angle + frame.angle, ...size };
  });
  const common = commonDirection(frames);
  const direction = common + Math.PI * Math.round((view.angle - common) / Math.PI);
  return { frames: frames.map((frame) => facing(frame, direction)), direction };
}

/** Looks again at just the text, straightened and scaled so that a line is `linePixels` high. */
export function closeUp(
  engines: Engines,
  photo: Photo,
  { frames, direction }: Layout,
  linePixels: number,
): Promise<Layout> {
  const line = lineHeight(frames);
  const text = boundsOf(frames, direction);
  const picture = boundsOf([photo.frame], direction);
  const view = {
    left: Math.max(picture.left, text.left - 2 * line),
    right: Math.min(picture.right, text.right + 3 * line),
    top: Math.max(picture.top, text.top - 5 * line),
    bottom: Math.min(picture.bottom, text.bottom + 3 * line),
  };
  return detect(engines, photo, frameOf(view, direction), linePixels / line);
}

/** Finds roughly where the text lies. Null for a picture with none. */
export async function glance(engines: Engines, photo: Photo): Promise<Layout | null> {
  const { frame } = photo;
  let layout = await detect(
    engines,
    photo,
    frame,
    Math.min(2, Math.sqrt(GLANCE_PIXELS / (frame.width * frame.height))),
  );
  if (layout.frames.filter(isLine).length < FEW_LINES) layout = await detect(engines, photo, frame, 2);
  return layout.frames.some(isLine) ? layout : null;
}

/** Drops what shows through from the paper's back: runs with less than `share` of the usual ink. */
export function withoutGhosts(photo: Photo, { frames, direction }: Layout, share: number): Layout {
  const inked = frames.map((frame) => ({
    frame,
    ink: inkStrength(
      photo.cut({ ...frame, height: frame.height * 0.7 }, Math.ceil((24 * frame.width) / frame.height), 20),
    ),
  }));
  const usual = weightedMedian(
    inked,
    ({ ink }) => ink,
    ({ frame }) => frame.width / frame.height,
  );
  return { frames: inked.filter(({ ink }) => ink >= share * usual).map(({ frame }) => frame), direction };
}
