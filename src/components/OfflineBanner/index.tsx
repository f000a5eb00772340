import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';
import { useIsOnline } from '@/stores/connectionStore';

import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Row role="alert" gap="md" style={styles.banner}>
      <Icon name="wifi-off" color="onColor" />
      <Column gap="none" grow>
        <Text variant="bodyStrong" color="onColor">
          {t('network.offlineTitle')}
        </Text>
        <Text variant="metadata" color="onColor">
          {t('network.offlineMessage')}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.darkSurface },
});
