import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fromBinary } from '@bufbuild/protobuf';
import { ModelProtoSchema } from 'onnx-buf';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { installedModelFolder } from '.';
import { toPixels } from '../../../core/pictures';
import { loadNetwork } from './network';
import { streamlined } from './streamline';

const meal = await readFile(new URL('../../../../../samples/receipts/meal.jpg', import.meta.url));
const stepsIn = (onnx) => fromBinary(ModelProtoSchema, onnx).graph.node.length;

test.each([
  ['det', 320],
  ['rec', 48],
])('the %s network gives the same odds in fewer steps', async (name, height) => {
  const original = await readFile(join(installedModelFolder(), `ch_PP-OCRv4_${name}_infer.onnx`));
  const faster = streamlined(original);
  const picture = await toPixels(sharp(meal).extract({ left: 200, top: 300, width: 320, height }).toColourspace('b-w'));
  const oddsBy = async (onnx) => (await (await loadNetwork(onnx))(picture)).odds;

  const [before, after] = [await oddsBy(original), await oddsBy(faster)];
  expect(before.reduce((most, odds, at) => Math.max(most, Math.abs(odds - after[at])), 0)).toBeLessThan(0.001);
  expect(stepsIn(original) - stepsIn(faster)).toBeGreaterThan(90);
});
