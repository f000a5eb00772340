import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReservationDetail } from '@/features/reservation-detail';
import { useReservationQuery } from '@/features/reservations';
import { DetailScreen } from '@/features/shell';
import type { PageProps } from '@/lib/navigation';

export function ReservationPage({ route }: PageProps<'Reservation'>): ReactElement {
  const { t } = useTranslation();
  const { reservationId } = route.params;
  return (
    <DetailScreen title={useReservationQuery(reservationId).data?.ref ?? t('reservations.title')}>
      <ReservationDetail reservationId={reservationId} />
    </DetailScreen>
  );
}
