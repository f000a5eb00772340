import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { GiftCardResponse } from '@/api';
import { Badge, Column, Icon, QrCode, Row, type Status, Text } from '@/components';
import { colors, radii, spacing } from '@/constants/theme';
import { useFormatter, useToday } from '@/features/workspace';
import { formatCode } from '@/lib/text';

/** A gift card as the customer would hold it, with its current balance. */
export function GiftCardFace({ giftCard }: { giftCard: GiftCardResponse }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatter();
  const isExpired = giftCard.expiresOn < useToday();
  const date = formatDate(giftCard.expiresOn, 'shortWithYear');

  function getStatus(): Status {
    if (giftCard.balanceCents === 0) return { tone: 'neutral', label: t('giftCards.status.spent') };
    if (isExpired) return { tone: 'error', label: t('giftCards.status.expired') };
    return { tone: 'success', label: t('giftCards.status.valid') };
  }

  return (
    <Column style={styles.card}>
      <Row>
        <Icon name="gift" color="brand" />
        <Text variant="overline" color="brand" grow>
          {t('checkout.methods.giftcard')}
        </Text>
        <Badge {...getStatus()} />
      </Row>
      <Row>
        <Column gap="none" grow>
          <Text variant="hero" color="onColor" tabular>
            {formatMoney(giftCard.balanceCents)}
          </Text>
          <Text variant="metadata" color="onDarkSecondary">
            {t('giftCards.initialValue', { amount: formatMoney(giftCard.initialCents) })}
          </Text>
        </Column>
        <View style={styles.code}>
          <QrCode value={giftCard.code} size={72} />
        </View>
      </Row>
      <Column gap="none">
        <Text variant="cardTitle" color="onColor" selectable>
          {formatCode(giftCard.code)}
        </Text>
        <Text variant="metadata" color="onDarkSecondary">
          {t(isExpired ? 'giftCards.expiredOn' : 'giftCards.validUntil', { date })}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.darkSurface },
  code: { padding: spacing.sm, borderRadius: radii.small, backgroundColor: colors.surface },
});
