import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { HistoryEntry } from '@/api';
import { Column, Section, Text } from '@/components';
import { colors } from '@/constants/theme';
import { useFormatter } from '@/features/workspace';
import { joinDetails } from '@/lib/text';

import { useAuditDescription } from '.';

export function HistorySection({ entries }: { entries: HistoryEntry[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const describeEntry = useAuditDescription();
  return (
    <Section title={t('reservations.history')}>
      {entries.map((entry) => (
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
