import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AuditEntryResponse } from '@/api';
import { Card, Column, Icon, Row, Text } from '@/components';
import { useAuditDescription } from '@/features/audit';
import { describePermission } from '@/features/permissions';
import { useFormatter, useHasPermission } from '@/features/workspace';
import { useStackNavigation } from '@/lib/navigation';
import { joinDetails } from '@/lib/text';

function PermissionChange(props: {
  kind: 'granted' | 'revoked';
  permissions: unknown;
}): ReactElement | null {
  const { kind, permissions } = props;
  const { t } = useTranslation();
  if (!Array.isArray(permissions) || permissions.length === 0) return null;
  return (
    <Text variant="metadata" color={kind === 'granted' ? 'success' : 'errorText'}>
      {t(`auditLog.${kind}`, { permissions: joinDetails(...permissions.map(describePermission)) })}
    </Text>
  );
}

export function AuditEntryCard({ entry }: { entry: AuditEntryResponse }): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useFormatter();
  const describeEntry = useAuditDescription();
  const navigation = useStackNavigation();
  const { subject, details, approverNames } = entry;
  const [subjectType] = entry.action.split('.');
  const opensReservation = useHasPermission('reservation.view') && subjectType === 'reservation';
  const openReservation = (): void =>
    navigation.navigate('Reservation', { reservationId: entry.subjectId });

  return (
    <Card onPress={opensReservation ? openReservation : undefined}>
      <Row gap="md" style={styles.row}>
        <Text variant="bodyStrong" tabular>
          {formatTime(entry.createdAt)}
        </Text>
        <Column gap="none" grow>
          <Text variant="bodyStrong">{describeEntry(entry)}</Text>
          {subject && (
            <Text>
              {subjectType === 'reservation' || subjectType === 'sale'
                ? t(`auditLog.${subjectType}`, { name: subject.name })
                : joinDetails(subject.name, subject.startsAt && formatDateTime(subject.startsAt))}
            </Text>
          )}
          <PermissionChange kind="granted" permissions={details.grantedPermissions} />
          <PermissionChange kind="revoked" permissions={details.revokedPermissions} />
          <Text variant="metadata">
            {joinDetails(
              entry.memberName
                ? t('auditLog.by', { name: entry.memberName })
                : t('auditLog.noMember'),
              approverNames.length > 0 &&
                t('auditLog.approvedBy', { name: approverNames.join(', ') }),
              entry.locationName,
            )}
          </Text>
        </Column>
        {opensReservation && <Icon name="chevron-right" color="textSecondary" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
});
