import { JPEG_QUALITY, shrunkSize } from '../photo-size';

/** What this browser cannot decode, such as a PDF or an iPhone's HEIC, is left for the server to open. */
export async function shrinkPhoto(original: Blob): Promise<Blob> {
  const picture = await createImageBitmap(original).catch(() => null);
  if (!picture) return original;
  try {
    const size = shrunkSize(picture, original.size);
    if (!size) return original;

    const canvas = new OffscreenCanvas(size.width, size.height);
    const context = canvas.getContext('2d');
    if (!context) return original;
    // JPEG would turn a screenshot's transparent ground black.
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(picture, 0, 0, canvas.width, canvas.height);
    return await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  } finally {
    picture.close();
  }
}
