import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useMutation, useQuery } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getTillStaffOptions, lockTillMutation } from '@/api';
import { describeError } from '@/api/errors';
import { Button, Column, hideToast, Logo, Text, TextButton } from '@/components';
import { colors, spacing } from '@/constants/theme';
import { SignOutSheet } from '@/features/shell';
import { useIsOnline } from '@/stores/connectionStore';

import { UnlockForm } from './components/UnlockForm';

/** A locked device has no live socket. */
const POLL_INTERVAL_MS = 15_000;
const MIN_HEIGHT_FOR_LOGO = 760;

/** Replaces the whole app while the till is locked. */
export function PinPadPage({ tillId }: { tillId: string }): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isOnline = useIsOnline();
  const [isSigningOut, setIsSigningOut] = useState(false);
  const { mutate: sendLock, isSuccess: isLockSent, error } = useMutation(lockTillMutation());
  const staffQuery = useQuery({
    ...getTillStaffOptions({ path: { till_id: tillId } }),
    enabled: isLockSent,
    refetchInterval: POLL_INTERVAL_MS,
  });
  const staff = staffQuery.data;
  const failure = error ?? staffQuery.error;

  // A toast's Retry would act for the previous member.
  useEffect(() => hideToast(), []);
  // A device that locked while offline tells the server as soon as it can.
  useEffect(() => {
    if (isOnline && !isLockSent) sendLock({ path: { till_id: tillId } });
  }, [isOnline, isLockSent, sendLock, tillId]);

  function renderContent(): ReactElement {
    if (staff)
      return <UnlockForm tillId={tillId} staff={staff} loadedAt={staffQuery.dataUpdatedAt} />;
    if (isOnline && !failure) {
      return <ActivityIndicator color={colors.brand} aria-label={t('common.loading')} />;
    }
    return (
      <>
        <Text color="onDarkSecondary" centered>
          {isOnline ? describeError(failure) : t('pin.pad.offline')}
        </Text>
        <Button
          label={t('common.retry')}
          variant="brand"
          onPress={() =>
            isLockSent ? void staffQuery.refetch() : sendLock({ path: { till_id: tillId } })
          }
        />
      </>
    );
  }

  return (
    <BottomSheetModalProvider>
      <StatusBar style="light" />
      <ScrollView
        style={styles.screen}
        contentContainerStyle={[
          styles.content,
          { paddingTop: top + spacing.md, paddingBottom: bottom + spacing.xs },
        ]}
      >
        <Column style={styles.centered}>
          {height >= MIN_HEIGHT_FOR_LOGO && <Logo size={52} />}
          <Text variant="title" color="onColor" role="heading" centered>
            {staff ? t('pin.pad.title', { name: staff.tillName }) : t('pin.pad.titleWithoutName')}
          </Text>
        </Column>
        {renderContent()}
        <Column style={styles.centered}>
          <TextButton
            label={t('shell.signOut')}
            color="onDarkSecondary"
            onPress={() => setIsSigningOut(true)}
          />
        </Column>
      </ScrollView>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.darkSurface },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 640,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  centered: { alignItems: 'center' },
});
