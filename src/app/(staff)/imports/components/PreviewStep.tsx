import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportPreview } from '@/api';
import {
  Button,
  Column,
  Footer,
  ListRow,
  Notice,
  Row,
  ScrollPage,
  Section,
  StatTile,
} from '@/components';

import type { Draft, ImportFlow } from '../useImportFlow';
import { DateOrderSection } from './DateOrderSection';
import { ErrorsSection } from './ErrorsSection';
import { RecordsSection } from './RecordsSection';
import { TotalsSection } from './TotalsSection';

type PreviewStepProps = { flow: ImportFlow; draft: Draft; preview: ImportPreview };

function SkippedSection({ preview }: { preview: ImportPreview }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('imports.preview.skippedTitle')}>
      <Column gap="none">
        {preview.skippedRows.map(({ reason, rowCount, firstRowNumbers }) => (
          <ListRow
            key={reason}
            title={t(`imports.skipReasons.${reason}`)}
            subtitle={t('imports.preview.skippedRows', {
              count: rowCount,
              numbers: firstRowNumbers.join(', ') + (rowCount > firstRowNumbers.length ? '…' : ''),
            })}
          />
        ))}
      </Column>
    </Section>
  );
}

export function PreviewStep({ flow, draft, preview }: PreviewStepProps): ReactElement {
  const { t } = useTranslation();
  const { recordCount, skippedRowCount, errorCount } = preview;
  const canImport = errorCount === 0 && recordCount > 0;
  const formatCount = (number: number): string => t('imports.number', { number });
  return (
    <>
      <ScrollPage>
        <Row>
          <StatTile label={t('imports.preview.new')} value={formatCount(recordCount)} />
          <StatTile label={t('imports.preview.skipped')} value={formatCount(skippedRowCount)} />
          <StatTile label={t('imports.preview.errors')} value={formatCount(errorCount)} />
        </Row>
        {errorCount === 0 && (
          <Notice
            variant={canImport ? 'success' : 'info'}
            message={t(canImport ? `imports.kinds.${draft.kind}.ready` : 'imports.nothingNew')}
          />
        )}
        <DateOrderSection flow={flow} draft={draft} errors={preview.firstErrors} />
        {errorCount > 0 && <ErrorsSection draft={draft} preview={preview} />}
        {canImport && <TotalsSection kind={draft.kind} result={preview} />}
        {skippedRowCount > 0 && <SkippedSection preview={preview} />}
        {recordCount > 0 && <RecordsSection preview={preview} />}
      </ScrollPage>
      <Footer>
        {canImport ? (
          <Button
            label={t(`imports.kinds.${draft.kind}.action`, { count: recordCount })}
            isBusy={flow.isPending}
            requiresConnection
            grow
            onPress={() => flow.importDraft(draft)}
          />
        ) : (
          <Button
            label={t(errorCount > 0 ? 'imports.preview.chooseCorrected' : 'imports.chooseAnother')}
            icon="upload"
            isBusy={flow.isPending}
            requiresConnection
            grow
            onPress={() => flow.pickFile(draft.kind, errorCount > 0 ? draft : undefined)}
          />
        )}
      </Footer>
    </>
  );
}
