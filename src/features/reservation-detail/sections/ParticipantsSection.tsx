import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow, Row, Section, TextButton } from '@/components';
import { PromoCodeRow } from '@/features/promo-codes';
import { useFormatter, useHasPermission } from '@/features/workspace';
import { getManualDiscount } from '@/lib/discounts';
import { joinDetails } from '@/lib/text';

import type { SectionProps } from '../types';
import { useCanEdit } from '../useReservationEdit';

export function ParticipantsSection({ reservation, openSheet }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const canSeeAmounts = useHasPermission('amount.view');
  const actions = useCanEdit(reservation) && (
    <Row gap="lg">
      {canSeeAmounts && (
        <TextButton
          label={t('discounts.title')}
          requiresConnection
          onPress={() => openSheet('discount')}
        />
      )}
      <TextButton
        label={t('common.edit')}
        requiresConnection
        onPress={() => openSheet('quantities')}
      />
    </Row>
  );
  return (
    <Section title={t('booking.steps.participants')} action={actions}>
      {reservation.lines.map((line) => {
        const { id, qty, label, totalCents, discountCents } = line;
        const manualCents = getManualDiscount(line);
        const hasAmount = totalCents !== null && reservation.status !== 'cancelled';
        return (
          <Fragment key={id}>
            <AmountRow
              label={`${qty} × ${label}`}
              value={hasAmount ? formatMoney(totalCents + (discountCents ?? 0)) : ''}
            />
            {manualCents > 0 && (
              <AmountRow
                label={joinDetails(t('discounts.title'), line.discountReason)}
                value={formatMoney(-manualCents)}
                color="success"
              />
            )}
          </Fragment>
        );
      })}
      <PromoCodeRow lines={reservation.lines} />
    </Section>
  );
}
