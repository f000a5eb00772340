import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProductResponse, SupplierResponse } from '@/api';
import {
  type ButtonProps,
  Card,
  CardList,
  Column,
  Divider,
  EmptyState,
  FloatingButton,
  IconButton,
  ListRow,
  Row,
  Text,
} from '@/components';
import { openDialer, openMailComposer } from '@/features/contact-links';
import { QueryPage, useRefresh } from '@/features/data';
import { useSuppliersQuery } from '@/features/products';
import { useHasPermission } from '@/features/workspace';

import { ReorderRow } from '../components/ReorderRow';
import { SupplierSheet } from '../components/SupplierSheet';
import { useLowStockProducts } from '../useLowStockProducts';

type SupplierCardProps = {
  supplier: SupplierResponse;
  lowStockProducts: ProductResponse[];
  onOpenProduct(productId: string): void;
  onEdit?(): void;
};

function SupplierCard(props: SupplierCardProps): ReactElement {
  const { t } = useTranslation();
  const { name, email, phone } = props.supplier;

  return (
    <Card>
      <Column gap="none">
        <Row>
          <Text variant="cardTitle" grow>
            {name}
          </Text>
          {props.onEdit && (
            <IconButton
              icon="edit-2"
              label={t('inventory.suppliers.editNamed', { name })}
              color="primary"
              requiresConnection
              onPress={props.onEdit}
            />
          )}
        </Row>
        {phone && (
          <ListRow icon="phone" title={phone} trailing={null} onPress={() => openDialer(phone)} />
        )}
        {email && (
          <ListRow
            icon="mail"
            title={email}
            trailing={null}
            onPress={() => openMailComposer(email)}
          />
        )}
      </Column>
      {props.lowStockProducts.length > 0 && (
        <Column gap="sm">
          <Divider />
          <Column gap="none">
            <Text variant="overline">{t('inventory.toReorder')}</Text>
            {props.lowStockProducts.map((product) => (
              <ReorderRow key={product.id} product={product} onOpenProduct={props.onOpenProduct} />
            ))}
          </Column>
        </Column>
      )}
    </Card>
  );
}

export function SuppliersTab(props: { onOpenProduct(productId: string): void }): ReactElement {
  const { t } = useTranslation();
  const canManage = useHasPermission('inventory.manage');
  const refreshQueries = useRefresh();
  const lowStockProducts = useLowStockProducts();
  const [editor, setEditor] = useState<{ supplier?: SupplierResponse } | null>(null);
  const addButton: ButtonProps = {
    label: t('inventory.suppliers.add'),
    icon: 'plus',
    requiresConnection: true,
    onPress: () => setEditor({}),
  };
  const emptyState = (
    <EmptyState
      icon="truck"
      title={t('inventory.suppliers.emptyTitle')}
      message={t('inventory.suppliers.emptyMessage')}
      action={canManage && addButton}
    />
  );
  return (
    <QueryPage query={useSuppliersQuery()}>
      {(suppliers) => (
        <>
          <CardList
            items={suppliers}
            renderItem={(supplier) => (
              <SupplierCard
                supplier={supplier}
                lowStockProducts={lowStockProducts.filter(
                  ({ supplierId }) => supplierId === supplier.id,
                )}
                onOpenProduct={props.onOpenProduct}
                onEdit={canManage ? () => setEditor({ supplier }) : undefined}
              />
            )}
            footer={suppliers.length === 0 && emptyState}
            hasFloatingButton={canManage}
            onRefresh={refreshQueries}
          />
          {canManage && suppliers.length > 0 && <FloatingButton {...addButton} />}
          {editor && <SupplierSheet {...editor} onClose={() => setEditor(null)} />}
        </>
      )}
    </QueryPage>
  );
}
