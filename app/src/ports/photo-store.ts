import type { Receipt } from '@set-defteri/domain/books';
import type { LocalFile } from './local-file';

/** One of the server's routes, with the session in its headers. */
export interface FileRequest {
  method: 'GET' | 'POST' | 'PUT';
  url: string;
  headers: Record<string, string>;
}

export interface FileReply {
  status: number;
  /** The reply's text, or empty where it was a file. */
  body: string;
}

/** One person's receipt files on this device, named by their hashes. */
export interface PhotoStore {
  /** Shrinks a photo, erases where it was taken, and moves it out of the cache. A PDF is kept as it came. */
  keep(file: LocalFile): Promise<Receipt>;
  /** An address that an image can show, or null where the file is not here. */
  uriOf(hash: string): Promise<string | null>;
  /** Sends the file as the request's body. Rejects where the network fails or stalls. */
  upload(hash: string, request: FileRequest): Promise<FileReply>;
  hashes(): Promise<string[]>;
  remove(hash: string): Promise<void>;
}

export type OpenPhotoStore = (name: string) => PhotoStore;
