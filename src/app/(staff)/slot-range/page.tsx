import { useFormik } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { setSlotRangeStatusMutation, type SlotRangeResult, type SlotRangeStatus } from '@/api';
import { FormSection, Notice, SegmentedControl, showToast } from '@/components';
import { showFieldErrors, useWrite } from '@/features/data';
import { createDateRangeSchema, DateRangeFields } from '@/features/opening-hours';
import { DetailScreen, FormPage } from '@/features/shell';
import { useToday, useWorkspace } from '@/features/workspace';
import type { PageProps } from '@/lib/navigation';
import { joinDetails } from '@/lib/text';

const STATUSES = ['closed', 'open'] as const;

export function SlotRangePage({ navigation, route }: PageProps<'SlotRange'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const date = route.params?.date ?? today;
  const locationId = useWorkspace().location.id;
  const [status, setStatus] = useState<SlotRangeStatus['status']>('closed');
  const [result, setResult] = useState<SlotRangeResult>();
  const form = useFormik({
    initialValues: { activityId: null, startDate: date, endDate: date },
    validationSchema: createDateRangeSchema(today),
    onSubmit: async (values) => write.submit({ body: { ...values, locationId, status } }),
  });
  const write = useWrite(setSlotRangeStatusMutation(), {
    onSuccess: (data) => setResult(data),
    onError: (error): boolean => showFieldErrors(form, error),
  });

  function showResult({ slotCount, bookedCount }: SlotRangeResult): void {
    const message = joinDetails(
      t(`openingHours.range.${status}.result`, { count: slotCount }),
      bookedCount > 0 && t('slots.bookedCount', { count: bookedCount }),
    );
    showToast('success', message);
    navigation.goBack();
  }

  return (
    <DetailScreen title={t('openingHours.range.title')}>
      <FormPage
        form={form}
        isPending={write.isPending}
        isSaved={result !== undefined}
        onSaved={() => result && showResult(result)}
        submitLabel={t(`openingHours.range.${status}.confirm`)}
      >
        <SegmentedControl
          options={STATUSES.map((value) => ({
            value,
            label: t(`openingHours.range.${value}.tab`),
          }))}
          value={status}
          onChange={setStatus}
        />
        <FormSection title={t('openingHours.period')}>
          <DateRangeFields />
          <Notice message={t(`openingHours.range.${status}.notice`)} />
        </FormSection>
      </FormPage>
    </DetailScreen>
  );
}
