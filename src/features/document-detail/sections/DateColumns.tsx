import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row, Text } from '@/components';
import { useFormatter } from '@/features/workspace';

import type { SectionProps } from '../types';

const DATE_FIELDS = ['issueDate', 'serviceDate', 'validUntil', 'dueDate'] as const;

export function DateColumns({ document }: Pick<SectionProps, 'document'>): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const fields = DATE_FIELDS.flatMap((name) => {
    const date = document[name];
    return date ? { name, date } : [];
  });
  if (fields.length === 0) return null;
  return (
    <Row gap="xs" style={styles.columns}>
      {fields.map(({ name, date }) => (
        <Column key={name} gap="none" accessible style={styles.column}>
          <Text variant="caption">{t(`documents.dates.${name}`)}</Text>
          <Text
            variant="metadataStrong"
            color={name === 'dueDate' && document.isOverdue ? 'errorText' : undefined}
          >
            {formatDate(date, 'shortWithYear')}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  columns: { flexWrap: 'wrap' },
  column: { flexGrow: 1 },
});
