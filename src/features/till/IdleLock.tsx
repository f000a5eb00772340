import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

import { lockIfIdle, recordActivity, useTillStore } from '@/stores/tillStore';

import { useTillStaff } from './queries';

const CHECK_INTERVAL_MS = 5000;

/** Locks the device's till after ten minutes without a touch or a write. */
export function IdleLock({ children }: { children: ReactNode }): ReactElement {
  const queryClient = useQueryClient();
  const staff = useTillStaff(useTillStore((state) => state.tillId));

  useEffect(() => {
    if (staff) useTillStore.setState({ locksWhenIdle: staff.items.some(({ hasPin }) => hasPin) });
  }, [staff]);

  // Scanning tickets with a keyboard-mode scanner is work without a touch.
  useEffect(
    () =>
      queryClient.getMutationCache().subscribe(({ type }) => type === 'added' && recordActivity()),
    [queryClient],
  );

  useEffect(() => {
    const timer = setInterval(lockIfIdle, CHECK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', lockIfIdle);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);

  return (
    <View style={styles.fill} onTouchStart={recordActivity} onPointerDown={recordActivity}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
