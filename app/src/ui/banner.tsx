import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Icon, type Glyph } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { SIZE } from './tokens';

const ICONS = { muted: Info, accent: Info, good: CircleCheck, warning: TriangleAlert, danger: CircleAlert };
const WASHES = {
  muted: 'surface',
  accent: 'wash',
  good: 'goodWash',
  warning: 'warningWash',
  danger: 'dangerWash',
} as const;

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof ICONS;
  icon?: Glyph;
  /** A quiet button beside the message. */
  action?: ReactNode;
  /** Buttons or progress under the message. */
  children?: ReactNode;
}

export function Banner({ message, title, tone = 'accent', icon = ICONS[tone], action, children }: BannerProps) {
  const colors = useColors();
  const tinted = {
    borderWidth: 1,
    borderRadius: SIZE.radius,
    borderColor: `${colors[tone]}66`,
    backgroundColor: colors[WASHES[tone]],
  };
  return (
    <Stack gap={12} pad={12} style={tinted}>
      <Row gap={8}>
        <Row gap={12} align="start" grow>
          <Icon icon={icon} tone={tone} />
          <Stack role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite" gap={2} grow>
            {title ? <Text variant="strong">{title}</Text> : null}
            <Text variant={title ? 'caption' : 'body'}>{message}</Text>
          </Stack>
        </Row>
        {action && <Stack style={{ marginVertical: -8, marginRight: -4 }}>{action}</Stack>}
      </Row>
      {children}
    </Stack>
  );
}
