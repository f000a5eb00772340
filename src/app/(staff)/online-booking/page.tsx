import { useQuery } from '@tanstack/react-query';
import { useFormik } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getWidgetSettingsOptions,
  getWidgetSettingsQueryKey,
  updateWidgetSettingsMutation,
  type WidgetSettingsResponse,
} from '@/api';
import { Card, FormSelect, FormSection, FormTextField, FormToggle, Text } from '@/components';
import { showFieldErrors, useWrite } from '@/features/data';
import { type SettingsFormProps, SettingsScreen } from '@/features/settings-form';
import { FormPage } from '@/features/shell';
import { useWorkspace } from '@/features/workspace';
import { useLanguage } from '@/lib/useLanguage';

import { AfterBookingSection } from './components/AfterBookingSection';
import { AllowedActivities } from './components/AllowedActivities';
import { ColorField } from './components/ColorField';
import { ColorPreview } from './components/ColorPreview';
import { DepositFields } from './components/DepositFields';
import { ProviderNotice } from './components/ProviderNotice';
import { PublishingFields, PublishingPage } from './components/Publishing';
import { describeLeadTime, listChoices } from './leadTimes';
import { buildUpdate, createFormValues, SCHEMA } from './values';

const LEAD_TIMES_MIN = [0, 15, 30, 60, 120, 240, 720, 1440, 2880, 10_080];
const PAYMENT_MODES = ['online', 'on_site'] as const;

function SettingsForm({
  settings,
  onReload,
}: SettingsFormProps<WidgetSettingsResponse>): ReactElement {
  const { t } = useTranslation();
  const path = { location_id: useWorkspace().location.id };
  const language = useLanguage();
  const [saved] = useState(settings);
  const { snippet, pageUrl } = saved;
  const form = useFormik({
    initialValues: createFormValues(saved, language),
    validationSchema: SCHEMA,
    onSubmit: async (values) => write.submit({ path, body: buildUpdate(values) }),
  });
  const write = useWrite(updateWidgetSettingsMutation(), {
    updatedQueryKey: getWidgetSettingsQueryKey({ path }),
    onReload,
    onError: (error): boolean => showFieldErrors(form, error),
  });
  const leadTimes = listChoices(LEAD_TIMES_MIN, saved.leadTimeMin);

  if (write.isSuccess && form.values.enabled && !saved.enabled) {
    return <PublishingPage pageUrl={pageUrl} snippet={snippet} />;
  }
  return (
    <FormPage form={form} isPending={write.isPending} isSaved={write.isSuccess}>
      <Card>
        <FormToggle
          name="enabled"
          label={t('onlineBooking.enabled')}
          hint={t('onlineBooking.enabledHint')}
        />
      </Card>
      <FormSection title={t('onlineBooking.website')}>
        <PublishingFields pageUrl={pageUrl} snippet={snippet} />
        {form.dirty && <Text variant="metadata">{t('onlineBooking.previewHint')}</Text>}
      </FormSection>
      <AllowedActivities />
      <FormSection title={t('onlineBooking.rules')}>
        <FormSelect
          name="leadTimeMin"
          label={t('onlineBooking.leadTime')}
          hint={t('onlineBooking.leadTimeHint')}
          options={leadTimes.map((value) => ({
            value: String(value),
            label: describeLeadTime(value),
          }))}
        />
        <FormSelect
          name="paymentMode"
          label={t('onlineBooking.paymentMode')}
          options={PAYMENT_MODES.map((value) => ({
            value,
            label: t(`onlineBooking.paymentModes.${value}`),
            hint: t(`onlineBooking.paymentModeHints.${value}`),
          }))}
        />
        {form.values.paymentMode === 'online' && <DepositFields />}
        <FormToggle name="sellsGiftCards" label={t('onlineBooking.sellsGiftCards')} />
        <ProviderNotice />
        <FormTextField
          name="termsUrl"
          kind="url"
          label={t('onlineBooking.termsUrl')}
          hint={t('onlineBooking.termsUrlHint')}
        />
      </FormSection>
      <AfterBookingSection saved={saved} />
      <FormSection title={t('onlineBooking.colors')}>
        <ColorField name="primaryColor" label={t('onlineBooking.primaryColor')} />
        <ColorField name="accentColor" label={t('onlineBooking.accentColor')} />
        <ColorPreview {...form.values} />
        <Text variant="metadata">{t('onlineBooking.colorsHint')}</Text>
      </FormSection>
    </FormPage>
  );
}

export function OnlineBookingPage(): ReactElement {
  const { t } = useTranslation();
  const { location } = useWorkspace();
  const query = useQuery({
    ...getWidgetSettingsOptions({ path: { location_id: location.id } }),
    // The form starts from this answer, and an activity's editor changes it too.
    gcTime: 0,
  });
  return <SettingsScreen title={t('onlineBooking.title')} query={query} Form={SettingsForm} />;
}
