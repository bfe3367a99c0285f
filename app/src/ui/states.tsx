import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { codeOf, useStrings, useWording } from '../core/i18n';
import { Banner } from './banner';
import { Button } from './button';
import { Frame } from './frame';
import { Icon, type Glyph } from './icon';
import { Stack } from './layout';
import { strings } from './strings';
import { Text } from './text';
import { useColors } from './theme';
import type { Tone } from './tokens';
import type { Action } from './use-action';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  /** What to do next. */
  message: string;
  tone?: Tone;
  /** The buttons that do it. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone = 'accent', children }: EmptyStateProps) {
  return (
    <Stack gap={24} style={styles.centred}>
      <Frame pad={24} tone={tone}>
        <Icon icon={icon} size={32} />
      </Frame>
      <Stack gap={8} style={styles.words}>
        <Text variant="title" heading={2} align="center">
          {title}
        </Text>
        <Text tone="muted" align="center">
          {message}
        </Text>
      </Stack>
      {children && (
        <Stack gap={8} style={styles.buttons}>
          {children}
        </Stack>
      )}
    </Stack>
  );
}

export function LoadingState({ message }: { message?: string }) {
  const t = useStrings(strings);
  return (
    <Stack gap={12} style={styles.centred}>
      <ActivityIndicator aria-label={message ?? t('loading')} color={useColors().accent} />
      {message ? <Text variant="caption">{message}</Text> : null}
    </Stack>
  );
}

/** In place of what could not be fetched. A lost connection gets its own face. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry?: Action }) {
  const t = useStrings(strings);
  const word = useWording();
  const offline = codeOf(error) === 'offline';
  return (
    <EmptyState
      icon={offline ? CloudOff : CircleAlert}
      tone={offline ? 'muted' : 'danger'}
      title={t(offline ? 'offline' : 'failed')}
      message={word(error)}
    >
      {onRetry && <Button label={t('retry')} onPress={onRetry} />}
    </EmptyState>
  );
}

/** Over a screen that still shows its content offline, but cannot act. */
export function OfflineBanner({ message }: { message?: string }) {
  const word = useWording();
  return <Banner tone="muted" icon={CloudOff} message={message ?? word('offline')} />;
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 16, paddingVertical: 32 },
  words: { maxWidth: 340 },
  buttons: { width: 264, maxWidth: '100%' },
});
