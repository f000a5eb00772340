import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AmountRow, Column, Row, Section, Text, TotalRow } from '@/components';
import { useBreakpoint } from '@/lib/useBreakpoint';

import type { ReportSection } from './sections';

function ReportCard({ title, rows, total }: ReportSection): ReactElement {
  return (
    <Section title={title}>
      {rows.map(({ label, value, detail }, index) => (
        <Column key={index} gap="none">
          <AmountRow label={label} value={value} />
          {detail ? <Text variant="metadata">{detail}</Text> : null}
        </Column>
      ))}
      <TotalRow label={total.label} value={total.value} />
    </Section>
  );
}

/** One column of cards on a phone, and two from the tablet breakpoint. */
export function ReportCards({ sections }: { sections: ReportSection[] }): ReactElement {
  const columnCount = Math.min(useBreakpoint().isTablet ? 2 : 1, sections.length);
  return (
    <Row style={styles.columns}>
      {Array.from({ length: columnCount }, (_, columnIndex) => (
        <Column key={columnIndex} grow style={styles.column}>
          {sections
            .filter((_section, index) => index % columnCount === columnIndex)
            .map((section) => (
              <ReportCard key={section.title} {...section} />
            ))}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start', gap: 10 },
  column: { gap: 10 },
});
