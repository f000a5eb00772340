import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type GiftCardEntryResponse, sdk } from '@/api';
import { getProblem } from '@/api/errors';
import { Column, EmptyState, Row, Section, Skeleton, Text } from '@/components';
import { colors, spacing } from '@/constants/theme';
import { QueryView } from '@/features/data';
import { useFormatter } from '@/features/workspace';
import { joinDetails } from '@/lib/text';
import { useBreakpoint } from '@/lib/useBreakpoint';

import { GiftCardFace } from './GiftCardFace';

function EntryRow({ entry }: { entry: GiftCardEntryResponse }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormatter();
  const isCredit = entry.amountCents > 0;
  const origin = joinDetails(entry.locationName, entry.memberName);
  return (
    <Column gap="none" style={styles.entry}>
      <Row>
        <Text variant="bodyStrong" grow>
          {t(`giftCards.entries.${entry.kind}`)}
        </Text>
        <Text variant="bodyStrong" color={isCredit ? 'success' : 'textPrimary'} tabular>
          {`${isCredit ? '+' : ''}${formatMoney(entry.amountCents)}`}
        </Text>
      </Row>
      <Text variant="metadata">{formatDateTime(entry.createdAt)}</Text>
      {origin ? <Text variant="metadata">{origin}</Text> : null}
    </Column>
  );
}

/** Looks a code up, and shows the card with every change of its balance. */
export function GiftCardDetail({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useBreakpoint();
  const query = useQuery({
    queryKey: [{ tags: ['gift_cards'] }, 'giftCard', code],
    queryFn: async () => (await sdk.lookUpGiftCard({ body: { code }, throwOnError: true })).data,
    gcTime: 0,
  });
  if (getProblem(query.error)?.code === 'gift_card_unknown') {
    return (
      <EmptyState
        icon="help-circle"
        variant="error"
        title={t('giftCards.unknownTitle')}
        message={t('giftCards.unknownMessage')}
      />
    );
  }
  return (
    <QueryView query={query} skeleton={<Skeleton cardCount={2} lineCount={4} />}>
      {(giftCard) => (
        <Column style={isTablet && styles.sideBySide}>
          <Column grow={isTablet}>
            <GiftCardFace giftCard={giftCard} />
          </Column>
          <Column grow={isTablet}>
            <Section title={t('giftCards.history')}>
              {giftCard.entries.map((entry) => (
                <EntryRow key={entry.id} entry={entry} />
              ))}
            </Section>
          </Column>
        </Column>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  entry: {
    marginVertical: spacing.xs,
    paddingLeft: spacing.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.primary,
  },
});
