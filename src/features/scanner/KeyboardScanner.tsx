import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput } from 'react-native';

import { hasFocusedInput } from '@/services/inputFocus';

const REFOCUS_INTERVAL_MS = 300;

/**
 * Receives codes from a scanner that acts as a keyboard, through an invisible input that keeps
 * the focus without raising the soft keyboard. It yields the focus to any input that the user taps.
 */
export function KeyboardScanner({ onScan }: { onScan(code: string): void }): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [submitCount, setSubmitCount] = useState(0);

  // A scanner's last keystrokes and its Enter reach JavaScript in one batch. Until that batch is
  // rendered, `clear` sends a stale event count, which iOS and Android ignore.
  useEffect(() => {
    if (submitCount > 0) inputRef.current?.clear();
  }, [submitCount]);

  useEffect(() => {
    const timer = setInterval(() => {
      if (!hasFocusedInput()) inputRef.current?.focus();
    }, REFOCUS_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <TextInput
      ref={inputRef}
      aria-label={t('scanner.keyboardInput')}
      autoFocus
      autoCorrect={false}
      autoCapitalize="none"
      autoComplete="off"
      // Without this, iOS turns the quotes that an AZERTY number row types into curly ones.
      keyboardType={Platform.OS === 'ios' ? 'ascii-capable' : 'default'}
      showSoftInputOnFocus={false}
      caretHidden
      submitBehavior="submit"
      onSubmitEditing={({ nativeEvent }) => {
        setSubmitCount((count) => count + 1);
        if (nativeEvent.text.trim()) onScan(nativeEvent.text.trim());
      }}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { position: 'absolute', top: 0, width: 1, height: 1, opacity: 0 },
});
