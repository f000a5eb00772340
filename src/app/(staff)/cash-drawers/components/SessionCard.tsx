import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CashSessionSummary } from '@/api';
import { Badge, Card, Row, Text } from '@/components';
import { describeVariance } from '@/features/cash-report';
import { useFormatter } from '@/features/workspace';
import { useStackNavigation } from '@/lib/navigation';
import { joinDetails } from '@/lib/text';

export function SessionCard({ session }: { session: CashSessionSummary }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useStackNavigation();
  const { number, openedAt, closedAt, varianceCents } = session;
  const status =
    varianceCents === null
      ? ({ label: t('tills.status.open'), tone: 'success' } as const)
      : describeVariance(varianceCents, formatter);
  return (
    <Card
      tone={status.tone}
      onPress={() => navigation.navigate('CashSession', { cashSessionId: session.id })}
    >
      <Row>
        <Text variant="cardTitle" grow>
          {session.tillName}
        </Text>
        <Text variant="cardTitle" tabular>
          {formatter.formatMoney(session.totalCents)}
        </Text>
      </Row>
      <Row style={styles.details}>
        <Text variant="metadata">
          {closedAt
            ? joinDetails(t('drawers.zNumber', { number }), formatter.formatDateTime(closedAt))
            : t('tills.openSince', { time: formatter.formatDateTime(openedAt) })}
        </Text>
        <Badge {...status} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
