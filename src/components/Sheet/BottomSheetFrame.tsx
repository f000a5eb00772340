import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '@/constants/theme';
import { useBackHandler } from '@/lib/useBackHandler';

import { useClippedScrollReset } from './useClippedScrollReset';

export type FrameProps = {
  title: string;
  children: ReactNode;
  canSwipeToClose: boolean;
  onRequestClose(): void;
};

const MAX_WIDTH = 560;

function Backdrop(props: { animatedIndex: SharedValue<number>; onPress(): void }): ReactElement {
  const { animatedIndex, onPress } = props;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.value, [-1, 0], [0, 1], Extrapolation.CLAMP),
  }));
  return (
    <Animated.View style={[styles.backdrop, fadeStyle]} aria-hidden>
      <Pressable style={StyleSheet.absoluteFill} onPress={onPress} tabIndex={-1} />
    </Animated.View>
  );
}

function Handle(): ReactElement {
  return <View style={styles.handle} />;
}

function Background(): ReactElement {
  return <View style={styles.background} />;
}

export function BottomSheetFrame(props: FrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  // The library also reports the dismissal that follows unmounting, which must close nothing else.
  const closeHandlerRef = useRef<(() => void) | null>(null);
  useEffect(() => {
    closeHandlerRef.current = props.onRequestClose;
    return () => {
      closeHandlerRef.current = null;
    };
  }, [props.onRequestClose]);
  const requestClose = useCallback(() => closeHandlerRef.current?.(), []);
  const renderBackdrop = useCallback(
    ({ animatedIndex }: { animatedIndex: SharedValue<number> }) => (
      <Backdrop animatedIndex={animatedIndex} onPress={requestClose} />
    ),
    [requestClose],
  );

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);
  useBackHandler(requestClose);
  useClippedScrollReset();

  return (
    <BottomSheetModal
      ref={modalRef}
      stackBehavior="push"
      topInset={insets.top + spacing.md}
      enablePanDownToClose={props.canSwipeToClose}
      keyboardBlurBehavior="restore"
      // An accessible container would hide its controls from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backdropComponent={renderBackdrop}
      handleComponent={Handle}
      backgroundComponent={Background}
      style={{ marginHorizontal: Math.max((width - MAX_WIDTH) / 2, 0) }}
      onDismiss={requestClose}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={props.title}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {props.children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  content: { paddingHorizontal: spacing.lg },
});
