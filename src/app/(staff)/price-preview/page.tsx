import { t } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActivityResponse, PricePeriod } from '@/api';
import { Card, EmptyState, ListRow, ScrollPage, Section, Skeleton, Text } from '@/components';
import { QueryView, useRefresh } from '@/features/data';
import { ActivityQueryPage } from '@/features/opening-hours';
import { formatPartySizes, useDayPricesQuery } from '@/features/pricing';
import { DetailScreen } from '@/features/shell';
import { DayStrip } from '@/features/slots';
import { useFormatter, useToday } from '@/features/workspace';
import type { PageProps } from '@/lib/navigation';
import { joinDetails } from '@/lib/text';

const START_OF_DAY = '00:00';

function formatPeriod({ startTime, endTime }: PricePeriod): string {
  if (startTime === START_OF_DAY) {
    return endTime ? t('pricing.preview.before', { time: endTime }) : t('pricing.preview.allDay');
  }
  return endTime ? `${startTime} – ${endTime}` : t('pricing.preview.from', { time: startTime });
}

function PeriodSection(props: { activity: ActivityResponse; period: PricePeriod }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const labels = new Map(props.activity.ticketTypes.map(({ id, label }) => [id, label]));
  return (
    <Section title={formatPeriod(props.period)}>
      {props.period.prices.map(({ ticketTypeId, tiers }) =>
        tiers.map(({ minPartySize, unitCents, ruleName }, index) => (
          <ListRow
            key={`${ticketTypeId}:${minPartySize}`}
            title={joinDetails(labels.get(ticketTypeId), formatPartySizes(tiers, index))}
            subtitle={ruleName ?? t('pricing.standard')}
            trailing={
              <Text variant="bodyStrong" color="priceText" tabular>
                {unitCents === 0 ? t('common.free') : formatMoney(unitCents)}
              </Text>
            }
          />
        )),
      )}
    </Section>
  );
}

function DayPreview({ activity }: { activity: ActivityResponse }): ReactElement {
  const { t } = useTranslation();
  const [date, setDate] = useState(useToday());
  return (
    <ScrollPage onRefresh={useRefresh()}>
      <Card>
        <DayStrip date={date} onChange={setDate} />
      </Card>
      <QueryView query={useDayPricesQuery(date)} skeleton={<Skeleton cardCount={2} />}>
        {(dayPrices) => {
          const periods = dayPrices.get(activity.id);
          if (!periods) return <EmptyState icon="tag" title={t('pricing.preview.noRules')} />;
          return (
            <>
              {periods.map((period) => (
                <PeriodSection key={period.startTime} activity={activity} period={period} />
              ))}
              {periods.length > 1 && <Text>{t('pricing.preview.hint')}</Text>}
            </>
          );
        }}
      </QueryView>
    </ScrollPage>
  );
}

/** Which price applies when, as the server would charge it. */
export function PricePreviewPage({ route }: PageProps<'PricePreview'>): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('pricing.preview.title')}>
      <ActivityQueryPage activityId={route.params.activityId} skeleton={<Skeleton />}>
        {(activity) => <DayPreview activity={activity} />}
      </ActivityQueryPage>
    </DetailScreen>
  );
}
