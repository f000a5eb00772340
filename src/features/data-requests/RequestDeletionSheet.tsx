import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createDataRequestMutation } from '@/api';
import { ConfirmSheet, showToast } from '@/components';
import { useWrite } from '@/features/data';

type RequestDeletionSheetProps = {
  /** Without it, the request is for the member's own data. */
  customer?: { id: string; name: string };
  onClose(): void;
};

export function RequestDeletionSheet({
  customer,
  onClose,
}: RequestDeletionSheetProps): ReactElement {
  const { t } = useTranslation();
  const request = useWrite(createDataRequestMutation(), {
    onSuccess: () => {
      showToast('success', t('dataRequests.deletions.requested'));
      onClose();
    },
  });
  return (
    <ConfirmSheet
      title={t('dataRequests.deletions.requestTitle')}
      message={
        customer
          ? t('dataRequests.deletions.customerMessage', { name: customer.name })
          : t('dataRequests.deletions.ownMessage')
      }
      confirmLabel={t('dataRequests.deletions.request')}
      isDestructive
      isBusy={request.isPending}
      onConfirm={() => request.submit({ body: { kind: 'deletion', customerId: customer?.id } })}
      onClose={onClose}
    />
  );
}
