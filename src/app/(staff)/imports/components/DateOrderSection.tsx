import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateOrder, RowError } from '@/api';
import { Chip, Column, Row, Section, Text } from '@/components';

import type { Draft, ImportFlow } from '../useImportFlow';

const DATE_ORDERS: DateOrder[] = ['day_first', 'month_first'];

type DateOrderSectionProps = { flow: ImportFlow; draft: Draft; errors: RowError[] };

/** Shown only for a file whose dates can be read in both orders. */
export function DateOrderSection({
  flow,
  draft,
  errors,
}: DateOrderSectionProps): ReactElement | null {
  const { t } = useTranslation();
  if (!draft.dateOrder && !errors.some(({ code }) => code === 'ambiguous_date')) return null;
  return (
    <Section title={t('imports.dateOrder.title')}>
      <Column gap="sm">
        <Text>{t('imports.dateOrder.question')}</Text>
        <Row>
          {DATE_ORDERS.map((dateOrder) => (
            <Chip
              key={dateOrder}
              label={t(`imports.dateOrder.${dateOrder}`)}
              isSelected={dateOrder === draft.dateOrder}
              onPress={() => !flow.isPending && flow.checkDraft({ ...draft, dateOrder })}
            />
          ))}
        </Row>
      </Column>
    </Section>
  );
}
