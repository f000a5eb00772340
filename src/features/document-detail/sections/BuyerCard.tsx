import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Card,
  DetailLine,
  Divider,
  IconButton,
  Notice,
  Row,
  Text,
  TextButton,
} from '@/components';
import { spacing } from '@/constants/theme';
import { getBuyerName, getDocumentStatus, getSignedTotal } from '@/features/documents';
import { useFormatter, useHasPermission, useToday } from '@/features/workspace';
import { countDaysBetween } from '@/lib/dates';
import { useStackNavigation } from '@/lib/navigation';
import { joinDetails } from '@/lib/text';

import type { SectionProps } from '../types';
import { DateColumns } from './DateColumns';

export function BuyerCard({ document, openSheet }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const today = useToday();
  const navigation = useStackNavigation();
  const canEditBuyer = useHasPermission('customer.edit') && document.status === 'draft';
  const { buyer, customerId, customerReference, dueDate, note } = document;
  const hasContact = getBuyerName(document) !== buyer.name;
  const hasDetails = hasContact || Boolean(buyer.billingAddress || customerReference || note);
  return (
    <Card>
      <Row>
        <Text variant="overline" selectable grow>
          {joinDetails(t(`documents.types.${document.type}`), document.number)}
        </Text>
        <IconButton
          icon="more-horizontal"
          label={t('documents.actions')}
          color="headerForeground"
          onPress={() => openSheet('actions')}
          style={styles.menu}
        />
      </Row>
      <Text variant="title" role="heading">
        {getBuyerName(document)}
      </Text>
      <Row style={styles.total}>
        <Text variant="cardTitle" color="priceText" tabular>
          {formatMoney(getSignedTotal(document))}
        </Text>
        <Badge {...getDocumentStatus(document)} />
      </Row>
      <DateColumns document={document} />
      {document.isOverdue && dueDate ? (
        <Notice
          variant="error"
          message={t('documents.overdueBy', { count: countDaysBetween(dueDate, today) })}
        />
      ) : null}
      {hasDetails && <Divider />}
      {hasContact && <DetailLine icon="user" text={buyer.name} />}
      {buyer.billingAddress ? (
        <DetailLine icon="map-pin" text={buyer.billingAddress.replaceAll('\n', ', ')} />
      ) : null}
      {customerReference ? (
        <DetailLine icon="hash" text={t('documents.reference', { customerReference })} />
      ) : null}
      {note ? <DetailLine icon="message-square" text={note} /> : null}
      {canEditBuyer && (
        <TextButton
          label={t('documents.editBuyer')}
          onPress={() => navigation.navigate('CustomerEditor', { customerId })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  menu: { marginVertical: -spacing.md, marginRight: -spacing.sm },
  total: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
