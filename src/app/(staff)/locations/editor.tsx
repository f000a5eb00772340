import { useFormik } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createLocationMutation, type LocationResponse, updateLocationMutation } from '@/api';
import { describeError, getProblem } from '@/api/errors';
import { FormSection } from '@/components';
import { showFieldErrors, useReload, useWrite } from '@/features/data';
import { createLocationValues, LOCATION_SCHEMA, LocationFields } from '@/features/location-form';
import { DetailScreen, FormPage } from '@/features/shell';
import { useWorkspace } from '@/features/workspace';
import { type PageProps, useStackNavigation } from '@/lib/navigation';

import { ArchiveCard } from './ArchiveCard';

function LocationForm(props: { location?: LocationResponse; onReload(): void }): ReactElement {
  const { t } = useTranslation();
  const [location] = useState(props.location);
  const navigation = useStackNavigation();
  const [isArchived, setIsArchived] = useState(false);
  const { timezone } = useWorkspace().location;
  const form = useFormik({
    initialValues: location
      ? { name: location.name, address: location.address, timezone: location.timezone }
      : createLocationValues(timezone),
    validationSchema: LOCATION_SCHEMA,
    onSubmit: async (body) => {
      if (!location) return create.submit({ body });
      const path = { location_id: location.id };
      update.submit({ path, body: { ...body, version: location.version } });
    },
  });

  function showError(error: unknown): boolean {
    if (getProblem(error)?.code !== 'timezone_locked') return showFieldErrors(form, error);
    form.setFieldError('timezone', describeError(error));
    return true;
  }
  const create = useWrite(createLocationMutation(), { onError: showError });
  const update = useWrite(updateLocationMutation(), {
    onError: showError,
    onReload: props.onReload,
  });
  const write = location ? update : create;
  return (
    <FormPage
      form={form}
      isPending={write.isPending}
      isSaved={write.isSuccess || isArchived}
      onSaved={isArchived ? navigation.goBack : undefined}
    >
      <FormSection title={t('settings.locations.details')}>
        <LocationFields />
      </FormSection>
      {location && <ArchiveCard location={location} onArchived={() => setIsArchived(true)} />}
    </FormPage>
  );
}

export function LocationEditorPage({ route }: PageProps<'LocationEditor'>): ReactElement {
  const { t } = useTranslation();
  const { key, reload } = useReload();
  const location = useWorkspace().locations.find(({ id }) => id === route.params?.locationId);
  return (
    <DetailScreen isOrganizationWide title={t(location ? 'settings.locations.edit' : 'settings.locations.new')}>
      <LocationForm key={key} location={location} onReload={reload} />
    </DetailScreen>
  );
}
