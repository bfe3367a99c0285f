import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { InferenceSession } from 'onnxruntime-node';
import type { Pixels } from '../../../core/pictures';
import type { Print } from '../parsing/transcript';
import { decodeLine, latinAlphabet } from './ctc';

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

/** PP-OCRv4's three networks, each on one thread. All take grey pictures. */
export async function loadPaddle(folder: string): Promise<Paddle> {
  // The runtime reports to its maker unless this is set before it loads.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const runtime = await import('onnxruntime-node');
  const load = (file: string) =>
    // Every input has a size of its own, so memory planned for one is of no use to the next.
    runtime.InferenceSession.create(join(folder, file), {
      intraOpNumThreads: 1,
      enableMemPattern: false,
      logSeverityLevel: 3,
    });
  const detector = await load('ch_PP-OCRv4_det_infer.onnx');
  const classifier = await load('ch_ppocr_mobile_v2.0_cls_infer.onnx');
  const recogniser = await load('ch_PP-OCRv4_rec_infer.onnx');
  const alphabet = latinAlphabet(await readFile(join(folder, 'ppocr_keys_v1.txt'), 'utf8'));

  async function run(network: InferenceSession, { data, width, height }: Pixels, mean = 0.5, deviation = 0.5) {
    const planes = new Float32Array(3 * data.length);
    for (let at = 0; at < data.length; at++) planes[at] = ((data[at] ?? 0) / 255 - mean) / deviation;
    for (const channel of [1, 2]) planes.copyWithin(channel * data.length, 0, data.length);
    const [output] = Object.values(await network.run({ x: new runtime.Tensor(planes, [1, 3, height, width]) }));
    if (!(output?.data instanceof Float32Array)) throw new Error(`The models in ${folder} are not PP-OCR's`);
    return { odds: output.data, width: output.dims.at(-1) ?? 0 };
  }

  return {
    detect: (picture) => run(detector, picture, 0.449, 0.226),
    upsideDownOdds: async (line) => (await run(classifier, line)).odds[1] ?? 0,
    async recognise(line) {
      const { odds, width } = await run(recogniser, line);
      return decodeLine(odds, width, alphabet);
    },
  };
}
