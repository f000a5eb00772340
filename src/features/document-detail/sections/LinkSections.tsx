import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Column, ListRow, Section } from '@/components';
import { DocumentRow } from '@/features/documents';
import { getReservationStatus } from '@/features/reservations';
import { useFormatter, useHasPermission } from '@/features/workspace';
import { useStackNavigation } from '@/lib/navigation';
import { joinDetails } from '@/lib/text';

import type { SectionProps } from '../types';

export function ChainSection({ document }: SectionProps): ReactElement | null {
  const { t } = useTranslation();
  if (document.chain.length < 2) return null;
  return (
    <Section title={t('documents.chain')}>
      <Column gap="none">
        {document.chain.map((item) => (
          <DocumentRow key={item.id} document={item} isCurrent={item.id === document.id} />
        ))}
      </Column>
    </Section>
  );
}

export function SourcesSection({ document }: SectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const navigation = useStackNavigation();
  const canViewReservations = useHasPermission('reservation.view');
  const canViewSales = useHasPermission('sale.view');
  const { saleId, reservations } = document;
  if (!saleId && reservations.length === 0) return null;
  return (
    <Section title={t('documents.covers')}>
      <Column gap="none">
        {saleId ? (
          <ListRow
            icon="shopping-cart"
            title={t('documents.sale')}
            onPress={canViewSales ? () => navigation.navigate('Sale', { saleId }) : undefined}
          />
        ) : null}
        {reservations.map(({ id, ref, activityName, startsAt, status }) => (
          <ListRow
            key={id}
            icon="bookmark"
            title={activityName}
            subtitle={joinDetails(formatDateTime(startsAt), ref)}
            trailing={<Badge {...getReservationStatus(status)} />}
            onPress={
              canViewReservations
                ? () => navigation.navigate('Reservation', { reservationId: id })
                : undefined
            }
          />
        ))}
      </Column>
    </Section>
  );
}
