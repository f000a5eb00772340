import { fromZonedTime } from 'date-fns-tz';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listAuditEntriesInfiniteOptions } from '@/api';
import { EmptyState, ListHeading, NoMatchState, PageHeader } from '@/components';
import { PagedList, usePagedQuery } from '@/features/data';
import { hasFilters } from '@/features/filters';
import { DetailScreen } from '@/features/shell';
import { useFormatter, useWorkspace } from '@/features/workspace';
import { type LocalDate, shiftDate, toBusinessDate } from '@/lib/dates';
import type { PageProps } from '@/lib/navigation';

import { AuditEntryCard } from './components/AuditEntryCard';
import { AuditFilterChips, type AuditFilters } from './components/AuditFilterChips';

function getDayInterval(date: LocalDate, timezone: string): { startsAt: string; endsAt: string } {
  return {
    startsAt: fromZonedTime(`${date}T00:00`, timezone).toISOString(),
    endsAt: fromZonedTime(`${shiftDate(date, 1)}T00:00`, timezone).toISOString(),
  };
}

export function AuditLogPage({ route }: PageProps<'AuditLog'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { timezone } = useWorkspace().location;
  const [filters, setFilters] = useState<AuditFilters>({ memberId: route.params?.memberId });
  const { date, ...idFilters } = filters;
  const query = usePagedQuery(
    listAuditEntriesInfiniteOptions({
      query: { ...idFilters, ...(date ? getDayInterval(date, timezone) : {}) },
    }),
  );

  const emptyState = hasFilters(filters) ? (
    <NoMatchState message={t('auditLog.noMatchMessage')} onClear={() => setFilters({})} />
  ) : (
    <EmptyState icon="list" title={t('auditLog.emptyTitle')} message={t('auditLog.hint')} />
  );

  return (
    <DetailScreen isOrganizationWide title={t('auditLog.title')}>
      <PageHeader>
        <AuditFilterChips filters={filters} onChange={setFilters} />
      </PageHeader>
      <PagedList
        query={query}
        emptyState={emptyState}
        renderItem={(entry, previous) => {
          const entryDate = toBusinessDate(entry.createdAt, timezone);
          const startsDay = !previous || toBusinessDate(previous.createdAt, timezone) !== entryDate;
          return (
            <>
              {startsDay && <ListHeading title={formatDate(entryDate, 'full')} />}
              <AuditEntryCard entry={entry} />
            </>
          );
        }}
      />
    </DetailScreen>
  );
}
