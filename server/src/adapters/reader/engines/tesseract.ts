import { createWorker, OEM, PSM } from 'tesseract.js';
import { fromPixels, type Pixels } from '../../../core/pictures';
import { joined, type Print } from '../parsing/transcript';

/** Reads one line with Tesseract's Turkish model, which knows the letters that PP-OCR lacks. */
export async function loadTesseract(langPath: string): Promise<(line: Pixels) => Promise<Print>> {
  // Without a local path and with a cache, it would download its model and write it to disk.
  const worker = await createWorker('tur', OEM.LSTM_ONLY, { langPath, cacheMethod: 'none' });
  await worker.setParameters({ tessedit_pageseg_mode: PSM.SINGLE_LINE, user_defined_dpi: '300' });

  return async (line) => {
    const margin = { top: 8, bottom: 8, left: 16, right: 16, background: 'white' };
    const image = await fromPixels(line).extend(margin).png({ compressionLevel: 0 }).toBuffer();
    const { data } = await worker.recognize(image, {}, { text: false, blocks: true });
    const words = (data.blocks ?? [])
      .flatMap(({ paragraphs }) => paragraphs)
      .flatMap(({ lines }) => lines)
      .flatMap((found) => found.words);
    return joined(
      words.map(({ text, confidence }) => ({ text, odds: Array.from(text, () => confidence / 100) })),
      ' ',
    );
  };
}
