import { LANGUAGE_NAMES } from '@set-defteri/domain/text';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useLanguage, useStrings } from '../../core/i18n';
import { useApp } from '../../core/shell';
import { APP_NAME } from '../../core/shell/strings';
import { Button, Divider, Frame, Icon, Logo, Row, Screen, Stack, Text, useWide } from '../../ui';
import { strings } from './strings';

const COLUMN = 400;

const POINTS = [
  ['pitchScan', ScanLine],
  ['pitchOffline', CloudOff],
  ['pitchReport', FileSpreadsheet],
] as const;

function Pitch() {
  const t = useStrings(strings);
  return (
    <Frame mark={20} pad={32} gap={24} width={COLUMN} justify="center" style={{ flexShrink: 1 }}>
      <Text variant="title">{t('slogan')}</Text>
      <Divider />
      {POINTS.map(([point, icon]) => (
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

function Masthead() {
  const { i18n } = useApp();
  const other = useLanguage() === 'tr' ? 'en' : 'tr';
  return (
    <Row gap={12}>
      <Logo size={32} />
      <Text variant="title" grow>
        {APP_NAME}
      </Text>
      <Button kind="quiet" label={LANGUAGE_NAMES[other]} onPress={() => void i18n.changeLanguage(other)} />
    </Row>
  );
}

interface GuestScreenProps {
  title: string;
  lead?: string;
  /** The way to another of these screens, under the form. */
  elsewhere: { question?: string; label: string; onPress: () => void };
  children: ReactNode;
}

/** The screens before signing in. Their fields stand in a real form, which is what a password manager looks for. */
export function GuestScreen({ title, lead, elsewhere: { question, ...way }, children }: GuestScreenProps) {
  const wide = useWide();
  return (
    <Screen title={title} layout={wide ? 'page' : 'form'} bare>
      <Row gap={48} align="stretch" justify="center">
        {wide && <Pitch />}
        <Stack gap={32} padY={16} width={wide ? COLUMN : '100%'}>
          <Masthead />
          <Stack role="form" gap={16}>
            <Stack gap={4}>
              <Text variant="title" heading={1}>
                {title}
              </Text>
              {lead ? <Text tone="muted">{lead}</Text> : null}
            </Stack>
            {children}
          </Stack>
          <Stack gap={12}>
            <Divider />
            <Row justify="center" wrap>
              {question ? <Text tone="muted">{question}</Text> : null}
              <Button kind="quiet" {...way} />
            </Row>
          </Stack>
        </Stack>
      </Row>
    </Screen>
  );
}
