import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listSalesInfiniteOptions, type SaleSummary } from '@/api';
import {
  EmptyState,
  IconButton,
  NoMatchState,
  PageHeader,
  SearchField,
  SplitView,
} from '@/components';
import { DayHeading, PagedList, usePagedQuery } from '@/features/data';
import { hasFilters } from '@/features/filters';
import { SaleDetail } from '@/features/sale-detail';
import { CodeScannerSheet } from '@/features/scanner';
import { PaneSkeleton, SectionScreen, usePaneSelection } from '@/features/shell';
import { useHasPermission, useToday, useWorkspace } from '@/features/workspace';
import { type LocalDate, toBusinessDate } from '@/lib/dates';
import type { PageProps } from '@/lib/navigation';
import { useBreakpoint } from '@/lib/useBreakpoint';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { SaleCard } from './components/SaleCard';
import { type SaleFilters, SaleFilterChips } from './components/SaleFilterChips';

export function SalesPage({ navigation }: PageProps<'Sales'>): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useBreakpoint();
  const today = useToday();
  const canSell = useHasPermission('sale.create');
  const { id: locationId, timezone } = useWorkspace().location;
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState<SaleFilters>({});
  const [isScanning, setIsScanning] = useState(false);
  const search = useDebouncedValue(searchText.trim());
  const query = usePagedQuery(
    listSalesInfiniteOptions({ query: { locationId, search, ...filters } }),
  );
  const [selectedId, selectId] = usePaneSelection(query, JSON.stringify({ search, ...filters }));

  function getDate(sale: SaleSummary): LocalDate {
    return toBusinessDate(sale.createdAt, timezone);
  }

  function clearFilters(): void {
    setSearchText('');
    setFilters({});
  }

  const emptyState =
    search || hasFilters(filters) ? (
      <NoMatchState message={t('sales.noMatchMessage')} onClear={clearFilters} />
    ) : (
      <EmptyState
        icon="file-text"
        title={t('sales.emptyTitle')}
        message={t('sales.emptyMessage')}
        action={
          canSell && {
            label: t('sales.goToTill'),
            icon: 'shopping-cart',
            onPress: () => navigation.navigate('Till'),
          }
        }
      />
    );
  const detailPane = selectedId ? (
    <SaleDetail saleId={selectedId} />
  ) : (
    query.isLoading && <PaneSkeleton />
  );

  return (
    <SectionScreen title={t('shell.sections.Sales')}>
      <SplitView detail={isTablet && detailPane}>
        <PageHeader>
          <SearchField
            placeholder={t('sales.search')}
            value={searchText}
            onChangeText={setSearchText}
            action={
              <IconButton
                icon="maximize"
                label={t('sales.scan')}
                color="primary"
                requiresConnection
                onPress={() => setIsScanning(true)}
              />
            }
          />
          <SaleFilterChips filters={filters} onChange={setFilters} />
        </PageHeader>
        <PagedList
          query={query}
          emptyState={emptyState}
          renderItem={(sale, previous) => (
            <>
              {(!previous || getDate(sale) !== getDate(previous)) && (
                <DayHeading date={getDate(sale)} today={today} />
              )}
              <SaleCard
                sale={sale}
                isSelected={isTablet && sale.id === selectedId}
                onPress={() =>
                  isTablet ? selectId(sale.id) : navigation.navigate('Sale', { saleId: sale.id })
                }
              />
            </>
          )}
        />
      </SplitView>
      {isScanning && (
        <CodeScannerSheet
          title={t('sales.scan')}
          hint={t('sales.scanHint')}
          onScan={setSearchText}
          onClose={() => setIsScanning(false)}
        />
      )}
    </SectionScreen>
  );
}
