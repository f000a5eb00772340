import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SaleDetail } from '@/api';
import { Chip, ChipRow, Column, Section } from '@/components';
import { ReceiptActions } from '@/features/printing';
import { useFormatter, useHasPermission } from '@/features/workspace';
import { joinDetails } from '@/lib/text';

/** Reprints or e-mails the sale's receipt, or that of one of its refunds. */
export function ReceiptsSection({ sale }: { sale: SaleDetail }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const canPrint = useHasPermission('payment.take');
  const [selectedId, setSelectedId] = useState<string>();
  if (!canPrint || !sale.receiptId || sale.status === 'open') return null;

  const labels = new Map([[sale.receiptId, t('sales.title')]]);
  for (const { kind, receiptId, createdAt } of sale.payments) {
    if (kind !== 'payment' && receiptId) {
      labels.set(receiptId, joinDetails(t(`checkout.kinds.${kind}`), formatDateTime(createdAt)));
    }
  }
  const receiptId = selectedId ?? sale.receiptId;

  return (
    <Section title={t('sales.receipt')}>
      <Column>
        {labels.size > 1 && (
          <ChipRow>
            {[...labels].map(([id, label]) => (
              <Chip
                key={id}
                label={label}
                isSelected={id === receiptId}
                onPress={() => setSelectedId(id)}
              />
            ))}
          </ChipRow>
        )}
        <ReceiptActions
          key={receiptId}
          receiptIds={[receiptId]}
          customerEmail={sale.customer?.email}
        />
      </Column>
    </Section>
  );
}
