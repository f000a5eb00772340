import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportKind } from '@/api';
import {
  Button,
  Column,
  DetailLine,
  Footer,
  Icon,
  ListRow,
  Notice,
  PageHeader,
  ScrollPage,
  Section,
} from '@/components';

import { IMPORT_KINDS, KIND_ICONS } from '../kinds';
import type { ImportFlow } from '../useImportFlow';

type FileStepProps = {
  flow: ImportFlow;
  kind: ImportKind;
  error?: string;
  onChangeKind(kind: ImportKind): void;
};

export function FileStep({ flow, kind, error, onChangeKind }: FileStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {error && !flow.isPending ? (
        <PageHeader>
          <Notice variant="error" message={error} />
        </PageHeader>
      ) : null}
      <ScrollPage>
        <Section title={t('imports.file.kind')}>
          <Column gap="none">
            {IMPORT_KINDS.map((value) => (
              <ListRow
                key={value}
                icon={KIND_ICONS[value]}
                title={t(`imports.kinds.${value}.label`)}
                subtitle={t(`imports.kinds.${value}.hint`)}
                isChecked={value === kind}
                disabled={flow.isPending}
                trailing={
                  <Icon
                    name={value === kind ? 'check-circle' : 'circle'}
                    color={value === kind ? 'primary' : 'inputBorder'}
                  />
                }
                onPress={() => onChangeKind(value)}
              />
            ))}
          </Column>
        </Section>
        <Section title={t('imports.file.title')}>
          <Column gap="sm">
            <DetailLine icon="columns" text={t(`imports.kinds.${kind}.columns`)} />
            <DetailLine icon="file-text" text={t('imports.file.format')} />
            <DetailLine icon="shield" text={t('imports.file.safety')} />
          </Column>
        </Section>
      </ScrollPage>
      <Footer>
        <Button
          label={t('imports.file.choose')}
          icon="upload"
          isBusy={flow.isPending}
          requiresConnection
          grow
          onPress={() => flow.pickFile(kind)}
        />
      </Footer>
    </>
  );
}
