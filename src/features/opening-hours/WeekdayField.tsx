import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Field, Row, Text, Touchable } from '@/components';
import { colors, radii, sizes } from '@/constants/theme';
import { capitalizeText } from '@/lib/text';
import { useLanguage } from '@/lib/useLanguage';

import { formatWeekday, WEEKDAYS } from './formatting';

/** Below this window width, seven touch targets do not fit, so the weekend wraps. */
const SINGLE_ROW_MIN_WIDTH = 390;

export function WeekdayField(): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const sizeStyle = width / fontScale < SINGLE_ROW_MIN_WIDTH ? styles.fifth : styles.seventh;
  const language = useLanguage();
  const [{ value: weekdays }, meta, helpers] = useField<number[]>('weekdays');
  const toggleWeekday = (toggled: number): void =>
    void helpers.setValue(WEEKDAYS.filter((day) => weekdays.includes(day) !== (day === toggled)));
  return (
    <Field label={t('openingHours.weekdays')} error={meta.error}>
      <Row gap="xs" style={styles.row}>
        {WEEKDAYS.map((weekday) => {
          const isSelected = weekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              onPress={() => toggleWeekday(weekday)}
              style={[styles.day, sizeStyle, isSelected && styles.selected]}
            >
              <Text variant="metadataStrong" color={isSelected ? 'onColor' : 'textPrimary'}>
                {capitalizeText(formatWeekday(weekday, language)).replace('.', '')}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  day: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
  },
  seventh: { flex: 1 },
  fifth: { width: '18.6%' },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
});
