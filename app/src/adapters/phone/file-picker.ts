import { keepLocalCopy, pick, types, type DocumentPickerResponse } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { v4 as uuid } from 'uuid';
import type { FilePicker } from '../../ports/file-picker';
import { localFileAt, nullIfCancelled, pathOfUri } from './files';

/** A picked document is only lent, and may lie in another app's cloud. */
async function copyToCache({ uri, name, type }: DocumentPickerResponse) {
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName: uuid() }], destination: 'cachesDirectory' });
  if (copy.status === 'error') throw new Error(copy.copyError);
  return localFileAt(pathOfUri(copy.localUri), name ?? '', type ?? '');
}

async function pickDocuments(type: string, most: number) {
  const picked = await pick({ type, allowMultiSelection: most > 1 }).catch(nullIfCancelled);
  return Promise.all(picked?.map(copyToCache) ?? []);
}

export const filePicker: FilePicker = {
  async pickPhotos(most) {
    const { assets = [], errorCode } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: most,
      // iOS then hands HEIC over as JPEG. Otherwise the library would only call it one.
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) throw new Error(`The gallery failed: ${errorCode}`);
    return assets.map(({ uri = '', fileName = '', type = '', fileSize = 0 }) => ({
      uri,
      name: fileName,
      mediaType: type.replace('/jpg', '/jpeg').replace('/heif', '/heic'),
      bytes: fileSize,
    }));
  },
  pickPdfs: (most) => pickDocuments(types.pdf, most),
  pickWorkbook: async () => (await pickDocuments(types.xlsx, 1))[0] ?? null,
  watchDrops: null,
};
