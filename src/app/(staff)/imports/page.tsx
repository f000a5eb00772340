import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportKind } from '@/api';
import { PageHeader, StepIndicator } from '@/components';
import { DetailScreen, DiscardGuard } from '@/features/shell';
import type { PageProps } from '@/lib/navigation';
import { useBackHandler } from '@/lib/useBackHandler';

import { ColumnsStep } from './components/ColumnsStep';
import { DoneStep } from './components/DoneStep';
import { FileStep } from './components/FileStep';
import { PreviewStep } from './components/PreviewStep';
import { useImportFlow } from './useImportFlow';

const STEPS = ['file', 'columns', 'preview'] as const;

export function ImportsPage({ navigation }: PageProps<'Imports'>): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState<ImportKind>('customers');
  const flow = useImportFlow();
  const { state } = flow;
  const hasDraft = state.step === 'columns' || state.step === 'preview';

  function goBack(): void {
    if (!hasDraft || flow.isPending) navigation.goBack();
    else if (state.step === 'preview') flow.setState({ step: 'columns', draft: state.draft });
    else flow.setState({ step: 'file' });
  }
  useBackHandler(goBack, hasDraft);

  return (
    <DetailScreen title={t('imports.title')} onBack={goBack}>
      {state.step !== 'done' && (
        <PageHeader>
          <StepIndicator
            labels={STEPS.map((name) => t(`imports.steps.${name}`))}
            currentIndex={STEPS.indexOf(state.step)}
          />
        </PageHeader>
      )}
      {state.step === 'file' && (
        <FileStep flow={flow} kind={kind} error={state.error} onChangeKind={setKind} />
      )}
      {state.step === 'columns' && <ColumnsStep flow={flow} draft={state.draft} />}
      {state.step === 'preview' && (
        <PreviewStep flow={flow} draft={state.draft} preview={state.preview} />
      )}
      {state.step === 'done' && (
        <DoneStep
          kind={state.draft.kind}
          result={state.result}
          onRestart={() => flow.setState({ step: 'file' })}
          onClose={() => navigation.goBack()}
        />
      )}
      <DiscardGuard hasUnsavedChanges={hasDraft && !flow.isPending} />
    </DetailScreen>
  );
}
