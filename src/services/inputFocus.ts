import { TextInput } from 'react-native';

export function hasFocusedInput(): boolean {
  return Boolean(TextInput.State.currentlyFocusedInput());
}
