import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Column,
  FormTextField,
  FormTimeField,
  Icon,
  Row,
  SegmentedControl,
  Text,
  Touchable,
} from '@/components';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { parseClockTime } from '@/lib/numbers';

import { mergeStartTimes, type RuleValues } from '../values';

const TIMED_MODES = ['interval', 'list'] as const;

function StartTimeList(): ReactElement {
  const { t } = useTranslation();
  const { values, setValues, setFieldValue, setFieldTouched } = useFormikContext<RuleValues>();

  function addStartTime(): void {
    const isValid = parseClockTime(values.newStartTime) !== null;
    void setFieldTouched('newStartTime', !isValid, !isValid);
    if (isValid)
      void setValues({ ...values, startTimes: mergeStartTimes(values), newStartTime: '' });
  }
  function removeStartTime(removedTime: string): void {
    void setFieldValue(
      'startTimes',
      values.startTimes.filter((time) => time !== removedTime),
    );
  }

  return (
    <>
      {values.startTimes.length > 0 && (
        <Row style={styles.times}>
          {values.startTimes.map((time) => (
            <Touchable
              key={time}
              aria-label={t('openingHours.removeTime', { time })}
              onPress={() => removeStartTime(time)}
              style={styles.time}
            >
              <Text variant="bodyStrong" color="primaryText" tabular>
                {time}
              </Text>
              <Icon name="x" size={16} color="primaryText" />
            </Touchable>
          ))}
        </Row>
      )}
      <FormTextField
        name="newStartTime"
        kind="decimal"
        maxLength={5}
        label={t('openingHours.startTime')}
        hint={t('openingHours.timeHint')}
        submitBehavior="submit"
        onSubmitEditing={addStartTime}
      />
      <Button
        label={t('openingHours.addTime')}
        icon="plus"
        variant="secondary"
        onPress={addStartTime}
      />
    </>
  );
}

export function TimeFields(): ReactElement {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<RuleValues>();
  const openingTime = parseClockTime(values.openingTime);
  const closingTime = parseClockTime(values.closingTime);
  const closesNextDay = openingTime && closingTime && closingTime <= openingTime;
  return (
    <>
      {values.mode !== 'allDay' && (
        <SegmentedControl
          options={TIMED_MODES.map((value) => ({ value, label: t(`openingHours.modes.${value}`) }))}
          value={values.mode}
          onChange={(mode) => void setFieldValue('mode', mode)}
        />
      )}
      {values.mode === 'list' ? (
        <StartTimeList />
      ) : (
        <Row gap="md" style={styles.fields}>
          <Column grow>
            <FormTimeField name="openingTime" label={t('openingHours.openingTime')} />
          </Column>
          <Column grow>
            <FormTimeField
              name="closingTime"
              label={t('openingHours.closingTime')}
              hint={closesNextDay ? t('openingHours.nextDay') : undefined}
            />
          </Column>
        </Row>
      )}
      {values.mode === 'interval' && (
        <FormTextField
          name="intervalMin"
          kind="integer"
          unit="min"
          label={t('openingHours.interval')}
          hint={t('openingHours.intervalHint')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  times: { flexWrap: 'wrap' },
  time: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primarySurface,
  },
});
