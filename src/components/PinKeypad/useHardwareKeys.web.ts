import { useEffect, useEffectEvent } from 'react';

const KEY_PATTERN = /^(\d|Backspace|Enter)$/;

/** Reports digits, Backspace and Enter. */
export function useHardwareKeys(onKey: (key: string) => void): void {
  const handleKey = useEffectEvent(onKey);
  useEffect(() => {
    let isTypingDigits = false;
    function handleKeyDown(event: KeyboardEvent): void {
      // Enter still activates the focused control for someone who navigates with Tab.
      isTypingDigits = KEY_PATTERN.test(event.key) && (event.key !== 'Enter' || isTypingDigits);
      if (!isTypingDigits) return;
      event.preventDefault();
      event.stopPropagation();
      handleKey(event.key);
    }
    document.addEventListener('keydown', handleKeyDown, true);
    return () => document.removeEventListener('keydown', handleKeyDown, true);
  }, []);
}
