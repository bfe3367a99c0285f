import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useStrings } from '../../../core/i18n';
import { useServices } from '../../../core/services';
import { useDrops, usePorts } from '../../../core/shell';
import type { LocalFile } from '../../../ports/local-file';
import { Field, Group, Stack, TileButton, useWide } from '../../../ui';
import { fieldNames } from '../field-names';
import { CameraSheet } from '../receipt/camera-sheet';
import { PictureNotice } from '../receipt/picture-notice';
import { ReceiptPicture } from '../receipt/receipt-picture';
import { strings } from '../receipt/strings';
import type { ExpenseForm } from './use-expense-form';

/** Attaches a photo or a PDF from the camera, the gallery or a file, or one dropped on a desk's window. */
export function ReceiptInput({ form, expenseId }: { form: ExpenseForm; expenseId?: string }) {
  const t = useStrings(strings);
  const name = useStrings(fieldNames);
  const wide = useWide();
  const { filePicker } = usePorts();
  const { workspace } = useServices();
  const receipt = useWatch({ control: form.control, name: 'receipt' });
  const attaching = useController({ control: form.control, name: 'attaching' });
  const [shooting, setShooting] = useState(false);
  const hovering = useDrops(attach);
  const height = wide ? undefined : 240;

  async function attach([file]: LocalFile[]) {
    if (!file) return;
    setShooting(false);
    form.setValue('attaching', true);
    const kept = await workspace().keepPhoto(file);
    form.setValue('attaching', false);
    form.clearErrors('attaching');
    if (kept.ok) form.setValue('receipt', kept.receipt, { shouldDirty: true });
    else form.setError('attaching', { message: kept.code });
  }
  const pickPhoto = async () => attach(await filePicker.pickPhotos(1));
  const pickPdf = async () => attach(await filePicker.pickPdfs(1));
  const remove = () => form.setValue('receipt', null, { shouldDirty: true });

  function preview() {
    if (attaching.field.value) return <PictureNotice height={height} />;
    if (hovering) return <PictureNotice height={height} icon={ReceiptText} tone="accent" message={t('letGo')} />;
    if (receipt) return <ReceiptPicture {...{ receipt, expenseId, height }} />;
    return (
      wide && <PictureNotice height={height} icon={ReceiptText} message={t(filePicker.watchDrops ? 'drop' : 'none')} />
    );
  }

  return (
    <Stack gap={8} grow={wide}>
      {wide && preview()}
      <Field label={name('receipt')} labelHidden={wide} optional error={attaching.fieldState.error?.message}>
        {!wide && preview()}
        <Group across>
          <TileButton icon={Camera} label={t('camera')} onPress={() => setShooting(true)} />
          <TileButton icon={Images} label={t('gallery')} onPress={pickPhoto} />
          <TileButton icon={FileText} label={t('file')} onPress={pickPdf} />
          {receipt && <TileButton icon={Trash} label={t('remove')} onPress={remove} />}
        </Group>
      </Field>
      {shooting && (
        <CameraSheet onPhoto={(file) => attach([file])} onGallery={pickPhoto} onClose={() => setShooting(false)} />
      )}
    </Stack>
  );
}
