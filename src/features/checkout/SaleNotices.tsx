import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getSaleOptions } from '@/api';
import { ListRow, Notice, QrCode } from '@/components';
import { useFormatter } from '@/features/workspace';
import { formatCode, joinDetails } from '@/lib/text';

/** What a paid sale leaves to the cashier: gift cards to hand over, and stock to recount. */
export function SaleNotices({ saleId }: { saleId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const sale = useQuery({ ...getSaleOptions({ path: { sale_id: saleId } }), staleTime: 0 }).data;
  return (
    <>
      {sale?.giftCards.map((card) => (
        <ListRow
          key={card.id}
          leading={card.code && <QrCode value={card.code} size={48} />}
          title={joinDetails(t('checkout.methods.giftcard'), formatMoney(card.initialCents))}
          subtitle={card.code ? formatCode(card.code) : `•••• ${card.codeSuffix}`}
        />
      ))}
      {sale?.negativeStockProducts.map(({ id, name, stockQty }) => (
        <Notice
          key={id}
          variant="warning"
          message={t('checkout.negativeStock', { name, stockQty })}
        />
      ))}
    </>
  );
}
