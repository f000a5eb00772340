import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  confirmDeletionMutation,
  type DataRequestResponse,
  declineDeletionMutation,
  type DeletionPreview,
  previewDeletionOptions,
} from '@/api';
import {
  Button,
  Column,
  DetailLine,
  Notice,
  Sheet,
  SheetFooter,
  Skeleton,
  Text,
} from '@/components';
import { QueryView, useWrite } from '@/features/data';

function Consequences({
  preview,
  isCustomer,
}: {
  preview: DeletionPreview;
  isCustomer: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const describeCount = (
    key: 'reservations' | 'documents' | 'invoices',
    count: number,
  ): string[] => (count > 0 ? [t(`dataRequests.review.${key}`, { count })] : []);
  const erased = [
    t(isCustomer ? 'dataRequests.review.customerDetails' : 'dataRequests.review.memberDetails'),
    ...describeCount('reservations', preview.reservationCount),
    ...describeCount('documents', preview.erasedDocumentCount),
  ];
  const kept = [
    t('dataRequests.review.amounts'),
    ...describeCount('invoices', preview.keptDocumentCount),
  ];
  return (
    <>
      <Column gap="xs">
        <Text variant="overline">{t('dataRequests.review.erased')}</Text>
        {erased.map((text) => (
          <DetailLine key={text} icon="trash-2" text={text} />
        ))}
      </Column>
      <Column gap="xs">
        <Text variant="overline">{t('dataRequests.review.kept')}</Text>
        {kept.map((text) => (
          <DetailLine key={text} icon="lock" text={text} />
        ))}
      </Column>
      {preview.upcomingReservationCount > 0 && (
        <Notice
          variant="warning"
          message={t('dataRequests.review.upcoming', { count: preview.upcomingReservationCount })}
        />
      )}
    </>
  );
}

export function ReviewSheet({
  dataRequest,
  onClose,
}: {
  dataRequest: DataRequestResponse;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const path = { data_request_id: dataRequest.id };
  const query = useQuery({ ...previewDeletionOptions({ path }), staleTime: 0 });
  const confirmation = useWrite(confirmDeletionMutation(), { onSuccess: onClose });
  const refusal = useWrite(declineDeletionMutation(), { onSuccess: onClose });
  return (
    <Sheet
      title={t('dataRequests.review.title', { name: dataRequest.subjectName })}
      onClose={onClose}
    >
      <QueryView query={query} skeleton={<Skeleton cardCount={2} />}>
        {(preview) => (
          <>
            <Consequences preview={preview} isCustomer={dataRequest.customerId !== null} />
            <SheetFooter>
              <Button
                label={t('dataRequests.review.confirm')}
                variant="danger"
                isBusy={confirmation.isPending}
                requiresConnection
                onPress={() => confirmation.submit({ path })}
              />
              <Button
                label={t('dataRequests.review.decline')}
                variant="secondary"
                isBusy={refusal.isPending}
                requiresConnection
                onPress={() => refusal.submit({ path })}
              />
            </SheetFooter>
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
