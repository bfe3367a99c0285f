import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Pixels } from '../../../core/pictures';
import type { Print } from '../parsing/transcript';
import { decodeLine, latinAlphabet } from './ctc';
import { loadNetwork } from './network';
import { streamlined } from './streamline';

/** For each pixel, the odds that it lies in the core of a line of text. */
export interface TextMap {
  odds: Float32Array;
  width: number;
}

export interface Paddle {
  /** Both sides must be multiples of 32. */
  detect(picture: Pixels): Promise<TextMap>;
  /** Takes a line of 192 by 48 pixels. */
  upsideDownOdds(line: Pixels): Promise<number>;
  /** Takes a line 48 pixels high. */
  recognise(line: Pixels): Promise<Print>;
}

/** PP-OCRv4's three networks. */
export async function loadPaddle(folder: string): Promise<Paddle> {
  const model = (name: string) => readFile(join(folder, `${name}_infer.onnx`));
  const detect = await loadNetwork(streamlined(await model('ch_PP-OCRv4_det')), { mean: 0.449, deviation: 0.226 });
  const classify = await loadNetwork(await model('ch_ppocr_mobile_v2.0_cls'));
  // It reads worn print a little better in greys than in black on white.
  const recognise = await loadNetwork(streamlined(await model('ch_PP-OCRv4_rec')), { mean: 0.5, deviation: 0.85 });
  const alphabet = latinAlphabet(await readFile(join(folder, 'ppocr_keys_v1.txt'), 'utf8'));

  return {
    detect,
    upsideDownOdds: async (line) => (await classify(line)).odds[1] ?? 0,
    async recognise(line) {
      const { odds, width } = await recognise(line);
      return decodeLine(odds, width, alphabet);
    },
  };
}
