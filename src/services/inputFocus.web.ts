export function hasFocusedInput(): boolean {
  return document.activeElement?.matches('input, textarea') ?? false;
}
