import { t } from 'i18next';

import type { CashReport } from '@/api';
import { buildReportSections } from '@/features/cash-report';
import type { Formatter, Workspace } from '@/features/workspace';
import { toBusinessDate } from '@/lib/dates';
import { createRow, createText, createTitle, type Printout, RULE } from '@/lib/printout';
import { joinDetails } from '@/lib/text';

function describePeriod(
  report: CashReport,
  { formatDateTime }: Pick<Formatter, 'formatDateTime'>,
): [opening: string, closing: string | null] {
  const { openedAt, openedByName, closedAt, closedByName } = report;
  return [
    joinDetails(t('drawers.openedAt', { time: formatDateTime(openedAt) }), openedByName),
    closedAt &&
      joinDetails(t('drawers.closedAt', { time: formatDateTime(closedAt) }), closedByName),
  ];
}

export function buildReportPrintout(
  report: CashReport,
  { member, location }: Workspace,
  formatter: Formatter,
): Printout {
  const title = t('drawers.zReport', { number: report.number });
  // Paper is filed for years, so its dates carry the year.
  const formatDateTime = (instant: string): string =>
    `${formatter.formatDate(toBusinessDate(instant, location.timezone), 'shortWithYear')}, ${formatter.formatTime(instant)}`;
  const [opening, closing] = describePeriod(report, { formatDateTime });
  const page = [
    createTitle(title),
    ...[member.organization.name, location.name, report.tillName].map((text) =>
      createText(text, { isCentered: true }),
    ),
    RULE,
    createText(opening),
    ...(closing ? [createText(closing)] : []),
    ...buildReportSections(report, formatter).flatMap((section) => [
      RULE,
      createText(section.title, { style: 'bold' }),
      ...section.rows.flatMap(({ label, value, detail }) => [
        createRow(label, value),
        ...(detail ? [createText(detail)] : []),
      ]),
      createRow(section.total.label, section.total.value, { isBold: true }),
    ]),
  ];
  return { title, pages: [page] };
}
