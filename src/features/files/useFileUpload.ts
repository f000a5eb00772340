import { useMutation } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { t } from 'i18next';

import { type FileKind, type FileResponse, sdk } from '@/api';
import { describeError } from '@/api/errors';
import { useServices } from '@/services/context';
import type { PickedFile } from '@/services/types';

const MAX_MEGABYTES = 10;
const UPLOAD_TIMEOUT_MS = 120_000;

class FileTooLargeError extends Error {}

async function sendFile(kind: FileKind, file: PickedFile): Promise<FileResponse> {
  // The server has the same limit; this spares a long upload that would be refused.
  if ((file.sizeBytes ?? 0) > MAX_MEGABYTES * 1024 * 1024) {
    throw new FileTooLargeError(`sizeBytes=${file.sizeBytes} exceeds ${MAX_MEGABYTES} MB`);
  }
  const content = file.content as Blob;
  const { data } = await sdk.uploadFile({
    query: { kind },
    body: { file: content },
    // The generated serializer would turn React Native's file descriptor into JSON.
    bodySerializer: () => {
      const form = new FormData();
      form.append('file', content, file.name);
      return form;
    },
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    throwOnError: true,
  });
  return data;
}

function describeUploadError(error: unknown): string {
  if (error instanceof FileTooLargeError) {
    return t('errors.file_too_large', { maxMegabytes: MAX_MEGABYTES });
  }
  return isAxiosError(error) ? describeError(error) : t('files.unreadable');
}

export type FileUpload = {
  /** Opens the system's picker, and uploads what the user chooses. */
  uploadFile(): void;
  isPending: boolean;
  /** Why the last upload failed, in the user's language. */
  error?: string;
};

export function useFileUpload(
  kind: FileKind,
  onUploaded: (file: FileResponse) => void,
): FileUpload {
  const { filePicker } = useServices();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => {
      const file = await (kind === 'image' ? filePicker.pickImage() : filePicker.pickDocument());
      return file && sendFile(kind, file);
    },
    onSuccess: (file) => file && onUploaded(file),
  });
  return {
    uploadFile: () => mutate(),
    isPending,
    error: error ? describeUploadError(error) : undefined,
  };
}
