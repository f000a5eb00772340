import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CustomerResponse } from '@/api';
import {
  Badge,
  Card,
  DetailLine,
  Divider,
  IconButton,
  Notice,
  Row,
  Tag,
  Text,
  TextButton,
} from '@/components';
import { spacing } from '@/constants/theme';
import { openDialer, openMailComposer } from '@/features/contact-links';
import { getCustomerName, getReservationStatus } from '@/features/reservations';
import { useHasPermission } from '@/features/workspace';
import { useStackNavigation } from '@/lib/navigation';

import { OnlineNotices } from './OnlineNotices';
import type { SectionProps } from '../types';
import { useReservationActions } from '../useReservationActions';

function CustomerContact({ customer }: { customer: CustomerResponse }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const canOpen = useHasPermission('customer.view');
  const { id, name, company, email, phone } = customer;
  return (
    <>
      {company && company !== name ? <DetailLine icon="briefcase" text={company} /> : null}
      {email ? <DetailLine icon="mail" text={email} /> : null}
      {phone ? <DetailLine icon="phone" text={phone} /> : null}
      {(canOpen || Boolean(phone || email)) && (
        <>
          <Divider />
          <Row gap="xl" style={styles.links}>
            {phone ? (
              <TextButton label={t('customers.call')} onPress={() => openDialer(phone)} />
            ) : null}
            {email ? (
              <TextButton label={t('customers.write')} onPress={() => openMailComposer(email)} />
            ) : null}
            {canOpen && (
              <TextButton
                label={t('customers.open')}
                onPress={() => navigation.navigate('Customer', { customerId: id })}
              />
            )}
          </Row>
        </>
      )}
    </>
  );
}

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
      {reservation.note ? <Notice message={reservation.note} /> : null}
      <OnlineNotices reservation={reservation} />
      {customer && <CustomerContact customer={customer} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  menu: { margin: -spacing.sm, marginLeft: 0 },
  links: { flexWrap: 'wrap', rowGap: 0, marginTop: -6, marginBottom: -spacing.md },
  labels: { flexWrap: 'wrap', paddingBottom: 2 },
});
