import Images from 'lucide-react-native/icons/images';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { View } from 'react-native';
import { useStrings } from '../../../core/i18n';
import {
  Badge,
  Icon,
  makeStyles,
  Row,
  SIZE,
  Stack,
  Text,
  Touchable,
  useAction,
  type Action,
  type Glyph,
} from '../../../ui';
import { strings as receiptStrings } from '../../expenses/receipt/strings';
import { strings } from './strings';
import type { Intake, Mode } from './use-intake';

const MODES: Mode[] = ['single', 'batch'];

function ModeDial({ mode, setMode }: Pick<Intake, 'mode' | 'setMode'>) {
  const t = useStrings(strings);
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={t('mode')} justify="center">
      {MODES.map((each) => (
        <Touchable
          key={each}
          role="radio"
          aria-label={t(each)}
          aria-checked={each === mode}
          onPress={() => setMode(each)}
          style={styles.mode}
        >
          <Text variant="label" tone={each === mode ? 'accent' : 'muted'}>
            {t(each)}
          </Text>
          <View style={[styles.tick, each === mode && styles.lit]} />
        </Touchable>
      ))}
    </Row>
  );
}

interface SideButtonProps {
  icon: Glyph;
  label: string;
  count?: number;
  disabled: boolean;
  onPress: Action;
}

function SideButton({ icon, label, count = 0, disabled, onPress }: SideButtonProps) {
  const styles = useStyles();
  const [run] = useAction(onPress);
  const tone = count > 0 ? 'accent' : 'text';
  return (
    <Touchable
      aria-label={count > 0 ? `${label}, ${count}` : label}
      disabled={disabled}
      onPress={run}
      style={styles.side}
    >
      <Icon icon={icon} size={24} tone={tone} />
      <Text variant="small" tone={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
      <View style={styles.badge}>
        <Badge count={count} />
      </View>
    </Touchable>
  );
}

/** `onShutter` is absent while no photo can be taken. */
export function CameraControls({ intake, onShutter }: { intake: Intake; onShutter?: () => void }) {
  const t = useStrings(strings);
  const word = useStrings(receiptStrings);
  const styles = useStyles();
  const { room, waiting } = intake;
  return (
    <Stack gap={4} style={styles.controls}>
      <ModeDial {...intake} />
      <Row justify="between">
        <SideButton icon={Images} label={word('gallery')} disabled={room === 0} onPress={intake.pickPhotos} />
        <Touchable
          aria-label={word('shutter')}
          disabled={!onShutter || room === 0}
          onPress={onShutter}
          style={styles.ring}
          pressedStyle={styles.ringPressed}
        >
          <View style={styles.release} />
        </Touchable>
        <SideButton
          icon={ListChecks}
          label={t('review')}
          count={waiting}
          disabled={waiting === 0}
          onPress={() => intake.review()}
        />
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  controls: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    paddingHorizontal: 24,
    paddingTop: 4,
    paddingBottom: 24,
  },
  mode: {
    minWidth: 88,
    minHeight: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: SIZE.radius,
  },
  tick: { width: 16, height: 2 },
  lit: { backgroundColor: colors.accent },
  side: { width: 76, minHeight: 64, alignItems: 'center', justifyContent: 'center', gap: 4, borderRadius: SIZE.radius },
  badge: { position: 'absolute', top: 0, left: 48 },
  ring: { padding: 5, borderWidth: 2, borderColor: colors.text, borderRadius: 38, outlineOffset: 2 },
  ringPressed: { borderColor: colors.accent },
  release: { width: 62, height: 62, borderRadius: 31, backgroundColor: colors.accent },
}));
