import { readFile } from 'node:fs/promises';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { fromPixels, type Pixels } from '../../../core/pictures';

/** Gives the text of each QR code on a picture. */
export async function loadZxing(wasmFile: string): Promise<(picture: Pixels) => Promise<string[]>> {
  // Without the binary it would fetch one from a CDN.
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(await readFile(wasmFile)).buffer } });

  return async (picture) => {
    const image = await fromPixels(picture).toColourspace('b-w').png({ compressionLevel: 0 }).toBuffer();
    const codes = await readBarcodes(image, { formats: ['QRCode'], tryInvert: false, maxNumberOfSymbols: 4 });
    return codes.map(({ text }) => text);
  };
}
