import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SlotResponse } from '@/api';
import { Button, Divider, Sheet, SheetFooter } from '@/components';
import { spacing } from '@/constants/theme';
import { QuoteError, useChangeQuote } from '@/features/pricing';
import { DayStrip, SlotPicker } from '@/features/slots';
import { useFormatter, useToday } from '@/features/workspace';

import { PriceDifference } from './PriceDifference';
import type { SheetProps } from '../types';
import { useReservationEdit } from '../useReservationEdit';

export function MoveSheet(props: SheetProps): ReactElement {
  const { slot } = props.reservation;
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const today = useToday();
  const [date, setDate] = useState(slot.businessDate < today ? today : slot.businessDate);
  const [targetSlot, setTargetSlot] = useState<SlotResponse | null>(null);
  const { saveChanges, isPending, refusalSheet } = useReservationEdit(
    props,
    t('reservations.move.done'),
  );
  const [keepsPrice, setKeepsPrice] = useState(false);
  const pricing = useChangeQuote(
    props.reservation,
    targetSlot && { slotId: targetSlot.id, keepPrice: false },
  );
  const quote = pricing.currentQuote;

  function moveReservation(): void {
    const slotId = targetSlot?.id;
    if (keepsPrice || !quote) saveChanges({ slotId, keepPrice: true });
    else saveChanges({ slotId, keepPrice: false, expectedTotalCents: quote.totalCents });
  }

  return (
    <Sheet title={t('reservations.move.title')} onClose={props.onClose}>
      <View style={styles.days}>
        <DayStrip date={date} onChange={setDate} />
      </View>
      <Divider />
      <SlotPicker
        date={date}
        activityId={slot.activityId}
        reservationId={props.reservation.id}
        selectedSlotId={targetSlot?.id ?? slot.id}
        onChangeDate={setDate}
        onSelect={(selected) => setTargetSlot(selected.id === slot.id ? null : selected)}
      />
      <SheetFooter>
        <QuoteError state={pricing} />
        {pricing.quote && (
          <PriceDifference quote={pricing.quote} keepsPrice={keepsPrice} onChange={setKeepsPrice} />
        )}
        <Button
          label={
            targetSlot
              ? t('reservations.move.confirm', { time: formatDateTime(targetSlot.startsAt) })
              : t('reservations.move.choose')
          }
          disabled={!targetSlot || pricing.isAwaited}
          isBusy={isPending}
          requiresConnection
          onPress={moveReservation}
        />
      </SheetFooter>
      {refusalSheet}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  days: { paddingTop: spacing.xs },
});
