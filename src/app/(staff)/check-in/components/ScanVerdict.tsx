import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ScanResult } from '@/api';
import { Button, Column, Icon, type IconName, Text } from '@/components';
import { type ColorName, colors, radii, spacing } from '@/constants/theme';
import { useFormatter, useHasPermission } from '@/features/workspace';
import { useBackHandler } from '@/lib/useBackHandler';

import type { ScanOutcome } from '../useTicketScan';
import { ScannedTicketCard } from './ScannedTicketCard';

const APPEARANCES: Record<ScanResult | 'offline', { background: ColorName; icon: IconName }> = {
  valid: { background: 'success', icon: 'check' },
  already_used: { background: 'warningSurface', icon: 'rotate-ccw' },
  void: { background: 'error', icon: 'slash' },
  unknown: { background: 'error', icon: 'x' },
  wrong_date: { background: 'error', icon: 'calendar' },
  wrong_location: { background: 'error', icon: 'map-pin' },
  offline: { background: 'darkSurface', icon: 'wifi-off' },
};

const SHORT_SCREEN_HEIGHT = 740;

type ScanVerdictProps = {
  outcome: ScanOutcome;
  onRetry(): void;
  onTakePayment(reservationId: string): void;
  onOpenReservation(reservationId: string): void;
  onClose(): void;
};

/** Covers the screen without unmounting the scanners, so that the next scan needs no tap. */
export function ScanVerdict({ outcome, ...actions }: ScanVerdictProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatDate } = useFormatter();
  const { top, bottom } = useSafeAreaInsets();
  const { scan } = outcome;
  const result = scan?.result ?? 'offline';
  const reservation = scan?.ticket?.reservation;
  const canOpen = useHasPermission('reservation.view');
  const isAdmitted = result === 'valid' || result === 'already_used';
  const offersPayment =
    useHasPermission('payment.take') && isAdmitted && reservation?.hasBalanceDue;
  const emblemSize = useWindowDimensions().height < SHORT_SCREEN_HEIGHT ? 64 : 128;
  const { background, icon } = APPEARANCES[result];
  const isOnAmber = result === 'already_used';
  const foreground = isOnAmber ? 'onBrand' : 'onColor';
  const outlineVariant = isOnAmber ? 'darkOutline' : 'lightOutline';
  const title = t(`checkIn.titles.${result}`);
  const message = t(`checkIn.messages.${result}`, {
    time: scan?.usedAt && formatTime(scan.usedAt),
    name: scan?.usedByName,
    date: scan?.ticket && formatDate(scan.ticket.validDate, 'long'),
    location: scan?.locationName,
  });
  useBackHandler(actions.onClose);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title, outcome]);

  return (
    <View
      role="alert"
      testID="scan-verdict"
      style={[
        styles.screen,
        { backgroundColor: colors[background], paddingTop: top, paddingBottom: bottom },
      ]}
    >
      <StatusBar style={isOnAmber ? 'dark' : 'light'} />
      <ScrollView contentContainerStyle={[styles.column, styles.content]}>
        <View
          style={[
            styles.emblem,
            { width: emblemSize, height: emblemSize, backgroundColor: colors[foreground] },
          ]}
        >
          <Icon name={icon} size={emblemSize * 0.56} color={background} />
        </View>
        <Column gap="xs">
          <Text variant="hero" color={foreground} role="heading" centered>
            {title}
          </Text>
          <Text variant="cardTitle" color={foreground} centered>
            {message}
          </Text>
        </Column>
        {scan?.ticket && <ScannedTicketCard ticket={scan.ticket} />}
      </ScrollView>
      <Column gap="sm" style={styles.column}>
        {!scan && (
          <Button label={t('common.retry')} variant={outlineVariant} onPress={actions.onRetry} />
        )}
        {reservation && offersPayment && (
          <Button
            label={t('checkIn.takePayment')}
            variant={isOnAmber ? 'light' : 'brand'}
            onPress={() => actions.onTakePayment(reservation.id)}
          />
        )}
        {reservation && canOpen && (
          <Button
            label={t('checkIn.openReservation')}
            variant={outlineVariant}
            onPress={() => actions.onOpenReservation(reservation.id)}
          />
        )}
        <Button
          label={t('checkIn.next')}
          variant={isOnAmber ? 'dark' : 'light'}
          onPress={actions.onClose}
        />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { position: 'absolute', inset: 0 },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: 20,
    paddingVertical: spacing.md,
  },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  emblem: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
