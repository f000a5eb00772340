import type { QueryKey } from '@tanstack/react-query';
import { useState } from 'react';

import { getDocumentKey } from '@/features/documents';

import type { SheetProps } from './types';

type DocumentEdit = {
  path: { document_id: string };
  /** The version that was on screen when the sheet opened. */
  version: number;
  /** For a write that answers with the same document. */
  options: { updatedQueryKey: QueryKey; onSuccess(): void; onReload(): void };
};

export function useDocumentEdit({ document, onClose }: SheetProps): DocumentEdit {
  const [version] = useState(document.version);
  return {
    path: { document_id: document.id },
    version,
    options: {
      updatedQueryKey: getDocumentKey(document.id),
      onSuccess: onClose,
      onReload: onClose,
    },
  };
}
