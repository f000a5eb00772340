import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { cancelReservationMutation } from '@/api';
import {
  Button,
  Notice,
  Sheet,
  SheetFooter,
  showToast,
  Text,
  TextField,
  TotalRow,
} from '@/components';
import { useWrite } from '@/features/data';
import { getCustomerName, getReservationKey } from '@/features/reservations';
import { useFormatter } from '@/features/workspace';
import { parseMoney } from '@/lib/money';

import type { SheetProps } from '../types';

function CancelForm({ reservation, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const [version] = useState(reservation.version);
  const [keptText, setKeptText] = useState('');
  const cancellation = useWrite(cancelReservationMutation(), {
    updatedQueryKey: getReservationKey(reservation.id),
    onReload: onClose,
    onSuccess: () => {
      showToast('success', t('reservations.cancel.done'));
      onClose();
    },
  });
  const paidCents = reservation.paidCents ?? 0;
  const keptDepositCents = reservation.keptDepositCents ?? 0;
  const maxKeptCents = Math.min(paidCents, reservation.totalCents ?? 0);
  const keptCents = parseMoney(keptText || '0');
  const isValid = keptCents !== null && keptCents <= maxKeptCents;

  return (
    <>
      <Text>
        {t('reservations.cancel.message', {
          name: getCustomerName(reservation),
          count: reservation.participantCount,
        })}
      </Text>
      {paidCents > 0 && keptDepositCents > 0 && (
        <Notice
          message={t('onlineBooking.keptDeposit', { amount: formatMoney(keptDepositCents) })}
        />
      )}
      {paidCents > 0 && (
        <TextField
          label={t('reservations.cancel.kept')}
          hint={t('reservations.cancel.keptHint', { amount: formatMoney(paidCents) })}
          error={
            isValid ? undefined : t('validation.amountUpTo', { amount: formatMoney(maxKeptCents) })
          }
          kind="decimal"
          unit="€"
          placeholder="0"
          value={keptText}
          onChangeText={setKeptText}
        />
      )}
      {paidCents > 0 && isValid && (
        <TotalRow
          variant="due"
          label={t('reservations.balance.toRefundLabel')}
          value={formatMoney(paidCents - keptCents)}
        />
      )}
      <SheetFooter>
        <Button
          label={t('reservations.cancel.action')}
          variant="danger"
          disabled={!isValid}
          isBusy={cancellation.isPending}
          requiresConnection
          onPress={() =>
            cancellation.submit({
              path: { reservation_id: reservation.id },
              body: { version, keptCents: keptCents ?? 0 },
            })
          }
        />
        <Button label={t('reservations.cancel.keep')} variant="secondary" onPress={onClose} />
      </SheetFooter>
    </>
  );
}

export function CancelSheet(props: SheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('reservations.cancel.title', { ref: props.reservation.ref })}
      onClose={props.onClose}
    >
      <CancelForm {...props} />
    </Sheet>
  );
}
