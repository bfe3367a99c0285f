import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useState } from 'react';
import { useStrings } from '../../../core/i18n';
import { usePorts } from '../../../core/shell';
import type { CameraAccess, Lens } from '../../../ports/camera';
import type { LocalFile } from '../../../ports/local-file';
import { Button, EmptyState, LoadingState, Row, Sheet, Stack, useScreenActive, type Action } from '../../../ui';
import { strings } from './strings';
import { TorchChip } from './torch-chip';

interface CameraSheetProps {
  onPhoto: (file: LocalFile) => unknown;
  /** The way out where there is no camera to use. */
  onGallery: Action;
  onClose: () => void;
}

/** Takes one photo without leaving the form, which a browser would unmount. */
export function CameraSheet({ onPhoto, onGallery, onClose }: CameraSheetProps) {
  const t = useStrings(strings);
  const { camera } = usePorts();
  const active = useScreenActive();
  const [access, setAccess] = useState<CameraAccess>();
  const [lens, setLens] = useState<Lens>();
  const [torch, setTorch] = useState(false);
  const isUnusable = access === 'denied' || access === 'missing';

  useEffect(() => void camera.requestAccess().then(setAccess), [camera]);

  const controls = access === 'granted' && (
    <Row gap={8}>
      {lens?.hasTorch && <TorchChip lit={torch} onChange={setTorch} />}
      <Stack grow>
        <Button
          kind="primary"
          icon={Camera}
          label={t('shutter')}
          disabled={!lens}
          onPress={async () => lens && onPhoto(await lens.capture())}
        />
      </Stack>
    </Row>
  );

  return (
    <Sheet tall title={t('cameraTitle')} footer={controls} onClose={onClose}>
      {!lens && !isUnusable && <LoadingState />}
      {access === 'granted' && (
        <camera.Viewfinder active={active} torch={torch} onReady={setLens} onFailure={() => setAccess('missing')} />
      )}
      {isUnusable && (
        <EmptyState icon={CameraOff} tone="muted" title={t(access)} message={t(`${access}Why`)}>
          <Button kind="primary" label={t('fromGallery')} onPress={onGallery} />
          {access === 'denied' && camera.openSettings && (
            <Button label={t('openSettings')} onPress={camera.openSettings} />
          )}
        </EmptyState>
      )}
    </Sheet>
  );
}
