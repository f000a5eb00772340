import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type CashReport, sdk } from '@/api';
import { Button, Footer } from '@/components';
import { useFileDownload } from '@/features/data';
import { usePrinter } from '@/features/printing';
import { useCurrentTill, useTillsQuery } from '@/features/till';
import { useFormatter, useWorkspace } from '@/features/workspace';
import { toBusinessDate } from '@/lib/dates';

import { buildReportPrintout } from '../printout';

export function ReportActions({ report }: { report: CashReport }): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const formatter = useFormatter();
  const reportTill = useTillsQuery().data?.find(({ id }) => id === report.tillId);
  const printer = usePrinter(useCurrentTill() ?? reportTill);
  const { downloadFile, isPending } = useFileDownload();
  const date = toBusinessDate(report.openedAt, workspace.location.timezone);
  return (
    <Footer>
      <Button
        label={t('drawers.sharePdf')}
        icon="share"
        variant="secondary"
        isBusy={isPending}
        requiresConnection
        grow
        onPress={() =>
          downloadFile({
            name: `Z-${report.number}-${date}.pdf`,
            mediaType: 'application/pdf',
            request: (options) =>
              sdk.downloadCashReport({ ...options, path: { cash_session_id: report.id } }),
          })
        }
      />
      <Button
        label={t('drawers.print')}
        icon="printer"
        isBusy={printer.isPending}
        grow
        onPress={() => printer.print(buildReportPrintout(report, workspace, formatter))}
      />
    </Footer>
  );
}
