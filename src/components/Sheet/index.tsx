import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { useBreakpoint } from '@/lib/useBreakpoint';

import { Button, IconButton } from '../Button';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { BottomSheetFrame } from './BottomSheetFrame';
import { SheetContext } from './context';
import { DialogFrame } from './DialogFrame';

export { useSheetDiscardGuard, useSheetStep } from './context';
export { SheetFooter } from './SheetFooter';

type SheetProps = {
  title: string;
  /** Set to false when `onClose` may keep the sheet open, because a swipe has already hidden it. */
  canSwipeToClose?: boolean;
  onClose(): void;
  children: ReactNode;
};

/**
 * A bottom sheet, or a dialog on a desktop. It is open while it is mounted.
 *
 * `children` render through a portal, one frame after the caller. Keep the state of text inputs
 * in a child component, or the caret jumps while typing. A query re-renders its caller only for
 * the properties read so far: a caller that reads some, and leaves `data` to `children`, must set
 * `notifyOnChangeProps: 'all'`, or it misses a response that arrives before that frame.
 */
export function Sheet({
  title,
  canSwipeToClose = true,
  onClose,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  // Fixed when opened: changing the frame on rotation would remount the content.
  // iOS cannot present a modal beside another, or while one is closing, so it has no dialogs.
  const [isBottomSheet] = useState(!useBreakpoint().isDesktop || Platform.OS === 'ios');
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const controls = useMemo(() => ({ isBottomSheet, setHasUnsavedChanges }), [isBottomSheet]);
  const Frame = isBottomSheet ? BottomSheetFrame : DialogFrame;
  const requestClose = hasUnsavedChanges ? () => setIsConfirmingDiscard(true) : onClose;

  return (
    <Frame
      title={title}
      canSwipeToClose={canSwipeToClose && !hasUnsavedChanges}
      onRequestClose={requestClose}
    >
      <SheetContext value={controls}>
        <Column>
          <Row>
            <Text variant="title" role="heading" grow>
              {title}
            </Text>
            <IconButton
              icon="x"
              label={t('common.close')}
              onPress={requestClose}
              style={styles.close}
            />
          </Row>
          {children}
        </Column>
        {isConfirmingDiscard && (
          <DiscardSheet onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
        )}
      </SheetContext>
    </Frame>
  );
}

export function DiscardSheet(props: { onDiscard(): void; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('common.discardTitle')} onClose={props.onClose}>
      <Text>{t('common.discardMessage')}</Text>
      <Button label={t('common.discard')} variant="danger" onPress={props.onDiscard} />
      <Button label={t('common.keepEditing')} variant="secondary" onPress={props.onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  close: { marginRight: -spacing.sm },
});
