import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Section, Text } from '@/components';
import { colors } from '@/constants/theme';
import { useAuditDescription } from '@/features/audit';
import { useFormatter } from '@/features/workspace';
import { joinDetails } from '@/lib/text';

import type { SectionProps } from '../types';

export function HistorySection({ reservation }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const describeEntry = useAuditDescription();
  return (
    <Section title={t('reservations.history')}>
      {reservation.history.map((entry) => (
        <Column
          key={entry.id}
          gap="none"
          style={[styles.entry, entry.action.endsWith('_failed') && styles.failure]}
        >
          <Text variant="bodyStrong">{describeEntry(entry)}</Text>
          <Text variant="metadata">
            {joinDetails(formatDateTime(entry.createdAt), entry.memberName)}
          </Text>
        </Column>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  entry: { marginVertical: 2, paddingLeft: 10, borderLeftWidth: 3, borderColor: colors.primary },
  failure: { borderColor: colors.error },
});
