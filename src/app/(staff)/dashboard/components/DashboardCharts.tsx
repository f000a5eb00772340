import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Dashboard, NamedRevenue } from '@/api';
import { EmptyState } from '@/components';
import { useFormatter } from '@/features/workspace';
import { shiftDate } from '@/lib/dates';
import { formatDecimal } from '@/lib/numbers';
import { useLanguage } from '@/lib/useLanguage';

import { groupRevenue } from '../periods';
import { BarChartCard } from './BarChartCard';
import { BreakdownCard } from './BreakdownCard';
import { CardGrid } from './CardGrid';

const ANY_MONDAY = '2024-01-01';
const WEEK_LENGTH = 7;

type DashboardChartsProps = { dashboard: Dashboard; onShowMonth?(): void };

export function DashboardCharts({ dashboard, onShowMonth }: DashboardChartsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDate, formatDateHeading } = useFormatter();
  const { days, visitorsByHour, visitorsByWeekday, visitorCount } = dashboard;

  if (dashboard.tenders.length === 0 && visitorCount === 0) {
    return (
      <EmptyState
        icon="bar-chart-2"
        title={t('dashboard.emptyTitle')}
        message={t('dashboard.emptyMessage')}
        action={
          onShowMonth && {
            label: t('dashboard.showMonth'),
            variant: 'secondary',
            onPress: onShowMonth,
          }
        }
      />
    );
  }

  const formatCount = (count: number): string =>
    Math.abs(count) < 1000
      ? String(Math.round(count))
      : `${formatDecimal(String(Math.round(count / 100) / 10), language)}k`;
  const formatWeekday = (date: string): string =>
    formatDateHeading(date, 'weekday').replace('.', '');
  const nameRows = (rows: NamedRevenue[]): { name: string; revenueCents: number }[] =>
    rows.map((row) => ({ ...row, name: row.name ?? t('dashboard.otherLines') }));

  const isNetwork = dashboard.locations.length > 1;
  const { unit, bars } = groupRevenue(days);
  const formatBarDate = (date: string): string => {
    if (unit === 'month') return formatDateHeading(date, 'shortMonth');
    return bars.length <= WEEK_LENGTH ? formatWeekday(date) : formatDate(date, 'day');
  };
  const periodCaption = [days[0], days.at(-1)]
    .map((day) => day && formatDate(day.businessDate, 'short'))
    .join(' – ');
  const hourBars = visitorsByHour
    .map((value, hour) => ({ label: t('dashboard.hour', { hour }), value }))
    .slice(visitorsByHour.findIndex(Boolean), visitorsByHour.findLastIndex(Boolean) + 1);

  return (
    <CardGrid>
      {days.length > 1 && (
        <BarChartCard
          title={t(`dashboard.revenueBy.${unit}`)}
          caption={periodCaption}
          isFullWidth={!isNetwork}
          bars={bars.map(({ date, cents }) => ({ label: formatBarDate(date), value: cents / 100 }))}
          formatValue={formatCount}
        />
      )}
      {isNetwork && (
        <BreakdownCard title={t('dashboard.byLocation')} rows={nameRows(dashboard.locations)} />
      )}
      <BreakdownCard title={t('dashboard.byActivity')} rows={nameRows(dashboard.activities)} />
      <BreakdownCard title={t('dashboard.byProduct')} rows={nameRows(dashboard.products)} />
      <BreakdownCard
        title={t('dashboard.byTender')}
        rows={dashboard.tenders.map((row) => ({
          ...row,
          name: t(`checkout.methods.${row.method}`),
        }))}
      />
      <BreakdownCard
        title={t('dashboard.bySource')}
        rows={dashboard.sources.map((row) => ({
          ...row,
          name: t(`dashboard.sources.${row.source}`),
        }))}
      />
      {visitorCount > 0 && days.length >= WEEK_LENGTH && (
        <BarChartCard
          title={t('dashboard.visitorsByWeekday')}
          bars={visitorsByWeekday.map((value, index) => ({
            label: formatWeekday(shiftDate(ANY_MONDAY, index)),
            value,
          }))}
          formatValue={formatCount}
        />
      )}
      {visitorCount > 0 && (
        <BarChartCard
          title={t('dashboard.visitorsByHour')}
          bars={hourBars}
          formatValue={formatCount}
        />
      )}
    </CardGrid>
  );
}
