import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Row, Screen, Stack, useWide } from '../../../ui';

interface ReceiptScreenProps extends Omit<ComponentProps<typeof Screen>, 'layout'> {
  /** Drawn only on a desk. A phone has it among the children. */
  picture: ReactNode;
}

/** On a desk the picture stays in sight, while what is checked against it scrolls. */
export function ReceiptScreen({ picture, children, ...screen }: ReceiptScreenProps) {
  if (!useWide()) return <Screen {...screen}>{children}</Screen>;
  return (
    <Screen layout="list" {...screen}>
      <Row gap={32} align="stretch" grow>
        <Stack grow style={styles.pane}>
          {picture}
        </Stack>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.half}
          contentContainerStyle={styles.pane}
        >
          {children}
        </ScrollView>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 }, pane: { gap: 20, paddingBottom: 24 } });
