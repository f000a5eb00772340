import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DataRequestResponse, DataRequestStatus } from '@/api';
import { Badge, Card, Row, Text } from '@/components';
import type { Tone } from '@/constants/theme';
import { useFormatter } from '@/features/workspace';

const TONES: Record<DataRequestStatus, Tone> = {
  requested: 'warning',
  confirmed: 'primary',
  done: 'success',
  declined: 'neutral',
  expired: 'neutral',
};

type DataRequestCardProps = {
  dataRequest: DataRequestResponse;
  title: string;
  children?: ReactNode;
};

export function DataRequestCard({
  dataRequest,
  title,
  children,
}: DataRequestCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { kind, status, requesterName, createdAt } = dataRequest;
  return (
    <Card tone={TONES[status]}>
      <Row>
        <Text variant="bodyStrong" grow>
          {title}
        </Text>
        <Badge tone={TONES[status]} label={t(`dataRequests.status.${kind}.${status}`)} />
      </Row>
      <Text variant="metadata">
        {t('dataRequests.requestedBy', { name: requesterName, time: formatDateTime(createdAt) })}
      </Text>
      {children}
    </Card>
  );
}
