import type { LocalFile } from './local-file';
import type { FileReply, FileRequest } from './photo-store';

export interface PictureReply extends FileReply {
  /** An address that an image can show, or null where the server refused. */
  uri: string | null;
}

export interface Download {
  /** With its extension. It may hold anything that a user typed. */
  name: string;
  mediaType: string;
}

/** Files to and from the server. Each call resolves with the server's answer, and rejects where the network fails. */
export interface Transfers {
  /** Sends the file as the request's body. */
  upload(file: LocalFile, request: FileRequest): Promise<FileReply>;
  /** A picture is fetched once, so its URL must always name the same bytes. */
  fetchPicture(request: FileRequest): Promise<PictureReply>;
  save(download: Download, request: FileRequest): Promise<FileReply>;
  /** Opens the share sheet, or saves where a browser will not share this kind of file. */
  share(download: Download, request: FileRequest): Promise<FileReply>;
  /** Forgets every fetched file, at sign-out. */
  clear(): Promise<void>;
}
