import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { JournalEntryKind, JournalEntryResponse, PaymentMethod } from '@/api';
import { Card, Icon, type IconName, Row, Text } from '@/components';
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
  const isReversal = kind === 'refund' || kind === 'sale_voided';
  return (
    <Card>
      <Row>
        <Icon name={ICONS[kind]} size={18} color={isReversal ? 'errorText' : 'priceText'} />
        <Text variant="bodyStrong" color={isReversal ? 'errorText' : 'textHeading'} grow>
          {joinDetails(
            t(`drawers.journal.kinds.${kind}`, { replace: { number } }),
            method && t(`checkout.methods.${method}`),
          )}
        </Text>
        {kind !== 'reprint' && (
          <Text variant="bodyStrong" tabular>
            {formatMoney(amountCents)}
          </Text>
        )}
      </Row>
      <Text variant="metadata">
        {joinDetails(
          formatTime(entry.createdAt),
          `${entry.tillName ?? t('drawers.journal.noTill')} #${entry.sequenceNumber}`,
          entry.memberName,
        )}
      </Text>
    </Card>
  );
}
