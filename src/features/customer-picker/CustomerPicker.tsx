import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type CustomerResponse, listCustomersOptions } from '@/api';
import { Avatar, Column, ListRow, SearchField, Skeleton, Text } from '@/components';
import { QueryView } from '@/features/data';
import { useHasPermission } from '@/features/workspace';
import { joinDetails } from '@/lib/text';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

const RESULT_LIMIT = 8;

type CustomerPickerProps = {
  onSelect(customer: CustomerResponse): void;
  /** Called with the search text, which may be empty. */
  onCreate(search: string): void;
};

/** Searches the customers, and offers to create one from what was typed. */
export function CustomerPicker({ onSelect, onCreate }: CustomerPickerProps): ReactElement {
  const { t } = useTranslation();
  const canCreate = useHasPermission('customer.edit');
  const [text, setText] = useState('');
  const search = useDebouncedValue(text.trim());
  const query = useQuery({
    ...listCustomersOptions({ query: { search, limit: RESULT_LIMIT } }),
    enabled: search !== '',
    placeholderData: keepPreviousData,
  });
  return (
    <Column gap="xs">
      <SearchField
        placeholder={t('booking.searchCustomer')}
        value={text}
        onChangeText={setText}
        autoCapitalize="words"
        autoFocus
      />
      {canCreate && (
        <ListRow
          icon="user-plus"
          title={
            text.trim() ? t('booking.addCustomer', { name: text.trim() }) : t('booking.newCustomer')
          }
          onPress={() => onCreate(text.trim())}
        />
      )}
      {search !== '' && (
        <QueryView query={query} skeleton={<Skeleton cardCount={1} />}>
          {({ items }) =>
            items.length === 0 ? (
              <Text variant="metadata">{t('booking.noCustomerMatches')}</Text>
            ) : (
              items.map((customer) => (
                <ListRow
                  key={customer.id}
                  leading={<Avatar name={customer.name} size={36} />}
                  title={customer.name}
                  subtitle={joinDetails(customer.company, customer.phone ?? customer.email)}
                  onPress={() => onSelect(customer)}
                />
              ))
            )
          }
        </QueryView>
      )}
    </Column>
  );
}
