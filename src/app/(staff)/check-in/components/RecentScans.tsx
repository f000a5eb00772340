import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Icon, ListRow, Section } from '@/components';
import { colors, radii } from '@/constants/theme';
import { getCustomerName } from '@/features/reservations';
import { useFormatter, useHasPermission } from '@/features/workspace';
import { joinDetails } from '@/lib/text';

import { SCAN_APPEARANCES } from '../scanAppearances';
import type { RecentScan } from '../useTicketScan';

type RecentScansProps = {
  scans: readonly RecentScan[];
  onOpenReservation(reservationId: string): void;
};

export function RecentScans({ scans, onOpenReservation }: RecentScansProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const canOpen = useHasPermission('reservation.view');
  if (scans.length === 0) return null;
  return (
    <Section title={t('checkIn.recentScans')}>
      <Column gap="none">
        {scans.map(({ sequenceNumber, scannedAt, result, ticket }) => {
          const { background, foreground, icon } = SCAN_APPEARANCES[result];
          const reservation = ticket?.reservation;
          return (
            <ListRow
              key={sequenceNumber}
              leading={
                <View style={[styles.emblem, { backgroundColor: colors[background] }]}>
                  <Icon name={icon} size={18} color={foreground} />
                </View>
              }
              title={joinDetails(formatTime(scannedAt), t(`checkIn.titles.${result}`))}
              subtitle={joinDetails(reservation && getCustomerName(reservation), ticket?.label)}
              onPress={reservation && canOpen ? () => onOpenReservation(reservation.id) : undefined}
            />
          );
        })}
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({
  emblem: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
