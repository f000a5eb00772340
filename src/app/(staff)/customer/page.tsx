import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerDetail } from '@/features/customer-detail';
import { DetailScreen } from '@/features/shell';
import type { PageProps } from '@/lib/navigation';

export function CustomerPage({ route }: PageProps<'Customer'>): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('booking.steps.customer')} isOrganizationWide>
      <CustomerDetail customerId={route.params.customerId} />
    </DetailScreen>
  );
}
