import { getCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import type { LocationCreate } from '@/api';
import { FormTextField } from '@/components';
import { requiredTextSchema } from '@/lib/validation';

import { TimezoneField } from './TimezoneField';

export const LOCATION_SCHEMA = object({ name: requiredTextSchema });

export function createLocationValues(timezone?: string): LocationCreate {
  return {
    name: '',
    address: '',
    timezone: timezone ?? getCalendars()[0].timeZone ?? 'Europe/Paris',
  };
}

export function LocationFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField name="name" kind="name" label={t('settings.locations.name')} />
      <FormTextField name="address" kind="multiline" label={t('settings.locations.address')} />
      <TimezoneField />
    </>
  );
}
