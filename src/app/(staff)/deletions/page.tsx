import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type CustomerResponse,
  type DataRequestResponse,
  listDataRequestsInfiniteOptions,
} from '@/api';
import { Button, Card, DetailLine, EmptyState, ListRow } from '@/components';
import { CustomerPickerSheet } from '@/features/customer-picker';
import { PagedList, usePagedQuery } from '@/features/data';
import { DataRequestCard, RequestDeletionSheet } from '@/features/data-requests';
import { DetailScreen } from '@/features/shell';
import { useHasPermission } from '@/features/workspace';

import { ReviewSheet } from './components/ReviewSheet';

export function DeletionsPage(): ReactElement {
  const { t } = useTranslation();
  const canReview = useHasPermission('data.delete');
  const canRequestForCustomer = useHasPermission('customer.edit');
  const [isPickingCustomer, setIsPickingCustomer] = useState(false);
  const [subject, setSubject] = useState<{ customer?: CustomerResponse } | null>(null);
  const [reviewedRequest, setReviewedRequest] = useState<DataRequestResponse | null>(null);
  const query = usePagedQuery(listDataRequestsInfiniteOptions({ query: { kind: 'deletion' } }));

  return (
    <DetailScreen isOrganizationWide title={t('dataRequests.deletions.title')}>
      <PagedList
        query={query}
        header={
          <Card>
            {canRequestForCustomer && (
              <ListRow
                icon="users"
                title={t('dataRequests.deletions.forCustomer')}
                onPress={() => setIsPickingCustomer(true)}
              />
            )}
            <ListRow
              icon="user"
              title={t('dataRequests.deletions.forMyself')}
              onPress={() => setSubject({})}
            />
          </Card>
        }
        renderItem={(dataRequest) => (
          <DataRequestCard dataRequest={dataRequest} title={dataRequest.subjectName ?? ''}>
            <DetailLine
              icon="user"
              text={t(
                dataRequest.customerId
                  ? 'dataRequests.deletions.customer'
                  : 'dataRequests.deletions.member',
              )}
            />
            {canReview && dataRequest.status === 'requested' && (
              <Button
                label={t('dataRequests.deletions.review')}
                variant="secondary"
                requiresConnection
                onPress={() => setReviewedRequest(dataRequest)}
              />
            )}
          </DataRequestCard>
        )}
        emptyState={
          <EmptyState
            icon="shield"
            title={t('dataRequests.deletions.emptyTitle')}
            message={t('dataRequests.deletions.emptyMessage')}
          />
        }
      />
      {isPickingCustomer && (
        <CustomerPickerSheet
          onSelect={(customer) => setSubject({ customer })}
          onClose={() => setIsPickingCustomer(false)}
        />
      )}
      {subject && <RequestDeletionSheet {...subject} onClose={() => setSubject(null)} />}
      {reviewedRequest && (
        <ReviewSheet dataRequest={reviewedRequest} onClose={() => setReviewedRequest(null)} />
      )}
    </DetailScreen>
  );
}
