import { readFileSync } from 'node:fs';
import { Unreadable } from '@set-defteri/domain/scans';
import sharp from 'sharp';
import { expect } from 'vitest';
import drawJpeg from '../../src/core/pictures/picture-worker';
import { damageBytes, damageText } from './damage';
import { trials } from './trials';

const LONG_SIDE = 240;

const read = (path) => readFileSync(new URL(path, import.meta.url));
const small = sharp(read('../../../samples/receipts/meal.jpg')).resize(200).withMetadata({ orientation: 6 });
const SAMPLES = {
  JPEG: await small.clone().jpeg().toBuffer(),
  PNG: await small.clone().png().toBuffer(),
  WebP: await small.clone().webp().toBuffer(),
  HEIC: read('../../src/adapters/reader/fixtures/meal.heic'),
  PDF: read('../../../samples/receipts/invoice.pdf'),
};

async function expectDrawnOrRefused(bytes) {
  const drawn = await drawJpeg({ bytes, longSide: LONG_SIDE });
  if (typeof drawn === 'string') return expect(Unreadable.options).toContain(drawn);
  const { width, height } = await sharp(drawn).metadata();
  expect(Math.max(width, height)).toBeLessThanOrEqual(LONG_SIDE);
}

for (const [type, file] of Object.entries(SAMPLES))
  trials(`a ${type} is drawn or refused`, 12, (chance) => damageBytes(file, chance), expectDrawnOrRefused);

function withDamagedObject(chance) {
  const text = SAMPLES.PDF.toString('latin1');
  const [object] = chance.pick(text.matchAll(/(?<= obj\n)<<.*?>>/gs));
  return Buffer.from(
    text.replace(object, () => damageText(object, chance)),
    'latin1',
  );
}

trials('a PDF with a damaged object is drawn or refused', 12, withDamagedObject, expectDrawnOrRefused);
