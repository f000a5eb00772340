import type { ReactElement, ReactNode } from 'react';

import { Section } from '../Card';
import { Column } from '../Layout';

/** A `Section` whose children are spaced as form fields. */
export function FormSection(props: { title: string; children: ReactNode }): ReactElement {
  return (
    <Section title={props.title}>
      <Column>{props.children}</Column>
    </Section>
  );
}
