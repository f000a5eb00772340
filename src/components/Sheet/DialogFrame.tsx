import type { ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { ModalToastHost } from '../Toast';
import type { FrameProps } from './BottomSheetFrame';
import { SheetBody } from './SheetBody';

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
        <View style={styles.dialog}>
          <SheetBody title={title} isBottomSheet={false}>
            {children}
          </SheetBody>
        </View>
      </KeyboardAvoidingView>
      <ModalToastHost />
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
    width: 520,
    paddingTop: spacing.lg,
    overflow: 'hidden',
    maxHeight: '88%',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
});
