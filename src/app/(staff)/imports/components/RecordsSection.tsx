import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportPreview, PreviewRecord } from '@/api';
import { Column, Divider, ListRow, Section, Text } from '@/components';
import { useFormatter, useWorkspace } from '@/features/workspace';
import { toBusinessDate } from '@/lib/dates';
import { joinDetails } from '@/lib/text';

function RecordRow({ record }: { record: PreviewRecord }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDate, formatTime } = useFormatter();
  const { timezone } = useWorkspace().location;
  const { amountCents, prepaidCents, vatRate, stockQty, startsAt, expiresOn } = record;
  return (
    <ListRow
      title={record.name}
      subtitle={joinDetails(
        startsAt &&
          `${formatDate(toBusinessDate(startsAt, timezone), 'shortWithYear')}, ${formatTime(startsAt)}`,
        ...record.details,
        vatRate && t('imports.preview.vatRate', { rate: Number(vatRate) }),
        stockQty !== null && t('imports.preview.stock', { number: stockQty }),
        expiresOn && t('giftCards.validUntil', { date: formatDate(expiresOn, 'shortWithYear') }),
        prepaidCents ? t('imports.preview.prepaid', { amount: formatMoney(prepaidCents) }) : null,
      )}
      trailing={
        amountCents !== null && (
          <Text variant="bodyStrong" color="priceText" tabular>
            {formatMoney(amountCents)}
          </Text>
        )
      }
    />
  );
}

/** The first records as the server read them. */
export function RecordsSection({ preview }: { preview: ImportPreview }): ReactElement {
  const { t } = useTranslation();
  const unlistedCount = preview.recordCount - preview.firstRecords.length;
  return (
    <Section title={t('imports.preview.recordsTitle')}>
      <Column gap="xs">
        {preview.firstRecords.map((record, index) => (
          <Fragment key={record.rowNumber}>
            {index > 0 && <Divider />}
            <RecordRow record={record} />
          </Fragment>
        ))}
        {unlistedCount > 0 && (
          <Text variant="metadata">{t('imports.preview.more', { count: unlistedCount })}</Text>
        )}
      </Column>
    </Section>
  );
}
