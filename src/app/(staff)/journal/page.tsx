import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getTakingsWithoutTillOptions, listJournalEntriesInfiniteOptions } from '@/api';
import {
  Button,
  DatePicker,
  EmptyState,
  IconButton,
  ListHeading,
  PageHeader,
  Row,
  Skeleton,
} from '@/components';
import { buildTenderSection, buildVatSection, ReportCards } from '@/features/cash-report';
import { PagedList, QueryView, usePagedQuery } from '@/features/data';
import { DetailScreen } from '@/features/shell';
import { useFormatter, useToday, useWorkspace } from '@/features/workspace';
import { type LocalDate, shiftDate } from '@/lib/dates';

import { EntryCard } from './components/EntryCard';

function TakingsWithoutTill(query: { locationId: string; date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <QueryView
      query={useQuery(getTakingsWithoutTillOptions({ query }))}
      skeleton={<Skeleton cardCount={1} />}
    >
      {(takings) => {
        const sections = [
          buildTenderSection(takings, formatter),
          buildVatSection(takings, formatter),
        ].filter(({ rows }) => rows.length > 0);
        return (
          sections.length > 0 && (
            <>
              <ListHeading title={t('drawers.journal.withoutTill')} />
              <ReportCards sections={sections} />
              <ListHeading title={t('drawers.journal.entries')} />
            </>
          )
        );
      }}
    </QueryView>
  );
}

export function JournalPage(): ReactElement {
  const { t } = useTranslation();
  const { formatDateHeading } = useFormatter();
  const locationId = useWorkspace().location.id;
  const today = useToday();
  const [date, setDate] = useState(today);
  const [isPicking, setIsPicking] = useState(false);
  const query = usePagedQuery(listJournalEntriesInfiniteOptions({ query: { locationId, date } }));
  return (
    <DetailScreen title={t('drawers.journal.title')}>
      <PageHeader>
        <Row>
          <IconButton
            icon="chevron-left"
            label={t('drawers.journal.previousDay')}
            onPress={() => setDate(shiftDate(date, -1))}
          />
          <Button
            label={formatDateHeading(date, 'shortWithYear')}
            icon="calendar"
            variant="secondary"
            grow
            onPress={() => setIsPicking(true)}
          />
          <IconButton
            icon="chevron-right"
            label={t('drawers.journal.nextDay')}
            disabled={date >= today}
            onPress={() => setDate(shiftDate(date, 1))}
          />
        </Row>
      </PageHeader>
      <PagedList
        query={query}
        header={query.data && <TakingsWithoutTill locationId={locationId} date={date} />}
        renderItem={(entry) => <EntryCard entry={entry} />}
        emptyState={
          <EmptyState
            icon="book-open"
            title={t('drawers.journal.emptyTitle')}
            message={t('drawers.journal.emptyMessage')}
          />
        }
      />
      {isPicking && (
        <DatePicker value={date} onSelect={setDate} onClose={() => setIsPicking(false)} />
      )}
    </DetailScreen>
  );
}
