import { useFormikContext } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Button, ListRow, Section, Text, TextButton } from '@/components';
import { CustomerPickerSheet } from '@/features/customer-picker';
import { joinDetails } from '@/lib/text';

import { type DocumentValues, hasSharedLines } from '../values';

export function CustomerSection(): ReactElement {
  const { t } = useTranslation();
  const form = useFormikContext<DocumentValues>();
  const { customer } = form.values;
  const [isPicking, setIsPicking] = useState(false);
  return (
    <Section
      title={t('booking.steps.customer')}
      action={
        customer &&
        !hasSharedLines(form.values) && (
          <TextButton
            label={t('common.change')}
            accessibilityLabel={t('booking.changeCustomer')}
            onPress={() => setIsPicking(true)}
          />
        )
      }
    >
      {customer ? (
        <ListRow
          leading={<Avatar name={customer.name} size={36} />}
          title={customer.name}
          subtitle={joinDetails(
            customer.company !== customer.name && customer.company,
            customer.email,
          )}
        />
      ) : (
        <Button
          label={t('customers.choose')}
          icon="user"
          variant="secondary"
          onPress={() => setIsPicking(true)}
        />
      )}
      {form.submitCount > 0 && form.errors.customer ? (
        <Text variant="metadata" color="errorText" role="alert">
          {form.errors.customer}
        </Text>
      ) : null}
      {isPicking && (
        <CustomerPickerSheet
          asksBillingDetails
          onSelect={(value) => void form.setFieldValue('customer', value)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Section>
  );
}
