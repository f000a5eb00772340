import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type CustomerResponse,
  getCustomerOptions,
  listCustomerHistoryInfiniteOptions,
} from '@/api';
import { Button, DetailSkeleton, EmptyState, Footer, IconButton, ListHeading } from '@/components';
import { PagedList, QueryPage, usePagedQuery } from '@/features/data';
import { RequestDeletionSheet } from '@/features/data-requests';
import { DocumentsSection } from '@/features/documents';
import { useHasPermission } from '@/features/workspace';
import { useStackNavigation } from '@/lib/navigation';

import { BillingSection, ContactCard } from './ContactCard';
import { CustomerTotals } from './CustomerTotals';
import { HistoryCard } from './HistoryCard';

function LoadedCustomer({ customer }: { customer: CustomerResponse }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const canEdit = useHasPermission('customer.edit');
  const canBook = useHasPermission('reservation.create');
  const [isRequestingDeletion, setIsRequestingDeletion] = useState(false);
  const historyQuery = usePagedQuery(
    listCustomerHistoryInfiniteOptions({ path: { customer_id: customer.id } }),
  );
  return (
    <>
      <PagedList
        query={historyQuery}
        header={
          <>
            <ContactCard customer={customer} />
            <CustomerTotals customerId={customer.id} />
            <BillingSection customer={customer} />
            <DocumentsSection subject={{ customerId: customer.id }} customerId={customer.id} />
            <ListHeading title={t('reservations.history')} />
          </>
        }
        renderItem={(item) => <HistoryCard item={item} />}
        emptyState={
          <EmptyState
            icon="bookmark"
            title={t('customers.noHistoryTitle')}
            message={t('customers.noHistoryMessage')}
          />
        }
      />
      {(canEdit || canBook) && (
        <Footer>
          {canEdit && (
            <>
              <IconButton
                icon="trash-2"
                label={t('dataRequests.deletions.request')}
                color="errorText"
                requiresConnection
                onPress={() => setIsRequestingDeletion(true)}
              />
              <Button
                label={t('common.edit')}
                variant={canBook ? 'secondary' : 'primary'}
                grow={!canBook}
                onPress={() => navigation.navigate('CustomerEditor', { customerId: customer.id })}
              />
            </>
          )}
          {canBook && (
            <Button
              label={t('customers.book')}
              icon="plus"
              requiresConnection
              grow
              onPress={() => navigation.navigate('NewBooking', { customerId: customer.id })}
            />
          )}
        </Footer>
      )}
      {isRequestingDeletion && (
        <RequestDeletionSheet customer={customer} onClose={() => setIsRequestingDeletion(false)} />
      )}
    </>
  );
}

export function CustomerDetail({ customerId }: { customerId: string }): ReactElement {
  const query = useQuery(getCustomerOptions({ path: { customer_id: customerId } }));
  return (
    <QueryPage query={query} skeleton={<DetailSkeleton />}>
      {(customer) => <LoadedCustomer customer={customer} />}
    </QueryPage>
  );
}
