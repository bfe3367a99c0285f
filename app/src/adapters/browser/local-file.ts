import type { LocalFile } from '../../ports/local-file';

export const localFileOf = (file: File): LocalFile => ({
  uri: URL.createObjectURL(file),
  name: file.name,
  // Browsers give an iPhone's photo no type, or `image/heif`.
  mediaType: /\.hei[cf]$/i.test(file.name) ? 'image/heic' : file.type,
  bytes: file.size,
});
