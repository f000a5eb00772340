import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LineQuantity } from '@/api';
import { Column, CounterRow } from '@/components';
import { useFormatter } from '@/features/workspace';
import { computeTotal } from '@/lib/money';

/** The quantity for each ticket type id. */
export type Quantities = Record<string, number>;

export type Rate = { ticketTypeId: string; label: string; unitCents: number; minQty?: number };

export const MIN_GROUP_SIZE = 10;

export function countParticipants(quantities: Quantities): number {
  return Object.values(quantities).reduce((sum, qty) => sum + qty, 0);
}

export function toLineQuantities(quantities: Quantities): LineQuantity[] {
  return Object.entries(quantities).map(([ticketTypeId, qty]) => ({ ticketTypeId, qty }));
}

export function toQuantities(lines: readonly LineQuantity[]): Quantities {
  return Object.fromEntries(lines.map((line) => [line.ticketTypeId, line.qty]));
}

export function computeRatesTotal(rates: readonly Rate[], quantities: Quantities): number {
  return computeTotal(rates.map((rate) => ({ ...rate, qty: quantities[rate.ticketTypeId] ?? 0 })));
}

type ParticipantCountersProps = {
  rates: readonly Rate[];
  quantities: Quantities;
  onChange(quantities: Quantities): void;
};

export function ParticipantCounters({
  rates,
  quantities,
  onChange,
}: ParticipantCountersProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  return (
    <Column gap="xs">
      {rates.map(({ ticketTypeId, label, unitCents, minQty }) => (
        <CounterRow
          key={ticketTypeId}
          label={label}
          price={unitCents === 0 ? t('common.free') : formatMoney(unitCents)}
          hint={minQty ? t('slots.checkedInCount', { count: minQty }) : undefined}
          min={minQty}
          value={quantities[ticketTypeId] ?? 0}
          onChange={(qty) => onChange({ ...quantities, [ticketTypeId]: qty })}
        />
      ))}
    </Column>
  );
}
