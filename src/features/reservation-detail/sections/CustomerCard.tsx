import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Card, DetailLine, IconButton, Notice, Row, Tag, Text } from '@/components';
import { spacing } from '@/constants/theme';
import { getCustomerName, getReservationStatus } from '@/features/reservations';

import { OnlineNotices } from './OnlineNotices';
import { useReservationActions } from '../sheets/ActionsSheet';
import type { SectionProps } from '../types';

export function CustomerCard({ reservation, openSheet }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { customer } = reservation;
  const hasActions = useReservationActions(reservation).length > 0;
  return (
    <Card>
      <Row>
        <Text variant="title" role="heading" grow>
          {getCustomerName(reservation)}
        </Text>
        {hasActions && (
          <IconButton
            icon="more-horizontal"
            label={t('reservations.actions')}
            color="headerForeground"
            onPress={() => openSheet('actions')}
            style={styles.menu}
          />
        )}
      </Row>
      <Row style={styles.labels}>
        <Badge {...getReservationStatus(reservation.status)} />
        <Tag label={t(`reservations.source.${reservation.source}`)} />
        {reservation.isGroup && <Tag label={t('reservations.group')} />}
        <Text variant="metadata" selectable>
          {reservation.ref}
        </Text>
      </Row>
      {customer?.company ? <DetailLine icon="briefcase" text={customer.company} /> : null}
      {customer?.email ? <DetailLine icon="mail" text={customer.email} /> : null}
      {customer?.phone ? <DetailLine icon="phone" text={customer.phone} /> : null}
      {reservation.note ? <Notice message={reservation.note} /> : null}
      <OnlineNotices reservation={reservation} />
    </Card>
  );
}

const styles = StyleSheet.create({
  menu: { margin: -spacing.sm, marginLeft: 0 },
  labels: { flexWrap: 'wrap', paddingBottom: 2 },
});
