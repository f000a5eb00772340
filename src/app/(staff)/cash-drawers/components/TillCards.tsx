import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listCashSessionsOptions, type TillResponse } from '@/api';
import { Card, Column, Row, Sheet, Skeleton, Text, TextButton } from '@/components';
import { QueryPlaceholder } from '@/features/data';
import { NoTills, OpenDrawerForm, useTillsQuery } from '@/features/till';
import { useHasPermission, useWorkspace } from '@/features/workspace';

import { SessionCard } from './SessionCard';

function ClosedTillCard({ till }: { till: TillResponse }): ReactElement {
  const { t } = useTranslation();
  const canOpen = useHasPermission('cash_session.operate');
  const [isOpening, setIsOpening] = useState(false);
  const closeSheet = (): void => setIsOpening(false);
  return (
    <Card tone="neutral">
      <Row>
        <Column gap="none" grow>
          <Text variant="cardTitle">{till.name}</Text>
          <Text variant="metadata">{t('tills.status.closed')}</Text>
        </Column>
        {canOpen && (
          <TextButton
            label={t('drawers.open')}
            accessibilityLabel={t('drawers.openTill', { name: till.name })}
            requiresConnection
            onPress={() => setIsOpening(true)}
          />
        )}
      </Row>
      {isOpening && (
        <Sheet title={t('drawers.openTill', { name: till.name })} onClose={closeSheet}>
          <OpenDrawerForm tillId={till.id} onOpened={closeSheet} />
        </Sheet>
      )}
    </Card>
  );
}

/** Each till of the location, with its open session or a way to open one. */
export function TillCards(): ReactElement | ReactElement[] {
  const locationId = useWorkspace().location.id;
  const tillsQuery = useTillsQuery();
  const sessionsQuery = useQuery(
    listCashSessionsOptions({ query: { locationId, status: 'open', limit: 200 } }),
  );
  const tills = tillsQuery.data;
  const sessions = sessionsQuery.data?.items;
  if (!tills || !sessions) {
    const skeleton = <Skeleton cardCount={1} lineCount={1} />;
    return <QueryPlaceholder query={tills ? sessionsQuery : tillsQuery} skeleton={skeleton} />;
  }
  if (tills.length === 0) return <NoTills />;
  return tills.map((till) => {
    const session = sessions.find(({ tillId }) => tillId === till.id);
    return session ? (
      <SessionCard key={till.id} session={session} />
    ) : (
      <ClosedTillCard key={till.id} till={till} />
    );
  });
}
