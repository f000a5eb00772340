import { FormikProvider } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { deleteShiftMutation, type ScheduledShift, type WeekSchedule } from '@/api';
import {
  Button,
  Column,
  ConfirmSheet,
  FieldRow,
  FormDateField,
  FormSelect,
  FormTextField,
  FormTimeField,
  Row,
  Sheet,
  SheetFooter,
  showToast,
  useSheetDiscardGuard,
} from '@/components';
import { useWrite } from '@/features/data';
import { useActivitiesQuery } from '@/features/slots';
import { useFormatter, useWorkspace } from '@/features/workspace';
import { toBusinessDate } from '@/lib/dates';
import { joinDetails } from '@/lib/text';

import { OverlapWarnings } from '../components/OverlapWarnings';
import { countMinutes, formatDuration, parseInterval } from '../shiftTimes';
import { type ShiftFormProps, useShiftForm } from '../useShiftForm';

type ShiftSheetProps = ShiftFormProps & { schedule: WeekSchedule };

function DeleteShiftButton(props: { shift: ScheduledShift; onDeleted(): void }): ReactElement {
  const { shift } = props;
  const { t } = useTranslation();
  const { formatDate, formatTimeRange } = useFormatter();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useWrite(deleteShiftMutation(), {
    onSuccess: () => {
      showToast('success', t('schedule.shift.deleted'));
      props.onDeleted();
    },
  });
  return (
    <>
      <Button
        label={t('common.delete')}
        variant="secondary"
        requiresConnection
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('schedule.shift.deleteTitle')}
          message={joinDetails(
            shift.memberName,
            formatDate(shift.businessDate, 'long'),
            formatTimeRange(shift),
          )}
          confirmLabel={t('schedule.shift.delete')}
          isDestructive
          isBusy={deletion.isPending}
          onConfirm={() => deletion.submit({ path: { shift_id: shift.id } })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function ShiftForm(props: ShiftSheetProps): ReactElement {
  const { schedule, shift } = props;
  const { t } = useTranslation();
  const { timezone } = useWorkspace().location;
  const activities = useActivitiesQuery().data ?? [];
  const { form, isPending } = useShiftForm(props);
  useSheetDiscardGuard(form.dirty);

  const interval = parseInterval(form.values, timezone);
  const endsNextDay = interval && toBusinessDate(interval.endsAt, timezone) > form.values.date;
  const duration = interval && formatDuration(countMinutes(interval));
  const noOption = { value: null, label: t('schedule.shift.none') };
  const memberOptions = schedule.members
    .filter(({ id, isAssignable }) => isAssignable || id === shift?.memberId)
    .map(({ id, displayName, scheduledMin }) => ({
      value: id,
      label: displayName,
      hint: t('schedule.hoursThisWeek', { duration: formatDuration(scheduledMin) }),
    }));
  const activityOptions = activities
    .filter(({ id, archived }) => !archived || id === shift?.activityId)
    .map(({ id, name }) => ({ value: id, label: name }));
  const resourceOptions = schedule.resources.map(({ id, name, kind }) => ({
    value: id,
    label: name,
    hint: kind,
  }));

  return (
    <FormikProvider value={form}>
      <FormSelect name="memberId" label={t('schedule.shift.member')} options={memberOptions} />
      <FormDateField name="date" label={t('schedule.shift.date')} />
      <Row gap="md" style={styles.fields}>
        <Column grow>
          <FormTimeField name="startTime" label={t('schedule.shift.start')} />
        </Column>
        <Column grow>
          <FormTimeField
            name="endTime"
            label={t('schedule.shift.end')}
            hint={joinDetails(duration, endsNextDay && t('schedule.shift.nextDay')) || undefined}
          />
        </Column>
      </Row>
      <OverlapWarnings values={form.values} shiftId={shift?.id} />
      <FieldRow>
        <FormSelect
          name="activityId"
          label={t('schedule.shift.activity')}
          options={[noOption, ...activityOptions]}
        />
        {resourceOptions.length > 0 && (
          <FormSelect
            name="resourceId"
            label={t('schedule.shift.resource')}
            options={[noOption, ...resourceOptions]}
          />
        )}
      </FieldRow>
      <FormTextField name="note" label={t('schedule.shift.note')} />
      <SheetFooter>
        <Row>
          {shift && <DeleteShiftButton shift={shift} onDeleted={props.onClose} />}
          <Button
            label={t('common.save')}
            isBusy={isPending}
            requiresConnection
            grow
            onPress={form.submitForm}
          />
        </Row>
      </SheetFooter>
    </FormikProvider>
  );
}

export function ShiftSheet(props: ShiftSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t(props.shift ? 'schedule.shift.edit' : 'schedule.shift.new')}
      onClose={props.onClose}
    >
      <ShiftForm {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
});
