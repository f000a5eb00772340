import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type CustomerResponse, listCustomersInfiniteOptions } from '@/api';
import {
  Avatar,
  AvatarCardsSkeleton,
  Card,
  Column,
  EmptyState,
  FloatingButton,
  Icon,
  NoMatchState,
  PageHeader,
  Row,
  SearchField,
  SplitView,
  Text,
} from '@/components';
import { CustomerDetail } from '@/features/customer-detail';
import { PagedList, usePagedQuery } from '@/features/data';
import { PaneSkeleton, SectionScreen, usePaneSelection } from '@/features/shell';
import { useHasPermission } from '@/features/workspace';
import type { PageProps } from '@/lib/navigation';
import { joinDetails } from '@/lib/text';
import { useBreakpoint } from '@/lib/useBreakpoint';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

type CustomerCardProps = { customer: CustomerResponse; isSelected: boolean; onPress(): void };

function CustomerCard({ customer, ...cardProps }: CustomerCardProps): ReactElement {
  const { name, company, phone, email } = customer;
  const details = joinDetails(company !== name && company, phone ?? email);
  return (
    <Card {...cardProps}>
      <Row gap="md">
        <Avatar name={name} size={40} />
        <Column gap="none" grow>
          <Text variant="cardTitle" numberOfLines={2}>
            {name}
          </Text>
          {details ? (
            <Text variant="metadata" numberOfLines={1}>
              {details}
            </Text>
          ) : null}
        </Column>
        <Icon name="chevron-right" color="textSecondary" />
      </Row>
    </Card>
  );
}

export function CustomersPage({ navigation }: PageProps<'Customers'>): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useBreakpoint();
  const canEdit = useHasPermission('customer.edit');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = usePagedQuery(listCustomersInfiniteOptions({ query: { search } }));
  const [selectedId, selectId] = usePaneSelection(query, search);

  const emptyState = search ? (
    <NoMatchState
      message={t('booking.noCustomerMatches')}
      isSearchOnly
      onClear={() => setSearchText('')}
    />
  ) : (
    <EmptyState
      icon="users"
      title={t('customers.emptyTitle')}
      message={t('customers.emptyMessage')}
    />
  );
  const detailPane = selectedId ? (
    <CustomerDetail key={selectedId} customerId={selectedId} />
  ) : (
    query.isLoading && <PaneSkeleton />
  );

  return (
    <SectionScreen title={t('shell.sections.Customers')}>
      <SplitView detail={isTablet && detailPane}>
        <PageHeader>
          <SearchField
            placeholder={t('booking.searchCustomer')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </PageHeader>
        <PagedList
          skeleton={<AvatarCardsSkeleton />}
          query={query}
          emptyState={emptyState}
          hasFloatingButton={canEdit}
          renderItem={(customer) => (
            <CustomerCard
              customer={customer}
              isSelected={isTablet && customer.id === selectedId}
              onPress={() =>
                isTablet
                  ? selectId(customer.id)
                  : navigation.navigate('Customer', { customerId: customer.id })
              }
            />
          )}
        />
        {canEdit && (
          <FloatingButton
            label={t('customers.add')}
            icon="plus"
            requiresConnection
            onPress={() => navigation.navigate('CustomerEditor')}
          />
        )}
      </SplitView>
    </SectionScreen>
  );
}
