import { pressControl } from './app';

export async function enterPin(pin, submitLabel) {
  for (const digit of pin) await pressControl(digit);
  await pressControl(submitLabel);
}
