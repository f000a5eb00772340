import { t } from 'i18next';
import { type AnyObjectSchema, object, string } from 'yup';

import type { PaymentTargetResponse, RefundPreviewRequest, TargetLine } from '@/api';
import type { Language } from '@/lib/language';
import { formatMoney, formatMoneyInput, parseMoney } from '@/lib/money';
import { requiredTextSchema } from '@/lib/validation';

export type RefundValues = {
  scope: 'lines' | 'amount';
  quantities: Record<string, number>;
  amount: string;
  restock: boolean;
  /** Null refunds to the original tenders. */
  method: NonNullable<RefundPreviewRequest['method']> | null;
  reason: string;
};

export function listRefundableLines(target: PaymentTargetResponse): TargetLine[] {
  return target.lines.filter((line) => line.refundableQty > 0);
}

export function selectAllUnits(lines: TargetLine[]): RefundValues['quantities'] {
  return Object.fromEntries(lines.map((line) => [line.id, line.refundableQty]));
}

/** Starts on an overpayment if there is one, and selects the unit of a sale that has only one. */
export function createInitialValues(
  target: PaymentTargetResponse,
  language: Language,
): RefundValues {
  const { overpaymentCents } = target;
  const lines = listRefundableLines(target);
  const unitCount = lines.reduce((count, line) => count + line.refundableQty, 0);
  return {
    scope: overpaymentCents > 0 || unitCount === 0 ? 'amount' : 'lines',
    quantities: unitCount === 1 ? selectAllUnits(lines) : {},
    amount: overpaymentCents > 0 ? formatMoneyInput(overpaymentCents, language) : '',
    restock: true,
    method: null,
    reason: '',
  };
}

function parseRefundAmount(text: string, target: PaymentTargetResponse): number | null {
  const amountCents = parseMoney(text);
  return amountCents && amountCents <= target.refundableCents ? amountCents : null;
}

export function createSchema(target: PaymentTargetResponse, language: Language): AnyObjectSchema {
  return object({
    amount: string().when('scope', {
      is: 'amount',
      then: (schema) =>
        schema.test(
          'refundable',
          () =>
            t('validation.amountUpTo', { amount: formatMoney(target.refundableCents, language) }),
          (text = '') => parseRefundAmount(text, target) !== null,
        ),
    }),
    reason: string().when('method', { is: Boolean, then: () => requiredTextSchema }),
  });
}

/** Returns null until something valid is selected. */
export function buildRefundRequest(
  target: PaymentTargetResponse,
  { scope, quantities, amount, method }: RefundValues,
): RefundPreviewRequest | null {
  const request = { targetType: target.targetType, targetId: target.targetId, method };
  if (scope === 'amount') {
    const amountCents = parseRefundAmount(amount, target);
    return amountCents ? { ...request, amountCents } : null;
  }
  const lines = listRefundableLines(target)
    .map(({ id }) => ({ lineId: id, qty: quantities[id] ?? 0 }))
    .filter(({ qty }) => qty > 0);
  return lines.length > 0 ? { ...request, lines } : null;
}
