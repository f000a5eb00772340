import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listTillsOptions, type TillResponse } from '@/api';
import { Badge, Button, Card, DetailLine, Footer, Row, ScrollPage, Text } from '@/components';
import { QueryPage, useRefresh } from '@/features/data';
import { DetailScreen } from '@/features/shell';
import { NoTills } from '@/features/till';
import { useWorkspace } from '@/features/workspace';
import type { PageProps } from '@/lib/navigation';
import { joinDetails } from '@/lib/text';

const TONES = { open: 'success', closed: 'neutral', archived: 'neutral' } as const;

function TillCard({ till, onPress }: { till: TillResponse; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const activeStatus = till.cashSession ? 'open' : 'closed';
  const status = till.active ? activeStatus : 'archived';
  return (
    <Card tone={TONES[status]} onPress={onPress}>
      <Row>
        <Text variant="cardTitle" grow>
          {till.name}
        </Text>
        <Badge label={t(`tills.status.${status}`)} tone={TONES[status]} />
      </Row>
      <DetailLine icon="users" text={t('tills.staffCount', { count: till.memberIds.length })} />
      <DetailLine
        icon="printer"
        text={
          till.printerAddress
            ? joinDetails(till.printerAddress, `${till.paperWidthMm} mm`)
            : t('tills.noPrinter')
        }
      />
    </Card>
  );
}

export function TillsPage({ navigation }: PageProps<'Tills'>): ReactElement {
  const { t } = useTranslation();
  const { location } = useWorkspace();
  const refresh = useRefresh();
  const query = useQuery(
    listTillsOptions({ query: { locationId: location.id, includeArchived: true } }),
  );
  return (
    <DetailScreen title={t('tills.title')}>
      <QueryPage query={query}>
        {({ items }) => (
          <>
            <ScrollPage onRefresh={refresh}>
              {items.length === 0 && <NoTills />}
              {items.map((till) => (
                <TillCard
                  key={till.id}
                  till={till}
                  onPress={() => navigation.navigate('TillEditor', { tillId: till.id })}
                />
              ))}
            </ScrollPage>
            {items.length > 0 && (
              <Footer>
                <Button
                  label={t('tills.add')}
                  icon="plus"
                  requiresConnection
                  grow
                  onPress={() => navigation.navigate('TillEditor')}
                />
              </Footer>
            )}
          </>
        )}
      </QueryPage>
    </DetailScreen>
  );
}
