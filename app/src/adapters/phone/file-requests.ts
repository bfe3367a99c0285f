import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';
import { v4 as uuid } from 'uuid';
import type { FileReply, FileRequest } from '../../ports/photo-store';
import { watchForStall } from '../stall';
import { fs, putInPlace, remove } from './files';

/** The library sets no limit at all on a download on Android. */
function unlessStalled(task: StatefulPromise<FetchBlobResponse>): Promise<FetchBlobResponse> {
  const stall = watchForStall(() => void task.cancel());
  return task.uploadProgress(stall.moved).progress(stall.moved).finally(stall.stop);
}

export async function uploadFile(path: string, { method, url, headers }: FileRequest): Promise<FileReply> {
  // Android would make an empty file and send that.
  if (!(await fs.exists(path))) throw new Error('The file is not on this device');
  const typed = { 'content-type': 'application/octet-stream', ...headers };
  const response = await unlessStalled(BlobUtil.fetch(method, url, typed, BlobUtil.wrap(path)));
  return { status: response.info().status, body: await response.text() };
}

/** `path` comes to exist only once the whole file has arrived. */
export async function downloadFile(path: string, { method, url, headers }: FileRequest): Promise<FileReply> {
  const partial = `${path}.${uuid().slice(0, 8)}`;
  try {
    const response = await unlessStalled(BlobUtil.config({ path: partial }).fetch(method, url, headers));
    const { status } = response.info();
    if (status !== 200) return { status, body: await fs.readFile(partial, 'utf8') };
    await putInPlace(partial, path);
    return { status, body: '' };
  } finally {
    await remove(partial);
  }
}
