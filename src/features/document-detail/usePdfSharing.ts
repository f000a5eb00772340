import { type DocumentDetail, sdk } from '@/api';
import { useFileDownload } from '@/features/data';
import { getDocumentTitle } from '@/features/documents';

export function usePdfSharing(document: DocumentDetail): { sharePdf(): void; isPending: boolean } {
  const { downloadFile, isPending } = useFileDownload();
  return {
    isPending,
    sharePdf: () =>
      downloadFile({
        name: `${getDocumentTitle(document)}.pdf`,
        mediaType: 'application/pdf',
        request: (options) =>
          sdk.getDocumentPdf({
            ...options,
            path: { document_id: document.id },
            throwOnError: true,
          }),
      }),
  };
}
