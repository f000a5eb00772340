import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { resendTicketsMutation } from '@/api';
import { EmailSheet } from '@/features/email-sheet';

import type { SheetProps } from '../types';

export function ResendSheet({ reservation, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmailSheet
      title={t('reservations.resend.title')}
      label={t('common.email')}
      hint={t('reservations.resend.hint')}
      submitLabel={t('reservations.resend.confirm')}
      initialEmail={reservation.customer?.email}
      mutationOptions={resendTicketsMutation()}
      buildRequest={(email) => ({ path: { reservation_id: reservation.id }, body: { email } })}
      describeSuccess={() => t('reservations.resend.done')}
      onClose={onClose}
    />
  );
}
