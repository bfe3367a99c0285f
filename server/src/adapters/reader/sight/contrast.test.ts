import { expect, test } from 'vitest';
import { evenlyLit } from './contrast';

test('paper and ink in a shadow come out as they do in the light', () => {
  const [width, height] = [256, 32];
  const shadeAt = (x) => (x % 16 === 8 ? 60 : 240) / (x < width / 2 ? 1 : 2);
  const data = new Uint8ClampedArray(width * height).map((_, at) => shadeAt(at % width));
  const lit = evenlyLit({ data, width, height, channels: 1 }).data;
  expect([lit[32], lit[40], lit[224], lit[232]]).toEqual([255, 64, 255, 64]);
});
