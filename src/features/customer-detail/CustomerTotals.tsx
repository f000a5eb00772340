import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getCustomerTotalsOptions } from '@/api';
import { Row, Skeleton, StatTile } from '@/components';
import { QueryView } from '@/features/data';
import { useFormatter } from '@/features/workspace';

export function CustomerTotals({ customerId }: { customerId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const query = useQuery(getCustomerTotalsOptions({ path: { customer_id: customerId } }));
  return (
    <QueryView query={query} skeleton={<Skeleton cardCount={1} lineCount={1} />}>
      {({ spentCents, dueCents, visitCount, noShowCount }) => (
        <Row style={styles.tiles}>
          {spentCents !== null && (
            <StatTile label={t('customers.spent')} value={formatMoney(spentCents)} />
          )}
          <StatTile label={t('customers.visits')} value={String(visitCount)} />
          {dueCents ? <StatTile label={t('customers.due')} value={formatMoney(dueCents)} /> : null}
          {noShowCount > 0 && (
            <StatTile label={t('customers.noShows')} value={String(noShowCount)} />
          )}
        </Row>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  tiles: { flexWrap: 'wrap' },
});
