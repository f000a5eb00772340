import { useFormik } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createClosureMutation, type SavedClosure } from '@/api';
import { FormSection, FormTextField, Notice } from '@/components';
import { showFieldErrors, useWrite } from '@/features/data';
import {
  useKeptSlotsReport,
  createDateRangeSchema,
  DateRangeFields,
} from '@/features/opening-hours';
import { DetailScreen, FormPage } from '@/features/shell';
import { useToday, useWorkspace } from '@/features/workspace';
import { shiftDate } from '@/lib/dates';
import type { PageProps } from '@/lib/navigation';

export function NewClosurePage({ navigation }: PageProps<'NewClosure'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const tomorrow = shiftDate(today, 1);
  const locationId = useWorkspace().location.id;
  const [closure, setClosure] = useState<SavedClosure>();
  const report = useKeptSlotsReport(navigation.goBack);
  const form = useFormik({
    initialValues: { activityId: null, startDate: tomorrow, endDate: tomorrow, reason: '' },
    validationSchema: createDateRangeSchema(today),
    onSubmit: async (values) => write.submit({ body: { ...values, locationId } }),
  });
  const write = useWrite(createClosureMutation(), {
    onSuccess: (data) => setClosure(data),
    onError: (error): boolean => showFieldErrors(form, error),
  });
  return (
    <DetailScreen title={t('openingHours.closures.new')}>
      <FormPage
        form={form}
        isPending={write.isPending}
        isSaved={closure !== undefined}
        onSaved={() => closure && report.showResult(closure.slotChanges)}
        submitLabel={t('openingHours.closures.confirm')}
      >
        <FormSection title={t('openingHours.period')}>
          <DateRangeFields />
          <FormTextField name="reason" label={t('openingHours.closures.reason')} />
          <Notice message={t('openingHours.closures.notice')} />
        </FormSection>
        {report.sheet}
      </FormPage>
    </DetailScreen>
  );
}
