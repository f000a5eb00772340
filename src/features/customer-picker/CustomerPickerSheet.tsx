import { FormikProvider } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CustomerResponse } from '@/api';
import { Button, Sheet, SheetFooter, useSheetDiscardGuard } from '@/components';
import {
  BillingFields,
  ContactFields,
  DuplicateWarning,
  useCustomerForm,
} from '@/features/customer-form';

import { CustomerPicker } from './CustomerPicker';
import { guessContactField } from './guessContactField';

type ContentProps = {
  /** Adds the company and billing fields to a new customer's form. */
  asksBillingDetails?: boolean;
  onSelect(customer: CustomerResponse): void;
};

function NewCustomerForm(props: ContentProps & { search: string; onBack(): void }): ReactElement {
  const { t } = useTranslation();
  const { form, isPending } = useCustomerForm({
    initialValues: { [guessContactField(props.search)]: props.search },
    onSaved: props.onSelect,
  });
  useSheetDiscardGuard(form.dirty);
  return (
    <FormikProvider value={form}>
      <ContactFields />
      <DuplicateWarning actionLabel={t('customers.duplicate.use')} onSelect={props.onSelect} />
      {props.asksBillingDetails && <BillingFields />}
      <SheetFooter>
        <Button
          label={t('customers.add')}
          isBusy={isPending}
          requiresConnection
          onPress={form.submitForm}
        />
        <Button label={t('customers.backToSearch')} variant="secondary" onPress={props.onBack} />
      </SheetFooter>
    </FormikProvider>
  );
}

function PickerContent(props: ContentProps): ReactElement {
  // The search text from which a customer is being created; null while searching.
  const [search, setSearch] = useState<string | null>(null);
  if (search === null) return <CustomerPicker onSelect={props.onSelect} onCreate={setSearch} />;
  return <NewCustomerForm {...props} search={search} onBack={() => setSearch(null)} />;
}

/** Picks an existing customer or creates one, and closes. */
export function CustomerPickerSheet(
  props: ContentProps & { title?: string; onClose(): void },
): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={props.title ?? t('customers.choose')} onClose={props.onClose}>
      <PickerContent
        asksBillingDetails={props.asksBillingDetails}
        onSelect={(customer) => {
          props.onClose();
          props.onSelect(customer);
        }}
      />
    </Sheet>
  );
}
