import { saveDocuments } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { v4 as uuid, v5 as uuidOf } from 'uuid';
import type { FileRequest } from '../../ports/photo-store';
import type { Download, Transfers } from '../../ports/transfers';
import { safeFileName } from '../safe-file-name';
import { downloadFile, uploadFile } from './file-requests';
import { fs, makeFolder, nullIfCancelled, pathOfUri, remove, uriOfPath } from './files';

/** Android's share sheet is allowed to read only the cache. */
const FETCHED = `${fs.dirs.CacheDir}/fetched`;

const downloadThen =
  (handOver: (file: Download & { uri: string }) => Promise<unknown>) =>
  async (download: Download, request: FileRequest) => {
    // The receiver sees the file's own name, so each gets a folder to itself.
    const folder = `${FETCHED}/${uuid()}`;
    const name = safeFileName(download.name);
    await makeFolder(folder);
    const reply = await downloadFile(`${folder}/${name}`, request);
    if (reply.status === 200) await handOver({ ...download, name, uri: uriOfPath(`${folder}/${name}`) });
    return reply;
  };

export const transfers: Transfers = {
  upload: (file, request) => uploadFile(pathOfUri(file.uri), request),

  async fetchPicture(request) {
    // iOS takes a path with no extension for a bundled PNG.
    const path = `${FETCHED}/${uuidOf(request.url, uuidOf.URL)}.jpg`;
    await makeFolder(FETCHED);
    const reply = (await fs.exists(path)) ? { status: 200, body: '' } : await downloadFile(path, request);
    return { ...reply, uri: reply.status === 200 ? uriOfPath(path) : null };
  },

  save: downloadThen(async ({ uri, name, mediaType }) => {
    const options = { sourceUris: [uri], fileName: name, mimeType: mediaType, copy: true };
    const saved = await saveDocuments(options).catch(nullIfCancelled);
    if (saved?.[0].error) throw new Error(saved[0].error);
  }),

  share: downloadThen(({ uri, mediaType }) => Share.open({ url: uri, type: mediaType, failOnCancel: false })),

  clear: () => remove(FETCHED),
};
