import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '../../core/i18n';
import { IconButton } from '../button';

import { Row, Stack } from '../layout';
import { strings } from '../strings';
import { Text } from '../text';
import { makeStyles, useWide } from '../theme';
import { SIZE } from '../tokens';
import { Layer } from './layer';

export interface PanelProps {
  title: string;
  onClose: () => void;
  /** Pinned under the title. */
  toolbar?: ReactNode;
  /** Pinned above the keyboard: the buttons. */
  footer?: ReactNode;
  /** Fills the window and leaves scrolling to its children, as a picture or a long list needs. */
  tall?: boolean;
  /** What lies over it, such as a further sheet. One among the children would be cut off on iOS. */
  overlay?: ReactNode;
  children?: ReactNode;
}

/** A modal panel: at the bottom of a phone, and in the middle of a desk. */
export function Panel({ title, onClose, toolbar, footer, tall, children, overlay }: PanelProps) {
  const t = useStrings(strings);
  const styles = useStyles();
  const wide = useWide();
  const insets = useSafeAreaInsets();
  return (
    <Layer label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
        <View style={[styles.stage, wide ? styles.middle : { paddingTop: insets.top + 24 }]}>
          <View
            role="region"
            aria-label={title}
            style={[styles.panel, wide ? styles.dialog : { paddingBottom: insets.bottom }, tall && styles.tall]}
          >
            <Row gap={8} style={styles.header}>
              <Text variant="title" heading={2} grow>
                {title}
              </Text>
              <IconButton icon={X} label={t('close')} tone="muted" onPress={onClose} />
            </Row>
            {toolbar && <View style={styles.bar}>{toolbar}</View>}
            {tall ? (
              <Stack grow>{children}</Stack>
            ) : (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                {children}
              </ScrollView>
            )}
            {footer && <View style={[styles.bar, styles.footer]}>{footer}</View>}
          </View>
        </View>
        {overlay}
      </KeyboardAvoidingView>
    </Layer>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  middle: { justifyContent: 'center', padding: 32 },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZE.form,
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderTopWidth: 1,
    borderTopLeftRadius: SIZE.sheetRadius,
    borderTopRightRadius: SIZE.sheetRadius,
  },
  dialog: { maxWidth: 480, padding: 8, borderWidth: 1, borderRadius: SIZE.sheetRadius },
  tall: { flex: 1, maxWidth: 720 },
  header: { paddingLeft: SIZE.gutter, paddingRight: 4, paddingVertical: 8 },
  content: { gap: 16, paddingHorizontal: SIZE.gutter, paddingBottom: 16 },
  bar: { gap: 8, paddingHorizontal: SIZE.gutter, paddingBottom: 12 },
  footer: { paddingTop: 8, paddingBottom: 16 },
}));
