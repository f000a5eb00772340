import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { SheetBodyContext } from './context';

type SheetBodyProps = {
  title: string;
  isBottomSheet: boolean;
  bottomInset?: number;
  /** Reports the height at which nothing would scroll. */
  onHeightChange?(height: number): void;
  children: ReactNode;
};

/** The scrolling content of a sheet above its pinned footer. */
export function SheetBody(props: SheetBodyProps): ReactElement {
  const { title, isBottomSheet, bottomInset = 0, onHeightChange } = props;
  const scrollRef = useRef<ScrollView>(null);
  const [footer, setFooter] = useState<ReactNode>(null);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const controls = useMemo(
    () => ({
      setFooter,
      resetScroll: () => scrollRef.current?.scrollTo({ y: 0, animated: false }),
    }),
    [],
  );
  useEffect(() => {
    if (contentHeight > 0) onHeightChange?.(contentHeight + footerHeight);
  }, [contentHeight, footerHeight, onHeightChange]);
  useEffect(() => void controls.resetScroll(), [controls, title]);

  const Scroller = isBottomSheet ? BottomSheetScrollView : ScrollView;
  const paddingHorizontal = isBottomSheet ? spacing.lg : spacing.xl;
  const paddingBottom = bottomInset + (isBottomSheet ? spacing.md : spacing.xl);
  return (
    <>
      <Scroller
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        <View style={{ paddingHorizontal, paddingBottom: footer ? spacing.lg : paddingBottom }}>
          <SheetBodyContext value={controls}>{props.children}</SheetBodyContext>
        </View>
      </Scroller>
      <View
        style={footer ? [styles.footer, { paddingHorizontal, paddingBottom }] : null}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {footer}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
});
