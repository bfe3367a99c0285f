import { ReceiptMediaType } from '@set-defteri/domain/books';
import { del, get, keys, set } from 'idb-keyval';
import type { OpenPhotoStore } from '../../ports/photo-store';
import { eraseLocation } from '../photo-location';
import { durableStore } from './durable-store';
import { exchangeFile } from './exchange-file';
import { shrinkPhoto } from './shrink-photo';

/** Not a Blob, which Safari's private windows refuse to store. */
interface StoredPhoto {
  bytes: ArrayBuffer;
  type: string;
}

async function sha256(bytes: ArrayBuffer): Promise<string> {
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export const openPhotoStore: OpenPhotoStore = (name) => {
  const store = durableStore(`${name}-photos`);
  const uris = new Map<string, string>();

  async function blobOf(hash: string): Promise<Blob | undefined> {
    const photo = await get<StoredPhoto>(hash, store);
    return photo && new Blob([photo.bytes], { type: photo.type });
  }

  return {
    async keep({ uri, mediaType }) {
      const original = new Blob([await (await fetch(uri)).blob()], { type: mediaType });
      URL.revokeObjectURL(uri);
      const kept = await shrinkPhoto(original);
      const photo: StoredPhoto = { bytes: await kept.arrayBuffer(), type: kept.type };
      if (photo.type !== 'application/pdf') eraseLocation(new Uint8Array(photo.bytes));
      const hash = await sha256(photo.bytes);
      await set(hash, photo, store);
      return { hash, mediaType: ReceiptMediaType.parse(photo.type) };
    },

    async uriOf(hash) {
      const blob = uris.has(hash) ? undefined : await blobOf(hash);
      if (blob) uris.set(hash, URL.createObjectURL(blob));
      return uris.get(hash) ?? null;
    },

    async upload(hash, request) {
      const blob = await blobOf(hash);
      if (blob) return exchangeFile(request, blob);
      uris.delete(hash);
      throw new Error('The photo is not on this device');
    },

    hashes: () => keys<string>(store),

    async remove(hash) {
      await del(hash, store);
      URL.revokeObjectURL(uris.get(hash) ?? '');
      uris.delete(hash);
    },
  };
};
