import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { colors } from '@/constants/theme';
import { parseLocalDate, toLocalDate } from '@/lib/dates';

import { Button } from '../Button';
import { Sheet, SheetFooter } from '../Sheet';
import type { DatePickerProps } from './types';

/** The system's date picker. It is open while it is mounted. */
export function DatePicker({ value, onSelect, onClose }: DatePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const [date, setDate] = useState(() => parseLocalDate(value));

  function confirmDate(selectedDate: Date): void {
    onClose();
    onSelect(toLocalDate(selectedDate));
  }

  // Android's dialog opens again whenever its element changes, so the element is created once.
  const [androidDialog] = useState(() => (
    <DateTimePicker
      value={date}
      onValueChange={(_event, selectedDate) => confirmDate(selectedDate)}
      onDismiss={onClose}
    />
  ));
  if (Platform.OS === 'android') return androidDialog;

  // iOS reports each turn of the month and year wheels as a change, so a button confirms.
  return (
    <Sheet title={t('common.chooseDate')} onClose={onClose}>
      <DateTimePicker
        value={date}
        display="inline"
        themeVariant="light"
        accentColor={colors.primary}
        locale={i18n.language}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
      />
      <SheetFooter>
        <Button label={t('common.done')} onPress={() => confirmDate(date)} />
      </SheetFooter>
    </Sheet>
  );
}
