import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PageHeader, SegmentedControl, SplitView } from '@/components';
import { ProductDetail } from '@/features/product-detail';
import { SectionScreen } from '@/features/shell';
import type { PageProps } from '@/lib/navigation';
import { useBreakpoint } from '@/lib/useBreakpoint';

import { ReorderPane } from './components/ReorderPane';
import { MovementsTab } from './tabs/MovementsTab';
import { ProductsTab } from './tabs/ProductsTab';
import { SuppliersTab } from './tabs/SuppliersTab';
import { useLowStockProducts } from './useLowStockProducts';

const TABS = ['products', 'suppliers', 'movements'] as const;

export function InventoryPage({ navigation }: PageProps<'Inventory'>): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useBreakpoint();
  const [tab, setTab] = useState<(typeof TABS)[number]>('products');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const lowStockProducts = useLowStockProducts();

  function openProduct(productId: string): void {
    if (isTablet) setSelectedId(productId);
    else navigation.navigate('Product', { productId });
  }

  const detailPane = selectedId ? (
    <ProductDetail productId={selectedId} />
  ) : (
    lowStockProducts.length > 0 && (
      <ReorderPane products={lowStockProducts} onOpenProduct={openProduct} />
    )
  );

  return (
    <SectionScreen title={t('shell.sections.Inventory')}>
      <SplitView detail={isTablet && detailPane}>
        <PageHeader>
          <SegmentedControl
            options={TABS.map((value) => ({ value, label: t(`inventory.tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        </PageHeader>
        {tab === 'products' && (
          <ProductsTab selectedId={isTablet ? selectedId : null} onOpenProduct={openProduct} />
        )}
        {tab === 'suppliers' && <SuppliersTab onOpenProduct={openProduct} />}
        {tab === 'movements' && <MovementsTab onOpenProduct={openProduct} />}
      </SplitView>
    </SectionScreen>
  );
}
