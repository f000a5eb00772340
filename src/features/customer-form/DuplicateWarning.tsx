import { useQuery } from '@tanstack/react-query';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type CustomerResponse, listCustomerDuplicatesOptions } from '@/api';
import { Avatar, Column, ListRow, Notice, Text } from '@/components';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

type DuplicateWarningProps = {
  excludedId?: string;
  actionLabel: string;
  onSelect(customer: CustomerResponse): void;
};

/** Lists the customers who share the enclosing form's `email` or `phone`. It never blocks a save. */
export function DuplicateWarning(props: DuplicateWarningProps): ReactElement | null {
  const { t } = useTranslation();
  const { values } = useFormikContext<{ email: string; phone: string }>();
  const email = useDebouncedValue(values.email.trim().toLowerCase());
  const phone = useDebouncedValue(values.phone.trim());
  const { data } = useQuery({
    ...listCustomerDuplicatesOptions({ query: { email, phone, excludedId: props.excludedId } }),
    enabled: email !== '' || phone !== '',
  });
  if (!data?.items.length) return null;
  const sharesEmail = data.items.some((customer) => customer.email === email);
  return (
    <Column gap="xs">
      <Notice
        variant="warning"
        message={t(`customers.duplicate.${sharesEmail ? 'email' : 'phone'}`)}
      />
      {data.items.map((customer) => (
        <ListRow
          key={customer.id}
          leading={<Avatar name={customer.name} size={36} />}
          title={customer.name}
          subtitle={customer.email === email ? email : (customer.phone ?? undefined)}
          trailing={
            <Text variant="label" color="primaryText">
              {props.actionLabel}
            </Text>
          }
          onPress={() => props.onSelect(customer)}
        />
      ))}
    </Column>
  );
}
