import { mediaTypeOf } from '@set-defteri/domain/receipts';
import { RECEIPT_LIMITS } from '@set-defteri/domain/scans';
import sharp, { type Sharp } from 'sharp';
import { fromPixels, toPixels, type Pixels } from './pixels';
import { decoding, UnreadableFile } from './unreadable-file';

export interface Rendering {
  /** The most pixels each way. */
  longSide: number;
  /** One channel instead of three. */
  grey?: boolean;
}

export interface Page {
  /** What a PDF holds as text. Empty for a picture. */
  text: string;
  /** Turned as its metadata says, on white. */
  draw(rendering: Rendering): Promise<Pixels>;
}

export type Pages = [Page, ...Page[]];

function fitted(image: Sharp, { longSide, grey }: Rendering): Promise<Pixels> {
  const coloured = image
    .resize(longSide, longSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb');
  // Green is most of a colour's lightness, and a true grey takes three times as long.
  return toPixels(grey ? coloured.extractChannel('green') : coloured);
}

function checkPixelCount({ width, height }: { width: number; height: number }) {
  if (width * height > RECEIPT_LIMITS.pixels) throw new UnreadableFile('too_many_pixels');
}

async function drawPhoto(bytes: Uint8Array, rendering: Rendering): Promise<Pixels> {
  // Some phones write JPEGs that draw a harmless warning from the decoder.
  const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false, ignoreIcc: rendering.grey });
  checkPixelCount(await decoding(() => image.metadata()));
  return decoding(() => fitted(image, rendering));
}

/** sharp's own builds leave the HEVC decoder out. */
async function drawHeic(bytes: Uint8Array, rendering: Rendering): Promise<Pixels> {
  const { default: heic } = await import('heic-decode');
  const images = await decoding(() => heic.all({ buffer: bytes }));
  try {
    const largest = images.reduce((a, b) => (b.width > a.width ? b : a));
    checkPixelCount(largest);
    return await decoding(async () => fitted(fromPixels({ ...(await largest.decode()), channels: 4 }), rendering));
  } finally {
    images.dispose();
  }
}

async function openPdf(bytes: Uint8Array): Promise<Pages> {
  const { PDFiumLibrary } = await import('@hyzyla/pdfium');
  // Each file has an instance of its own: its memory goes with the pages, and a broken file spoils no other.
  const library = await PDFiumLibrary.init();
  const document = await decoding(() => library.loadDocument(bytes));
  const length = document.getPageCount();
  if (length > RECEIPT_LIMITS.pdfPages) throw new UnreadableFile('too_many_pages');

  async function draw(index: number, rendering: Rendering) {
    const page = document.getPage(index);
    const { originalWidth, originalHeight } = page.getOriginalSize();
    const scale = rendering.longSide / Math.max(originalWidth, originalHeight);
    const bitmap = await page.render({ scale, render: 'bitmap' });
    return fitted(fromPixels({ ...bitmap, channels: 4 }), rendering);
  }

  const pageAt = (index: number): Page => ({
    text: document.getPage(index).getText(),
    draw: (rendering) => decoding(() => draw(index, rendering)),
  });
  const [first, ...rest] = await decoding(() => Array.from({ length }, (_, index) => pageAt(index)));
  if (!first) throw new UnreadableFile('file_damaged');
  return [first, ...rest];
}

/** Opening, and drawing a page, throw `UnreadableFile` for a file that is damaged, of another type, or past a limit. */
export async function openPages(bytes: Uint8Array): Promise<Pages> {
  if (bytes.length > RECEIPT_LIMITS.bytes) throw new UnreadableFile('file_too_large');
  const mediaType = mediaTypeOf(bytes);
  if (!mediaType) throw new UnreadableFile(bytes.length === 0 ? 'file_damaged' : 'file_type_unsupported');
  if (mediaType === 'application/pdf') return openPdf(bytes);
  const draw = mediaType === 'image/heic' ? drawHeic : drawPhoto;
  return [{ text: '', draw: (rendering) => draw(bytes, rendering) }];
}
