import type { Engines } from '../engines';
import { framesOn } from './blobs';
import { turn, type Frame, type Point } from './frame';
import type { Photo } from './photo';
import { evenlyLit, withFullContrast } from './contrast';

/** The detector's memory grows with the pixels that it takes at once. */
const MOST_PIXELS = 520_000;
const STRIDE = 32;
/** Enough for a line on the border to lie whole in the band that owns it. */
const OVERLAP = 2 * STRIDE;

const inStrides = (pixels: number) => Math.max(1, Math.ceil(pixels / STRIDE)) * STRIDE;

function onPicture(view: Frame, fromCentre: Point): Point {
  const { x, y } = turn(fromCentre, view.angle);
  return { x: view.x + x, y: view.y + y };
}

async function framesInBand(engines: Engines, photo: Photo, band: Frame, scale: number): Promise<Frame[]> {
  const [columns, rows] = [inStrides(band.width * scale), inStrides(band.height * scale)];
  const cutting = photo.cut({ ...band, width: columns / scale, height: rows / scale }, columns, rows);
  return framesOn(await engines.detect(withFullContrast(evenlyLit(cutting)))).map(
    ({ x, y, width, height, angle, sag }) => ({
      ...onPicture(band, { x: (x - columns / 2) / scale, y: (y - rows / 2) / scale }),
      width: width / scale,
      height: height / scale,
      angle: band.angle + angle,
      sag: sag / scale,
    }),
  );
}

/** The runs of text that the detector finds in a view at this scale. A large view is taken in overlapping bands. */
export async function framesIn(engines: Engines, photo: Photo, view: Frame, scale: number): Promise<Frame[]> {
  const mostRows = MOST_PIXELS / inStrides(view.width * scale);
  const count = Math.ceil((inStrides(view.height * scale) - OVERLAP) / (mostRows - OVERLAP));
  if (count <= 1) return framesInBand(engines, photo, view, scale);

  const height = view.height / count;
  const apart = (a: Point, b: Point) => turn({ x: a.x - b.x, y: a.y - b.y }, -view.angle);
  const isSame = (a: Frame, b: Frame) =>
    Math.abs(apart(a, b).x) < a.width / 2 && Math.abs(apart(a, b).y) < a.height / 3;
  const frames: Frame[] = [];
  for (let index = 0; index < count; index++) {
    const centre = onPicture(view, { x: 0, y: (index + 0.5 - count / 2) * height });
    const found = await framesInBand(engines, photo, { ...view, ...centre, height: height + OVERLAP / scale }, scale);
    const own = found.filter((frame) => Math.abs(apart(frame, centre).y) < height / 2 + 4 / scale);
    frames.push(...own.filter((frame) => !frames.some((other) => isSame(other, frame))));
  }
  return frames;
}
