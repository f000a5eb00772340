import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listDocumentsInfiniteOptions } from '@/api';
import {
  type ButtonProps,
  EmptyState,
  FloatingButton,
  NoMatchState,
  PageHeader,
  SearchField,
  SplitView,
} from '@/components';
import { PagedList, usePagedQuery } from '@/features/data';
import { DocumentDetail } from '@/features/document-detail';
import { DocumentCard } from '@/features/documents';
import { PaneSkeleton, SectionScreen, usePaneSelection } from '@/features/shell';
import { useWorkspace } from '@/features/workspace';
import type { PageProps } from '@/lib/navigation';
import { useBreakpoint } from '@/lib/useBreakpoint';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { DocumentFilterChips, type DocumentFilters } from './components/DocumentFilterChips';
import { NewDocumentSheet } from './components/NewDocumentSheet';
import { Receivables } from './components/Receivables';

export function DocumentsPage({ navigation }: PageProps<'Documents'>): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useBreakpoint();
  const locationId = useWorkspace().location.id;
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState<DocumentFilters>({});
  const [isCreating, setIsCreating] = useState(false);
  const search = useDebouncedValue(searchText.trim());
  const { type, status } = filters;
  const statusQuery = status === 'overdue' ? { overdue: true } : { status };
  const query = usePagedQuery(
    listDocumentsInfiniteOptions({ query: { locationId, search, type, ...statusQuery } }),
  );
  const [selectedId, selectId] = usePaneSelection(query, JSON.stringify({ search, ...filters }));
  const isFiltered = Boolean(search || type || status);
  const isEmpty =
    !isFiltered &&
    !searchText &&
    !query.isPlaceholderData &&
    query.data?.pages[0]?.items.length === 0;
  const addButton: ButtonProps = {
    label: t('documents.newDocument'),
    icon: 'plus',
    requiresConnection: true,
    onPress: () => setIsCreating(true),
  };

  function findOtherId(documentId: string): string | undefined {
    return query.data?.pages[0]?.items.find(({ id }) => id !== documentId)?.id;
  }

  function clearFilters(): void {
    setSearchText('');
    setFilters({});
  }

  const emptyState = isFiltered ? (
    <NoMatchState message={t('documents.noMatchMessage')} onClear={clearFilters} />
  ) : (
    <EmptyState
      icon="file-text"
      title={t('documents.emptyTitle')}
      message={t('documents.emptyMessage')}
      action={addButton}
    />
  );
  const detailPane = selectedId ? (
    <DocumentDetail documentId={selectedId} onDeleted={() => selectId(findOtherId(selectedId))} />
  ) : (
    query.isLoading && <PaneSkeleton />
  );

  return (
    <SectionScreen title={t('shell.sections.Documents')}>
      <SplitView detail={isTablet && !isEmpty && detailPane}>
        {!isEmpty && (
          <PageHeader>
            <SearchField
              placeholder={t('documents.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
            <DocumentFilterChips filters={filters} onChange={setFilters} />
          </PageHeader>
        )}
        <PagedList
          query={query}
          header={!isFiltered && <Receivables />}
          emptyState={emptyState}
          hasFloatingButton
          renderItem={(document) => (
            <DocumentCard
              document={document}
              isSelected={isTablet && document.id === selectedId}
              onPress={() =>
                isTablet
                  ? selectId(document.id)
                  : navigation.navigate('Document', { documentId: document.id })
              }
            />
          )}
        />
        {!isEmpty && <FloatingButton {...addButton} />}
      </SplitView>
      {isCreating && <NewDocumentSheet onClose={() => setIsCreating(false)} />}
    </SectionScreen>
  );
}
