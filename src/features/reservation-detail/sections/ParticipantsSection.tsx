import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow, Section, TextButton } from '@/components';
import { useFormatter } from '@/features/workspace';

import type { SectionProps } from '../types';
import { useCanEdit } from '../useReservationEdit';

export function ParticipantsSection({ reservation, openSheet }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const editButton = useCanEdit(reservation) && (
    <TextButton
      label={t('common.edit')}
      requiresConnection
      onPress={() => openSheet('quantities')}
    />
  );
  return (
    <Section title={t('booking.steps.participants')} action={editButton}>
      {reservation.lines.map(({ id, qty, label, totalCents }) => (
        <AmountRow
          key={id}
          label={`${qty} × ${label}`}
          value={totalCents === null ? '' : formatMoney(totalCents)}
        />
      ))}
    </Section>
  );
}
