import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../../core/i18n';
import { useOpenProject, usePorts } from '../../../core/shell';
import type { Lens } from '../../../ports/camera';
import { Button, Frame, makeStyles, Row, Screen, SIZE, Stack, Text, useAction, useScreenActive } from '../../../ui';
import { strings as receiptStrings } from '../../expenses/receipt/strings';
import { TorchChip } from '../../expenses/receipt/torch-chip';
import { BatchStrip } from './batch-strip';
import { CameraControls } from './camera-controls';
import { IntakeNotices } from './notices';
import { strings } from './strings';
import type { Intake } from './use-intake';

interface CameraViewProps {
  intake: Intake;
  /** False while the system is asking the person. */
  allowed: boolean;
  onFailure: () => void;
}

export function CameraView({ intake, allowed, onFailure }: CameraViewProps) {
  const t = useStrings(strings);
  const word = useStrings(receiptStrings);
  const styles = useStyles();
  const active = useScreenActive();
  const { camera } = usePorts();
  const { project } = useOpenProject();
  const [lens, setLens] = useState<Lens>();
  const [torch, setTorch] = useState(false);
  const [shoot, shooting] = useAction(async () => lens && intake.take([await lens.capture()]));
  const hasStrip = intake.batch.length + intake.arriving > (intake.mode === 'batch' ? 0 : 1);

  return (
    <Screen
      layout="full"
      title={t('title')}
      subtitle={project.name}
      actions={
        <Button
          kind="quiet"
          icon={FileUp}
          label={word('file')}
          disabled={intake.room === 0}
          onPress={intake.pickPdfs}
        />
      }
    >
      <Stack grow style={styles.monitor}>
        {allowed && <camera.Viewfinder active={active} torch={torch} onReady={setLens} onFailure={onFailure} />}
        {shooting && <View style={styles.curtain} />}
        <Frame grow mark={24} pad={12} gap={8} style={styles.target}>
          <IntakeNotices intake={intake} />
          <Text variant="caption" tone="text" align="center" style={styles.hint}>
            {t(intake.mode === 'batch' ? 'aimAtNext' : 'aim')}
          </Text>
          <Row grow align="end" justify="center">
            {lens?.hasTorch && <TorchChip lit={torch} onChange={setTorch} />}
          </Row>
        </Frame>
        {hasStrip && (
          <View style={styles.strip}>
            <BatchStrip {...intake} />
          </View>
        )}
      </Stack>
      <CameraControls intake={intake} onShutter={lens && !shooting ? shoot : undefined} />
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  monitor: { backgroundColor: colors.surface, overflow: 'hidden' },
  curtain: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  target: { margin: SIZE.gutter },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: SIZE.radius,
    backgroundColor: colors.scrim,
    overflow: 'hidden',
  },
  strip: { paddingHorizontal: SIZE.gutter, paddingVertical: 8, backgroundColor: colors.scrim },
}));
