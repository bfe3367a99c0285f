import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import type { LocalFile } from '../../ports/local-file';

export const { fs } = BlobUtil;

export const uriOfPath = (path: string): string => `file://${encodeURI(path)}`;

/** The compressor writes `file:/` on Android, and everything else `file:///`. */
export const pathOfUri = (uri: string): string => decodeURIComponent(uri.replace(/^file:\/+/, '/'));

export async function localFileAt(path: string, name: string, mediaType: string): Promise<LocalFile> {
  return { uri: uriOfPath(path), name, mediaType, bytes: (await fs.stat(path)).size };
}

export async function makeFolder(path: string): Promise<void> {
  try {
    await fs.mkdir(path);
  } catch (error) {
    if (!(await fs.isDir(path))) throw error;
  }
}

export async function remove(path: string): Promise<void> {
  if (await fs.exists(path)) await fs.unlink(path);
}

/** Renames a finished file, so that nobody sees half of it. A file already there has the same bytes. */
export async function putInPlace(finished: string, path: string): Promise<void> {
  if (await fs.exists(path)) await remove(finished);
  else await fs.mv(finished, path);
}

/** The system's document dialogs reject when a person closes them. */
export function nullIfCancelled(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
  throw error;
}
