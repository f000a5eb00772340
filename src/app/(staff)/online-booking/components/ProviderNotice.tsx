import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Notice } from '@/components';
import { useHasPaymentProvider } from '@/features/payment-link';
import { useHasPermission } from '@/features/workspace';
import { useStackNavigation } from '@/lib/navigation';

export function ProviderNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const canConnect = useHasPermission('payment_provider.manage');
  if (useHasPaymentProvider() !== false) return null;
  return (
    <>
      <Notice variant="warning" message={t('onlineBooking.providerMissing')} />
      {canConnect && (
        <ListRow
          icon="credit-card"
          title={t('onlineBooking.connectProvider')}
          onPress={() => navigation.navigate('PaymentProvider')}
        />
      )}
    </>
  );
}
