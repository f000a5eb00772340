import { BottomSheetModal } from '@gorhom/bottom-sheet';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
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

import { SheetBody } from './SheetBody';
import { useClippedScrollReset } from './useClippedScrollReset';

export type FrameProps = {
  title: string;
  children: ReactNode;
  canSwipeToClose: boolean;
  onRequestClose(): void;
};

const MAX_WIDTH = 560;
const HANDLE_HEIGHT = 20;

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

/** VoiceOver ignores only the siblings of a modal view, and this is the navigator's sibling. */
function ModalContainer({ children }: { children?: ReactNode }): ReactElement {
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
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
  const { width, height } = useWindowDimensions();
  const topInset = insets.top + spacing.md;
  // The library ignores a move to position 0 after a rotation, so the sheet stops 1 dp short of it.
  const maxHeight = height - topInset - 1;
  const modalRef = useRef<BottomSheetModal>(null);
  // Dynamic sizing measures only the scrolling content, so it serves until `bodyHeight` is known.
  const [bodyHeight, setBodyHeight] = useState<number | null>(null);
  const snapPoints = useMemo(
    () =>
      bodyHeight === null
        ? undefined
        : [Math.min(Math.ceil(bodyHeight) + HANDLE_HEIGHT, maxHeight)],
    [bodyHeight, maxHeight],
  );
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
    const modal = modalRef.current;
    modal?.present();
    // Without this, a modal unmounted before its opening animation starts stays in the portal.
    return () => modal?.dismiss();
  }, []);
  useBackHandler(requestClose);
  useClippedScrollReset();

  return (
    <BottomSheetModal
      ref={modalRef}
      stackBehavior="push"
      enableDynamicSizing={!snapPoints}
      snapPoints={snapPoints}
      topInset={topInset}
      enablePanDownToClose={props.canSwipeToClose}
      keyboardBlurBehavior="restore"
      // An accessible container would hide its controls from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      containerComponent={ModalContainer}
      backdropComponent={renderBackdrop}
      handleComponent={Handle}
      backgroundComponent={Background}
      style={{ marginHorizontal: Math.max((width - MAX_WIDTH) / 2, 0) }}
      onDismiss={requestClose}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={props.title}
        onAccessibilityEscape={requestClose}
        style={styles.dialog}
      >
        <SheetBody
          title={props.title}
          isBottomSheet
          bottomInset={insets.bottom}
          onHeightChange={setBodyHeight}
        >
          {props.children}
        </SheetBody>
      </View>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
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
    marginVertical: (HANDLE_HEIGHT - 4) / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  dialog: { flex: 1 },
});
