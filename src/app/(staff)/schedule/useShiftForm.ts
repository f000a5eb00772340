import { type FormikProps, useFormik } from 'formik';
import { t } from 'i18next';
import { object, string } from 'yup';

import { createShiftMutation, type ScheduledShift, updateShiftMutation } from '@/api';
import { showToast } from '@/components';
import { showFieldErrors, useWrite } from '@/features/data';
import { useWorkspace } from '@/features/workspace';
import { formatTime, type LocalDate } from '@/lib/dates';
import { parseClockTime } from '@/lib/numbers';
import { clockTimeSchema } from '@/lib/validation';

import type { ShiftDefaults } from './schedule';
import { parseInterval } from './shiftTimes';

export type ShiftValues = {
  memberId: string;
  date: LocalDate;
  startTime: string;
  endTime: string;
  activityId: string | null;
  resourceId: string | null;
  note: string;
};

export type ShiftFormProps = { shift?: ScheduledShift; defaults: ShiftDefaults; onClose(): void };

const SCHEMA = object({
  memberId: string().required(() => t('validation.required')),
  startTime: clockTimeSchema,
  endTime: clockTimeSchema.test(
    'differsFromStart',
    () => t('schedule.shift.endEqualsStart'),
    (text = '', { parent }) =>
      !parseClockTime(text) || parseClockTime(text) !== parseClockTime(parent.startTime ?? ''),
  ),
});

export function useShiftForm({ shift, defaults, onClose }: ShiftFormProps): {
  form: FormikProps<ShiftValues>;
  isPending: boolean;
} {
  const { id: locationId, timezone } = useWorkspace().location;
  const writeOptions = {
    onSuccess: (): void => {
      showToast('success', t('schedule.shift.saved'));
      onClose();
    },
    onError: (error: unknown): boolean => showFieldErrors(form, error),
    onReload: onClose,
  };
  const creation = useWrite(createShiftMutation(), writeOptions);
  const update = useWrite(updateShiftMutation(), writeOptions);
  const form: FormikProps<ShiftValues> = useFormik<ShiftValues>({
    initialValues: {
      memberId: shift?.memberId ?? defaults.memberId ?? '',
      date: defaults.date,
      startTime: shift ? formatTime(shift.startsAt, timezone) : '09:00',
      endTime: shift ? formatTime(shift.endsAt, timezone) : '17:00',
      activityId: shift?.activityId ?? null,
      resourceId: shift?.resourceId ?? defaults.resourceId ?? null,
      note: shift?.note ?? '',
    },
    validationSchema: SCHEMA,
    onSubmit: (values) => {
      const interval = parseInterval(values, timezone);
      if (!interval) return;
      const { memberId, activityId, resourceId, note } = values;
      const fields = { memberId, activityId, resourceId, note, ...interval };
      if (!shift) return creation.submit({ body: { ...fields, locationId } });
      update.submit({ path: { shift_id: shift.id }, body: { ...fields, version: shift.version } });
    },
  });
  return { form, isPending: creation.isPending || update.isPending };
}
