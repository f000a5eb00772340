import { isAxiosError } from 'axios';
import { t } from 'i18next';

import { describeError } from '@/api/errors';
import type { PickedFile } from '@/services/types';

const MAX_MEGABYTES = 10;
const UPLOAD_TIMEOUT_MS = 120_000;

class FileTooLargeError extends Error {}

type UploadOptions = {
  body: { file: Blob };
  bodySerializer(): FormData;
  headers: Record<string, string>;
  timeout: number;
  throwOnError: true;
};

/** The options that make a generated call send `file` as multipart form data. */
export function createUploadOptions(file: PickedFile): UploadOptions {
  // The server has the same limit; this check avoids an upload that would be refused.
  if ((file.sizeBytes ?? 0) > MAX_MEGABYTES * 1024 * 1024) {
    throw new FileTooLargeError(`sizeBytes=${file.sizeBytes} exceeds ${MAX_MEGABYTES} MB`);
  }
  const content = file.content as Blob;
  return {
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
  };
}

export function describeUploadError(error: unknown): string {
  if (error instanceof FileTooLargeError) {
    return t('errors.file_too_large', { maxMegabytes: MAX_MEGABYTES });
  }
  return isAxiosError(error) ? describeError(error) : t('files.unreadable');
}
