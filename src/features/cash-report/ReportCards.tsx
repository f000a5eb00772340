import type { ReactElement } from 'react';

import { AmountRow, Column, Section, Text, TotalRow } from '@/components';

import type { ReportSection } from './sections';

export function ReportCards({ sections }: { sections: ReportSection[] }): ReactElement[] {
  return sections.map(({ title, rows, total }) => (
    <Section key={title} title={title}>
      {rows.map(({ label, value, detail }, index) => (
        <Column key={index} gap="none">
          <AmountRow label={label} value={value} />
          {detail ? <Text variant="metadata">{detail}</Text> : null}
        </Column>
      ))}
      <TotalRow label={total.label} value={total.value} />
    </Section>
  ));
}
