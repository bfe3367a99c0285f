import type { Pixels } from '../../../core/pictures';

/** Takes one grey picture at a time, and gives its odds in rows of `width`. */
export type Network = (picture: Pixels) => Promise<{ odds: Float32Array; width: number }>;

/** One of PP-OCR's networks, on one thread. Shades from 0 to 1 reach it less the mean, divided by the deviation. */
export async function loadNetwork(
  onnx: Uint8Array,
  { mean, deviation } = { mean: 0.5, deviation: 0.5 },
): Promise<Network> {
  // The runtime reports to its maker unless this is set before it loads.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const { InferenceSession, Tensor } = await import('onnxruntime-node');
  // Every input has a size of its own, so memory planned for one is of no use to the next.
  const session = await InferenceSession.create(onnx, {
    intraOpNumThreads: 1,
    enableMemPattern: false,
    logSeverityLevel: 3,
  });

  // One buffer serves every call. Fresh ones would pile up faster than they are collected.
  let buffer = new Float32Array();

  return async ({ data, width, height }) => {
    if (buffer.length < 3 * data.length) buffer = new Float32Array(3 * data.length);
    const planes = buffer.subarray(0, 3 * data.length);
    for (let at = 0; at < data.length; at++) planes[at] = ((data[at] ?? 0) / 255 - mean) / deviation;
    for (const channel of [1, 2]) planes.copyWithin(channel * data.length, 0, data.length);
    const [output] = Object.values(await session.run({ x: new Tensor(planes, [1, 3, height, width]) }));
    if (!(output?.data instanceof Float32Array)) throw new Error("The model is not one of PP-OCR's");
    return { odds: output.data, width: output.dims.at(-1) ?? 0 };
  };
}
