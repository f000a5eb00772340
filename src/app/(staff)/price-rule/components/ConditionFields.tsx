import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow, FormDateField, FormSection, FormTimeField, FormToggle } from '@/components';
import { WeekdayField } from '@/features/opening-hours';

import type { RuleValues } from '../values';

export function ConditionFields({ allowsHours }: { allowsHours: boolean }): ReactElement {
  const { t } = useTranslation();
  const { hasSeason, hasHours } = useFormikContext<RuleValues>().values;
  return (
    <FormSection title={t('pricing.editor.when')}>
      <WeekdayField />
      <FormToggle name="hasSeason" label={t('pricing.editor.hasSeason')} />
      {hasSeason && (
        <>
          <FieldRow>
            <FormDateField name="startDate" label={t('openingHours.startDate')} />
            <FormDateField name="endDate" label={t('openingHours.endDate')} />
          </FieldRow>
          <FormToggle name="repeatsYearly" label={t('pricing.editor.repeatsYearly')} />
        </>
      )}
      {(allowsHours || hasHours) && (
        <FormToggle
          name="hasHours"
          label={t('pricing.editor.hasHours')}
          hint={t('pricing.editor.hoursHint')}
        />
      )}
      {hasHours && (
        <FieldRow>
          <FormTimeField name="startTime" label={t('pricing.editor.startTime')} />
          <FormTimeField name="endTime" label={t('pricing.editor.endTime')} />
        </FieldRow>
      )}
    </FormSection>
  );
}
