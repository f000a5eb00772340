import type { ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { ToastHost } from '../Toast';
import type { FrameProps } from './BottomSheetFrame';

export function DialogFrame({ title, children, onRequestClose }: FrameProps): ReactElement {
  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={onRequestClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          style={StyleSheet.absoluteFill}
          onPress={onRequestClose}
          tabIndex={-1}
          aria-hidden
        />
        <ScrollView
          style={styles.dialog}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
      {/* A modal covers the app's own toast host. */}
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: 520,
    maxHeight: '88%',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { padding: spacing.xl, paddingTop: spacing.lg },
});
