import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, EmptyState, FloatingButton } from '@/components';
import { QueryPlaceholder, useRefresh } from '@/features/data';
import { PromoCodeCard, usePromoCodesQuery } from '@/features/promo-codes';
import { DetailScreen } from '@/features/shell';
import type { PageProps } from '@/lib/navigation';

export function PromoCodesPage({ navigation }: PageProps<'PromoCodes'>): ReactElement {
  const { t } = useTranslation();
  const query = usePromoCodesQuery();
  const promoCodes = query.data ?? [];
  const addAction = {
    label: t('promoCodes.new'),
    icon: 'plus' as const,
    onPress: () => navigation.navigate('PromoCodeEditor'),
  };
  const emptyState = promoCodes.length === 0 && (
    <EmptyState
      icon="tag"
      title={t('promoCodes.emptyTitle')}
      message={t('promoCodes.emptyMessage')}
      action={addAction}
    />
  );
  return (
    <DetailScreen title={t('promoCodes.title')}>
      <CardList
        items={promoCodes}
        renderItem={(promoCode) => (
          <PromoCodeCard
            promoCode={promoCode}
            onPress={() => navigation.navigate('PromoCodeEditor', { promoCodeId: promoCode.id })}
          />
        )}
        footer={query.data ? emptyState : <QueryPlaceholder query={query} />}
        hasFloatingButton
        onRefresh={useRefresh()}
      />
      {promoCodes.length > 0 && <FloatingButton {...addAction} requiresConnection />}
    </DetailScreen>
  );
}
