import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StepIndicator } from '@/components';

const STEPS = ['activity', 'prices', 'hours'] as const;

export type SetupStep = (typeof STEPS)[number] | 'done';

/** What an activity needs before it can be booked. */
export function SetupSteps({ step }: { step: Exclude<SetupStep, 'done'> }): ReactElement {
  const { t } = useTranslation();
  return (
    <StepIndicator
      labels={STEPS.map((name) => t(`activities.steps.${name}`))}
      currentIndex={STEPS.indexOf(step)}
    />
  );
}
