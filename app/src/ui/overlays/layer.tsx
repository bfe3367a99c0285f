import { createContext, use, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { useScreenActive } from '../host';

const InModal = createContext(false);

/** Lies over the whole window. iOS freezes when a modal closes together with one inside it, so there they share one. */
export function Layer({ label, onClose, children }: { label: string; onClose: () => void; children: ReactNode }) {
  const visible = useScreenActive();
  if (Platform.OS === 'ios' && use(InModal)) {
    return (
      <View aria-modal aria-label={label} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <InModal value>{children}</InModal>
    </Modal>
  );
}
