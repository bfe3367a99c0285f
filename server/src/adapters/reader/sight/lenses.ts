import { fromPixels, toPixels, type Pixels } from '../../../core/pictures';
import type { Frame } from './frame';
import type { Photo } from './photo';
import { withFullContrast } from './contrast';

/** One way to show a line to an engine. A misreading seldom survives a change of lens. */
export interface Lens {
  /** Widens or narrows the letters. */
  stretch: number;
  /** Takes in more or less of the paper above and below. */
  reach: number;
  /** Blurs the dots of worn print back into strokes. */
  blur?: number;
}

export const LENSES = {
  /** Time goes by width, and till type reads as well at this one as at its own. */
  quick: { stretch: 0.6, reach: 0.9 },
  plain: { stretch: 1, reach: 1 },
  tall: { stretch: 1.1, reach: 1.2 },
  soft: { stretch: 0.85, reach: 0.95, blur: 1.2 },
} satisfies Record<string, Lens>;

const LINE_HEIGHT = 48;
const WIDEST_LINE = 2400;

/** A line cut out straight, at the height that the engines read. */
export async function lineThrough({ stretch, reach, blur }: Lens, photo: Photo, frame: Frame): Promise<Pixels> {
  const height = frame.height * reach;
  // The recogniser steps by 8 pixels, and a short word needs a step or two to spare.
  const columns = 8 * (2 + Math.round((stretch * LINE_HEIGHT * frame.width) / height / 8));
  const line = photo.cut({ ...frame, height }, Math.min(columns, WIDEST_LINE), LINE_HEIGHT);
  return withFullContrast(blur ? await toPixels(fromPixels(line).blur(blur).toColourspace('b-w')) : line);
}
