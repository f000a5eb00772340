import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { JournalEntryKind, JournalEntryResponse, PaymentMethod } from '@/api';
import { Card, type IconName, ListRow, Text } from '@/components';
import { useFormatter } from '@/features/workspace';
import { joinDetails } from '@/lib/text';

const ICONS: Record<JournalEntryKind, IconName> = {
  receipt: 'file-text',
  payment: 'arrow-down-left',
  refund: 'corner-up-left',
  sale_voided: 'x-circle',
  reprint: 'copy',
  opening: 'unlock',
  cash_movement: 'repeat',
  closing: 'lock',
};

export function EntryCard({ entry }: { entry: JournalEntryResponse }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatTime } = useFormatter();
  const { kind, amountCents, details } = entry;
  const method = details.method as PaymentMethod | undefined;
  const number = entry.receiptNumber ?? details.number;
  return (
    <Card>
      <ListRow
        icon={ICONS[kind]}
        isDestructive={kind === 'refund' || kind === 'sale_voided'}
        title={joinDetails(
          t(`drawers.journal.kinds.${kind}`, { replace: { number } }),
          method && t(`checkout.methods.${method}`),
        )}
        subtitle={joinDetails(
          formatTime(entry.createdAt),
          `${entry.tillName ?? t('drawers.journal.noTill')} #${entry.sequenceNumber}`,
          entry.memberName,
        )}
        trailing={
          kind !== 'reprint' && (
            <Text variant="bodyStrong" tabular>
              {formatMoney(amountCents)}
            </Text>
          )
        }
      />
    </Card>
  );
}
