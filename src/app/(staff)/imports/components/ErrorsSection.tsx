import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportPreview, RowError } from '@/api';
import { Column, Divider, Notice, Section, Text } from '@/components';
import { joinDetails } from '@/lib/text';

import type { Draft } from '../useImportFlow';

function ErrorRow({ draft, error }: { draft: Draft; error: RowError }): ReactElement {
  const { t } = useTranslation();
  const { field } = error;
  const heading = field && draft.table.columns[draft.columns.indexOf(field)]?.heading;
  return (
    <Column gap="none" accessible>
      <Text variant="metadataStrong" color="errorText">
        {joinDetails(
          t('imports.row', { number: error.rowNumber }),
          heading || (field && t(`imports.fields.${field}`)),
        )}
      </Text>
      <Text>{t(`imports.rowErrors.${error.code}`, { replace: error })}</Text>
    </Column>
  );
}

export function ErrorsSection({
  draft,
  preview,
}: {
  draft: Draft;
  preview: ImportPreview;
}): ReactElement {
  const { t } = useTranslation();
  const unlistedCount = preview.errorCount - preview.firstErrors.length;
  return (
    <Section title={t('imports.preview.errorsTitle')}>
      <Column gap="sm">
        <Notice variant="error" message={t('imports.preview.errorsHint')} />
        {preview.firstErrors.map((error, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <ErrorRow draft={draft} error={error} />
          </Fragment>
        ))}
        {unlistedCount > 0 && (
          <Text variant="metadata">{t('imports.preview.more', { count: unlistedCount })}</Text>
        )}
      </Column>
    </Section>
  );
}
