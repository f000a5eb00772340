import { useMutation } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/api/errors';
import { showToast } from '@/components';
import { useCurrentTill, useTillsQuery } from '@/features/till/queries';
import { DRAWER_KICK_COMMAND, encodePrintout } from '@/lib/escPos';
import type { Printout } from '@/lib/printout';
import { renderPrintoutHtml } from '@/lib/printoutHtml';
import { useServices } from '@/services/context';

export type PrinterSettings = { printerAddress: string | null; paperWidthMm: number };

/** A function is called only once the printer is ready, because the server counts each print. */
type PrintoutSource = Printout | (() => Promise<Printout>);

type PrinterOptions = {
  /** Set when the screen shows `isOffline` itself, in place of the toast. */
  showsOfflineState?: boolean;
};

type Printer = {
  print(source: PrintoutSource): void;
  /** Repeats the last job, without loading its printout again. */
  retry(): void;
  openDrawer(): void;
  /** Also true while the tills load, when a job would go to the dialog instead of the printer. */
  isPending: boolean;
  isSuccess: boolean;
  isOffline: boolean;
};

const DEFAULT_PAPER_WIDTH_MM = 80;

/** Prints on the printer of `till` (default: this device's), or else through the system's dialog. */
export function usePrinter(till?: PrinterSettings | null, options: PrinterOptions = {}): Printer {
  const { t } = useTranslation();
  const { createNetworkPrinter, printDialog } = useServices();
  const deviceTill = useCurrentTill();
  const areTillsLoading = useTillsQuery().isLoading;
  const settings = till ?? deviceTill;
  const networkPrinter = settings?.printerAddress
    ? createNetworkPrinter(settings.printerAddress)
    : null;
  const [runningJobs] = useState(() => new Set<object>());

  async function runJob(job: { source: PrintoutSource }): Promise<void> {
    if ((await networkPrinter?.getStatus()) === 'offline') {
      throw new Error(`printer at address=${settings?.printerAddress} is offline`);
    }
    if (typeof job.source === 'function') job.source = await job.source();
    if (networkPrinter) {
      const paperWidthMm = settings?.paperWidthMm ?? DEFAULT_PAPER_WIDTH_MM;
      await networkPrinter.printBytes(encodePrintout(job.source, paperWidthMm));
    } else {
      await printDialog.printHtml(await renderPrintoutHtml(job.source));
    }
  }

  const mutation = useMutation({
    mutationFn: runJob,
    onSettled: () => runningJobs.clear(),
    onError: (error, job) => {
      const isRequestError = isAxiosError(error);
      if (!isRequestError && options.showsOfflineState) return;
      showToast('error', isRequestError ? describeError(error) : t('printing.offline'), {
        label: t('common.retry'),
        onPress: () => startJob(job),
      });
    },
  });

  function startJob(job: { source: PrintoutSource }): void {
    if (runningJobs.size > 0) return;
    runningJobs.add(job);
    mutation.mutate(job);
  }

  return {
    print: (source) => startJob({ source }),
    retry: () => mutation.variables && startJob(mutation.variables),
    // The drawer has a key, so an unreachable printer must not interrupt the sale.
    openDrawer: () => void networkPrinter?.printBytes(DRAWER_KICK_COMMAND).catch(() => undefined),
    isPending: mutation.isPending || (!settings && areTillsLoading),
    isSuccess: mutation.isSuccess,
    isOffline: mutation.isError && !isAxiosError(mutation.error),
  };
}
