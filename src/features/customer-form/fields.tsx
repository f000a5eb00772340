import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, FormTextField } from '@/components';

export function ContactFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <FormTextField name="name" label={t('common.name')} kind="name" />
      <FormTextField name="phone" label={t('booking.phone')} kind="phone" />
      <FormTextField name="email" label={t('booking.email')} kind="email" />
    </Column>
  );
}

export function BillingFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <FormTextField name="company" label={t('customers.company')} kind="name" />
      <FormTextField
        name="billingAddress"
        label={t('customers.billingAddress')}
        hint={t('customers.billingAddressHint')}
        kind="multiline"
      />
      <FormTextField name="siren" label={t('customers.siren')} inputMode="numeric" />
      <FormTextField
        name="vatNumber"
        label={t('customers.vatNumber')}
        hint={t('customers.vatNumberHint')}
        kind="code"
      />
    </Column>
  );
}
