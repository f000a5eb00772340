import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type CashReport, getCashReportOptions } from '@/api';
import {
  Badge,
  Button,
  Card,
  Column,
  DetailSkeleton,
  Footer,
  ListRow,
  Row,
  ScrollPage,
  Text,
} from '@/components';
import { buildReportSections, describeVariance, ReportCards } from '@/features/cash-report';
import { QueryPage, useRefresh } from '@/features/data';
import { DetailScreen } from '@/features/shell';
import { useFormatter, useHasPermission, useRecordLocation } from '@/features/workspace';
import type { PageProps } from '@/lib/navigation';

import { CloseSheet } from './components/CloseSheet';
import { MovementSheet } from './components/MovementSheet';
import { PendingPayments } from './components/PendingPayments';
import { ReportActions } from './components/ReportActions';

function SummaryCard({ report }: { report: CashReport }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const status =
    report.varianceCents === null
      ? ({ label: t('tills.status.open'), tone: 'success' } as const)
      : describeVariance(report.varianceCents, formatter);
  return (
    <Card tone={status.tone}>
      <Row>
        <Text variant="cardTitle" grow>
          {report.tillName}
        </Text>
        <Badge {...status} />
      </Row>
      <Column gap="none">
        <Text variant="metadata">{t('drawers.report.takings')}</Text>
        <Text variant="display" tabular>
          {formatter.formatMoney(report.totalCents)}
        </Text>
      </Column>
      <Column gap="none">
        <ListRow
          icon="unlock"
          title={t('drawers.openedAt', { time: formatter.formatDateTime(report.openedAt) })}
          subtitle={report.openedByName ?? undefined}
        />
        {report.closedAt && (
          <ListRow
            icon="lock"
            title={t('drawers.closedAt', { time: formatter.formatDateTime(report.closedAt) })}
            subtitle={report.closedByName ?? undefined}
          />
        )}
      </Column>
    </Card>
  );
}

function OpenSessionActions({ report }: { report: CashReport }): ReactElement | null {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'movement' | 'close' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  if (!useHasPermission('cash_session.operate')) return null;
  return (
    <Footer>
      <Button
        label={t('drawers.movement.action')}
        variant="secondary"
        requiresConnection
        grow
        onPress={() => setOpenSheet('movement')}
      />
      <Button
        label={t('drawers.close.action')}
        disabled={report.pendingPayments.length > 0}
        requiresConnection
        grow
        onPress={() => setOpenSheet('close')}
      />
      {openSheet === 'movement' && <MovementSheet report={report} onClose={closeSheet} />}
      {openSheet === 'close' && <CloseSheet report={report} onClose={closeSheet} />}
    </Footer>
  );
}

export function CashSessionPage({ route }: PageProps<'CashSession'>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const refresh = useRefresh();
  const query = useQuery(
    getCashReportOptions({ path: { cash_session_id: route.params.cashSessionId } }),
  );
  useRecordLocation(query.data?.locationId);
  const title = query.data?.closedAt
    ? t('drawers.zReport', { number: query.data.number })
    : t('drawers.report.drawer');
  return (
    <DetailScreen title={title}>
      <QueryPage query={query} skeleton={<DetailSkeleton />}>
        {(report) => (
          <>
            <ScrollPage onRefresh={refresh}>
              <SummaryCard report={report} />
              <PendingPayments payments={report.pendingPayments} />
              <ReportCards sections={buildReportSections(report, formatter)} />
            </ScrollPage>
            {report.closedAt ? (
              <ReportActions report={report} />
            ) : (
              <OpenSessionActions report={report} />
            )}
          </>
        )}
      </QueryPage>
    </DetailScreen>
  );
}
