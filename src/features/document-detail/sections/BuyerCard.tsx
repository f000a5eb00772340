import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Card,
  DetailLine,
  IconButton,
  Notice,
  Row,
  Tag,
  Text,
  TextButton,
} from '@/components';
import { spacing } from '@/constants/theme';
import { getBuyerName, getDocumentStatus } from '@/features/documents';
import { useFormatter, useHasPermission, useToday } from '@/features/workspace';
import { countDaysBetween } from '@/lib/dates';
import { useStackNavigation } from '@/lib/navigation';

import type { SectionProps } from '../types';

const DATE_FIELDS = [
  { name: 'issueDate', icon: 'send' },
  { name: 'serviceDate', icon: 'calendar' },
  { name: 'validUntil', icon: 'clock' },
  { name: 'dueDate', icon: 'clock' },
] as const;

export function BuyerCard({ document, openSheet }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const navigation = useStackNavigation();
  const canEditBuyer = useHasPermission('customer.edit') && document.status === 'draft';
  const { buyer, customerId, customerReference, dueDate } = document;
  return (
    <Card>
      <Row>
        <Text variant="title" role="heading" grow>
          {getBuyerName(document)}
        </Text>
        <IconButton
          icon="more-horizontal"
          label={t('documents.actions')}
          color="headerForeground"
          onPress={() => openSheet('actions')}
          style={styles.menu}
        />
      </Row>
      <Row style={styles.labels}>
        <Badge {...getDocumentStatus(document)} />
        <Tag label={t(`documents.types.${document.type}`)} />
        <Text variant="metadata" selectable>
          {document.number}
        </Text>
      </Row>
      {getBuyerName(document) !== buyer.name && <DetailLine icon="user" text={buyer.name} />}
      {buyer.billingAddress ? (
        <DetailLine icon="map-pin" text={buyer.billingAddress.replaceAll('\n', ', ')} />
      ) : null}
      {DATE_FIELDS.map(({ name, icon }) => {
        const date = document[name];
        if (!date) return null;
        const text = t(`documents.dates.${name}`, { date: formatDate(date, 'shortWithYear') });
        return <DetailLine key={name} icon={icon} text={text} />;
      })}
      {customerReference ? (
        <DetailLine icon="hash" text={t('documents.reference', { customerReference })} />
      ) : null}
      {document.isOverdue && dueDate ? (
        <Notice
          variant="error"
          message={t('documents.overdueBy', { count: countDaysBetween(dueDate, today) })}
        />
      ) : null}
      {document.note ? <Notice message={document.note} /> : null}
      {canEditBuyer && (
        <TextButton
          label={t('documents.editBuyer')}
          onPress={() => navigation.navigate('CustomerEdit', { customerId })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  menu: { margin: -spacing.sm, marginLeft: 0 },
  labels: { flexWrap: 'wrap', paddingBottom: 2 },
});
