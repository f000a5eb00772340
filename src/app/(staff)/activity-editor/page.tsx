import { useFormik } from 'formik';
import { t as translate } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import {
  type ActivityResponse,
  type Admission,
  createActivityMutation,
  type SlotChanges,
  updateActivityMutation,
} from '@/api';
import { describeError, getProblem } from '@/api/errors';
import { FieldRow, FormSection, FormSelect, FormTextField, FormToggle } from '@/components';
import { SetupSteps } from '@/features/activities';
import { showFieldErrors, useReload, useWrite } from '@/features/data';
import { FormImageField } from '@/features/files';
import { ActivityQueryPage, useKeptSlotsReport } from '@/features/opening-hours';
import { DetailScreen, FormPage } from '@/features/shell';
import { useWorkspace } from '@/features/workspace';
import { type PageProps, useStackNavigation } from '@/lib/navigation';
import { createIntegerSchema, requiredTextSchema } from '@/lib/validation';

const ADMISSIONS: Admission[] = ['timed', 'open'];
const MIN_PARTY_SIZE_SCHEMA = createIntegerSchema(1, 2000).test(
  'range',
  () => translate('activities.minAboveMax'),
  (text, { parent }) => !parent.capacity || !(Number(text) > Number(parent.capacity)),
);
const SCHEMA = object({
  name: requiredTextSchema,
  durationMin: createIntegerSchema(1, 24 * 60),
  capacity: createIntegerSchema(0, 100_000),
  minPartySize: string().when(['isPrivate', 'admission'], ([isPrivate, admission], schema) =>
    isPrivate && admission === 'timed' ? MIN_PARTY_SIZE_SCHEMA : schema,
  ),
});

function ActivityForm(props: { activity?: ActivityResponse; onReload?(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const locationId = useWorkspace().location.id;
  const [activity] = useState(props.activity);
  const [saved, setSaved] = useState<{ id: string; slotChanges?: SlotChanges }>();
  const report = useKeptSlotsReport(navigation.goBack);
  const form = useFormik({
    initialValues: {
      name: activity?.name ?? '',
      admission: activity?.admission ?? 'timed',
      durationMin: String(activity?.durationMin ?? 60),
      capacity: String(activity?.capacity ?? ''),
      isPrivate: activity?.isPrivate ?? false,
      minPartySize: String(activity?.minPartySize ?? 1),
      onlineSellable: activity?.onlineSellable ?? true,
      description: activity?.description ?? '',
      photoFileId: activity?.photoFileId ?? null,
    },
    validationSchema: SCHEMA,
    onSubmit: async (values) => {
      const isPrivate = values.isPrivate && values.admission === 'timed';
      const body = {
        ...values,
        durationMin: Number(values.durationMin),
        capacity: Number(values.capacity),
        isPrivate,
        minPartySize: isPrivate ? Number(values.minPartySize) : 1,
      };
      if (!activity) return creation.submit({ body: { ...body, locationId } });
      const path = { activity_id: activity.id };
      update.submit({ path, body: { ...body, version: activity.version } });
    },
  });

  function showError(error: unknown): boolean {
    if (getProblem(error)?.code !== 'admission_locked') return showFieldErrors(form, error);
    form.setFieldError('admission', describeError(error));
    return false;
  }
  const creation = useWrite(createActivityMutation(), {
    onSuccess: (data) => setSaved(data),
    onError: showError,
  });
  const update = useWrite(updateActivityMutation(), {
    onSuccess: (data) => setSaved(data),
    onError: showError,
    onReload: props.onReload,
  });

  function leaveForm(): void {
    if (saved?.slotChanges) report.showResult(saved.slotChanges);
    else if (saved) navigation.replace('Activity', { activityId: saved.id });
  }

  const isTimed = form.values.admission === 'timed';
  const isPrivate = isTimed && form.values.isPrivate;
  return (
    <FormPage
      form={form}
      isPending={creation.isPending || update.isPending}
      isSaved={saved !== undefined}
      onSaved={leaveForm}
      submitLabel={activity ? undefined : t('common.continue')}
    >
      {!activity && <SetupSteps step="activity" />}
      <FormSection title={t('activities.steps.activity')}>
        <FormTextField name="name" label={t('common.name')} />
        <FormSelect
          name="admission"
          label={t('activities.admission')}
          hint={t(`activities.admissionHints.${form.values.admission}`)}
          options={ADMISSIONS.map((value) => ({
            value,
            label: t(`activities.admissions.${value}`),
            hint: t(`activities.admissionHints.${value}`),
            icon: value === 'timed' ? 'clock' : 'sun',
          }))}
        />
        <FieldRow>
          <FormTextField
            name="durationMin"
            kind="integer"
            unit="min"
            label={t(isTimed ? 'activities.duration' : 'activities.visitDuration')}
          />
          {!isPrivate && (
            <FormTextField
              name="capacity"
              kind="integer"
              label={t(isTimed ? 'activities.capacityPerSlot' : 'activities.capacityPerDay')}
            />
          )}
        </FieldRow>
        {isTimed && (
          <FormToggle
            name="isPrivate"
            label={t('activities.private')}
            hint={t('activities.privateHint')}
          />
        )}
        {isPrivate && (
          <FieldRow>
            <FormTextField
              name="minPartySize"
              kind="integer"
              label={t('activities.minPartySize')}
            />
            <FormTextField name="capacity" kind="integer" label={t('slots.maxPartySize')} />
          </FieldRow>
        )}
      </FormSection>
      <FormSection title={t('activities.website')}>
        <FormToggle name="onlineSellable" label={t('activities.sellOnline')} />
        <FormTextField name="description" kind="multiline" label={t('activities.description')} />
        <FormImageField
          name="photoFileId"
          label={t('activities.photo')}
          hint={t('files.imageHint')}
          resizeMode="cover"
        />
      </FormSection>
      {report.sheet}
    </FormPage>
  );
}

export function ActivityEditorPage({ route }: PageProps<'ActivityEditor'>): ReactElement {
  const { t } = useTranslation();
  const { key, reload } = useReload();
  const activityId = route.params?.activityId;
  return (
    <DetailScreen title={t(activityId ? 'activities.edit' : 'activities.new')}>
      {activityId ? (
        <ActivityQueryPage activityId={activityId}>
          {(activity) => <ActivityForm key={key} activity={activity} onReload={reload} />}
        </ActivityQueryPage>
      ) : (
        <ActivityForm />
      )}
    </DetailScreen>
  );
}
