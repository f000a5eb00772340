import { useMutation } from '@tanstack/react-query';

import { describeError } from '@/api/errors';
import { showToast } from '@/components';
import { useServices } from '@/services/context';

const DOWNLOAD_TIMEOUT_MS = 120_000;

type Download = {
  name: string;
  mediaType: string;
  /** Calls a generated SDK function with `options` spread into its own. */
  request(options: { responseType: 'arraybuffer'; timeout: number }): Promise<{ data?: unknown }>;
};

/** Fetches a file from the API and hands it to the system's share sheet. */
export function useFileDownload(): { downloadFile(download: Download): void; isPending: boolean } {
  const { fileSharing } = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: async ({ name, mediaType, request }: Download) => {
      const { data } = await request({ responseType: 'arraybuffer', timeout: DOWNLOAD_TIMEOUT_MS });
      await fileSharing.shareFile({ name, mediaType, content: data as ArrayBuffer });
    },
    onError: (error) => showToast('error', describeError(error)),
  });
  return { downloadFile: mutate, isPending };
}
