// Renders every icon and launch picture from public/icon.svg.
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const APP = path.join(import.meta.dirname, '..');
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/SetDefteri/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const rounded = await readFile(path.join(APP, 'public/icon.svg'), 'utf8');
/** For systems that cut the corners themselves. */
const square = rounded.replace(/ rx="\d+"/, '');
const mark = rounded.replace(/<rect id="ground".*/, '');
const markWithMargin = (margin: number) =>
  mark.replace(/viewBox=".*?"/, `viewBox="${-margin} ${-margin} ${72 + 2 * margin} ${72 + 2 * margin}"`);
/** A browser may cut it to a circle of four fifths of its width. */
const maskable = markWithMargin(6).replace('>', '><rect x="-6" y="-6" width="84" height="84" fill="#0B0E11"/>');

async function render(svg: string, pixels: number, file: string) {
  const picture = sharp(Buffer.from(svg)).resize(pixels);
  await mkdir(path.dirname(path.join(APP, file)), { recursive: true });
  // The App Store refuses an icon with an alpha channel.
  await (svg === square ? picture.removeAlpha() : picture).png({ compressionLevel: 9 }).toFile(path.join(APP, file));
}

await render(rounded, 192, 'public/icon-192.png');
await render(rounded, 512, 'public/icon-512.png');
await render(maskable, 512, 'public/icon-maskable.png');
await render(square, 180, 'public/apple-touch-icon.png');
await render(square, 1024, `${IOS}/AppIcon.appiconset/icon.png`);
await render(mark, 576, `${IOS}/Mark.imageset/mark.png`);
// An adaptive icon is 108 units wide, of which a launcher shows the middle 72.
await render(markWithMargin(18), 864, `${ANDROID}/drawable-nodpi/mark.png`);
for (const [density, scale] of Object.entries(DENSITIES)) {
  await render(rounded, 48 * scale, `${ANDROID}/mipmap-${density}/ic_launcher.png`);
  await render(markWithMargin(-12), 24 * scale, `${ANDROID}/drawable-${density}/notification_icon.png`);
}
