import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { sdk } from '@/api';
import { Button } from '@/components';
import type { Printout } from '@/lib/printout';

import { usePrinter } from './usePrinter';

/** Prints a reservation's tickets, paid or not. */
export function PrintTicketsButton(props: { reservationId: string; count: number }): ReactElement {
  const { t } = useTranslation();
  const printer = usePrinter();

  async function loadPrintout(): Promise<Printout> {
    const path = { reservation_id: props.reservationId };
    return (await sdk.getTicketsPrintout({ path, throwOnError: true })).data;
  }

  return (
    <Button
      label={t('printing.printTickets', { count: props.count })}
      icon="printer"
      variant="secondary"
      isBusy={printer.isPending}
      requiresConnection
      onPress={() => printer.print(loadPrintout)}
    />
  );
}
