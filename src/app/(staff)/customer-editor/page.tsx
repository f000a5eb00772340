import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type CustomerResponse, getCustomerOptions } from '@/api';
import { Column, FormSelect, FormSkeleton, Section, showToast } from '@/components';
import {
  BillingFields,
  ContactFields,
  DuplicateWarning,
  useCustomerForm,
} from '@/features/customer-form';
import { QueryPage, useReload } from '@/features/data';
import { DetailScreen, FormPage } from '@/features/shell';
import { LANGUAGES } from '@/lib/language';
import { type PageProps, useStackNavigation } from '@/lib/navigation';

function CustomerForm(props: { customer?: CustomerResponse; onReload?(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [customer] = useState(props.customer);
  const [savedId, setSavedId] = useState<string | null>(null);
  const { form, isPending } = useCustomerForm({
    customer,
    onSaved: ({ id }) => setSavedId(id),
    onReload: props.onReload,
  });

  function openCreatedCustomer(): void {
    showToast('success', t('common.saved'));
    if (savedId) navigation.replace('Customer', { customerId: savedId });
  }

  return (
    <FormPage
      form={form}
      isPending={isPending}
      isSaved={savedId !== null}
      onSaved={customer ? undefined : openCreatedCustomer}
    >
      <Section title={t('customers.contact')}>
        <Column gap="sm">
          <ContactFields />
          <DuplicateWarning
            excludedId={customer?.id}
            actionLabel={t('customers.duplicate.open')}
            onSelect={({ id }) => navigation.push('Customer', { customerId: id })}
          />
          <FormSelect
            name="language"
            label={t('customers.language')}
            options={[
              { value: null, label: t('customers.defaultLanguage') },
              ...LANGUAGES.map((value) => ({ value, label: t(`shell.languages.${value}`) })),
            ]}
          />
        </Column>
      </Section>
      <Section title={t('customers.optionalBilling')}>
        <BillingFields />
      </Section>
    </FormPage>
  );
}

function ExistingCustomerForm({ customerId }: { customerId: string }): ReactElement {
  const query = useQuery(getCustomerOptions({ path: { customer_id: customerId } }));
  const { key, reload } = useReload();
  return (
    <QueryPage query={query} skeleton={<FormSkeleton />}>
      {(customer) => <CustomerForm key={key} customer={customer} onReload={reload} />}
    </QueryPage>
  );
}

export function CustomerEditorPage({ route }: PageProps<'CustomerEditor'>): ReactElement {
  const { t } = useTranslation();
  const customerId = route.params?.customerId;
  return (
    <DetailScreen
      title={t(customerId ? 'customers.edit' : 'booking.newCustomer')}
      isOrganizationWide
    >
      {customerId ? <ExistingCustomerForm customerId={customerId} /> : <CustomerForm />}
    </DetailScreen>
  );
}
