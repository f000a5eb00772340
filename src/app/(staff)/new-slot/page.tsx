import { fromZonedTime } from 'date-fns-tz';
import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { type ActivityResponse, createSlotMutation } from '@/api';
import {
  FieldRow,
  FormDateField,
  FormSection,
  FormSelect,
  FormSkeleton,
  FormTextField,
  FormTimeField,
  Notice,
} from '@/components';
import { QueryPage, showFieldErrors, useWrite } from '@/features/data';
import { DetailScreen, FormPage } from '@/features/shell';
import { useActivitiesQuery } from '@/features/slots';
import { useToday, useWorkspace } from '@/features/workspace';
import { formatTime, type LocalDate } from '@/lib/dates';
import type { PageProps } from '@/lib/navigation';
import { parseClockTime } from '@/lib/numbers';
import { clockTimeSchema, createIntegerSchema, requiredTextSchema } from '@/lib/validation';

/** An empty duration or capacity means the activity's own. */
const SCHEMA = object({
  activityId: requiredTextSchema,
  startTime: clockTimeSchema,
  durationMin: string().when((_values, schema, { value }) =>
    value ? createIntegerSchema(1, 24 * 60) : schema,
  ),
  capacity: string().when((_values, schema, { value }) =>
    value ? createIntegerSchema(0, 100_000) : schema,
  ),
});

function SlotForm(props: { activities: ActivityResponse[]; date: LocalDate }): ReactElement {
  const { activities } = props;
  const { t } = useTranslation();
  const { timezone } = useWorkspace().location;
  const form = useFormik({
    initialValues: {
      activityId: activities[0]?.id ?? '',
      date: props.date,
      startTime: '',
      durationMin: '',
      capacity: '',
    },
    validationSchema: SCHEMA,
    onSubmit: async ({ activityId, date, startTime, durationMin, capacity }, helpers) => {
      const time = parseClockTime(startTime);
      const startsAt = fromZonedTime(`${date}T${time}`, timezone);
      if (formatTime(startsAt, timezone) !== time) {
        return helpers.setFieldError('startTime', t('openingHours.oneOff.skippedTime'));
      }
      write.submit({
        body: {
          activityId,
          startsAt: startsAt.toISOString(),
          durationMin: durationMin ? Number(durationMin) : null,
          capacity: capacity ? Number(capacity) : null,
        },
      });
    },
  });
  const write = useWrite(createSlotMutation(), {
    onError: (error): boolean => showFieldErrors(form, error),
  });
  const activity = activities.find(({ id }) => id === form.values.activityId);
  return (
    <FormPage
      form={form}
      isPending={write.isPending}
      isSaved={write.isSuccess}
      submitLabel={t('openingHours.oneOff.confirm')}
    >
      <FormSection title={t('openingHours.oneOff.section')}>
        <FormSelect
          name="activityId"
          label={t('activities.steps.activity')}
          options={activities.map(({ id, name }) => ({ value: id, label: name }))}
        />
        <FieldRow>
          <FormDateField name="date" label={t('openingHours.oneOff.date')} />
          <FormTimeField name="startTime" label={t('openingHours.startTime')} />
        </FieldRow>
        <FieldRow>
          <FormTextField
            name="durationMin"
            kind="integer"
            unit="min"
            label={t('activities.duration')}
            placeholder={activity && String(activity.durationMin)}
          />
          <FormTextField
            name="capacity"
            kind="integer"
            label={t('slots.capacity')}
            placeholder={activity && String(activity.capacity)}
          />
        </FieldRow>
        <Notice message={t('openingHours.oneOff.notice')} />
      </FormSection>
    </FormPage>
  );
}

export function NewSlotPage({ route }: PageProps<'NewSlot'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <DetailScreen title={t('openingHours.oneOff.title')}>
      <QueryPage query={useActivitiesQuery()} skeleton={<FormSkeleton />}>
        {(activities) => (
          <SlotForm
            activities={activities.filter(({ archived }) => !archived)}
            date={route.params?.date ?? today}
          />
        )}
      </QueryPage>
    </DetailScreen>
  );
}
