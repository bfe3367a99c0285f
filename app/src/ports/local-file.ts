/** A file that the camera or a picker has just handed over. It may lie in a cache that the system empties. */
export interface LocalFile {
  /** `file:` on a phone, `blob:` in a browser. */
  uri: string;
  name: string;
  mediaType: string;
  bytes: number;
}
