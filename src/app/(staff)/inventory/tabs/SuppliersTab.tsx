import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { SupplierResponse } from '@/api';
import {
  type ButtonProps,
  Card,
  CardList,
  Column,
  EmptyState,
  FloatingButton,
  IconButton,
  ListRow,
  Row,
  showToast,
  Text,
} from '@/components';
import { QueryPage, useRefresh } from '@/features/data';
import { useSuppliersQuery } from '@/features/products';
import { useHasPermission } from '@/features/workspace';

import { SupplierSheet } from '../components/SupplierSheet';

function SupplierCard(props: { supplier: SupplierResponse; onEdit?(): void }): ReactElement {
  const { t } = useTranslation();
  const { name, email, phone } = props.supplier;

  function openLink(url: string): void {
    Linking.openURL(url).catch(() => showToast('error', t('inventory.suppliers.linkFailed')));
  }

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
          <ListRow
            icon="phone"
            title={phone}
            trailing={null}
            onPress={() => openLink(`tel:${phone.replace(/[^\d+]/g, '')}`)}
          />
        )}
        {email && (
          <ListRow
            icon="mail"
            title={email}
            trailing={null}
            onPress={() => openLink(`mailto:${encodeURIComponent(email).replace('%40', '@')}`)}
          />
        )}
      </Column>
    </Card>
  );
}

export function SuppliersTab(): ReactElement {
  const { t } = useTranslation();
  const canManage = useHasPermission('inventory.manage');
  const refreshQueries = useRefresh();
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
