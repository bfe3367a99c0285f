const GPS_DIRECTORY_TAG = 0x8825;
/** Latitude and longitude, of the camera and of its subject. Each is three fractions. */
const COORDINATE_TAGS = [2, 4, 20, 22];
const COORDINATE_BYTES = 24;
const ENTRY_BYTES = 12;
const JPEG_EXIF_MARKER = 0xffe1;

const textAt = (bytes: Uint8Array, at: number, length: number) =>
  String.fromCharCode(...bytes.subarray(at, at + length));

function placesOf(text: string, bytes: Uint8Array): number[] {
  const places = [];
  const [first, second] = [text.charCodeAt(0), text.charCodeAt(1)];
  for (let at = bytes.indexOf(first); at >= 0; at = bytes.indexOf(first, at + 1)) {
    if (bytes[at + 1] === second && textAt(bytes, at, text.length) === text) places.push(at);
  }
  return places;
}

/** Past either end there is only 0. */
function numberAt(bytes: Uint8Array, at: number, length: 2 | 4, littleEndian = false): number {
  const digits = [...bytes.subarray(Math.max(0, at), Math.max(0, at + length))];
  return (littleEndian ? digits.reverse() : digits).reduce((sum, digit) => sum * 256 + digit, 0);
}

function eraseFromExif(exif: Uint8Array, littleEndian: boolean): void {
  const read = (at: number, length: 2 | 4) => numberAt(exif, at, length, littleEndian);
  const entriesOf = (directory: number) =>
    Array.from({ length: read(directory, 2) }, (_, index) => {
      const at = directory + 2 + index * ENTRY_BYTES;
      return { tag: read(at, 2), count: read(at + 4, 4), offset: read(at + 8, 4) };
    });

  const gps = entriesOf(read(4, 4)).find(({ tag, count }) => tag === GPS_DIRECTORY_TAG && count === 1);
  for (const { tag, count, offset } of gps ? entriesOf(gps.offset) : []) {
    const end = offset + COORDINATE_BYTES;
    if (COORDINATE_TAGS.includes(tag) && count === 3 && offset > 0 && end <= exif.length) exif.fill(0, offset, end);
  }
}

function eraseFromXmp(photo: Uint8Array, at: number): void {
  const [value = ''] = /^(=["']|>)[\d,. +-]+/.exec(textAt(photo, at, 64)) ?? [];
  const zeros = Array.from(value.replace(/\d/g, '0'), (character) => character.charCodeAt(0));
  photo.set(zeros, at);
}

/** A PNG keeps a CRC-32 after each chunk. */
function mendChecksums(png: Uint8Array): void {
  for (let at = 8; at + 12 <= png.length;) {
    const end = at + 8 + numberAt(png, at, 4);
    if (end + 4 <= png.length && ['eXIf', 'iTXt'].includes(textAt(png, at + 4, 4))) {
      let crc = -1;
      for (const byte of png.subarray(at + 4, end)) {
        crc ^= byte;
        for (let bit = 0; bit < 8; bit++) crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0);
      }
      new DataView(png.buffer, png.byteOffset).setInt32(end, ~crc);
    }
    at = end + 4;
  }
}

/**
 * Zeroes the coordinates in a photo's EXIF and XMP: a receipt is often photographed at home, and its file goes on to
 * the company. It works in place and moves no byte, so JPEG, PNG, WebP and HEIC are alike and the picture is untouched.
 */
export function eraseLocation(photo: Uint8Array): void {
  for (const header of ['II*\0', 'MM\0*']) {
    for (const at of placesOf(header, photo)) {
      // Editors leave stale offsets in JPEGs. Those must not lead out of their segment, into the picture.
      const end = numberAt(photo, at - 10, 2) === JPEG_EXIF_MARKER ? at - 8 + numberAt(photo, at - 8, 2) : undefined;
      eraseFromExif(photo.subarray(at, end), header.startsWith('II'));
    }
  }
  for (const name of ['GPSLatitude', 'GPSLongitude']) {
    for (const at of placesOf(name, photo)) eraseFromXmp(photo, at + name.length);
  }
  if (textAt(photo, 1, 3) === 'PNG') mendChecksums(photo);
}
