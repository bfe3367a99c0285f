import type { Engines } from '../engines';
import type { Layout } from './find-text';
import { facing, type Frame } from './frame';
import { LENSES, lineThrough } from './lenses';
import { withFullContrast, type Photo } from './photo';

const VOTERS = 12;

const middleOf = (frame: Frame, heights: number): Frame => ({
  ...frame,
  width: Math.min(frame.width, heights * frame.height),
  sag: 0,
});

const longest = ({ frames }: Layout, count: number) =>
  frames.toSorted((a, b) => b.width / b.height - a.width / a.height).slice(0, count);

async function legibility(engines: Engines, photo: Photo, layout: Layout): Promise<number> {
  let clearLetters = 0;
  for (const frame of longest(layout, 3)) {
    const { odds } = await engines.recognise(await lineThrough(LENSES.quick, photo, middleOf(frame, 5)));
    clearLetters += odds.filter((each) => each > 0.9 && each < 1).length;
  }
  return clearLetters;
}

/** Turns a layout over if its text is upside down. The quick classifier votes, and a trial reading settles a close vote. */
export async function upright(engines: Engines, photo: Photo, layout: Layout): Promise<Layout> {
  const direction = layout.direction + Math.PI;
  const turned = { direction, frames: layout.frames.map((frame) => facing(frame, direction)) };
  const voters = longest(layout, VOTERS);
  let share = 0;
  for (const frame of voters) {
    share += (await engines.upsideDownOdds(withFullContrast(photo.cut(middleOf(frame, 4), 192, 48)))) / voters.length;
  }
  if (Math.abs(share - 0.5) > 0.22) return share > 0.5 ? turned : layout;
  return (await legibility(engines, photo, turned)) > (await legibility(engines, photo, layout)) ? turned : layout;
}
