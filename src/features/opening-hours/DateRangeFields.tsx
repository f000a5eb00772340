import { useFormikContext } from 'formik';
import { t as translate } from 'i18next';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { FieldRow, FormDateField, FormSelect } from '@/components';
import { useActivitiesQuery } from '@/features/slots';
import type { LocalDate } from '@/lib/dates';

export type DateRangeValues = {
  activityId: string | null;
  startDate: LocalDate;
  endDate: LocalDate;
};

export function createDateRangeSchema(today: LocalDate): ReturnType<typeof object> {
  return object({
    endDate: string()
      .test(
        'notBeforeStart',
        () => translate('openingHours.endBeforeStart'),
        (endDate = '', { parent }) => endDate >= (parent as DateRangeValues).startDate,
      )
      .test(
        'notPast',
        () => translate('openingHours.endInPast'),
        (endDate = '') => endDate >= today,
      ),
  });
}

/** One or all of the location's activities, and an inclusive range of days. */
export function DateRangeFields(): ReactElement {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<DateRangeValues>();
  const activities = (useActivitiesQuery().data ?? []).filter(({ archived }) => !archived);

  const extendEndDate = useEffectEvent((startDate: LocalDate) => {
    if (values.endDate < startDate) void setFieldValue('endDate', startDate);
  });
  useEffect(() => extendEndDate(values.startDate), [values.startDate]);

  return (
    <>
      <FieldRow>
        <FormDateField name="startDate" label={t('openingHours.startDate')} />
        <FormDateField name="endDate" label={t('openingHours.endDate')} />
      </FieldRow>
      <FormSelect<string | null>
        name="activityId"
        label={t('activities.steps.activity')}
        options={[
          { value: null, label: t('openingHours.allActivities') },
          ...activities.map(({ id, name }) => ({ value: id, label: name })),
        ]}
      />
    </>
  );
}
