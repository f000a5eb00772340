import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PromoCodeResponse, PromoCodeStatus } from '@/api';
import { Badge, Card, DetailLine, ProgressBar, Row, Text } from '@/components';
import type { Tone } from '@/constants/theme';
import { formatDateRange } from '@/features/opening-hours';
import { useActivitiesQuery } from '@/features/slots';
import { useFormatter } from '@/features/workspace';
import { formatDate } from '@/lib/dates';
import { formatPercentage } from '@/lib/numbers';
import { capitalizeText } from '@/lib/text';
import { useLanguage } from '@/lib/useLanguage';

const STATUS_TONES: Record<PromoCodeStatus, Tone> = {
  live: 'success',
  scheduled: 'primary',
  used_up: 'warning',
  ended: 'neutral',
  archived: 'neutral',
};

type PromoCodeCardProps = { promoCode: PromoCodeResponse; onPress?(): void };

export function PromoCodeCard({ promoCode, onPress }: PromoCodeCardProps): ReactElement {
  const { percent, startsOn, endsOn, activityIds, useCount, maxUseCount, status } = promoCode;
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatMoney, formatShortMoney } = useFormatter();
  const activities = useActivitiesQuery().data ?? [];
  const tone = STATUS_TONES[status];
  const size = percent
    ? formatPercentage(percent, language)
    : formatShortMoney(promoCode.amountCents ?? 0);
  const activityNames = activities
    .filter(({ id }) => activityIds.includes(id))
    .map(({ name }) => name);

  function describeDates(): string {
    if (startsOn && endsOn) return capitalizeText(formatDateRange(startsOn, endsOn, language));
    const date = startsOn ?? endsOn;
    if (!date) return t('promoCodes.noEndDate');
    return t(startsOn ? 'promoCodes.fromDate' : 'promoCodes.untilDate', {
      date: formatDate(date, 'shortWithYear', language),
    });
  }

  return (
    <Card tone={tone} onPress={onPress}>
      <Row style={styles.spread}>
        <Text variant="cardTitle" style={styles.code}>
          {promoCode.code}
        </Text>
        <Badge label={t(`promoCodes.statuses.${status}`)} tone={tone} />
      </Row>
      <Text variant="bodyStrong" color="priceText">
        {t('promoCodes.size', { size })}
      </Text>
      <DetailLine
        icon="flag"
        text={activityIds.length > 0 ? activityNames.join(', ') : t('openingHours.allActivities')}
      />
      <DetailLine icon="calendar" text={describeDates()} />
      {maxUseCount !== null && (
        <ProgressBar total={maxUseCount} segments={[{ value: useCount, tone }]} />
      )}
      <Row style={styles.spread}>
        <Text variant="metadataStrong" color="textPrimary">
          {maxUseCount === null
            ? t('promoCodes.uses', { count: useCount })
            : t('promoCodes.limitedUses', { useCount, maxUseCount })}
        </Text>
        <Text variant="metadata">
          {t('promoCodes.givenAway', { amount: formatMoney(promoCode.discountCents) })}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  spread: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 2 },
  code: { flexShrink: 1 },
});
