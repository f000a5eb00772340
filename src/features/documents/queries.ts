import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type DocumentDetail, getDocumentOptions, getDocumentQueryKey } from '@/api';

export function useDocumentQuery(documentId: string): UseQueryResult<DocumentDetail, unknown> {
  return useQuery(getDocumentOptions({ path: { document_id: documentId } }));
}

export function getDocumentKey(documentId: string): ReturnType<typeof getDocumentQueryKey> {
  return getDocumentQueryKey({ path: { document_id: documentId } });
}
