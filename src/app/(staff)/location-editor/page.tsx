import { useFormik } from 'formik';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createLocationMutation, type LocationResponse, updateLocationMutation } from '@/api';
import { describeError, getProblem } from '@/api/errors';
import { FormSection, FormTextField } from '@/components';
import { showFieldErrors, useReload, useWrite } from '@/features/data';
import { createLocationValues, LOCATION_SCHEMA, LocationFields } from '@/features/location-form';
import { DetailScreen, FormPage } from '@/features/shell';
import { useWorkspace } from '@/features/workspace';
import type { PageProps } from '@/lib/navigation';
import { emailSchema, phoneSchema } from '@/lib/validation';

import { ArchiveCard } from './components/ArchiveCard';

const SCHEMA = LOCATION_SCHEMA.shape({ phone: phoneSchema, email: emailSchema });

function LocationForm(props: { location?: LocationResponse; onReload(): void }): ReactElement {
  const { t } = useTranslation();
  const [location] = useState(props.location);
  const { timezone } = useWorkspace().location;
  const form = useFormik({
    initialValues: {
      ...(location
        ? { name: location.name, address: location.address, timezone: location.timezone }
        : createLocationValues(timezone)),
      phone: location?.phone ?? '',
      email: location?.email ?? '',
    },
    validationSchema: SCHEMA,
    onSubmit: async (body) => {
      if (!location) return creation.submit({ body });
      const path = { location_id: location.id };
      update.submit({ path, body: { ...body, version: location.version } });
    },
  });

  function showError(error: unknown): boolean {
    if (getProblem(error)?.code !== 'timezone_locked') return showFieldErrors(form, error);
    form.setFieldError('timezone', describeError(error));
    return true;
  }
  const creation = useWrite(createLocationMutation(), { onError: showError });
  const update = useWrite(updateLocationMutation(), {
    onError: showError,
    onReload: props.onReload,
  });
  const write = location ? update : creation;
  return (
    <FormPage form={form} isPending={write.isPending} isSaved={write.isSuccess}>
      <FormSection title={t('settings.locations.details')}>
        <LocationFields />
      </FormSection>
      <FormSection title={t('settings.locations.contact')}>
        <FormTextField name="phone" kind="phone" label={t('settings.locations.phone')} />
        <FormTextField
          name="email"
          kind="email"
          label={t('settings.locations.email')}
          hint={t('settings.locations.contactHint')}
        />
      </FormSection>
      {location && <ArchiveCard location={location} />}
    </FormPage>
  );
}

export function LocationEditorPage(props: PageProps<'LocationEditor'>): ReactElement {
  const { navigation, route } = props;
  const { t } = useTranslation();
  const { key, reload } = useReload();
  const locationId = route.params?.locationId;
  const location = useWorkspace().locations.find(({ id }) => id === locationId);

  // An archived location leaves the workspace, whichever device archived it.
  const isArchived = locationId !== undefined && !location;
  useEffect(() => {
    if (isArchived) navigation.goBack();
  }, [isArchived, navigation]);

  return (
    <DetailScreen
      isOrganizationWide
      title={t(locationId ? 'settings.locations.edit' : 'settings.locations.new')}
    >
      {!isArchived && <LocationForm key={key} location={location} onReload={reload} />}
    </DetailScreen>
  );
}
