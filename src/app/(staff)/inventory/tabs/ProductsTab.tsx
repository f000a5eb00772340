import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listProductsInfiniteOptions } from '@/api';
import { describeError } from '@/api/errors';
import {
  AvatarCardsSkeleton,
  type ButtonProps,
  EmptyState,
  FloatingButton,
  NoMatchState,
  PageHeader,
  showToast,
} from '@/components';
import { PagedList, usePagedQuery } from '@/features/data';
import {
  BarcodeSheet,
  findProductByBarcode,
  ProductSearchField,
  useInventorySummaryQuery,
} from '@/features/products';
import { KeyboardScanner } from '@/features/scanner';
import { useHasPermission, useWorkspace } from '@/features/workspace';
import { useStackNavigation } from '@/lib/navigation';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { playHapticFeedback } from '@/services/haptics';

import { ProductCard } from '../components/ProductCard';
import { type ProductFilter, ProductFilterChips } from '../components/ProductFilterChips';

type ProductsTabProps = { selectedId: string | null; onOpenProduct(productId: string): void };

export function ProductsTab({ selectedId, onOpenProduct }: ProductsTabProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const locationId = useWorkspace().location.id;
  const canManage = useHasPermission('inventory.manage');
  const archivedCount = useInventorySummaryQuery().data?.archivedCount;
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<ProductFilter>({});
  const [isScanning, setIsScanning] = useState(false);
  const search = useDebouncedValue(searchText.trim());
  const query = usePagedQuery(
    listProductsInfiniteOptions({ query: { locationId, search, ...filter } }),
  );
  const isFiltered = Boolean(searchText || search) || Object.keys(filter).length > 0;
  const isEmpty =
    !isFiltered && !query.isPlaceholderData && query.data?.pages[0]?.items.length === 0;

  async function openBarcode(barcode: string, onUnknown?: () => void): Promise<boolean> {
    try {
      const product = await findProductByBarcode(locationId, barcode);
      if (product) onOpenProduct(product.id);
      else onUnknown?.();
      return Boolean(product);
    } catch (error) {
      showToast('error', describeError(error));
      return false;
    }
  }

  async function openScan(barcode: string): Promise<void> {
    setIsScanning(false);
    const addAction = {
      label: t('inventory.addProduct'),
      onPress: () => navigation.navigate('ProductEditor', { barcode }),
    };
    const isFound = await openBarcode(barcode, () =>
      showToast('error', t('inventory.unknownBarcode'), canManage ? addAction : undefined),
    );
    playHapticFeedback(isFound ? 'success' : 'error');
  }

  function clearFilters(): void {
    setSearchText('');
    setFilter({});
  }

  const addButton: ButtonProps = {
    label: t('inventory.addProduct'),
    icon: 'plus',
    requiresConnection: true,
    onPress: () => navigation.navigate('ProductEditor'),
  };
  const emptyState = isEmpty ? (
    <EmptyState
      icon="package"
      title={t('inventory.emptyTitle')}
      message={t('inventory.emptyMessage')}
      action={canManage && addButton}
    />
  ) : (
    <NoMatchState
      message={t(filter.lowStock && !search ? 'inventory.noLowStock' : 'inventory.noMatch')}
      onClear={clearFilters}
    />
  );

  return (
    <>
      {(!isEmpty || Boolean(archivedCount)) && (
        <PageHeader>
          <ProductSearchField
            value={searchText}
            onChangeText={setSearchText}
            onSubmitBarcode={openBarcode}
            onOpenCamera={() => setIsScanning(true)}
          />
          <ProductFilterChips filter={filter} onChange={setFilter} />
        </PageHeader>
      )}
      <PagedList
        skeleton={<AvatarCardsSkeleton />}
        query={query}
        emptyState={emptyState}
        hasFloatingButton={canManage}
        renderItem={(product) => (
          <ProductCard
            product={product}
            isSelected={product.id === selectedId}
            onPress={() => onOpenProduct(product.id)}
          />
        )}
      />
      {canManage && !isEmpty && <FloatingButton {...addButton} />}
      {isScanning && <BarcodeSheet onScan={openScan} onClose={() => setIsScanning(false)} />}
      {isFocused && !isScanning && <KeyboardScanner onScan={openScan} />}
    </>
  );
}
