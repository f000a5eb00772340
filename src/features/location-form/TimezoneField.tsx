import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useField } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listTimezonesOptions, type TimezoneResponse } from '@/api';
import { Column, Icon, ListRow, PickerField, SearchField, Sheet, Text } from '@/components';
import { QueryView } from '@/features/data';
import { matchesSearch } from '@/lib/text';
import { useLanguage } from '@/lib/useLanguage';

const MAX_RESULT_COUNT = 6;

function useTimezonesQuery(): UseQueryResult<TimezoneResponse[], unknown> {
  return useQuery({
    ...listTimezonesOptions({ query: { language: useLanguage() } }),
    select: (page) => page.items,
  });
}

type TimezoneSearchProps = { value: string; onSelect(name: string): void };

function TimezoneSearch({ value, onSelect }: TimezoneSearchProps): ReactElement {
  const { t } = useTranslation();
  const query = useTimezonesQuery();
  const [search, setSearch] = useState('');
  const term = search.replaceAll('-', ' ').trim();

  function renderMatches(timezones: TimezoneResponse[]): ReactElement {
    const matches = timezones.filter(({ name, city, country }) =>
      term ? matchesSearch(`${city} ${country} ${name}`, term) : name === value,
    );
    return (
      <Column gap="none">
        {matches.slice(0, MAX_RESULT_COUNT).map(({ name, city, country }) => (
          <ListRow
            key={name}
            icon="globe"
            title={city}
            subtitle={country}
            isChecked={name === value}
            trailing={name === value ? <Icon name="check" color="primary" /> : null}
            onPress={() => onSelect(name)}
          />
        ))}
        {matches.length > MAX_RESULT_COUNT && (
          <Text variant="metadata">{t('settings.locations.refineSearch')}</Text>
        )}
        {term !== '' && matches.length === 0 && <Text>{t('settings.locations.noTimezone')}</Text>}
      </Column>
    );
  }

  return (
    <>
      <SearchField
        value={search}
        placeholder={t('settings.locations.searchTimezone')}
        onChangeText={setSearch}
      />
      <QueryView query={query}>{renderMatches}</QueryView>
    </>
  );
}

export function TimezoneField(): ReactElement {
  const { t } = useTranslation();
  const [field, meta, helpers] = useField<string>('timezone');
  const [isOpen, setIsOpen] = useState(false);
  const timezone = useTimezonesQuery().data?.find(({ name }) => name === field.value);
  return (
    <>
      <PickerField
        label={t('settings.locations.timezone')}
        hint={t('settings.locations.timezoneHint')}
        error={meta.error}
        text={timezone ? `${timezone.city}, ${timezone.country}` : field.value}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('settings.locations.timezone')} onClose={() => setIsOpen(false)}>
          <TimezoneSearch
            value={field.value}
            onSelect={(name) => {
              setIsOpen(false);
              void helpers.setValue(name);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
