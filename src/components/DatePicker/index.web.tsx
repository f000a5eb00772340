import { addMonths } from 'date-fns/addMonths';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '@/constants/theme';
import { formatDate, parseLocalDate, shiftDate, toLocalDate } from '@/lib/dates';
import { capitalizeText } from '@/lib/text';
import { useLanguage } from '@/lib/useLanguage';

import { IconButton } from '../Button';
import { Row } from '../Layout';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { DatePickerProps } from './types';

const WEEK_LENGTH = 7;
const WEEK_COUNT = 6;

/** The native picker renders nothing in a browser, so this draws a month. */
export function DatePicker({ value, onSelect, onClose }: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [month, setMonth] = useState(value.slice(0, 7));
  const firstDay = parseLocalDate(`${month}-01`);
  const gridStart = toLocalDate(startOfISOWeek(firstDay));
  const dates = Array.from({ length: WEEK_LENGTH * WEEK_COUNT }, (_, index) =>
    shiftDate(gridStart, index),
  );
  const shiftMonth = (delta: number): void =>
    setMonth(toLocalDate(addMonths(firstDay, delta)).slice(0, 7));

  return (
    <Sheet title={t('common.chooseDate')} onClose={onClose}>
      <Row>
        <IconButton
          icon="chevron-left"
          label={t('common.previousMonth')}
          onPress={() => shiftMonth(-1)}
        />
        <Text variant="cardTitle" centered grow>
          {capitalizeText(formatDate(`${month}-01`, 'month', language))}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('common.nextMonth')}
          onPress={() => shiftMonth(1)}
        />
      </Row>
      <View style={styles.grid}>
        {dates.slice(0, WEEK_LENGTH).map((date) => (
          <Text key={`weekday-${date}`} variant="caption" centered style={styles.column}>
            {formatDate(date, 'weekday', language)}
          </Text>
        ))}
        {dates.map((date) => (
          <Touchable
            key={date}
            aria-label={formatDate(date, 'full', language)}
            onPress={() => {
              onClose();
              onSelect(date);
            }}
            style={[styles.column, styles.day, date === value && styles.selected]}
          >
            <Text
              variant={date.startsWith(month) ? 'bodyStrong' : 'metadata'}
              color={date === value ? 'onColor' : undefined}
            >
              {formatDate(date, 'day', language)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { width: `${100 / WEEK_LENGTH}%` },
  day: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.primary },
});
