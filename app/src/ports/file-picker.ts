import type { LocalFile } from './local-file';

export interface DropListener {
  onHover(hovering: boolean): void;
  onDrop(files: LocalFile[]): void;
}

/**
 * The system's pickers, which need no permission. Cancelling gives no files. Not every system keeps to the kind or
 * the count that it is asked for, so the caller checks both and says what it left out.
 */
export interface FilePicker {
  pickPhotos(most: number): Promise<LocalFile[]>;
  pickPdfs(most: number): Promise<LocalFile[]>;
  pickWorkbook(): Promise<LocalFile | null>;
  /** Files dragged onto the window. Null on a phone. */
  watchDrops: ((listener: DropListener) => () => void) | null;
}
