import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listCashSessionsInfiniteOptions } from '@/api';
import { Card, EmptyState, ListHeading, ListRow } from '@/components';
import { PagedList, usePagedQuery } from '@/features/data';
import { SectionScreen } from '@/features/shell';
import { useHasPermission, useWorkspace } from '@/features/workspace';
import type { PageProps } from '@/lib/navigation';

import { SessionCard } from './components/SessionCard';
import { TillCards } from './components/TillCards';

export function CashDrawersPage({ navigation }: PageProps<'CashDrawers'>): ReactElement {
  const { t } = useTranslation();
  const locationId = useWorkspace().location.id;
  const canViewJournal = useHasPermission('journal.view');
  const query = usePagedQuery(
    listCashSessionsInfiniteOptions({ query: { locationId, status: 'closed' } }),
  );
  return (
    <SectionScreen title={t('shell.sections.CashDrawers')}>
      <PagedList
        query={query}
        header={
          <>
            <TillCards />
            {canViewJournal && (
              <Card>
                <ListRow
                  icon="book-open"
                  title={t('drawers.journal.title')}
                  subtitle={t('drawers.journal.hint')}
                  onPress={() => navigation.navigate('Journal')}
                />
              </Card>
            )}
            <ListHeading title={t(canViewJournal ? 'drawers.zReports' : 'drawers.ownZReports')} />
          </>
        }
        renderItem={(session) => <SessionCard session={session} />}
        emptyState={
          <EmptyState
            icon="file-text"
            title={t('drawers.emptyTitle')}
            message={t('drawers.emptyMessage')}
          />
        }
      />
    </SectionScreen>
  );
}
