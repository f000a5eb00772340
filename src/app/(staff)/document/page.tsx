import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentDetail } from '@/features/document-detail';
import { getDocumentTitle, useDocumentQuery } from '@/features/documents';
import { DetailScreen } from '@/features/shell';
import type { PageProps } from '@/lib/navigation';

export function DocumentPage({ route, navigation }: PageProps<'Document'>): ReactElement {
  const { t } = useTranslation();
  const { documentId } = route.params;
  const document = useDocumentQuery(documentId).data;
  return (
    <DetailScreen title={document ? getDocumentTitle(document) : t('documents.title')}>
      <DocumentDetail documentId={documentId} onDeleted={navigation.goBack} />
    </DetailScreen>
  );
}
