import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { probeServer } from '@/api/client';
import { Column, DarkScreen, Logo, Message, Row, Text } from '@/components';
import { colors, radii } from '@/constants/theme';

/** On a shorter screen, the tagline would push the card's field under the keyboard. */
const MIN_HEIGHT_FOR_TAGLINE = 700;

/** The dark page with the mark and a white card, for the steps before the first screen. */
export function WelcomeScreen({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const showsTagline = useWindowDimensions().height >= MIN_HEIGHT_FOR_TAGLINE;
  return (
    <DarkScreen>
      <Row gap="md">
        <Logo />
        <Text variant="display" color="onColor">
          Gatehouse
        </Text>
      </Row>
      {showsTagline && (
        <Text variant="tagline" color="onColor">
          {t('signIn.tagline')}
        </Text>
      )}
      <Column style={styles.card}>{children}</Column>
    </DarkScreen>
  );
}

export function ConnectionRequired({ onRetry }: { onRetry?(): void }): ReactElement {
  const { t } = useTranslation();
  function retryConnection(): void {
    void probeServer();
    onRetry?.();
  }
  return (
    <Message
      icon="wifi-off"
      title={t('network.connectionRequired')}
      message={t('network.connectionRequiredMessage')}
      action={{ label: t('common.retry'), variant: 'brand', onPress: retryConnection }}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, borderRadius: radii.card, backgroundColor: colors.surface },
});
