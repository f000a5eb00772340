import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportField } from '@/api';
import {
  Button,
  Footer,
  FormSection,
  Notice,
  OptionSheet,
  PageHeader,
  PickerField,
  ScrollPage,
  Text,
} from '@/components';
import { joinDetails } from '@/lib/text';

import type { Draft, ImportFlow } from '../useImportFlow';
import { FileCard } from './FileCard';

/** A field has one column, so the column that had it is no longer imported. */
function assignField(
  columns: ImportField[],
  columnIndex: number,
  field: ImportField,
): ImportField[] {
  return columns.map((current, index) => {
    if (index === columnIndex) return field;
    return current === field ? 'ignored' : current;
  });
}

export function ColumnsStep({ flow, draft }: { flow: ImportFlow; draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const [editedIndex, setEditedIndex] = useState<number>();
  const { table, columns } = draft;
  const missingLabels = table.requiredFields
    .filter((alternatives) => !alternatives.some((field) => columns.includes(field)))
    .flatMap((alternatives) => alternatives.slice(0, 1))
    .map((field) => t(`imports.fields.${field}`));
  const getField = (index: number): ImportField => columns[index] ?? 'ignored';
  const getHeading = (index: number): string =>
    table.columns[index]?.heading || t('imports.columns.unnamed', { number: index + 1 });

  return (
    <>
      {missingLabels.length > 0 && (
        <PageHeader>
          <Notice
            variant="warning"
            message={t('imports.columns.missing', { fields: missingLabels.join(', ') })}
          />
        </PageHeader>
      )}
      <ScrollPage>
        <FileCard draft={draft} />
        <FormSection title={t('imports.columns.title')}>
          <Text>{t('imports.columns.hint')}</Text>
          {table.columns.map(
            ({ heading, examples }, index) =>
              (heading !== '' || examples.length > 0) && (
                <PickerField
                  key={index}
                  label={getHeading(index)}
                  text={t(`imports.fields.${getField(index)}`)}
                  icon={getField(index) === 'ignored' ? 'slash' : 'check'}
                  hint={joinDetails(...examples) || t('imports.columns.empty')}
                  onPress={() => setEditedIndex(index)}
                />
              ),
          )}
        </FormSection>
      </ScrollPage>
      <Footer>
        <Button
          label={t('imports.columns.check')}
          disabled={missingLabels.length > 0}
          isBusy={flow.isPending}
          requiresConnection
          grow
          onPress={() => flow.checkDraft(draft)}
        />
      </Footer>
      {editedIndex !== undefined && (
        <OptionSheet<ImportField>
          title={getHeading(editedIndex)}
          options={(['ignored', ...table.fields] as const).map((value) => ({
            value,
            label: t(`imports.fields.${value}`),
          }))}
          value={getField(editedIndex)}
          onSelect={(field) =>
            flow.setState({
              step: 'columns',
              draft: { ...draft, columns: assignField(columns, editedIndex, field) },
            })
          }
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </>
  );
}
