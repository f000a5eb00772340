import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuditAction, ReservationDetail } from '@/api';
import { Notice } from '@/components';
import { useFormatter } from '@/features/workspace';

const MAIL_ACTIONS: AuditAction[] = [
  'reservation.mail_failed',
  'reservation.tickets_sent',
  'reservation.change_mailed',
  'reservation.cancellation_mailed',
  'reservation.reminder_mailed',
];

/** A running hold, and an e-mail that never reached the customer. */
export function OnlineNotices({ reservation }: { reservation: ReservationDetail }): ReactElement {
  const { holdExpiresAt, history, source, status } = reservation;
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const lastMail = history.find(({ action }) => MAIL_ACTIONS.includes(action));
  return (
    <>
      {source === 'widget' && status === 'pending' && holdExpiresAt && (
        <Notice
          variant="warning"
          message={t('onlineBooking.holdNotice', { time: formatTime(holdExpiresAt) })}
        />
      )}
      {lastMail?.action === 'reservation.mail_failed' && (
        <Notice variant="error" message={t('onlineBooking.mailFailed')} />
      )}
    </>
  );
}
