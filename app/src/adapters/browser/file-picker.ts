import type { DropListener, FilePicker } from '../../ports/file-picker';
import type { LocalFile } from '../../ports/local-file';
import { localFileOf } from './local-file';

const localFilesOf = (files: ArrayLike<File>) => Promise.all(Array.from(files, localFileOf));

function pick(accept: string, most: number): Promise<LocalFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true, accept });
  input.multiple = most > 1;
  // Safari forgets an input that is not in the page while its picker is open.
  document.body.append(input);
  return new Promise((resolve) => {
    const finish = () => {
      resolve(localFilesOf(input.files ?? []));
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}

function watchDrops(listener: DropListener) {
  const watching = new AbortController();
  const on = (type: 'dragenter' | 'dragover' | 'dragleave' | 'drop', handle: (dragged: DataTransfer) => void) => {
    const handleFiles = (event: DragEvent) => {
      if (!event.dataTransfer?.types.includes('Files')) return;
      event.preventDefault();
      handle(event.dataTransfer);
    };
    window.addEventListener(type, handleFiles, { signal: watching.signal });
  };

  // Every element under the pointer reports its own entering and leaving.
  let depth = 0;
  on('dragenter', () => listener.onHover(++depth > 0));
  on('dragleave', () => listener.onHover(--depth > 0));
  on('dragover', (dragged) => (dragged.dropEffect = 'copy'));
  on('drop', (dragged) => {
    depth = 0;
    listener.onHover(false);
    void localFilesOf(dragged.files).then((files) => listener.onDrop(files));
  });
  return () => watching.abort();
}

export const filePicker: FilePicker = {
  pickPhotos: (most) => pick('image/jpeg,image/png,image/webp,.heic,.heif', most),
  pickPdfs: (most) => pick('application/pdf', most),
  pickWorkbook: async () => (await pick('.xlsx', 1))[0] ?? null,
  watchDrops,
};
