import { RECEIPT_LIMITS } from '@set-defteri/domain/scans';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import FileUp from 'lucide-react-native/icons/file-up';
import Images from 'lucide-react-native/icons/images';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useEffect, useState } from 'react';
import { useStrings } from '../../../core/i18n';
import { useDrops, useOpenProject, usePorts } from '../../../core/shell';
import type { CameraAccess } from '../../../ports/camera';
import { Button, EmptyState, makeStyles, Screen, SIZE, Stack, Theme, useWide } from '../../../ui';
import { strings as receiptStrings } from '../../expenses/receipt/strings';
import { ArchivedBanner } from '../../projects/archived-banner';
import { DraftsReminder } from '../reminders';
import { BatchStrip } from './batch-strip';
import { CameraView } from './camera-view';
import { IntakeNotices } from './notices';
import { strings } from './strings';
import { useIntake } from './use-intake';

function Capture() {
  const t = useStrings(strings);
  const word = useStrings(receiptStrings);
  const styles = useStyles();
  const { camera, filePicker } = usePorts();
  const { project } = useOpenProject();
  const intake = useIntake(project.id);
  const hovering = useDrops(intake.take);

  // At a desk receipts come as files, so the webcam stays off until it is asked for.
  const atDesk = useWide() && filePicker.watchDrops !== null;
  const [access, setAccess] = useState<CameraAccess | 'asking' | 'off'>(atDesk ? 'off' : 'asking');
  useEffect(() => {
    if (access === 'asking') void camera.requestAccess().then(setAccess);
  }, [access, camera]);

  if (access === 'asking' || access === 'granted') {
    return (
      <Theme scheme="dark">
        <CameraView intake={intake} allowed={access === 'granted'} onFailure={() => setAccess('missing')} />
      </Theme>
    );
  }

  const invitation =
    access === 'off' || hovering
      ? {
          icon: ReceiptText,
          title: t(hovering ? 'letGo' : 'dropTitle'),
          message: t('dropHint', { most: RECEIPT_LIMITS.batch }),
        }
      : { icon: CameraOff, title: word(access), message: word(`${access}Why`) };
  const disabled = intake.room === 0;
  return (
    <Screen title={t('title')} subtitle={project.name}>
      <DraftsReminder projectId={project.id} />
      <IntakeNotices intake={intake} />
      <BatchStrip {...intake} />
      <Stack style={[styles.zone, atDesk && styles.outlined, hovering && styles.hovered]}>
        <EmptyState {...invitation}>
          <Button
            kind="primary"
            icon={Images}
            label={atDesk ? t('choosePhotos') : word('fromGallery')}
            disabled={disabled}
            onPress={intake.pickPhotos}
          />
          <Button icon={FileUp} label={t('choosePdfs')} disabled={disabled} onPress={intake.pickPdfs} />
          {access === 'denied' && camera.openSettings && (
            <Button label={word('openSettings')} onPress={camera.openSettings} />
          )}
          <Button
            kind="quiet"
            icon={Camera}
            label={t(access === 'off' ? 'useCamera' : 'tryCameraAgain')}
            onPress={() => setAccess('asking')}
          />
        </EmptyState>
      </Stack>
    </Screen>
  );
}

export default function ScanScreen() {
  const t = useStrings(strings);
  const { project } = useOpenProject();
  if (!project.archived) return <Capture />;
  return (
    <Screen title={t('title')} subtitle={project.name}>
      <ArchivedBanner />
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  zone: { flexGrow: 1, borderRadius: SIZE.radius },
  outlined: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline, backgroundColor: colors.surface },
  hovered: { borderColor: colors.accent, backgroundColor: colors.wash },
}));
