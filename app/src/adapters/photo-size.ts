/** A limit on area and not on the longer side, so that a long till roll keeps its width. */
const MAX_PIXELS = 4_000_000;
const SMALL_ENOUGH_BYTES = 1024 * 1024;

export const JPEG_QUALITY = 0.85;

interface Size {
  width: number;
  height: number;
}

/** The size at which to keep a photo as a JPEG, or null where it is small enough as it is. */
export function shrunkSize({ width, height }: Size, bytes: number): Size | null {
  const scale = Math.min(1, Math.sqrt(MAX_PIXELS / (width * height)));
  if (scale === 1 && bytes <= SMALL_ENOUGH_BYTES) return null;
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}
