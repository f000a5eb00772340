import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportKind, ImportResult } from '@/api';
import { Button, EmptyState, Footer, ScrollPage } from '@/components';

import { TotalsSection } from './TotalsSection';

type DoneStepProps = { kind: ImportKind; result: ImportResult; onRestart(): void; onClose(): void };

export function DoneStep({ kind, result, onRestart, onClose }: DoneStepProps): ReactElement {
  const { t } = useTranslation();
  const count = result.recordCount;
  return (
    <>
      <ScrollPage>
        <EmptyState
          icon="check"
          variant="success"
          // None is new when this repeats an import whose response was lost.
          title={count > 0 ? t(`imports.kinds.${kind}.done`, { count }) : t('imports.alreadyDone')}
          message={t(`imports.kinds.${kind}.next`)}
          action={{ label: t('imports.chooseAnother'), variant: 'secondary', onPress: onRestart }}
        />
        {count > 0 && <TotalsSection kind={kind} result={result} />}
      </ScrollPage>
      <Footer>
        <Button label={t('imports.finish')} grow onPress={onClose} />
      </Footer>
    </>
  );
}
