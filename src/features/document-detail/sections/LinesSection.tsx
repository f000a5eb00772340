import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow, Divider, Section, TotalRow } from '@/components';
import { LineRow } from '@/features/documents';
import { useFormatter } from '@/features/workspace';
import { formatPercentage } from '@/lib/numbers';
import { useLanguage } from '@/lib/useLanguage';

import type { SectionProps } from '../types';

export function LinesSection({ document }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatMoney } = useFormatter();
  return (
    <Section title={t(document.pricesIncludeVat ? 'documents.grossLines' : 'documents.netLines')}>
      {document.lines.map((line) => (
        <LineRow key={line.lineId ?? line.id} line={line} />
      ))}
      <Divider />
      <AmountRow
        label={t('documents.netTotal')}
        value={formatMoney(document.totalCents - document.vatCents)}
      />
      {document.vatTotals.map(({ vatRate, vatCents }) => (
        <AmountRow
          key={vatRate}
          label={t('documents.vatAt', { rate: formatPercentage(vatRate, language) })}
          value={formatMoney(vatCents)}
        />
      ))}
      <TotalRow
        label={t(document.type === 'credit_note' ? 'documents.creditedTotal' : 'documents.total')}
        value={formatMoney(document.totalCents)}
      />
    </Section>
  );
}
