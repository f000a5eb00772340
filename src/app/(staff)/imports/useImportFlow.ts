import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import {
  type DateOrder,
  type ImportColumns,
  type ImportField,
  type ImportKind,
  type ImportPreview,
  type ImportResult,
  sdk,
} from '@/api';
import { getProblem } from '@/api/errors';
import { showToast } from '@/components';
import { useWrite } from '@/features/data';
import { createUploadOptions, describeUploadError } from '@/features/files';
import { useWorkspace } from '@/features/workspace';
import { useServices } from '@/services/context';
import { playHapticFeedback } from '@/services/haptics';
import type { PickedFile } from '@/services/types';

/** The server answers once the whole file is checked or written. */
const IMPORT_TIMEOUT_MS = 900_000;

/** A file and how to read it. The server keeps no file, so each step sends it again. */
export type Draft = {
  kind: ImportKind;
  file: PickedFile;
  table: ImportColumns;
  columns: ImportField[];
  dateOrder?: DateOrder;
};

export type FlowState =
  | { step: 'file'; error?: string }
  | { step: 'columns'; draft: Draft }
  | { step: 'preview'; draft: Draft; preview: ImportPreview }
  | { step: 'done'; draft: Draft; result: ImportResult };

export type ImportFlow = {
  state: FlowState;
  setState(state: FlowState): void;
  isPending: boolean;
  /** A file with the headings of `previousDraft` keeps its mapping, and is checked at once. */
  pickFile(kind: ImportKind, previousDraft?: Draft): void;
  checkDraft(draft: Draft): void;
  importDraft(draft: Draft): void;
};

function joinHeadings(table: ImportColumns): string {
  return table.columns.map(({ heading }) => heading).join('\n');
}

export function useImportFlow(): ImportFlow {
  const { filePicker } = useServices();
  const locationId = useWorkspace().location.id;
  const [state, setState] = useState<FlowState>({ step: 'file' });

  function createRequest({
    kind,
    file,
    columns,
    dateOrder,
  }: Draft): Parameters<typeof sdk.previewImport<true>>[0] {
    const query = { kind, locationId, columns, dateOrder };
    return { ...createUploadOptions(file), query, timeout: IMPORT_TIMEOUT_MS };
  }

  async function fetchPreview(draft: Draft): Promise<FlowState> {
    const { data } = await sdk.previewImport(createRequest(draft));
    return { step: 'preview', draft, preview: data };
  }

  async function readFile(kind: ImportKind, previousDraft?: Draft): Promise<FlowState> {
    const file = await filePicker.pickSpreadsheet();
    if (!file) return state;
    const { data: table } = await sdk.readImportColumns({
      ...createUploadOptions(file),
      query: { kind },
    });
    if (previousDraft && joinHeadings(previousDraft.table) === joinHeadings(table)) {
      return fetchPreview({ ...previousDraft, file, table });
    }
    const columns = table.columns.map(({ suggestedField }) => suggestedField);
    return { step: 'columns', draft: { kind, file, table, columns } };
  }

  const transition = useMutation({
    mutationFn: (loadState: () => Promise<FlowState>) => loadState(),
    onSuccess: (nextState) => setState(nextState),
    onError: (error) => {
      const message = describeUploadError(error);
      if (state.step === 'file') setState({ step: 'file', error: message });
      else showToast('error', message);
    },
  });
  const checkDraft = (draft: Draft): void => transition.mutate(() => fetchPreview(draft));

  // It sends no idempotency key: a multipart body differs on a retry, and a repeat adds nothing.
  const write = useWrite(
    {
      mutationFn: async ({ draft }: { draft: Draft; headers?: object }) =>
        (await sdk.createImport(createRequest(draft))).data,
    },
    {
      onSuccess: (result, { draft }) => {
        playHapticFeedback('success');
        setState({ step: 'done', draft, result });
      },
      onError: (error, { draft }) => {
        if (getProblem(error)?.code === 'import_has_errors') checkDraft(draft);
        return false;
      },
    },
  );

  return {
    state,
    setState,
    isPending: transition.isPending || write.isPending,
    pickFile: (kind, previousDraft) => transition.mutate(() => readFile(kind, previousDraft)),
    checkDraft,
    importDraft: (draft) => write.submit({ draft }),
  };
}
