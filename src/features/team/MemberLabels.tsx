import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MemberResponse } from '@/api';
import { Badge, Row, Tag } from '@/components';
import { useWorkspace } from '@/features/workspace';

export function useLocationNames(member: MemberResponse): string {
  const { t } = useTranslation();
  const { locations } = useWorkspace();
  if (member.role === 'owner') return t('team.allLocations');
  const names = locations
    .filter(({ id }) => member.locationIds.includes(id))
    .map(({ name }) => name);
  return names.join(', ') || t('team.noLocation');
}

export function MemberLabels({ member }: { member: MemberResponse }): ReactElement {
  const { t } = useTranslation();
  const isSelf = useWorkspace().member.id === member.id;
  return (
    <Row gap="xs" style={styles.labels}>
      <Tag label={t(`shell.roles.${member.role}`)} />
      {member.overrideCount > 0 && (
        <Tag label={t('team.overrideCount', { count: member.overrideCount })} />
      )}
      {isSelf && <Badge label={t('team.you')} tone="primary" />}
      {!member.active && <Badge label={t('team.deactivated')} tone="neutral" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  labels: { flexWrap: 'wrap' },
});
