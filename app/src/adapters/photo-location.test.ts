import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { eraseLocation } from './photo-location';

const LATITUDE = [41, 1, 2, 1, 123_456, 10_000];
const XMP = '<x:xmpmeta exif:GPSLatitude="41,2.2057N"><exif:GPSLongitude>28,59.1E</exif:GPSLongitude></x:xmpmeta>';

const littleEndian = Buffer.from(new Uint32Array(LATITUDE).buffer);
const bigEndian = Buffer.from(littleEndian).swap32();
const tellsLatitude = (photo) => photo.includes(littleEndian) || photo.includes(bigEndian);

const sidewaysPhoto = (format) =>
  sharp({ create: { width: 32, height: 16, channels: 3, background: 'ivory' } })
    .withMetadata({ orientation: 6 })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 2/1 123456/10000' } })
    .withXmp(XMP)
    .toFormat(format)
    .toBuffer();

const shown = (photo) => sharp(photo, { autoOrient: true }).raw().toBuffer({ resolveWithObject: true });

/** As an iPhone writes it: big-endian, with a GPS directory that holds a latitude. */
const exifPointingAt = (offset) =>
  Buffer.concat([
    Buffer.from('Exif\0\0MM\0*'),
    Buffer.from(`00000008 0001 8825 0004 00000001 0000001a 00000000`.replaceAll(' ', ''), 'hex'),
    Buffer.from(`0001 0002 0005 00000003 000000${offset.toString(16)} 00000000`.replaceAll(' ', ''), 'hex'),
    bigEndian,
  ]);

test.each(['jpeg', 'png', 'webp'])(
  'a %s loses its coordinates, and keeps its picture and its way up',
  async (format) => {
    const photo = await sidewaysPhoto(format);
    const before = await shown(photo);
    expect([tellsLatitude(photo), before.info.width]).toEqual([true, 16]);

    eraseLocation(photo);
    expect(tellsLatitude(photo)).toBe(false);
    expect(await shown(photo)).toEqual(before);
  },
);

test('coordinates in XMP go too', async () => {
  const photo = await sidewaysPhoto('jpeg');
  eraseLocation(photo);
  expect(photo.toString('latin1')).toContain('GPSLatitude="00,0.0000N"><exif:GPSLongitude>00,00.0E</');
});

test("a PNG's checksum follows the change", async () => {
  const png = await sidewaysPhoto('png');
  eraseLocation(png);
  const start = png.indexOf('eXIf');
  const end = start + 4 + png.readUInt32BE(start - 4);
  expect(png.readUInt32BE(end)).toBe(crc32(png.subarray(start, end)));
});

test('a HEIC loses its coordinates, wherever in the file they lie', () => {
  const heic = Buffer.concat([Buffer.from('\0\0\0\x18ftypheic'), Buffer.alloc(100_000, 'M'), exifPointingAt(44)]);
  eraseLocation(heic);
  expect(tellsLatitude(heic)).toBe(false);
});

test("a stale offset in a JPEG's EXIF harms nothing, and nor does a file that is cut short", () => {
  const exif = exifPointingAt(200);
  const jpeg = Buffer.concat([Buffer.from([0xff, 0xd8, 0xff, 0xe1, 0, exif.length + 2]), exif, Buffer.alloc(200, 7)]);
  for (let length = 0; length <= jpeg.length; length++) {
    const copy = Buffer.from(jpeg.subarray(0, length));
    eraseLocation(copy);
    expect(copy.equals(jpeg.subarray(0, length))).toBe(true);
  }
});
