import i18next, { t } from 'i18next';

import type { CashReport, Takings } from '@/api';
import type { Formatter } from '@/features/workspace';
import { toLanguage } from '@/lib/language';
import { formatPercentage } from '@/lib/numbers';
import { joinDetails } from '@/lib/text';

type ReportRow = { label: string; value: string; detail?: string };

/** One card on screen, and one block on paper. */
export type ReportSection = { title: string; rows: ReportRow[]; total: ReportRow };

export function buildTenderSection(takings: Takings, { formatMoney }: Formatter): ReportSection {
  return {
    title: t('drawers.report.byTender'),
    rows: takings.tenders.map(({ method, paymentCount, refundedCents, totalCents }) => ({
      label: t(`checkout.methods.${method}`),
      value: formatMoney(totalCents),
      detail: joinDetails(
        t('drawers.report.paymentCount', { count: paymentCount }),
        refundedCents > 0 && t('drawers.report.refunded', { amount: formatMoney(refundedCents) }),
      ),
    })),
    total: { label: t('drawers.report.takings'), value: formatMoney(takings.totalCents) },
  };
}

export function buildVatSection(takings: Takings, { formatMoney }: Formatter): ReportSection {
  const language = toLanguage(i18next.language);
  return {
    title: t('drawers.report.byVatRate'),
    rows: takings.vatRates.map(({ vatRate, grossCents, netCents, vatCents }) => ({
      label: formatPercentage(vatRate, language),
      value: formatMoney(vatCents),
      detail: t('drawers.report.vatBase', {
        net: formatMoney(netCents),
        gross: formatMoney(grossCents),
      }),
    })),
    total: { label: t('drawers.report.totalVat'), value: formatMoney(takings.vatCents) },
  };
}

function buildCategorySection(takings: Takings, { formatMoney }: Formatter): ReportSection {
  const names = [
    'revenueCents',
    'giftCardCents',
    'overpaymentCents',
    'voucherExcessCents',
  ] as const;
  return {
    title: t('drawers.report.byCategory'),
    rows: names
      .filter((name) => name === 'revenueCents' || takings[name] !== 0)
      .map((name) => ({
        label: t(`drawers.report.categories.${name}`),
        value: formatMoney(takings[name]),
      })),
    total: { label: t('drawers.report.takings'), value: formatMoney(takings.totalCents) },
  };
}

function buildDaySection(takings: Takings, formatter: Formatter): ReportSection {
  const { formatMoney, formatDateHeading } = formatter;
  return {
    title: t('drawers.report.byDay'),
    rows: takings.days.map(({ businessDate, totalCents }) => ({
      label: formatDateHeading(businessDate, 'long'),
      value: formatMoney(totalCents),
    })),
    total: { label: t('drawers.report.takings'), value: formatMoney(takings.totalCents) },
  };
}

function buildDrawerSection(report: CashReport, formatter: Formatter): ReportSection {
  const { formatMoney, formatTime } = formatter;
  const { countedCents, varianceCents } = report;
  const title = t('drawers.report.drawer');
  const expected = { label: t('drawers.expected'), value: formatMoney(report.expectedCents) };
  const rows = [
    { label: t('tills.open.float'), value: formatMoney(report.openingFloatCents) },
    { label: t('drawers.report.cashPayments'), value: formatMoney(report.cashPaymentCents) },
    ...report.movements.map(({ reason, amountCents, createdAt, memberName }) => ({
      label: reason,
      value: formatMoney(amountCents),
      detail: joinDetails(formatTime(createdAt), memberName),
    })),
  ];
  if (countedCents === null || varianceCents === null) return { title, rows, total: expected };
  return {
    title,
    rows: [...rows, expected, { label: t('drawers.counted'), value: formatMoney(countedCents) }],
    total: { label: t('drawers.difference'), value: formatMoney(varianceCents) },
  };
}

function buildJournalSection(report: CashReport, { formatMoney }: Formatter): ReportSection {
  const range = { first: report.firstReceiptNumber, last: report.lastReceiptNumber };
  return {
    title: t('drawers.journal.title'),
    rows: [
      {
        label: t('drawers.report.receipts'),
        value: String(report.receiptCount),
        detail: report.receiptCount > 1 ? t('drawers.report.receiptRange', range) : undefined,
      },
      { label: t('drawers.report.voidedSales'), value: String(report.voidedSaleCount) },
      { label: t('drawers.report.reprints'), value: String(report.reprintCount) },
    ],
    total: {
      label: t('drawers.report.perpetualTotal'),
      value: formatMoney(report.perpetualTotalCents),
    },
  };
}

/** A section with no row is left out. */
export function buildReportSections(report: CashReport, formatter: Formatter): ReportSection[] {
  const { takings } = report;
  return [
    buildDrawerSection(report, formatter),
    buildTenderSection(takings, formatter),
    buildVatSection(takings, formatter),
    buildCategorySection(takings, formatter),
    buildDaySection(takings, formatter),
    buildJournalSection(report, formatter),
  ].filter(({ rows }) => rows.length > 0);
}
