import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type DataRequestResponse, type ExportFile, sdk } from '@/api';
import { Icon, type IconName, ListRow, Text } from '@/components';
import { useFileDownload } from '@/features/data';
import { DataRequestCard } from '@/features/data-requests';
import { useFormatter } from '@/features/workspace';
import { useIsOnline } from '@/stores/connectionStore';

const FILE_ICONS: Record<ExportFile, IconName> = {
  transactions: 'list',
  invoices: 'file-text',
  journal: 'archive',
};

export function ExportCard({ dataRequest }: { dataRequest: DataRequestResponse }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const isOnline = useIsOnline();
  const { downloadFile, isPending } = useFileDownload();
  const { id, status, startDate, endDate } = dataRequest;
  const title = [startDate, endDate]
    .map((date) => date && formatDate(date, 'shortWithYear'))
    .join(' – ');
  return (
    <DataRequestCard dataRequest={dataRequest} title={title}>
      {status === 'expired' && <Text>{t('dataRequests.exports.expired')}</Text>}
      {status === 'done' &&
        (Object.keys(FILE_ICONS) as ExportFile[]).map((file) => (
          <ListRow
            key={file}
            icon={FILE_ICONS[file]}
            title={t(`dataRequests.exports.files.${file}`)}
            trailing={<Icon name="download" color="primary" />}
            disabled={isPending || !isOnline}
            onPress={() =>
              downloadFile({
                name: `${t(`dataRequests.exports.fileNames.${file}`)}_${startDate}_${endDate}.csv`,
                mediaType: 'text/csv',
                request: (options) =>
                  sdk.downloadExportFile({ ...options, path: { data_request_id: id, file } }),
              })
            }
          />
        ))}
    </DataRequestCard>
  );
}
