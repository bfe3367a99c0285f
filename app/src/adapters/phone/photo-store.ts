import { ReceiptMediaType } from '@set-defteri/domain/books';
import { fromByteArray, toByteArray } from 'base64-js';
import { Image as Compressor } from 'react-native-compressor';
import { Images } from 'react-native-nitro-image';
import { v4 as uuid } from 'uuid';
import type { LocalFile } from '../../ports/local-file';
import type { OpenPhotoStore } from '../../ports/photo-store';
import { eraseLocation } from '../photo-location';
import { JPEG_QUALITY, shrunkSize } from '../photo-size';
import { uploadFile } from './file-requests';
import { fs, makeFolder, pathOfUri, putInPlace, remove, uriOfPath } from './files';

/** Every file gets it, since iOS shows no picture without an extension. Decoders go by the bytes. */
const EXTENSION = '.jpg';

/** Null for a file to keep as it is. React Native's own `getSize` may give the size of a reduced copy on Android. */
async function shrunkLongSide({ uri, bytes }: LocalFile): Promise<number | null> {
  // On iOS the compressor ends the app when given what it cannot decode, such as a PDF or a damaged photo.
  const picture = await Images.loadFromFileAsync(pathOfUri(uri)).catch(() => null);
  const size = picture && shrunkSize(picture, bytes);
  picture?.dispose();
  return size && Math.max(size.width, size.height);
}

/** A copy of our own, since it is about to be changed and moved. */
async function shrunkCopy(file: LocalFile): Promise<{ path: string; mediaType: string }> {
  const original = pathOfUri(file.uri);
  const side = await shrunkLongSide(file);
  if (side) {
    // The automatic method halves a photo on Android and then stretches it back, which blurs small print.
    const options = { compressionMethod: 'manual', maxWidth: side, maxHeight: side, quality: JPEG_QUALITY } as const;
    const path = pathOfUri(await Compressor.compress(file.uri, options));
    // Android hands the original back where that is the smaller.
    if (path !== original) return { path, mediaType: 'image/jpeg' };
  }
  const path = `${fs.dirs.CacheDir}/${uuid()}`;
  await fs.cp(original, path);
  return { path, mediaType: file.mediaType };
}

/** The gallery hands a photo over with its EXIF, and the compressor copies that across. */
async function eraseLocationAt(path: string): Promise<void> {
  const photo = toByteArray(await fs.readFile(path, 'base64'));
  eraseLocation(photo);
  await fs.writeFile(path, fromByteArray(photo), 'base64');
}

export const openPhotoStore: OpenPhotoStore = (name) => {
  // iOS moves the app's folder at each update, so no path is ever stored.
  const folder = `${fs.dirs.DocumentDir}/photos/${name}`;
  const pathOf = (hash: string) => `${folder}/${hash}${EXTENSION}`;

  return {
    async keep(file) {
      const copy = await shrunkCopy(file);
      if (copy.mediaType !== 'application/pdf') await eraseLocationAt(copy.path);
      const receipt = { hash: await fs.hash(copy.path, 'sha256'), mediaType: ReceiptMediaType.parse(copy.mediaType) };
      await makeFolder(folder);
      await putInPlace(copy.path, pathOf(receipt.hash));
      return receipt;
    },

    uriOf: async (hash) => ((await fs.exists(pathOf(hash))) ? uriOfPath(pathOf(hash)) : null),
    upload: (hash, request) => uploadFile(pathOf(hash), request),

    async hashes() {
      await makeFolder(folder);
      return (await fs.ls(folder)).map((fileName) => fileName.replace(EXTENSION, ''));
    },

    remove: (hash) => remove(pathOf(hash)),
  };
};
