import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TillResponse } from '@/api';
import {
  Badge,
  Card,
  Column,
  EmptyState,
  ListRow,
  Message,
  Notice,
  ScrollPage,
} from '@/components';
import { QueryPage, useRefresh } from '@/features/data';
import { useFormatter, useHasPermission, useWorkspace } from '@/features/workspace';
import { useStackNavigation } from '@/lib/navigation';
import { selectTill } from '@/stores/tillStore';

import { OpenDrawerForm } from './OpenDrawerForm';
import { useCurrentTill, useTillsQuery } from './queries';
import { LeaveTillSheet } from './TillActions';

export function NoTills(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const canManage = useHasPermission('till.manage');
  return (
    <EmptyState
      icon="shopping-cart"
      title={t('tills.emptyTitle')}
      message={t(canManage ? 'tills.emptyMessage' : 'tills.askManager')}
      action={
        canManage && {
          label: t('tills.add'),
          icon: 'plus',
          onPress: () => navigation.navigate('TillEditor'),
        }
      }
    />
  );
}

function TillChooser({ tills }: { tills: TillResponse[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { member } = useWorkspace();
  const [isLeaving, setIsLeaving] = useState(false);
  const otherTillId = tills.some(({ id }) => id === member.tillId) ? null : member.tillId;
  if (otherTillId) {
    return (
      <>
        <EmptyState
          icon="archive"
          title={t('tills.archivedTitle')}
          message={t('tills.archivedMessage')}
          action={{ label: t('tills.leave.action'), onPress: () => setIsLeaving(true) }}
        />
        {isLeaving && <LeaveTillSheet onClose={() => setIsLeaving(false)} />}
      </>
    );
  }
  if (tills.length === 0) return <NoTills />;
  return (
    <Card>
      <Message icon="shopping-cart" title={t('tills.choose')} message={t('tills.chooseHint')} />
      <Column gap="xs">
        {tills.map(({ id, name, cashSession }) => (
          <ListRow
            key={id}
            icon="monitor"
            title={name}
            subtitle={
              cashSession
                ? t('tills.openSince', { time: formatDateTime(cashSession.openedAt) })
                : undefined
            }
            trailing={
              <Badge
                label={t(cashSession ? 'tills.status.open' : 'tills.status.closed')}
                tone={cashSession ? 'success' : 'neutral'}
              />
            }
            onPress={() => selectTill(id)}
          />
        ))}
      </Column>
    </Card>
  );
}

function ClosedTill({ till }: { till: TillResponse }): ReactElement {
  const { t } = useTranslation();
  const canOpen = useHasPermission('cash_session.operate');
  return (
    <Card>
      <Message icon="inbox" title={t('tills.open.title')} message={t('tills.open.message')} />
      <Column>
        {canOpen ? (
          <OpenDrawerForm tillId={till.id} />
        ) : (
          <Notice variant="warning" message={t('tills.open.notPermitted')} />
        )}
      </Column>
    </Card>
  );
}

/** Renders `children` once the device has a till whose cash session is open. */
export function TillGate(props: { children(till: TillResponse): ReactNode }): ReactElement {
  const query = useTillsQuery();
  const till = useCurrentTill();
  const refresh = useRefresh();
  if (till?.cashSession) return <>{props.children(till)}</>;
  return (
    <QueryPage query={query}>
      {(tills) => (
        <ScrollPage onRefresh={refresh}>
          {till ? <ClosedTill till={till} /> : <TillChooser tills={tills} />}
        </ScrollPage>
      )}
    </QueryPage>
  );
}
