import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getReceivablesOptions } from '@/api';
import { Row, StatTile } from '@/components';
import { useFormatter, useWorkspace } from '@/features/workspace';

/** Shown only while an invoice is unpaid. */
export function Receivables(): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const locationId = useWorkspace().location.id;
  const { data } = useQuery(getReceivablesOptions({ query: { locationId } }));
  if (!data?.unpaidCents) return null;
  return (
    <Row>
      <StatTile label={t('documents.toCollect')} value={formatMoney(data.unpaidCents)} />
      <StatTile label={t('documents.ofWhichOverdue')} value={formatMoney(data.overdueCents)} />
    </Row>
  );
}
