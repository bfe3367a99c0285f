import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Svg, { G, Path } from 'react-native-svg';
import { useStrings } from '../../core/i18n';
import { Divider, Frame, Icon, Row, Stack, Text, useColors, useWide } from '../../ui';
import { strings } from './strings';

const POINTS = [
  ['pitchScan', ScanLine],
  ['pitchOffline', CloudOff],
  ['pitchReport', FileSpreadsheet],
] as const;

/** A till receipt whose total has just been found. */
function ReadReceipt() {
  const { surface, outline, muted, accent, wash } = useColors();
  return (
    <Stack aria-hidden>
      <Svg width={84} height={108} viewBox="0 0 84 108">
        <G transform="rotate(-5 42 54)">
          <Path d={`M10 4h64v94${'l-4 4l-4-4'.repeat(8)}z`} fill={surface} stroke={outline} />
          <Path d="M27 16h30" stroke={muted} strokeWidth={3} />
          <Path
            d="M32 23h20M18 37h24m12 0h12M18 45h18m20 0h10M18 53h28m8 0h12M30 88h24"
            stroke={outline}
            strokeWidth={1.5}
          />
          <Path d="M4 62h76v16H4z" fill={wash} stroke={accent} strokeWidth={1.5} />
          <Path d="M18 70h18m10 0h20" stroke={accent} strokeWidth={3} />
        </G>
      </Svg>
    </Stack>
  );
}

/** What the app is for: in a line on a phone, and in three points on a desk. */
export function Pitch() {
  const t = useStrings(strings);
  const wide = useWide();
  return (
    <Frame pad={wide ? 32 : 16} gap={24}>
      <Row gap={20}>
        <ReadReceipt />
        <Text variant={wide ? 'title' : 'strong'} grow>
          {t('slogan')}
        </Text>
      </Row>
      {wide && <Divider />}
      {wide &&
        POINTS.map(([point, icon]) => (
          <Row key={point} gap={16} align="start">
            <Icon icon={icon} size={24} tone="accent" />
            <Stack gap={2} grow>
              <Text variant="strong">{t(point)}</Text>
              <Text variant="caption">{t(`${point}Detail`)}</Text>
            </Stack>
          </Row>
        ))}
    </Frame>
  );
}
