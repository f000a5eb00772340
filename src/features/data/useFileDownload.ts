import { useMutation } from '@tanstack/react-query';
import { type AxiosRequestConfig, type AxiosResponseHeaders, isAxiosError } from 'axios';
import { t } from 'i18next';

import { describeError } from '@/api/errors';
import { showToast } from '@/components';
import { useServices } from '@/services/context';

/** Axios applies `responseType` to error responses too, which would hide their problem's code. */
function parseProblem(data: ArrayBuffer, headers: AxiosResponseHeaders): unknown {
  const isProblem = headers['content-type'] === 'application/problem+json';
  return isProblem ? JSON.parse(new TextDecoder().decode(data)) : data;
}

const DOWNLOAD_OPTIONS = {
  responseType: 'arraybuffer',
  timeout: 120_000,
  transformResponse: parseProblem,
} satisfies AxiosRequestConfig;

type Download = {
  name: string;
  mediaType: string;
  /** Calls a generated SDK function with `options` spread into its own. */
  request(options: typeof DOWNLOAD_OPTIONS): Promise<{ data?: unknown }>;
};

/** Fetches a file from the API and hands it to the system's share sheet. */
export function useFileDownload(): { downloadFile(download: Download): void; isPending: boolean } {
  const { fileSharing } = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: async ({ name, mediaType, request }: Download) => {
      const { data } = await request(DOWNLOAD_OPTIONS);
      await fileSharing.shareFile({ name, mediaType, content: data as ArrayBuffer });
    },
    onError: (error) =>
      showToast('error', isAxiosError(error) ? describeError(error) : t('files.shareFailed')),
  });
  return { downloadFile: mutate, isPending };
}
