import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DocumentSummary } from '@/api';
import { Badge, Card, DetailLine, Row, Tag, Text } from '@/components';
import { useFormatter } from '@/features/workspace';

import { getBuyerName, getDocumentStatus, getSignedTotal } from './documentStatus';

function AmountLabel({ document }: { document: DocumentSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { balanceCents } = document;
  if (balanceCents === 0) {
    return (
      <Text variant="bodyStrong" color={document.status === 'paid' ? 'success' : undefined} tabular>
        {formatMoney(getSignedTotal(document))}
      </Text>
    );
  }
  return (
    <Text variant="bodyStrong" color={document.isOverdue ? 'errorText' : 'warning'} tabular>
      {t(`reservations.balance.${balanceCents > 0 ? 'due' : 'toRefund'}`, {
        amount: formatMoney(Math.abs(balanceCents)),
      })}
    </Text>
  );
}

/** The date that matters most in the document's state. */
function useDateText(document: DocumentSummary): string {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatter();
  const { issueDate, dueDate, validUntil } = document;
  if (!issueDate) return formatDateTime(document.createdAt);
  if (dueDate && document.balanceCents > 0) {
    return t('documents.dueOn', { date: formatDate(dueDate, 'short') });
  }
  if (validUntil && document.status === 'sent') {
    return t('documents.until', { date: formatDate(validUntil, 'short') });
  }
  return formatDate(issueDate, 'shortWithYear');
}

type DocumentCardProps = { document: DocumentSummary; isSelected: boolean; onPress(): void };

export function DocumentCard({ document, ...cardProps }: DocumentCardProps): ReactElement {
  const { t } = useTranslation();
  const status = getDocumentStatus(document);
  return (
    <Card tone={status.tone} {...cardProps}>
      <Row>
        <Text variant="cardTitle" numberOfLines={2} grow>
          {getBuyerName(document)}
        </Text>
        <Badge {...status} />
      </Row>
      <Row style={styles.labels}>
        <Tag label={t(`documents.types.${document.type}`)} />
        {document.number ? <Text variant="metadata">{document.number}</Text> : null}
      </Row>
      <DetailLine
        icon="calendar"
        text={useDateText(document)}
        trailing={<AmountLabel document={document} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  labels: { flexWrap: 'wrap' },
});
