import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TotalRow } from '@/components';
import { useFormatter } from '@/features/workspace';

/** Renders nothing unless `changeCents` is positive. */
export function ChangeRow({ changeCents }: { changeCents: number }): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  if (changeCents <= 0) return null;
  return (
    <TotalRow variant="settled" label={t('checkout.change')} value={formatMoney(changeCents)} />
  );
}
