import { keepLocalCopy, pick, types, type DocumentPickerResponse } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { v4 as uuid } from 'uuid';
import type { FilePicker } from '../../ports/file-picker';
import { localFileAt, nullIfCancelled, pathOfUri } from './files';

const GALLERY_CLOSING_MS = 600;

/** A picked document is only lent, and may lie in another app's cloud. */
async function copyToCache({ uri, name, type }: DocumentPickerResponse) {
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName: uuid() }], destination: 'cachesDirectory' });
  if (copy.status === 'error') throw new Error(copy.copyError);
  return localFileAt(pathOfUri(copy.localUri), name ?? '', type ?? '');
}

/** Android will not copy an empty file. Passed on as one, it is refused by name and the rest of its batch goes in. */
const copyOrEmpty = (picked: DocumentPickerResponse) =>
  copyToCache(picked).catch(() => ({ uri: picked.uri, name: picked.name ?? '', mediaType: '', bytes: 0 }));

const pickDocuments = async (type: string, most: number) =>
  (await pick({ type, allowMultiSelection: most > 1 }).catch(nullIfCancelled)) ?? [];

export const filePicker: FilePicker = {
  async pickPhotos(most) {
    const { assets = [], errorCode } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: most,
      // iOS then hands HEIC over as JPEG. Otherwise the library would only call it one.
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) throw new Error(`The gallery failed: ${errorCode}`);
    // The library answers while the gallery still slides away, and a sheet closed under it then would freeze iOS.
    if (Platform.OS === 'ios') await new Promise<void>((resolve) => setTimeout(resolve, GALLERY_CLOSING_MS));
    return assets.map(({ uri = '', fileName = '', type = '', fileSize = 0 }) => ({
      uri,
      name: fileName,
      mediaType: type.replace('/jpg', '/jpeg').replace('/heif', '/heic'),
      bytes: fileSize,
    }));
  },
  pickPdfs: async (most) => Promise.all((await pickDocuments(types.pdf, most)).map(copyOrEmpty)),
  pickWorkbook: () => pickDocuments(types.xlsx, 1).then(([picked]) => (picked ? copyToCache(picked) : null)),
  watchDrops: null,
};
