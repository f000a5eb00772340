import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PriceQuote } from '@/api';
import { Column, CounterRow } from '@/components';
import { UNKNOWN_AMOUNT } from '@/features/pricing';
import { useFormatter } from '@/features/workspace';

import type { Quantities } from './quantities';

export type Rate = { ticketTypeId: string; label: string; minQty?: number };

type ParticipantCountersProps = {
  rates: readonly Rate[];
  /** Gives each rate its unit price. */
  quote: PriceQuote | undefined;
  quantities: Quantities;
  onChange(quantities: Quantities): void;
};

export function ParticipantCounters({
  rates,
  quote,
  quantities,
  onChange,
}: ParticipantCountersProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();

  function formatUnitPrice(ticketTypeId: string): string {
    const line = quote?.lines.find((candidate) => candidate.ticketTypeId === ticketTypeId);
    if (!line) return UNKNOWN_AMOUNT;
    return line.unitCents === 0 ? t('common.free') : formatMoney(line.unitCents);
  }

  return (
    <Column gap="xs">
      {rates.map(({ ticketTypeId, label, minQty }) => (
        <CounterRow
          key={ticketTypeId}
          label={label}
          price={formatUnitPrice(ticketTypeId)}
          hint={minQty ? t('slots.checkedInCount', { count: minQty }) : undefined}
          min={minQty}
          value={quantities[ticketTypeId] ?? 0}
          onChange={(qty) => onChange({ ...quantities, [ticketTypeId]: qty })}
        />
      ))}
    </Column>
  );
}
