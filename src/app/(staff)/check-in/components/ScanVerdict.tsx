import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Column, Icon, Row, Text } from '@/components';
import { colors, radii, spacing } from '@/constants/theme';
import { useFormatter, useHasPermission } from '@/features/workspace';
import { useBackHandler } from '@/lib/useBackHandler';

import { SCAN_APPEARANCES } from '../scanAppearances';
import type { ScanOutcome } from '../useTicketScan';
import { ScannedTicketCard } from './ScannedTicketCard';

const SHORT_SCREEN_HEIGHT = 740;
const EMBLEM_ANIMATION = ZoomIn.duration(180);

type ScanVerdictProps = {
  outcome: ScanOutcome;
  onRetry(): void;
  onTakePayment(reservationId: string): void;
  onCheckInParty(reservationId: string): void;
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
  // On a short screen the ticket's card needs the room, so the emblem and the title shrink.
  const isCompact = useWindowDimensions().height < SHORT_SCREEN_HEIGHT && Boolean(scan?.ticket);
  const emblemSize = isCompact ? 56 : 128;
  const Heading = isCompact ? Row : Column;
  const { background, foreground, icon } = SCAN_APPEARANCES[result];
  const isOnAmber = result === 'already_used';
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
        <Heading gap={isCompact ? 'md' : 'xl'}>
          <Animated.View
            entering={EMBLEM_ANIMATION}
            style={[
              styles.emblem,
              { width: emblemSize, height: emblemSize, backgroundColor: colors[foreground] },
            ]}
          >
            <Icon name={icon} size={emblemSize * 0.56} color={background} />
          </Animated.View>
          <Column gap="xs" grow={isCompact}>
            <Text
              variant={isCompact ? 'display' : 'hero'}
              color={foreground}
              role="heading"
              centered={!isCompact}
            >
              {title}
            </Text>
            <Text
              variant={isCompact ? 'bodyStrong' : 'cardTitle'}
              color={foreground}
              centered={!isCompact}
            >
              {message}
            </Text>
          </Column>
        </Heading>
        {scan?.ticket && (
          <ScannedTicketCard
            ticket={scan.ticket}
            onCheckInParty={isAdmitted && canOpen ? actions.onCheckInParty : undefined}
          />
        )}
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
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  emblem: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
