import { Column, Text } from '@/components';
import { colors, radii, spacing } from '@/constants/theme';
import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

type DevicePanelProps = { title: string; onClose(): void; children: ReactNode };

/** Shows a fake device above the app. */
export function DevicePanel({ title, onClose, children }: DevicePanelProps): ReactElement {
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <View style={styles.backdrop}>
        <Column style={styles.panel}>
          <Text variant="overline" role="heading">
            {title}
          </Text>
          {children}
        </Column>
      </View>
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
  panel: {
    width: 370,
    maxWidth: '96%',
    maxHeight: '86%',
    padding: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.primarySurface,
  },
});
