import type { Engines } from '../engines';
import type { Effort, Layout } from './find-text';
import { facing, type Frame } from './frame';
import { LENSES, lineThrough } from './lenses';
import type { Photo } from './photo';
import { withFullContrast } from './contrast';

const VOTERS = 12;
const CLEAR_MAJORITY = 0.22;
const TRIAL_LINES: Record<Effort, number> = { glance: 4, stare: 10 };
const LEGIBLE_LETTERS = 16;

const middleOf = (frame: Frame, heights: number): Frame => ({
  ...frame,
  width: Math.min(frame.width, heights * frame.height),
  sag: 0,
});

const longest = ({ frames }: Layout, count: number) =>
  frames.toSorted((a, b) => b.width / b.height - a.width / a.height).slice(0, count);

async function upsideDownShare(engines: Engines, photo: Photo, layout: Layout): Promise<number> {
  let [votes, voters] = [0, 0];
  for (const frame of longest(layout, VOTERS)) {
    votes += await engines.upsideDownOdds(withFullContrast(photo.cut(middleOf(frame, 4), 192, 48)));
    voters++;
    if (Math.abs(votes - voters / 2) > CLEAR_MAJORITY * VOTERS) break;
  }
  return votes / voters;
}

/** How many letters of a few lines are read clearly. */
async function legibility(engines: Engines, photo: Photo, layout: Layout, lines: number): Promise<number> {
  let clearLetters = 0;
  for (const frame of longest(layout, lines)) {
    const { text, odds } = await engines.recognise(await lineThrough(LENSES.quick, photo, middleOf(frame, 5)));
    clearLetters += odds.filter((each, at) => each > 0.9 && /\w/.test(text.charAt(at))).length;
  }
  return clearLetters;
}

function turnedOver({ frames, direction }: Layout): Layout {
  return { direction: direction + Math.PI, frames: frames.map((frame) => facing(frame, direction + Math.PI)) };
}

/**
 * Finds which way is up. The quick classifier votes, and trial readings settle a close vote. A till's letters stand in
 * columns too, so text that reads neither way up may be lying on its side: `across` then finds its true lines.
 */
export async function upright(
  engines: Engines,
  photo: Photo,
  layout: Layout,
  across: () => Promise<Layout>,
  effort: Effort,
): Promise<Layout> {
  // A stare follows a glance that failed, perhaps because of the vote.
  const share = effort === 'glance' ? await upsideDownShare(engines, photo, layout) : 0.5;
  if (Math.abs(share - 0.5) > CLEAR_MAJORITY) return share > 0.5 ? turnedOver(layout) : layout;

  let best = { layout, letters: 0 };
  async function tryBothWays(lines: Layout) {
    for (const way of [lines, turnedOver(lines)]) {
      const letters = await legibility(engines, photo, way, TRIAL_LINES[effort]);
      if (letters > best.letters) best = { layout: way, letters };
    }
  }
  await tryBothWays(layout);
  if (best.letters < LEGIBLE_LETTERS) await tryBothWays(await across());
  return best.layout;
}
