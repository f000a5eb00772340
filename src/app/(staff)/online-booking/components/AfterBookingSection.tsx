import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WidgetSettingsResponse } from '@/api';
import { FormSection, FormSelect, FormToggle, Notice, Text } from '@/components';
import { useWorkspace } from '@/features/workspace';

import { describeLeadTime, listChoices } from '../leadTimes';

const CUTOFFS_HOURS = [2, 12, 24, 48, 72, 168, 336];
const CUTOFF_NAMES = ['moveCutoffHours', 'cancelCutoffHours'] as const;

export function AfterBookingSection({ saved }: { saved: WidgetSettingsResponse }): ReactElement {
  const { t } = useTranslation();
  const { phone, email } = useWorkspace().location;
  return (
    <FormSection title={t('onlineBooking.afterBooking')}>
      <FormToggle
        name="sendsReminders"
        label={t('onlineBooking.sendsReminders')}
        hint={t('onlineBooking.sendsRemindersHint')}
      />
      {CUTOFF_NAMES.map((name) => (
        <FormSelect
          key={name}
          name={name}
          label={t(`onlineBooking.${name}`)}
          options={[
            { value: null, label: t('onlineBooking.cutoffNever') },
            ...listChoices(CUTOFFS_HOURS, saved[name]).map((hours) => ({
              value: String(hours),
              label: describeLeadTime(hours * 60),
            })),
          ]}
        />
      ))}
      <Text variant="metadata">{t('onlineBooking.selfServiceHint')}</Text>
      {!phone && !email && <Notice message={t('onlineBooking.contactMissing')} />}
    </FormSection>
  );
}
