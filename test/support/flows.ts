// Steps that the tests of several screens take.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { parseLocalDate } from '@/lib/dates';

import { pressControl, typeText } from './app';

export async function enterPin(pin, submitLabel) {
  for (const digit of pin) await pressControl(digit);
  await pressControl(submitLabel);
}

export async function scanWithCamera(data) {
  await act(async () => screen.UNSAFE_getByType('CameraView').props.onBarcodeScanned({ data }));
}

export async function scanWithKeyboard(text) {
  const input = await screen.findByLabelText('Barcode scanner input');
  await act(async () => fireEvent(input, 'submitEditing', { nativeEvent: { text } }));
}

/** Answers the open date picker. On iOS, a button confirms the choice. */
export async function pickDate(date) {
  const { onValueChange } = screen.UNSAFE_getByType('DateTimePicker').props;
  await act(async () => onValueChange({}, parseLocalDate(date)));
  if (Platform.OS === 'ios') await pressControl('Done');
}

/** Goes from Today to the participants of a booking at 14:00. */
export async function chooseParticipants(count, ticketTypeLabel = 'Adult') {
  await pressControl('New booking');
  await pressControl(/14:00/, 'radio');
  await typeText(ticketTypeLabel, String(count));
}

/** Goes from a booking's participants to its summary. */
export async function continueWithNewCustomer(name = 'Noah Fabre') {
  await pressControl('Continue');
  await typeText('Name, phone or e-mail', name);
  await pressControl(new RegExp(`Add “${name}”`));
}

export async function bookNewCustomer(adultCount) {
  await chooseParticipants(adultCount);
  await continueWithNewCustomer();
  await pressControl('Confirm booking');
}

export async function payPartInCash(amountText) {
  await pressControl('Pay only a part');
  await typeText('Part to pay now', amountText);
  await pressControl(/^Confirm .* in cash/);
}

export async function confirmSlotCancellation() {
  await pressControl('Cancel this session');
  await pressControl('Yes, cancel the session');
}
