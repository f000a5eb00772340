import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components';
import { useFormatter, useWorkspace } from '@/features/workspace';
import { createRow, createText, createTitle, RULE } from '@/lib/printout';

import { type PrinterSettings, usePrinter } from './usePrinter';

const SAMPLE_AMOUNT_CENTS = 120_450;

/** Prints a page that shows the paper's width, accents, the euro sign, a QR code and the cut. */
export function TestPrintButton(props: { till: PrinterSettings & { name: string } }): ReactElement {
  const { till } = props;
  const { t } = useTranslation();
  const { location } = useWorkspace();
  const { formatDateTime, formatMoney } = useFormatter();
  const printer = usePrinter(till, { showsOfflineState: true });

  function printTestPage(): void {
    const page = [
      createTitle(t('printing.test.title')),
      createText(location.name, { isCentered: true }),
      createText(formatDateTime(new Date().toISOString()), { isCentered: true }),
      RULE,
      createRow(t('printing.test.till'), till.name),
      createRow(t('printing.test.paper'), `${till.paperWidthMm} mm`),
      createRow('àâçéèêëîïôùûœ', formatMoney(SAMPLE_AMOUNT_CENTS)),
      RULE,
      { kind: 'qr', value: 'GATEHOUSE' } as const,
    ];
    printer.print({ title: t('printing.test.title'), pages: [page] });
  }

  return (
    <>
      <Button
        label={t('printing.test.action')}
        icon="printer"
        variant="secondary"
        isBusy={printer.isPending}
        onPress={printTestPage}
      />
      {printer.isOffline && (
        <Notice
          variant="error"
          message={`${t('printing.offline')}. ${t('printing.offlineHint')}`}
        />
      )}
      {printer.isSuccess && <Notice variant="success" message={t('printing.test.sent')} />}
    </>
  );
}
