import type { FileRequest } from '../../ports/photo-store';
import type { Download, Transfers } from '../../ports/transfers';
import { safeFileName } from '../safe-file-name';
import { exchangeFile } from './exchange-file';

/** An accountant opens thousands of receipts in a sitting. */
const MAX_PICTURES = 300;
const SAVING_MS = 60_000;

/** By URL, the least recently used first. They stay in memory, since the laptop may be shared. */
const pictures = new Map<string, string>();

function keepLatestPictures(count: number) {
  for (const [url, uri] of pictures) {
    if (pictures.size <= count) return;
    URL.revokeObjectURL(uri);
    pictures.delete(url);
  }
}

function saveFile(file: File) {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), SAVING_MS);
}

async function shareFile(file: File) {
  try {
    await navigator.share({ files: [file] });
  } catch (error) {
    const cancelled = error instanceof DOMException && error.name === 'AbortError';
    if (!cancelled) saveFile(file);
  }
}

const downloadThen =
  (handOver: (file: File) => unknown) =>
  async ({ name, mediaType }: Download, request: FileRequest) => {
    const { file, ...reply } = await exchangeFile(request);
    if (reply.status === 200) await handOver(new File([file], safeFileName(name), { type: mediaType }));
    return reply;
  };

export const transfers: Transfers = {
  upload: async (file, request) => exchangeFile(request, await (await fetch(file.uri)).blob()),

  async fetchPicture(request) {
    let uri = pictures.get(request.url);
    if (!uri) {
      const { file, ...reply } = await exchangeFile(request);
      if (reply.status !== 200) return { ...reply, uri: null };
      uri = pictures.get(request.url) ?? URL.createObjectURL(file);
    }
    pictures.delete(request.url);
    pictures.set(request.url, uri);
    keepLatestPictures(MAX_PICTURES);
    return { status: 200, body: '', uri };
  },

  save: downloadThen(saveFile),
  share: downloadThen(shareFile),
  clear: async () => keepLatestPictures(0),
};
