import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FormDateField,
  FormSection,
  FormTextField,
  FormToggle,
  Notice,
  Section,
  SegmentedControl,
  ToggleRow,
} from '@/components';
import { QueryView } from '@/features/data';
import { useActivitiesQuery } from '@/features/slots';

import type { PromoCodeValues } from '../values';

export function DiscountSection(): ReactElement {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<PromoCodeValues>();
  const isPercent = values.unit === 'percent';
  return (
    <FormSection title={t('discounts.title')}>
      <FormTextField
        name="code"
        kind="code"
        label={t('promoCodes.code')}
        hint={t('promoCodes.form.codeHint')}
      />
      <SegmentedControl
        options={[
          { value: 'percent', label: t('discounts.percent') },
          { value: 'amount', label: t('discounts.amount') },
        ]}
        value={values.unit}
        onChange={(unit) => void setFieldValue('unit', unit)}
      />
      <FormTextField
        name="size"
        kind="decimal"
        unit={isPercent ? '%' : '€'}
        label={t('discounts.size')}
        hint={t(isPercent ? 'promoCodes.form.percentHint' : 'promoCodes.form.amountHint')}
      />
    </FormSection>
  );
}

export function LimitsSection(): ReactElement {
  const { t } = useTranslation();
  const { values } = useFormikContext<PromoCodeValues>();
  const dateHint = t('promoCodes.form.dateHint');
  return (
    <Section title={t('promoCodes.form.limits')}>
      <FormToggle name="hasStart" label={t('promoCodes.form.hasStart')} />
      {values.hasStart && (
        <FormDateField name="startsOn" label={t('promoCodes.form.startsOn')} hint={dateHint} />
      )}
      <FormToggle name="hasEnd" label={t('promoCodes.form.hasEnd')} />
      {values.hasEnd && (
        <FormDateField name="endsOn" label={t('promoCodes.form.endsOn')} hint={dateHint} />
      )}
      <FormToggle name="hasLimit" label={t('promoCodes.form.hasLimit')} />
      {values.hasLimit && (
        <FormTextField
          name="maxUseCount"
          kind="integer"
          label={t('promoCodes.form.maxUseCount')}
          hint={t('promoCodes.form.maxUseCountHint')}
        />
      )}
    </Section>
  );
}

export function ActivitiesSection(): ReactElement {
  const { t } = useTranslation();
  const { values, initialValues, errors, submitCount, setFieldValue } =
    useFormikContext<PromoCodeValues>();
  const query = useActivitiesQuery();

  function setCovered(activityId: string, isCovered: boolean): void {
    const otherIds = values.activityIds.filter((id) => id !== activityId);
    void setFieldValue('activityIds', isCovered ? [...otherIds, activityId] : otherIds);
  }

  return (
    <Section title={t('promoCodes.form.activities')}>
      <FormToggle
        name="coversAllActivities"
        label={t('openingHours.allActivities')}
        hint={t('promoCodes.form.activitiesHint')}
      />
      {!values.coversAllActivities && (
        <QueryView query={query}>
          {(activities) =>
            activities
              .filter(({ id, archived }) => !archived || initialValues.activityIds.includes(id))
              .map(({ id, name }) => (
                <ToggleRow
                  key={id}
                  label={name}
                  value={values.activityIds.includes(id)}
                  onChange={(isCovered) => setCovered(id, isCovered)}
                />
              ))
          }
        </QueryView>
      )}
      {submitCount > 0 && typeof errors.activityIds === 'string' && (
        <Notice variant="error" message={errors.activityIds} />
      )}
    </Section>
  );
}
