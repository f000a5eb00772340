import { useQueryClient } from '@tanstack/react-query';
import { type FormikErrors, useFormik } from 'formik';
import { t } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createDocumentMutation,
  type DocumentCreate,
  type DocumentDetail,
  updateDocumentMutation,
} from '@/api';
import { EmptyState, FormSkeleton, ScrollPage } from '@/components';
import { QueryPage, useReload, useWrite } from '@/features/data';
import { getDocumentKey, useDocumentQuery } from '@/features/documents';
import { DetailScreen, FormPage } from '@/features/shell';
import { useWorkspace } from '@/features/workspace';
import { type PageProps, useStackNavigation } from '@/lib/navigation';
import { parsePercentage } from '@/lib/numbers';

import { CustomerSection } from './components/CustomerSection';
import { DetailsSection, PricingSection } from './components/DetailSections';
import { LinesSection } from './components/LinesSection';
import { type DocumentValues, EMPTY_VALUES, listAllLines, toContent, toValues } from './values';

const DRAFT_TYPES = ['quote', 'purchase_order', 'invoice'] as const;

function validateValues(values: DocumentValues): FormikErrors<DocumentValues> {
  return {
    ...(!values.customer && { customer: t('documentEditor.customerRequired') }),
    ...(listAllLines(values).length === 0 && { lines: t('documentEditor.linesRequired') }),
    ...(!parsePercentage(values.defaultVatRate) && { defaultVatRate: t('validation.percentage') }),
  };
}

function DocumentFields({ isInvoice }: { isInvoice: boolean }): ReactElement {
  return (
    <>
      <CustomerSection />
      <LinesSection />
      <PricingSection />
      <DetailsSection isInvoice={isInvoice} />
    </>
  );
}

function NewDocumentForm({ type }: Pick<DocumentCreate, 'type'>): ReactElement {
  const navigation = useStackNavigation();
  const queryClient = useQueryClient();
  const locationId = useWorkspace().location.id;
  const [documentId, setDocumentId] = useState<string | null>(null);
  const write = useWrite(createDocumentMutation(), {
    onSuccess: (draft) => {
      queryClient.setQueryData(getDocumentKey(draft.id), draft);
      setDocumentId(draft.id);
    },
  });
  const form = useFormik({
    initialValues: EMPTY_VALUES,
    validate: validateValues,
    onSubmit: async (values) =>
      values.customer &&
      write.submit({ body: { ...toContent(values, values.customer.id), type, locationId } }),
  });
  return (
    <FormPage
      form={form}
      submitLabel={t('documentEditor.save')}
      isPending={write.isPending}
      isSaved={documentId !== null}
      onSaved={() => documentId && navigation.replace('Document', { documentId })}
    >
      <DocumentFields isInvoice={type === 'invoice'} />
    </FormPage>
  );
}

function DraftForm(props: { draft: DocumentDetail; onReload(): void }): ReactElement {
  // Fixed when the form opens, so that someone else's save is a conflict and not overwritten.
  const [draft] = useState(props.draft);
  const write = useWrite(updateDocumentMutation(), {
    updatedQueryKey: getDocumentKey(draft.id),
    onReload: props.onReload,
  });
  const form = useFormik({
    initialValues: toValues(draft),
    validate: validateValues,
    onSubmit: async (values) =>
      values.customer &&
      write.submit({
        path: { document_id: draft.id },
        body: { ...toContent(values, values.customer.id), version: draft.version },
      }),
  });
  if (draft.status !== 'draft') {
    return (
      <ScrollPage>
        <EmptyState
          icon="lock"
          title={t('documentEditor.frozenTitle')}
          message={t('documentEditor.frozenMessage')}
        />
      </ScrollPage>
    );
  }
  return (
    <FormPage
      form={form}
      submitLabel={t('documentEditor.save')}
      isPending={write.isPending}
      isSaved={write.isSuccess}
    >
      <DocumentFields isInvoice={draft.type === 'invoice'} />
    </FormPage>
  );
}

function DraftEditor({ documentId }: { documentId: string }): ReactElement {
  const { key, reload } = useReload();
  return (
    <QueryPage query={useDocumentQuery(documentId)} skeleton={<FormSkeleton />}>
      {(draft) => <DraftForm key={key} draft={draft} onReload={reload} />}
    </QueryPage>
  );
}

export function DocumentEditorPage({ route }: PageProps<'DocumentEditor'>): ReactElement {
  const { t } = useTranslation();
  const documentId = route.params?.documentId;
  const type = DRAFT_TYPES.find((value) => value === route.params?.type) ?? 'quote';
  return (
    <DetailScreen title={t(documentId ? 'documentEditor.title' : `documentEditor.titles.${type}`)}>
      {documentId ? <DraftEditor documentId={documentId} /> : <NewDocumentForm type={type} />}
    </DetailScreen>
  );
}
