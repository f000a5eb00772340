import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createLocationMutation } from '@/api';
import { Button, OfflineBanner, Text, TextButton } from '@/components';
import { showFieldErrors, useWrite } from '@/features/data';
import { createLocationValues, LOCATION_SCHEMA, LocationFields } from '@/features/location-form';
import { WelcomeScreen } from '@/features/shell';
import { useSignOut } from '@/features/workspace';

/** The first screen of an empty organization. The app opens once its location exists. */
export function FirstLocationForm({
  organizationName,
}: {
  organizationName: string;
}): ReactElement {
  const { t } = useTranslation();
  const form = useFormik({
    initialValues: createLocationValues(),
    validationSchema: LOCATION_SCHEMA,
    onSubmit: async (body) => write.submit({ body }),
  });
  const write = useWrite(createLocationMutation(), {
    onError: (error): boolean => showFieldErrors(form, error),
  });
  return (
    <BottomSheetModalProvider>
      <WelcomeScreen>
        <OfflineBanner />
        <Text variant="title" role="heading">
          {t('settings.locations.firstTitle')}
        </Text>
        <Text>{t('settings.locations.firstMessage', { organization: organizationName })}</Text>
        <FormikProvider value={form}>
          <LocationFields />
        </FormikProvider>
        <Button
          label={t('common.continue')}
          variant="brand"
          isBusy={write.isPending || write.isSuccess}
          requiresConnection
          onPress={form.submitForm}
        />
        <TextButton label={t('shell.signOut')} onPress={useSignOut()} />
      </WelcomeScreen>
    </BottomSheetModalProvider>
  );
}
